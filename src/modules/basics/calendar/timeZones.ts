import moment from 'moment';
import { memoizeWith } from 'ramda';
import type { LocalTime } from '../../../interfaces/run';
import { logFailure } from '../failures/failureOf';

/** Apple names a zone with a fixed offset like `GMT+0530`, which Intl does not know. */
const FIXED_OFFSET = /^(?:GMT|UTC)([+-](?:0\d|1[0-4]):?[0-5]\d)$/;

const DIGITS = { year: 'numeric', month: '2-digit', day: '2-digit', hour: '2-digit', minute: '2-digit' } as const;

const formatterFor = memoizeWith(String, (timeZone: string) => {
  try {
    return new Intl.DateTimeFormat('en-US', { timeZone, hour12: false, ...DIGITS });
  } catch (error) {
    logFailure('reading a time zone', error);
    return null;
  }
});

const localTimeOfMoment = (time: moment.Moment): LocalTime => ({
  day: time.format('YYYY-MM-DD'),
  minute: time.hours() * 60 + time.minutes(),
});

/** Null when the zone is not valid. */
export function localTimeInZone(timeMs: number, timeZone: string): LocalTime | null {
  const offset = FIXED_OFFSET.exec(timeZone)?.[1];
  if (offset) return localTimeOfMoment(moment.utc(timeMs).utcOffset(offset));
  const parts = formatterFor(timeZone)?.format(timeMs).match(/\d+/g);
  if (!parts) return null;
  const [month, day, year, hour, minute] = parts;
  // Some engines write the hour after midnight as 24.
  return { day: `${year}-${month}-${day}`, minute: (Number(hour) % 24) * 60 + Number(minute) };
}

/** In the phone's zone, as the system names it. */
export const localTimeOnPhone = (timeMs: number, timeZone: string | null): LocalTime =>
  (timeZone ? localTimeInZone(timeMs, timeZone) : null) ?? localTimeOfMoment(moment(timeMs));
