import type { Effort } from './run';
import type { Route, SampleKind, Series } from './samples';

export type DetailKind = SampleKind | 'route';

/** What is known of one kind of detail of one run. */
export interface DetailRecord {
  /** `due` after "Resync all"; `provisional` while it is missing or more may arrive. */
  readonly state: 'due' | 'provisional' | 'settled';
  /** The samples belong to the workout, and were not borrowed from its time window. */
  readonly isOwn: boolean;
  readonly tooLarge: boolean;
  readonly count: number;
  readonly average: number | null;
}

export type DetailRecords = Partial<Record<DetailKind, DetailRecord>>;

export interface StoredDetail {
  readonly records: DetailRecords;
  readonly distance: Series;
  readonly heartRate: Series;
  readonly steps: Series;
  readonly route: Route;
}

export interface Split extends Effort {
  readonly isFull: boolean;
  readonly paceSecPerKm: number | null;
  readonly medianHr: number | null;
}

export type NoSplitsReason =
  'typedIn' | 'noSamples' | 'tooCoarse' | 'distanceMismatch' | 'timeMismatch' | 'tooFast' | 'tooLarge';

export type Splits =
  | { readonly splits: readonly Split[]; readonly reason?: undefined }
  | { readonly splits?: undefined; readonly reason: NoSplitsReason };

export interface FormFigures {
  readonly cadenceSpm: number | null;
  readonly strideLengthM: number | null;
  readonly groundContactMs: number | null;
  readonly powerW: number | null;
}

export interface OutlinePoint {
  readonly eastM: number;
  readonly southM: number;
}

/** A route laid flat, measured from its north-west corner. A pause starts a new stretch. */
export interface Outline {
  readonly widthM: number;
  readonly heightM: number;
  readonly stretches: readonly (readonly OutlinePoint[])[];
}
