import type { SqlConnection } from '../../../interfaces/sql';
import { nameKey } from '../../manyRuns/routes/routeNames';
import type { DatabaseFormat } from '../database/Database';
import { toFormat6, type LoadRunDays } from './format6';

export const ENTRIES_DATABASE = 'entries.db';

// This file goes into the phone's backup. Runs appear in it only by uuid.
const FORMAT_1 = `
  CREATE TABLE run_entries (
    kind TEXT NOT NULL,
    run_id TEXT NOT NULL,
    value INTEGER,
    PRIMARY KEY (kind, run_id)
  ) STRICT, WITHOUT ROWID;
  CREATE TABLE routes (
    number INTEGER PRIMARY KEY,
    name TEXT,
    first_run_id TEXT NOT NULL,
    merged_into INTEGER,
    is_deleted INTEGER NOT NULL
  ) STRICT;
  CREATE TABLE shoes (
    id INTEGER PRIMARY KEY,
    name TEXT NOT NULL,
    start_day TEXT NOT NULL,
    limit_m REAL,
    starting_m REAL NOT NULL,
    is_default INTEGER NOT NULL,
    is_retired INTEGER NOT NULL
  ) STRICT;
  CREATE TABLE flags (name TEXT PRIMARY KEY, value INTEGER NOT NULL) STRICT`;

const FORMAT_2 = 'ALTER TABLE routes ADD COLUMN deleted_day TEXT';

// Format 1 did not tell a default from the runner's choice. A shoe that is the present default is taken as the default's.
const FORMAT_3 = `
  UPDATE OR REPLACE run_entries SET kind = 'defaultShoe'
  WHERE kind = 'shoe' AND value IN (SELECT id FROM shoes WHERE is_default)`;

const FORMAT_4 = `
  CREATE TABLE labels (id INTEGER PRIMARY KEY, name TEXT NOT NULL, note TEXT NOT NULL) STRICT;

  CREATE TABLE goals (unit TEXT PRIMARY KEY, distance_m REAL) STRICT, WITHOUT ROWID`;

/** Format 1 kept no day of a route's deletion, and let two routes share a name. The later one now shows its number too. */
async function toFormat5(sql: SqlConnection): Promise<void> {
  await sql.exec(`
    DELETE FROM run_entries WHERE kind = 'heldBest';
    UPDATE routes SET deleted_day = date('now', 'localtime') WHERE is_deleted AND deleted_day IS NULL`);
  const routes = await sql.all<{ number: number; name: string | null }>(
    'SELECT number, name FROM routes WHERE merged_into IS NULL AND NOT is_deleted ORDER BY name IS NOT NULL, number',
  );
  const taken = new Set<string>();
  for (const { number, name } of routes) {
    const key = nameKey(name ?? `Route ${number}`);
    if (taken.has(key))
      await sql.run('UPDATE routes SET name = ? WHERE number = ?', [`${name} (Route ${number})`, number]);
    taken.add(key);
  }
}

const FORMAT_7 = `
  CREATE TABLE races (
    id INTEGER PRIMARY KEY,
    day TEXT,
    distance_m REAL,
    name TEXT,
    goal_sec INTEGER,
    earlier_run_id TEXT,
    is_marked INTEGER
  ) STRICT`;

// A trimmed run used to be matched by what its trim left. It is matched again, as it was recorded.
const FORMAT_8 = `
  DELETE FROM run_entries WHERE kind = 'matchedRoute'
    AND run_id IN (SELECT run_id FROM run_entries WHERE kind IN ('fromMs', 'toMs', 'keepsEnd', 'distanceMm') AND value)`;

/** Those of the latest format. */
export const COLUMNS = {
  run_entries: ['kind', 'run_id', 'value'],
  routes: ['number', 'name', 'first_run_id', 'merged_into', 'is_deleted', 'deleted_day'],
  shoes: ['id', 'name', 'start_day', 'limit_m', 'starting_m', 'turns', 'retired_day'],
  flags: ['name', 'value'],
  labels: ['id', 'name', 'note'],
  goals: ['unit', 'distance_m'],
  races: ['id', 'day', 'distance_m', 'name', 'goal_sec', 'earlier_run_id', 'is_marked'],
};

/** Without a write-ahead log, so that each save is in the one file, and on disk, when it is reported done. Erased text is overwritten. */
export const entriesFormat = (loadRunDays: LoadRunDays): DatabaseFormat => ({
  pragmas: 'PRAGMA journal_mode = DELETE; PRAGMA synchronous = FULL; PRAGMA secure_delete = ON',
  migrations: [
    FORMAT_1,
    FORMAT_2,
    FORMAT_3,
    FORMAT_4,
    toFormat5,
    (sql) => toFormat6(sql, loadRunDays),
    FORMAT_7,
    FORMAT_8,
  ],
  isCache: false,
});
