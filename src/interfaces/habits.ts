import type { Shoe } from './entries';
import type { Problem } from './problems';
import type { Day, Run } from './run';

export interface CalendarDay {
  readonly day: Day;
  readonly state: 'run' | 'rest' | 'locked' | 'toCome' | 'beforeFirst';
  readonly distanceM: number;
  readonly runs: readonly Run[];
  /** It has visible runs, and locked ones too. */
  readonly isPartlyLocked: boolean;
}

export interface CalendarYear {
  readonly year: number;
  /** From the month of the first run, to that of today. */
  readonly days: readonly CalendarDay[];
  /** The first day's place in its week, from 0. */
  readonly firstPlace: number;
}

export interface BusiestHour {
  /** 0 is Monday. */
  readonly weekday: number;
  readonly hour: number;
  readonly runs: number;
}

/** Each is counted by itself. One or two, or none that stands out. */
export interface UsualTimes {
  /** 0 is Monday. */
  readonly weekdays: readonly number[];
  readonly hours: readonly number[];
}

export interface Frequency {
  /** Over the whole weeks from the first visible run on. Null without one. */
  readonly runsPerWeek: number | null;
  readonly streakWeeks: number;
  /** It reaches a locked week, and so may be longer. */
  readonly isStreakCut: boolean;
  readonly longestStreakWeeks: number;
}

export interface ShoeWear {
  readonly shoe: Shoe;
  /** Its name, and what tells it from another pair of that name. */
  readonly label: string;
  readonly distanceM: number;
  readonly runCount: number;
  readonly isWornOut: boolean;
}

/** Runs that a change would move from one pair to another. Null is no shoe. */
export interface ShoeMove {
  readonly from: Shoe | null;
  readonly to: Shoe | null;
  readonly runs: number;
}

/** The Shoe form as typed. Distances are in the chosen unit. */
export interface ShoeDraft {
  readonly name: string;
  readonly startDay: Day;
  readonly limit: string;
  readonly starting: string;
  readonly isDefault: boolean;
}

export type ShoeErrors = Partial<Record<'name' | 'startDay' | 'limit' | 'starting', Problem>>;
