/** The median of one or more values, by quickselect. Reorders the array. */
export function medianInPlace(values: number[]): number {
  const middle = values.length >> 1;
  for (let left = 0, right = values.length - 1; left < right;) {
    const pivot = values[middle];
    let low = left;
    let high = right;
    while (low <= high) {
      while (values[low] < pivot) low++;
      while (values[high] > pivot) high--;
      if (low > high) break;
      const swapped = values[low];
      values[low++] = values[high];
      values[high--] = swapped;
    }
    if (high < middle) left = low;
    if (middle < low) right = high;
  }
  if (values.length % 2 === 1) return values[middle];
  let below = values[0];
  for (let index = 1; index < middle; index++) if (values[index] > below) below = values[index];
  return (below + values[middle]) / 2;
}
