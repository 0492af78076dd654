import { legs, northward, readings, run, spans, trackOver } from '../../../../tests/support/builders';
import { openOnly, splitTimes } from '../../../../tests/support/phone';

const open = async (fields) => (await openOnly(run(fields))).detail;

describe('a treadmill’s samples lack 3 minutes of an even 5:03/km', () => {
  const distance = spans(0, 3030, 3, 3000 / 303).filter(([atSec]) => atSec < 1260 || atSec >= 1440);
  const onBelt = (samples) =>
    open({ indoor: true, distanceM: 10_000, durationSec: 3030, samples: { distance, ...samples } });

  test.each([
    ['the heart rate holds', { heartRate: readings(0, 3030, 5, 150) }],
    ['the steps go on', { steps: spans(0, 3030, 10, 28) }],
  ])('through which %s', async (_, samples) => {
    expect(splitTimes(await onBelt(samples))).toEqual(Array(10).fill(303));
  });

  test('where nothing tells a hole from a stand, every split is an estimate', async () => {
    expect((await onBelt({})).splits.splits.map(({ isEstimate }) => isEstimate)).toEqual(Array(10).fill(true));
  });

  test('where the heart rate falls, the runner stood', async () => {
    const detail = await onBelt({
      heartRate: readings(0, 3030, 5, (atSec) => (atSec > 1290 && atSec < 1450 ? 115 : 150)),
    });
    expect([Math.max(...splitTimes(detail)) > 440, detail.splits.splits.some(({ isEstimate }) => isEstimate)]).toEqual([
      true,
      false,
    ]);
  });
});

test('a mountain run whose track ends after 40 of 90 minutes has no height from there', async () => {
  const parts = [
    [5000, 2400],
    [6000, 3000],
  ];
  const route = trackOver(parts, (atM) => 800 + atM / 10).filter(([atSec]) => atSec <= 2400);
  const detail = await open({ ...legs(...parts).fields, route, elevationGainM: 1100 });
  expect(detail.splits.splits.map(({ climbM }) => climbM && Math.round(climbM))).toEqual([
    ...Array(5).fill(100),
    ...Array(6).fill(null),
  ]);
  expect([detail.profile.steps.at(-1).altitudeM, detail.levelPaceSecPerKm, detail.halves, detail.lacksHeights]).toEqual(
    [null, null, null, true],
  );
});

test.each([
  ['no point', []],
  ['a point a few metres off', [0]],
])('a wait with %s at the start and finish is no part of a half of 1:19:32', async (_, ends) => {
  const moving = northward(23, 4793, 21_100 / 4772).concat([[4795, 47 + 21_100 / 111_195.08, 8]]);
  const route = [
    ...ends.map(() => [0, 47 - 8e-5, 8]),
    ...moving,
    ...ends.map(() => [4856, moving.at(-1)[1] + 9e-5, 8]),
  ];
  const { app } = await openOnly(run({ distanceM: 21_100, durationSec: 4772, elapsedSec: 4856, route }));
  expect(Math.abs(app.runs.visible[0].summary.effortsSec.half - 4772)).toBeLessThan(1);
});

test.each([
  ['a workout’s climb of 6,000 m in 1.6 km', { distanceM: 1600, durationSec: 600, elevationGainM: 6000 }],
  ...[7, 40].map((waveM) => [
    `3 m of noise on the level, in waves of ${waveM}`,
    { ...legs([8000, 2400]).fields, route: trackOver([[8000, 2400]], (atM) => 400 + 3 * Math.sin(atM / waveM)) },
  ]),
])('%s is not hilly', async (_, fields) => {
  const { detail } = await openOnly(run(fields));
  expect([detail.run.kinds, detail.climbM]).toEqual([[], null]);
});

test('the two last readings of a dying strap give that kilometre no heart rate', async () => {
  const heartRate = [...readings(0, 900, 5, 150), ...readings(900, 910, 5, 107)];
  const detail = await open({ samples: { distance: spans(0, 1500, 3, 10), heartRate } });
  expect(detail.splits.splits.map(({ medianHr }) => medianHr)).toEqual([150, 150, 150, null, null]);
});
