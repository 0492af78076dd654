import * as fc from 'fast-check';
import { DAY, HOUR, idOf, NOW, readings, run, spans, START } from '../../../../tests/support/builders';
import { countedIds, countedOf, install, openOnly, returnToApp, splitTimes } from '../../../../tests/support/phone';

const withHr = { heartRate: readings(0, 900, 60, (atSec) => 149 + (atSec % 7)) };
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

  test.each([
    ['Watch', 5000],
    ['Phone', 0],
  ])('with no total, 5,000 m that %s wrote in the window of the watch’s run give %s m', async (source, distanceM) => {
    const { app } = await install([run({ distanceM: null })], {
      loose: { distance: spans(-300, 1800, 30, 100, source) },
    });
    expect(app.overview.totals.distanceM).toBe(distanceM);
    expect(app.runs.unmeasured.length > 0).toBe(distanceM === 0);
  });

  test.each(['own', 'loose'])(
    'one that ends as it starts keeps its splits and heart rate (%s samples)',
    async (where) => {
      const samples = { distance: spans(0, 1500, 3, 10), heartRate: readings(0, 1500, 5, 150) };
      const { detail } = await openOnly(run({ elapsedSec: 0, samples: where === 'own' ? samples : {} }), {
        loose: where === 'own' ? {} : samples,
      });
      expect([splitTimes(detail), detail.avgHr]).toEqual([Array(5).fill(300), 150]);
    },
  );

  test('one dated 2099 adds no month, and one of next week counts when its day is near', async () => {
    const { phone, app } = await install([run(), run({ start: '2099-01-01' }), run({ start: NOW + 7 * DAY })]);
    expect([app.overview.totals.runs, app.overview.bars.at(-1).from]).toEqual([1, '2026-06-22']);
    phone.letTimePass(6 * DAY);
    await returnToApp(phone, app);
    expect(app.overview.totals.runs).toBe(2);
  });

  test('one whose end is a month late borrows no heart rate from that month', async () => {
    const heartRate = [...readings(0, 1500, 5, 150), ...readings(2000, 90_000, 20, 60)];
    expect((await openOnly(run({ elapsedSec: 30 * 86_400 }), { loose: { heartRate } })).detail.avgHr).toBe(150);
  });
});

describe('a workout that was left running', () => {
  test.each([12, 20 * 24])(
    'for %s hours counts its distance, but no time, and swallows no later run',
    async (hours) => {
      const entries = [run({ distanceM: 8000, durationSec: hours * 3600 }), run({ start: START + 10 * HOUR })];
      const { app } = await install(entries, { inMemory: true });
      expect(app.overview.totals).toEqual({ runs: 2, distanceM: 13_000, durationSec: 1500 });
      expect(app.runs.visible.map((each) => app.runs.paceOf(each))).toEqual([300, null]);
    },
  );

  test('is a duplicate of one that starts with it', async () => {
    expect(await counted([run({ durationSec: 12 * 3600 }), run({ start: START + 30_000 })])).toHaveLength(1);
  });

  test('is not a slow day in the mountains', async () => {
    const { app } = await install([run({ distanceM: 21_600, durationSec: 12 * 3600 })], { inMemory: true });
    expect(app.overview.totals.durationSec).toBe(12 * 3600);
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
    [
      'over 10 % farther and over 5 % longer beats heart rate',
      { distanceM: 5600, durationSec: 1680 },
      { samples: withHr },
    ],
    ['heart rate beats exactly 10 % farther', { samples: withHr }, { distanceM: 5500, durationSec: 1650 }],
    ['and exactly 5 % longer', { samples: withHr }, { distanceM: 5600, durationSec: 1575 }],
    [
      '5 km in 31:00 with heart rate beats a bare 10 km in 31:00',
      { durationSec: 1860, samples: withHr },
      { distanceM: 10_000, durationSec: 1860 },
    ],
    [
      'heart rate that starts with a dropout counts',
      { samples: { heartRate: readings(0, 1500, 1, (atSec) => (atSec < 200 ? 0 : 150)) } },
      { distanceM: 5001 },
    ],
    ['one stray reading does not', { distanceM: 5001 }, { samples: { heartRate: [[9, 9, 62]] } }],
    [
      'nor do a few that vary',
      { distanceM: 5001 },
      { samples: { heartRate: readings(0, 20, 5, (atSec) => 60 + atSec) } },
    ],
    ['5 km beats a relayed copy of 30 km, which is a typing error', {}, { distanceM: 30_000 }],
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

  test.each([
    [
      'paused from 07:25 to 19:00',
      {
        elapsedSec: 12 * 3600,
        events: [
          ['pause', 1500],
          ['resume', 12 * 3600],
        ],
      },
    ],
    ['of 07:00–07:50 with a duration of 3 h', { elapsedSec: 3000, durationSec: 3 * 3600 }],
    ['whose end is a month late', { elapsedSec: 30 * 86_400 }],
  ])('a run %s swallows no later run', async (_, fields) => {
    const later = [1.5, 10, 48, 72].map((hours) => run({ start: START + hours * HOUR, distanceM: 4000 }));
    expect(await counted([run(fields), ...later])).toHaveLength(5);
  });

  test.each([
    [60, 1],
    [61, 2],
  ])('two runs that start %s s apart and hardly overlap count as %s', async (apartSec, count) => {
    const short = { distanceM: 250, durationSec: 70 };
    expect(await counted([run(short), run({ ...short, start: START + apartSec * 1000 })])).toHaveLength(count);
  });

  test.each([
    ['an hour later', {}, 1],
    [
      '14 hours earlier, to 2 s, 1 m and 1 s',
      { start: START - 14 * HOUR - 2000, distanceM: 5014, durationSec: 1508 },
      1,
    ],
    ['5½ hours later', { start: START + 5.5 * HOUR }, 1],
    ['5¾ hours earlier', { start: START - 5.75 * HOUR }, 1],
    ['5 hours and 20 minutes later', { start: START + 5 * HOUR + 1_200_000 }, 2],
    ['15 hours later', { start: START + 15 * HOUR }, 2],
    ['an hour and 3 s later', { start: START + HOUR + 3000 }, 2],
    ['2 m longer', { distanceM: 5015 }, 2],
    ['from the same app', { source: 'Watch' }, 2],
  ])('a copy of 5,013 m in 1,507 s, %s', async (_, fields, count) => {
    const figures = { distanceM: 5013, durationSec: 1507 };
    expect(
      await counted([run(figures), run({ ...figures, source: 'Relay', start: START + HOUR, ...fields })]),
    ).toHaveLength(count);
  });

  test.each([
    ['went home by car loses', [10_000, 3000], [22_000, 4200], 10_000],
    ['ran on wins', [10_000, 3000], [14_500, 4200], 14_500],
    ['ran on after the walk that the watch caught wins', [1000, 800], [10_000, 3500], 10_000],
  ])('a phone that %s', async (_, ...figures) => {
    const [watch, phone] = figures.slice(0, 2).map(([distanceM, durationSec]) => ({ distanceM, durationSec }));
    const { app } = await install([run(watch), run({ ...phone, source: 'Phone', samples: withHr })]);
    expect(app.runs.visible.map(({ distanceM }) => distanceM)).toEqual([figures[2]]);
  });

  test('of three that outdo one another in a circle, one counts', async () => {
    const figures = [
      [10_000, 3000],
      [14_800, 4000],
      [20_200, 5000],
    ];
    expect(await counted(figures.map(([distanceM, durationSec]) => run({ distanceM, durationSec })))).toHaveLength(1);
  });

  test('the runner’s own choice wins, even for the shorter, and can be changed back', async () => {
    const [treadmill, watch] = [
      run({ distanceM: 8050, durationSec: 2400, source: 'Treadmill' }),
      run({ samples: withHr }),
    ];
    const { app } = await install([treadmill, watch]);
    for (const chosen of [watch, treadmill]) {
      await app.recordings.choose(app.recordings.duplicatesOf(countedOf(app)[0])[0]);
      expect(countedIds(app)).toEqual([idOf(chosen)]);
    }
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
      Math.abs(a.start - b.start) <= 60_000 ||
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
