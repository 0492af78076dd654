import type { CurveBasis, NoCurveReason } from './curve';
import type { Interval, TimedDistance } from './run';
import type { SampleKind, Series, Track } from './samples';

export type DetailKind = SampleKind | 'track';

/** `provisional` detail serves, but Health has more, as after a read by the minute to spare memory. */
export type ReadState = 'due' | 'provisional' | 'read';

/** What is known of one kind of detail of one run. */
export interface DetailRecord {
  readonly state: ReadState;
  /** The samples belong to the workout, and were not borrowed from its time window. */
  readonly isOwn: boolean;
  readonly isByMinute: boolean;
  /** There were too many samples, or reading them ended the app twice. */
  readonly isSkipped: boolean;
  readonly count: number;
  /** Heart rate's statistic, or a form figure's average. */
  readonly average: number | null;
}

export type DetailRecords = Partial<Record<DetailKind, DetailRecord>>;

/** The kinds whose samples are kept. Of a form figure only the average is. */
export interface DetailContents {
  readonly distance: Series;
  readonly heartRate: Series;
  readonly steps: Series;
  readonly track: Track;
}

export interface StoredDetail extends DetailContents {
  readonly records: DetailRecords;
}

export interface Split extends TimedDistance {
  readonly isFull: boolean;
  /** Long enough to stand beside the others in a chart. */
  readonly hasColumn: boolean;
  readonly paceSecPerKm: number | null;
  readonly medianHr: number | null;
  /** From a track or minutes, or across a guessed hole or a jump. */
  readonly isEstimate: boolean;
  /** Null unless the run climbs enough for them to be shown. */
  readonly climbM: number | null;
  readonly levelPaceSecPerKm: number | null;
}

export type Splits =
  | { readonly splits: readonly Split[]; readonly basis: CurveBasis; readonly reason?: undefined }
  | { readonly splits?: undefined; readonly basis?: undefined; readonly reason: NoCurveReason };

export interface ProfileStep {
  /** Null without a curve. */
  readonly endM: number | null;
  /** On the moving clock. */
  readonly endMs: number;
  /** Null where it would be a guess. */
  readonly paceSecPerKm: number | null;
  readonly bpm: number | null;
  /** Null on a flat run, and where the track has none. */
  readonly altitudeM: number | null;
}

/** A run in even steps along its distance, or along its moving time. */
export interface Profile {
  readonly axis: 'distance' | 'time';
  readonly steps: readonly ProfileStep[];
  /** To be shaded, on a time axis. */
  readonly reps: readonly Interval[];
  /** It leaves out a few far slower steps, such as a wait at a crossing. Null without any pace. */
  readonly paces: { readonly fastestSecPerKm: number; readonly slowestSecPerKm: number } | null;
}

export interface FlatPoint {
  readonly eastM: number;
  readonly southM: number;
}

export interface OutlinePoint extends FlatPoint {
  readonly movingMs: number;
}

/** A track laid flat, measured from its north-west corner. A pause starts a new stretch. */
export interface Outline {
  readonly widthM: number;
  readonly heightM: number;
  readonly stretches: readonly (readonly OutlinePoint[])[];
}
