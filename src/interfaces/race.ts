import type { Bar } from './analysis';
import type { Day, Run } from './run';

/** The one race to come. */
export interface Race {
  readonly day: Day;
  readonly distanceM: number;
  /** May be empty. */
  readonly name: string;
  readonly goalSec: number | null;
  /** The earlier race that the runner chose to stand behind it. */
  readonly earlierRunId: string | null;
  /** Its run has been given the name and the mark, which happens only once. */
  readonly isMarked: boolean;
}

/** There is one row, which is emptied when the race is removed. */
export interface RaceEntry {
  readonly id: number;
  readonly race: Race | null;
}

export interface RaceDraft {
  readonly day: Day;
  readonly distance: string;
  readonly name: string;
  readonly goal: string;
}

export interface BuildUpWeek extends Bar {
  /** Neither locked nor before the first run. */
  readonly isKnown: boolean;
}

/** How a build-up stood so many days before its race week. Each is null where it is not known. */
export interface Stage {
  readonly weeklyM: number | null;
  readonly longest: Run | null;
}

export interface BuildUp extends Stage {
  /** The 16 that end with race week. */
  readonly weeks: readonly BuildUpWeek[];
  /** The weeks before race week, as far as they are known. Null without one. */
  readonly training: { readonly weeks: number; readonly meanM: number; readonly biggestM: number } | null;
}

export interface RaceProgress extends BuildUp {
  /** 0 in race week. */
  readonly weeksToGo: number;
  readonly daysToGo: number;
  /** Near enough to count in days. */
  readonly isNear: boolean;
  /** At the same stage. */
  readonly earlier: (BuildUp & { readonly run: Run }) | null;
}

export interface RaceEstimate {
  readonly durationSec: number;
  /** Only a marathon has one. */
  readonly rangeSec: readonly [number, number] | null;
}
