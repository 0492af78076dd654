import type { Day, RunWindow } from './run';

/** A running workout as Health has it. It may lack a distance, or lose to a duplicate. Only the sync writes one. */
export interface Recording extends RunWindow {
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
}

/** All that tells whether two workouts are the same run. */
export type RunIdentity = RunWindow & Pick<Recording, 'id' | 'distanceM' | 'sourceId'>;

/** For each recording that has any, all that are the same run as it. */
export type Rivals = ReadonlyMap<RunIdentity, readonly RunIdentity[]>;

/** Which recording counts for each run. */
export interface Duplicates {
  /** Those that count and those that lose to them, newest first. */
  readonly recordings: readonly Recording[];
  /** Newest first. */
  readonly winners: readonly Recording[];
  /** By the id of the recording that beat them. */
  readonly losers: ReadonlyMap<string, readonly Recording[]>;
  readonly rivals: Rivals;
}

/** A workout that Health no longer shows. */
export interface Departure {
  readonly id: string;
  /** Null for one that the cache did not hold. */
  readonly identity: RunIdentity | null;
  /** When Health's own record of the deletion was seen. Null for one that is merely missing. */
  readonly deletedAtMs: number | null;
}
