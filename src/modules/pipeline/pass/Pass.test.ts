import { autorun } from 'mobx';
import { statSync } from 'node:fs';
import { condense } from '../../../../history/condense';
import {
  dailyRuns,
  DAY,
  daysAgo,
  HOUR,
  idOf,
  legs,
  northward,
  NOW,
  readings,
  run,
  SESSION,
  spans,
  withSamples,
} from '../../../../tests/support/builders';
import { LOCKED, mayLog } from '../../../../tests/support/log';
import {
  cachePath,
  createApp,
  failReads,
  gate,
  install,
  launch,
  newPhone,
  nextTick,
  openOnly,
  openRun,
  outwaitArrivals,
  queryCount,
  relaunch,
  resync,
  returnToApp,
  runOf,
  settle,
  splitTimes,
  summariesOf,
  watchWrites,
  zoneTimes,
} from '../../../../tests/support/phone';

const FINE = {
  distance: [...spans(0, 750, 3, 8), ...spans(750, 1500, 3, 12)],
  heartRate: readings(0, 1500, 5, (atSec) => (atSec < 750 ? 130 : 170)),
  steps: spans(0, 1500, 10, 30),
  power: readings(0, 1500, 5, 250),
  strideLength: readings(0, 1500, 5, 1.25),
  groundContactTime: readings(0, 1500, 5, 240),
};
const TRACK = northward(0, 1500, 10 / 3);
const FINE_SPLITS = [375, 375, 250, 250, 250];

const oldRuns = (count, fields = { samples: FINE, route: TRACK }) => dailyRuns(count + 5, () => fields).slice(5);
const summarisedCount = (app) => app.runs.visible.filter((run) => run.summary?.effortBasis).length;

async function installWithZones(entries, options) {
  const installed = await install(entries, options);
  await installed.app.settings.setMaxHr('200');
  return installed;
}

describe('the pass', () => {
  test('goes newest first and with progress, while Overview is already complete', async () => {
    const entries = oldRuns(4);
    const phone = newPhone([...entries].reverse());
    const slowTracks = gate();
    const readIds = [];
    phone.health.beforeQuery = (query, uuid) =>
      query === 'route' ? readIds.push(uuid) && slowTracks.opened : undefined;
    const app = createApp(phone);
    const progress = [];
    autorun(() =>
      progress.push(app.summaries.progress && `${app.summaries.progress.done}/${app.summaries.progress.total}`),
    );
    await app.start();
    await app.pipeline.connect();
    expect([app.stage, app.overview.totals.runs, app.coverage.isComplete]).toEqual(['ready', 4, false]);
    slowTracks.open();
    await settle(app);
    expect([readIds, app.coverage.isComplete]).toEqual([entries.map(idOf), true]);
    expect(progress).toEqual([null, '0/4', '1/4', '2/4', null]);
  });

  test('resumes after an interruption, reading nothing twice', async () => {
    mayLog(LOCKED);
    const phone = newPhone(oldRuns(6));
    phone.health.beforeQuery = () => void (phone.health.locked = phone.health.queries.samples >= 8);
    const first = await launch(phone);
    expect([first.coverage.failure, first.summaries.progress, first.coverage.isComplete]).toEqual([
      'locked',
      null,
      false,
    ]);

    Object.assign(phone.health, { locked: false, beforeQuery: null });
    const app = await relaunch(phone, first);
    // Three kinds of each run, and the one query that failed.
    expect([app.coverage.failure, summarisedCount(app), phone.health.queries.samples]).toEqual([null, 6, 6 * 3 + 1]);
  });

  test('shows its results at the next launch, whether or not Health answers', async () => {
    mayLog(/broken/);
    const { phone, app: first } = await installWithZones(oldRuns(2));
    jest.spyOn(phone.health.library, 'getRequestStatusForAuthorization').mockRejectedValue(new Error('broken'));
    const app = await relaunch(phone, first);
    expect([app.sync.failure, zoneTimes(app)[2]]).toEqual(['health', 2 * 750]);
  });

  test.each([
    ['fails', 'health', () => Promise.reject(new Error('broken'))],
    ['never answers', 'timeout', (phone) => new Promise(() => setTimeout(() => phone.letTimePass(30_000)))],
  ])('goes past a run whose read %s, says so, and tries it again in the next launch', async (_, failure, answer) => {
    mayLog(/broken/, /No answer/);
    const entries = oldRuns(3);
    const phone = newPhone(entries);
    phone.health.beforeQuery = (query, uuid) =>
      query === 'samples' && uuid === idOf(entries[0]) ? answer(phone) : undefined;
    const app = await launch(phone);
    expect([app.coverage.failure, entries.map((entry) => runOf(app, entry).summary?.avgHr ?? null)]).toEqual([
      failure,
      [null, 150, 150],
    ]);
    phone.health.beforeQuery = null;
    await returnToApp(phone, app);
    expect([app.coverage.failure, app.coverage.isComplete]).toEqual([failure, true]);
    const next = await relaunch(phone, app);
    expect([next.coverage.failure, summarisedCount(next)]).toEqual([null, 3]);
  });

  test('stops on a full disk, and each foreground tries only one run', async () => {
    mayLog(/disk is full/);
    const phone = newPhone(oldRuns(9));
    phone.sqlite.beforeStatement = (sql) => {
      if (sql.includes('INTO details')) throw new Error('database or disk is full');
    };
    const app = await launch(phone);
    await returnToApp(phone, app);
    expect([app.coverage.failure, phone.health.queries.route]).toEqual(['storage', 2]);
  });

  test('asks nothing more about runs that lack heart rate, a track, or everything, once those can no longer arrive', async () => {
    const lacking = [...oldRuns(9, {}), ...[30, 31].map((days) => daysAgo(days, { userEntered: true }))];
    const { phone, app: first } = await install([...lacking, daysAgo(40, { samples: FINE, route: TRACK })]);
    await outwaitArrivals(phone, first);
    const asked = [];
    phone.health.beforeQuery = (query, uuid) => void (uuid && asked.push(query));
    const writes = watchWrites(phone);
    await returnToApp(phone, await relaunch(phone, first));
    expect([asked, writes]).toEqual([[], []]);
  });

  test.each(['heartRate', 'route', 'steps', 'power'])('reads %s, and only that, once it is allowed', async (kind) => {
    const entries = oldRuns(3);
    const phone = newPhone(entries);
    phone.health.denied.add(kind);
    const app = await launch(phone);
    const before = { ...phone.health.queries };
    phone.health.denied.clear();
    await returnToApp(phone, app);
    expect(summariesOf(app)).toEqual(summariesOf((await install(entries)).app));
    const { samples, route } = phone.health.queries;
    expect(samples - before.samples + route - before.route).toBe(kind === 'power' ? 0 : 3);
  });

  test('lets a new sync cut in, so that a fresh run does not wait for old ones', async () => {
    const entries = oldRuns(15);
    const phone = newPhone(entries);
    const fresh = run({ start: NOW + 1000, samples: FINE, route: TRACK });
    const readIds = [];
    phone.health.beforeQuery = (query, uuid) => {
      if (query === 'route' && readIds.push(uuid) === 5) phone.health.add(fresh);
    };
    await launch(phone);
    expect(readIds).toEqual([...entries.slice(0, 5), fresh, ...entries.slice(5)].map(idOf));
  });

  test.each([
    ['is opened', (app, entry) => openRun(app, entry)],
    ['is tried again by the runner', (app) => app.pipeline.retry()],
  ])('reads a run that has failed once it %s', async (_, cause) => {
    const entries = oldRuns(2);
    const phone = newPhone(entries);
    failReads(phone, 'route', entries[0]);
    const app = await launch(phone);
    phone.health.beforeQuery = null;
    await cause(app, entries[0]);
    await settle(app);
    expect([app.coverage.failure, runOf(app, entries[0]).summary.signature]).toEqual([null, expect.anything()]);
  });

  test('blames no run for launches in which Health does not answer at all', async () => {
    mayLog(/broken/);
    const { phone, app: first } = await install(oldRuns(23));
    phone.appStore.pay();
    await first.stop();
    phone.health.beforeQuery = () => Promise.reject(new Error('broken'));
    for (let count = 0; count < 3; count++) await (await launch(phone)).stop();
    phone.health.beforeQuery = null;
    expect(summarisedCount(await launch(phone))).toBe(23);
  });

  test('lets an opened run cut into a batch', async () => {
    const entries = oldRuns(15);
    const phone = newPhone(entries);
    const app = createApp(phone);
    const detail = app.openRun(idOf(entries[14]));
    const readIds = [];
    // The fifth to the eighth share a batch.
    phone.health.beforeQuery = (query, uuid) => {
      if (query !== 'route' || readIds.push(uuid) !== 6) return;
      void detail.load();
      return nextTick();
    };
    await app.start();
    await app.pipeline.connect();
    await settle(app);
    expect(readIds).toEqual([...entries.slice(0, 6), entries[14], ...entries.slice(6, 14)].map(idOf));
    expect(splitTimes(detail)).toEqual(FINE_SPLITS);
  });

  test('reads no track after the app has gone to the background, also within a batch', async () => {
    const phone = newPhone(oldRuns(9));
    phone.health.beforeQuery = (query) => {
      if (query === 'route' && phone.health.queries.route === 6) phone.appState.change('background');
    };
    const app = await launch(phone);
    expect([phone.health.queries.route, summarisedCount(app)]).toEqual([6, 9]);
    await returnToApp(phone, app);
    expect([phone.health.queries.route, app.coverage.isComplete]).toEqual([9, true]);
  });
});

describe('a run is read again', () => {
  const CALM = { ...FINE, heartRate: readings(0, 750, 5, 130) };

  test.each([
    ['at each sync while it is under three days old', 1, (phone, app) => returnToApp(phone, app), true],
    ['at no sync once it is older', 4, (phone, app) => returnToApp(phone, app), false],
    ['when it is opened', 4, (_, app, entry) => openRun(app, entry), true],
    ['on "Resync all"', 4, (_, app) => resync(app), true],
  ])('%s, and readings deleted in Health then leave the zones', async (_, days, cause, isRead) => {
    const entry = daysAgo(days, { samples: FINE });
    const { phone, app } = await installWithZones([entry]);
    phone.health.replace(withSamples(entry, CALM));
    await cause(phone, app, entry);
    expect(zoneTimes(app)).toEqual(isRead ? [0, 0, 775, 0, 0, 0] : [0, 0, 750, 0, 750, 0]);
  });

  test('if it arrived without samples: after an hour, each time that the wait has doubled, and for a week', async () => {
    const { phone, app } = await install([run()]);
    const readAtHours = [];
    for (let hours = 0.5; hours <= 400; hours += 0.5) {
      const before = phone.health.queries.route;
      phone.nowMs = NOW + hours * HOUR;
      await returnToApp(phone, app);
      if (phone.health.queries.route > before) readAtHours.push(hours);
    }
    expect(readAtHours).toEqual([1, 2, 4, 8, 16, 32, 64, 128, 168]);
  });

  test.each([
    ['a new run', 0, false],
    ['an old run', 20, false],
    ['an old run that arrived then', 20, true],
  ])(
    'though the clock was days ahead for one foreground, before the samples of %s came',
    async (_, days, arrivesThen) => {
      const entry = daysAgo(days, { samples: FINE, route: TRACK });
      const { phone, app } = await install(oldRuns(1));
      phone.health.add(withSamples(entry, {}));
      if (!arrivesThen) await returnToApp(phone, app);
      phone.nowMs += (days === 0 ? 4 : 40) * DAY;
      await returnToApp(phone, app);
      phone.nowMs = NOW;
      await returnToApp(phone, app);
      phone.health.replace(entry);
      phone.letTimePass(HOUR);
      await returnToApp(phone, app);
      expect(summarisedCount(app)).toBe(2);
    },
  );

  test('and its summary is renewed when the workout gains laps', async () => {
    const { fields, boundsSec } = legs(...SESSION.map(([metres, sec], leg) => (leg === 1 ? [400, 90] : [metres, sec])));
    const entry = run(fields);
    const { phone, app } = await install([entry]);
    const lapEnds = boundsSec.slice(1).map((sec) => ({ type: 'lap', at: entry.workout.start + sec * 1000 }));
    phone.health.add({ ...entry, workout: { ...entry.workout, events: lapEnds } });
    const reads = phone.health.queries.samples;
    await returnToApp(phone, app);
    expect([runOf(app, entry).summary.session.reps.length, phone.health.queries.samples]).toEqual([6, reads]);
  });

  test('if the first sync found it without a track, and then only for that', async () => {
    const entry = run({ samples: FINE, route: TRACK });
    const { phone, app } = await install([withSamples(entry, FINE), daysAgo(40, { samples: FINE, route: TRACK })]);
    const reads = phone.health.queries.samples;
    phone.health.replace(entry);
    phone.letTimePass(HOUR);
    await returnToApp(phone, app);
    expect([runOf(app, entry).summary.signature, phone.health.queries.samples]).toEqual([expect.anything(), reads]);
  });

  test('when it is opened only once per launch', async () => {
    const entry = run({ samples: FINE, route: TRACK });
    const { phone, app } = await install([entry]);
    const { trends } = app.paceHeart;
    const trend = trends.of('heartRate');
    await openRun(app, entry);
    const queries = queryCount(phone);
    await openRun(app, entry);
    expect(queryCount(phone)).toBe(queries);
    expect(trends.of('heartRate')).toBe(trend);
  });

  test('and takes its own samples over borrowed ones', async () => {
    const entry = run();
    const { phone, app } = await install([entry], { loose: { distance: spans(0, 1500, 1, 10 / 3) } });
    phone.health.replace(withSamples(entry, FINE));
    expect(splitTimes(await openRun(app, entry))).toEqual(FINE_SPLITS);
  });

  test.each([
    ['condensed', (entry) => condense(entry)],
    [
      'cut down to one sample',
      (entry) => withSamples(entry, { distance: [[0, 1500, 5000]], heartRate: [[0, 1500, 150]] }),
    ],
    ['emptied', (entry) => withSamples(entry, {})],
  ])('and stays fine after Health has %s it', async (_, change) => {
    const entry = run({ samples: FINE, route: TRACK });
    const { phone, app } = await install([entry]);
    const before = summariesOf(app);
    phone.health.replace(change(entry));
    const reads = phone.health.queries.samples;
    await resync(app);
    expect(summariesOf(await relaunch(phone, app))).toEqual(before);
    expect(phone.health.queries.samples).toBeGreaterThan(reads);
  });

  test('and gives up a fine first part for the condensed whole', async () => {
    const whole = run({ samples: FINE });
    const { phone, app } = await install([withSamples(whole, { distance: FINE.distance.slice(0, 99) })]);
    phone.health.replace(condense(whole));
    expect((await openRun(app, whole)).splits.basis).toBe('minutes');
  });
});

describe('an opened run', () => {
  test('comes from the database while Health is locked', async () => {
    mayLog(LOCKED);
    const entry = run({ samples: FINE, route: TRACK });
    const { phone, app } = await install([entry]);
    phone.health.locked = true;
    const detail = await openRun(await relaunch(phone, app), entry);
    expect([detail.failure, splitTimes(detail), detail.form]).toEqual([
      null,
      FINE_SPLITS,
      { cadenceSpm: 180, strideLengthM: 1.25, groundContactMs: 240, powerW: 250 },
    ]);
  });

  test('that cannot be read is a failure, not "no splits"', async () => {
    mayLog(LOCKED);
    const entry = run({ samples: FINE });
    const phone = newPhone([entry]);
    phone.health.beforeQuery = (query) => void (phone.health.locked ||= query === 'samples');
    const app = await launch(phone);
    const detail = await openRun(app, entry);
    expect([detail.failure, detail.splits]).toEqual(['locked', null]);
    Object.assign(phone.health, { locked: false, beforeQuery: null });
    await detail.load();
    expect([detail.failure, splitTimes(detail)]).toEqual([null, FINE_SPLITS]);
  });

  test('gets its track only in the foreground, and fills in then', async () => {
    const entry = run({ route: TRACK });
    const phone = newPhone([entry]);
    phone.appState.change('inactive');
    const app = await launch(phone);
    const detail = await openRun(app, entry);
    expect([phone.health.queries.route, detail.splits, detail.failure]).toEqual([0, null, null]);
    await returnToApp(phone, app);
    await detail.load();
    expect(detail.splits.basis).toBe('track');
  });
});

test('a track whose read ended the app twice is skipped, until "Resync all"', async () => {
  // The last two share a batch.
  const entries = oldRuns(4);
  const [sound, fatal] = entries.slice(2);
  const phone = newPhone(entries);
  for (let crashes = 0; crashes < 2; crashes++) {
    const reached = gate();
    // The app never gets past this call, and is never stopped.
    phone.health.beforeQuery = (query, uuid) =>
      query === 'route' && uuid === idOf(fatal) ? new Promise(reached.open) : undefined;
    const doomed = phone.createApp();
    await doomed.start();
    await doomed.pipeline.connect();
    await reached.opened;
  }
  phone.health.beforeQuery = null;
  const app = await launch(phone);
  const detail = await openRun(app, fatal);
  expect([phone.health.queries.route, detail.skippedKinds, splitTimes(detail)]).toEqual([6, ['track'], FINE_SPLITS]);
  expect(runOf(app, sound).summary.signature).not.toBeNull();
  await resync(app);
  expect(runOf(app, fatal).summary.signature).not.toBeNull();
});

describe('size', () => {
  function lasting(durationSec, { distanceSec = 1, heartRateSec = 1, track = [] } = {}) {
    const samples = {
      distance: spans(0, durationSec, distanceSec, (atSec) => distanceSec * (atSec % 400 < 200 ? 2 : 3)),
      heartRate: readings(0, durationSec, heartRateSec, 140),
    };
    return { durationSec, distanceM: durationSec * 2.5, samples, route: track };
  }

  test('a 24-hour run sampled each second opens, and draws no more than a screen has room for', async () => {
    const { detail } = await openOnly(run(lasting(86_400, { track: northward(0, 86_400, 2.5) })));
    expect(splitTimes(detail)).toEqual(Array(216).fill(400));
    expect([detail.outline.stretches[0].length <= 601, detail.profile.steps.length <= 240]).toEqual([true, true]);
  });

  test('a six-day run with a point each second keeps its splits, and says what is left out', async () => {
    const track = Array.from({ length: 518_400 }, (_, atSec) => [atSec, 47 + atSec / 44_478, 8]);
    const { detail } = await openOnly(run(lasting(518_400, { distanceSec: 20, heartRateSec: 2, track })));
    expect([splitTimes(detail), detail.skippedKinds, detail.avgHr]).toEqual([
      Array(1296).fill(400),
      ['track', 'heartRate'],
      140,
    ]);
  });

  test('after a million samples the pass goes on by the minute; opening a run, or a later launch, reads in full', async () => {
    const fields = lasting(72_000);
    const entries = oldRuns(10, fields);
    const { phone, app } = await install(entries);
    const basesIn = (stores) => entries.map((entry) => runOf(stores, entry).summary.effortBasis[0]).join('');
    expect([basesIn(app), app.coverage.isComplete]).toEqual(['sssssssmmm', true]);
    await returnToApp(phone, app);
    await openRun(app, entries[8]);
    expect(basesIn(app)).toBe('sssssssmsm');
    const reads = phone.health.queries.samples;
    expect(basesIn(await relaunch(phone, app))).toBe('ssssssssss');
    expect(phone.health.queries.samples - reads).toBe(2 * 2);
  });
});

test('the pass leaves no write-ahead log for the next launch to read', async () => {
  const { app, phone } = await install(oldRuns(3));
  expect(summarisedCount(app)).toBe(3);
  expect(statSync(`${cachePath(phone)}-wal`).size).toBe(0);
});
