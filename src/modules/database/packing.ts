import type { Route, Series, TimeByBpm } from '../../interfaces/samples';

/** Each column's name, in stored order, and the fixed-point steps per unit that it keeps. */
type Layout<Table> = readonly (readonly [column: keyof Table, scale: number])[];

const MAX_VARINT_BYTES = 8;

/**
 * The row count, then column after column. A value is its difference from the one before, as a zigzag
 * varint. Arithmetic stands in for bit shifts, as epoch milliseconds need more than 32 bits.
 */
function codec<Table extends Record<keyof Table, number[]>>(layout: Layout<Table>) {
  function pack(table: Table): Uint8Array {
    const rows = table[layout[0][0]].length;
    const bytes = new Uint8Array((1 + rows * layout.length) * MAX_VARINT_BYTES);
    let length = 0;
    const write = (unsigned: number) => {
      for (; unsigned >= 128; unsigned = Math.floor(unsigned / 128)) bytes[length++] = (unsigned % 128) + 128;
      bytes[length++] = unsigned;
    };
    write(rows);
    for (const [column, scale] of layout) {
      let previous = 0;
      for (const value of table[column]) {
        const fixed = Math.round(value * scale);
        write(fixed >= previous ? (fixed - previous) * 2 : (previous - fixed) * 2 - 1);
        previous = fixed;
      }
    }
    return bytes.slice(0, length);
  }

  function unpack(bytes: Uint8Array | null | undefined): Table {
    let position = 0;
    const read = () => {
      for (let unsigned = 0, weight = 1; bytes && position < bytes.length; weight *= 128) {
        const byte = bytes[position++];
        if (byte < 128) return unsigned + byte * weight;
        unsigned += (byte - 128) * weight;
      }
      throw new Error('A stored series is malformed.');
    };
    const rows = bytes ? read() : 0;
    const columns = layout.map(([column, scale]) => {
      const values: number[] = [];
      for (let row = 0, fixed = 0; row < rows; row++) {
        const unsigned = read();
        fixed += unsigned % 2 === 0 ? unsigned / 2 : -(unsigned + 1) / 2;
        values.push(fixed / scale);
      }
      return [column, values];
    });
    return Object.fromEntries(columns) as Table;
  }

  return { pack, unpack };
}

export const seriesCodec = codec<Series>([
  ['startMs', 1],
  ['endMs', 1],
  ['value', 1e4],
]);
export const routeCodec = codec<Route>([
  ['timeMs', 1],
  ['latitude', 1e7],
  ['longitude', 1e7],
]);
export const timeByBpmCodec = codec<TimeByBpm>([
  ['bpm', 1],
  ['timeMs', 1],
]);
