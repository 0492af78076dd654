import { Database } from '../database/Database';
import { deleteByIds, upsert } from '../database/statements';

const MAX_ATTEMPTS = 2;

/**
 * A failure while the library reads a track's points can end the app. So runs are noted before their tracks are read
 * and struck off after it, and a run whose note was left behind twice is not tried again.
 */
export class TrackGuard {
  /** How often each run's note was left behind by earlier launches. */
  private leftBehind: Map<string, number> | null = null;

  constructor(private readonly database: Database) {
    database.onReset(() => this.leftBehind?.clear());
  }

  async load(): Promise<void> {
    if (this.leftBehind) return;
    const rows = await this.database.use((sql) =>
      sql.all<{ run_id: string; attempts: number }>('SELECT * FROM track_reads'),
    );
    this.leftBehind = new Map(rows.map((row) => [row.run_id, row.attempts]));
  }

  /** It may be the one that ended the app. Read alone, it cannot take the others of a batch with it again. */
  isSuspect(runId: string): boolean {
    return Boolean(this.leftBehind?.has(runId));
  }

  isGivenUp(runId: string): boolean {
    return (this.leftBehind?.get(runId) ?? 0) >= MAX_ATTEMPTS;
  }

  async around(runIds: readonly string[], read: () => Promise<void>): Promise<void> {
    const noted = runIds.filter((id) => !this.isGivenUp(id));
    const notes = noted.map((id) => ({ run_id: id, attempts: (this.leftBehind?.get(id) ?? 0) + 1 }));
    await this.database.use((sql) => upsert(sql, 'track_reads', notes));
    try {
      await read();
    } finally {
      await this.database.use((sql) => deleteByIds(sql, 'track_reads', noted, 'run_id'));
      for (const id of noted) this.leftBehind?.delete(id);
    }
  }

  async forgiveAll(): Promise<void> {
    await this.database.use((sql) => sql.run('DELETE FROM track_reads', []));
    this.leftBehind?.clear();
  }
}
