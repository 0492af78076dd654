import type { Interval } from './run';

/** A run's heights, on its moving clock. */
export interface Hills {
  readonly timeMs: readonly number[];
  readonly altitudeM: readonly number[];
  /** The height reached by running alone, without what a pause or a reset of the sensor changed. */
  readonly heightM: readonly number[];
  readonly climbs: readonly Climb[];
  readonly climbM: number;
  /** Where the track has no height. */
  readonly gaps: readonly Interval[];
  /** They take at most a tenth of the run. */
  readonly isWhole: boolean;
  /** The level distance so far, every 50 m along the curve. Null without a curve, and unless whole. */
  readonly level: { readonly timeMs: readonly number[]; readonly distanceM: readonly number[] } | null;
}

/** From a turning point to the next above it. */
export interface Climb extends Interval {
  readonly fromM: number;
  readonly toM: number;
}
