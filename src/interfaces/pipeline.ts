import type { Correction } from './corrections';
import type { Entries, RouteEntry, RunEntry, RunEntryKind, RunLabel } from './entries';
import type { Failure } from './health';
import type { Duplicates, Recording } from './recording';
import type { Run } from './run';
import type { SummaryRecords } from './summary';

// What the pipeline hands its steps.

/** The recordings, which of them count, and the runner's entries on them. */
export interface RecordingLog extends Omit<Duplicates, 'losers'> {
  /** The recording that counts for this workout: itself, or the duplicate that beat it. */
  winnerFor(id: string): Recording | null;
  /** The winner itself, then its duplicates. */
  recordingsOf(winner: Identified): readonly Recording[];
  correctionOf(recording: Identified): Correction;
  entryOf(kind: RunEntryKind, winner: Identified): RunEntry['value'] | undefined;
  entriesFor(kind: RunEntryKind, winner: Identified, value: RunEntry['value']): RunEntry[];
}

/** A run, or a recording. */
export type Identified = Pick<Recording, 'id'>;

/** Newest first. */
export interface RunLog {
  /** Whatever their standing, and locked ones too. */
  readonly all: readonly Run[];
  readonly visible: readonly Run[];
  isVisible(run: Identified): boolean;
  /** The run of this workout, or of the duplicate that beat it. */
  find(id: string): Run | null;
}

export interface EntriesLog {
  readonly routes: readonly RouteEntry[];
  readonly labels: readonly RunLabel[];
  byRun(kind: RunEntryKind): Entries['byRun'][RunEntryKind];
}

/** How far the pass has got with each workout. */
export interface Readings {
  readonly records: SummaryRecords;
  /** The workouts whose read has failed in this launch. */
  readonly failures: ReadonlyMap<string, Failure>;
}
