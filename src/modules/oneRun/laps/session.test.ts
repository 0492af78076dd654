import * as fc from 'fast-check';
import { condense } from '../../../../history/condense';
import { generateRun } from '../../../../history/generatedRun';
import { SESSION, START, trackOver } from '../../../../tests/support/builders';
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

describe('laps', () => {
  const PARTS = [
    [1500, 450],
    [2000, 600],
    [1500, 450],
  ];
  const lengthsOf = ({ laps }) => laps.map(({ distanceM }) => distanceM && Math.round(distanceM));

  test('are the activities, else the lap events, else the markers, and never the segments', async () => {
    const events = [
      ['segment', 100],
      ['marker', 300],
    ];
    const withLap = [...events, ['lap', 600]];
    const marks = [
      { ...asActivities([0, 450, 1050, 1500]), events: withLap },
      { ...asActivities([0, 1500]), events: withLap },
      { events },
      { events: events.slice(0, 1) },
    ];
    const details = await Promise.all(marks.map((mark) => open(PARTS, () => mark)));
    expect(details.map(lengthsOf)).toEqual([[1500, 2000, 1500], [2000, 3000], [1000, 4000], []]);
  });

  test('are cut at both ends of a lap event with a duration', async () => {
    const entry = entryOf(PARTS, unmarked);
    entry.workout.events = [{ type: 'lap', from: START + 450_000, at: START + 1_050_000 }];
    expect(lengthsOf((await openOnly(entry)).detail)).toEqual([1500, 2000, 1500]);
  });

  test.each([1000, 1609.344])('that only repeat the splits of %s m are not shown', async (lapM) => {
    expect((await open([...repeated(3, [lapM, 400]), [400, 120]], asEvents('lap'))).laps).toEqual([]);
  });

  test.each([
    ['the track', true, [400, 1500, 400]],
    ['nothing', false, [null, 1500, null]],
  ])('of under 3 minutes in a condensed run are measured by %s', async (_, hasTrack, lengthsM) => {
    const parts = [
      [400, 90],
      [1500, 600],
      [400, 90],
    ];
    const { detail } = await openOnly(
      condense(entryOf(parts, asActivities, { route: hasTrack ? trackOver(parts, () => null) : [] })),
    );
    expect(detail.laps.map(({ distanceM }) => distanceM)).toEqual(
      lengthsM.map((lengthM) => lengthM && { asymmetricMatch: (found) => Math.abs(found / lengthM - 1) < 0.05 }),
    );
  });
});

test.each([
  ['activities', asActivities, false],
  ['lap events', asEvents('lap'), false],
  ['markers', asEvents('marker'), false],
  ['no laps', unmarked, true],
])('15 minutes easy, 6 × 800 m in 3:00 with jogs, 10 minutes easy, with %s', async (_, mark, isFound) => {
  const detail = await open(SESSION, mark);
  expect([headlineOf(detail), detail.session.isFound]).toEqual([
    `6 × ${isFound ? 'about 800 m, 3:45/km' : '800 m, 3:00'} on average, 2:30 between`,
    isFound,
  ]);
  expect([detail.profile.axis, detail.profile.reps.length]).toEqual(['time', 6]);
});

const easy = [2700, 900];
const jog = [240, 90];

test.each([
  [
    '791, 806 and 798 m',
    [easy, [791, 170], jog, [806, 182], jog, [798, 176], easy],
    /^3 × 800 m, 2:56 on average, 90 s between/,
  ],
  ['reps that no usual length is near', [easy, [705, 160], jog, [710, 180], jog, [715, 165], easy], /^3 × 710 m/],
  ['reps of one time', [easy, [1050, 240], jog, [1000, 240], jog, [960, 240], easy], /^3 × 4 min, 3:59\/km on average/],
  ['fast laps in a row', [easy, ...repeated(3, [1000, 230], [1000, 228], jog), easy], /^3 × 2 km/],
  [
    'strides before the reps',
    [easy, ...repeated(4, [90, 20], [100, 40]), ...repeated(3, [1609, 380], jog), easy],
    /^3 × 1 mi/,
  ],
  [
    'a ladder',
    [easy, ...[400, 800, 1200, 800, 400].flatMap((metres) => [[metres, metres / 4], jog]), [2000, 700]],
    /^5 reps, 4:10\/km/,
  ],
])('among laps, %s are named', async (_, parts, headline) => {
  expect(headlineOf(await open(parts, asActivities))).toMatch(headline);
});

test.each([
  ['two fast laps', [easy, [800, 180], jog, [800, 180], easy], asActivities],
  ['laps that are 10 % faster', [easy, ...repeated(4, [990, 300], [900, 300]), easy], asActivities],
  ['traffic lights', repeated(8, [900, 270], [0, 45]), unmarked],
  ['drink stops', [...repeated(6, [2000, 600], [40, 40]), [2000, 600]], unmarked],
  [
    'a fast finish',
    [
      [8000, 2600],
      [1000, 240],
    ],
    unmarked,
  ],
])('%s are no session', async (_, parts, mark) => {
  expect((await open(parts, mark)).session).toBeNull();
});

test('nor are hills at an even effort', async () => {
  const parts = [[2000, 800], ...repeated(5, [500, 150], [500, 274]), [2000, 800]];
  const altitudeAt = (atM) => (atM < 2000 || atM > 7000 ? 500 : 450 + Math.abs(((atM - 2000) % 1000) - 500) / 10);
  expect([
    (await open(parts, unmarked)).session?.reps.length,
    (await open(parts, unmarked, { route: trackOver(parts, altitudeAt) })).session,
  ]).toEqual([5, null]);
});

test('where the count is in doubt, it says "Intervals" and gives none', async () => {
  expect(
    headlineOf(await open([easy, ...repeated(5, [800, 180], [400, 150]), [680, 180], [1800, 600]], unmarked)),
  ).toBe('Intervals');
});

test('none are found on a curve from minutes', async () => {
  expect((await openOnly(condense(entryOf(SESSION, unmarked)))).detail.session).toBeNull();
});

test('property: equal reps amid noise are found, with their count or none', () =>
  fc.assert(
    fc.asyncProperty(
      fc.record({
        count: fc.integer({ min: 3, max: 10 }),
        repSec: fc.integer({ min: 45, max: 300 }),
        recoverySec: fc.integer({ min: 60, max: 150 }),
        serial: fc.nat(999),
      }),
      async ({ count, repSec, recoverySec, serial }) => {
        const durationSec = 840 + count * (repSec + recoverySec) - recoverySec;
        const entry = generateRun({
          serial,
          startMs: START,
          durationSec,
          distanceM: durationSec * 3.2,
          heartRate: 150,
          reps: { repSec, recoverySec },
        });
        expect([0, count]).toContain((await openOnly(entry)).detail.session.reps.length);
      },
    ),
  ));
