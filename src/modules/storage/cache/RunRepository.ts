import type { Clock } from '../../../interfaces/ports';
import type { Departure, Recording } from '../../../interfaces/recording';
import type { Day } from '../../../interfaces/run';
import type { SqlConnection } from '../../../interfaces/sql';
import { logFailure } from '../../basics/failures/failureOf';
import { identityOf } from '../../manyRuns/counting/duplicates';
import type { Database } from '../database/Database';
import { deleteByIds, upsert } from '../database/statements';
import { noteDepartures, readDepartures } from './departures';
import { readRunRows, toRun, toRunRow } from './runRows';
import { readSyncState, writeSyncState, type SyncState } from './syncState';

interface RunChanges {
  readonly runs?: readonly Recording[];
  /** By Health's own record. */
  readonly deletedIds?: readonly string[];
  /** Absent from a full listing. */
  readonly missingIds?: readonly string[];
  readonly state?: Partial<SyncState>;
}

const newestFirst = (a: Recording, b: Recording) => b.startMs - a.startMs || (a.id < b.id ? -1 : 1);

/** The stored runs. They are read once, and then kept in step in memory. */
export class RunRepository {
  /** Rows that the load left out. They stay, with their detail, until their workouts are read again. */
  damagedIds: readonly string[] = [];
  private byId: Map<string, Recording> | null = null;
  private sorted: readonly Recording[] | null = null;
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
  all(): Promise<readonly Recording[]> {
    return this.database.use(async (sql) => {
      const byId = await this.load(sql);
      return (this.sorted ??= [...byId.values()].sort(newestFirst));
    });
  }

  /** By id. Empty if the cache cannot be read. */
  async days(): Promise<Map<string, Day>> {
    const runs = await this.all().catch((error: unknown) => void logFailure('loading runs', error));
    return new Map(runs?.map(({ id, day }) => [id, day]));
  }

  departures(): Promise<Departure[]> {
    return this.database.use(readDepartures);
  }

  clearDepartures(): Promise<void> {
    return this.database.use((sql) => sql.run('DELETE FROM departures', []));
  }

  state(): Promise<SyncState> {
    return this.database.use(readSyncState);
  }

  /** Rows and state are saved together or not at all. */
  async commit(changes: RunChanges): Promise<void> {
    const { runs = [], deletedIds = [], missingIds = [], state } = changes;
    if (runs.length + deletedIds.length + missingIds.length > 0 || state)
      await this.database.use((sql) => this.write(sql, changes));
  }

  private async load(sql: SqlConnection): Promise<Map<string, Recording>> {
    if (this.byId) return this.byId;
    const rows = await readRunRows(sql);
    const runs = rows.map(toRun);
    this.damagedIds = rows.filter((_, index) => runs[index] === null).map(({ id }) => id);
    if (this.damagedIds.length > 0) logFailure('loading runs', `Damaged rows: ${this.damagedIds.length}`);
    return (this.byId = new Map(runs.filter((run) => run !== null).map((run) => [run.id, run])));
  }

  private async write(sql: SqlConnection, changes: RunChanges): Promise<void> {
    const { runs = [], deletedIds = [], missingIds = [], state = {} } = changes;
    const byId = await this.load(sql);
    function departureOf(id: string, deletedAtMs: number | null): Departure {
      const recording = byId.get(id);
      return { id, identity: recording ? identityOf(recording) : null, deletedAtMs };
    }
    const goneIds = [...deletedIds, ...missingIds];
    await sql.transaction(async () => {
      await upsert(sql, 'runs', runs.map(toRunRow), 'id');
      await deleteByIds(sql, 'runs', goneIds);
      await noteDepartures(sql, [
        ...deletedIds.map((id) => departureOf(id, this.clock.nowMs())),
        ...missingIds.map((id) => departureOf(id, null)),
      ]);
      await writeSyncState(sql, state);
    });
    if (runs.length > 0 || goneIds.some((id) => byId.has(id))) this.sorted = null;
    for (const run of runs) byId.set(run.id, run);
    for (const id of goneIds) byId.delete(id);
    this.damagedIds = this.damagedIds.filter((id) => !byId.has(id) && !goneIds.includes(id));
    for (const listener of this.deletionListeners) listener(goneIds);
  }
}
