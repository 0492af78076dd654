import type { Day, DayRange, Month, Run } from './run';
import type { TimeByBpm } from './samples';

/** How far the visible history reaches, and the calendar that it is counted in. */
export interface Horizon {
  readonly today: Day;
  /** 0 is Sunday. */
  readonly firstWeekday: number;
  readonly firstDay: Day;
  /** Where the free limit cuts the calendar. */
  readonly lastLockedDay: Day | null;
}

export interface Totals {
  readonly runs: number;
  readonly distanceM: number;
  readonly durationSec: number;
}

export type PeriodUnit = 'week' | 'month' | 'year';

/** One week, month or year. */
export interface Bar extends DayRange {
  readonly distanceM: number;
  readonly runs: number;
  /** The free limit hides some of its days. */
  readonly partial: boolean;
}

export interface PeriodTotals extends Totals, DayRange {
  readonly longest: Run | null;
}

/** The period in progress, against the one before it. */
export interface Period {
  readonly unit: PeriodUnit;
  readonly current: PeriodTotals;
  readonly partial: boolean;
  /** Up to the same day. Null where the free limit cuts it, or the history does not reach it. */
  readonly earlier: PeriodTotals | null;
  /** The current distance over as many days as `earlier` has: fewer than have passed when the month before was shorter. */
  readonly comparedM: number;
}

export interface YearLine {
  readonly year: number;
  readonly distanceM: number;
  /** The distance by the end of each of the 366 dates. This year's ends today. */
  readonly cumulativeM: readonly number[];
  readonly partial: boolean;
}

export type Takeaway =
  | {
      readonly kind: 'monthPace';
      readonly gainSecPerKm: number;
      /** Those of the three months before that the history reaches. */
      readonly earlierMonths: readonly Month[];
      readonly earlierIsCut: boolean;
    }
  | { readonly kind: 'distance'; readonly days: number; readonly recentM: number; readonly earlierM: number }
  | { readonly kind: 'latestRuns'; readonly runs: number; readonly gainSecPerKm: number };

/** A run's pace against the median of the runs of about its length before it. */
export interface PeerComparison {
  readonly gainSecPerKm: number;
  readonly runs: number;
  readonly days: number;
}

/** Zone 0 is "below Z1". */
export interface Zone {
  readonly zone: number;
  readonly fromBpm: number | null;
  readonly toBpm: number | null;
  readonly timeSec: number;
  readonly share: number;
}

/** The heart rate of several runs. */
export interface ZoneTime {
  readonly timeByBpm: TimeByBpm;
  readonly runs: number;
  /** Those with heart rate along the way, and of them those that have it from minutes or longer samples. */
  readonly coveredRuns: number;
  readonly estimatedRuns: number;
}

export type RunOrder = 'newest' | 'longest' | 'fastest';

/** Which runs a list shows. With no field, all. */
export interface RunScope {
  readonly days?: DayRange;
  readonly shoeId?: number;
}

export type RunListItem =
  | { readonly key: string; readonly month: Month; readonly totals: Totals; readonly lockedCount: number }
  | { readonly key: string; readonly run: Run; readonly isLocked: boolean };
