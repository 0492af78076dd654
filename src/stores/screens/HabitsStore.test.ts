import * as fc from 'fast-check';
import { range, sum } from 'ramda';
import { dailyRuns, daysAgo, HOUR, NOW, run } from '../../../tests/support/builders';
import { launch, newPhone } from '../../../tests/support/phone';

async function appWith(entries, { now = NOW, firstWeekday = 2, timeZone = 'UTC', unlocked = false } = {}) {
  const phone = newPhone(entries, { inMemory: true, unlocked });
  Object.assign(phone, { nowMs: new Date(now).getTime(), timeZone });
  phone.calendar.firstWeekday = firstWeekday;
  return launch(phone);
}
const on = (...days) => days.map((day) => run({ start: `${day}T07:00:00Z` }));

test.each([
  ['2026-01-04', 2, '2025-12-29'],
  ['2026-01-04', 1, '2026-01-04'],
  ['2026-01-04', 7, '2026-01-03'],
  ['2021-01-01', 2, '2020-12-28'],
])('%s, with first weekday %s, is in the week of %s', async (day, firstWeekday, start) => {
  expect((await appWith(on(day), { firstWeekday })).habits.weeks[0].from).toBe(start);
});

test.each([
  ['Monday, with no run yet', '2026-06-22', { streakWeeks: 3, longestStreakWeeks: 3, runsPerWeek: 4 / 3 }],
  ['the Monday after an empty week', '2026-06-29', { streakWeeks: 0, longestStreakWeeks: 3, runsPerWeek: 1 }],
])('runs in each of three weeks, seen on %s', async (_, day, frequency) => {
  expect(
    (await appWith(on('2026-06-01', '2026-06-02', '2026-06-14', '2026-06-15'), { now: `${day}T05:00Z` })).habits
      .frequency,
  ).toMatchObject(frequency);
});

test('locked days look locked, and no streak or average reaches into them', async () => {
  const { habits } = await appWith(dailyRuns(100).filter((_, age) => age !== 3));
  const stateOn = (day) => habits.calendar.days.find((each) => each.day === day).state;
  expect(['2026-06-03', '2026-06-04', '2026-06-21', '2026-06-25'].map(stateOn)).toEqual([
    'locked',
    'run',
    'rest',
    'toCome',
  ]);
  expect(habits.frequency).toEqual({ streakWeeks: 4, isStreakCut: true, longestStreakWeeks: 4, runsPerWeek: 6.5 });
});

test('one ultra does not set the heatmap’s scale', async () => {
  expect(
    (await appWith([...dailyRuns(5), daysAgo(9, { distanceM: 100_000, durationSec: 40_000 })])).habits.usualDayM,
  ).toBe(5000);
});

test('the busiest hour is in each run’s local time', async () => {
  const inTokyo = ['2026-06-01', '2026-06-08'].map((day) => run({ start: `${day}T21:30:00Z`, timeZone: 'Asia/Tokyo' }));
  expect((await appWith([...inTokyo, ...on('2026-06-10')])).habits.busiestHour).toEqual({
    weekday: 1,
    hour: 6,
    runs: 2,
  });
});

test('property: the heatmap, the weeks and the hour grid each add up to the visible runs, in any zone', () => {
  const zone = fc.constantFrom(
    'UTC',
    'America/Los_Angeles',
    'Europe/Berlin',
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
    'Australia/Lord_Howe',
  );
  // Around New Year, and the changes of the clocks in Europe and America.
  const near = fc.constantFrom('2024-12-31', '2025-03-09', '2025-03-30', '2025-10-26', '2025-11-02', '2024-02-29');
  const plan = fc.record({
    near,
    hours: fc.integer({ min: -30, max: 40 }),
    timeZone: fc.option(zone),
    distanceM: fc.integer({ min: 1000, max: 9000 }),
  });
  return fc.assert(
    fc.asyncProperty(
      fc.array(plan, { minLength: 1, maxLength: 30, size: 'max' }),
      zone,
      fc.integer({ min: 1, max: 7 }),
      async (plans, timeZone, firstWeekday) => {
        const entries = plans.map(({ near, hours, ...fields }) =>
          run({ start: Date.parse(near) + hours * HOUR, ...fields }),
        );
        const { habits, overview } = await appWith(entries, { timeZone, firstWeekday });
        const days = range(habits.years.first, habits.years.last + 1).flatMap(
          (year) => (habits.setYear(year), habits.calendar.days),
        );
        const { runs, distanceM } = overview.totals;
        for (const parts of [days, habits.weeks, overview.barsOf('month'), overview.barsOf('year')]) {
          expect([
            sum(parts.map((part) => part.runs.length ?? part.runs)),
            sum(parts.map((part) => part.distanceM)),
          ]).toEqual([runs, distanceM]);
        }
        expect(sum(habits.weekdayHours.flat())).toBe(runs);
      },
    ),
  );
});
