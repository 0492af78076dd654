import { METRES_PER_FOOT, METRES_PER_UNIT } from '../../src/modules/format/units';
import { OddValue, quoted } from './oddValue';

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

const unknownUnit = (unit: string) => new OddValue(`it holds the unknown unit ${quoted(unit)}.`);

/** NaN for a blank, which `Number` takes for 0. */
export const numberOf = (text = ''): number => (text.trim() === '' ? NaN : Number(text));

function parseNumber(text = ''): number {
  const value = numberOf(text);
  if (!Number.isFinite(value)) throw new OddValue(`it holds ${quoted(text)}, which is no number.`);
  return value;
}

/** To a thousandth of our unit, so that kilometres and miles give the same. */
export function parseQuantity(text: string | undefined, unit: string | undefined = '', units: Units): number {
  const factor = units.get(unit);
  if (factor === undefined) throw unknownUnit(unit);
  return Math.round(parseNumber(text) * factor * 1000) / 1000;
}

export function parseFlag(text: string): boolean {
  if (text !== '0' && text !== '1') throw new OddValue(`it holds ${quoted(text)}, which is neither 0 nor 1.`);
  return text === '1';
}

/** "6347 cm". */
export function parseClimbM(text: string): number {
  const [value, unit] = text.trim().split(/\s+/);
  return parseQuantity(value, unit, UNITS.metres);
}

/** "45.271 degF". */
export function parseTemperatureC(text: string): number {
  const [value, unit = ''] = text.trim().split(/\s+/);
  const degrees = parseNumber(value);
  if (unit === 'degC') return degrees;
  if (unit === 'degF') return (degrees - 32) / 1.8;
  throw unknownUnit(unit);
}
