import type { Interval, TimedDistance } from './run';

/** A lap or a rep. Its start and end are on the moving clock. */
export interface Lap extends Interval {
  /** Null where nothing can measure it. */
  readonly distanceM: number | null;
  readonly durationSec: number;
  readonly medianHr: number | null;
  /** Its distance is from a track or minutes, or across a hole or a jump; or its ends were found. */
  readonly isEstimate: boolean;
}

export interface Rep extends Lap {
  readonly distanceM: number;
}

export interface Session {
  /** Empty where their count is in doubt. */
  readonly reps: readonly Rep[];
  /** On the curve, and not among laps. */
  readonly isFound: boolean;
  /** The typical time between reps, pauses included. Null where it varies. */
  readonly recoverySec: number | null;
}

/** The second half of a run against the first. */
export interface Halves {
  readonly slowerSecPerKm: number;
  readonly isEven: boolean;
  readonly isGradeAdjusted: boolean;
  readonly higherBpm: number | null;
}

/** A session's count of reps, and the typical one. All are zero where the count is in doubt. */
export interface SessionSummary extends TimedDistance {
  readonly count: number;
}
