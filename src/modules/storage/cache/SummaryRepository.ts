import type { DetailKind } from '../../../interfaces/details';
import type { Summary, SummaryRecord } from '../../../interfaces/summary';
import { logFailure } from '../../basics/failures/failureOf';
import type { Database } from '../database/Database';
import { isAmong, upsert } from '../database/statements';
import { checksumOf } from './checksum';
import { toDetailRow, toPart, toState, type DetailPart, type DetailRow, type LoadedPart } from './detailRows';
import { RunRepository } from './RunRepository';

/** Few enough to check and parse within a frame. */
const PAGE_SIZE = 50;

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

/** A run's new record, with the parts of its detail that have changed. */
export interface SummaryChange {
  readonly runId: string;
  readonly parts: readonly DetailPart[];
  readonly record: SummaryRecord;
}

/** A statement packs about this many samples or points, so that the screen gets a turn between one and the next. */
const SAMPLES_PER_STATEMENT = 8000;

function inGroups(changes: readonly SummaryChange[]) {
  const groups: { runId: string; part: DetailPart }[][] = [];
  let count = Infinity;
  for (const { runId, parts } of changes) {
    for (const part of parts) {
      count += part.record.count;
      if (count > SAMPLES_PER_STATEMENT) {
        groups.push([]);
        count = part.record.count;
      }
      groups[groups.length - 1].push({ runId, part });
    }
  }
  return groups;
}

/** Each run's detail, and the summary that was made of it. The summaries are also kept in memory. */
export class SummaryRepository {
  readonly records = new Map<string, SummaryRecord>();
  isLoaded = false;
  /** Grows whenever a summary or its state changes. */
  revision = 0;

  constructor(
    private readonly database: Database,
    private readonly version: number,
    storedRuns: RunRepository,
  ) {
    database.onReset(() => {
      this.records.clear();
      this.revision++;
    });
    storedRuns.onDeletion((ids) => ids.forEach((id) => this.records.delete(id)));
  }

  async load(): Promise<void> {
    for (let afterRow = 0; !this.isLoaded; this.revision++) {
      const rows = await this.database.use((sql) =>
        sql.all<SummaryRow & { row: number }>(
          'SELECT rowid AS row, * FROM summaries WHERE rowid > ? ORDER BY rowid LIMIT ?',
          [afterRow, PAGE_SIZE],
        ),
      );
      for (const row of rows) this.records.set(row.run_id, this.toRecord(row));
      const lastRow = rows[PAGE_SIZE - 1]?.row ?? 0;
      this.isLoaded = lastRow <= afterRow;
      afterRow = lastRow;
    }
  }

  /** A damaged row is left out, and so counts as never read. */
  async parts(runId: string, kind: DetailKind | null = null): Promise<LoadedPart[]> {
    if (this.isLoaded && !this.records.has(runId)) return [];
    const rows = await this.database.use((sql) =>
      sql.all<DetailRow>('SELECT * FROM details WHERE run_id = ? AND kind = coalesce(?, kind)', [runId, kind]),
    );
    const parts = rows.map(toPart).filter((part) => part !== null);
    if (parts.length < rows.length) logFailure('loading a run’s detail', `Damaged rows: ${rows.length - parts.length}`);
    return parts;
  }

  /** Saves all or nothing, and nothing for a run that was deleted meanwhile. */
  async save(changes: readonly SummaryChange[]): Promise<void> {
    if (changes.length === 0) return;
    let saved = changes;
    await this.database.transaction(async (sql) => {
      const ids = JSON.stringify(changes.map(({ runId }) => runId));
      const found = await sql.all<{ id: string }>(`SELECT id FROM runs WHERE ${isAmong('id')}`, [ids]);
      saved = changes.filter(({ runId }) => found.some(({ id }) => id === runId));
      for (const group of inGroups(saved)) {
        await upsert(
          sql,
          'details',
          group.map(({ runId, part }) => ({ run_id: runId, ...toDetailRow(part) })),
        );
      }
      await upsert(
        sql,
        'summaries',
        saved.map(({ runId, record }) => toSummaryRow(runId, record, this.version)),
      );
    });
    for (const { runId, record } of saved) this.records.set(runId, record);
    this.revision++;
  }

  /** Has one kind of every run read again, or all kinds. */
  async markDue(kind: DetailKind | null): Promise<void> {
    await this.database.transaction(async (sql) => {
      await sql.run("UPDATE details SET state = 'due' WHERE kind = coalesce(?, kind)", [kind]);
      await sql.run("UPDATE summaries SET state = 'due'", []);
    });
    this.revise([...this.records.keys()], { state: 'due' });
    this.revision++;
  }

  async markUnmatched(runIds: readonly string[], isUnmatched: boolean): Promise<void> {
    if (runIds.length === 0) return;
    await this.database.use((sql) =>
      sql.run(`UPDATE summaries SET is_unmatched = ? WHERE ${isAmong('run_id')}`, [
        Number(isUnmatched),
        JSON.stringify(runIds),
      ]),
    );
    this.revise(runIds, { isUnmatched });
  }

  private revise(runIds: readonly string[], fields: Partial<SummaryRecord>): void {
    for (const runId of runIds) {
      const record = this.records.get(runId);
      if (record) this.records.set(runId, { ...record, ...fields });
    }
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
