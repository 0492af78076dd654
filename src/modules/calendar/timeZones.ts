import moment from 'moment';
import { memoizeWith } from 'ramda';
import type { Day } from '../../interfaces/run';
import { DAY_FORMAT } from './days';

/** Apple names a zone with a fixed offset like `GMT+0530`, which Intl does not know. */
const FIXED_OFFSET = /^(?:GMT|UTC)([+-](?:0\d|1[0-4]):?[0-5]\d)$/;

const formatterFor = memoizeWith(String, (timeZone: string) => {
  try {
    return new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });
  } catch {
    return null;
  }
});

/** Null when the zone is not valid. */
export function dayInZone(timeMs: number, timeZone: string): Day | null {
  const offset = FIXED_OFFSET.exec(timeZone)?.[1];
  if (offset) return moment.utc(timeMs).utcOffset(offset).format(DAY_FORMAT);
  const parts = formatterFor(timeZone)?.format(timeMs).match(/\d+/g);
  return parts ? `${parts[2]}-${parts[0]}-${parts[1]}` : null;
}
