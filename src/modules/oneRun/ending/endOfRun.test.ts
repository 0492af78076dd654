import * as fc from 'fast-check';
import { pick } from 'ramda';
import { condense } from '../../../../history/condense';
import { northward, readings, run, spans } from '../../../../tests/support/builders';
import { figuresOf, only } from '../../../../tests/support/corrections';
import { install, openOnly, splitTimes } from '../../../../tests/support/phone';
import { CUT_TAILS, drive, rest, times, walk, withTail } from '../../../../history/tails';
import { formatCut } from '../../format/standing';

const WITNESSES = {
  'steps and heart rate': ['distance', 'heartRate', 'steps'],
  'heart rate': ['distance', 'heartRate'],
  steps: ['distance', 'steps'],
};

/** 10 km in 50:00 at 150 bpm. */
function tenKm(kinds = WITNESSES['steps and heart rate'], fields = {}) {
  const samples = {
    distance: spans(0, 3000, 5, 50 / 3),
    heartRate: readings(0, 3000, 5, 150),
    steps: spans(0, 3000, 5, 14),
  };
  return run({ distanceM: 10_000, durationSec: 3000, samples: pick(kinds, samples), ...fields });
}

const running = (sec, fields = {}) => ({ sec, speed: 10 / 3, bpm: 150, spm: 168, ...fields });

const KEPT_TAILS = {
  'a walk of 15 minutes': [walk(900)],
  '4 minutes at rest': [rest(240)],
  'strides with rests between': times(6, running(20, { speed: 6, bpm: 160, spm: 200 }), { ...rest(70), bpm: 120 }),
  'a stand, and strides with stands between': [
    rest(330),
    ...times(6, running(20, { speed: 5, bpm: 125, spm: 190 }), rest(80)),
  ],
  'a sprint': [running(40, { speed: 7.2, bpm: 175, spm: 210 })],
  'a fast last 2 km': [running(420, { speed: 4.8 })],
  '10 minutes in which the distance stops': [running(600, { speed: 0 })],
  'stairs at 160 bpm': [running(600, { speed: 0.4, bpm: 160, spm: 90 })],
  'a stand of 10 minutes, and more running': [rest(600), running(120)],
  'a ride, and more running': [drive(300), running(600)],
  '20 minutes with a dying strap, and the phone in a bag': [running(1200, { bpm: 62, spm: 0 })],
  'a stand, and 10 minutes with a dying strap': [rest(360), running(600, { bpm: 62, spm: 0 })],
  '10 minutes without any data': [{ sec: 600, speed: 0 }],
};

async function cutOf(entry) {
  const { app } = await install([entry], { inMemory: true });
  return only(app).summary.part?.cut ?? null;
}

describe.each(Object.entries(WITNESSES))('10 km in 50:00, with %s', (_, kinds) => {
  // Without a sample of any kind, a rest is a stretch with no data.
  const route = kinds.includes('heartRate') ? [] : northward(0, 3000, 10 / 3);

  test.each(Object.entries(CUT_TAILS))('loses %s, and has no best from it', async (_, legs) => {
    const { app, detail } = await openOnly(withTail(tenKm(kinds, { route }), legs));
    expect(figuresOf(app.overview.totals)).toEqual([10_000, 3000]);
    expect([splitTimes(detail), detail.session]).toEqual([Array(10).fill(300), null]);
    expect([detail.avgHr, Math.round(app.bests.rankings['1k'][0].durationSec)]).toEqual([
      route.length ? null : 150,
      300,
    ]);
  });

  test.each(Object.entries(KEPT_TAILS))('keeps %s', async (_, legs) => {
    expect(await cutOf(withTail(tenKm(kinds), legs))).toBeNull();
  });
});

describe('with its track alone', () => {
  const tracked = () => tenKm([], { route: northward(0, 3000, 10 / 3) });

  test.each(['15 minutes at rest', 'a drive in traffic', 'cycling home for 5.4 km'])('it loses %s', async (name) => {
    const { app } = await install([withTail(tracked(), CUT_TAILS[name])]);
    expect(figuresOf(only(app))).toEqual([10_000, 3000]);
  });

  test.each(['strides with rests between', 'a fast last 2 km', 'a walk of 15 minutes'])('it keeps %s', async (name) => {
    expect(await cutOf(withTail(tracked(), KEPT_TAILS[name]))).toBeNull();
  });
});

test('a drive in traffic goes whenever it begins, also with no witness but the distance', async () => {
  for (const extraSec of [5, 10, 15, 20, 25]) {
    const entry = withTail(tenKm(['distance']), [running(extraSec), ...CUT_TAILS['a drive in traffic']]);
    expect((await cutOf(entry)).durationSec).toBe(1080);
  }
});

test('a walk, a sprint or stairs stay when a rest follows them', async () => {
  for (const name of ['a walk of 15 minutes', 'a sprint', 'stairs at 160 bpm']) {
    const entry = withTail(tenKm(WITNESSES['heart rate']), [...KEPT_TAILS[name], rest(900)]);
    expect([name, (await cutOf(entry)).durationSec]).toEqual([name, expect.closeTo(900, -1.5)]);
  }
});

test('a descent at a low heart rate is no ride, nor is a heart rate that was locked onto the cadence a yardstick', async () => {
  const climb = { distance: spans(0, 3000, 5, 7), heartRate: readings(0, 3000, 5, 160) };
  const uphill = run({ distanceM: 4200, durationSec: 3000, samples: climb });
  const locked = tenKm([], { samples: { distance: spans(0, 3000, 5, 50 / 3), heartRate: readings(0, 3000, 5, 180) } });
  expect([
    await cutOf(withTail(uphill, [running(900, { speed: 3.6, bpm: 125 })])),
    await cutOf(withTail(locked, [running(900, { speed: 3.8, bpm: 145 })])),
  ]).toEqual([null, null]);
});

test('a total that leaves the drive out stays as it is', async () => {
  const entry = withTail(tenKm(), [drive(600)]);
  const { app } = await install([{ ...entry, workout: { ...entry.workout, distanceM: 10_000 } }]);
  expect(figuresOf(only(app))).toEqual([10_000, 3000]);
});

test('a run that Health has condensed loses its ride too', async () => {
  const { app } = await install([condense(withTail(tenKm(), CUT_TAILS['cycling home for 5.4 km']))]);
  expect(figuresOf(only(app))).toEqual([expect.closeTo(10_000, -2.5), expect.closeTo(3000, -2)]);
});

test('the run says what was cut', async () => {
  const said = async (legs) => formatCut(await cutOf(withTail(tenKm(), legs))).replaceAll('\u00a0', ' ');
  expect([await said([rest(900)]), await said([rest(600), drive(600)])]).toEqual([
    'Cut from the end: 15 min after you had stopped.',
    'Cut from the end: a ride or a drive, 20 min in all.',
  ]);
});

test('property: whenever the run ends, and however slowly the heart recovers, it is found to half a minute', () =>
  fc.assert(
    fc.asyncProperty(
      fc.record({
        kinds: fc.constantFrom(WITNESSES['steps and heart rate'], WITNESSES['heart rate']),
        extraSec: fc.integer({ min: 0, max: 6 }).map((steps) => steps * 5),
        legs: fc.constantFrom(...Object.values(CUT_TAILS)),
        recoverySec: fc.integer({ min: 0, max: 120 }),
      }),
      async ({ kinds, extraSec, legs, recoverySec }) => {
        const entry = withTail(withTail(tenKm(kinds), [running(extraSec)]), legs, { recoverySec });
        const { app } = await install([entry], { inMemory: true });
        expect(Math.abs(only(app).durationSec - 3000 - extraSec)).toBeLessThanOrEqual(30);
      },
    ),
  ));
