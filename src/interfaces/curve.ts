import type { StoredDetail } from './details';
import type { Hills } from './hills';
import type { Interval, Run } from './run';
import type { Series, TimeByBpm } from './samples';

/** What a distance curve was built from. */
export type CurveBasis = 'samples' | 'minutes' | 'track';

export type NoCurveReason =
  | 'typedIn'
  | 'noSamples'
  | 'skipped'
  | 'tooCoarse'
  | 'poorTrack'
  | 'distanceMismatch'
  | 'tooManyHoles'
  | 'timeMismatch'
  | 'tooFast'
  | 'leftRunning';

/** A run's distance against its moving time. Splits, efforts and the chart all read it. */
export interface Curve {
  readonly basis: CurveBasis;
  /** One after another, on the moving clock, and not yet scaled. */
  readonly steps: Series;
  /** The sum of the steps. */
  readonly lengthM: number;
  /** What they are scaled to: the run's distance, less what its jumps lose. */
  readonly distanceM: number;
  /** The stretches of jumps and of guessed holes, where nothing was measured. */
  readonly guesses: readonly Interval[];
  /** The holes that the track has filled. */
  readonly fromTrack: readonly Interval[];
  /** It is scaled over a gap that may be a hole or a stand, which moves all of it. */
  readonly isInDoubt: boolean;
}

export interface CurveResult {
  readonly curve: Curve | NoCurveReason;
  /** What jumps have added to the run's own distance, also where the curve is of no use. */
  readonly lostM: number;
}

/** Heart rate along a run. */
export interface HeartRateCourse {
  /** On the moving clock. */
  readonly moving: Series;
  readonly timeByBpm: TimeByBpm;
  /** Of the run's moving time. */
  readonly coveredShare: number;
  /** From minutes or longer samples. */
  readonly isEstimate: boolean;
}

export interface RunHeartRate {
  readonly avgHr: number | null;
  readonly maxHr: number | null;
  /** Null where there is only an average. */
  readonly course: HeartRateCourse | null;
}

/** What every figure of a run is read from. */
export interface RunAnalysis extends CurveResult {
  /** As corrected, and with the pauses that only its samples or track show. */
  readonly run: Run;
  readonly heartRate: RunHeartRate;
  readonly hills: Hills | null;
  /** Without what is cut or discarded. */
  readonly detail: StoredDetail;
}
