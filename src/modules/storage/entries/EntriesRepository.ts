import * as v from 'valibot';
import type { Entries, EntriesChange, RouteEntry, RunEntry, RunEntryKind, Shoe } from '../../../interfaces/entries';
import type { SqlConnection } from '../../../interfaces/sql';
import { StorageError } from '../../basics/failures/errors';
import type { Database } from '../database/Database';
import { upsert } from '../database/statements';
import { NO_ENTRIES } from './applyChange';

const toRouteRow = (route: RouteEntry) => ({
  number: route.number,
  name: route.name,
  first_run_id: route.firstRunId,
  merged_into: route.mergedInto,
  is_deleted: Number(route.isDeleted),
});

const toRoute = (row: ReturnType<typeof toRouteRow>): RouteEntry => ({
  number: row.number,
  name: row.name,
  firstRunId: row.first_run_id,
  mergedInto: row.merged_into,
  isDeleted: row.is_deleted === 1,
});

const toShoeRow = (shoe: Shoe) => ({
  id: shoe.id,
  name: shoe.name,
  start_day: shoe.startDay,
  limit_m: shoe.limitM,
  starting_m: shoe.startingM,
  is_default: Number(shoe.isDefault),
  is_retired: Number(shoe.isRetired),
});

const toShoe = (row: ReturnType<typeof toShoeRow>): Shoe => ({
  id: row.id,
  name: row.name,
  startDay: row.start_day,
  limitM: row.limit_m,
  startingM: row.starting_m,
  isDefault: row.is_default === 1,
  isRetired: row.is_retired === 1,
});

const isSoundShoe = (shoe: Shoe) => v.is(v.pipe(v.string(), v.isoDate()), shoe.startDay) && shoe.startingM >= 0;

/** As JSON, because thousands of rows cost far more than one text on the way out of SQLite. */
async function readRunEntries(sql: SqlConnection): Promise<Entries['byRun']> {
  const rows = await sql.all<{ kind: RunEntryKind; pairs: string }>(
    'SELECT kind, json_group_array(json_array(run_id, value)) AS pairs FROM run_entries GROUP BY kind',
  );
  const maps = rows.map(({ kind, pairs }) => [kind, new Map(JSON.parse(pairs) as [string, RunEntry['value']][])]);
  return { ...NO_ENTRIES.byRun, ...Object.fromEntries(maps) };
}

export class EntriesRepository {
  constructor(private readonly database: Database) {}

  /** Checks the whole file, so that damage is found before anything more is written to it. */
  load(): Promise<Entries> {
    return this.database.use(async (sql) => {
      const [{ quick_check: verdict }] = await sql.all<{ quick_check: string }>('PRAGMA quick_check(1)');
      if (verdict !== 'ok') throw new StorageError(`The entries are malformed: ${verdict}`);
      const shoes = (await sql.all<Parameters<typeof toShoe>[0]>('SELECT * FROM shoes ORDER BY id')).map(toShoe);
      if (!shoes.every(isSoundShoe)) throw new StorageError('A shoe is malformed.');
      return {
        byRun: await readRunEntries(sql),
        routes: (await sql.all<Parameters<typeof toRoute>[0]>('SELECT * FROM routes ORDER BY number')).map(toRoute),
        shoes,
        wasSetAside: (await sql.all("SELECT 1 FROM flags WHERE name = 'wasSetAside' AND value")).length > 0,
      };
    });
  }

  save({ runEntries = [], routes = [], shoes = [], deletedShoeId, wasSetAside }: EntriesChange): Promise<void> {
    return this.database.transaction(async (sql) => {
      const rows = runEntries.map(({ kind, runId, value }) => ({ kind, run_id: runId, value }));
      await upsert(sql, 'run_entries', rows);
      await upsert(sql, 'routes', routes.map(toRouteRow));
      await upsert(sql, 'shoes', shoes.map(toShoeRow));
      if (deletedShoeId !== undefined) await sql.run('DELETE FROM shoes WHERE id = ?', [deletedShoeId]);
      if (wasSetAside !== undefined) await upsert(sql, 'flags', [{ name: 'wasSetAside', value: Number(wasSetAside) }]);
    });
  }
}
