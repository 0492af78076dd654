import { source as axeSource } from 'axe-core';
import { withPreview } from './support';
import { speak, tour } from './tour';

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
  // A row of chips scrolls sideways.
  .filter((node) => !node.matches('[data-testid=chips] [dir]'))
  .flatMap((node) => {
    const { left, right, width, height } = node.getBoundingClientRect();
    const isText = node.matches('[dir=auto]:not(input)');
    const isControl = node.matches('button, input, select, [role=button], [role=radio], [role=tab], [role=switch]');
    const name = node.getAttribute('aria-label') ?? node.textContent;
    if (isText && (left < 0 || right > innerWidth || node.scrollWidth > node.clientWidth + 1)) return ['clipped: ' + name];
    return isControl && Math.min(width, height) < 44 ? ['small: ' + name] : [];
  })`;

const CASES = [
  ...[0, 1, 21, 2000].flatMap((runs) => [
    [runs, 320, runs % 2 ? 'dark' : 'light', 'en-US'],
    [runs, 430, runs % 2 ? 'light' : 'dark', 'en-IE'],
  ]),
  ...['de-DE', 'es-MX', 'ja-JP'].map((locale) => [143, 320, 'light', locale]),
];

test.each(CASES)(
  'with %s runs at %s points, %s, in %s: no serious violation, clipped text or small target',
  async (runs, width, colorScheme, locale) => {
    const page = await open({ runs, colorScheme, locale, viewport: { width, height: 700 }, reducedMotion: 'reduce' });
    await page.evaluate(axeSource);
    speak(locale);
    const faults = [];
    await tour(page, { hasRuns: runs > 0, buys: runs > 21 }, async (screen) => {
      const found = [...(await page.evaluate(AXE_FAULTS)), ...(await page.evaluate(LAYOUT_FAULTS))];
      faults.push(...found.map((fault) => `${screen}: ${fault}`));
    });
    expect(faults).toEqual([]);
  },
  300_000,
);
