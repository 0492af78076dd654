import { range } from 'ramda';
import { dailyRuns, daysAgo, NOW, run } from '../../../tests/support/builders';
import { launch, newPhone } from '../../../tests/support/phone';
import { addDays } from '../../modules/basics/calendar/days';
import { formatGoalProgress, formatOutlook } from '../../modules/format/goals';
import { formatPastChange } from '../../modules/format/periods';
import { formatTakeaway } from '../../modules/format/takeaways';

const on = (day, km) => run({ start: `${day}T07:00:00Z`, distanceM: km * 1000, durationSec: Math.round(km * 330) });

async function appOn(day, entries, unlocked = true) {
  const phone = newPhone(entries, { unlocked, inMemory: true });
  phone.letTimePass(Date.parse(`${day}T12:00:00Z`) - NOW);
  return launch(phone);
}

/** 35 km in each of the 8 weeks before 6 April, and 120 km before those. */
const spring = () => [
  on('2026-01-05', 60),
  on('2026-01-12', 60),
  ...range(0, 24).map((index) =>
    on(addDays('2026-02-09', 7 * Math.floor(index / 3) + (index % 3)), [10, 10, 15][index % 3]),
  ),
];

test('400 km by 9 April 2026, on 35 km a week, is on course for 1,730 km', async () => {
  const { goals } = await appOn('2026-04-09', spring());
  expect(formatOutlook(goals.yearOutlook, 'km')).toBe('On course for 1,730 km this year.');
});

test('where locked runs cut the year, there is no outlook, and nothing is said to be left', async () => {
  const { goals } = await appOn('2026-04-09', spring(), false);
  await goals.set('year', '1500');
  expect([goals.yearOutlook, formatGoalProgress(goals.progressOf('year'), 'km')]).toEqual([
    null,
    'Goal: 1,500 km. Locked runs aren’t counted.',
  ]);
});

test('a history of two weeks is not averaged over eight', async () => {
  const { goals } = await appOn('2026-12-21', [on('2026-12-07', 14), on('2026-12-14', 14)]);
  expect(goals.yearOutlook).toEqual({ distanceM: 48_000, weeklyM: 14_000 });
});

test.each([
  [' 40 ', 'km', '27.5 km to go of 40 km'],
  ['12,53', 'km', '0.03 km to go of 12.5 km'],
  ['12.5', 'km', 'Goal of 12.5 km reached'],
  ['10', 'mi', '2.2 mi to go of 10 mi'],
  ['100 km', 'km', '87.5 km to go of 100 km'],
])('a weekly goal typed as "%s" in %s', async (typed, units, text) => {
  const { goals, settings } = await appOn('2026-06-24', [on('2026-06-22', 12.5), on('2026-06-21', 9)]);
  await settings.setUnits(units);
  expect([await goals.set('week', typed), formatGoalProgress(goals.progressOf('week'), units)]).toEqual([null, text]);
});

test.each(['', '0', '-5', 'lots', '1.000', '60000'])(
  'a goal of "%s" is refused, and the one before stays',
  async (typed) => {
    const { goals } = await appOn('2026-06-24', [run()]);
    await goals.set('year', '900');
    expect([await goals.set('year', typed), goals.distanceOf('year')]).toEqual([
      expect.objectContaining({ cause: expect.any(String) }),
      900_000,
    ]);
  },
);

describe('a period without a run', () => {
  const weeks = (...kms) => kms.map((km, index) => on(addDays('2026-05-18', index * 7), km));

  test('47.2 km after 38, 42, 36 and 44 is 18 % above', async () => {
    const { overview } = await appOn('2026-06-22', weeks(38, 42, 36, 44, 47.2));
    expect([overview.pastPeriod.totals.distanceM, formatPastChange(overview.pastPeriod)]).toEqual([
      47_200,
      '18% above a typical week.',
    ]);
  });

  test('is not held against weeks before the first run', async () => {
    const { overview } = await appOn('2026-06-22', weeks(38, 42, 36, 44, 47.2).slice(2));
    expect(formatPastChange(overview.pastPeriod)).toBe('1 run · 4 h 20 min');
  });

  test('once it has one, the week leads, with the mean of the four before', async () => {
    const { overview } = await appOn('2026-06-22', weeks(1, 38, 42, 36, 44, 5));
    expect([overview.pastPeriod, overview.usualWeekM]).toEqual([null, 40_000]);
  });

  test('on 1 January, last year says when it lacks its locked runs', async () => {
    const { overview } = await appOn('2027-01-01', spring(), false);
    overview.setPeriodUnit('year');
    expect(formatPastChange(overview.pastPeriod)).toBe('Without its locked runs.');
  });
});

describe('a much longer run', () => {
  const before = () =>
    [16, 10, 12, 8].map((km, index) => daysAgo(10 + index * 5, { distanceM: km * 1000, durationSec: km * 330 }));
  const long = (days, km) => daysAgo(days, { distanceM: km * 1000, durationSec: 7000 });
  async function takeawayOf(entries, unlocked = true) {
    const { takeaways } = await appOn('2026-06-24', entries, unlocked);
    return takeaways.all.filter(({ kind }) => kind === 'longRun').map((takeaway) => formatTakeaway(takeaway, 'km'));
  }

  test('21 km after at most 16 is 31 % longer', async () => {
    expect(await takeawayOf([long(3, 21), ...before()])).toEqual([
      '21 km on Sunday. 31% longer than any run in the 30 days before.',
    ]);
  });

  test.each([
    ['a tenth longer', () => [long(3, 17.6), ...before()], true],
    ['a week old', () => [long(7, 21), ...before()], true],
    ['after three runs', () => [long(3, 21), ...before().slice(1)], true],
    ['a typing error', () => [long(3, 210), ...before()], true],
    ['after days that are locked', () => [long(0.2, 21), ...dailyRuns(30).slice(1)], false],
  ])('is no takeaway if it is %s', async (_, entries, unlocked) => {
    expect(await takeawayOf(entries(), unlocked)).toEqual([]);
  });
});
