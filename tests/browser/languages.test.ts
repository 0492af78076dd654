import { addRun } from '../../scripts/previewBrowser';
import { CATALOGUES } from '../../src/modules/format/catalogues';
import english from '../../src/modules/format/catalogues/en.json';
import { dailyRuns, daysAgo } from '../support/builders';
import { goBack, loadRecording, recordingOf, textOf, withPreview } from './support';
import { control, field, speak, starting, tour } from './tour';

const open = withPreview();

const WORDS_ON_SCREEN = `[...document.querySelectorAll('main *')]
  .filter((node) => node.checkVisibility({ visibilityProperty: true }))
  .flatMap((node) => [node.getAttribute('aria-label'), node.getAttribute('aria-valuetext'), node.placeholder, node.childElementCount === 0 && node.textContent])
  .filter(Boolean)`;
/** Units, and the names of products, apps and the tour's shoe. */
const SAME_EVERYWHERE = /bpm|spm|GPS|max|iPhone|iCloud|Apple( Watch| Account)?|App Store|Running Analytics|Watch|Ww+/g;

describe.each([
  [
    'de-DE',
    'Ausgewertet sind die letzten 20 von 25 Läufen. Alle freischalten.',
    '100,0 km',
    'Neue Bestzeit: 5 km in 24:10.',
  ],
  ['es-ES', 'Ves las últimas 20 de tus 25 carreras. Desbloquéalas todas.', '100,0 km', 'Nueva marca en 5 km: 24:10.'],
  ['ja-JP', '全25回のうち直近20回が分析対象です。全ランをロック解除', '100.0 km', '5 kmの自己ベスト更新：24:10。'],
])('in %s', (locale, banner, total, news) => {
  beforeEach(() => speak(locale));

  async function connectedTo(entries) {
    const page = await open({ runs: 0, locale, timezoneId: 'UTC' });
    await loadRecording(page, recordingOf(entries));
    await control(page, 'Connect health data').click();
    return page;
  }

  test('2: the banner names the limit, and the total counts 20 runs', async () => {
    const page = await connectedTo(dailyRuns(25));
    await page.getByRole('button', { name: banner }).waitFor();
    expect(await field(page, starting('Total distance')).getAttribute('aria-label')).toContain(total);
  });

  test('5: the zone chart asks for a maximum heart rate, and refuses 250', async () => {
    const page = await open({ runs: 5, locale });
    await control(page, 'Connect health data').click();
    await control(page, 'Pace & Heart', 'tab').click();
    await field(page, 'Enter max heart rate').fill('250');
    await control(page, 'Save').click();
    expect(await textOf(page.getByRole('alert'))).toMatch(/100\D+230/);
    await field(page, 'Enter max heart rate').fill('１９０');
    await page.keyboard.press('Enter');
    await control(page, starting('Time in heart rate zones: {summary}.'), 'img').waitFor();
  });

  test('6: a 24:10 after a best of 25:00 is announced, listed and opened', async () => {
    const page = await connectedTo([daysAgo(9)]);
    await control(page, 'Settings').click();
    await control(page, 'New personal bests', 'switch').click();
    await goBack(page);
    await control(page, 'Bests & Routes', 'tab').click();
    await addRun(page, '5', '24:10');
    await control(page, /^5 km, 24:10/).waitFor();
    await page.getByRole('button', { name: news }).click();
    expect(await field(page, new RegExp(`${starting('Time').source}:`)).getAttribute('aria-label')).toContain('24:10');
  });

  test('no screen has any English left', async () => {
    const page = await open({ runs: 143, locale, reducedMotion: 'reduce' });
    const catalogue = CATALOGUES[locale.slice(0, 2)]();
    const translations = new Set(Object.values(catalogue));
    const untranslated = new Set(english.filter((message) => !translations.has(message)));
    // In Japanese any Latin word gives itself away, also one that never reached the catalogue.
    const isEnglish = (text) =>
      untranslated.has(text.trim()) || (locale === 'ja-JP' && /[a-z]{3}/i.test(text.replace(SAME_EVERYWHERE, '')));
    await tour(page, {}, async (screen) => {
      const words = await page.evaluate(WORDS_ON_SCREEN);
      expect([screen, words.length > 3, words.filter(isEnglish)]).toEqual([screen, true, []]);
    });
  }, 300_000);
});
