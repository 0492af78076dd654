import type { Interval } from '../../../interfaces/run';

export const MIN_REPS = 3;

/** A rep is this much faster than a recovery beside it. */
export const MIN_CONTRAST = 1.15;

/** A part of a run, on the moving clock. */
export interface CoveredStretch extends Interval {
  readonly distanceM: number;
}

export const spanMsOf = ({ startMs, endMs }: Interval): number => endMs - startMs;

/** Of stretches that need not touch, taken together. */
export function speedOf(stretches: readonly CoveredStretch[]): number {
  let distanceM = 0;
  let spanMs = 0;
  for (const stretch of stretches) {
    distanceM += stretch.distanceM;
    spanMs += stretch.endMs - stretch.startMs;
  }
  return (distanceM * 1000) / spanMs;
}

export const isWithin = (value: number, other: number, tolerance: number, slack = 0): boolean =>
  Math.abs(value - other) <= Math.max(other * tolerance, slack);

/** Laps are saved to the second, and a runner covers a few metres in it. */
const SLACK = { ms: 1500, metres: 6 };

export const isAlikeInTime = (stretch: Interval, other: Interval, tolerance: number): boolean =>
  isWithin(spanMsOf(stretch), spanMsOf(other), tolerance, SLACK.ms);

export const isAlikeInDistance = (stretch: CoveredStretch, other: CoveredStretch, tolerance: number): boolean =>
  isWithin(stretch.distanceM, other.distanceM, tolerance, SLACK.metres);

export const isAlike = (stretch: CoveredStretch, other: CoveredStretch, tolerance: number): boolean =>
  isAlikeInTime(stretch, other, tolerance) || isAlikeInDistance(stretch, other, tolerance);
