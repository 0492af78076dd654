import type { DailyKind } from '../../src/interfaces/daily';
import type { SampleKind } from '../../src/interfaces/samples';
import type { RecordedSample, RecordedWorkout, Skipped } from '../types';

/** Rows of numbers, one after another in a single list. Ten years of samples would not fit in memory as objects. */
export type PackedRows = number[];

export interface ExportedRun {
  readonly workout: RecordedWorkout;
  /** Start, end and value. */
  readonly samples: Partial<Record<SampleKind, PackedRows>>;
  /** Time, latitude, longitude, altitude or NaN, and the two accuracies. */
  readonly track: PackedRows;
}

/** What the app can use of Health's export: the runs, what was recorded during them, and the daily figures. */
export interface HealthExport {
  readonly runs: readonly ExportedRun[];
  readonly looseSamples: Partial<Record<SampleKind, RecordedSample[]>>;
  readonly daily: Partial<Record<DailyKind, RecordedSample[]>>;
  readonly skipped: Readonly<Skipped>;
}

/** A file that can be read from its start any number of times. */
export interface ByteSource {
  readonly sizeBytes: number;
  chunks(): AsyncIterable<Uint8Array>;
}

/** Reading waits for it, so that a page can paint. */
export type OnProgress = (share: number) => void | Promise<void>;
