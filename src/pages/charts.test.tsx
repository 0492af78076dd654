import { screen } from '@testing-library/react-native';
import { range } from 'ramda';
import { dailyRuns, daysAgo, even, run } from '../../tests/support/builders';
import { newPhone } from '../../tests/support/phone';
import { button, chartNamed, labelsOf, openApp, runRows } from '../../tests/support/screens';
import * as paths from '../components/charts/paths';

const hidden = { includeHiddenElements: true };

test('a trend follows a sideways drag, leaves an upward one to the page, and its read-out opens the run', async () => {
  const { press } = await openApp(newPhone([run({ start: '2026-04-02T06:30Z', distanceM: 6000 }), run()]));
  await press('Pace & Heart');
  const { chart, touch } = await chartNamed(/^Pace of 2 runs/);
  expect(screen.getByText('4:30', hidden)).toBeOnTheScreen();

  await touch([50, 100], [52, 60]);
  expect([chart().props.onResponderTerminationRequest(), labelsOf(runRows())]).toEqual([
    true,
    ['Mon 4 May 2026, 7:00, Latest · 5.00 km, 5:00/km'],
  ]);
  const drawn = jest.spyOn(paths, 'tenths');
  await touch([200, 50], [120, 52], [50, 55]);
  expect([chart().props.onResponderTerminationRequest(), drawn.mock.calls]).toEqual([false, []]);
  await press('Thu 2 Apr 2026, 6:30, 6.00 km, 4:10/km');
  expect(screen.getByLabelText('Distance: 6.00 km')).toBeOnTheScreen();
});

test('a point that is off the scale says so', async () => {
  const { press } = await openApp(newPhone(dailyRuns(9, (age) => ({ durationSec: age === 0 ? 9000 : 1500 + age }))));
  await press('Pace & Heart');
  expect(button(/Off the scale, 30:00\/km$/)).toBeVisible();
});

test('the bars mark years, fit their scale, fill every page, and lead to their runs', async () => {
  const months = range(0, 13).map((month) =>
    run({ start: Date.UTC(2025, 5 + month, 9), distanceM: month === 0 ? 40_000 : 5000, durationSec: 9000 }),
  );
  const { press } = await openApp(newPhone(months));
  const { touch, chart } = await chartNamed(/^Distance by month/);
  for (const text of ['2025', '2026', '5']) expect(screen.getByText(text, hidden)).toBeOnTheScreen();
  await press('Earlier');
  expect(screen.getByText('40', hidden)).toBeOnTheScreen();
  expect(chart().props['aria-label'].match(/km/g)).toHaveLength(12);
  await touch([40, 50]);
  await press('June 2025, 1 run, 40.0 km');
  expect(labelsOf(runRows())).toEqual([expect.stringContaining('40.00 km')]);
});

test('a day of the calendar shows its distance and leads to its run', async () => {
  const phone = newPhone([run({ start: '2026-01-01T18:00Z', distanceM: 6000 }), run({ start: '2026-01-08T18:00Z' })]);
  Object.assign(phone.calendar, { uses24hourClock: false });
  const { press } = await openApp(phone);
  await press('Habits');
  expect(screen.getByLabelText(/^Start: 6\spm–7\spm$/)).toBeVisible();
  await (await chartNamed(/^Calendar of 2026, with runs on 2 days/)).touch([20, 70]);
  await press('Thu 1 Jan 2026, 1 run, 6.00 km');
  expect(screen.getByLabelText('Distance: 6.00 km')).toBeOnTheScreen();
});

test.each([
  ['Overview', /^Distance by week/, 'Week of 15 Jun 2026: 0.0 km'],
  ['Pace & Heart', /^Pace of/, 'Mon 4 May 2026, 7:00, 5:00/km'],
  ['Form', /^Distance through the year/, '2026 by 17 Jun: 5 km'],
  ['Habits', /^Calendar/, 'Tue 23 Jun 2026, Rest'],
  ['Habits', /^Runs by weekday/, 'Mondays, 7:00–8:00, 1 run'],
  ['Habits', /^Runs by week\./, 'Week of 15 Jun 2026: 0 runs'],
  [/^Wed 24 Jun/, /^Pace along the run/, 'Pace at 2.45 km: 5:00/km'],
])('on %s, VoiceOver steps back through %s to "%s"', async (where, name, text) => {
  const { press } = await openApp(newPhone([run(), daysAgo(0, even(5000, 1500))]));
  await press(where);
  if (where instanceof RegExp) await press('Along the way');
  const { step, spoken } = await chartNamed(name);
  await step('decrement');
  expect(spoken()).toBe(text);
});

test('a brick opens its run, and the room above it chooses its week', async () => {
  const { press } = await openApp(
    newPhone([daysAgo(0), daysAgo(7, { distanceM: 20_000, durationSec: 6000 }), daysAgo(8)]),
  );
  const { touch } = await chartNamed(/^Distance by week/);
  await touch([100, 2]);
  expect(screen.getByRole('button', { name: 'Week of 15 Jun 2026, 2 runs, 25.0 km' })).toBeVisible();
  await touch([100, 100]);
  expect(await screen.findByLabelText('Distance: 20.00 km')).toBeOnTheScreen();
  await press('Back');
});

test('a runner who always runs 5 km has one shade, and the calendar leads to the year’s review and its runs', async () => {
  const { press } = await openApp(newPhone(range(0, 9).map((days) => daysAgo(days, { distanceM: 4950 + days * 15 }))));
  await press('Habits');
  expect(screen.getAllByText(/^(<\d+|\d+–\d+|\d+\+) km$/, hidden).map(({ children }) => children.join())).toEqual([
    '4–6 km',
  ]);
  await press('Year in review');
  expect(screen.getByRole('image', { name: 'The ring of 2026, with 9 runs.' })).toBeOnTheScreen();
  await press(/^Biggest week/);
  expect(runRows()).toHaveLength(6);
});
