import { createHealthKitAdapter } from '../../src/modules/device/health/healthKitAdapter';
import { READ_TYPES } from '../../src/modules/device/health/healthKitTypes';
import { readings, spans } from '../support/builders';
import { countedIds, newPhone, returnToApp, settle, splitTimes } from '../support/phone';
import { DISTANCE, EVENT, health, HEART_RATE, resetHealth, TRACK, UUID, WORKOUT } from './nativeHealth';
import { launchWith } from './support';

// The library's own JavaScript, over native objects in the shapes of its Swift source.

jest.mock('react-native-nitro-modules', () => ({ NitroModules: jest.requireActual('./nativeHealth').NitroModules }));

const healthKit = jest.requireActual('@kingstinct/react-native-healthkit');

beforeEach(resetHealth);

async function openRun(app) {
  const detail = app.openRun(UUID);
  await detail.load();
  return detail;
}

async function open() {
  const phone = newPhone([]);
  const app = await launchWith(phone, { healthKit });
  return { phone, app, detail: await openRun(app) };
}

const lapLengths = (detail) => detail.laps.map(({ distanceM }) => Math.round(distanceM));

/** 2 km at 4:00, 1 km at 5:00 and 2 km at 6:00, without a pause, steps or a track. */
const fadingRun = (fields) =>
  Object.assign(health, {
    elapsedSec: 1500,
    events: undefined,
    activities: [[0, 1500]],
    route: [],
    samples: {
      [DISTANCE]: [...spans(0, 480, 3, 12.5), ...spans(480, 780, 3, 10), ...spans(780, 1500, 3, 25 / 3)],
      [HEART_RATE]: readings(0, 1500, 5, (atSec) => (atSec < 780 ? 170 : 145)),
    },
    ...fields,
  });

test('a run is read with its samples, pause, track, laps and weather, and each native object is let go', async () => {
  const { detail } = await open();
  expect(detail.run.recording).toMatchObject({
    sourceName: 'Apple Watch',
    startMinute: 16 * 60,
    temperatureC: 7.4,
    elevationGainM: 120,
  });
  expect([splitTimes(detail), detail.avgHr, lapLengths(detail)]).toEqual([
    [300, 300, 300, 300, 300],
    150,
    [1500, 3500],
  ]);
  expect(detail.run.summary.climbM).toBeCloseTo(120, 0);
  expect([health.live.size, health.requests.map(Object.keys)]).toEqual([0, [['toRead']]]);
});

test('Health’s notice of a change brings a new run, and the watching ends with the app', async () => {
  health.isSaved = false;
  const app = await launchWith(newPhone([]), { healthKit });
  health.isSaved = true;
  health.observers.get(WORKOUT)({ typeIdentifier: WORKOUT });
  await settle(app);
  expect(countedIds(app)).toEqual([UUID]);
  await app.stop();
  expect(health.observers.size).toBe(0);
});

describe('a refused kind of data', () => {
  test('denied workouts read as none and as no failure, and come once allowed', async () => {
    health.denied.add(WORKOUT);
    const phone = newPhone([]);
    const app = await launchWith(phone, { healthKit });
    expect([app.stage, countedIds(app), app.sync.failure]).toEqual(['ready', [], null]);
    health.denied.clear();
    await returnToApp(phone, app);
    expect(countedIds(app)).toEqual([UUID]);
  });

  test('a run keeps its splits without heart rate and track, and gains both once allowed', async () => {
    health.denied.add(HEART_RATE).add(TRACK);
    const { phone, app, detail } = await open();
    expect([splitTimes(detail), detail.avgHr, detail.outline]).toEqual([[300, 300, 300, 300, 300], null, null]);
    expect(app.sync.hiddenKinds).toEqual(expect.arrayContaining(['heartRate', 'track']));
    expect([app.sync.failure, app.coverage.failure]).toEqual([null, null]);
    health.denied.clear();
    await returnToApp(phone, app);
    const allowed = await openRun(app);
    expect([allowed.avgHr, allowed.outline]).toEqual([150, expect.anything()]);
  });

  test('a run without splits points to access where distance is denied', async () => {
    fadingRun({ denied: new Set([DISTANCE]) });
    const { detail } = await open();
    expect([detail.run.distanceM, splitTimes(detail), detail.mayLackAccess]).toEqual([5000, undefined, true]);
  });

  test('a type that was never asked for fails by itself, and not as a locked phone', async () => {
    health.asked = new Set(READ_TYPES.runs.filter((type) => type !== HEART_RATE));
    const adapter = createHealthKitAdapter(healthKit, newPhone([]).clock);
    const read = (kind) => adapter.withWorkout(UUID, (reader) => reader.ownSamples(kind, 0));
    await expect(read('heartRate')).rejects.toMatchObject({
      failure: 'health',
      message: expect.stringContaining('Code=5'),
    });
    const [{ series }] = await read('distance');
    expect([series.value.length, await adapter.needsPrompt('runs'), health.live.size]).toEqual([500, true, 0]);
  });

  test('runs are read while the daily types were never asked for, and those follow their prompt', async () => {
    health.asked = new Set(READ_TYPES.runs);
    const { app, detail } = await open();
    const restingHr = () => app.daily.recordedOf('restingHr').map(({ value }) => value);
    expect([detail.avgHr, health.requests]).toEqual([150, []]);
    expect([app.daily.needsPrompt, app.daily.failure, restingHr()]).toEqual([true, null, []]);
    await app.pipeline.connect();
    await settle(app);
    expect([app.daily.needsPrompt, restingHr()]).toEqual([false, [48]]);
  });
});

describe('long samples', () => {
  const LONG = { [DISTANCE]: [[0, 1500, 5000]], [HEART_RATE]: [[0, 1500, 158]] };

  test('that Health has condensed are read by the minute', async () => {
    fadingRun({ condensed: LONG });
    const { detail } = await open();
    expect([detail.analysis.curve.basis, splitTimes(detail)]).toEqual(['minutes', [240, 240, 300, 360, 360]]);
    expect(detail.splits.splits.map(({ medianHr }) => medianHr)).toEqual([170, 170, 170, 145, 145]);
    expect(health.live.size).toBe(0);
  });

  test('that were saved as such give no splits, as their minutes are only shared out', async () => {
    fadingRun({ samples: LONG });
    const { app, detail } = await open();
    expect([detail.run.distanceM, splitTimes(detail), app.coverage.failure]).toEqual([5000, undefined, null]);
  });
});

describe('lap events', () => {
  const laps = (...intervals) => intervals.map((interval) => [EVENT.lap, ...interval]);

  test.each([
    ['with a duration', laps([0, 360], [360, 780], [780, 1500])],
    ['with a duration, which leave out the start and the end', laps([360, 780])],
    ['without one', laps([360, 360], [780, 780])],
  ])('%s cut the run, and the watch’s segments do not', async (_, events) => {
    fadingRun({ events: [[EVENT.segment, 0, 240], ...events] });
    const { detail } = await open();
    expect([detail.laps.map(({ durationSec }) => durationSec), lapLengths(detail)]).toEqual([
      [360, 420, 720],
      [1500, 1500, 2000],
    ]);
  });

  test('a lap that lasts over a pause counts only its running', async () => {
    health.activities = [];
    health.events.push(...laps([0, 450], [450, 1170], [1170, 1620]));
    const { detail } = await open();
    expect([detail.laps.map(({ durationSec }) => durationSec), lapLengths(detail)]).toEqual([
      [450, 600, 450],
      [1500, 2000, 1500],
    ]);
  });
});
