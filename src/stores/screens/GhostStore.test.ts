import * as fc from 'fast-check';
import {
  along,
  DAY,
  daysAgo,
  even,
  idOf,
  legs,
  NOW,
  readings,
  square,
  trackOver,
} from '../../../tests/support/builders';
import { install, openRun, runOf } from '../../../tests/support/phone';
import { repeated } from '../../../tests/support/sessions';
import { duelVerdict, formatClaim, peerVerdict } from '../../modules/format/comparison';
import { pacingAnswer, splitColumns } from '../../modules/format/splits';
import { gapBetween } from '../../modules/manyRuns/comparing/gap';

const OPTIONS = { unlocked: true, inMemory: true };
const onLoop = (days, secPerKm, sideM = 1250) => daysAgo(days, along(square(1, 1, sideM), { secPerKm }));
const markRace = (app, entry) => app.labels.save(runOf(app, entry), { name: '', note: '', isRace: true });
const verdictOf = ({ run, ghost }) => duelVerdict(run, ghost.duel, ghost.gap && ghost.aheadSec, 'km');
const peersOf = (app, entry) => peerVerdict(app.comparisons.peersOf(runOf(app, entry)), 'km');

function session(days, ...reps) {
  const { fields, boundsSec } = legs([2700, 900], ...reps.slice(0, -1), [1800, 600]);
  const start = NOW - days * DAY;
  const activities = boundsSec.slice(1).map((toSec, index) => [start + boundsSec[index] * 1000, start + toSec * 1000]);
  return daysAgo(days, { ...fields, start, activities });
}

describe('a counterpart', () => {
  test('5 km in 24:00 after 25:00 on that route is 12 s ahead at 1 km, and 1:00 at the end', async () => {
    const [now, last, first] = [onLoop(5, 288), onLoop(9, 300), onLoop(20, 280)];
    const { app } = await install([now, last, first], OPTIONS);
    const detail = await openRun(app, now);
    const { gap, duel, like } = detail.ghost;
    expect([duel.other.id, like.fastest.id]).toEqual([idOf(last), idOf(first)]);
    expect(gap.distanceM[20]).toBeCloseTo(1000);
    expect(gap.aheadSec[20]).toBeCloseTo(12, 0);
    expect(verdictOf(detail).headline).toBe('1:00 ahead of last time');
    expect(detail.cloud).toBeNull();

    detail.ghost.choose(idOf(first));
    await detail.load();
    expect(verdictOf(detail).headline).toBe('40 s behind 4 Jun');
  });

  test('lengths within 3 % are compared at equal shares, and others over the shorter', async () => {
    const [now, near, far] = [onLoop(5, 300), onLoop(9, 300, 1275), onLoop(20, 310, 1190)];
    const { app } = await install([now, near, far], OPTIONS);
    const detail = await openRun(app, now);
    expect(verdictOf(detail)).toEqual({ headline: '30 s ahead of last time', line: '' });
    detail.ghost.choose(idOf(far));
    await detail.load();
    expect(verdictOf(detail)).toEqual({ headline: '48 s ahead of 4 Jun', line: 'Over the first 4.76 km.' });
  });

  test('a marathon with only totals has one, a race before any other, and the cloud', async () => {
    const [now, training, race] = [14_000, 16_000, 14_252].map((durationSec, age) =>
      daysAgo(5 + age * 300, { distanceM: 42_400, durationSec }),
    );
    const { app } = await install([now, training, race, daysAgo(10)], OPTIONS);
    const detail = await openRun(app, now);
    expect(verdictOf(detail).headline).toBe('33:20 ahead of last time');
    await markRace(app, race);
    expect(verdictOf(detail).headline).toBe('4:12 ahead of 27 Oct 2024');
    expect(detail.cloud.others).toHaveLength(2);
  });

  test('a mountain run of 21 km is not held against a half', async () => {
    const entries = [900, 0].map((elevationGainM, age) => daysAgo(5 + age, { ...even(21_100, 7000), elevationGainM }));
    const { app } = await install(entries, OPTIONS);
    expect(app.runs.visible[0].kinds).toEqual(['hilly']);
    expect(app.comparisons.likeRunsOf(app.runs.visible[0])).toBeNull();
  });

  test('6 × 800 m in 3:00 with long walks, after four sessions in 3:20 with short jogs, is 20 s faster per rep', async () => {
    const now = session(5, ...repeated(6, [800, 180], [300, 240]));
    const before = [12, 19, 26, 33].map((days) => session(days, ...repeated(5, [800, 200], [200, 80])));
    const { app } = await install([now, ...before], OPTIONS);
    expect(verdictOf(await openRun(app, now)).headline).toBe('20 s faster per rep than last time');
  });

  test('a ladder is not like even reps of its mean length', async () => {
    const ladder = [400, 600, 800, 600, 600].flatMap((metres) => [
      [metres, metres / 4],
      [200, 90],
    ]);
    const entries = [session(5, ...repeated(5, [600, 150], [200, 90])), session(12, ...ladder)];
    const { app } = await install(entries, OPTIONS);
    expect(app.runs.visible.map((run) => run.summary.session.reps.length)).toEqual([5, 5]);
    expect(app.comparisons.likeRunsOf(app.runs.visible[0])).toBeNull();
  });

  test('only the two runs’ samples are loaded, and a finger ticks once for each new place', async () => {
    const entries = [288, 300, 300, 300].map((pace, age) => onLoop(10 + age, pace));
    const { app, phone } = await install(entries, OPTIONS);
    const stored = jest.spyOn(app.pipeline, 'storedDetail');
    const { ghost } = await openRun(app, entries[0]);
    expect(stored.mock.calls.map(([run]) => run.id)).toEqual(entries.slice(0, 2).map(idOf));
    for (const atMs of [300_000, 300_000, 600_000]) ghost.point(atMs);
    expect(phone.ticks).toBe(2);
    expect(ghost.ghostMs / 1000).toBeCloseTo(576, -0.5);
  });

  test('swapping the two runs only turns the gap’s sign, and it ends at the difference of their times', () => {
    const racer = fc
      .array(fc.tuple(fc.integer({ min: 490, max: 510 }), fc.integer({ min: 100, max: 400 })), {
        minLength: 9,
        maxLength: 10,
      })
      .map((parts) => {
        let atMs = 0;
        const startMs = parts.map(([, seconds]) => (atMs += seconds * 1000) - seconds * 1000);
        const value = parts.map(([metres]) => metres);
        const distanceM = value.reduce((a, b) => a + b);
        const steps = { startMs, endMs: [...startMs.slice(1), atMs], value };
        return {
          curve: { steps, lengthM: distanceM, distanceM },
          movingMs: atMs,
          distanceM,
          durationSec: atMs / 1000 + 2,
        };
      });
    fc.assert(
      fc.property(racer, racer, (a, b) => {
        const [forth, back] = [gapBetween(a, b).aheadSec, gapBetween(b, a).aheadSec];
        expect(forth.map((gapSec, step) => gapSec + back[step])).toEqual(forth.map(() => 0));
        const isAsLong = Math.abs(a.distanceM - b.distanceM) <= 0.03 * Math.max(a.distanceM, b.distanceM);
        if (isAsLong) expect(forth.at(-1)).toBeCloseTo(b.durationSec - a.durationSec);
      }),
      { seed: 1 },
    );
  });
});

describe('without a counterpart', () => {
  const withBpm = (days, durationSec, bpm) =>
    daysAgo(days, { durationSec, samples: { heartRate: readings(0, durationSec, 5, bpm) } });

  test.each([
    [1550, 130, { headline: 'An easy run', line: '10 s/km slower than similar recent runs, at 22 bpm lower.' }],
    [1450, 170, { headline: 'A hard run', line: '10 s/km faster than similar recent runs, at 18 bpm higher.' }],
    [1450, 152, { headline: '10 s/km faster than similar recent runs', line: 'At the same heart rate.' }],
    [2100, 143, { headline: '2:00/km slower than similar recent runs', line: 'At 9 bpm lower.' }],
  ])('5 km in %d s at %d bpm, among runs of 25:00 at 152', async (durationSec, bpm, expected) => {
    const entries = [withBpm(5, durationSec, bpm), ...[6, 7, 8, 9].map((days) => withBpm(days, 1500, 152))];
    const { app } = await install(entries, OPTIONS);
    expect(peersOf(app, entries[0])).toEqual(expected);
  });

  test('a climb of 1,125 m that beats its peers on the level is faster', async () => {
    const climb = (days, secPerKm, grade) => {
      const parts = [[7500, 7.5 * secPerKm]];
      const route = trackOver(parts, (atM) => atM * grade).map(([atSec, north, , height]) => [
        atSec,
        north,
        days,
        height,
      ]);
      return daysAgo(days, { ...legs(...parts).fields, route });
    };
    const entries = [climb(5, 620, 0.15), ...[6, 7, 8, 9].map((days) => climb(days, 430, 0.025))];
    const { app } = await install(entries, OPTIONS);
    expect(peersOf(app, entries[0])).toEqual({
      headline: expect.stringMatching(/faster than/),
      line: 'That allows for hills.',
    });
  });

  test('5:10/km with a jump of 900 m, among runs at 5:00, is slower', async () => {
    const jumped = daysAgo(5, legs([5000, 1550], [903, 1], [5000, 1550]).fields);
    const { app } = await install([jumped, ...[6, 7, 8, 9].map((days) => daysAgo(days, even(10_000, 3000)))], OPTIONS);
    expect(peersOf(app, jumped).headline).toBe('10 s/km slower than similar recent runs');
    expect((await openRun(app, jumped)).hasTellingJumps).toBe(true);
  });
});

test('a run makes one claim, and none that locked runs could undo', async () => {
  const entries = [onLoop(1, 290), daysAgo(2, { distanceM: 9000, durationSec: 3000 }), daysAgo(3, even(5000, 1200))];
  const earlier = Array.from({ length: 20 }, (_, age) => onLoop(4 + age, 300 + age));
  const { app } = await install([...entries, ...earlier], { inMemory: true });
  const claims = () =>
    [...entries.map((entry) => runOf(app, entry)), app.runs.visible.at(-1)].map((run) => {
      const claim = app.comparisons.claimOf(run);
      return claim && formatClaim(claim, app.coverage.whole);
    });
  expect(claims()).toEqual([
    'Fastest on Route 1 of your latest 20',
    'Longest of your latest 20',
    'Best 1 km, mile and 5 km of your latest 20',
    null,
  ]);
  await app.unlock.buy();
  await app.idle();
  expect(claims()).toEqual([
    'Fastest of 21 on Route 1',
    'Your longest run',
    'Best 1 km, mile and 5 km',
    'Your first run',
  ]);
});

test.each([
  [
    [
      [30_000, 9000],
      [12_195, 4268],
    ],
    'Halfway in 1:45:29. The fade began at 30 km.',
  ],
  [
    [...[283, 280, 288, 302, 303, 314, 321, 336].map((secPerKm) => [5000, 5 * secPerKm]), [1000, 340], [1195, 330]],
    'Halfway in 1:41:38. The fade began at 15 km.',
  ],
  [
    [
      [38_000, 11_400],
      [1000, 500],
      [3195, 958],
    ],
    'Halfway in 1:45:29.',
  ],
  [
    [
      [20_000, 6000],
      [2000, 800],
      [20_195, 6058],
    ],
    'Halfway in 1:47:19.',
  ],
])('a marathon’s splits go by five, with its halfway time and only a lasting fade', async (parts, line) => {
  const entry = daysAgo(5, legs(...parts).fields);
  const detail = await openRun((await install([entry], OPTIONS)).app, entry);
  expect(
    splitColumns(detail.splitGroups, 'km')
      .map(({ name }) => name)
      .join(),
  ).toBe('5,10,15,20,25,30,35,40,42.2');
  expect(pacingAnswer(detail.halves, detail.milestones, 'km').line).toBe(line);
});
