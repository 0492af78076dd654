import type { Part } from './corrections';
import type { StoredDetail } from './details';
import type { Hills } from './hills';
import type { Recording } from './recording';
import type { Interval, RunWindow, TimedDistance } from './run';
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
  /** It misses too little to mention. */
  readonly isWhole: boolean;
  /** From minutes or longer samples. */
  readonly isEstimate: boolean;
}

export interface RunHeartRate {
  readonly avgHr: number | null;
  readonly maxHr: number | null;
  /** Null where there is only an average. */
  readonly course: HeartRateCourse | null;
}

/** A recording, or a part of one, as the analysis sees it. Its pauses are those of the recording's moving clock. */
export interface RunSpan
  extends
    RunWindow,
    TimedDistance,
    Pick<Recording, 'elevationGainM' | 'lapCutsMs' | 'markerCutsMs' | 'isIndoor' | 'userEntered'> {}

/** A span with its detail, and the curve of the two. */
export interface Measured extends CurveResult {
  readonly run: RunSpan;
  readonly detail: StoredDetail;
}

/** A recording as it is corrected. */
export interface Corrected extends Measured {
  /** Null for the whole recording, as Health has it. */
  readonly part: Part | null;
  /** Without any correction by the runner. */
  readonly uncorrected: Measured;
  /** With all but a typed distance. */
  readonly unscaled: Measured;
}

/** What every figure of a run is read from. Its detail lacks what is cut or discarded. */
export interface RunAnalysis extends Corrected {
  readonly heartRate: RunHeartRate;
  readonly hills: Hills | null;
}
