import * as fc from 'fast-check';
import { idOf, readings, run, spans, START } from '../../../tests/support/builders';
import { countedIds, install, returnToApp } from '../../../tests/support/phone';

const withHr = { heartRate: readings(0, 600, 60, 150) };
const counted = async (entries, options) => countedIds((await install(entries, { inMemory: true, ...options })).app);

describe('which workouts count', () => {
  test('exactly 200 m in 60 s does', async () => {
    const entry = run({ distanceM: 200, durationSec: 60 });
    expect(await counted([entry])).toEqual([idOf(entry)]);
  });

  test.each([
    ['under 200 m', { distanceM: 199.9 }],
    ['under 60 s', { durationSec: 59.9, elapsedSec: 600 }],
    ['no distance', { distanceM: null }],
    ['own samples under 200 m', { distanceM: null, samples: { distance: [[0, 60, 150]] } }],
    ['a walk', { activityType: 'walking' }],
    ['a NaN distance', { distanceM: NaN }],
    ['a negative distance', { distanceM: -5000, samples: { distance: [[0, 1500, 5000]] } }],
    ['an endless distance', { distanceM: Infinity }],
    ['a NaN duration', { durationSec: NaN, elapsedSec: 1500 }],
    ['a negative duration', { durationSec: -1500, elapsedSec: 1500 }],
    ['an end before its start', { elapsedSec: -1500 }],
    ['an invalid date', { start: NaN }],
  ])('one with %s is left out, and the rest go on', async (_, fault) => {
    const [before, after] = [run({ start: '2026-05-01' }), run({ start: '2026-05-09' })];
    expect(await counted([before, run(fault), after])).toEqual([idOf(after), idOf(before)]);
  });

  test('duration is the workout’s own, without its pauses', async () => {
    const { app } = await install([run({ durationSec: 1500, elapsedSec: 2000 })]);
    expect(app.overview.totals.durationSec).toBe(1500);
  });

  test.each([null, 0])('with a total of %s, distance is the sum of own samples from one source', async (distanceM) => {
    const own = spans(0, 1500, 30, 100);
    const distance = [...own, own[3], ...spans(0, 900, 30, 90, 'Phone')];
    const { app } = await install([run({ distanceM, samples: { distance } })], { loose: { distance: [[0, 60, 400]] } });
    expect(app.overview.totals.distanceM).toBe(5000);
  });

  test('samples that the workout does not own give it no distance', async () => {
    expect(await counted([run({ distanceM: null })], { loose: { distance: spans(0, 1500, 30, 100) } })).toEqual([]);
  });
});

describe('runs that overlap', () => {
  test.each([true, false])(
    '10.00 km with heart rate beats 10.02 km without (statistics: %s)',
    async (hasStatistics) => {
      const watch = run({ distanceM: 10_000, durationSec: 3000, samples: withHr });
      const other = run({ start: START + 4000, distanceM: 10_020, durationSec: 3000 });
      expect((await install([watch, other], { hasStatistics })).app.overview.totals).toEqual({
        runs: 1,
        distanceM: 10_000,
        durationSec: 3000,
      });
    },
  );

  test.each([
    ['over 10 % farther beats heart rate', { distanceM: 5600 }, { samples: withHr }],
    ['heart rate beats exactly 10 % farther', { samples: withHr }, { distanceM: 5500 }],
    [
      'heart rate that starts with a dropout counts',
      {
        samples: {
          heartRate: [
            [0, 0, 0],
            [9, 9, 150],
          ],
        },
      },
      { distanceM: 5001 },
    ],
    ['heart rate of only zeros does not', { distanceM: 5001 }, { samples: { heartRate: readings(0, 600, 60, 0) } }],
    ['then the greater distance', { distanceM: 5001 }, { durationSec: 1600 }],
    ['then the greater duration', { durationSec: 1501 }, {}],
    ['then the lower uuid', { uuid: 'A' }, { uuid: 'B' }],
    ['one that ends as it starts reaches as far as its duration', { distanceM: 5001, elapsedSec: 0 }, {}],
  ])('%s', async (_, winning, losing) => {
    const [loser, winner] = [run(losing), run(winning)];
    expect(await counted([loser, winner])).toEqual([idOf(winner)]);
  });

  test('half of the shorter one is not enough, and more is', async () => {
    const shorterFrom = (sec) => run({ start: START + sec * 1000, durationSec: 600, distanceM: 2000 });
    expect(await counted([run(), shorterFrom(1200)])).toHaveLength(2);
    expect(await counted([run(), shorterFrom(1199)])).toHaveLength(1);
  });

  test('a run whose only rival lost still counts', async () => {
    const [first, middle, last] = [0, 600, 1200].map((sec) =>
      run({ start: START + sec * 1000, distanceM: 5000 - sec / 10 }),
    );
    expect(await counted([first, middle, last])).toEqual([idOf(last), idOf(first)]);
  });

  test('the loser returns when the winner is deleted', async () => {
    const [winner, loser] = [run({ samples: withHr }), run()];
    const { phone, app } = await install([winner, loser]);
    phone.health.delete(idOf(winner));
    await returnToApp(phone, app);
    expect(countedIds(app)).toEqual([idOf(loser)]);
  });

  test('property: order changes nothing, no two counted runs overlap, and each loser overlaps one', () => {
    const plan = fc.record({
      minute: fc.nat(90),
      minutes: fc.integer({ min: 5, max: 40 }),
      km: fc.integer({ min: 40, max: 50 }),
      hr: fc.boolean(),
    });
    const overlap = ({ workout: a }, { workout: b }) =>
      Math.min(a.end, b.end) - Math.max(a.start, b.start) > Math.min(a.end - a.start, b.end - b.start) / 2;
    return fc.assert(
      fc.asyncProperty(fc.array(plan, { maxLength: 8 }), async (plans) => {
        const entries = plans.map(({ minute, minutes, km, hr }) =>
          run({
            start: START + minute * 60_000,
            durationSec: minutes * 60,
            distanceM: km * 100,
            samples: hr ? withHr : {},
          }),
        );
        const ids = await counted(entries);
        expect(await counted([...entries].reverse())).toEqual(ids);
        const kept = entries.filter((entry) => ids.includes(idOf(entry)));
        for (const entry of entries) {
          expect(kept.some((other) => other !== entry && overlap(entry, other))).toBe(!kept.includes(entry));
        }
      }),
    );
  });
});
