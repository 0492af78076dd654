import * as fc from 'fast-check';
import { dailyRuns, idOf, readings, run } from '../../tests/support/builders';
import { install, openRun, settle } from '../../tests/support/phone';

const withHr = (bpm) => ({ samples: { heartRate: readings(0, 1500, 30, bpm) } });

async function everythingShown(entries) {
  const { app } = await install(entries, { inMemory: true });
  await app.settings.setMaxHr('190');
  const { totals, average, months, takeaways } = app.overview;
  const raw = app.pace.trend;
  app.pace.setView('adjusted');
  return [totals, average, months, takeaways, raw, app.pace.trend, app.heartRate.trend, app.heartRate.zones];
}

test('twenty runs are not limited, and a duplicate does not make them 21', async () => {
  const entries = dailyRuns(20);
  const { app } = await install([...entries, run({ start: entries[3].workout.start })]);
  expect([app.runs.isLimited, app.overview.totals.runs]).toEqual([false, 20]);
});

test('a locked run cannot be opened, and its samples are not read', async () => {
  const entries = dailyRuns(21, () => withHr(150));
  const { phone, app } = await install(entries);
  expect(phone.health.queries.samples).toBe(20);
  expect((await openRun(app, entries[20])).run).toBeNull();
  expect(phone.health.queries.samples).toBe(20);
});

test('buying recomputes totals, charts and zones without a restart', async () => {
  const entries = dailyRuns(25, () => withHr(150));
  const { app } = await install(entries);
  await app.settings.setMaxHr('200');
  expect(app.heartRate.zones[3].timeSec).toBe(20 * 1500);
  await app.unlock.buy();
  expect(app.runs.visible.map(({ id }) => id)).toEqual(entries.map(idOf));
  expect([app.overview.totals.distanceM, app.pace.trend.points.length]).toEqual([125_000, 25]);
  await settle(app);
  expect(app.heartRate.zones[3].timeSec).toBe(25 * 1500);
});

test('property: a locked run’s distance, duration and samples change no total, chart or zone', async () => {
  const history = (locked) =>
    dailyRuns(48, (age) => ({ distanceM: 4000 + age * 50, ...withHr(130 + age), ...locked[age / 2 - 20] })).filter(
      (_, age) => age % 2 === 0,
    );
  const expected = await everythingShown(history([]));
  const change = fc
    .record({
      distanceM: fc.integer({ min: 200, max: 60_000 }),
      durationSec: fc.integer({ min: 60, max: 40_000 }),
      bpm: fc.nat(220),
    })
    .map(({ bpm, ...effort }) => ({ ...effort, ...withHr(bpm) }));
  await fc.assert(
    fc.asyncProperty(fc.array(change, { minLength: 1, maxLength: 4 }), async (changes) => {
      expect(await everythingShown(history(changes))).toEqual(expected);
    }),
    { numRuns: 25 },
  );
});
