import type { DeletedRun, StoredRun } from '../../../interfaces/run';
import type { SqlConnection } from '../../../interfaces/sql';
import { DAY_MS } from '../../basics/calendar/days';
import { deleteByIds, upsert } from '../database/statements';
import { checksumOf } from './checksum';

/** A workout that is saved again within this time of its deletion is the same run. */
const REMEMBERED_MS = 30 * DAY_MS;

export function rememberDeleted(sql: SqlConnection, runs: readonly StoredRun[], deletedAtMs: number): Promise<void> {
  const rows = runs.flatMap(({ id, startMs, endMs, pauses, durationSec, distanceM, sourceId }) => {
    if (distanceM === null) return [];
    const deleted: DeletedRun = { id, startMs, endMs, pauses, durationSec, distanceM, sourceId, deletedAtMs };
    const content = JSON.stringify(deleted);
    return [{ id, content, checksum: checksumOf([content]) }];
  });
  return upsert(sql, 'deleted_runs', rows);
}

/** The latest deletion first. Those that are too old, or damaged, are dropped for good. */
export async function recallDeleted(sql: SqlConnection, nowMs: number): Promise<DeletedRun[]> {
  const rows = await sql.all<{ id: string; content: string; checksum: number }>(
    'SELECT * FROM deleted_runs ORDER BY rowid DESC',
  );
  const kept: DeletedRun[] = [];
  const droppedIds: string[] = [];
  for (const { id, content, checksum } of rows) {
    const deleted = checksum === checksumOf([content]) ? (JSON.parse(content) as DeletedRun) : null;
    if (deleted && nowMs <= deleted.deletedAtMs + REMEMBERED_MS) kept.push(deleted);
    else droppedIds.push(id);
  }
  await deleteByIds(sql, 'deleted_runs', droppedIds);
  return kept;
}
