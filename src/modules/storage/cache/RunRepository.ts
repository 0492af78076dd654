import type { Clock } from '../../../interfaces/ports';
import type { DeletedRun, StoredRun } from '../../../interfaces/run';
import type { SqlConnection } from '../../../interfaces/sql';
import { logFailure } from '../../basics/failures/failureOf';
import type { Database } from '../database/Database';
import { deleteByIds, upsert } from '../database/statements';
import { recallDeleted, rememberDeleted } from './deletedRuns';
import { toRun, toRunRow, type RunRow } from './runRows';
import { readSyncState, writeSyncState, type SyncState } from './syncState';

interface RunChanges {
  readonly runs?: readonly StoredRun[];
  readonly deletedIds?: readonly string[];
  readonly state?: Partial<SyncState>;
}

export type RunRevision = Pick<StoredRun, 'id'> & Partial<StoredRun>;

const newestFirst = (a: StoredRun, b: StoredRun) => b.startMs - a.startMs || (a.id < b.id ? -1 : 1);

/** The stored runs. They are read once, and then kept in step in memory. */
export class RunRepository {
  /** Rows that the load left out. They stay, with their detail, until their workouts are read again. */
  damagedIds: readonly string[] = [];
  private byId: Map<string, StoredRun> | null = null;
  private sorted: readonly StoredRun[] | null = null;
  private readonly deletionListeners: ((ids: readonly string[]) => void)[] = [];

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {
    database.onReset(() => (this.byId = this.sorted = null));
  }

  onDeletion(listener: (ids: readonly string[]) => void): void {
    this.deletionListeners.push(listener);
  }

  /** Newest first. The very same array until a run changes, so that nothing recomputes without cause. */
  all(): Promise<readonly StoredRun[]> {
    return this.database.use(async (sql) => {
      const byId = await this.load(sql);
      return (this.sorted ??= [...byId.values()].sort(newestFirst));
    });
  }

  /** Those of the last 30 days, the latest deletion first. */
  deleted(): Promise<DeletedRun[]> {
    return this.database.use((sql) => recallDeleted(sql, this.clock.nowMs()));
  }

  state(): Promise<SyncState> {
    return this.database.use(readSyncState);
  }

  /** Changes fields of stored runs, and brings back none that was deleted meanwhile. */
  async revise(revisions: readonly RunRevision[]): Promise<void> {
    if (revisions.length === 0) return;
    await this.database.use(async (sql) => {
      const byId = await this.load(sql);
      const runs = revisions.flatMap((revision) => {
        const stored = byId.get(revision.id);
        return stored ? [{ ...stored, ...revision }] : [];
      });
      await this.write(sql, { runs });
    });
  }

  /** Rows and state are saved together or not at all. */
  async commit(changes: RunChanges): Promise<void> {
    const { runs = [], deletedIds = [], state } = changes;
    if (runs.length + deletedIds.length > 0 || state) await this.database.use((sql) => this.write(sql, changes));
  }

  private async load(sql: SqlConnection): Promise<Map<string, StoredRun>> {
    if (this.byId) return this.byId;
    const rows = await sql.all<RunRow>('SELECT * FROM runs');
    const runs = rows.map(toRun);
    this.damagedIds = rows.filter((_, index) => runs[index] === null).map(({ id }) => id);
    if (this.damagedIds.length > 0) logFailure('loading runs', `Damaged rows: ${this.damagedIds.length}`);
    return (this.byId = new Map(runs.filter((run) => run !== null).map((run) => [run.id, run])));
  }

  private async write(sql: SqlConnection, { runs = [], deletedIds = [], state = {} }: RunChanges): Promise<void> {
    const byId = await this.load(sql);
    const deleted = deletedIds.map((id) => byId.get(id)).filter((run) => run !== undefined);
    await sql.transaction(async () => {
      await upsert(sql, 'runs', runs.map(toRunRow), 'id');
      await deleteByIds(sql, 'runs', deletedIds);
      await rememberDeleted(sql, deleted, this.clock.nowMs());
      await writeSyncState(sql, state);
    });
    for (const run of runs) byId.set(run.id, run);
    for (const id of deletedIds) byId.delete(id);
    if (runs.length + deleted.length > 0) this.sorted = null;
    this.damagedIds = this.damagedIds.filter((id) => !byId.has(id) && !deletedIds.includes(id));
    for (const listener of this.deletionListeners) listener(deletedIds);
  }
}
