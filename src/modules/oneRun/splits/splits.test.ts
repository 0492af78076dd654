import { even, northward, readings, run, spans } from '../../../../tests/support/builders';
import { openOnly, splitTimes } from '../../../../tests/support/phone';

const STEADY = spans(0, 1500, 3, 10);
const FIVE_OF_5_00 = [300, 300, 300, 300, 300];
const open = async (fields) => (await openOnly(run(fields))).detail;

test('splits follow the unit, with a shorter last one, and read nothing again', async () => {
  const { phone, app, detail } = await openOnly(run({ samples: { distance: STEADY } }));
  const reads = phone.health.queries.samples;
  await app.settings.setUnits('mi');
  expect(splitTimes(detail)).toEqual([482.8, 482.8, 482.8, 51.6]);
  expect(detail.splits.splits.map(({ isFull }) => isFull)).toEqual([true, true, true, false]);
  expect(phone.health.queries.samples).toBe(reads);
});

test('the curve is scaled to the run’s distance', async () => {
  expect(splitTimes(await open({ samples: { distance: spans(0, 1500, 3, 11.4) } }))).toEqual(FIVE_OF_5_00);
});

test('a last few metres have a time, and no pace', async () => {
  const { splits } = (
    await open({ distanceM: 5004, durationSec: 1509, samples: { distance: [...STEADY, [1500, 1509, 4]] } })
  ).splits;
  expect(splits[5]).toMatchObject({ distanceM: 4, durationSec: expect.closeTo(9), paceSecPerKm: null });
});

test('bursts of distance are not capped', async () => {
  const distance = spans(0, 1500, 30, 100).map(([, toSec, metres]) => [toSec - 1, toSec, metres]);
  expect(splitTimes(await open({ samples: { distance } }))).toEqual(FIVE_OF_5_00);
});

test.each([
  [
    'one sample of 10,000 m and no route',
    { distanceM: 10_000, durationSec: 3000, samples: { distance: [[0, 3000, 10_000]] } },
    'tooCoarse',
  ],
  ['steps of 251 m', { samples: { distance: spans(0, 1500, 75, 251) } }, 'tooCoarse'],
  [
    'a 4,200 m treadmill run whose samples add up to 5,100 m',
    { distanceM: 4200, samples: { distance: spans(0, 1500, 3, 10.2) } },
    'distanceMismatch',
  ],
  [
    'a pause that neither events nor samples show',
    { durationSec: 1469, elapsedSec: 1500, samples: { distance: STEADY } },
    'timeMismatch',
  ],
  ['one sample without a span', { samples: { distance: [[1500, 1500, 5000]] } }, 'tooCoarse'],
  ['a ride at 40 km/h', { durationSec: 450, samples: { distance: spans(0, 450, 0.9, 10) } }, 'tooFast'],
  ['a workout that was left running', { durationSec: 43_200 }, 'leftRunning'],
  ['half of a route', { route: northward(0, 750, 10 / 3) }, 'tooManyHoles'],
  ['a track that is 6 % too long', { route: northward(0, 1500, 3.54) }, 'poorTrack'],
  ['nothing', {}, 'noSamples'],
])('%s gives no splits', async (_, fields, reason) => {
  expect((await open(fields)).splits).toEqual({ reason });
});

test.each([
  [1500, 1470],
  [6000, 5890],
])('a moving time of %s s is close enough to %s s', async (elapsedSec, durationSec) => {
  const detail = await open({
    durationSec,
    elapsedSec,
    samples: { distance: spans(0, elapsedSec, elapsedSec / 500, 10) },
  });
  expect(splitTimes(detail)).toEqual(Array(5).fill(durationSec / 5));
});

describe('10 km at 5:00/km is ten of 5:00', () => {
  const samples = spans(0, 3000, 3, 10);
  const track = northward(0, 3000, 10 / 3);
  const moved = (from, to, degrees) =>
    track.map(([atSec, north, east]) => [atSec, north, east + (atSec >= from && atSec <= to ? degrees : 0)]);
  test.each([
    ['samples stop 6 minutes early', { samples: { distance: samples.filter(([atSec]) => atSec < 2640) } }],
    ['samples start 6 minutes late', { samples: { distance: samples.filter(([atSec]) => atSec >= 360) } }],
    [
      'samples lack 4 minutes in the middle',
      { samples: { distance: samples.filter(([atSec]) => atSec < 1410 || atSec >= 1650) } },
    ],
    ['only a track starts 5 minutes late', { route: track.slice(60) }],
    ['the track’s first fix is 20 km away', { route: moved(0, 0, 0.26) }],
    ['its last fix is', { route: moved(3000, 3000, 0.26) }],
    ['one point is 300 m off', { route: moved(1000, 1000, 0.004) }],
    ['a minute of points is 300 m off', { route: moved(1000, 1060, 0.004) }],
    ['a fix from hours before comes first', { route: [[-20_000, 47.2, 8], ...track] }],
  ])('when %s', async (_, fields) => {
    const detail = await open({ distanceM: 10_000, durationSec: 3000, ...fields });
    // A dropped first or last point leaves five seconds to the scaling.
    expect(splitTimes(detail).map((sec) => Math.abs(sec - 300) <= (/fix is/.test(_) ? 5 : 0.1))).toEqual(
      Array(10).fill(true),
    );
    expect(detail.outline?.widthM ?? 0).toBe(0);
  });
});

test('a long standstill that was not paused is no hole', async () => {
  const distance = [...spans(0, 750, 3, 10), ...spans(1350, 2100, 3, 9.99)];
  expect(splitTimes(await open({ durationSec: 2100, samples: { distance } })).map(Math.round)).toEqual([
    300, 300, 899, 300, 300,
  ]);
});

test('a run headed 5.00 km ends in a full split', async () => {
  const { splits } = (await open(even(4996, 1500))).splits;
  expect(splits.map(({ isFull }) => isFull)).toEqual(Array(5).fill(true));
});

describe('the track', () => {
  const route = [...northward(0, 500, 4), ...northward(500, 1500, 3, 2000)];
  const BY_ROUTE = [250, 250, 333.3, 333.3, 333.3];

  test.each([
    ['missing', []],
    ['too coarse', [[0, 1500, 5000]]],
  ])('gives the splits when samples are %s', async (_, distance) => {
    expect(splitTimes(await open({ route, samples: { distance } }))).toEqual(BY_ROUTE);
  });

  test('loses its inaccurate points', async () => {
    const strays = [
      [101, 47.1, 8, null, 51],
      [202, 47.1, 8, null, -1],
      [303, 0, 0],
      [404, NaN, 8],
    ];
    expect(splitTimes(await open({ route: [...route, ...strays] }))).toEqual(BY_ROUTE);
  });

  test('counts and draws nothing across a pause', async () => {
    const moved = [...northward(0, 750, 10 / 3), [800, 47.5, 8], ...northward(900, 1650, 10 / 3, 3100)];
    const detail = await open({
      elapsedSec: 1650,
      events: [
        ['pause', 750],
        ['resume', 900],
      ],
      route: moved,
    });
    expect(splitTimes(detail)).toEqual(FIVE_OF_5_00);
    expect(detail.outline.stretches).toHaveLength(2);
    expect(detail.outline.heightM).toBeCloseTo(5600, 0);
  });

  test.each([8, 179.995])('is drawn in true proportions at 60° north, %s° east', async (east) => {
    const wrapped = ((east + 0.02 + 180) % 360) - 180;
    const { outline } = await open({
      route: [
        [0, 60, east],
        [500, 60.01, east],
        [1000, 60.01, wrapped],
      ],
    });
    expect(outline.widthM / outline.heightM).toBeCloseTo(1, 2);
    expect(outline.stretches[0][0]).toMatchObject({ eastM: 0, southM: outline.heightM });
  });

  test('of one spot has no outline', async () => {
    expect((await open({ route: northward(0, 1500, 0) })).outline).toBeNull();
  });
});

describe('a split’s median heart rate', () => {
  const mediansOf = async (heartRate, fields = {}) =>
    (await open({ samples: { distance: STEADY, heartRate }, ...fields })).splits.splits.map(({ medianHr }) => medianHr);

  test('is absent where no sample overlaps the split', async () => {
    expect(
      await mediansOf([
        [10, 10, 120],
        [20, 20, 190],
        [60, 60, 131],
        [300, 300, 140],
        [340, 340, 145],
        [1250, 1500, 160],
      ]),
    ).toEqual([131, 142.5, null, null, 160]);
  });

  test('takes a condensed sample in each split that it overlaps', async () => {
    expect(
      await mediansOf([
        [0, 750, 140],
        [750, 1200, 160],
        [1200, 1500, 170],
      ]),
    ).toEqual([140, 140, 150, 160, 170]);
  });

  test('leaves out pauses', async () => {
    const heartRate = [...readings(0, 1500, 30, 150), ...readings(1501, 1900, 1, 90)];
    expect(await mediansOf(heartRate, { elapsedSec: 1900, events: [['pause', 1500]] })).toEqual(Array(5).fill(150));
  });
});
