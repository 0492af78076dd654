import type { DailyKind, DailySample } from './daily';
import type { DetailKind } from './details';
import type { Interval } from './run';
import type { RawTrack, ReadingKind, SampleKind, SourceSeries } from './samples';

export interface PauseEvent {
  readonly type: 'pause' | 'resume';
  /** The device noticed a standstill; the runner pressed nothing. */
  readonly byMotion: boolean;
  readonly atMs: number;
}

/** A running workout as Health gives it, unchecked. */
export interface Workout extends Interval {
  readonly id: string;
  readonly durationSec: number;
  readonly distanceM: number | null;
  readonly avgHr: number | null;
  readonly elevationGainM: number | null;
  readonly isIndoor: boolean;
  readonly sourceId: string;
  readonly sourceName: string;
  readonly timeZone: string | null;
  readonly userEntered: boolean;
  readonly temperatureC: number | null;
  readonly events: readonly PauseEvent[];
  /** The steps of a structured workout. */
  readonly activities: readonly Interval[];
  /** Both ends of each lap event, which are one instant unless it has a duration. */
  readonly lapBoundsMs: readonly number[];
  readonly markersMs: readonly number[];
}

/** A page of what has changed since an anchor. */
export interface AnchoredPage {
  readonly addedCount: number;
  readonly deletedIds: readonly string[];
  readonly anchor: string;
}

/** It counts the workouts of every activity, and holds only the runs. */
export interface WorkoutChanges extends AnchoredPage {
  readonly runs: readonly Workout[];
}

export interface DailyChanges extends AnchoredPage {
  readonly samples: readonly DailySample[];
}

export interface RunListing {
  readonly ids: ReadonlySet<string>;
  readonly unknownRuns: readonly Workout[];
}

/** Reads of one workout. A `limit` of 0 means all. */
export interface WorkoutReader {
  average(kind: ReadingKind): Promise<number | null>;
  ownSamples(kind: SampleKind, limit: number): Promise<SourceSeries[]>;
  samplesInWindow(kind: SampleKind, window: Interval, limit: number): Promise<SourceSeries[]>;
  /** The workout's own samples as a sum or mean per minute, which sees inside a condensed series. */
  ownMinutes(kind: SampleKind): Promise<SourceSeries[]>;
  track(): Promise<RawTrack>;
}

/** The types that a run needs, and the two daily ones, which users of 0.1.0 have not been asked for. */
export type AccessScope = 'runs' | 'daily';

export interface HealthPort {
  /** Samples and minutes read since launch. The library leaks memory for each. */
  readonly samplesRead: number;
  needsPrompt(scope: AccessScope): Promise<boolean>;
  /** For every type of both scopes. */
  requestAccess(): Promise<void>;
  /** Null when Health cannot decode the anchor. */
  readChanges(anchor: string | null, limit: number): Promise<WorkoutChanges | null>;
  /** Null when Health cannot decode the anchor. */
  readDailyChanges(kind: DailyKind, anchor: string | null, limit: number): Promise<DailyChanges | null>;
  /** Of any activity. Null when Health shows no workout at all. */
  oldestWorkoutMs(): Promise<number | null>;
  listRuns(knownIds: ReadonlySet<string>): Promise<RunListing>;
  /** Null when Health no longer shows the workout. The reader is valid until `read` settles. */
  withWorkout<T>(id: string, read: (reader: WorkoutReader) => Promise<T>): Promise<T | null>;
  /** False when Health has nothing of the kind, or hides it. */
  shows(kind: DetailKind): Promise<boolean>;
  /** Returns the function that ends the watch. */
  watchWorkouts(onChange: () => void): () => void;
}

/** `app` is a fault in our own code. */
export type Failure = 'locked' | 'timeout' | 'health' | 'storage' | 'app';
