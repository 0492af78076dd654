import { source as axeSource } from 'axe-core';
import { button, connect, radio, runRows, tab } from '../../scripts/previewBrowser';
import { goBack, withPreview } from './support';

const open = withPreview();

// As text, so that Babel leaves what runs in the page alone.
const AXE_FAULTS = `axe.run({ elementRef: true }).then(({ violations }) => violations
  .filter(({ impact }) => impact === 'serious' || impact === 'critical')
  .flatMap(({ id, nodes }) => nodes
    // Of a row that the screen's lower edge cuts, axe compares only the upper texts with the whole label.
    .filter(({ element }) => {
      const { left, width, bottom } = element.getBoundingClientRect();
      return id !== 'label-content-name-mismatch' || element.contains(document.elementFromPoint(left + width / 2, bottom - 1));
    })
    .map(({ html }) => id + ': ' + html.slice(0, 160))))`;

const LAYOUT_FAULTS = `[...document.querySelectorAll('main *')]
  .filter((node) => !node.closest('[aria-hidden=true]') && node.checkVisibility())
  // A row of years or kinds scrolls sideways.
  .filter((node) => !node.matches('[aria-label=Year] [dir], [aria-label=Kind] [dir], [aria-label="Compare with"] [dir]'))
  .flatMap((node) => {
    const { left, right, width, height } = node.getBoundingClientRect();
    const isText = node.matches('[dir=auto]:not(input)');
    const isControl = node.matches('button, input, select, [role=button], [role=radio], [role=tab], [role=switch]');
    const name = node.getAttribute('aria-label') ?? node.textContent;
    if (isText && (left < 0 || right > innerWidth || node.scrollWidth > node.clientWidth + 1)) return ['clipped: ' + name];
    return isControl && Math.min(width, height) < 44 ? ['small: ' + name] : [];
  })`;

const CASES = [0, 1, 21, 2000].flatMap((runs) => [
  [runs, 320, runs % 2 ? 'dark' : 'light', 'en-US'],
  [runs, 430, runs % 2 ? 'light' : 'dark', 'en-IE'],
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
    await check('Settings', button(page, 'Change'));
    await radio(page, 'Own limits').click();
    await check('Own limits', page.getByLabel('Z5 from'));
    await button(page, 'Cancel').click();
    await button(page, 'Privacy policy').click();
    await check('Privacy policy', page.getByText(/collects no data/));
    await goBack(page);
    await button(page, 'Unlock all runs').click();
    await check('Unlock', button(page, /^Buy for/));
    if (runs > 21) await button(page, /^Buy for/).click();
    await button(page, runs > 21 ? 'Done' : 'Close').click();
    await goBack(page);

    await tab(page, 'Habits').click();
    await button(page, 'Add shoe').click();
    await page.getByLabel('Name').fill('“Wwwwwwwwwwwwwwwwwwwwwwwwwww” 👟 נעלי');
    await page.getByLabel('Start date').fill('2020-01-01');
    await page.getByLabel(/^Limit/).fill('1.000');
    await button(page, 'Save').click();
    await check('Shoe form', page.getByRole('alert'));
    await page.getByLabel(/^Limit/).fill('5');
    await button(page, 'Save').click();
    await check('Habits', button(page, /^Edit/));
    if (runs === 0) return;

    await tab(page, 'Pace & Heart').click();
    await check('Pace & Heart', page.getByRole('img', { name: /^Time in heart rate zones/ }));
    await tab(page, 'Form').click();
    await check('Form', page.getByRole('slider', { name: /^Power/ }));
    await tab(page, 'Bests & Routes').click();
    await check('Bests & Routes', button(page, 'Top ten: 1 km'));
    await button(page, 'Top ten: 1 km').click();
    await check('A distance', page.getByRole('heading', { name: 'Top ten' }));
    await goBack(page);
    if (runs > 1) {
      await button(page, /Route \d+, /)
        .first()
        .click();
      await check('Route detail', page.getByRole('img', { name: /^Outline/ }));
      await button(page, 'Edit').click();
      await check('Edit route', button(page, 'Delete route'));
      await button(page, 'Merge with…').click();
      await check('Merge with', page.getByText(/^Choose the route/));
      await goBack(page);
      await goBack(page);
      await goBack(page);
    }
    await tab(page, 'Overview').click();
    await check('Overview again', runRows(page).first());
    await button(page, 'All runs').click();
    await check('Run list', page.getByTestId('run-list'));
    await runRows(page).first().click();
    await check('Run detail', button(page, 'Along the way'));
    await button(page, 'Edit').click();
    await check('Edit run', page.getByLabel('Note'));
  },
  300_000,
);
