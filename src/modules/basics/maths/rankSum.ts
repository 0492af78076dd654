import { sum } from 'ramda';
import { firstAtLeast } from './firstAtLeast';

/**
 * Mann and Whitney's test: by how many standard deviations the second sample lies above the first, by rank.
 * Unlike means, ranks are not moved by one odd value.
 */
export function rankSumScore(first: readonly number[], second: readonly number[]): number {
  const ascending = [...first].sort((a, b) => a - b);
  const negated = ascending.map((value) => -value).reverse();
  const below = sum(second.map((value) => firstAtLeast(ascending, value, 0)));
  const above = sum(second.map((value) => firstAtLeast(negated, -value, 0)));
  const pairs = first.length * second.length;
  return (below - above) / 2 / Math.sqrt((pairs * (first.length + second.length + 1)) / 12);
}
