import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  along,
  dailyRuns,
  daysAgo,
  idOf,
  NOW,
  readings,
  run,
  savedAgain,
  square,
} from '../../../tests/support/builders';
import { DAMAGED_FILE, mayLog } from '../../../tests/support/log';
import {
  addRuns,
  addShoe,
  cachePath,
  deleteRuns,
  entriesPath,
  inFile,
  install,
  launch,
  purgeCache,
  relaunch,
  restoredFrom,
  resync,
  returnToApp,
  runOf,
  settle,
} from '../../../tests/support/phone';
import { formatLoss } from '../../modules/format/entries';
import * as formats from '../../modules/storage/entries/format';

const LABEL = { name: 'Club "5 k"; 100% 🎉', note: 'שלום\nIt rained.', isRace: true };
const LOOP = along(square());

/** A phone on which the runner has made an entry of every kind. */
async function installWithEntries() {
  const [onLoop, again, west, westAgain] = [LOOP, LOOP, along(square(-1)), along(square(-1))].map((fields, age) =>
    daysAgo(age + 4, fields),
  );
  const [treadmill, watch] = [
    daysAgo(9, { distanceM: 8050, durationSec: 2400, source: 'Treadmill' }),
    daysAgo(9, { samples: { heartRate: readings(0, 1500, 5, 153) } }),
  ];
  const entries = [onLoop, again, west, westAgain, treadmill, watch, ...dailyRuns(40).slice(20)];
  const { phone, app } = await install(entries, { unlocked: true });
  await app.routes.rename(1, 'River loop');
  await app.routes.merge(2, 1);
  await app.routes.assign(runOf(app, again), null);
  await app.routes.assign(runOf(app, treadmill), 1);
  await app.corrections.mark(runOf(app, onLoop), 'leftOut', true);
  await app.shoes.assign(runOf(app, treadmill), (await addShoe(app, { limit: '650' })).id);
  await app.labels.save(runOf(app, treadmill), LABEL);
  await app.goals.set('week', '40');
  await app.recordings.choose(app.recordings.duplicatesOf(runOf(app, treadmill))[0]);
  await settle(app);
  const expected = {
    routes: [['River loop', [onLoop, west, westAgain, watch].map(idOf)]],
    leftOut: [idOf(onLoop)],
    shoes: [['Pegasus', 5000]],
    labels: [[idOf(watch), LABEL]],
    goalM: 40_000,
  };
  return { phone, app, entries, expected };
}

const shownBy = (app) => ({
  routes: app.routes.list.map(({ name, runs }) => [name, runs.map(({ id }) => id)]),
  leftOut: app.bests.withStanding('leftOut').map(({ id }) => id),
  shoes: app.shoes.wear.map(({ shoe, distanceM }) => [shoe.name, distanceM]),
  labels: app.runs.visible.filter((each) => app.labels.of(each)).map((each) => [each.id, app.labels.editOf(each)]),
  goalM: app.goals.distanceOf('week'),
});

test.each([
  ['a restart', ({ phone, app }) => relaunch(phone, app)],
  ['"Resync all"', ({ app }) => resync(app).then(() => app)],
  ['a purged cache', ({ phone, app }) => purgeCache(phone, app)],
  [
    'a damaged cache',
    ({ phone, app }) => app.stop().then(() => (writeFileSync(cachePath(phone), 'rubbish'.repeat(999)), launch(phone))),
  ],
  [
    'withdrawn access',
    async ({ phone, app }) => {
      phone.health.denied.add('workouts');
      const denied = await purgeCache(phone, app);
      phone.health.denied.clear();
      return relaunch(phone, denied);
    },
  ],
  [
    'a refund',
    async ({ phone, app }) => {
      phone.appStore.refund();
      await returnToApp(phone, app);
      expect(app.runs.isLimited).toBe(true);
      return app;
    },
  ],
  [
    'a new phone, whose backup holds only the entries',
    async ({ phone, app, entries }) => {
      await app.stop();
      return launch(restoredFrom(phone, entries));
    },
  ],
])('the runner’s entries survive %s', async (_, event) => {
  mayLog(DAMAGED_FILE);
  const installed = await installWithEntries();
  expect(shownBy(await event(installed))).toEqual(installed.expected);
});

test('an entry holds for a duplicate that comes later and wins, also once the first is deleted', async () => {
  const first = run();
  const { phone, app } = await install([first]);
  await app.corrections.mark(runOf(app, first), 'leftOut', true);
  const later = run({ distanceM: 5020, source: 'Phone' });
  await addRuns(phone, app, later);
  await deleteRuns(phone, app, first);
  expect(app.bests.withStanding('leftOut').map(({ id }) => id)).toEqual([idOf(later)]);
});

test('a name, note and race mark follow a workout that is saved again, and a later edit reaches every recording', async () => {
  const first = run();
  const { phone, app } = await install([first]);
  await app.labels.save(runOf(app, first), LABEL);
  await deleteRuns(phone, app, first);
  const [again, copy] = [savedAgain(first), run({ distanceM: 4990, source: 'Phone' })];
  await addRuns(phone, app, again, copy);
  expect(app.labels.editOf(runOf(app, again))).toEqual(LABEL);
  await app.labels.save(runOf(app, again), { name: '', note: 'Dry', isRace: false });
  await deleteRuns(phone, app, again);
  expect(app.labels.editOf(runOf(app, copy))).toEqual({ name: '', note: 'Dry', isRace: false });
});

test('a goal that cannot be read costs only itself, and the runner is told', async () => {
  mayLog(/Damaged rows/);
  const { phone, app, expected } = await installWithEntries();
  await app.stop();
  inFile(entriesPath(phone), 'UPDATE goals SET distance_m = -1');
  const reopened = await launch(phone);
  expect(shownBy(reopened)).toEqual({ ...expected, goalM: null });
  expect(formatLoss(reopened.entries.loss)).toMatch(/damaged file: 1 goal/);
});

test('entries.db holds no health figure, time of a run or coordinate', async () => {
  const { phone, app, entries } = await installWithEntries();
  await app.stop();
  const tables = inFile(entriesPath(phone), "SELECT name FROM sqlite_schema WHERE type = 'table'");
  const values = new Set(
    tables.flatMap(({ name }) => inFile(entriesPath(phone), `SELECT * FROM ${name}`).flatMap(Object.values)),
  );
  for (const entry of entries) expect(values.delete(idOf(entry))).toBe(true);
  const typed = ['River loop', 'Pegasus', '2026-06-24', 650_000, LABEL.name, LABEL.note, 40_000];
  const ours = [
    'race',
    'label',
    'week',
    'chosen',
    'leftOut',
    'arrival',
    'matchedRoute',
    'assignedRoute',
    'shoe',
    '[{"rank":1,"fromDay":null,"untilDay":null}]',
    0,
    1,
    2,
    null,
  ];
  expect(values).toEqual(new Set([...typed, ...ours]));
  expect(readdirSync(phone.sqlite.defaultDirectory)).toEqual(['entries.db']);
});

/** Quits the app, and overwrites a table's first page, or else the whole file. Gives the damaged bytes. */
async function damageFile({ phone, app }, table) {
  mayLog(DAMAGED_FILE);
  await app.stop();
  const path = entriesPath(phone);
  const page = table && inFile(path, 'SELECT rootpage FROM sqlite_schema WHERE name = ?', table)[0].rootpage;
  const bytes = readFileSync(path);
  writeFileSync(path, page ? bytes.fill(0xab, (page - 1) * 4096, page * 4096) : bytes.fill(7));
  return bytes;
}

describe('a damaged file', () => {
  test('is set aside, never deleted, and the runner is told until they take note', async () => {
    const installed = await installWithEntries();
    const { phone } = installed;
    const damaged = await damageFile(installed);
    const app = await relaunch(phone, await launch(phone));
    expect([app.entries.loss.wasSetAside, app.runs.countedCount, app.routes.list.length]).toEqual([true, 25, 2]);
    expect(readFileSync(join(phone.sqlite.defaultDirectory, `entries-damaged-${NOW}.db`)).equals(damaged)).toBe(true);
    await app.entries.acknowledgeLoss();
    expect((await relaunch(phone, app)).entries.loss).toBeNull();
  });

  test('gives up what can be read of it, and a new pair inherits no run of a lost one', async () => {
    const installed = await installWithEntries();
    await damageFile(installed, 'shoes');
    const app = await launch(installed.phone);
    await addShoe(app, { name: 'New' });
    expect([app.entries.loss.wasSetAside, shownBy(app)]).toEqual([
      true,
      { ...installed.expected, shoes: [['New', 0]] },
    ]);
  });

  test('is told of, and rescued, though the app ends just after setting it aside', async () => {
    mayLog(/ended/);
    const installed = await installWithEntries();
    const { phone, expected } = installed;
    await damageFile(installed, 'flags');
    phone.sqlite.beforeStatement = () => {
      if (readdirSync(phone.sqlite.defaultDirectory).some((name) => name.includes('damaged'))) throw new Error('ended');
    };
    await (await launch(phone)).stop();
    phone.sqlite.beforeStatement = null;
    const app = await launch(phone);
    expect([app.entries.loss.wasSetAside, shownBy(app)]).toEqual([true, expected]);
  });
});

describe('one flipped bit', () => {
  async function flipBit(phone, app, text, offset, mask) {
    mayLog(DAMAGED_FILE, /Damaged rows/);
    await app.stop();
    const bytes = readFileSync(entriesPath(phone));
    bytes[bytes.indexOf(text) + offset] ^= mask;
    writeFileSync(entriesPath(phone), bytes);
    return bytes;
  }

  test.each([
    ['puts the row out of order', 4, 0x10],
    ['keeps the order', 0, 0x02],
  ])('in a row’s kind that %s costs that row, and the runner is told', async (_, damagedAt, mask) => {
    const entries = dailyRuns(10);
    const { phone, app: first } = await install(entries);
    for (const each of first.runs.visible) await first.labels.save(each, { ...LABEL, name: each.day });
    await flipBit(phone, first, `label${idOf(entries[damagedAt])}`, 2, mask);
    const app = await launch(phone);
    expect(app.runs.visible.map((each) => app.labels.of(each)?.name)).toEqual(
      app.runs.visible.map(({ day }, at) => (at === damagedAt ? undefined : day)),
    );
    expect(formatLoss(app.entries.loss)).toMatch(/damaged/);
    await app.entries.acknowledgeLoss();
    expect((await relaunch(phone, app)).entries.loss).toBeNull();
  });

  test.each([
    ['a keyword', 'CREATE TABLE labels', 8],
    ['a table’s name', 'CREATE TABLE run_entries', 15],
    ['a type', 'note TEXT', 6],
    ['a column’s name', 'note TEXT', 1],
    ['a key’s name', 'unit TEXT', 1],
  ])('in %s of the schema costs nothing', async (_, text, offset) => {
    const { phone, app, expected } = await installWithEntries();
    const damaged = await flipBit(phone, app, text, offset, 0x02);
    expect(shownBy(await launch(phone))).toEqual(expected);
    const { defaultDirectory } = phone.sqlite;
    const setAside = readdirSync(defaultDirectory).filter((name) => name !== 'entries.db');
    expect(setAside.filter((name) => !readFileSync(join(defaultDirectory, name)).equals(damaged))).toEqual([]);
  });
});

test('a shoe whose date is unreadable costs only that row, and the runner is told', async () => {
  mayLog(/Damaged rows: 1/);
  const { phone, app: first, expected } = await installWithEntries();
  await addShoe(first, { name: 'Other' });
  inFile(entriesPath(phone), "UPDATE shoes SET start_day = '2026-13-0x' WHERE name = 'Other'");
  const app = await relaunch(phone, first);
  expect([shownBy(app), formatLoss(app.entries.loss)]).toEqual([
    expected,
    'Lost to a damaged file: 1 shoe. Everything else is kept.',
  ]);
  await app.entries.acknowledgeLoss();
  expect((await relaunch(phone, app)).entries.loss).toBeNull();
});

test.each([
  ['a migration of ours names a wrong column', ['CREATE TABLE later (x)', 'UPDATE shoes SET name = nmae'], 0],
  ['the file is from a newer version', [], 999],
])('when %s, loading fails and the file is untouched', async (_, steps, version) => {
  mayLog(/no such column|unknown format/);
  const { phone, app: first } = await installWithEntries();
  await first.stop();
  if (version) inFile(entriesPath(phone), `PRAGMA user_version = ${version}`);
  const format = formats.entriesFormat(async () => new Map());
  jest.spyOn(formats, 'entriesFormat').mockReturnValue({ ...format, migrations: [...format.migrations, ...steps] });
  const before = readFileSync(entriesPath(phone));
  const app = await launch(phone);
  expect([app.entries.isUnreadable, app.entries.loss, app.runs.countedCount]).toEqual([true, null, 25]);
  expect(readdirSync(phone.sqlite.defaultDirectory)).toEqual(['entries.db']);
  expect(readFileSync(entriesPath(phone)).equals(before)).toBe(true);
});

test('a file that cannot be read for now is left alone, and nothing is saved over it', async () => {
  mayLog(/disk I.O error/);
  const { phone, app: first, expected } = await installWithEntries();
  phone.sqlite.beforeStatement = (_, name) => {
    if (name === 'entries.db') throw new Error('disk I/O error');
  };
  const app = await relaunch(phone, first);
  expect([app.entries.isUnreadable, await app.routes.rename(1, 'Lost')]).toEqual([true, { cause: 'notSaved' }]);
  phone.sqlite.beforeStatement = null;
  await returnToApp(phone, app);
  expect([app.entries.isUnreadable, shownBy(app)]).toEqual([false, expected]);
});

test('a save that fails says so, and is never shown as done', async () => {
  mayLog(/disk is full/);
  const { phone, app, expected } = await installWithEntries();
  phone.sqlite.beforeStatement = (sql) => {
    if (sql === 'COMMIT') throw new Error('database or disk is full');
  };
  const results = [
    await app.routes.delete(1),
    await app.shoes.delete(1),
    await app.corrections.mark(app.runs.visible[0], 'leftOut', false),
  ];
  expect([results, shownBy(app)]).toEqual([Array(3).fill({ cause: 'notSaved' }), expected]);
  phone.sqlite.beforeStatement = null;
  expect(shownBy(await relaunch(phone, app))).toEqual(expected);
});
