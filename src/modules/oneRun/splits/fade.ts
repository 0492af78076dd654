import { mean, median, range, sortBy } from 'ramda';
import type { Split } from '../../../interfaces/details';

/** A slow split is this much slower than those before the fade, and their typical one this much. */
const SLOW = 1.03;
const FADED = 1.05;
/** A fade outlasts a good kilometre, or the sprint for the line. */
const SLOW_SHARE = 0.8;
const MIN_SPLITS = 3;

function isFade(before: readonly number[], after: readonly number[]): boolean {
  const isSlow = (pace: number) => pace >= median(before) * SLOW;
  const lasts = after.filter(isSlow).length >= after.length * SLOW_SHARE;
  return lasts && after.slice(0, MIN_SPLITS).every(isSlow) && median(after) >= median(before) * FADED;
}

/** How far the run had gone when it slowed for good, on the level. Null where it did not. */
export function fadeStartM(splits: readonly Split[]): number | null {
  const full = splits.filter(({ isFull }) => isFull);
  const paces = full.map((split) => split.levelPaceSecPerKm ?? split.paceSecPerKm ?? 0);
  // The cut that explains most of the splits' spread.
  const contrastAt = (start: number) =>
    (mean(paces.slice(start)) - mean(paces.slice(0, start))) * Math.sqrt(start * (paces.length - start));
  const [start] = sortBy((each) => -contrastAt(each), range(MIN_SPLITS, paces.length - MIN_SPLITS + 1));
  return start && isFade(paces.slice(0, start), paces.slice(start)) ? start * full[0].distanceM : null;
}
