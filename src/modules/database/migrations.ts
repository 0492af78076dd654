import type { SqlConnection } from '../../interfaces/sql';

/** Step N takes the format from version N − 1 to N. A released step never changes. */
export const MIGRATIONS: readonly string[] = [
  `CREATE TABLE runs (
     id TEXT PRIMARY KEY,
     start_ms INTEGER NOT NULL,
     end_ms INTEGER NOT NULL,
     pauses TEXT NOT NULL,
     day TEXT NOT NULL,
     duration_sec REAL NOT NULL,
     distance_m REAL,
     distance_is_provisional INTEGER NOT NULL,
     avg_hr REAL,
     has_own_hr INTEGER,
     source_id TEXT NOT NULL,
     source_name TEXT NOT NULL,
     user_entered INTEGER NOT NULL
   ) WITHOUT ROWID;
   CREATE TABLE details (
     run_id TEXT NOT NULL REFERENCES runs (id) ON DELETE CASCADE,
     kind TEXT NOT NULL,
     state TEXT NOT NULL,
     is_own INTEGER NOT NULL,
     too_large INTEGER NOT NULL,
     count INTEGER NOT NULL,
     average REAL,
     time_by_bpm BLOB,
     content BLOB,
     PRIMARY KEY (run_id, kind)
   );
   CREATE TABLE sync_state (id INTEGER PRIMARY KEY CHECK (id = 1), anchor TEXT)`,
];

export async function migrate(sql: SqlConnection, steps = MIGRATIONS): Promise<void> {
  const [{ user_version: version }] = await sql.all<{ user_version: number }>('PRAGMA user_version');
  if (version > steps.length) throw new Error(`The database has format ${version}, from a newer version of the app.`);
  for (let step = version; step < steps.length; step++) {
    await sql.transaction(() => sql.exec(`${steps[step]}; PRAGMA user_version = ${step + 1}`));
  }
}
