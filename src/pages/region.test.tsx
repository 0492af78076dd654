import { screen } from '@testing-library/react-native';
import { daysAgo, run } from '../../tests/support/builders';
import { newPhone } from '../../tests/support/phone';
import { labelsOf, meanwhile, openApp, runRows, shows, type } from '../../tests/support/screens';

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
