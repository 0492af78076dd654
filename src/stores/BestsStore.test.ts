import * as fc from 'fast-check';
import { dailyRuns, daysAgo, even, idOf, run } from '../../tests/support/builders';
import { deleteRuns, install, runOf } from '../../tests/support/phone';
import { formatClock } from '../modules/format/measures';

const idsOf = (efforts) => efforts.map(({ run }) => run.id);

test('efforts rank by whole seconds, and the earlier run wins a tie', async () => {
  const [first, second, slow] = [daysAgo(9, { durationSec: 1450.4 }), daysAgo(5, { durationSec: 1449.6 }), daysAgo(7)];
  const { app } = await install([first, second, slow]);
  expect(idsOf(app.bests.topOf('5k'))).toEqual([first, second, slow].map(idOf));
  expect(app.bests.rankedEffortsOf(runOf(app, second))).toMatchObject([
    { distance: '5k', rank: 2, of: 3, isEstimate: true },
  ]);
  expect([first, second].map((entry) => app.bests.heldBy(runOf(app, entry)))).toEqual([['5k'], []]);
});

test('a distance has its top ten, each year’s best, and the bests as they fell', async () => {
  const times = { '2024-03-01': 1600, '2024-09-01': 1550, '2025-02-01': 1580, '2025-06-01': 1500, '2026-01-01': 1520 };
  const entries = Object.entries(times).map(([start, durationSec]) => run({ start, durationSec }));
  const { app } = await install([...entries, ...dailyRuns(9, () => ({ durationSec: 1700 }))]);
  expect(app.bests.topOf('5k')).toHaveLength(10);
  expect(app.bests.yearlyOf('5k').map(({ durationSec }) => durationSec)).toEqual([1520, 1500, 1550]);
  expect(app.bests.progressionOf('5k').points.map(({ value }) => value)).toEqual([1600, 1550, 1500]);
  expect(app.bests.progressionOf('half')).toBeNull();
});

test('a run that is left out has no effort, until that is undone, and neither reads a sample', async () => {
  const [fast, slow] = [daysAgo(9, even(5000, 1400)), daysAgo(5, even(5000, 1500))];
  const { phone, app } = await install([fast, slow]);
  const statements = [];
  phone.sqlite.beforeStatement = (_, name) => statements.push(name);
  await app.bests.setLeftOut(runOf(app, fast), true);
  expect([idsOf(app.bests.topOf('1k')), app.bests.effortsOf(runOf(app, fast)), app.bests.leftOut]).toEqual([
    [idOf(slow)],
    [],
    [runOf(app, fast)],
  ]);
  await app.bests.setLeftOut(runOf(app, fast), false);
  expect([idsOf(app.bests.topOf('1k')), app.bests.leftOut]).toEqual([[fast, slow].map(idOf), []]);
  expect(statements).not.toContain('runs.db');
});

describe('race estimates', () => {
  async function estimatesOf(entries) {
    const { app } = await install(entries);
    return app.bests.estimates.map(
      ({ distance, durationSec, from }) => `${distance} ${formatClock(durationSec)} from ${from.distance}`,
    );
  }

  test('10 km in 50:00 gives 5 km in 23:59, a half in 1:50:19, and no marathon', async () => {
    expect(await estimatesOf([daysAgo(89, even(10_000, 3000))])).toEqual([
      '5k 23:59 from 10k',
      '10k 50:00 from 10k',
      'half 1:50:19 from 10k',
    ]);
  });

  test('come from the effort that rates best, and a marathon only from a half', async () => {
    const estimates = await estimatesOf([daysAgo(3, even(5000, 1200)), daysAgo(9, even(21_100, 7200))]);
    expect([estimates[0], estimates[3]]).toEqual(['5k 20:00 from 5k', 'full 4:10:10 from half']);
  });

  test('need 5 km within 90 days', async () => {
    expect(await estimatesOf([daysAgo(90, even(10_000, 3000)), daysAgo(1, even(4000, 1000))])).toEqual([]);
  });
});

test('property: a best never improves when a run is deleted or left out', () => {
  const plan = fc.record({
    km: fc.integer({ min: 1, max: 11 }),
    secPerKm: fc.integer({ min: 240, max: 260 }),
    isDeleted: fc.boolean(),
  });
  return fc.assert(
    fc.asyncProperty(fc.array(plan, { minLength: 2, maxLength: 6 }), async (plans) => {
      const entries = plans.map(({ km, secPerKm }, age) => daysAgo(age + 4, even(km * 1000, km * secPerKm)));
      const { phone, app } = await install(entries, { inMemory: true });
      const bestsSec = () =>
        Object.values(app.bests.rankings).map(([best]) => Math.round(best?.durationSec ?? Infinity));
      for (const [index, entry] of entries.entries()) {
        const before = bestsSec();
        await (plans[index].isDeleted ? deleteRuns(phone, app, entry) : app.bests.setLeftOut(runOf(app, entry), true));
        bestsSec().forEach((sec, distance) => expect(sec).toBeGreaterThanOrEqual(before[distance]));
      }
      expect(bestsSec()).toEqual(Array(5).fill(Infinity));
    }),
    { numRuns: 30 },
  );
});
