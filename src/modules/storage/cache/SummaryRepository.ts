import { equals } from 'ramda';
import type { DetailKind } from '../../../interfaces/details';
import type { Summary, SummaryRecord, SummaryRecords } from '../../../interfaces/summary';
import { logFailure } from '../../basics/failures/failureOf';
import { headOf, SUMMARY_VERSION } from '../../oneRun/summary/summarise';
import type { Database } from '../database/Database';
import { isAmong, upsert } from '../database/statements';
import { checksumOf } from './checksum';
import { toDetailRow, toPart, toState, type DetailPart, type DetailRow } from './detailRows';
import { RunRepository } from './RunRepository';

/** Few enough to check and parse within a frame. */
const PAGE_SIZE = 50;

function toSummaryRow(runId: string, record: SummaryRecord, isUnmatched: boolean) {
  const content = JSON.stringify(record.summary);
  return {
    run_id: runId,
    version: SUMMARY_VERSION,
    run_fingerprint: record.runFingerprint,
    state: record.state,
    lacking_at_ms: record.lackingAtMs,
    is_unmatched: Number(isUnmatched),
    has_head: Number(record.head !== null),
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

function toRecord(row: SummaryRow): SummaryRecord {
  const isCurrent = row.version === SUMMARY_VERSION;
  const isWanted = isCurrent || row.has_head === 1;
  const content = isWanted && row.checksum === checksumOf([row.content]) ? (JSON.parse(row.content) as Summary) : null;
  if (isWanted && !content) logFailure('loading summaries', 'A damaged row');
  return {
    summary: isCurrent ? content : null,
    head: content && headOf(content),
    runFingerprint: row.run_fingerprint,
    state: toState(row.state),
    lackingAtMs: row.lacking_at_ms,
  };
}

/** Each run's detail, and the summary that was made of it. The summaries are also kept in memory. */
export class SummaryRepository {
  /** The runs whose signatures have been compared with the others', and matched none. */
  readonly unmatchedIds = new Set<string>();
  private readonly records = new Map<string, SummaryRecord>();
  private copy: SummaryRecords | null = null;
  private isLoaded = false;

  constructor(
    private readonly database: Database,
    storedRuns: RunRepository,
  ) {
    database.onReset(() => this.forget([...this.records.keys()]));
    storedRuns.onDeletion((ids) => this.forget(ids));
  }

  /** The very same map until a record changes. */
  async snapshot(): Promise<SummaryRecords> {
    await this.load();
    return (this.copy ??= new Map(this.records));
  }

  /** The few records that change the list of runs. The first screen waits for no other. */
  async heads(): Promise<SummaryRecords> {
    const rows = await this.database.use((sql) => sql.all<SummaryRow>('SELECT * FROM summaries WHERE has_head'));
    return new Map(rows.map((row) => [row.run_id, toRecord(row)]));
  }

  recordOf(runId: string): SummaryRecord | undefined {
    return this.records.get(runId);
  }

  /** A damaged row is left out, and so counts as never read. */
  async parts(runId: string, kind: DetailKind | null = null): Promise<DetailPart[]> {
    if (this.isLoaded && !this.records.has(runId)) return [];
    const rows = await this.database.use((sql) =>
      sql.all<DetailRow>('SELECT * FROM details WHERE run_id = ? AND kind = coalesce(?, kind)', [runId, kind]),
    );
    const parts = rows.map(toPart).filter((part) => part !== null);
    if (parts.length < rows.length) logFailure('loading a run’s detail', `Damaged rows: ${rows.length - parts.length}`);
    return parts;
  }

  /** Saves all or nothing. A run with a new signature has to be matched again. */
  async save(changes: readonly SummaryChange[]): Promise<void> {
    if (changes.length === 0) return;
    const staysUnmatched = ({ runId, record }: SummaryChange) =>
      this.unmatchedIds.has(runId) && equals(this.records.get(runId)?.summary?.signature, record.summary?.signature);
    await this.database.transaction(async (sql) => {
      for (const group of inGroups(changes)) {
        const rows = group.map(({ runId, part }) => ({ run_id: runId, ...toDetailRow(part) }));
        await upsert(sql, 'details', rows);
      }
      const rows = changes.map((change) => toSummaryRow(change.runId, change.record, staysUnmatched(change)));
      await upsert(sql, 'summaries', rows);
    });
    for (const change of changes) {
      if (!staysUnmatched(change)) this.unmatchedIds.delete(change.runId);
      this.records.set(change.runId, change.record);
    }
    this.copy = null;
  }

  /** Has one kind of every run read again, or all kinds. */
  async markDue(kind: DetailKind | null): Promise<void> {
    await this.database.transaction(async (sql) => {
      await sql.run("UPDATE details SET state = 'due' WHERE kind = coalesce(?, kind)", [kind]);
      await sql.run("UPDATE summaries SET state = 'due'", []);
    });
    for (const [runId, record] of this.records) this.records.set(runId, { ...record, state: 'due' });
    this.copy = null;
  }

  async markUnmatched(runIds: readonly string[], isUnmatched: boolean): Promise<void> {
    if (runIds.length === 0) return;
    const update = `UPDATE summaries SET is_unmatched = ? WHERE ${isAmong('run_id')}`;
    await this.database.use((sql) => sql.run(update, [Number(isUnmatched), JSON.stringify(runIds)]));
    for (const runId of runIds) this.unmatchedIds[isUnmatched ? 'add' : 'delete'](runId);
  }

  async load(): Promise<void> {
    for (let afterRow = 0; !this.isLoaded;) {
      const rows = await this.database.use((sql) =>
        sql.all<SummaryRow & { row: number }>(
          'SELECT rowid AS row, * FROM summaries WHERE rowid > ? ORDER BY rowid LIMIT ?',
          [afterRow, PAGE_SIZE],
        ),
      );
      for (const row of rows) {
        this.records.set(row.run_id, toRecord(row));
        if (row.is_unmatched === 1) this.unmatchedIds.add(row.run_id);
      }
      const lastRow = rows[PAGE_SIZE - 1]?.row ?? 0;
      this.isLoaded = lastRow <= afterRow;
      afterRow = lastRow;
    }
  }

  private forget(runIds: readonly string[]): void {
    for (const runId of runIds) {
      this.unmatchedIds.delete(runId);
      if (this.records.delete(runId)) this.copy = null;
    }
  }
}
