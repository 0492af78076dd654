/** The first index from `low` on whose value is at least `least`, or the length. */
export function firstAtLeast(ascending: readonly number[], least: number, low: number): number {
  let high = low;
  // The answer is mostly near `low`, so gallop ahead before the binary search.
  for (let reach = 1; ascending[high] < least; reach *= 2) {
    low = high + 1;
    high += reach;
  }
  while (low < high) {
    const middle = (low + high) >> 1;
    if (ascending[middle] < least) low = middle + 1;
    else high = middle;
  }
  return low;
}
