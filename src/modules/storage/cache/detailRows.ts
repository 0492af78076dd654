import type { DetailKind, DetailRecord, ReadState } from '../../../interfaces/details';
import type { Series, Track } from '../../../interfaces/samples';
import { checksumOf } from './checksum';
import { seriesCodec, trackCodec } from './packing';

/** One kind of one run's detail. A form figure has no content. */
export interface DetailPart {
  readonly kind: DetailKind;
  readonly record: DetailRecord;
  readonly content: Series | Track | null;
}

const columnsOf = ({ kind, record, content }: DetailPart) => ({
  kind,
  state: record.state,
  is_own: Number(record.isOwn),
  is_by_minute: Number(record.isByMinute),
  is_skipped: Number(record.isSkipped),
  count: record.count,
  average: record.average,
  content: content && ('value' in content ? seriesCodec.pack(content) : trackCodec.pack(content)),
});

type Columns = ReturnType<typeof columnsOf>;
export type DetailRow = Columns & { checksum: number };

/** Without the state, which SQL changes in place. */
const checksumOfRow = (row: Columns) =>
  checksumOf([row.kind, row.is_own, row.is_by_minute, row.is_skipped, row.count, row.average], row.content);

export function toDetailRow(part: DetailPart): DetailRow {
  const columns = columnsOf(part);
  return { ...columns, checksum: checksumOfRow(columns) };
}

export const toState = (stored: string): ReadState => (stored === 'read' || stored === 'provisional' ? stored : 'due');

/** Null for a damaged row. */
export function toPart(row: DetailRow): DetailPart | null {
  const isBlob = row.content === null || ArrayBuffer.isView(row.content);
  return isBlob && row.checksum === checksumOfRow(row) ? unpackRow(row) : null;
}

export function unpackRow(row: DetailRow): DetailPart | null {
  const content = row.content && (row.kind === 'track' ? trackCodec : seriesCodec).unpack(row.content);
  if (row.content && !content) return null;
  const record = {
    state: toState(row.state),
    isOwn: row.is_own === 1,
    isByMinute: row.is_by_minute === 1,
    isSkipped: row.is_skipped === 1,
    count: row.count,
    average: row.average,
  };
  return { kind: row.kind, record, content };
}
