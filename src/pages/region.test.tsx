import { screen } from '@testing-library/react-native';
import { daysAgo, run } from '../../tests/support/builders';
import { newPhone } from '../../tests/support/phone';
import { labelsOf, meanwhile, openApp, runRows, shows, texts, type } from '../../tests/support/screens';

const US = { regionCode: 'US', decimalSeparator: '.', digitGroupingSeparator: ',' };
const GERMANY = { regionCode: 'DE', decimalSeparator: ',', digitGroupingSeparator: '.' };

async function openIn(locale, entries) {
  const phone = newPhone(entries);
  Object.assign(phone.locale, locale);
  return openApp(phone);
}

test('an American reads the month first', async () => {
  const { press } = await openIn(US, [run({ start: '2026-01-05T07:00Z' })]);
  await press('All runs');
  expect(screen.getAllByText(/Jan 5, 2026/)).not.toEqual([]);
});

test.each([
  [GERMANY, '5,98', '1.250,5'],
  [US, '5.98', '1,250.5'],
])('in $regionCode, figures have the marks of the region, and a field reads them back', async (locale, km, goal) => {
  const { app, press } = await openIn(locale, [daysAgo(0, { distanceM: 5980 })]);
  expect(screen.getAllByLabelText(new RegExp(`${km} km`))).not.toEqual([]);
  await press('This year', 'radio');
  await press('Set a goal');
  await type('Yearly goal in km', goal);
  await press('Save');
  expect(app.goals.distanceOf('year')).toBe(1_250_500);
  shows(new RegExp(`Goal: ${goal} km`));
  await press('Edit goal');
  await press('Save');
  expect(app.goals.distanceOf('year')).toBe(1_250_500);
});

test.each([
  ['treadmill', /^Tue 23 Jun 2026/],
  ['race', /^Mon 22 Jun 2026/],
  ['August 2021', /^Sun 15 Aug 2021/],
])('a search for "%s" finds that run', async (words, row) => {
  const others = [run({ start: '2021-08-15T07:00Z' }), run({ start: '2021-07-15' }), run({ start: '2022-08-15' })];
  const { app, press } = await openIn({}, [daysAgo(1, { indoor: true }), daysAgo(2), ...others]);
  await meanwhile(app, () => app.labels.save(app.runs.visible[1], { name: '', note: '', isRace: true }));
  await press('All runs');
  await type('Search runs', words);
  expect(labelsOf(runRows())).toEqual([expect.stringMatching(row)]);
});

test.each([
  [['fr', 'de', 'en'], 'Übersicht', 'Mi., 24. Juni 2026'],
  [['fr', 'ko'], 'Overview', 'Wed, Jun 24, 2026'],
  [['ja', 'de'], '概要', '2026年6月24日(水)'],
])('a phone in %j, in the US, gets "%s" with a decimal point', async (languageCodes, title, day) => {
  const phone = newPhone([daysAgo(0, { distanceM: 5980 })]);
  Object.assign(phone, { languageCodes, locale: US });
  await openApp(phone);
  shows(title, '5.98');
  expect(texts().some((text) => text.startsWith(day))).toBe(true);
});

test('input is read as it is typed in German, Spanish and Japanese', async () => {
  const { app } = await openIn(GERMANY, [daysAgo(0), daysAgo(1), daysAgo(2)]);
  const names = ['Große Runde', 'Montaña', 'コウキョ周回'];
  await meanwhile(app, async () => {
    const form = app.editRace();
    form.change({ distance: '２１，１ｋｍ', goal: '１時間４５分' });
    await Promise.all([form.submit(), app.settings.setMaxHr('１８５'), app.goals.set('week', '32,5 kilómetros')]);
    for (const [index, name] of names.entries())
      await app.labels.save(app.runs.visible[index], { name, note: '', isRace: false });
  });
  expect([app.race.next.distanceM, app.race.next.goalSec, app.settings.maxHr, app.goals.distanceOf('week')]).toEqual([
    21_097.5, 6300, 185, 32_500,
  ]);
  const list = app.listRuns();
  const found = ['GROSSE', 'montana', 'こうきょ　周'].map(
    (query) => (list.setQuery(query), app.labels.of(list.summary.longest).name),
  );
  expect(found).toEqual(names);
});
