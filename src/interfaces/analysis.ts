import type { NewBest } from './bests';
import type { Coverage, NoComparison } from './coverage';
import type { Recording } from './recording';
import type { Day, DayRange, Month, Run } from './run';
import type { TimeByBpm } from './samples';
import type { End, TrendRange, Verdict } from './trends';

/** How far the visible history reaches, and the calendar that it is counted in. */
export interface Horizon {
  readonly today: Day;
  /** 0 is Sunday. */
  readonly firstWeekday: number;
  /** Of the first visible run, and of the first of all. */
  readonly firstDay: Day;
  readonly startDay: Day;
  /** Where the free limit cuts the calendar. */
  readonly lastLockedDay: Day | null;
  /** Null unless it was in the last 4 weeks. */
  readonly comeback: Comeback | null;
}

export interface Totals {
  readonly runs: number;
  readonly distanceM: number;
  readonly durationSec: number;
}

export interface AverageRun {
  readonly distanceM: number;
  readonly durationSec: number | null;
}

export type PeriodUnit = 'week' | 'month' | 'year';

/** One week, month or year. */
export interface Bar extends DayRange {
  readonly distanceM: number;
  readonly runs: number;
  /** The free limit hides some of its days. */
  readonly partial: boolean;
}

export type PeriodTotals = Totals & DayRange;

/** A day of a week or month, or a month of a year. */
export interface Slot extends DayRange {
  readonly distanceM: number;
  /** The same slot of the period before. */
  readonly behindM: number;
  readonly isLocked: boolean;
}

/** The period in progress, against the one before it. */
export interface Period {
  readonly unit: PeriodUnit;
  readonly current: PeriodTotals;
  readonly partial: boolean;
  /** Up to the same day. Null with a reason in `whyNot`. */
  readonly earlier: PeriodTotals | null;
  readonly whyNot: NoComparison | null;
  /** All of last year, where that began too late to be compared. */
  readonly wholeEarlierM: number | null;
}

/** The whole period before one that has no run yet. */
export interface PastPeriod {
  readonly unit: PeriodUnit;
  readonly totals: PeriodTotals;
  readonly partial: boolean;
  /** The mean of the four weeks before a week, else the month or year before. Null where it is not compared. */
  readonly usualM: number | null;
}

/** One year against another, by the end of one of the 366 dates. */
export interface YearLead {
  readonly date: number;
  readonly current: YearLine;
  readonly other: YearLine | null;
  /** Null with a reason in `whyNot`, or where either has not reached the date. */
  readonly distancesM: readonly [number, number] | null;
  readonly whyNot: NoComparison | null;
}

export interface YearLine {
  readonly year: number;
  readonly distanceM: number;
  /** The distance by the end of each of the 366 dates. This year's ends today. */
  readonly cumulativeM: readonly number[];
  /** Where the line starts: in a first or a partly locked year, with its first visible run. */
  readonly firstDate: number;
  readonly partial: boolean;
}

export type SpeedTakeaway = { readonly range: TrendRange } & (
  | { readonly kind: 'fitness'; readonly verdict: Verdict; readonly bpm: number }
  /** Against those of the three months before that have a run. */
  | { readonly kind: 'monthPace'; readonly verdict: Verdict; readonly earlierMonths: readonly Month[] }
  | { readonly kind: 'pace'; readonly verdict: Verdict }
  | { readonly kind: 'typical'; readonly latest: End; readonly isSteady: boolean; readonly isPast: boolean }
);

export type VolumeTakeaway =
  /** The last so many weeks against those before. */
  | {
      readonly kind: 'weeks';
      readonly count: number;
      readonly recentM: number;
      readonly earlierM: number;
      readonly change: 'up' | 'down' | 'steady';
    }
  /** How often and how far, from a day on. */
  | { readonly kind: 'habit'; readonly from: Day; readonly runs: number; readonly distanceM: number };

/** The first run after a break. */
export interface Comeback {
  readonly run: Run;
  readonly breakDays: number;
}

/** How far back nothing was as good: to a day, to the first run, or as far as the visible runs go. */
export type Reach = { readonly since: Day } | { readonly atLeastWeeks: number } | 'ever';

export type NewsTakeaway =
  | { readonly kind: 'best'; readonly best: NewBest; readonly coverage: Coverage }
  | ({ readonly kind: 'comeback' } & Comeback)
  | { readonly kind: 'longest' | 'fastest'; readonly run: Run; readonly reach: Reach }
  | {
      readonly kind: 'biggestWeek';
      readonly week: DayRange;
      readonly isThisWeek: boolean;
      readonly distanceM: number;
      readonly reach: Reach;
    }
  | { readonly kind: 'longRun'; readonly run: Run; readonly earlierM: number; readonly days: number }
  | { readonly kind: 'streak'; readonly weeks: number };

export type Takeaway = SpeedTakeaway | VolumeTakeaway | NewsTakeaway;

/** Where Z1 to Z5 start, and how that was arrived at. */
export type ZoneLimits = { readonly limitsBpm: readonly number[] } & (
  { readonly method: 'max' | 'own' } | { readonly method: 'reserve'; readonly restingBpm: number }
);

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

/** Above the runs of a month, or of the few days that a list shows. */
export interface RunListHeading {
  readonly key: string;
  readonly heads: Month | DayRange;
  readonly totals: Totals;
  readonly lockedCount: number;
}

/** What a narrowed list adds up to, without its locked runs. */
export interface RunListSummary {
  readonly totals: Totals;
  readonly longest: Run | null;
  readonly coverage: Coverage;
}

export type RunListItem =
  | RunListHeading
  | { readonly key: string; readonly unmeasured: Recording }
  | { readonly key: string; readonly run: Run; readonly isLocked: boolean };
