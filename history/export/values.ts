import { METRES_PER_FOOT, METRES_PER_UNIT } from '../../src/modules/format/units';

const DATE = /^(\d{4})-(\d\d)-(\d\d) (\d\d?):(\d\d):(\d\d)\s(?:([AP])M )?([+-])(\d\d):?(\d\d)$/i;

/** "2024-12-26 14:28:57 +0100". A phone on the 12-hour clock may write "2:28:57 PM". */
export function parseDate(text = ''): number {
  const parts = DATE.exec(text);
  if (!parts) throw new Error(`it holds the date “${text.slice(0, 40)}”, which is not in Health’s form.`);
  const [, year, month, day, hour, minute, second, half, sign, offsetHours, offsetMinutes] = parts;
  const hours = half ? (Number(hour) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hour);
  const offset = (sign === '-' ? -1 : 1) * (Number(offsetHours) * 60 + Number(offsetMinutes));
  return Date.UTC(Number(year), Number(month) - 1, Number(day), hours, Number(minute) - offset, Number(second));
}

/** For each unit that an export may use, how many of ours it is. */
export type Units = ReadonlyMap<string, number>;

const unitsOf = (factors: Record<string, number>): Units => new Map(Object.entries(factors));

export const UNITS = {
  metres: unitsOf({ m: 1, km: 1000, cm: 0.01, mi: METRES_PER_UNIT.mi, yd: 0.9144, ft: METRES_PER_FOOT, in: 0.0254 }),
  seconds: unitsOf({ s: 1, sec: 1, min: 60, hr: 3600 }),
  milliseconds: unitsOf({ ms: 1, s: 1000 }),
  bpm: unitsOf({ 'count/min': 1, 'count/s': 60 }),
  count: unitsOf({ count: 1 }),
  watts: unitsOf({ W: 1, kW: 1000 }),
  vo2max: unitsOf({ 'mL/min·kg': 1, 'mL/kg·min': 1, 'ml/kg*min': 1, 'ml/(kg*min)': 1 }),
};

const unknownUnit = (unit: string, what: string) =>
  new Error(`it gives ${what} in the unknown unit “${unit.slice(0, 40)}”.`);

function parseNumber(text: string, what: string): number {
  const value = text.trim() === '' ? NaN : Number(text);
  if (!Number.isFinite(value)) throw new Error(`it gives ${what} as “${text.slice(0, 40)}”, which is no number.`);
  return value;
}

export function factorOf(unit = '', units: Units, what: string): number {
  const factor = units.get(unit);
  if (factor === undefined) throw unknownUnit(unit, what);
  return factor;
}

/** To a thousandth of our unit, so that kilometres and miles give the same. */
export const parseQuantity = (text = '', factor: number, what: string): number =>
  Math.round(parseNumber(text, what) * factor * 1000) / 1000;

/** "6347 cm". */
export function parseClimbM(text: string): number {
  const [value, unit] = text.trim().split(/\s+/);
  return parseQuantity(value, factorOf(unit, UNITS.metres, 'a climb'), 'a climb');
}

/** "45.271 degF". */
export function parseTemperatureC(text: string): number {
  const [value, unit = ''] = text.trim().split(/\s+/);
  const degrees = parseNumber(value, 'a temperature');
  if (unit === 'degC') return degrees;
  if (unit === 'degF') return (degrees - 32) / 1.8;
  throw unknownUnit(unit, 'a temperature');
}
