import * as fc from 'fast-check';
import { range, sum } from 'ramda';
import { uuidOf } from '../../../history/generatedRun';
import { describeTabs } from '../../../scripts/buildReport';
import {
  along,
  dailyRuns,
  DAY,
  daysAgo,
  idOf,
  NOW,
  readings,
  run,
  spans,
  square,
} from '../../../tests/support/builders';
import { addShoe, install, openRun, runOf, settle } from '../../../tests/support/phone';

const withHr = (bpm) => ({ samples: { heartRate: readings(0, 1500, 30, bpm) } });

const DAILY = { vo2max: range(0, 60).map((age) => [NOW - age * DAY, NOW - age * DAY, 50 + (age % 3), 'Watch']) };

/** Everything on the five tabs, but for the shoes' distance. */
async function everythingShown(entries) {
  const { app } = await install(entries, { inMemory: true, daily: DAILY });
  await app.settings.setMaxHr('190');
  await addShoe(app, { startDay: '2020-01-01' });
  const { overview, paceHeart, form, bests, routes, habits, shoes } = app;
  const drawn = (trend) => trend && { ...trend, drawn: trend.drawn() };
  const trendsOf = ({ trends }, names) => names.map((name) => drawn(trends.of(name)));
  const shown = [
    describeTabs(app),
    ['week', 'month', 'year'].map((unit) => overview.periodOf(unit)),
    overview.average,
    trendsOf(paceHeart, ['pace', 'adjustedPace', 'heartRate']),
    [app.fitness.of('all').metresPerBeat, drawn(app.fitness.of('all').trend)],
    trendsOf(form, ['vo2max', 'restingHr', 'cadence', 'strideLength', 'groundContact', 'power']),
    [form.years, form.distancesM, bests.rankings, bests.estimates, routes.list],
    [habits.calendar, habits.longDayM, habits.frequency, habits.recentWeeks, habits.busiestHour],
  ];
  return { shown, shoeM: shoes.wear[0].distanceM };
}

test('twenty runs are not limited, and a duplicate does not make them 21', async () => {
  const entries = dailyRuns(20);
  const { app } = await install([...entries, run({ start: entries[3].workout.start })]);
  expect([app.runs.isLimited, app.overview.totals.runs]).toEqual([false, 20]);
});

test('a locked run cannot be opened, and its samples are not read', async () => {
  const entries = dailyRuns(21, () => withHr(150));
  const { phone, app } = await install(entries);
  expect((await openRun(app, entries[20])).run).toBeNull();
  expect([phone.health.queries.route, runOf(app, entries[20]).summary]).toEqual([20, null]);
});

test('buying recomputes totals, charts and zones without a restart', async () => {
  const entries = dailyRuns(25, () => withHr(150));
  const { app } = await install(entries);
  await app.settings.setMaxHr('200');
  expect(app.paceHeart.zones[3].timeSec).toBe(20 * 1500);
  await app.unlock.buy();
  expect(app.runs.visible.map(({ id }) => id)).toEqual(entries.map(idOf));
  expect([app.overview.totals.distanceM, app.paceHeart.trends.of('pace').points.length]).toEqual([125_000, 25]);
  await settle(app);
  expect(app.paceHeart.zones[3].timeSec).toBe(25 * 1500);
});

test('property: changing a locked run changes nothing on the five tabs but the shoes’ distance', async () => {
  const fieldsOf = (bpm, side) => ({
    ...along(square(side)),
    samples: { ...withHr(bpm).samples, steps: spans(0, 1500, 60, bpm + 20), power: readings(0, 1500, 30, 2 * bpm) },
  });
  const history = (locked) =>
    range(0, 24).map((age) =>
      daysAgo(2 * age, { uuid: uuidOf(age), ...fieldsOf(130 + age, age % 3 ? 1 : -1), ...locked[age - 20] }),
    );
  const expected = await everythingShown(history([]));
  const change = fc
    .record({
      distanceM: fc.integer({ min: 200, max: 60_000 }),
      durationSec: fc.integer({ min: 60, max: 40_000 }),
      bpm: fc.nat(220),
      side: fc.constantFrom(1, -1),
    })
    .map(({ bpm, side, ...figures }) => ({ ...fieldsOf(bpm, side), ...figures }));
  await fc.assert(
    fc.asyncProperty(fc.array(change, { minLength: 1, maxLength: 4 }), async (changes) => {
      const shoeM = expected.shoeM + sum(changes.map(({ distanceM }) => distanceM - 5000));
      expect(await everythingShown(history(changes))).toEqual({ shown: expected.shown, shoeM });
    }),
    { numRuns: 20 },
  );
});
