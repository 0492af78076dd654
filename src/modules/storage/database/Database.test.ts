import BetterSqlite from 'better-sqlite3';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { generateHistory } from '../../../../history/generatedHistory';
import { describeTabs } from '../../../../scripts/buildReport';
import { SqliteStandIn } from '../../../../stand-ins/SqliteStandIn';
import { DAY, NOW } from '../../../../tests/support/builders';
import { DAMAGED_FILE, logged, mayLog } from '../../../../tests/support/log';
import {
  cachePath,
  inFile,
  install,
  launch,
  outwaitArrivals,
  settle,
  summariesOf,
} from '../../../../tests/support/phone';
import { RUNS_FORMAT } from '../cache/format';
import { entriesFormat } from '../entries/format';
import { openFile } from './expoSqliteAdapter';
import { migrate } from './migrate';

const { entries } = generateHistory({ runs: 15, endMs: NOW - 9 * DAY });

const withSql = (script) => (file) => new BetterSqlite(file).exec(script).close();

const shownBy = (app) => [describeTabs(app), summariesOf(app)];

async function installAndQuit() {
  const { phone, app } = await install(entries, { daily: { vo2max: [[NOW, NOW, 50, 'Watch']] } });
  await app.settings.setUnits('mi');
  await app.settings.setMaxHr('185');
  await outwaitArrivals(phone, app);
  const shown = shownBy(app);
  await app.stop();
  return { phone, shown, file: cachePath(phone), runId: app.runs.visible[2].id };
}

test.each([
  ['purged', (file) => rmSync(file)],
  ['empty', (file) => writeFileSync(file, '')],
  ['not a database', (file) => writeFileSync(file, 'rubbish'.repeat(999))],
  ['cut short', (file) => writeFileSync(file, readFileSync(file).subarray(0, 9000))],
  ['overwritten after its first page', (file) => writeFileSync(file, readFileSync(file).fill(0xab, 4096))],
  ['without a table', withSql('DROP TABLE summaries')],
  ['of an unknown version', withSql('PRAGMA user_version = 999')],
  ['of a version below zero', withSql('PRAGMA user_version = -3')],
  ['without its sync state', withSql('DELETE FROM sync_state')],
  ['damaged in its sync state', withSql("UPDATE sync_state SET value = '['")],
])('a database that is %s is rebuilt from Health, and settings are kept', async (_, damage) => {
  mayLog(DAMAGED_FILE, /unknown format/);
  const { phone, shown, file } = await installAndQuit();
  damage(file);
  const app = await launch(phone);
  await settle(app);
  expect([app.sync.failure, app.coverage.failure, app.settings.units]).toEqual([null, null, 'mi']);
  expect(shownBy(app)).toEqual(shown);
});

describe('a damaged row costs only that row', () => {
  test.each([
    ['a bit of a year', "UPDATE runs SET day = '3' || substr(day, 2) WHERE id = ?", 0],
    ['a bit of a day', "UPDATE runs SET day = date(day, '+1 day') WHERE id = ?", 0],
    ['pauses', "UPDATE runs SET pauses = '[' WHERE id = ?", 0],
    ['a distance', 'UPDATE runs SET distance_m = distance_m * 2 WHERE id = ?', 0],
    ['a row without a checksum', "UPDATE runs SET checksum = NULL, day = '9026-01-01' WHERE id = ?", 0],
    [
      'a time by bpm',
      `UPDATE summaries SET content = replace(content, '"bpm":[', '"bpm":[9999999') WHERE run_id = ?`,
      0,
    ],
    ['a daily figure', 'UPDATE daily SET value = 58 WHERE ? IS NOT NULL', 0],
  ])('%s', async (_, statement, sampleQueries) => {
    mayLog(/amaged row/);
    const { phone, shown, file, runId } = await installAndQuit();
    inFile(file, statement, runId);
    const before = phone.health.queries.samples;
    expect(shownBy(await launch(phone))).toEqual(shown);
    expect([phone.health.queries.samples - before, logged()]).toEqual([
      sampleQueries,
      expect.stringMatching(/amaged row/),
    ]);
  });

  test.each([
    ['cut by a byte', (bytes) => bytes.subarray(0, -1)],
    ['with a flipped bit', (bytes) => bytes.map((byte, at) => (at === 40 ? byte ^ 4 : byte))],
    ['that has become text', () => 'text'],
  ])('a BLOB %s is read again', async (_, damage) => {
    mayLog(/amaged row/);
    const { phone, shown, file, runId } = await installAndQuit();
    const where = "WHERE run_id = ? AND kind = 'heartRate'";
    inFile(
      file,
      `UPDATE details SET content = ? ${where}`,
      damage(inFile(file, `SELECT content FROM details ${where}`, runId)[0].content),
      runId,
    );
    // A new version has every BLOB read.
    inFile(file, 'UPDATE summaries SET version = 0');
    const before = phone.health.queries.samples;
    expect(shownBy(await launch(phone))).toEqual(shown);
    expect(phone.health.queries.samples - before).toBe(1);
  });
});

test('storage that keeps failing ends in a message, not in a loop', async () => {
  mayLog(DAMAGED_FILE);
  const { phone } = await installAndQuit();
  phone.sqlite.beforeStatement = (sql, name) => {
    if (name === 'runs.db' && sql.startsWith('SELECT')) throw new Error('database disk image is malformed');
  };
  expect((await launch(phone)).sync.failure).toBe('storage');
});

test.each([RUNS_FORMAT, entriesFormat(async () => new Map())])(
  'migrations run as a chain, whole or not at all (%#)',
  async ({ migrations }) => {
    const sql = await openFile(new SqliteStandIn().library, 'a.db');
    const next = 'CREATE TABLE later (x); INSERT INTO later VALUES (1)';
    await expect(migrate(sql, [...migrations, `${next}; BROKEN`])).rejects.toThrow(/syntax error/);
    expect(await sql.all('PRAGMA user_version')).toEqual([{ user_version: 0 }]);
    await migrate(sql, migrations);
    await migrate(sql, [...migrations, next]);
    await migrate(sql, [...migrations, next]);
    expect(await sql.all('SELECT * FROM later')).toEqual([{ x: 1 }]);
    await sql.close();
  },
);
