import type { Correction, Kept } from './corrections';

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

/** A running workout as the database holds it. It may lack a distance, or lose to a duplicate. */
export interface StoredRun extends RunWindow {
  readonly id: string;
  readonly day: Day;
  /** Minutes since the local midnight. */
  readonly startMinute: number;
  readonly distanceM: number | null;
  /** Without a total of its own, the distance is a sum of samples. */
  readonly hasTotal: boolean;
  /** The workout's own statistic. */
  readonly avgHr: number | null;
  /** Without a statistic, Health is asked only once a duplicate makes it matter. */
  readonly hasOwnHr: boolean;
  /** When its samples were last asked for a missing total or statistic. Null until then. */
  readonly settledAtMs: number | null;
  readonly elevationGainM: number | null;
  readonly temperatureC: number | null;
  /** Where one lap ends and the next begins, counted from the start. */
  readonly lapCutsMs: readonly number[];
  /** The same for its markers, which serve where it has no laps, or only automatic ones. */
  readonly markerCutsMs: readonly number[];
  readonly isIndoor: boolean;
  readonly sourceId: string;
  readonly sourceName: string;
  readonly userEntered: boolean;
  /** Null for a run of the first full sync. */
  readonly arrivedAtMs: number | null;
  readonly kept: Kept | null;
  /** From the entries, and never stored with the run. */
  readonly correction?: Correction;
}

/** A run that is far enough to count. */
export interface Run extends StoredRun {
  readonly distanceM: number;
  /** As Health has it, where this run is cut or corrected. */
  readonly recorded?: Run;
}

export type NoPaceReason = 'tooFast' | 'leftRunning';

/** The runs that count, newest first, and by the id of each, the other recordings of it. */
export interface CountedRuns {
  readonly runs: readonly Run[];
  readonly duplicates: ReadonlyMap<string, readonly Run[]>;
  /** For each recording that has any, all that are the same run as it. */
  readonly rivals: ReadonlyMap<RunIdentity, readonly RunIdentity[]>;
  /** Those that count and their duplicates, newest first. */
  readonly recordings: readonly Run[];
}

export interface TimedDistance {
  readonly distanceM: number;
  readonly durationSec: number;
}

/** All that tells whether two workouts are the same run. */
export type RunIdentity = RunWindow & Pick<Run, 'id' | 'distanceM' | 'sourceId'>;

/** A workout that Health no longer shows. */
export interface Departure {
  readonly id: string;
  /** Null for one that the cache did not hold. */
  readonly identity: RunIdentity | null;
  /** When Health's own record of the deletion was seen. Null for one that is merely missing. */
  readonly deletedAtMs: number | null;
}

export type RunKind = 'race' | 'intervals' | 'hilly' | 'treadmill';

export type KindsOf = (run: Run) => readonly RunKind[];

/** What a comparison of paces leaves out. */
export type UnlikeKind = RunKind | 'outdoor';

/** The runs whose paces are compared with one another. */
export interface Likeness {
  readonly isAlike: (run: Run) => boolean;
  readonly unlikeKinds: readonly UnlikeKind[];
}
