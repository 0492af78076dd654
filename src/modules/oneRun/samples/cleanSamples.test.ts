import { condense } from '../../../../history/condense';
import { inMs, readings, run, spans } from '../../../../tests/support/builders';
import { openOnly, splitTimes, zoneTimes } from '../../../../tests/support/phone';

const FIVE_OF_5_00 = [300, 300, 300, 300, 300];
const steady = (source) => spans(0, 1500, 3, 10, source);
const avgHrWith = async (heartRate, entry = run()) => (await openOnly(entry, { loose: { heartRate } })).detail.avgHr;

describe('one source stands for a run', () => {
  test.each([
    ['neither is the workout’s', [], [...steady('Watch'), ...steady('Phone')]],
    ['one is the workout’s', steady('Watch'), steady('Phone')],
    ['both are the workout’s', [...steady('Watch'), ...steady('Phone')], []],
  ])('watch and phone each write 10 m per 3 s, and %s', async (_, own, loose) => {
    const { detail } = await openOnly(run({ samples: { distance: own } }), { loose: { distance: loose } });
    expect(splitTimes(detail)).toEqual(FIVE_OF_5_00);
  });

  test.each(['own', 'loose'])('a 24-hour sample of 10,900 m is no part of the run (%s)', async (where) => {
    const distance = [[-25_200, 61_200, 10_900], ...spans(0, 750, 3, 8), ...spans(750, 1500, 3, 12)];
    const { detail } = await openOnly(run({ samples: where === 'own' ? { distance } : {} }), {
      loose: where === 'own' ? {} : { distance },
    });
    expect(splitTimes(detail)).toEqual([375, 375, 250, 250, 250]);
  });

  test.each([
    [800, 140],
    [600, 170],
  ])('its own samples, unless they cover under half: %s s of them give %s', async (ownSec, avgHr) => {
    const entry = run({ samples: { heartRate: readings(0, ownSec, 5, 140) } });
    expect(await avgHrWith(readings(0, 1500, 5, 170, 'Strap'), entry)).toBe(avgHr);
  });

  test.each([
    [10, FIVE_OF_5_00],
    [1, 'tooCoarse'],
  ])('a total saved as one instant gives way only to a phone that came along (%s m per 3 s)', async (stepM, splits) => {
    const { detail } = await openOnly(run({ samples: { distance: [[0, 0, 5000]] } }), {
      loose: { distance: spans(0, 1500, 3, stepM, 'Phone') },
    });
    expect(splitTimes(detail) ?? detail.splits.reason).toEqual(splits);
  });

  test('else the one that covers most, not the one with most samples', async () => {
    expect(await avgHrWith([...readings(0, 600, 1, 170, 'Watch'), ...readings(0, 1500, 20, 140, 'Strap')])).toBe(140);
  });

  test('on a tie its own source, then the lower bundle id', async () => {
    const [a, b, watch] = [
      ['A', 130],
      ['B', 140],
      ['Watch', 150],
    ].map(([source, bpm]) => readings(0, 1500, 5, bpm, source));
    expect([await avgHrWith([...b, ...watch, ...a]), await avgHrWith([...b, ...a])]).toEqual([150, 130]);
  });

  test('a typed-in run borrows nothing: it has a pace, and no heart rate', async () => {
    const { app, detail } = await openOnly(run({ userEntered: true }), {
      loose: { heartRate: [[60, 60, 58]], distance: steady('Phone') },
    });
    expect([app.runs.paceOf(detail.run), detail.avgHr, app.paceHeart.trends.of('heartRate'), detail.splits]).toEqual([
      300,
      null,
      null,
      { reason: 'typedIn' },
    ]);
  });
});

test('exact repeats and faulty samples are dropped', async () => {
  const faulty = [
    [10, 5, 50],
    [20, 23, NaN],
    [30, 33, -40],
    [40, 43, Infinity],
    [NaN, 50, 10],
  ];
  const { detail } = await openOnly(
    run({ samples: { distance: [...steady(), ...faulty, ...steady().slice(0, 200)] } }),
  );
  expect(splitTimes(detail)).toEqual(FIVE_OF_5_00);
});

describe('a sample is an interval', () => {
  test('2,000 m in one 600 s sample, amid fine ones, is 5:00/km there', async () => {
    const distance = [...spans(0, 500, 2.5, 10), [500, 1100, 2000], ...spans(1100, 1450, 3.5, 10)];
    expect(splitTimes((await openOnly(run({ durationSec: 1450, samples: { distance } }))).detail)).toEqual([
      250, 250, 300, 300, 350,
    ]);
  });

  test('only its share inside the run counts', async () => {
    const distance = [[-30, 30, 200], ...spans(30, 1470, 3, 10), [1470, 1530, 200]];
    expect(splitTimes((await openOnly(run(), { loose: { distance } })).detail)).toEqual(FIVE_OF_5_00);
  });

  test('samples that overlap each spread over their own time', async () => {
    const distance = [[0, 1500, 250], ...spans(0, 1500, 3, 9.5)];
    expect(splitTimes((await openOnly(run({ samples: { distance } }))).detail)).toEqual(FIVE_OF_5_00);
  });
});

describe('missing is not zero', () => {
  test.each([true, false])('zero readings enter no average (statistics: %s)', async (hasStatistics) => {
    const halfZero = (value) => readings(0, 1500, 5, (atSec) => (atSec % 10 === 0 ? value : 0));
    const samples = {
      heartRate: halfZero(150),
      power: halfZero(250),
      strideLength: halfZero(1.25),
      groundContactTime: halfZero(240),
    };
    const { detail } = await openOnly(run({ samples }), { hasStatistics });
    expect({ avgHr: detail.avgHr, ...detail.form }).toEqual({
      avgHr: 150,
      powerW: 250,
      strideLengthM: 1.25,
      groundContactMs: 240,
      cadenceSpm: null,
    });
  });

  test.each([
    ['one stride of 0.40 m', [[700, 700, 0.4]], null],
    ['strides over a sixth of the run', readings(0, 225, 5, 1.2), null],
    ['strides over a quarter of it', readings(0, 375, 5, 1.2), expect.closeTo(1.2)],
  ])('a form figure from %s', async (_, strideLength, strideLengthM) => {
    expect((await openOnly(run({ samples: { strideLength } }))).detail.form.strideLengthM).toEqual(strideLengthM);
  });

  test('a run without samples has no figures', async () => {
    const { detail } = await openOnly(run());
    expect([detail.avgHr, detail.outline, ...Object.values(detail.form)]).toEqual(Array(6).fill(null));
  });
});

test.each([
  ['1,820 steps in 10 minutes', [[0, 600, 1820]], 182],
  ['steps over half of the time', spans(0, 300, 10, 30), 180],
  ['steps that come in bursts', spans(0, 600, 5, (atSec) => (atSec % 10 ? 30 : 0)), 180],
  ['steps from two sources', [...spans(0, 600, 10, 30), ...spans(0, 600, 10, 28, 'Phone')], 180],
  ['a phone left in a bag, with 300 steps', [[0, 600, 300]], null],
  ['steps over under half of the time', spans(0, 290, 10, 30), null],
  [
    'buckets, of which one lies over a tenth outside the run',
    [
      [-400, 100, 900],
      [100, 600, 1500],
    ],
    180,
  ],
  ['over 250 a minute', [[0, 600, 2510]], null],
])('cadence from %s', async (_, steps, cadenceSpm) => {
  const { detail } = await openOnly(run({ durationSec: 600, distanceM: 2000 }), { loose: { steps } });
  expect(detail.form.cadenceSpm).toBe(cadenceSpm);
});

describe('a condensed workout', () => {
  const inTurn = (atSec) => Math.floor(atSec / 300) % 2 === 0;
  const hour = () =>
    run({
      durationSec: 3600,
      distanceM: 12_000,
      samples: {
        heartRate: readings(0, 3600, 5, (atSec) => (inTurn(atSec) ? 170 : 130)),
        distance: spans(0, 3600, 5, (atSec) => (atSec < 1200 ? 25 : 12.5)),
        steps: spans(0, 3600, 10, 30),
      },
    });

  test('is read by the minute, and says that its splits are estimates', async () => {
    const entry = condense(hour());
    expect(entry.samples('heartRate')).toHaveLength(4);
    const { app, detail } = await openOnly(entry);
    await app.settings.setMaxHr('200');
    expect(zoneTimes(app)).toEqual([0, 0, 1800, 0, 1800, 0]);
    expect(splitTimes(detail)).toEqual([...Array(6).fill(200), ...Array(6).fill(400)]);
    expect([detail.splits.basis, detail.form.cadenceSpm, detail.maxHr]).toEqual(['minutes', 180, null]);
  });

  test.each(['own', 'loose'])('is so also if a second source added four readings (%s)', async (where) => {
    const condensed = condense(hour());
    const added = readings(0, 3600, 900, 99, 'Ring');
    const samples = (kind) => [
      ...condensed.samples(kind),
      ...(kind === 'heartRate' && where === 'own' ? inMs(added) : []),
    ];
    const { app, detail } = await openOnly(
      { ...condensed, samples },
      { loose: where === 'own' ? {} : { heartRate: added } },
    );
    await app.settings.setMaxHr('200');
    expect([zoneTimes(app), detail.heartRateCourse.isEstimate]).toEqual([[0, 0, 1800, 0, 1800, 0], true]);
  });

  test.each([
    ['one true sample of 10,000 m', [[0, 3007, 10_000]]],
    [
      'two true samples at different speeds',
      [
        [0, 1490, 6000],
        [1490, 3007, 4000],
      ],
    ],
  ])('is not taken for %s', async (_, distance) => {
    const { detail } = await openOnly(run({ distanceM: 10_000, durationSec: 3007, samples: { distance } }));
    expect(detail.splits).toEqual({ reason: 'tooCoarse' });
  });
});

test.each(['own', 'loose'])(
  'the watch’s fine samples over 98 %% beat the phone’s 10-minute ones over all of it (%s)',
  async (whose) => {
    const distance = [...spans(0, 2940, 3, 10, 'Watch'), ...spans(0, 3000, 600, 2000, 'Phone')];
    const fields = { distanceM: 10_000, durationSec: 3000, source: 'Phone' };
    const { detail } = await (whose === 'own'
      ? openOnly(run({ ...fields, samples: { distance } }))
      : openOnly(run(fields), { loose: { distance } }));
    expect(splitTimes(detail)).toEqual(Array(10).fill(300));
  },
);
