import * as fc from 'fast-check';
import { range } from 'ramda';
import { dailyRuns, daysAgo, even, idOf, legs, run, trackOver } from '../../../tests/support/builders';
import { deleteRuns, install, runOf } from '../../../tests/support/phone';
import { differences } from '../../modules/basics/maths/differences';
import { effortMarks } from '../../modules/format/bests';
import { formatMarathonRange } from '../../modules/format/estimates';
import { formatClock } from '../../modules/format/measures';
import { effortsOfRun } from '../../modules/manyRuns/bests/rankings';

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
  phone.sqlite.beforeStatement = (sql) => statements.push(sql);
  await app.corrections.mark(runOf(app, fast), 'leftOut', true);
  expect([idsOf(app.bests.topOf('1k')), effortsOfRun(runOf(app, fast)), app.bests.withStanding('leftOut')]).toEqual([
    [idOf(slow)],
    [],
    [runOf(app, fast)],
  ]);
  await app.corrections.mark(runOf(app, fast), 'leftOut', false);
  expect([idsOf(app.bests.topOf('1k')), app.bests.withStanding('leftOut')]).toEqual([[fast, slow].map(idOf), []]);
  expect(statements.join()).not.toContain('details');
});

describe('race estimates', () => {
  const estimatesOf = async (entries) => (await install(entries, { unlocked: true })).app.bests.estimates;
  const shown = ({ times }) => times.map(({ distance, durationSec }) => `${distance} ${formatClock(durationSec)}`);
  const tenKm = () => daysAgo(4, even(10_000, 3000));
  /** With the 10 km, 40 km at 5:45/km in each of the 8 whole weeks before this one. */
  const training = () =>
    range(0, 8).flatMap((week) => [
      daysAgo(3 + week * 7, even(20_000, 6900)),
      daysAgo(6 + week * 7, week === 0 ? even(10_000, 3900) : even(20_000, 6900)),
    ]);

  test('10 km in 50:00 gives 5 km in 23:59, a half in 1:50:19, and without a long run no marathon', async () => {
    const estimates = await estimatesOf([daysAgo(89, even(10_000, 3000)), daysAgo(5, even(17_900, 7200))]);
    expect([shown(estimates), estimates.isPartOfRun]).toEqual([['5k 23:59', '10k 50:00', 'half 1:50:19'], false]);
  });

  test('on 40 km a week it gives a marathon of 3:56:47, and a mountain half in 4 hours changes nothing', async () => {
    const expected = ['5k 23:59', '10k 50:00', 'half 1:50:19', 'full 3:56:47'];
    expect(shown(await estimatesOf([tenKm(), ...training()]))).toEqual(expected);
    const mountain = daysAgo(1, { ...even(21_100, 4 * 3600), elevationGainM: 1500 });
    expect(shown(await estimatesOf([mountain, tenKm(), ...training()]))).toEqual(expected);
  });

  test('a marathon of 3:50:00 last year makes it 3:54:30, and it comes with a range', async () => {
    expect(shown(await estimatesOf([tenKm(), ...training(), daysAgo(300, even(42_195, 13_800))])).at(-1)).toBe(
      'full 3:54:30',
    );
    expect(formatMarathonRange((await estimatesOf([tenKm(), ...training()])).marathonRangeSec)).toBe(
      'Likely 3:43 to 4:25',
    );
  });

  test('5 km down 7 % in 21:15 counts as 22:51, and says that it was downhill', async () => {
    const parts = [[5000, 1275]];
    const estimates = await estimatesOf([
      daysAgo(1, { ...legs(...parts).fields, route: trackOver(parts, (atM) => 900 - atM * 0.07) }),
    ]);
    expect([shown(estimates)[0], effortMarks(estimates.from)]).toEqual(['5k 22:51', 'Downhill']);
  });

  test('one recent run that climbs 1,825 m, without altitude, gives none', async () => {
    expect(
      await estimatesOf([daysAgo(1, { distanceM: 15_000, durationSec: 15_000, elevationGainM: 1825 })]),
    ).toBeNull();
  });

  test('a marathon is no slower than one that was just run', async () => {
    expect(shown(await estimatesOf([daysAgo(9, even(42_195, 13_020))])).at(-1)).toBe('full 3:37:00');
  });

  test('come from outdoors if they can, and know that their effort was part of a longer run', async () => {
    const treadmill = daysAgo(2, { ...even(5000, 1100), indoor: true });
    const { from, isPartOfRun } = await estimatesOf([treadmill, daysAgo(5, even(7000, 2100))]);
    expect([from.distance, from.durationSec, isPartOfRun]).toEqual(['5k', 1500, true]);
    expect((await estimatesOf([treadmill])).from.durationSec).toBe(1100);
  });

  test('six runs of over 5 km with only totals give estimates, until they are left out', async () => {
    const entries = range(1, 7).map((days) => daysAgo(days, { distanceM: 6000, durationSec: 1800 + days }));
    const { app } = await install(entries);
    expect(app.bests.estimates.from).toMatchObject({
      distance: null,
      distanceM: 6000,
      durationSec: 1801,
      isEstimate: true,
    });
    for (const entry of entries) await app.corrections.mark(runOf(app, entry), 'leftOut', true);
    expect(app.bests.estimates).toBeNull();
  });

  test('need 5 km within 90 days', async () => {
    expect(await estimatesOf([daysAgo(90, even(10_000, 3000)), daysAgo(1, even(4000, 1000))])).toBeNull();
  });

  test('property: the longer the race, the slower its pace', () =>
    fc.assert(
      fc.asyncProperty(
        fc.integer({ min: 18_000, max: 40_000 }),
        fc.integer({ min: 200, max: 600 }),
        fc.integer({ min: 1, max: 12 }),
        async (distanceM, secPerKm, count) => {
          const fields = { distanceM, durationSec: (distanceM * secPerKm) / 1000 };
          const { times } = await estimatesOf(range(0, count).map((index) => daysAgo(3 + index * 5, fields)));
          const paces = times.map((time) => time.durationSec / time.distanceM);
          expect(Math.min(...differences(paces))).toBeGreaterThan(-1e-9);
        },
      ),
    ));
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
        for (const [distance, [best]] of Object.entries(app.bests.rankings))
          expect(app.runs.visible.filter((each) => app.bests.heldBy(each).includes(distance))).toEqual(
            best ? [best.run] : [],
          );
        await (plans[index].isDeleted
          ? deleteRuns(phone, app, entry)
          : app.corrections.mark(runOf(app, entry), 'leftOut', true));
        bestsSec().forEach((sec, distance) => expect(sec).toBeGreaterThanOrEqual(before[distance]));
      }
      expect(bestsSec()).toEqual(Array(6).fill(Infinity));
    }),
    { numRuns: 30 },
  );
});
