import type { CorrectionKind, RunMarks } from './corrections';
import type { RaceEntry } from './race';
import type { Departure } from './recording';
import type { Day } from './run';

/**
 * - `chosen`: 1 on the duplicate that the runner wants counted.
 * - `label`: the id of its name and note, which its duplicates share.
 * - `arrival`: the run has been seen, and how far its announcement has got.
 * - `matchedRoute`, `assignedRoute`: a route's number, by matching or by hand. Null by hand is "none".
 * - `shoe`: the id of the pair that the runner chose. Null is "None".
 */
export type RunEntryKind =
  CorrectionKind | keyof RunMarks | 'chosen' | 'label' | 'arrival' | 'matchedRoute' | 'assignedRoute' | 'shoe';

export interface RunEntry {
  readonly kind: RunEntryKind;
  readonly runId: string;
  readonly value: number | null;
}

/** Never removed, so that its number is not used again, and its runs do not form it anew. */
export interface RouteEntry {
  readonly number: number;
  readonly name: string | null;
  /** The run whose signature is the route's shape, for as long as it is on the route. */
  readonly firstRunId: string;
  readonly mergedInto: number | null;
  readonly isDeleted: boolean;
  readonly deletedDay: Day | null;
}

/** A time as the default pair. Both days are included. */
export interface Turn {
  /** Where turns overlap, the highest rank has the runs. */
  readonly rank: number;
  /** Null for the pair's start date. */
  readonly fromDay: Day | null;
  readonly untilDay: Day | null;
}

export interface Shoe {
  readonly id: number;
  readonly name: string;
  readonly startDay: Day;
  readonly limitM: number | null;
  readonly startingM: number;
  /** Oldest first. */
  readonly turns: readonly Turn[];
  /** Its last day. Null while it is in use. */
  readonly retiredDay: Day | null;
}

/** A run's name and note. Either may be empty. */
export interface RunLabel {
  readonly id: number;
  readonly name: string;
  readonly note: string;
}

/** What "Edit" changes on a run. */
export interface RunEdit {
  readonly name: string;
  readonly note: string;
  readonly isRace: boolean;
}

export type GoalUnit = 'week' | 'year';

export interface Goal {
  readonly unit: GoalUnit;
  /** Null once it is removed. */
  readonly distanceM: number | null;
}

/** The tables whose rows are records of their own. */
export interface EntryRecords {
  readonly routes: readonly RouteEntry[];
  readonly shoes: readonly Shoe[];
  readonly labels: readonly RunLabel[];
  readonly goals: readonly Goal[];
  readonly races: readonly RaceEntry[];
}

/** What damage has cost the runner. */
export interface EntriesLoss {
  /** The file was damaged, and a new one holds what could be read of it. */
  readonly wasSetAside: boolean;
  /** How many rows cannot be read. */
  readonly rows: Readonly<Record<keyof EntryRecords | 'runEntries', number>>;
}

export interface Entries extends EntryRecords {
  readonly byRun: Readonly<Record<RunEntryKind, ReadonlyMap<string, RunEntry['value']>>>;
  /** Null once the runner has taken note. */
  readonly loss: EntriesLoss | null;
}

/** Saved whole or not at all. Each row is added, or replaces the one with its key. */
export interface EntriesChange extends Partial<EntryRecords> {
  readonly runEntries?: readonly RunEntry[];
  readonly deletedShoeId?: number;
  readonly acknowledgesLoss?: true;
}

/** What recognises a workout that is saved again under a new uuid. It outlasts the cache, and is in no backup. */
export interface RememberedRun extends Departure {
  /** Set once its name and note have left the entries. They wait here, in case the clock was wrong. */
  readonly expired: { readonly atMs: number; readonly label: RunLabel | null } | null;
}

export interface RememberedRunsPort {
  /** The latest departure first. */
  load(): Promise<readonly RememberedRun[]>;
  save(runs: readonly RememberedRun[]): Promise<void>;
}
