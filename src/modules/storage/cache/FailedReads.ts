import { failsEverything } from '../../basics/failures/failureOf';
import { Database } from '../database/Database';
import { deleteByIds } from '../database/statements';

const MAX_LAUNCHES = 3;

/** The workouts that Health would not let be read. One that fails in three launches is given up. */
export class FailedReads {
  /** Grows whenever a workout is noted or forgiven. */
  revision = 0;
  private launches: Map<string, number> | null = null;
  private readonly inThisLaunch = new Set<string>();

  constructor(private readonly database: Database) {
    database.onReset(() => this.forget(this.failedIds));
  }

  get failedIds(): string[] {
    return [...(this.launches?.keys() ?? [])];
  }

  async load(): Promise<void> {
    if (this.launches) return;
    const rows = await this.database.use((sql) =>
      sql.all<{ run_id: string; launches: number }>('SELECT * FROM failed_reads'),
    );
    this.launches = new Map(rows.map((row) => [row.run_id, row.launches]));
    this.revision++;
  }

  hasEverFailed(runId: string): boolean {
    return Boolean(this.launches?.has(runId));
  }

  isGivenUp(runId: string): boolean {
    return (this.launches?.get(runId) ?? 0) >= MAX_LAUNCHES;
  }

  isFailing(runId: string): boolean {
    return this.inThisLaunch.has(runId) || this.isGivenUp(runId);
  }

  /** Notes the workout if the read fails for a reason that may be its own, and throws on. */
  async watch<T>(runId: string, read: () => Promise<T>): Promise<T> {
    try {
      return await read();
    } catch (error) {
      if (!failsEverything(error)) await this.note(runId);
      throw error;
    }
  }

  async forgive(runIds: readonly string[]): Promise<void> {
    const noted = runIds.filter((id) => this.hasEverFailed(id));
    if (noted.length === 0) return;
    await this.database.use((sql) => deleteByIds(sql, 'failed_reads', noted, 'run_id'));
    this.forget(noted);
  }

  private async note(runId: string): Promise<void> {
    if (this.inThisLaunch.has(runId)) return;
    const launches = (this.launches?.get(runId) ?? 0) + 1;
    await this.database.use((sql) =>
      sql.run('INSERT OR REPLACE INTO failed_reads SELECT id, ? FROM runs WHERE id = ?', [launches, runId]),
    );
    this.inThisLaunch.add(runId);
    this.launches?.set(runId, launches);
    this.revision++;
  }

  private forget(runIds: readonly string[]): void {
    for (const id of runIds) {
      this.launches?.delete(id);
      this.inThisLaunch.delete(id);
    }
    this.revision++;
  }
}
