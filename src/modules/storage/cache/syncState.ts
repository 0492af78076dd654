import * as v from 'valibot';
import type { SqlConnection } from '../../../interfaces/sql';
import { upsert } from '../database/statements';

const stored = <Schema extends v.GenericSchema>(schema: Schema, fallback: v.InferOutput<Schema>) =>
  v.fallback(v.pipe(v.string(), v.parseJson(), schema), fallback as never);

const anchor = stored(v.nullable(v.string()), null);

const schema = v.object({
  anchor,
  vo2maxAnchor: anchor,
  restingHrAnchor: anchor,
  /** Health showed no workout at all, as when access is withdrawn. */
  isHidden: stored(v.boolean(), false),
  hasSyncedOnce: stored(v.boolean(), false),
  /** When the first full sync ended. */
  firstSyncMs: stored(v.number(), 0),
  /** The runner's entries were there before the runs, as on a new phone. */
  isRestored: stored(v.boolean(), false),
  /** The shapes that the unmatched runs have been compared with. */
  comparedShapes: stored(v.array(v.string()), []),
  /** The kinds of detail of which Health showed nothing. Null until it has been asked. */
  hiddenKinds: stored(v.nullable(v.array(v.string())), null),
});

export type SyncState = v.InferOutput<typeof schema>;

/** A missing or damaged value falls back to that of a new install. */
export async function readSyncState(sql: SqlConnection): Promise<SyncState> {
  const rows = await sql.all<{ key: string; value: string }>('SELECT * FROM sync_state');
  return v.parse(schema, Object.fromEntries(rows.map(({ key, value }) => [key, value])));
}

export const writeSyncState = (sql: SqlConnection, change: Partial<SyncState>): Promise<void> =>
  upsert(
    sql,
    'sync_state',
    Object.entries(change).map(([key, value]) => ({ key, value: JSON.stringify(value) })),
  );
