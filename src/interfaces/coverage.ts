import type { Day } from './run';

/** What a figure rests on. Each function that words a claim requires it. */
export interface Coverage {
  /** How many of the latest runs count, while older ones are locked. */
  readonly latestRuns: number | null;
  /** The pass has yet to read some of the runs. */
  readonly isSoFar: boolean;
}

/** Why a metric has no value: it may yet be read, it is known to be locked, the locked runs are unread, or nothing is recorded. */
export type Absence = 'pending' | 'locked' | 'notInLatest' | 'notCounted' | 'doubtful' | 'none';

/** Why a distance is not compared with that of earlier days. */
export type NoComparison = { readonly reason: 'locked' } | { readonly reason: 'lateStart'; readonly startDay: Day };
