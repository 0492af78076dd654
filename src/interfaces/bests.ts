import type { Run, TimedDistance } from './run';
import type { BestDistance } from './summary';

/** A run's fastest stretch of one of the distances. */
export interface Effort extends TimedDistance {
  readonly distance: BestDistance;
  readonly run: Run;
  /** Not timed from distance samples all the way. */
  readonly isEstimate: boolean;
  readonly hasPause: boolean;
  /** The race's own result, as the runner typed it. */
  readonly isOfficial?: boolean;
}

/** For each distance, its efforts, fastest first. */
export type Rankings = Readonly<Record<BestDistance, readonly Effort[]>>;

export interface RankedEffort extends Effort {
  readonly rank: number;
  readonly of: number;
}

/** An effort, or the whole of a run without a curve. */
export interface Performance extends Omit<Effort, 'distance'> {
  readonly distance: BestDistance | null;
}

export interface RaceTime extends TimedDistance {
  readonly distance: BestDistance;
}

export interface RaceEstimates {
  readonly from: Performance;
  readonly isPartOfRun: boolean;
  /** Without the marathon, unless a recent run was long enough. */
  readonly times: readonly RaceTime[];
}

export type NoBestReason =
  'pending' | 'leftOut' | 'doubtful' | 'noSamples' | 'noRun' | 'locked' | 'notInLatest' | 'notRun';

/** One distance of the bests. */
export interface BestStanding {
  readonly distance: BestDistance;
  readonly best: Effort | NoBestReason;
  /** Beside a best from a treadmill. */
  readonly outdoor: Effort | null;
  /** A longer run without a curve that averaged faster. It sets no best. */
  readonly untimed: Run | null;
}

export type SetAsideReason = 'leftOut' | 'doubtful';
