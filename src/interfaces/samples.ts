/** Amounts add up over their interval; readings hold at a level. */
export type AmountKind = 'distance' | 'steps';
export type FormKind = 'strideLength' | 'groundContactTime' | 'power';
export type ReadingKind = 'heartRate' | FormKind;
export type SampleKind = AmountKind | ReadingKind;

/** Samples as columns of equal length, which costs far less than an object each. */
export interface Series {
  readonly startMs: number[];
  readonly endMs: number[];
  readonly value: number[];
}

export interface SourceSeries {
  readonly sourceId: string;
  readonly series: Series;
}

/** A run's GPS points. */
export interface Track {
  readonly timeMs: number[];
  readonly latitude: number[];
  readonly longitude: number[];
  /** Empty where it is not known. */
  readonly altitudeM: number[];
}

/** A track as Health gives it: in any order, with each point's accuracy, and with NaN for an altitude that is not sound. */
export interface RawTrack extends Track {
  readonly accuracyM: number[];
}

/** The moving time spent at each whole bpm that occurred, lowest first. */
export interface TimeByBpm {
  readonly bpm: number[];
  readonly timeMs: number[];
}
