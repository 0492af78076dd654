import type { StoredRun } from '../../../interfaces/run';
import { logFailure } from '../../basics/failures/failureOf';
import type { Database } from '../database/Database';
import { deleteByIds, upsert } from '../database/statements';
import { toRun, toRunRow, type RunRow } from './runRows';
import { readSyncState, writeSyncState, type SyncState } from './syncState';

interface RunChanges {
  readonly runs?: readonly StoredRun[];
  readonly deletedIds?: readonly string[];
  readonly state?: Partial<SyncState>;
}

export class RunRepository {
  /** Rows that the last load left out. They stay, with their detail, until their workouts are read again. */
  damagedIds: readonly string[] = [];
  private loaded: readonly StoredRun[] | null = null;

  constructor(private readonly database: Database) {
    database.onReset(() => (this.loaded = null));
  }

  /** Newest first. The very same array until a run changes, so that nothing recomputes without cause. */
  all(): Promise<readonly StoredRun[]> {
    return this.database.use(async (sql) => {
      if (this.loaded) return this.loaded;
      const rows = await sql.all<RunRow>('SELECT * FROM runs ORDER BY start_ms DESC, id');
      const runs = rows.map(toRun);
      this.damagedIds = rows.filter((_, index) => runs[index] === null).map(({ id }) => id);
      if (this.damagedIds.length > 0) logFailure('loading runs', `Damaged rows: ${this.damagedIds.length}`);
      return (this.loaded = runs.filter((run) => run !== null));
    });
  }

  state(): Promise<SyncState> {
    return this.database.use(readSyncState);
  }

  /** Saves changes to stored runs, and brings back none that was deleted meanwhile. */
  async revise(runs: readonly StoredRun[]): Promise<void> {
    if (runs.length === 0) return;
    await this.database.transaction(async (sql) => {
      const found = await sql.all<{ id: string }>('SELECT id FROM runs WHERE id IN (SELECT value FROM json_each(?))', [
        JSON.stringify(runs.map(({ id }) => id)),
      ]);
      const ids = new Set(found.map(({ id }) => id));
      this.loaded = null;
      await upsert(sql, 'runs', runs.filter(({ id }) => ids.has(id)).map(toRunRow), 'id');
    });
  }

  /** Rows and state are saved together or not at all. */
  async commit({ runs = [], deletedIds = [], state }: RunChanges): Promise<void> {
    if (runs.length + deletedIds.length === 0 && !state) return;
    await this.database.transaction(async (sql) => {
      if (runs.length + deletedIds.length > 0) this.loaded = null;
      await upsert(sql, 'runs', runs.map(toRunRow), 'id');
      await deleteByIds(sql, 'runs', deletedIds);
      await writeSyncState(sql, state ?? {});
    });
  }
}
