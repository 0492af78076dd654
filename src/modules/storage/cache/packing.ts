import type { Series, Track } from '../../../interfaces/samples';

/** Each column's name, in stored order, and the fixed-point steps per unit that it keeps. */
type Layout<Table> = readonly (readonly [column: keyof Table, scale: number])[];

const MAX_VARINT_BYTES = 8;

/** Up to here, bit shifts work. Past it arithmetic stands in for them, as epoch milliseconds need more than 32 bits. */
const MAX_INT32 = 2 ** 31 - 1;

/** Returns the length after it. */
function writeVarint(bytes: Uint8Array, position: number, unsigned: number): number {
  for (; unsigned > MAX_INT32; unsigned = Math.floor(unsigned / 128)) bytes[position++] = (unsigned % 128) + 128;
  for (; unsigned >= 128; unsigned >>= 7) bytes[position++] = (unsigned & 127) + 128;
  bytes[position] = unsigned;
  return position + 1;
}

/** The row count, then column after column. A value is its difference from the one before, as a zigzag varint.
 * Only the first `needed` columns must be there. Those after them may be empty, and then take no bytes. */
function codec<Table extends Record<keyof Table, number[]>>(layout: Layout<Table>, needed = layout.length) {
  const { round } = Math;
  const fromColumns = (columnOf: (column: keyof Table, scale: number) => number[]) =>
    Object.fromEntries(layout.map(([column, scale]) => [column, columnOf(column, scale)])) as Table;

  /** The table as it will come back, so that a summary of it equals one made later from the BLOB. Times are whole already. */
  const rounded = (table: Table) =>
    fromColumns((column, scale) => {
      if (scale === 1) return table[column];
      const values = table[column].concat();
      for (let row = 0; row < values.length; row++) values[row] = round(values[row] * scale) / scale;
      return values;
    });

  function pack(table: Table): Uint8Array {
    const rows = table[layout[0][0]].length;
    const bytes = new Uint8Array((1 + rows * layout.length) * MAX_VARINT_BYTES);
    let length = writeVarint(bytes, 0, rows);
    for (const [column, scale] of layout) {
      const values = table[column];
      for (let row = 0, previous = 0, count = values.length; row < count; row++) {
        const fixed = scale === 1 ? values[row] : round(values[row] * scale);
        const unsigned = fixed >= previous ? (fixed - previous) * 2 : (previous - fixed) * 2 - 1;
        previous = fixed;
        if (unsigned >= 16_384) length = writeVarint(bytes, length, unsigned);
        else if (unsigned < 128) bytes[length++] = unsigned;
        else {
          bytes[length++] = (unsigned & 127) + 128;
          bytes[length++] = unsigned >> 7;
        }
      }
    }
    return bytes.slice(0, length);
  }

  /** Null when the bytes are not a whole table. It never takes more memory than their number allows. */
  function unpack(bytes: Uint8Array): Table | null {
    const size = bytes.length;
    let position = 0;
    let rows = 0;
    for (let weight = 1, byte = 128; byte >= 128; weight *= 128) rows += ((byte = bytes[position++]) & 127) * weight;
    if (!(rows * needed <= size - position)) return null;
    let columns = 0;
    const table = fromColumns((_, scale) => {
      const values: number[] = [];
      if (++columns > needed && position === size) return values;
      let at = position;
      for (let row = 0, fixed = 0; row < rows; row++) {
        let byte = bytes[at++];
        const sign = byte & 1;
        let magnitude = (byte & 127) >> 1;
        for (let weight = 64; byte >= 128; weight *= 128) magnitude += ((byte = bytes[at++]) & 127) * weight;
        fixed += sign ? -magnitude - 1 : magnitude;
        values[row] = fixed / scale;
      }
      position = at;
      return values;
    });
    return position === size ? table : null;
  }

  return { rounded, pack, unpack };
}

export const seriesCodec = codec<Series>([
  ['startMs', 1],
  ['endMs', 1],
  ['value', 1e4],
]);

export const trackCodec = codec<Track>(
  [
    ['timeMs', 1],
    ['latitude', 1e7],
    ['longitude', 1e7],
    ['altitudeM', 10],
  ],
  3,
);
