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

/** Of a race or a long run. */
export interface Milestones {
  readonly halfwaySec: number;
  /** Where it slowed for good. */
  readonly fadeStartM: number | null;
}

export type RepFigures = Omit<Rep, keyof Interval>;

/** A session without where its reps lie in the run. */
export interface SessionSummary extends Omit<Session, 'reps'> {
  readonly reps: readonly RepFigures[];
}

/** Rounded to what a runner would call it. */
export type RepLength =
  | { readonly unit: 'm' | 'km' | 'mi'; readonly distanceM: number }
  | { readonly unit: 'sec'; readonly durationSec: number };

export interface RepSort {
  readonly count: number;
  readonly length: RepLength;
  readonly isExact: boolean;
}

/** A session as it is named. It is worked out when shown, and never stored. */
export interface DescribedSession {
  readonly reps: readonly RepFigures[];
  /** One or two. None where the reps differ more. */
  readonly sorts: readonly RepSort[];
  readonly total: TimedDistance;
  /** Reps of one distance show their times, and others their paces. */
  readonly showsTimes: boolean;
  /** Rounded as a rep's time is. */
  readonly recoverySec: number | null;
}
