import BetterSqlite from 'better-sqlite3';
import { autorun } from 'mobx';
import { cpSync, existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { aperture, omit, sum, without } from 'ramda';
import config from '../../app.json';
import { condense } from '../../history/condense';
import { generateRun } from '../../history/generatedRun';
import { describeTabs } from '../../scripts/buildReport';
import { describeStored } from '../../scripts/describeStored';
import { READ_TYPES } from '../../src/modules/device/health/healthKitTypes';
import { RUNS_FORMAT } from '../../src/modules/storage/cache/format';
import { seriesCodec } from '../../src/modules/storage/cache/packing';
import { DAY, even, HOUR, NOW, run, withSamples } from '../support/builders';
import { APP_STORE, LOCKED, logged, mayLog } from '../support/log';
import {
  addRuns,
  addShoe,
  cachePath,
  countedOf,
  createApp,
  entriesPath,
  inFile,
  launch,
  newPhone,
  openRun,
  settle,
} from '../support/phone';

const RELEASES = join(__dirname, '../releases');
const versions = readdirSync(RELEASES).filter((name) => /^\d/.test(name));

/** The last digits of a sum or a cosine may differ between machines. */
const rounded = (value) =>
  JSON.parse(JSON.stringify(value, (_, item) => (typeof item === 'number' ? Number(item.toFixed(4)) : item)));

/** What the changelog names as changed since a release showed it. */
const WORKED_OUT_ANEW = {
  '0.1.0': ['takeaways'],
  '0.2.0': ['takeaways', 'estimatesSec', 'periods'],
  '0.3.0': ['takeaways', 'estimatesSec', 'periods', 'fitness'],
  '0.4.0': ['takeaways', 'fitness'],
};

const read = (version, name) => JSON.parse(readFileSync(join(RELEASES, version, name), 'utf8'));

/** A phone that holds a copy of what the release stored. */
function phoneOf(version) {
  const phone = newPhone([]);
  cpSync(join(RELEASES, version), phone.databaseDirectory, { recursive: true });
  for (const [key, value] of Object.entries(read(version, 'storage.json'))) phone.stored.set(key, value);
  phone.health.askedTypes = new Set(READ_TYPES.runs);
  phone.appStore.answer = 'unreachable';
  return phone;
}

/** With the Health store that the release had read, as far as its rows tell, and daily figures. */
function phoneWithHealth(version, planOf = () => ({})) {
  const phone = phoneOf(version);
  for (const row of inFile(cachePath(phone), 'SELECT * FROM runs')) {
    const entry = generateRun({
      serial: parseInt(row.id.slice(-12), 16),
      startMs: row.start_ms,
      distanceM: row.distance_m,
      durationSec: row.duration_sec,
      pauseSec: (row.end_ms - row.start_ms) / 1000 - row.duration_sec,
      heartRate: 150,
      ground: 11,
      ...planOf(row),
    });
    const workout = { ...entry.workout, uuid: row.id, source: row.source_name, userEntered: row.user_entered === 1 };
    phone.health.add(row.avg_hr === null ? withSamples({ workout }, {}) : { ...entry, workout });
  }
  for (const kind of ['vo2max', 'restingHr']) phone.health.daily[kind].add(kind, [NOW, NOW, 50, 'Watch']);
  return phone;
}

beforeEach(() => mayLog(APP_STORE));

test('this version’s data is saved', () => {
  expect(versions).toContain(config.expo.version);
});

test.each(versions)('what %s stored opens whole, without help from Health or the App Store', async (version) => {
  mayLog(LOCKED);
  const phone = phoneOf(version);
  phone.health.locked = true;
  const shown = read(version, 'shown.json');
  const app = await launch(phone);
  expect([app.settings.units, app.settings.maxHr, app.unlock.unlocked, app.runs.listedCount]).toEqual([
    'mi',
    188,
    true,
    22,
  ]);
  expect(shown.opened.splits.splits.length).toBeGreaterThan(2);
  expect(rounded(await describeStored(app, shown.opened.id))).toMatchObject(
    rounded(omit(WORKED_OUT_ANEW[version] ?? [], shown)),
  );
});

test.each(['0.1.0', '0.2.0', '0.3.0'])(
  'the upgrade from %s reaches every new figure, unasked and unannounced, and keeps every entry',
  async (version) => {
    const rows = inFile(
      cachePath(phoneOf(version)),
      'SELECT id, start_ms FROM runs WHERE avg_hr AND distance_m > 6000 ORDER BY start_ms',
    );
    const [hilly, withSteps] = rows;
    const phone = phoneWithHealth(version, ({ id }) => ({ temperatureC: 9, isHilly: id === hilly.id }));
    const stepped = phone.health.workouts.find(({ uuid }) => uuid === withSteps.id);
    stepped.activities = aperture(
      2,
      [0, 400, 1000, 1200].map((sec) => stepped.start + sec * 1000),
    );
    phone.notifications.permission = 'allowed';
    const entriesOf = (table) =>
      existsSync(entriesPath(phone)) ? inFile(entriesPath(phone), `SELECT * FROM ${table}`) : [];
    const chosenBefore = entriesOf(
      "run_entries WHERE kind IN ('chosen', 'leftOut', 'assignedRoute', 'race', 'label', 'notIntervals')",
    );
    const [routesBefore, shoesBefore] = ['routes', 'shoes'].map(entriesOf);

    const app = createApp(phone);
    const stages = new Set();
    autorun(() => stages.add(app.stage));
    await app.start();
    await settle(app);

    expect([[...stages], phone.notifications.shown]).toEqual([['launching', 'ready'], []]);
    const some = expect.any(Number);
    expect(describeTabs(app)).toMatchObject({
      yearOutlookM: some,
      suggestedMaxHr: some,
      fitness: { bpm: some, runs: some },
      bests: { mile: { length: 10 } },
      estimatesSec: { '5k': some },
      years: [{ longestRunId: expect.any(String), biggestMonth: expect.any(String) }],
    });
    const { comparisons, review, race, runs } = app;
    const form = app.editRace();
    form.change({ distance: '10 km' });
    await form.submit();
    expect([race.progress.weeklyM, race.estimate.durationSec, app.takeaways.all.length > 1]).toEqual([
      some,
      some,
      true,
    ]);
    expect([review.allRings.ticks.length, runs.visible.some((each) => comparisons.cloudOf(each))]).toEqual([22, true]);
    const withGhost = runs.visible.find((each) => comparisons.likeRunsOf(each)?.sort === 'route');
    expect((await openRun(app, { workout: { uuid: withGhost.id } })).ghost.gap.aheadSec).toHaveLength(101);
    const { labels = [], goalsM = [null, null] } = read(version, 'shown.json');
    expect(runs.visible.map((each) => app.labels.editOf(each)).slice(0, labels.length)).toEqual(labels);
    expect(['week', 'year'].map((unit) => app.goals.distanceOf(unit))).toEqual(goalsM);
    const hillyRun = app.runs.find(hilly.id);
    const { laps } = await openRun(app, { workout: stepped });
    expect([hillyRun.kinds, laps.length]).toEqual([['hilly'], 4]);
    expect([hillyRun.recording.temperatureC, hillyRun.summary.levelDistanceM > hillyRun.distanceM]).toEqual([9, true]);

    expect(without(entriesOf('run_entries'), chosenBefore)).toEqual([]);
    expect([entriesOf('routes').slice(0, routesBefore.length), entriesOf('shoes')]).toMatchObject([
      routesBefore,
      shoesBefore.map(omit(['is_default', 'is_retired'])),
    ]);
    expect(app.shoes.wear.map(({ runCount }) => runCount)).toEqual(
      (read(version, 'shown.json').shoes ?? []).map(({ runCount }) => runCount),
    );
  },
);

describe('the upgrade from 0.1.0', () => {
  test('fills all five tabs, with no onboarding and no notification, and keeps settings and unlock', async () => {
    const phone = phoneWithHealth('0.1.0');
    // A best that 0.1.0 never saw, on a phone that would show it.
    phone.health.add(run({ start: NOW + HOUR, ...even(5000, 1100) }));
    phone.notifications.permission = 'allowed';
    const app = createApp(phone);
    const stages = new Set();
    autorun(() => stages.add(app.stage));
    await app.notifications.setOn(true);
    await app.start();
    await settle(app);

    expect([[...stages], phone.notifications.shown, logged().includes('Damaged')]).toEqual([
      ['launching', 'ready'],
      [],
      false,
    ]);
    expect([app.settings.units, app.settings.maxHr, app.unlock.unlocked, app.coverage.isComplete]).toEqual([
      'mi',
      188,
      true,
      true,
    ]);
    const tabs = describeTabs(app);
    expect([tabs.totals.runs, sum(tabs.weekdayHours.flat()), tabs.bests['5k'][0].timeSec]).toEqual([23, 23, 1100]);
    expect(sum(tabs.zonesSec)).toBeCloseTo(sum(read('0.1.0', 'shown.json').zones.map(({ timeSec }) => timeSec)), 0);
    expect([
      tabs.routes.length > 0,
      app.form.trends.of('power').points.length,
      app.form.trends.of('cadence').points.length,
    ]).toEqual([true, 21, 21]);
    expect(app.runs.visible.filter(({ recording }) => recording.elevationGainM > 0)).toHaveLength(22);
    expect(
      inFile(
        cachePath(phone),
        'SELECT 1 FROM runs WHERE checksum IS NULL UNION SELECT 1 FROM details WHERE checksum IS NULL',
      ),
    ).toEqual([]);
  });

  test('reads again what 0.1.0 stored coarse, and no fine samples', async () => {
    const phone = phoneWithHealth('0.1.0');
    const [{ id, start_ms: startMs, end_ms: endMs }] = inFile(
      cachePath(phone),
      'SELECT * FROM runs WHERE avg_hr ORDER BY start_ms',
    );
    const coarse = seriesCodec.pack({ startMs: [startMs], endMs: [endMs], value: [99] });
    inFile(
      cachePath(phone),
      "UPDATE details SET content = ?, count = 1, average = 99 WHERE run_id = ? AND kind = 'heartRate'",
      coarse,
      id,
    );
    phone.nowMs += 9 * DAY;
    const queries = jest.spyOn(phone.health.library, 'queryQuantitySamples');
    const app = await launch(phone);
    const withSamplesRead = queries.mock.calls
      .filter(([type]) => /HeartRate/.test(type))
      .map(([, { filter }]) => filter.workout?.uuid);
    // The two newest were under three days old when 0.1.0 read them.
    const fineIds = app.runs.visible
      .slice(2)
      .filter((run) => run.avgHr && run.id !== id)
      .map((run) => run.id);
    expect([withSamplesRead.includes(id), fineIds.filter((fineId) => withSamplesRead.includes(fineId))]).toEqual([
      true,
      [],
    ]);
    expect(app.runs.find(id).summary.avgHr).toBeGreaterThan(140);
  });

  test('keeps syncing with the two daily types never asked for, then denied, then allowed', async () => {
    const phone = phoneWithHealth('0.1.0');
    const app = await launch(phone);
    const stateAfterRun = async (hours) => {
      await addRuns(phone, app, run({ start: NOW + hours * HOUR, distanceM: 5000 + hours * 9 }));
      return [
        app.stage,
        app.runs.countedCount,
        app.daily.needsPrompt,
        app.daily.failure,
        app.daily.valuesOf('vo2max').length,
      ];
    };
    expect(await stateAfterRun(1)).toEqual(['ready', 23, true, null, 0]);
    phone.health.denied = new Set(['vo2max', 'restingHr']);
    await app.pipeline.connectDaily();
    expect(await stateAfterRun(2)).toEqual(['ready', 24, false, null, 0]);
    phone.health.denied.clear();
    expect(await stateAfterRun(3)).toEqual(['ready', 25, false, null, 1]);
  });
});

test('the upgrade from 0.2.0 reads again heart rate that was stored coarse, and nothing that was fine', () => {
  const phone = phoneOf('0.2.0');
  const withHr = "SELECT run_id FROM details WHERE kind = 'heartRate' AND count > 100 AND state = 'read'";
  const [{ run_id: id }] = inFile(cachePath(phone), withHr);
  inFile(cachePath(phone), "UPDATE details SET count = 4 WHERE run_id = ? AND kind = 'heartRate'", id);
  new BetterSqlite(cachePath(phone)).exec(RUNS_FORMAT.migrations.slice(2, 5).join(';')).close();
  expect(
    inFile(
      cachePath(phone),
      "SELECT run_id, kind FROM details WHERE state = 'due' AND kind IN ('heartRate', 'distance')",
    ),
  ).toEqual([{ run_id: id, kind: 'heartRate' }]);
});

describe('the entries of 0.3.0', () => {
  async function openWith(script, isPurged = false) {
    mayLog(LOCKED);
    const phone = phoneWithHealth('0.3.0');
    new BetterSqlite(entriesPath(phone)).exec(script).close();
    const shoeIds = new Map(
      inFile(entriesPath(phone), "SELECT * FROM run_entries WHERE kind LIKE '%shoe' ORDER BY kind").map((row) => [
        row.run_id,
        row.value,
      ]),
    );
    if (isPurged) rmSync(cachePath(phone));
    return { app: await launch(phone), shoeIds };
  }

  test.each([false, true])('give every run the shoe that it wore (on a new phone: %s)', async (isPurged) => {
    // One run had none though the default covers its day, and two wear a pair that is retired.
    const { app, shoeIds } = await openWith(
      `INSERT INTO shoes VALUES (2, 'Retired', '2026-01-01', NULL, 0, 0, 1);
       DELETE FROM run_entries WHERE kind = 'defaultShoe' AND run_id = (SELECT min(run_id) FROM run_entries WHERE kind = 'defaultShoe');
       INSERT OR REPLACE INTO run_entries SELECT 'defaultShoe', run_id, 2 FROM run_entries WHERE kind = 'arrival' ORDER BY run_id DESC LIMIT 2`,
      isPurged,
    );
    const worn = countedOf(app).map((each) => app.shoes.of(each)?.id);
    expect([worn, new Set(worn)]).toEqual([
      countedOf(app).map(({ id }) => shoeIds.get(id)),
      new Set([1, 2, undefined]),
    ]);
  });

  test('leave the default’s runs to the timeline', async () => {
    const { app } = await openWith('');
    await addShoe(app, { name: 'New', startDay: '2026-06-01', isDefault: true });
    expect(app.shoes.wear.map(({ runCount }) => runCount)).toEqual([10, 0]);
  });

  test('tell two routes of one name apart', async () => {
    const { app } = await openWith("UPDATE routes SET name = 'Park', merged_into = NULL WHERE number <= 2");
    expect([1, 2].map((number) => app.routes.find(number).name)).toEqual(['Park', 'Park (Route 2)']);
  });
});

test('the upgrade from 0.2.0 reads tracks and workouts again, and keeps fine samples that Health has since condensed', async () => {
  const phone = phoneOf('0.2.0');
  const { opened } = read('0.2.0', 'shown.json');
  const [row] = inFile(cachePath(phone), 'SELECT * FROM runs WHERE id = ?', opened.id);
  const plan = {
    startMs: row.start_ms,
    distanceM: row.distance_m,
    durationSec: row.duration_sec,
    heartRate: 150,
    temperatureC: 9,
  };
  const pauseSec = (row.end_ms - row.start_ms) / 1000 - row.duration_sec;
  phone.health.add(condense(generateRun({ ...plan, pauseSec, serial: parseInt(row.id.slice(-12), 16) })));
  const app = await launch(phone);
  const upgraded = app.runs.find(opened.id);
  expect([upgraded.recording.temperatureC, upgraded.summary]).toMatchObject([
    9,
    { effortBasis: 'samples', climbM: expect.any(Number) },
  ]);
  expect(logged()).not.toContain('Damaged');
});
