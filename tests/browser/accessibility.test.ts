import { source as axeSource } from 'axe-core';
import { button, connect, runRows, tab } from '../../scripts/previewBrowser';
import { withPreview } from './support';

const open = withPreview();

// As text, so that Babel leaves what runs in the page alone.
const AXE_FAULTS = `axe.run().then(({ violations }) => violations
  .filter(({ impact }) => impact === 'serious' || impact === 'critical')
  .flatMap(({ id, nodes }) => nodes.map(({ html }) => id + ': ' + html.slice(0, 160))))`;

const LAYOUT_FAULTS = `[...document.querySelectorAll('main *')]
  .filter((node) => !node.closest('[aria-hidden=true]') && node.checkVisibility())
  .flatMap((node) => {
    const { left, right, width, height } = node.getBoundingClientRect();
    const isText = node.matches('[dir=auto]');
    const isControl = node.matches('button, input, select, [role=button], [role=radio], [role=tab]');
    const name = node.getAttribute('aria-label') ?? node.textContent;
    if (isText && (left < 0 || right > innerWidth || node.scrollWidth > node.clientWidth + 1)) return ['clipped: ' + name];
    return isControl && Math.min(width, height) < 44 ? ['small: ' + name] : [];
  })`;

const CASES = [0, 1, 21, 2000].flatMap((runs) => [
  [runs, 320, runs % 2 ? 'dark' : 'light', 'en-US'],
  [runs, 430, runs % 2 ? 'light' : 'dark', 'de-DE'],
]);

test.each(CASES)(
  'with %s runs at %s points, %s, in %s: no serious violation, clipped text or small target',
  async (runs, width, colorScheme, locale) => {
    const page = await open({ runs, colorScheme, locale, viewport: { width, height: 700 }, reducedMotion: 'reduce' });
    await page.evaluate(axeSource);
    async function check(screen, landmark) {
      await landmark.waitFor();
      // Lets the pressed look fade.
      await page.waitForTimeout(300);
      expect({
        screen,
        faults: [...(await page.evaluate(AXE_FAULTS)), ...(await page.evaluate(LAYOUT_FAULTS))],
      }).toEqual({ screen, faults: [] });
    }

    await check('Onboarding', button(page, 'Connect health data'));
    await connect(page);
    await check('Overview', runs ? runRows(page).first() : button(page, 'Open system settings'));
    await button(page, 'Settings').click();
    await page.getByLabel('Enter max heart rate').fill('190');
    await button(page, 'Save').click();
    await check('Settings', page.getByText('Saved.', { exact: true }));
    await button(page, 'Unlock all runs').click();
    await check('Unlock', button(page, /^Buy for/));
    if (runs > 21) await button(page, /^Buy for/).click();
    await button(page, runs > 21 ? 'Done' : 'Close').click();
    await button(page, 'Back').click();
    if (runs === 0) return;

    await check('Overview again', runRows(page).first());
    await button(page, 'All runs').click();
    await check('Run list', page.getByTestId('run-list'));
    await runRows(page).first().click();
    await check('Run detail', page.getByRole('heading', { name: 'Splits' }));
    await button(page, 'Back').click();
    await button(page, 'Back').click();
    await tab(page, 'Pace & Heart').click();
    await check('Pace & Heart', page.getByRole('img', { name: /^Time in heart rate zones/ }));
  },
);
