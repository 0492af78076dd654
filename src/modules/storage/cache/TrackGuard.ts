import type { Database } from '../database/Database';

const MAX_ATTEMPTS = 2;

/**
 * A failure while the library reads a track's points can end the app. So the run is noted before the call and
 * struck off after it, and a run whose note was left behind twice is not tried again.
 */
export class TrackGuard {
  constructor(private readonly database: Database) {}

  /** Null for a run that is given up. */
  async around<T>(runId: string, read: () => Promise<T>): Promise<T | null> {
    const noted = await this.database.use((sql) =>
      sql.all(
        `INSERT INTO track_reads VALUES (?, 1)
         ON CONFLICT (run_id) DO UPDATE SET attempts = attempts + 1 WHERE attempts < ? RETURNING attempts`,
        [runId, MAX_ATTEMPTS],
      ),
    );
    if (noted.length === 0) return null;
    try {
      return await read();
    } finally {
      await this.database.use((sql) => sql.run('DELETE FROM track_reads WHERE run_id = ?', [runId]));
    }
  }
}
