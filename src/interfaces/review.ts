import type { Bar, Totals } from './analysis';
import type { NoComparison } from './coverage';
import type { Route } from './routes';
import type { DayRange, Run } from './run';

export interface RingTick {
  /** Counted from the innermost. */
  readonly ring: number;
  /** How far through its year, from 0 to 1. */
  readonly turn: number;
  /** A share of the ring's width. */
  readonly length: number;
  /** A shade of pace, from the slowest. */
  readonly look: number | 'marathon' | 'locked';
  /** A locked tick has none. */
  readonly run?: Run;
}

export interface Rings {
  /** Those with a run, oldest first. */
  readonly years: readonly number[];
  readonly ticks: readonly RingTick[];
}

/** What a year's totals tell. */
export interface YearReview extends DayRange {
  readonly year: number;
  readonly totals: Totals;
  /** The free limit hides some of its runs. */
  readonly partial: boolean;
  readonly isOver: boolean;
  /** The year before, up to the same day while this one goes on. Null with a reason in `whyNot`. */
  readonly earlierM: number | null;
  readonly whyNot: NoComparison | null;
  readonly biggestMonth: Bar | null;
  readonly biggestWeek: Bar | null;
  readonly longest: Run | null;
}

export interface FavouriteRoute {
  readonly route: Route;
  /** In that year. */
  readonly runs: number;
}
