import { OddValue, quoted } from './oddValue';

const DATE = /^(\d{1,4})-(\d\d)-(\d\d)\s(\d\d?):(\d\d):(\d\d)(?:\s?([ap])\.?\s?m\.?)?\s([+-])([01]\d):?([0-5]\d)$/i;
/** Stores hold the odd date at the start of 1970, which is still 1969 west of Greenwich. */
const FIRST_YEAR = 1969;
const LAST_YEAR = 2199;

const oddDate = (text: string, fault: string) => new OddValue(`it holds the date ${quoted(text)}, ${fault}.`);

/** "2024-12-26 14:28:57 +0100". A phone on the 12-hour clock may write "2:28:57 PM", or "p. m." with any kind of space. */
export function parseDate(text = ''): number {
  const parts = DATE.exec(text);
  if (!parts) throw oddDate(text, 'which is not in Health’s form');
  const [year, month, day] = [Number(parts[1]), Number(parts[2]), Number(parts[3])];
  const [hour, minute, second] = [Number(parts[4]), Number(parts[5]), Number(parts[6])];
  const [half, sign] = [parts[7], parts[8]];

  // First, as another calendar has other days too.
  if (year < FIRST_YEAR || year > LAST_YEAR)
    throw oddDate(text, 'whose year is of another calendar. Set the phone’s calendar to Gregorian, and export again');
  const dayMs = Date.UTC(year, month - 1, day);
  if (month < 1 || month > 12 || day < 1 || (day > 28 && dayMs >= Date.UTC(year, month, 1)))
    throw oddDate(text, 'whose day does not exist');
  if (hour > (half ? 12 : 23) || minute > 59 || second > 59) throw oddDate(text, 'whose time does not exist');

  const hours = half ? (hour % 12) + (/p/i.test(half) ? 12 : 0) : hour;
  const offset = (sign === '-' ? -1 : 1) * (Number(parts[9]) * 60 + Number(parts[10]));
  return dayMs + ((hours * 60 + minute - offset) * 60 + second) * 1000;
}

/** Apple's name for a fixed offset, which Intl does not know. */
const FIXED_OFFSET = /^(GMT|UTC)[+-](0\d|1[0-4]):?[0-5]\d$/;
/** Asking Intl is slow. */
const knownZones = new Set<string>();

export function parseTimeZone(timeZone: string): string {
  if (knownZones.has(timeZone) || FIXED_OFFSET.test(timeZone)) return timeZone;
  try {
    new Intl.DateTimeFormat('en', { timeZone });
  } catch {
    throw new OddValue(`it holds the unknown time zone ${quoted(timeZone)}.`);
  }
  knownZones.add(timeZone);
  return timeZone;
}
