import { mapObjIndexed, sum } from 'ramda';
import type { Entries, EntriesChange, RunEntry } from '../../../interfaces/entries';
import type { BackedUpSqlPort, SqlConnection, SqlValue } from '../../../interfaces/sql';
import { StorageError } from '../../basics/failures/errors';
import { logFailure } from '../../basics/failures/failureOf';
import { Database } from '../database/Database';
import { deleteByIds, isAmong, upsert, type Row } from '../database/statements';
import { NO_ENTRIES } from './applyChange';
import { hasGarbledColumn } from './damagedSchema';
import { TABLE_NAMES, TABLES, toRunEntry, toRunEntryRow, type RecordOf, type TableName } from './entryRows';
import { rescueEntries } from './rescue';

/** As JSON, because thousands of rows cost far more than one text on the way out of SQLite. */
async function readRunEntries(sql: SqlConnection) {
  const [{ rows }] = await sql.all<{ rows: string }>(
    'SELECT json_group_array(json_array(kind, run_id, value)) AS rows FROM run_entries',
  );
  const byRun = mapObjIndexed(() => new Map<string, RunEntry['value']>(), NO_ENTRIES.byRun);
  let lostCount = 0;
  for (const row of JSON.parse(rows) as SqlValue[][]) {
    const entry = toRunEntry({ kind: row[0], run_id: row[1], value: row[2] });
    if (entry) byRun[entry.kind].set(entry.runId, entry.value);
    else lostCount++;
  }
  return { byRun, lostCount };
}

async function readTable<Name extends TableName>(sql: SqlConnection, name: Name) {
  const { key, read } = TABLES[name];
  const rows = await sql.all<Row>(`SELECT * FROM ${name} ORDER BY ${key}`);
  const entries = rows.map(read);
  const lostKeys = rows.filter((_, index) => entries[index] === null).map((row) => row[key]);
  return { entries: entries.filter((entry) => entry !== null), lostKeys };
}

const writeTable = <Name extends TableName>(sql: SqlConnection, name: Name, entries: readonly RecordOf<Name>[] = []) =>
  upsert(sql, name, entries.map(TABLES[name].toRow));

const writeSetAside = (sql: SqlConnection, wasSetAside: boolean) =>
  upsert(sql, 'flags', [{ name: 'wasSetAside', value: Number(wasSetAside) }]);

async function write(sql: SqlConnection, change: EntriesChange): Promise<void> {
  const { runEntries = [], deletedShoeId } = change;
  await upsert(sql, 'run_entries', runEntries.map(toRunEntryRow));
  for (const name of TABLE_NAMES) await writeTable(sql, name, change[name]);
  if (deletedShoeId !== undefined) await sql.run('DELETE FROM shoes WHERE id = ?', [deletedShoeId]);
  if (!change.acknowledgesLoss) return;
  await writeSetAside(sql, false);
  await sql.run(`DELETE FROM run_entries WHERE value < 0 OR NOT ${isAmong('kind')}`, [
    JSON.stringify(Object.keys(NO_ENTRIES.byRun)),
  ]);
  for (const name of TABLE_NAMES) await deleteByIds(sql, name, (await readTable(sql, name)).lostKeys, TABLES[name].key);
}

async function isBlank(sql: SqlConnection): Promise<boolean> {
  const anyRow = ['flags', 'run_entries', ...TABLE_NAMES].map((table) => `SELECT 1 FROM ${table}`);
  return (await sql.all(`${anyRow.join(' UNION ALL ')} LIMIT 1`)).length === 0;
}

export class EntriesRepository {
  constructor(
    private readonly database: Database,
    private readonly port: BackedUpSqlPort,
  ) {}

  /** Checks the whole file, so that damage is found before anything more is written to it. */
  load(): Promise<Entries> {
    return this.database.use(async (sql) => {
      // Unlike quick_check, this finds a damaged key that has put its row out of order.
      const [{ integrity_check: verdict }] = await sql.all<{ integrity_check: string }>('PRAGMA integrity_check(1)');
      if (verdict !== 'ok') throw new StorageError(`The database disk image is malformed: ${verdict}`);
      if (await hasGarbledColumn(sql)) throw new StorageError('A malformed database schema has a garbled column.');
      if (await isBlank(sql)) await this.takeOverFromSetAside(sql);

      const tables = {
        routes: await readTable(sql, 'routes'),
        shoes: await readTable(sql, 'shoes'),
        labels: await readTable(sql, 'labels'),
        goals: await readTable(sql, 'goals'),
        races: await readTable(sql, 'races'),
      };
      const runEntries = await readRunEntries(sql);
      const lostRows = {
        ...mapObjIndexed(({ lostKeys }) => lostKeys.length, tables),
        runEntries: runEntries.lostCount,
      };
      const lostCount = sum(Object.values(lostRows));
      if (lostCount > 0) logFailure('loading entries', `Damaged rows: ${lostCount}`);
      const wasSetAside = (await sql.all("SELECT 1 FROM flags WHERE name = 'wasSetAside' AND value")).length > 0;
      return {
        byRun: runEntries.byRun,
        routes: tables.routes.entries,
        shoes: tables.shoes.entries,
        labels: tables.labels.entries,
        goals: tables.goals.entries,
        races: tables.races.entries,
        loss: wasSetAside || lostCount > 0 ? { wasSetAside, rows: lostRows } : null,
      };
    });
  }

  save(change: EntriesChange): Promise<void> {
    return this.database.transaction((sql) => write(sql, change));
  }

  /** The new file stays blank until this has gone through, so the app may end at any point before. */
  private async takeOverFromSetAside(sql: SqlConnection): Promise<void> {
    const damaged = await this.port.openSetAside();
    if (!damaged) return;
    const rescued = await rescueEntries(damaged, sql).finally(() => damaged.close());
    await sql.transaction(async () => {
      await write(sql, rescued);
      await writeSetAside(sql, true);
    });
  }
}
