import type { TimeValue, Trend, TrendPoint } from '../../interfaces/analysis';
import type { Run } from '../../interfaces/run';
import { medianInPlace } from './median';

/** More points than this make a scribble when joined. */
const MAX_JOINED_POINTS = 60;
const MAX_SPANS = 30;

/** Medians of fewer would jump with every hard or easy week. */
const POINTS_PER_SPAN = 15;

/** An outlier, which would flatten all other points, is this many typical deviations and this share off the median. */
const OUTLIER_DEVIATIONS = 6;
const OUTLIER_SHARE = 0.25;

function spanMedians(points: readonly TrendPoint[]): TimeValue[] {
  const firstMs = points[0].timeMs;
  const spanMs =
    (points[points.length - 1].timeMs - firstMs + 1) / Math.min(MAX_SPANS, Math.ceil(points.length / POINTS_PER_SPAN));
  const medians: TimeValue[] = [];
  for (let from = 0, to = 0; from < points.length; from = to) {
    const untilMs = firstMs + (Math.floor((points[from].timeMs - firstMs) / spanMs) + 1) * spanMs;
    const values: number[] = [];
    do values.push(points[to++].value);
    while (to < points.length && points[to].timeMs < untilMs);
    medians.push({ timeMs: (points[from].timeMs + points[to - 1].timeMs) / 2, value: medianInPlace(values) });
  }
  return medians;
}

/** Null when no run has a value. */
export function trendOf(newestFirst: readonly Run[], valueOf: (run: Run) => number | null): Trend | null {
  const points: TrendPoint[] = [];
  const values: number[] = [];
  for (let index = newestFirst.length - 1; index >= 0; index--) {
    const run = newestFirst[index];
    const value = valueOf(run);
    if (value === null) continue;
    points.push({ timeMs: run.startMs, day: run.day, value });
    values.push(value);
  }
  if (points.length === 0) return null;

  const median = medianInPlace(values);
  const deviation = medianInPlace(values.map((value) => (value > median ? value - median : median - value)));
  const reach = Math.max(deviation * OUTLIER_DEVIATIONS, median * OUTLIER_SHARE);
  let low = median;
  let high = median;
  for (let index = 0; index < values.length; index++) {
    const value = values[index];
    if (value < low && value >= median - reach) low = value;
    if (value > high && value <= median + reach) high = value;
  }
  return { points, medians: points.length > MAX_JOINED_POINTS ? spanMedians(points) : null, median, low, high };
}
