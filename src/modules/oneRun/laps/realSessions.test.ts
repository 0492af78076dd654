import * as fc from 'fast-check';
import { range, sum } from 'ramda';
import { condense } from '../../../../history/condense';
import { legs, run, START, trackOver } from '../../../../tests/support/builders';
import { openOnly } from '../../../../tests/support/phone';
import {
  asActivities,
  asEvents,
  entryOf,
  headlineOf,
  open,
  repeated,
  unmarked,
} from '../../../../tests/support/sessions';

const [warmUp, coolDown, jog, walk] = [
  [2700, 900],
  [1800, 620],
  [240, 90],
  [150, 110],
];
const at = (metres, secPerKm) => [metres, Math.round((metres * secPerKm) / 1000)];
const between = (reps, recovery = jog) => [warmUp, ...reps.flatMap((rep) => [rep, recovery]), coolDown];
const countOf = ({ session }) => session?.reps.length ?? null;

test.each([
  ['a cool-down as long as the reps', [warmUp, ...repeated(3, [1000, 246], walk), at(1030, 371)], /^3 × 1 km/],
  ['a slower, longer first rep', between([[213, 48], ...repeated(4, [200, 39])]), /^5 × 200 m/],
  ['a tired last rep', [warmUp, ...repeated(6, [800, 180], jog), [800, 222], coolDown], /^7 × 800 m/],
  ['reps of 20 s', between([88, 104, 97, 110, 92, 101].map((metres) => [metres, 20])), /^6 × 20 s/],
  [
    'a pyramid',
    between([200, 400, 800, 1200, 800, 400, 200].map((metres) => at(metres, 200 + metres / 30))),
    /^7 reps/,
  ],
  ['reps that are each faster', between([at(1600, 270), at(1200, 250), at(800, 225), at(400, 195)]), /^4 reps/],
  [
    '20 s, of which two are no faster than a jog',
    between(
      [66, 65, 56, 66, 58, 65].map((metres) => [metres, 20]),
      [160, 60],
    ),
    /^6 × 20 s/,
  ],
  ['a first rep of a set that is jogged', between([[250, 90], ...repeated(4, [400, 90])], [200, 75]), /^5 × 90 s/],
  [
    'minutes on and off, with a tired one',
    between(
      [250, 255, 190, 250, 248].map((m) => [m, 60]),
      [170, 60],
    ),
    /^5 × (1 min|60 s)/,
  ],
  [
    '400 m on and off, with a tired one',
    between(
      [90, 92, 91, 93, 118].map((sec) => [400, sec]),
      [400, 150],
    ),
    /^5 × 400 m/,
  ],
  [
    'a slow first rep, after a warm-up as long as the cool-down',
    [[2000, 660], [800, 264], walk, ...repeated(5, [800, 200], walk), [2000, 680]],
    /^6 × 800 m/,
  ],
  [
    'a pyramid with a tired top',
    between([at(400, 240), at(800, 245), at(1200, 315), at(800, 250), at(400, 240)], walk),
    /^5 reps/,
  ],
  ['a brisk closing kilometre', [warmUp, ...repeated(5, [400, 88], jog), [1000, 235]], /^5 × 400 m/],
  [
    'one that follows the last rep at once',
    [warmUp, ...repeated(4, [400, 88], jog), [400, 88], [1000, 235]],
    /^5 × 400 m/,
  ],
  ['a cool-down of just the reps’ length', [warmUp, ...repeated(4, [1000, 246], walk), [1000, 371]], /^4 × 1 km/],
  ['no warm-up and no cool-down', [...repeated(3, [1000, 246], jog), [1000, 250]], /^4 × 1 km/],
  [
    'a warm-up in laps of the track',
    [...repeated(5, [400, 140]), ...repeated(4, [400, 88], [400, 160]), coolDown],
    /^4 × 400 m/,
  ],
  ['two sorts', between([...repeated(2, at(2000, 255)), ...repeated(8, at(400, 205))]), /^2 × 2 km, 8 × 400 m/],
])('from the watch’s steps: %s', async (_, parts, headline) => {
  expect(headlineOf(await open(parts, asActivities))).toMatch(headline);
});

test.each([true, false])('6 × 400 m with the watch paused between, with laps: %s', async (hasLaps) => {
  const { fields, boundsSec } = legs(warmUp, ...repeated(6, [400, 88]), coolDown);
  const cutsSec = boundsSec.slice(1, -1);
  const onClock = (atSec) => atSec + 90 * cutsSec.filter((cutSec) => cutSec <= atSec).length;
  const distance = fields.samples.distance.map(([fromSec, , metres]) => [
    onClock(fromSec),
    onClock(fromSec) + 1,
    metres,
  ]);
  const events = cutsSec.flatMap((cutSec) => [
    ...(hasLaps ? [['lap', onClock(cutSec) - 90]] : []),
    ['pause', onClock(cutSec) - 90],
    ['resume', onClock(cutSec)],
  ]);
  const { detail } = await openOnly(
    run({ ...fields, elapsedSec: onClock(fields.durationSec), events, samples: { distance } }),
  );
  expect(headlineOf(detail)).toMatch(/^6 × (about )?400 m, .* 90 s between$/);
});

describe('reps up 8 % at 5:15/km and down at 5:45, inside 10 km', () => {
  function onHill(count, metres, mark) {
    const flat = at(5000 - count * metres, 345);
    const parts = [flat, ...repeated(count, at(metres, 315), at(metres, 345)), flat];
    const fromTopM = (atM) => Math.abs(((atM - flat[0]) % (2 * metres)) - metres);
    const altitudeAt = (atM) => 400 + (atM < flat[0] || atM > 10_000 - flat[0] ? 0 : (metres - fromTopM(atM)) * 0.08);
    return open(parts, mark, { route: trackOver(parts, altitudeAt) });
  }
  test('are counted from steps', async () => expect(countOf(await onHill(5, 200, asActivities))).toBe(5));
  test('are a session without laps', async () => expect(countOf(await onHill(8, 250, unmarked))).toBe(8));
});

test('3 × (4 × 400 m) without laps is a session', async () => {
  const set = [...repeated(3, [400, 88], [150, 60]), [400, 88], [500, 220]];
  expect(countOf(await open([warmUp, ...repeated(3, ...set), coolDown], unmarked))).toBe(12);
});

describe('automatic laps leave the markers and the curve to speak', () => {
  const parts = between(repeated(6, [560, 120]));
  function everyM(lapM) {
    let [atM, laps] = [0, 1];
    return legs(...parts).fields.samples.distance.flatMap(([, toSec, metres]) =>
      (atM += metres) >= laps * lapM && laps++ ? [['lap', toSec]] : [],
    );
  }

  test.each([400, 500, 2000])('of %s m', async (lapM) => {
    const detail = await open(parts, () => ({ events: everyM(lapM) }));
    expect([detail.laps, countOf(detail), detail.session.isFound]).toEqual([[], 6, true]);
  });

  test('of 1 km, beside markers', async () => {
    const detail = await open(parts, (bounds) => ({ events: [...everyM(1000), ...asEvents('marker')(bounds).events] }));
    expect([countOf(detail), detail.session.isFound]).toEqual([6, false]);
  });

  test('laps on the reps alone are the reps', async () => {
    const entry = entryOf(parts, unmarked);
    entry.workout.events = range(0, 6).map((rep) => {
      const from = START + (900 + rep * 210) * 1000;
      return { type: 'lap', from, at: from + 120_000 };
    });
    const { detail } = await openOnly(entry);
    expect([countOf(detail), detail.session.isFound]).toEqual([6, false]);
  });
});

const kms = (...paces) => paces.map((secPerKm) => [1000, secPerKm]);
test.each([
  [
    'a set of which few are fast',
    between(
      [80, 56, 55, 78, 56, 54, 79, 55].map((metres) => [metres, 20]),
      [160, 60],
    ),
  ],
  ['8 km easy, then 4 strides of 20 s', [[8000, 2700], ...repeated(4, [95, 20], [110, 60])]],
  [
    'a race of 48 km with km laps, walks and a few presses',
    [0, 1, 2, 3].flatMap((quarter) => [
      ...kms(330, 335, 420, 340, 338, 345, 430, 350, 345, 440, 355),
      [700 + 60 * quarter, 300],
      [240, 150],
    ]),
  ],
  [
    'a city run with km laps, and presses at red lights',
    [
      ...kms(300, 302),
      [420, 126],
      [5, 45],
      ...kms(298),
      [130, 39],
      [4, 30],
      ...kms(301, 299, 303),
      [610, 183],
      [6, 55],
      ...kms(300),
      [800, 240],
    ],
  ],
])('%s is a plain run', async (_, parts) => {
  expect((await open(parts, asEvents('lap'))).session).toBeNull();
});

test('any session can be dismissed', async () => {
  const { app, detail } = await openOnly(entryOf(between(repeated(4, [800, 180])), asActivities));
  await app.corrections.mark(detail.run, 'notIntervals', true);
  expect([detail.session, detail.run.kinds]).toEqual([null, []]);
});

describe('an estimate is marked, and not named more exactly than it is known', () => {
  const marksOf = ({ session }) => session.reps.map(({ isEstimate }) => isEstimate);

  test('a condensed 10 × 800 m', async () => {
    const parts = between(repeated(10, [800, 190]), [300, 185]);
    const { detail } = await openOnly(condense(entryOf(parts, asActivities)));
    expect([headlineOf(detail), marksOf(detail)]).toEqual([
      expect.stringMatching(/^10 × about (800 m|3 min)/),
      Array(10).fill(true),
    ]);
  });

  test('a hole in one rep', async () => {
    const { fields, boundsSec } = legs(...between(repeated(4, [800, 180])));
    const distance = fields.samples.distance.filter(([atSec]) => atSec < 1200 || atSec >= 1290);
    const { detail } = await openOnly(run({ ...fields, ...asActivities(boundsSec), samples: { distance } }));
    expect([headlineOf(detail), marksOf(detail)]).toEqual([
      expect.stringMatching(/^4 × 800 m/),
      [false, true, false, false],
    ]);
  });

  test('reps that were found', async () => {
    expect(headlineOf(await open(between(repeated(8, [438, 98])), unmarked))).toMatch(/^8 × about 400 m/);
  });
});

test('property: of 100 sessions of any shape, with noise, 95 are counted right from their steps', async () => {
  const length = fc.constantFrom(200, 300, 400, 600, 800, 1000, 1200, 1600, 2000);
  const count = fc.integer({ min: 3, max: 10 });
  const shape = fc.oneof(
    fc.tuple(count, length).map(([times, metres]) => Array(times).fill(metres)),
    fc.tuple(count, length, length).map(([times, a, b]) => [a, a, ...Array(times).fill(b)]),
    fc.array(length, { minLength: 3, maxLength: 8 }),
    count.map((times) => Array(times + 2).fill(90)),
  );
  const share = (least, most) => fc.integer({ min: least, max: most }).map((percent) => percent / 100);
  const session = fc.record({
    lengthsM: shape,
    easySecPerKm: fc.integer({ min: 290, max: 430 }),
    work: share(64, 78),
    rest: share(105, 220),
    restSec: fc.integer({ min: 45, max: 180 }),
    lastRep: share(100, 115),
    endsM: fc.tuple(fc.integer({ min: 1000, max: 4000 }), fc.integer({ min: 500, max: 3000 })),
    noise: fc.array(share(96, 104), { minLength: 40, maxLength: 40 }),
  });
  const results = [];
  for (const { lengthsM, easySecPerKm, work, rest, restSec, lastRep, endsM, noise } of fc.sample(session, {
    numRuns: 100,
    unbiased: true,
  })) {
    const reps = lengthsM.flatMap((metres, index) => {
      const secPerKm = easySecPerKm * work * (metres / 800) ** 0.06 * (index === lengthsM.length - 1 ? lastRep : 1);
      return [
        at(metres, secPerKm * noise[index]),
        [(restSec * 1000 * noise[index + 20]) / (easySecPerKm * rest), restSec],
      ];
    });
    const parts = [at(endsM[0], easySecPerKm), ...reps, at(endsM[1], easySecPerKm * noise[39])];
    results.push(countOf(await open(parts, asActivities)) === lengthsM.length);
  }
  expect(sum(results.map(Number))).toBeGreaterThanOrEqual(95);
}, 60_000);
