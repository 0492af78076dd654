import type { Entries, RouteEntry, RunEntry, RunEntryKind, Shoe } from './entries';
import type { Run } from './run';
import type { SummaryRecord } from './summary';

// What the pipeline hands its steps.

/** The runs as they count, and the runner's entries on them. */
export interface RunLog {
  /** Newest first, locked ones too. */
  readonly counted: readonly Run[];
  readonly visible: readonly Run[];
  isVisible(run: Run): boolean;
  /** The run that counts for this workout: itself, or the duplicate that beat it. */
  countedFor(id: string): Run | null;
  /** The run itself, then its duplicates. */
  recordingsOf(run: Run): readonly Run[];
  entryOf(kind: RunEntryKind, run: Run): RunEntry['value'] | undefined;
  entriesFor(kind: RunEntryKind, run: Run, value: RunEntry['value']): RunEntry[];
}

export interface EntriesLog {
  readonly routes: readonly RouteEntry[];
  readonly shoes: readonly Shoe[];
  byRun(kind: RunEntryKind): Entries['byRun'][RunEntryKind];
}

/** How far the pass has got with each workout. */
export interface Readings {
  readonly records: ReadonlyMap<string, SummaryRecord>;
  /** Its read has failed in so many launches that it is left until it is opened. */
  isGivenUp(runId: string): boolean;
  /** Its read has failed in this launch, or it is given up. */
  isFailing(runId: string): boolean;
}
