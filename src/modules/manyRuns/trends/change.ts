import type { DayRange } from '../../../interfaces/run';
import type { TrendChange, TrendPoint } from '../../../interfaces/trends';
import { medianInPlace } from '../../basics/maths/median';
import { MIN_RUNS_PER_WINDOW } from '../../oneRun/workout/limits';

export const valuesOf = (points: readonly TrendPoint[]): number[] => points.map(({ value }) => value);

export const medianOf = (points: readonly TrendPoint[]): number => medianInPlace(valuesOf(points));

export const spanOf = (points: readonly TrendPoint[]): DayRange => ({
  from: points[0].day,
  to: points[points.length - 1].day,
});

/** The earliest third and the latest, each made up to `least`. Null where they would overlap. */
export function outerThirds(points: readonly TrendPoint[], least: number): [TrendPoint[], TrendPoint[]] | null {
  const count = Math.max(least, Math.floor(points.length / 3));
  return points.length < 2 * count ? null : [points.slice(0, count), points.slice(-count)];
}

export function changeFrom(
  earlier: readonly TrendPoint[],
  recent: readonly TrendPoint[],
  isWholeRange: boolean,
): TrendChange | null {
  if (Math.min(earlier.length, recent.length) < MIN_RUNS_PER_WINDOW) return null;
  return { amount: medianOf(recent) - medianOf(earlier), recent: null, earlier: isWholeRange ? null : spanOf(earlier) };
}

export function changeWithin(points: readonly TrendPoint[], least = MIN_RUNS_PER_WINDOW): TrendChange | null {
  const thirds = outerThirds(points, least);
  if (!thirds) return null;
  const [earlier, recent] = thirds;
  return { amount: medianOf(recent) - medianOf(earlier), recent: spanOf(recent), earlier: spanOf(earlier) };
}
