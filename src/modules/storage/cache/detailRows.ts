import type { DetailKind, DetailRecord } from '../../../interfaces/details';
import type { Series, Track } from '../../../interfaces/samples';
import { checksumOf } from './checksum';
import { seriesCodec, trackCodec } from './packing';

/** One kind of one run's detail. A form figure has no content. */
export interface DetailPart {
  readonly kind: DetailKind;
  readonly record: DetailRecord;
  readonly content: Series | Track | null;
}

export interface LoadedPart extends DetailPart {
  /** Stored without a checksum, and cleaned by older rules. */
  readonly isFormat1: boolean;
}

const columnsOf = ({ kind, record, content }: DetailPart) => ({
  kind,
  state: record.state,
  is_own: Number(record.isOwn),
  is_by_minute: Number(record.isByMinute),
  is_left_out: Number(record.isLeftOut),
  count: record.count,
  average: record.average,
  content: content && ('value' in content ? seriesCodec.pack(content) : trackCodec.pack(content)),
});

type Columns = ReturnType<typeof columnsOf>;
export type DetailRow = Columns & { checksum: number | null };

/** Without the state, which SQL changes in place. */
const checksumOfRow = (row: Columns) =>
  checksumOf([row.kind, row.is_own, row.is_by_minute, row.is_left_out, row.count, row.average], row.content);

export function toDetailRow(part: DetailPart): DetailRow {
  const columns = columnsOf(part);
  return { ...columns, checksum: checksumOfRow(columns) };
}

export const toState = (stored: string): DetailRecord['state'] =>
  stored === 'read' || stored === 'thin' ? stored : 'due';

/** Null for a damaged row. */
export function toPart(row: DetailRow): LoadedPart | null {
  if (row.content !== null && !ArrayBuffer.isView(row.content)) return null;
  if (row.checksum !== null && row.checksum !== checksumOfRow(row)) return null;
  const content = row.content && (row.kind === 'track' ? trackCodec : seriesCodec).unpack(row.content);
  if (row.content && !content) return null;
  const record = {
    state: toState(row.state),
    isOwn: row.is_own === 1,
    isByMinute: row.is_by_minute === 1,
    isLeftOut: row.is_left_out === 1,
    count: row.count,
    average: row.average,
  };
  return { kind: row.kind, record, content, isFormat1: row.checksum === null };
}
