import type { Run, TimedDistance } from './run';
import type { BestDistance } from './summary';

/** A run's fastest stretch of one of the distances. */
export interface Effort extends TimedDistance {
  readonly distance: BestDistance;
  readonly run: Run;
  /** Not timed from distance samples all the way. */
  readonly isEstimate: boolean;
  readonly hasPause: boolean;
}

/** For each distance, its efforts, fastest first. */
export type Rankings = Readonly<Record<BestDistance, readonly Effort[]>>;

export interface RankedEffort extends Effort {
  readonly rank: number;
  readonly of: number;
}

export interface RaceEstimate {
  readonly distance: BestDistance;
  readonly distanceM: number;
  readonly durationSec: number;
  readonly from: Effort;
}

export type NoBestReason = 'pending' | 'leftOut' | 'noSamples' | 'noRun' | 'locked' | 'notRun';

/** One distance of the bests. */
export interface BestStanding {
  readonly distance: BestDistance;
  readonly best: Effort | NoBestReason;
  /** A longer run without a curve that averaged faster. It sets no best. */
  readonly untimed: Run | null;
}
