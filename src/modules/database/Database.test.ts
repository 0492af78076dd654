import BetterSqlite from 'better-sqlite3';
import * as fc from 'fast-check';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { generateHistory } from '../../../history/generatedHistory';
import { SqliteStandIn } from '../../../stand-ins/SqliteStandIn';
import { NOW } from '../../../tests/support/builders';
import { install, launch, settle } from '../../../tests/support/phone';
import { createExpoSqliteAdapter } from './expoSqliteAdapter';
import { migrate, MIGRATIONS } from './migrations';
import { seriesCodec } from './packing';

const { entries } = generateHistory({ runs: 15, endMs: NOW });

const withSql = (script) => (file) => new BetterSqlite(file).exec(script).close();

async function installAndQuit() {
  const { phone, app } = await install(entries);
  await app.settings.setUnits('mi');
  await app.settings.setMaxHr('185');
  const shown = [app.overview.totals, app.heartRate.zones];
  await app.stop();
  return { phone, shown, file: join(phone.databaseDirectory, 'runs.db') };
}

test.each([
  ['purged', (file) => rmSync(file)],
  ['empty', (file) => writeFileSync(file, '')],
  ['not a database', (file) => writeFileSync(file, 'rubbish'.repeat(999))],
  ['cut short', (file) => writeFileSync(file, readFileSync(file).subarray(0, 9000))],
  ['overwritten after its first page', (file) => writeFileSync(file, readFileSync(file).fill(0xab, 4096))],
  ['without a table', withSql('DROP TABLE details')],
  ['without its sync state', withSql('DELETE FROM sync_state')],
  ['damaged in a run', withSql("UPDATE runs SET pauses = '['")],
  ['damaged in a series', withSql("UPDATE details SET time_by_bpm = x'FFFF'")],
])('a database that is %s is rebuilt from Health, and settings are kept', async (_, damage) => {
  const { phone, shown, file } = await installAndQuit();
  damage(file);
  const app = await launch(phone);
  await settle(app);
  expect([app.sync.failure, app.heartRate.failure, app.settings.units]).toEqual([null, null, 'mi']);
  expect([app.overview.totals, app.heartRate.zones]).toEqual(shown);
});

test('storage that keeps failing ends in a message, not in a loop', async () => {
  const { phone } = await installAndQuit();
  phone.sqlite.beforeStatement = (sql) => {
    if (sql.startsWith('SELECT')) throw new Error('database disk image is malformed');
  };
  expect((await launch(phone)).sync.failure).toBe('storage');
});

test('a database from a newer version is left as it is', async () => {
  const { phone, file } = await installAndQuit();
  withSql('PRAGMA user_version = 999')(file);
  const before = readFileSync(file);
  expect((await launch(phone)).sync.failure).toBe('storage');
  expect(readFileSync(file).equals(before)).toBe(true);
});

test('migrations run as a chain, each one whole or not at all', async () => {
  const sql = await createExpoSqliteAdapter(new SqliteStandIn().library).open();
  const next = 'CREATE TABLE later (x); INSERT INTO later VALUES (1)';
  await expect(migrate(sql, [...MIGRATIONS, `${next}; BROKEN`])).rejects.toMatchObject({ code: 'SQLITE_ERROR' });
  expect(await sql.all('PRAGMA user_version')).toEqual([{ user_version: MIGRATIONS.length }]);
  await migrate(sql, [...MIGRATIONS, next]);
  await migrate(sql, [...MIGRATIONS, next]);
  expect(await sql.all('SELECT * FROM later')).toEqual([{ x: 1 }]);
  await sql.close();
});

test('property: a packed series comes back with exact times, and values to four decimals', () => {
  const time = fc.integer({ min: -1e12, max: 2.5e14 });
  fc.assert(
    fc.property(fc.array(fc.tuple(time, time, fc.integer({ min: 0, max: 1e10 }))), (rows) => {
      const series = {
        startMs: rows.map((row) => row[0]),
        endMs: rows.map((row) => row[1]),
        value: rows.map((row) => row[2] / 1e4),
      };
      expect(seriesCodec.unpack(seriesCodec.pack(series))).toEqual(series);
    }),
  );
});
