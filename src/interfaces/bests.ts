import type { CurveBasis } from './curve';
import type { Run, TimedDistance } from './run';
import type { BestDistance } from './summary';

/** A run's fastest stretch of one of the distances. */
export interface Effort extends TimedDistance {
  readonly distance: BestDistance;
  readonly run: Run;
  /** Not timed from distance samples all the way. */
  readonly isEstimate: boolean;
  /** Of the run's curve. Null where only the whole run could be timed. */
  readonly basis: CurveBasis | null;
  readonly hasPause: boolean;
  readonly isDownhill?: boolean;
  /** The race's own result, as the runner typed it. */
  readonly isOfficial?: boolean;
}

/** For each distance, its efforts, fastest first. */
export type Rankings = Readonly<Record<BestDistance, readonly Effort[]>>;

export interface RankedEffort extends Effort {
  readonly rank: number;
  readonly of: number;
  /** High enough for the rank to be told. */
  readonly isTop: boolean;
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
  /** From the fastest that the marathon is likely to be, to the slowest. */
  readonly marathonRangeSec: readonly [number, number] | null;
  /** The source's time on the level, where hills moved it. */
  readonly levelSec: number | null;
}

export type NoBestReason =
  'pending' | 'notCounted' | 'leftOut' | 'doubtful' | 'noSamples' | 'noRun' | 'locked' | 'notInLatest' | 'notRun';

/** One distance of the bests. */
export interface BestRow {
  readonly distance: BestDistance;
  readonly best: Effort | NoBestReason;
  /** Beside a best from a treadmill. */
  readonly outdoor: Effort | null;
  /** A longer run without a curve that averaged faster. It leads the row, and the best then has no medal. */
  readonly untimed: Run | null;
}

/** An effort that has just become the best, or the best outdoors behind one from a treadmill. */
export interface NewBest extends Effort {
  readonly isOutdoorsOnly: boolean;
}

export type NoEstimatesReason = 'locked' | 'noRun' | 'barred' | 'hilly' | 'untimed';
