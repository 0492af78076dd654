// Makes the README's picture, from the generated history.
import { button, buyUnlock, connect, runRows, startPreviewBrowser, tab } from './previewBrowser';

const viewport = { width: 390, height: 844 };

async function main(): Promise<void> {
  const browser = await startPreviewBrowser();
  const page = await browser.open({ runs: 250, viewport, deviceScaleFactor: 1.5 });
  const images: string[] = [];
  async function shoot() {
    await page.waitForTimeout(1000);
    const png = await page.screenshot();
    images.push(`<img src="data:image/png;base64,${png.toString('base64')}" width="390" style="border-radius: 28px">`);
  }

  await connect(page);
  await buyUnlock(page);
  await shoot();
  await tab(page, 'Pace & Heart').click();
  await page.getByText(/^Reading heart rate/).waitFor({ state: 'hidden' });
  await page.emulateMedia({ colorScheme: 'dark' });
  await shoot();
  await page.emulateMedia({ colorScheme: 'light' });
  await tab(page, 'Overview').click();
  await button(page, 'All runs').click();
  await runRows(page).nth(2).click();
  await shoot();

  await page.goto('about:blank');
  await page.setViewportSize({ width: 3 * viewport.width + 48, height: viewport.height });
  await page.setContent(`<body style="margin: 0; display: flex; gap: 24px">${images.join('')}</body>`);
  await page.screenshot({ path: 'docs/screenshot.png', omitBackground: true });
  await browser.close();
}

void main();
