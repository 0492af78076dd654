import { splitEvery } from 'ramda';
import type { Interval, StoredRun } from '../../interfaces/run';
import type { SqlConnection, SqlValue } from '../../interfaces/sql';
import type { Database } from './Database';

interface RunRow {
  id: string;
  start_ms: number;
  end_ms: number;
  pauses: string;
  day: string;
  duration_sec: number;
  distance_m: number | null;
  distance_is_provisional: number;
  avg_hr: number | null;
  has_own_hr: number | null;
  source_id: string;
  source_name: string;
  user_entered: number;
}

interface RunChanges {
  readonly runs?: readonly StoredRun[];
  readonly deletedIds?: readonly string[];
  /** Left as it is when undefined. */
  readonly anchor?: string | null;
}

/** Keeps a statement well under SQLite's 32,766 bound values. */
const ROWS_PER_STATEMENT = 500;

/** In the order of the table's columns. */
const toValues = (run: StoredRun): SqlValue[] => [
  run.id,
  run.startMs,
  run.endMs,
  JSON.stringify(run.pauses),
  run.day,
  run.durationSec,
  run.distanceM,
  Number(run.distanceIsProvisional),
  run.avgHr,
  run.hasOwnHr === null ? null : Number(run.hasOwnHr),
  run.sourceId,
  run.sourceName,
  Number(run.userEntered),
];

const toRun = (row: RunRow): StoredRun => ({
  id: row.id,
  startMs: row.start_ms,
  endMs: row.end_ms,
  pauses: JSON.parse(row.pauses) as Interval[],
  day: row.day,
  durationSec: row.duration_sec,
  distanceM: row.distance_m,
  distanceIsProvisional: row.distance_is_provisional === 1,
  avgHr: row.avg_hr,
  hasOwnHr: row.has_own_hr === null ? null : row.has_own_hr === 1,
  sourceId: row.source_id,
  sourceName: row.source_name,
  userEntered: row.user_entered === 1,
});

/** A run read again keeps its day, and whatever the new read lacks. */
function upsert(sql: SqlConnection, runs: readonly StoredRun[]): Promise<void> {
  const rows = runs.map(toValues);
  const placeholders = `(${rows[0].map(() => '?').join()})`;
  return sql.run(
    `INSERT INTO runs VALUES ${rows.map(() => placeholders).join()}
     ON CONFLICT (id) DO UPDATE SET
       distance_m = coalesce(excluded.distance_m, distance_m),
       distance_is_provisional = excluded.distance_is_provisional,
       avg_hr = coalesce(excluded.avg_hr, avg_hr),
       has_own_hr = coalesce(excluded.has_own_hr, has_own_hr)`,
    rows.flat(),
  );
}

export class RunRepository {
  private loaded: readonly StoredRun[] | null = null;

  constructor(private readonly database: Database) {
    database.onReset(() => (this.loaded = null));
  }

  /** Newest first. The very same array until a run changes, so that nothing recomputes without cause. */
  all(): Promise<readonly StoredRun[]> {
    return this.database.use(
      async (sql) =>
        (this.loaded ??= (await sql.all<RunRow>('SELECT * FROM runs ORDER BY start_ms DESC, id')).map(toRun)),
    );
  }

  anchor(): Promise<string | null> {
    return this.database.use(
      async (sql) => (await sql.all<{ anchor: string | null }>('SELECT * FROM sync_state'))[0]?.anchor ?? null,
    );
  }

  /** Rows and anchor are saved together or not at all. */
  commit({ runs = [], deletedIds = [], anchor }: RunChanges): Promise<void> {
    return this.database.use((sql) =>
      sql.transaction(async () => {
        if (runs.length + deletedIds.length > 0) this.loaded = null;
        for (const batch of splitEvery(ROWS_PER_STATEMENT, runs)) await upsert(sql, batch);
        if (deletedIds.length > 0) {
          await sql.run('DELETE FROM runs WHERE id IN (SELECT value FROM json_each(?))', [JSON.stringify(deletedIds)]);
        }
        if (anchor !== undefined) await sql.run('INSERT OR REPLACE INTO sync_state VALUES (1, ?)', [anchor]);
      }),
    );
  }
}
