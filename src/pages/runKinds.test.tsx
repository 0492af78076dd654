import { screen } from '@testing-library/react-native';
import { rmSync } from 'node:fs';
import { range } from 'ramda';
import { daysAgo, legs, run, SESSION } from '../../tests/support/builders';
import { cachePath, newPhone } from '../../tests/support/phone';
import { lacks, meanwhile, openApp, reopenApp, runRows, shows, texts } from '../../tests/support/screens';

const mountain = { durationSec: 2700, elevationGainM: 400 };

test('found reps head their run and say so, and "Not intervals" dismisses them for good, until it is undone', async () => {
  const phone = newPhone([run({ ...legs(...SESSION).fields, temperatureC: 17.6 })]);
  const { app, press } = await openApp(phone);
  await press(/^Mon 4 May.*Intervals.*, 6 × about 800 m$/);
  expect(screen.getByText('7:00 · Intervals · 18\u00A0°C')).toBeOnTheScreen();
  await press('Reps and splits');
  for (const label of ['6 × about 800 m, 3:45/km on average, 2:30 between', 'Rep 6, ≈800 m, 3:00, 3:45 per kilometre'])
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  await press('Splits', 'radio');
  expect(screen.getByLabelText(/^kilometre 1, /)).toBeOnTheScreen();
  await press('Not intervals');

  const reopened = await reopenApp(phone, app, () => rmSync(cachePath(phone)));
  expect(screen.queryByText(/Intervals/)).toBeNull();
  await reopened.press(/^Mon 4 May/);

  await reopened.press('Show as intervals again');

  expect(screen.getByText('Found from your pace.')).toBeOnTheScreen();
});

test('mountain runs at 9:00/km only this month leave the pace of road runs about the same, in the takeaway and the chart', async () => {
  const roads = range(0, 60).map((index) => daysAgo(index * 3));
  const mountains = range(0, 9).map((index) => daysAgo(index * 2 + 0.4, mountain));
  const { press } = await openApp(newPhone([...roads, ...mountains], { unlocked: true }));
  expect(screen.getByText('Your pace is steady.')).toBeVisible();
  await press('Pace & Heart');
  expect(screen.getByLabelText(/^5:00\/km typical, Steady/)).toBeVisible();
  expect(screen.getByText('Grey dots don’t count: hilly runs.')).toBeVisible();
});

test('a run is compared with its own kind', async () => {
  const belt = { durationSec: 2700, indoor: true };
  const others = range(1, 11).map((days) => daysAgo(days, days % 2 ? belt : {}));
  const { press } = await openApp(newPhone([daysAgo(0, { ...belt, durationSec: 2640 }), ...others]));
  await press(/^Wed 24 Jun.*Treadmill/);
  expect(screen.getByText('12 s/km faster than similar recent runs')).toBeOnTheScreen();
});

test.each([
  [5, 'outdoor runs', '6:00'],
  [3, null, '6:00'],
])('with %s treadmill runs and 3 outdoors, the chart sets aside %s', async (count, aside, typical) => {
  const indoors = range(0, count).map((days) => daysAgo(days, { indoor: true, durationSec: 1800 }));
  const { press } = await openApp(newPhone([...indoors, ...range(6, 9).map((days) => daysAgo(days))]));
  await press('Pace & Heart');
  expect(screen.getByLabelText(new RegExp(`^${typical}/km typical`))).toBeVisible();
  expect(texts().filter((text) => text.startsWith('Grey'))).toEqual(aside ? [`Grey dots don’t count: ${aside}.`] : []);
});

test('a filter that lost its only race stays off when another is marked', async () => {
  const { app, press } = await openApp(newPhone(range(0, 3).map((days) => daysAgo(days))));
  const mark = (index, isRace) =>
    meanwhile(app, () => app.labels.save(app.runs.visible[index], { name: '', note: '', isRace }));
  await mark(0, true);
  await press('All runs');
  await press('Month or kind');
  await press('Races', 'radio');
  await mark(0, false);
  await mark(1, true);
  expect(screen.getByRole('radio', { name: 'Races' })).not.toBeChecked();
  expect(runRows()).toHaveLength(3);
});

test('a jump is named at the top, and a run like this one opens above it', async () => {
  const jumped = daysAgo(0, legs([5000, 1550], [903, 1], [5000, 1550]).fields);
  const others = range(1, 5).map((days) => daysAgo(days, { distanceM: 10_000, durationSec: 3000 }));
  const { press } = await openApp(newPhone([jumped, ...others]));
  await press(/^Wed 24 Jun/);
  shows('Jumps in the recording added about 0.9 km. Without them, your pace was 5:10/km.');
  await press(/^23 Jun, 10.0 km/);
  shows('50:00');
  await press('Back');
  shows('10 s/km slower than similar recent runs');
});

test('the list goes to any month in two taps, and closing its filters shows all runs again', async () => {
  const { press } = await openApp(
    newPhone(['2026-05-04', '2025-11-09', '2025-03-02', '2025-03-01'].map((start) => run({ start }))),
  );
  await press('All runs');
  await press('Month or kind');
  await press('2025', 'radio');
  await press('Mar', 'radio');
  expect(runRows().filter(({ props }) => !/Longest/.test(props.accessibilityLabel))).toHaveLength(2);
  await press('Month or kind');
  expect(runRows()).toHaveLength(4);
});

test('bests that all come from totals say so once, under the latest one’s picture', async () => {
  const entries = [daysAgo(1, { distanceM: 10_000, durationSec: 3100 }), daysAgo(2), daysAgo(3, { durationSec: 1600 })];
  const { press } = await openApp(newPhone(entries));
  await press('Bests & Routes');
  shows('Latest best: 10 km in 51:40');
  shows('≈ From the run’s total', '≈51:40');
  lacks(/^From the run’s total|^Estimated/);
});
