import { buf, str } from 'crc-32';
import type { SqlValue } from '../../../interfaces/sql';

/** CRC-32 of a row's values, so that damage to any of them is noticed. */
export function checksumOf(values: readonly Exclude<SqlValue, Uint8Array>[], blob?: Uint8Array | null): number {
  const ofValues = str(values.join());
  return blob ? buf(blob, ofValues) : ofValues;
}
