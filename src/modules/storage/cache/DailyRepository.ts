import type { DailyKind, DailyReading } from '../../../interfaces/daily';
import { logFailure } from '../../basics/failures/failureOf';
import type { Database } from '../database/Database';
import { deleteByIds, upsert } from '../database/statements';
import { checksumOf } from './checksum';
import { readSyncState, writeSyncState } from './syncState';

const toRow = ({ id, kind, day, value, sourceId }: DailyReading) => ({
  id,
  kind,
  day,
  value,
  source_id: sourceId,
  checksum: checksumOf([day, value]),
});

interface DailyChange {
  readonly readings?: readonly DailyReading[];
  readonly deletedIds?: readonly string[];
  /** Left as it is when undefined. */
  readonly anchor?: string | null;
}

export class DailyRepository {
  private readonly loaded = new Map<DailyKind, readonly DailyReading[]>();

  constructor(private readonly database: Database) {
    database.onReset(() => this.loaded.clear());
  }

  /** Oldest first. The very same array until a reading changes. */
  async readings(kind: DailyKind): Promise<readonly DailyReading[]> {
    const readings = this.loaded.get(kind) ?? (await this.load(kind));
    this.loaded.set(kind, readings);
    return readings;
  }

  /** A damaged row is left out, and has the kind read again from its start. */
  private async load(kind: DailyKind): Promise<DailyReading[]> {
    const rows = await this.database.use((sql) =>
      sql.all<ReturnType<typeof toRow>>('SELECT * FROM daily WHERE kind = ? ORDER BY day, id', [kind]),
    );
    const damaged = new Set(rows.filter(({ day, value, checksum }) => checksum !== checksumOf([day, value])));
    if (damaged.size > 0) {
      logFailure('loading daily figures', `Damaged rows: ${damaged.size}`);
      await this.commit(kind, { deletedIds: [...damaged].map(({ id }) => id), anchor: null });
    }
    return rows
      .filter((row) => !damaged.has(row))
      .map(({ id, day, value, source_id }) => ({ id, kind, day, value, sourceId: source_id }));
  }

  async anchor(kind: DailyKind): Promise<string | null> {
    return (await this.database.use(readSyncState))[`${kind}Anchor`];
  }

  /** Rows and anchor are saved together or not at all. */
  commit(kind: DailyKind, { readings = [], deletedIds = [], anchor }: DailyChange): Promise<void> {
    this.loaded.delete(kind);
    return this.database.transaction(async (sql) => {
      await upsert(sql, 'daily', readings.map(toRow));
      await deleteByIds(sql, 'daily', deletedIds);
      if (anchor !== undefined) await writeSyncState(sql, { [`${kind}Anchor`]: anchor });
    });
  }
}
