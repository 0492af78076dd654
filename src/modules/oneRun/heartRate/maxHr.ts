import { withPlainDigits } from '../../basics/input/numbers';

export const MIN_MAX_HR = 100;
export const MAX_MAX_HR = 230;

export const isValidMaxHr = (bpm: number): boolean => Number.isInteger(bpm) && bpm >= MIN_MAX_HR && bpm <= MAX_MAX_HR;

/** NaN unless the text is a whole number. */
export function parseBpm(text: string): number {
  const digits = withPlainDigits(text).replace(/\s*bpm$/i, '');
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}
