import type { Interval } from './run';
import type { ReadingKind, RoutePoint, SampleKind, SourceSeries } from './samples';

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
  readonly sourceId: string;
  readonly sourceName: string;
  readonly timeZone: string | null;
  readonly userEntered: boolean;
  readonly events: readonly PauseEvent[];
}

export interface WorkoutChanges {
  readonly runs: readonly Workout[];
  /** Of every activity, not only running. */
  readonly workoutCount: number;
  readonly deletedIds: readonly string[];
  readonly anchor: string;
}

export interface WorkoutListing {
  readonly ids: ReadonlySet<string>;
  /** Null when Health shows no workout at all. */
  readonly oldestStartMs: number | null;
  readonly unknownRuns: readonly Workout[];
}

/** Reads of one workout. A `limit` of 0 means all. */
export interface WorkoutReader {
  workout(): Promise<Workout>;
  average(kind: ReadingKind): Promise<number | null>;
  ownSamples(kind: SampleKind, limit: number): Promise<SourceSeries[]>;
  samplesInWindow(kind: SampleKind, limit: number): Promise<SourceSeries[]>;
  route(): Promise<RoutePoint[]>;
}

export interface HealthPort {
  needsPrompt(): Promise<boolean>;
  requestAccess(): Promise<void>;
  /** Null when Health cannot decode the anchor. */
  readChanges(anchor: string | null, limit: number): Promise<WorkoutChanges | null>;
  hasWorkouts(): Promise<boolean>;
  listWorkouts(knownIds: ReadonlySet<string>): Promise<WorkoutListing>;
  /** Null when Health no longer shows the workout. The reader is valid until `read` settles. */
  withWorkout<T>(id: string, read: (reader: WorkoutReader) => Promise<T>): Promise<T | null>;
  oldestSampleMs(kind: SampleKind): Promise<number | null>;
  /** Returns the function that ends the watch. */
  watchWorkouts(onChange: () => void): () => void;
}

export type SyncFailure = 'locked' | 'storage' | 'health';
