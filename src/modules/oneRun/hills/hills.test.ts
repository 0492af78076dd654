import * as fc from 'fast-check';
import { clamp, range, sum } from 'ramda';
import { legs, paused, readings, run, trackOver } from '../../../../tests/support/builders';
import { openOnly } from '../../../../tests/support/phone';
import { pacingAnswer } from '../../format/splits';
import { gradeCost } from './gradeCost';

const pacingOf = ({ halves }) => Object.values(pacingAnswer(halves, null, 'km')).join('. ');

const FLAT_5K = [[5000, 1500]];

async function over(parts, altitudeAt, { change = (route) => route, ...fields } = {}) {
  const { app, detail } = await openOnly(
    run({ ...legs(...parts).fields, route: change(trackOver(parts, altitudeAt)), ...fields }),
  );
  return { app, detail, ...detail.run.summary };
}

const changing = (at, change) => (route) => route.map((point, index) => (at.includes(index) ? change(point) : point));
const raised =
  (byM, ...accuracy) =>
  ([atSec, north, east, altitudeM]) => [atSec, north, east, altitudeM + byM, ...accuracy];

test.each([
  ['one point 200 m too high', changing([700], raised(200))],
  ['a first point 200 m too low', changing([0], raised(-200))],
  ['ten seconds that are 30 m too high', changing(range(700, 710), raised(30))],
  ['a sensor that is reset by 40 m midway', changing(range(700, 1501), raised(40))],
  [
    'points with a vertical accuracy of 21 m',
    changing(range(700, 800), (point) => raised(Math.min(point[0] - 700, 800 - point[0]), 5, 21)(point)),
  ],
  ['points with a negative one', changing(range(700, 800), raised(4, 5, -1))],
  ['±1 m of noise', (route) => route.map((point, index) => raised(Math.sin(index * 2))(point))],
])('a level run with %s climbs 0 m', async (_, change) => {
  expect((await over(FLAT_5K, () => 400, { change })).climbM).toBe(0);
});

test('2 km up a steady 10 % in 17:00 are 3.4 km on the level, at 5:00/km', async () => {
  const { detail, climbM, levelDistanceM } = await over([[2000, 1020]], (atM) => 400 + atM / 10);
  expect([climbM, levelDistanceM, detail.levelPaceSecPerKm]).toEqual([
    expect.closeTo(200, 0),
    expect.closeTo(3400, -1),
    expect.closeTo(300, 0),
  ]);
  expect(detail.splits.splits).toMatchObject(
    Array(2).fill({ climbM: expect.closeTo(100, 0), levelPaceSecPerKm: expect.closeTo(300, 0) }),
  );
});

test.each([
  [-0.6, 2.2],
  [-0.125, 1.015],
  [0.15, 2.2],
  [0.6, 5.1],
])('a grade of %s costs %s', (grade, cost) => {
  expect(gradeCost(grade)).toBeCloseTo(cost);
});

test('the workout’s own climb stands, and a split has its share of it', async () => {
  const { detail } = await over(FLAT_5K, (atM) => 400 + Math.min(atM, 1500) / 20, { elevationGainM: 150 });
  expect(detail.splits.splits.map(({ climbM }) => Math.round(climbM))).toEqual([100, 50, 0, 0, 0]);
  expect([detail.climbM, detail.run.kinds]).toEqual([150, ['hilly']]);
});

test('a lift during a pause is no climb', async () => {
  const change = (route) =>
    route.map(([atSec, north, east, altitudeM]) =>
      atSec > 750 ? [atSec + 600, north, east, altitudeM + 500] : [atSec, north, east, altitudeM],
    );
  expect((await over(FLAT_5K, () => 400, { change, ...paused([750, 1350]), samples: {} })).climbM).toBe(0);
});

test('a flat run shows no height, climb or grade-adjusted pace', async () => {
  const { detail } = await over(FLAT_5K, (atM) => 400 + 4 * Math.sin(atM / 400));
  expect([
    detail.climbM,
    detail.levelPaceSecPerKm,
    detail.profile.steps[0].altitudeM,
    detail.splits.splits[0].climbM,
  ]).toEqual(Array(4).fill(null));
});

test('property: the splits’ climbs add up to the run’s, which is within the turning points’ rises', () =>
  fc.assert(
    fc.asyncProperty(fc.array(fc.integer({ min: -60, max: 60 }), { minLength: 10, maxLength: 10 }), async (risesM) => {
      const altitudeAt = (atM) => 900 + sum(risesM.map((riseM, leg) => riseM * clamp(0, 1, atM / 500 - leg)));
      const { detail, climbM } = await over(FLAT_5K, altitudeAt);
      const upM = sum(risesM.filter((riseM) => riseM > 0));
      expect([climbM <= upM + 0.2, climbM >= upM - 3 * 10]).toEqual([true, true]);
      if (climbM >= 50) expect(sum(detail.splits.splits.map((split) => split.climbM))).toBeCloseTo(climbM);
    }),
  ));

test.each([
  [
    'a fade',
    [
      [2500, 750],
      [2500, 785],
    ],
    'You slowed by 14 s/km after halfway. Heart rate rose 3 bpm.',
  ],
  [
    'halves within 1 %',
    [
      [2500, 750],
      [2500, 756],
    ],
    'You held an even pace. Heart rate rose 3 bpm.',
  ],
])('how it held up: %s', async (_, parts, text) => {
  const { fields } = legs(...parts);
  const heartRate = readings(0, 1500, 5, (atSec) => (atSec < 750 ? 150 : 153));
  const { detail } = await openOnly(run({ ...fields, samples: { ...fields.samples, heartRate } }));
  expect(pacingOf(detail)).toBe(text);
});

test('a climb at the same effort held up evenly', async () => {
  const { detail } = await over(
    [
      [2500, 750],
      [2500, 1275],
    ],
    (atM) => 400 + Math.max(0, atM - 2500) / 10,
  );
  expect(pacingOf(detail)).toBe('You held an even pace. That allows for hills.');
});
