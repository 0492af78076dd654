import type { Skipped } from '../types';

/** A date, number or unit that cannot be read. It refuses the file only where a run cannot do without it. */
export class OddValue extends Error {}

/** Counts the value as skipped, if it is odd. */
export function unlessOdd(skipped: Skipped, read: () => void): void {
  try {
    read();
  } catch (error) {
    if (!(error instanceof OddValue)) throw error;
    skipped.values++;
  }
}

export const quoted = (text: string): string => `“${text.slice(0, 40)}”`;
