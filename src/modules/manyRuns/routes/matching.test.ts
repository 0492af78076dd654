import * as fc from 'fast-check';
import { plainClosestMatch } from '../../../../bench/plainMatching';
import { placesOn } from '../../../../history/generatedGround';
import { along, daysAgo, square } from '../../../../tests/support/builders';
import { addRuns, install, purgeCache, routesOf } from '../../../../tests/support/phone';
import { closestMatch } from './matching';

async function routeSizes(...fields) {
  const { app } = await install(
    fields.map((each, age) => daysAgo(age + 4, each)),
    { inMemory: true },
  );
  return app.routes.list.map(({ runs }) => runs.length);
}

const shifted = (corners, east, north) => corners.map(([x, y]) => [x + east, y + north]);

/** 12½ laps, from that far into the lap. */
const laps = (fromM) =>
  along(
    placesOn('athleticsTrack', [fromM, ...Array(500).fill(10)], 0)
      .slice(1)
      .map(({ eastM, northM }) => [eastM, northM]),
  );

test.each([
  ['12½ laps of a track from different corners', [laps(0), laps(84), laps(200), laps(284)], [4]],
  ['a loop run the other way round', [along(square()), along(square().reverse())], [2]],
  ['the pavement opposite', [along(square()), along(shifted(square(), 20, 20))], [2]],
  ['two 5 km loops from one door, one east and one west', [along(square()), along(square(-1))], []],
  ['one lap and two', [along(square()), along([...square(), ...square().slice(1)])], []],
  ['the same loop from another door', [along(square()), along([...square().slice(1), square()[1]])], [2]],
  ['a loop begun 200 m further on', [along(square()), along([[200, 0], ...square().slice(1), [200, 0]])], [2]],
  [
    'a way out and back, and one as long that shares it and turns off',
    [
      along([
        [0, 0],
        [2000, 0],
        [0, 0],
      ]),
      along([
        [0, 0],
        [2000, 0],
        [2000, 2000],
      ]),
    ],
    [],
  ],
  ['runs under 500 m', [along(square(1, 1, 120)), along(square(1, 1, 120))], []],
  ['a run alone', [along(square())], []],
])('%s', async (_, fields, sizes) => {
  expect(await routeSizes(...fields)).toEqual(sizes);
});

test.each([
  ['across the 180th meridian', { longitude: 179.9995 }],
  ['at 70° north', { latitude: 70 }],
])('matching works %s', async (_, where) => {
  const loops = [square(), shifted(square(), 100, 0).reverse(), square(-1), square(-1), shifted(square(), 170, 0)];
  expect(
    await routeSizes(...loops.map((corners, index) => along(index === 4 ? shifted(corners, 100, 0) : corners, where))),
  ).toEqual([2, 2]);
});

test('of several routes that match, the closest wins', async () => {
  const [near, far] = [shifted(square(), 50, 50), shifted(square(), -40, -40)].map((corners) => along(corners));
  const { phone, app } = await install([far, far, near, near].map((fields, age) => daysAgo(age + 4, fields)));
  await addRuns(phone, app, daysAgo(0, along(shifted(square(), 10, 10))));
  expect(app.routes.list.map(({ name, runs }) => [name, runs.length])).toEqual([
    ['Route 2', 3],
    ['Route 1', 2],
  ]);
});

test('property: the quick search finds what testing every point against every segment does', () => {
  const walk = fc.array(fc.tuple(fc.integer({ min: -150, max: 150 }), fc.integer({ min: -150, max: 150 })), {
    minLength: 49,
    maxLength: 49,
  });
  const variant = fc.record({
    gain: fc.integer({ min: 50, max: 150 }),
    turn: fc.integer({ min: -40, max: 40 }),
    eastM: fc.nat(160),
    isReversed: fc.boolean(),
  });
  function toShape(steps, { gain, turn, eastM, isReversed }) {
    const [cos, sin] = [Math.cos, Math.sin].map((part) => (part(turn / 100) * gain) / 100);
    const signature = { latitude: 0, longitude: eastM / 111_195, eastM: [0], southM: [0], lateM: 0 };
    for (const [x, y] of isReversed ? [...steps].reverse() : steps) {
      signature.eastM.push(Math.round(signature.eastM.at(-1) + x * cos - y * sin));
      signature.southM.push(Math.round(signature.southM.at(-1) + x * sin + y * cos));
    }
    return { signature: { ...signature, lengthM: 5000 + turn * 15 } };
  }
  let matches = 0;
  fc.assert(
    fc.property(walk, fc.array(variant, { minLength: 2, maxLength: 12 }), (steps, variants) => {
      const [shape, ...candidates] = variants.map((each) => toShape(steps, each));
      const found = closestMatch(shape, candidates);
      expect(found).toBe(plainClosestMatch(shape, candidates));
      if (found) matches++;
    }),
    { numRuns: 1000 },
  );
  expect(matches).toBeGreaterThan(100);
});

test('loops of 1,314, 1,446 and 1,451 m are one route in any order of arrival, and after a purge', async () => {
  const lengthsM = [1314, 1446, 1451];
  for (const order of [
    [0, 1, 2],
    [0, 2, 1],
    [1, 0, 2],
    [1, 2, 0],
    [2, 0, 1],
    [2, 1, 0],
  ]) {
    const { phone, app } = await install([]);
    for (const at of order) await addRuns(phone, app, daysAgo(4 + at, along(square(1, 1, lengthsM[at] / 4))));
    expect([routesOf(app), routesOf(await purgeCache(phone, app))]).toEqual([['Route 1: 3'], ['Route 1: 3']]);
  }
});
