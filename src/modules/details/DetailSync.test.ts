import { autorun } from 'mobx';
import {
  dailyRuns,
  DAY,
  idOf,
  northward,
  NOW,
  readings,
  run,
  spans,
  START,
  withSamples,
} from '../../../tests/support/builders';
import {
  createApp,
  gate,
  install,
  launch,
  newPhone,
  nextTick,
  openOnly,
  openRun,
  relaunch,
  returnToApp,
  settle,
  splitTimes,
} from '../../../tests/support/phone';
import { MAX_SAMPLES } from '../samples/limits';

const FINE = {
  distance: [...spans(0, 750, 3, 8), ...spans(750, 1500, 3, 12)],
  heartRate: readings(0, 1500, 5, (atSec) => (atSec < 750 ? 130 : 170)),
  steps: spans(0, 1500, 10, 30),
  power: readings(0, 1500, 5, 250),
  strideLength: readings(0, 1500, 5, 1.25),
  groundContactTime: readings(0, 1500, 5, 240),
};
const CONDENSED = { distance: [[0, 1500, 5000]], heartRate: [[0, 1500, 150]], steps: [[0, 1500, 4500]] };
const ROUTE = northward(0, 1500, 10 / 3);
const FINE_SPLITS = [375, 375, 250, 250, 250];

const oldRuns = (count) => dailyRuns(count + 5, () => ({ samples: FINE })).slice(5);
const zonesSec = (app) => app.heartRate.zones.map(({ timeSec }) => timeSec);

describe('heart rate fills in', () => {
  test('newest first and with progress, while Overview is already complete', async () => {
    const entries = oldRuns(4);
    const phone = newPhone([...entries].reverse());
    const slowSamples = gate();
    const readIds = [];
    phone.health.beforeQuery = (query) => {
      if (query === 'samples') readIds.push(...[...phone.health.liveProxies].map(({ uuid }) => uuid));
      return query === 'samples' ? slowSamples.opened : undefined;
    };
    const app = createApp(phone);
    const progress = [];
    autorun(() =>
      progress.push(app.heartRate.progress && `${app.heartRate.progress.done}/${app.heartRate.progress.total}`),
    );
    await app.start();
    await app.sync.connect();
    expect([app.stage, app.overview.totals.runs]).toEqual(['ready', 4]);
    slowSamples.open();
    await settle(app);
    expect(readIds).toEqual(entries.map(idOf));
    expect(progress).toEqual([null, '0/4', '1/4', '2/4', '3/4', null]);
  });

  test('and resumes after an interruption, reading no run twice', async () => {
    const phone = newPhone(oldRuns(6));
    phone.health.beforeQuery = () => void (phone.health.locked = phone.health.queries.samples >= 3);
    const first = await launch(phone);
    await first.settings.setMaxHr('200');
    expect([first.heartRate.failure, first.heartRate.progress, zonesSec(first)[2]]).toEqual(['locked', null, 2 * 750]);

    Object.assign(phone.health, { locked: false, beforeQuery: null });
    const app = await relaunch(phone, first);
    expect([app.heartRate.failure, zonesSec(app)[2], phone.health.queries.samples]).toEqual([null, 6 * 750, 3 + 4]);
  });

  test('and shows at the next launch, whether or not Health answers', async () => {
    const { phone, app: first } = await install(oldRuns(2));
    await first.settings.setMaxHr('200');
    jest.spyOn(phone.health.library, 'getRequestStatusForAuthorization').mockRejectedValue(new Error('broken'));
    const app = await relaunch(phone, first);
    expect([app.sync.failure, zonesSec(app)[2]]).toEqual(['health', 2 * 750]);
  });

  test('past a run that cannot be read', async () => {
    const phone = newPhone(oldRuns(3));
    phone.health.beforeQuery = (query) =>
      query === 'samples' && phone.health.queries.samples === 1 ? Promise.reject(new Error('broken')) : undefined;
    const app = await launch(phone);
    await app.settings.setMaxHr('200');
    expect([app.heartRate.failure, zonesSec(app)[2]]).toEqual(['health', 2 * 750]);
  });

  test('when it is allowed later, at the cost of one query while it is not', async () => {
    const phone = newPhone(oldRuns(3));
    phone.health.denied.add('heartRate');
    const app = await launch(phone);
    const reads = phone.health.queries.samples;
    await returnToApp(phone, app);
    expect([app.heartRate.trend, phone.health.queries.samples - reads]).toEqual([null, 1]);
    phone.health.denied.clear();
    await returnToApp(phone, app);
    expect(app.heartRate.trend.points.map(({ value }) => value)).toEqual([150, 150, 150]);
  });

  test('and lets a run be opened before its end', async () => {
    const entries = oldRuns(15);
    const phone = newPhone(entries);
    phone.health.beforeQuery = nextTick;
    const app = createApp(phone);
    await app.start();
    await app.sync.connect();
    expect(splitTimes(await openRun(app, entries[14]))).toEqual(FINE_SPLITS);
    expect(app.heartRate.progress.done).toBeLessThan(5);
  });
});

describe('a run’s detail', () => {
  test('is read when first opened, then comes from the database, also while Health is locked', async () => {
    const entry = run({ samples: FINE, route: ROUTE });
    const { phone, app } = await install([entry]);
    expect(phone.health.queries).toMatchObject({ samples: 1, route: 0 });
    await openRun(app, entry);
    // Distance and steps: heart rate is stored already, and the form figures have statistics.
    expect(phone.health.queries).toMatchObject({ samples: 3, route: 1 });

    phone.health.locked = true;
    const detail = await openRun(await relaunch(phone, app), entry);
    expect([detail.failure, splitTimes(detail), detail.form]).toEqual([
      null,
      FINE_SPLITS,
      { cadenceSpm: 180, strideLengthM: 1.25, groundContactMs: 240, powerW: 250 },
    ]);
    expect(phone.health.queries).toMatchObject({ samples: 3, route: 1 });
  });

  test('leaves the heart rate charts alone when it brings no new heart rate', async () => {
    const entry = run({ samples: FINE });
    const { app } = await install([entry]);
    const { trend } = app.heartRate;
    await openRun(app, entry);
    expect(app.heartRate.trend).toBe(trend);
  });

  test('that cannot be read is a failure, not "no splits"', async () => {
    const entry = run({ samples: FINE });
    const { phone, app } = await install([entry]);
    phone.health.locked = true;
    const detail = await openRun(app, entry);
    expect([detail.failure, detail.splits]).toEqual(['locked', null]);
    phone.health.locked = false;
    await detail.load();
    expect([detail.failure, splitTimes(detail)]).toEqual([null, FINE_SPLITS]);
  });

  test('gets its route only in the foreground', async () => {
    const entry = run({ route: ROUTE });
    const { phone, app } = await install([entry]);
    phone.appState.change('background');
    const detail = await openRun(app, entry);
    expect([phone.health.queries.route, detail.splits]).toEqual([0, null]);
    await returnToApp(phone, app);
    await detail.load();
    expect(detail.outline).not.toBeNull();
  });

  test('is read again where it is missing', async () => {
    const entry = run();
    const { phone, detail } = await openOnly(entry);
    phone.health.replace(withSamples(entry, FINE, ROUTE));
    await detail.load();
    expect([splitTimes(detail), detail.avgHr, detail.form.powerW, detail.outline.stretches.length]).toEqual([
      FINE_SPLITS,
      150,
      250,
      1,
    ]);
  });

  test.each([
    [1, FINE_SPLITS],
    [4, undefined],
  ])('that was read in part at %s days old is completed only if that is under three', async (days, splits) => {
    const entry = run({ start: NOW - days * DAY, samples: { distance: FINE.distance.slice(0, 99) } });
    const { phone, app, detail } = await openOnly(entry);
    phone.health.replace(withSamples(entry, FINE));
    phone.nowMs += 9 * DAY;
    await detail.load();
    expect(splitTimes(detail)).toEqual(splits);
    await app.sync.resyncAll();
    await detail.load();
    expect(splitTimes(detail)).toEqual(FINE_SPLITS);
  });

  test('takes its own samples over borrowed ones when they arrive', async () => {
    const entry = run({ start: NOW - DAY });
    const shiftSec = (NOW - DAY - START) / 1000;
    const { phone, detail } = await openOnly(entry, {
      loose: { distance: spans(0, 1500, 1, 10 / 3).map(([from, to, m]) => [from + shiftSec, to + shiftSec, m]) },
    });
    expect(splitTimes(detail)).toEqual(Array(5).fill(300));
    phone.health.replace(withSamples(entry, FINE));
    await detail.load();
    expect(splitTimes(detail)).toEqual(FINE_SPLITS);
  });

  test.each([
    ['condensed', CONDENSED],
    ['emptied', {}],
  ])('stays fine through "Resync all" after Health has %s it', async (_, samples) => {
    const entry = run({ samples: FINE, route: ROUTE });
    const { phone, app } = await install([entry]);
    await app.settings.setMaxHr('200');
    const { splits, outline, form, avgHr } = await openRun(app, entry);
    phone.health.replace(withSamples(entry, samples));
    const reads = phone.health.queries.samples;
    await app.sync.resyncAll();
    const next = await relaunch(phone, app);
    expect(await openRun(next, entry)).toMatchObject({ splits, outline, form, avgHr });
    expect(zonesSec(next)).toEqual([0, 0, 750, 0, 750, 0]);
    expect(phone.health.queries.samples).toBeGreaterThan(reads);
  });
});

describe('size', () => {
  const lasting = (durationSec) => {
    const samples = { distance: spans(0, durationSec, 1, 2.5), heartRate: readings(0, durationSec, 1, 140) };
    return run({ durationSec, distanceM: durationSec * 2.5, samples, route: northward(0, durationSec, 2.5) });
  };

  test('a 24-hour run sampled each second opens', async () => {
    const { detail } = await openOnly(lasting(86_400));
    expect(splitTimes(detail)).toEqual(Array(216).fill(400));
    expect(detail.outline.stretches[0].length).toBeLessThanOrEqual(1501);
  });

  test('past the limit, a run keeps its totals, says why, and is not read again', async () => {
    const { phone, app, detail } = await openOnly(lasting(MAX_SAMPLES + 1));
    expect([detail.splits, detail.avgHr, app.overview.totals.distanceM]).toEqual([
      { reason: 'tooLarge' },
      140,
      500_002.5,
    ]);
    const queries = jest.spyOn(phone.health.library, 'queryQuantitySamples');
    await detail.load();
    expect(queries.mock.calls.filter(([type]) => /Distance|HeartRate/.test(type))).toEqual([]);
  });
});
