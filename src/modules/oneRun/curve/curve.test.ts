import { range } from 'ramda';
import { daysAgo, even, idOf, northward, readings, run, spans } from '../../../../tests/support/builders';
import { install, openOnly, runOf } from '../../../../tests/support/phone';
import { formatClock } from '../../format/measures';

const steady = (fromSec, toSec) => spans(fromSec, toSec, 3, 10);
const fives = (count) => Array(count).fill('5:00');

/** Splits as the runner reads them, with a sign before an estimate, and the fastest kilometre. */
async function figuresOf(fields) {
  const { detail } = await openOnly(run(fields));
  const { splits, reason } = detail.splits;
  return {
    splits: splits?.map(({ durationSec }) => formatClock(durationSec)) ?? reason,
    estimates: splits?.flatMap(({ isEstimate }, index) => (isEstimate ? index + 1 : [])),
    fastestKm: formatClock(detail.run.summary.effortsSec['1k']),
    lostM: detail.lostM,
  };
}

describe.each([
  ['400 m in 3 s', 400, [[702, 705, 400]]],
  ['400 m in five samples 1 ms apart', 400, range(0, 5).map((ms) => [702 + ms / 1000, 702 + ms / 1000, 80])],
  ['90 m, three times', 270, [102, 702, 1302].map((atSec) => [atSec, atSec, 90])],
  ['1,300 m', 1300, [[702, 702.5, 1300]]],
])('a leap of %s', (_, leapM, leaps) => {
  const distance = [...steady(0, 1500), ...leaps];

  test.each([
    ['holds', leapM],
    ['leaves out', 0],
  ])('changes no split or effort, where the total %s it', async (_, addedM) => {
    expect(await figuresOf({ distanceM: 5000 + addedM, samples: { distance } })).toMatchObject({
      splits: fives(5),
      fastestKm: '5:00',
      lostM: expect.closeTo(addedM),
    });
  });
});

test.each([
  ['no samples', []],
  ['samples of no distance', spans(660, 780, 3, 0)],
])('a tunnel of 2 minutes with %s, then 400 m at once', async (_, inTunnel) => {
  const distance = [...steady(0, 660), ...inTunnel, [780, 780, 400], ...steady(780, 1500)];
  expect(await figuresOf({ samples: { distance } })).toEqual({
    splits: fives(5),
    estimates: [3],
    fastestKm: '5:00',
    lostM: 0,
  });
});

test.each([10, 15, 30])(
  'a device that writes its distance at once, every %s s, is no faster for it',
  async (everySec) => {
    const distance = readings(everySec, 1500 + everySec, everySec, (everySec * 10) / 3);
    expect(await figuresOf({ samples: { distance } })).toEqual({
      splits: fives(5),
      estimates: [],
      fastestKm: '5:00',
      lostM: 0,
    });
  },
);

describe('a hole in the samples of 10 km', () => {
  const holed = (holeSec, fields) => ({
    distanceM: 10_000,
    durationSec: 2700 + holeSec,
    samples: { distance: [...steady(0, 1200), ...steady(1200 + holeSec, 2700 + holeSec)] },
    ...fields,
  });
  const trackWith = (holeSec) => [
    ...northward(0, 1200, 10 / 3),
    ...northward(1200, 1200 + holeSec, 1000 / holeSec, 4000),
    ...northward(1200 + holeSec, 2700 + holeSec, 10 / 3, 5000),
  ];

  test.each([
    [240, '4:00'],
    [720, '12:00'],
  ])('in which the track shows a km of %s s has that km', async (holeSec, time) => {
    expect(await figuresOf(holed(holeSec, { route: trackWith(holeSec) }))).toMatchObject({
      splits: [...fives(4), time, ...fives(5)],
      estimates: [5],
    });
  });

  test('without a track is guessed, and only its km is an estimate', async () => {
    expect(await figuresOf(holed(300))).toMatchObject({ splits: fives(10), estimates: [5] });
  });

  test('of over 15 % of the time is too much to guess', async () => {
    const distance = [...steady(0, 1200), ...steady(1680, 3000)];
    expect((await figuresOf(holed(300, { samples: { distance } }))).splits).toBe('tooManyHoles');
  });
});

test('a treadmill’s samples are 9 % short, and the runner stands for 2 minutes in km 3', async () => {
  const distance = [...spans(0, 750, 3, 9.1), ...spans(870, 1620, 3, 9.1)];
  const heartRate = readings(0, 1620, 5, (atSec) => (atSec > 770 && atSec < 880 ? 120 : 150));
  expect(await figuresOf({ indoor: true, durationSec: 1620, samples: { distance, heartRate } })).toMatchObject({
    splits: ['5:00', '5:00', '7:00', '5:00', '5:00'],
    estimates: [],
  });
});

describe('6 km in 32:00, with a pause of 4 minutes that has no event', () => {
  const fields = { distanceM: 6000, durationSec: 1920, elapsedSec: 2160 };
  const distance = [...spans(0, 800, 4, 12.5), ...spans(1040, 2160, 4, 12.5)];
  const route = [...northward(0, 800, 3.125), ...northward(1040, 2160, 3.125, 2500)];

  test.each([
    ['a gap in the samples', { samples: { distance } }],
    ['a sample of no distance', { samples: { distance: [...distance, [800, 1040, 0]] } }],
    ['a gap in the track', { route }],
  ])('is six of 5:20, by %s', async (_, shown) => {
    expect((await figuresOf({ ...fields, ...shown })).splits).toEqual(Array(6).fill('5:20'));
  });

  test('leaves the heart rate of that pause out', async () => {
    const heartRate = readings(0, 2160, 5, (atSec) => (atSec > 800 && atSec < 1040 ? 90 : 160));
    expect((await openOnly(run({ ...fields, samples: { distance, heartRate } }))).detail.avgHr).toBe(160);
  });
});

describe('a run whose jumps make up over a tenth of it', () => {
  const leaping = (leapM) =>
    daysAgo(0, { distanceM: 5000 + leapM, samples: { distance: [...steady(0, 1500), [702, 702, leapM]] } });

  test.each([
    [1300, true],
    [500, false],
  ])('keeps its figures, and enters no pace chart, comparison or sorting (%s m)', async (leapM, isInflated) => {
    const entry = leaping(leapM);
    const { app } = await install([entry, ...range(1, 9).map((days) => daysAgo(days, even(5000, 1490)))], {
      inMemory: true,
    });
    const list = app.listRuns();
    list.setOrder('fastest');
    expect(app.overview.totals.distanceM).toBe(45_000 + leapM);
    expect({
      isMarked: runOf(app, entry).isInflated,
      isFirst: list.items[0].run.id === idOf(entry),
      isCharted: app.paceHeart.trends.of('pace').points.length === 9,
      isCompared: app.comparisons.peersOf(runOf(app, entry)) !== null,
    }).toEqual({ isMarked: isInflated, isFirst: !isInflated, isCharted: !isInflated, isCompared: !isInflated });
  });
});
