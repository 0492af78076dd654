import type { Entries, RouteEntry, RunEntry, RunEntryKind, RunLabel } from './entries';
import type { Failure } from './health';
import type { CountedRuns, Run } from './run';
import type { SummaryRecords } from './summary';

// What the pipeline hands its steps.

/** The runs as they count, and the runner's entries on them. */
export interface RunLog {
  /** Newest first, locked ones too. */
  readonly counted: readonly Run[];
  readonly visible: readonly Run[];
  /** The counted runs and their duplicates, newest first. */
  readonly recordings: readonly Run[];
  readonly rivals: CountedRuns['rivals'];
  isVisible(run: Run): boolean;
  /** Left out of bests by the runner, or too fast to be theirs. */
  isSetAside(run: Run): boolean;
  /** The run that counts for this workout: itself, or the duplicate that beat it. */
  countedFor(id: string): Run | null;
  /** The run itself, then its duplicates. */
  recordingsOf(run: Run): readonly Run[];
  entryOf(kind: RunEntryKind, run: Run): RunEntry['value'] | undefined;
  entriesFor(kind: RunEntryKind, run: Run, value: RunEntry['value']): RunEntry[];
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
