import { withPlainDigits } from '../../basics/input/numbers';

export const MIN_MAX_HR = 100;
export const MAX_MAX_HR = 230;

export const isValidMaxHr = (bpm: number): boolean => Number.isInteger(bpm) && bpm >= MIN_MAX_HR && bpm <= MAX_MAX_HR;

/** Null unless the text is a whole number in range. */
export function parseMaxHr(text: string): number | null {
  const digits = withPlainDigits(text);
  return /^\d+$/.test(digits) && isValidMaxHr(Number(digits)) ? Number(digits) : null;
}
