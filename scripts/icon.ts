import { chromium } from 'playwright-core';
import which from 'which';
import { drawnRings } from '../src/components/rings/drawnRings';
import { colorOfLook } from '../src/components/rings/ringColors';
import { layRings } from '../src/components/rings/ringLayout';
import { darkTheme } from '../src/components/theme';

const [SIZE, MARGIN] = [1024, 92];

/** Draws assets/icon.png from the same rings as the first screen, with fewer and bolder ticks. */
async function main(): Promise<void> {
  const paths = [...layRings(drawnRings([18, 30]), SIZE - 2 * MARGIN, 0).paths()].map(
    ([look, path]) => `<path d="${path}" stroke="${colorOfLook(look, darkTheme.colors)}"/>`,
  );
  const browser = await chromium.launch({ executablePath: process.env.CHROMIUM ?? which.sync('chromium') });
  const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
  await page.setContent(`<body style="margin:0;background:#0A1424">
    <svg style="display:block" viewBox="${-MARGIN} ${-MARGIN} ${SIZE} ${SIZE}" stroke-width="40" stroke-linecap="round">${paths.join('')}</svg>`);
  await page.screenshot({ path: 'assets/icon.png' });
  await browser.close();
}

void main();
