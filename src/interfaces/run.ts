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

/** When Health is next asked: from that instant on, or never. */
export type NextRead = number | null;

/** A running workout as the database holds it. It may lack a distance, or lose to a duplicate. */
export interface StoredRun extends RunWindow {
  readonly id: string;
  readonly day: Day;
  /** Minutes since the local midnight. Null in a row of format 1, until the workout is read again. */
  readonly startMinute: number | null;
  readonly distanceM: number | null;
  /** Without a total of its own, the distance is a sum of samples. */
  readonly hasTotal: boolean;
  readonly nextDistanceReadMs: NextRead;
  /** The workout's own statistic. */
  readonly avgHr: number | null;
  /** Without a statistic, Health is asked only once a duplicate makes it matter. */
  readonly hasOwnHr: boolean;
  readonly nextOwnHrReadMs: NextRead;
  readonly elevationGainM: number | null;
  readonly temperatureC: number | null;
  /** Where one lap ends and the next begins, counted from the start. */
  readonly lapCutsMs: readonly number[];
  readonly isIndoor: boolean;
  readonly sourceId: string;
  readonly sourceName: string;
  readonly userEntered: boolean;
  /** Null for a run of the first full sync. */
  readonly arrivedAtMs: number | null;
}

/** A run that is far enough to count. */
export interface Run extends StoredRun {
  readonly distanceM: number;
}

export type NoPaceReason = 'tooFast' | 'leftRunning';

/** The runs that count, newest first, and by the id of each, the other recordings of it. */
export interface CountedRuns {
  readonly runs: readonly Run[];
  readonly duplicates: ReadonlyMap<string, readonly Run[]>;
  /** Those that count and their duplicates, newest first. */
  readonly recordings: readonly Run[];
}

export interface TimedDistance {
  readonly distanceM: number;
  readonly durationSec: number;
}

/** All that tells whether two workouts are the same run. */
export type RunIdentity = RunWindow & Pick<Run, 'id' | 'distanceM' | 'sourceId'>;

/** What is remembered of a deleted workout for a while, in case it is saved again. */
export interface DeletedRun extends RunIdentity {
  readonly deletedAtMs: number;
}

export type RunKind = 'race' | 'intervals' | 'hilly' | 'treadmill';

export type KindsOf = (run: Run) => readonly RunKind[];

/** What a comparison of paces leaves out. */
export type SetAside = RunKind | 'outdoor';

/** The runs whose paces are compared with one another. */
export interface Likeness {
  readonly isAlike: (run: Run) => boolean;
  readonly setAside: readonly SetAside[];
}
