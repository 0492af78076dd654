import type { DailyKind } from '../src/interfaces/daily';
import type { SampleKind } from '../src/interfaces/samples';

export type RecordedSample = readonly [
  startMs: number,
  endMs: number,
  value: number,
  source: string,
  owner?: string | null,
];

export type RecordedPoint = readonly [
  timeMs: number,
  latitude: number,
  longitude: number,
  altitudeM?: number | null,
  accuracyM?: number,
  verticalAccuracyM?: number,
];

export interface RecordedWorkout {
  readonly uuid: string;
  readonly activityType: string;
  readonly start: number;
  readonly end: number;
  readonly durationSec: number;
  readonly distanceM: number | null;
  readonly source: string;
  readonly indoor?: boolean | null;
  readonly elevationGainM?: number | null;
  readonly timeZone?: string | null;
  readonly userEntered?: boolean | null;
  readonly temperatureC?: number | null;
  /** `at` is an event's end. One that is an interval starts `from` earlier. */
  readonly events?: readonly { readonly type: string; readonly at: number; readonly from?: number }[] | null;
  readonly activities?: readonly (readonly [startMs: number, endMs: number])[] | null;
}

/** A workout with what it owns. Functions, so that a generated history need not hold millions of samples. */
export interface HistoryEntry {
  readonly workout: RecordedWorkout;
  samples(kind: SampleKind): readonly RecordedSample[];
  /** What lies inside its condensed samples, which only statistics see. */
  inside?(kind: SampleKind): readonly RecordedSample[];
  route(): readonly RecordedPoint[];
}

/** How much of a file could not be read. */
export interface Skipped {
  values: number;
  tracks: number;
}

/** The contents of a health store. */
export interface History {
  readonly entries: readonly HistoryEntry[];
  /** Samples that no workout owns. */
  readonly looseSamples?: Partial<Record<SampleKind, readonly RecordedSample[]>>;
  readonly daily?: Partial<Record<DailyKind, readonly RecordedSample[]>>;
  readonly skipped?: Readonly<Skipped>;
}
