import { medianInPlace } from './median';

/** An outlier, which would flatten all other points, is this many typical deviations and this share off the median. */
const OUTLIER_DEVIATIONS = 6;
const OUTLIER_SHARE = 0.25;

export function spanWithoutOutliers(values: readonly number[]): { low: number; high: number } {
  const median = medianInPlace([...values]);
  const deviation = medianInPlace(values.map((value) => (value > median ? value - median : median - value)));
  const reach = Math.max(deviation * OUTLIER_DEVIATIONS, median * OUTLIER_SHARE);
  let low = median;
  let high = median;
  for (let index = 0; index < values.length; index++) {
    const value = values[index];
    if (value < low && value >= median - reach) low = value;
    if (value > high && value <= median + reach) high = value;
  }
  return { low, high };
}
