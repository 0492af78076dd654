import { buildReport } from '../scripts/buildReport';
import { NOW } from '../tests/support/builders';
import { countedOf, install } from '../tests/support/phone';
import { generateHistory } from './generatedHistory';

test.each([0, 1, 21, 2000])('a history of %s runs counts as that many, and ends when asked', async (runs) => {
  const { app } = await install(generateHistory({ runs, endMs: NOW }).entries, { inMemory: true });
  expect(countedOf(app)).toHaveLength(runs);
  expect(countedOf(app)[0]?.endMs).toBe(runs > 0 ? NOW : undefined);
});

test('it is seeded, and has heart rate, routes, pauses and form figures', async () => {
  const history = () => generateHistory({ runs: 10, endMs: NOW });
  const report = () => buildReport(history(), { unlocked: false, units: 'km', nowMs: NOW });
  const { runs } = await report();
  expect((await report()).runs).toEqual(runs);
  expect(runs.every((run) => run.avgHr && run.cadence && run.powerW && run.splits.length > 0)).toBe(true);
  expect(runs.some((run) => run.hasRoute)).toBe(true);
  expect(history().entries.some(({ workout }) => workout.events?.length > 0)).toBe(true);
});

test('it has something for every screen, and is condensed after 90 days', async () => {
  const report = await buildReport(generateHistory({ runs: 143, endMs: NOW }), {
    unlocked: true,
    units: 'km',
    nowMs: NOW,
  });
  const onRoutes = report.routes.flatMap(({ runIds }) => runIds).length;
  expect([report.routes.length, onRoutes > 70 && onRoutes < 110]).toEqual([5, true]);
  expect([report.bests.half.length, report.daily.vo2max.length, report.daily.restingHr.length]).toEqual([3, 115, 344]);
  expect([report.runs[0].splitsFrom, report.runs.at(-1).splitsFrom]).toEqual(['samples', 'minutes']);
});
