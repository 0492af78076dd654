import { partition, splitEvery } from 'ramda';
import type { DetailKind } from '../../../interfaces/details';
import type { Summary, SummaryRecord } from '../../../interfaces/summary';
import { logFailure } from '../../basics/failures/failureOf';
import type { Database } from '../database/Database';
import { upsert } from '../database/statements';
import { checksumOf } from './checksum';
import { toDetailRow, toPart, toState, type DetailPart, type DetailRow, type LoadedPart } from './detailRows';

/** Few enough to check and parse within a frame or two. */
const PAGE_SIZE = 200;

function toSummaryRow(runId: string, record: SummaryRecord, version: number) {
  const content = JSON.stringify(record.summary);
  return {
    run_id: runId,
    version,
    run_fingerprint: record.runFingerprint,
    state: record.state,
    next_read_ms: record.nextReadMs,
    is_unmatched: Number(record.isUnmatched),
    content,
    checksum: checksumOf([content]),
  };
}

type SummaryRow = ReturnType<typeof toSummaryRow>;

/** Each run's detail, and the summary that was made of it. */
export class SummaryRepository {
  constructor(
    private readonly database: Database,
    private readonly version: number,
  ) {}

  async records(): Promise<Map<string, SummaryRecord>> {
    const records = new Map<string, SummaryRecord>();
    for (let afterRow = 0, isFull = true; isFull;) {
      const rows = await this.database.use((sql) =>
        sql.all<SummaryRow & { row: number }>(
          'SELECT rowid AS row, * FROM summaries WHERE rowid > ? ORDER BY rowid LIMIT ?',
          [afterRow, PAGE_SIZE],
        ),
      );
      for (const row of rows) records.set(row.run_id, this.toRecord(row));
      isFull = rows.length === PAGE_SIZE && rows[PAGE_SIZE - 1].row > afterRow;
      if (isFull) afterRow = rows[PAGE_SIZE - 1].row;
    }
    return records;
  }

  /** A damaged row is left out, and so counts as never read. */
  async parts(runId: string, kind: DetailKind | null = null): Promise<LoadedPart[]> {
    const rows = await this.database.use((sql) =>
      sql.all<DetailRow>('SELECT * FROM details WHERE run_id = ? AND kind = coalesce(?, kind)', [runId, kind]),
    );
    const parts = rows.map(toPart).filter((part) => part !== null);
    if (parts.length < rows.length) logFailure('loading a run’s detail', `Damaged rows: ${rows.length - parts.length}`);
    return parts;
  }

  /** Saves all or nothing, and nothing for a run that was deleted meanwhile. */
  save(runId: string, parts: readonly DetailPart[], record: SummaryRecord): Promise<void> {
    return this.database.transaction(async (sql) => {
      if ((await sql.all('SELECT 1 FROM runs WHERE id = ?', [runId])).length === 0) return;
      // A statement for each BLOB, so that the screen gets a turn between one packing and the next.
      const [packed, bare] = partition(({ content }) => content !== null, parts);
      for (const batch of [bare, ...splitEvery(1, packed)]) {
        await upsert(
          sql,
          'details',
          batch.map((part) => ({ run_id: runId, ...toDetailRow(part) })),
        );
      }
      await upsert(sql, 'summaries', [toSummaryRow(runId, record, this.version)]);
    });
  }

  /** Has one kind of every run read again, or all kinds, also the tracks that were given up. */
  markDue(kind: DetailKind | null): Promise<void> {
    return this.database.transaction(async (sql) => {
      await sql.run("UPDATE details SET state = 'due' WHERE kind = coalesce(?, kind)", [kind]);
      await sql.run("UPDATE summaries SET state = 'due'", []);
      if (kind === null) await sql.run('DELETE FROM track_reads', []);
    });
  }

  markUnmatched(runIds: readonly string[]): Promise<void> {
    return this.database.use((sql) =>
      sql.run('UPDATE summaries SET is_unmatched = 1 WHERE run_id IN (SELECT value FROM json_each(?))', [
        JSON.stringify(runIds),
      ]),
    );
  }

  private toRecord(row: SummaryRow): SummaryRecord {
    const isCurrent = row.version === this.version;
    const isSound = isCurrent && row.checksum === checksumOf([row.content]);
    if (isCurrent && !isSound) logFailure('loading summaries', 'A damaged row');
    return {
      summary: isSound ? (JSON.parse(row.content) as Summary) : null,
      runFingerprint: row.run_fingerprint,
      state: toState(row.state),
      nextReadMs: row.next_read_ms,
      isUnmatched: row.is_unmatched === 1,
    };
  }
}
