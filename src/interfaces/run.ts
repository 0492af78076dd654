import type { Correction, OfficialResult } from './corrections';
import type { Recording } from './recording';
import type { Summary } from './summary';

export interface Interval {
  readonly startMs: number;
  readonly endMs: number;
}

/** When a run took place. Pauses are sorted, disjoint and inside the interval. */
export interface RunWindow extends Interval {
  readonly pauses: readonly Interval[];
  /** The workout's own, which leaves out pauses. */
  readonly durationSec: number;
}

/** A calendar day, as `2026-01-31`. */
export type Day = string;

/** A calendar month, as `2026-01`. */
export type Month = string;

/** Both days are included. */
export interface DayRange {
  readonly from: Day;
  readonly to: Day;
}

export interface LocalTime {
  readonly day: Day;
  /** Minutes since midnight. */
  readonly minute: number;
}

export interface TimedDistance {
  readonly distanceM: number;
  readonly durationSec: number;
}

/** What a run may enter. `mayEnter` has the table. */
export type Standing = 'sound' | 'leftOut' | 'doubtful' | 'notCounted';

/** Nobody could have run an `impossible` run. An `unusual` one is far faster than the runner's others. */
export type Doubt = 'impossible' | 'unusual';

/** The recording that counts, with its corrections applied. Only `makeRun` makes one. */
export interface Run extends RunWindow, TimedDistance {
  /** That of its recording. */
  readonly id: string;
  readonly day: Day;
  /** Minutes since the local midnight. */
  readonly startMinute: number;
  readonly isIndoor: boolean;
  /** Until it is summarised, the workout's own statistic. */
  readonly avgHr: number | null;
  readonly climbM: number | null;
  readonly kinds: readonly RunKind[];
  /** Jumps make up over a tenth of its distance. */
  readonly isInflated: boolean;
  readonly official: OfficialResult | null;
  readonly standing: Standing;
  /** It stays once the runner has vouched for the run, so that they can take that back. */
  readonly doubt: Doubt | null;
  readonly recording: Recording;
  readonly correction: Correction;
  readonly summary: Summary | null;
}

export type NoPaceReason = 'tooFast' | 'leftRunning';

export type RunKind = 'race' | 'intervals' | 'hilly' | 'treadmill';

/** What a comparison of paces leaves out. */
export type UnlikeKind = RunKind | 'outdoor';

/** The runs whose paces are compared with one another. */
export interface Likeness {
  readonly isAlike: (run: Run) => boolean;
  readonly unlikeKinds: readonly UnlikeKind[];
}
