import type { Day, Month } from './run';

export interface Totals {
  readonly runs: number;
  readonly distanceM: number;
  readonly durationSec: number;
}

export interface MonthDistance {
  readonly month: Month;
  readonly distanceM: number;
  /** The free limit hides some of this month's runs. */
  readonly partial: boolean;
}

export type Takeaway =
  | { readonly kind: 'monthPace'; readonly gainSecPerKm: number; readonly earlierIsCut: boolean }
  | { readonly kind: 'distance'; readonly days: number; readonly recentM: number; readonly earlierM: number }
  | { readonly kind: 'latestRuns'; readonly runs: number; readonly gainSecPerKm: number };

export interface TimeValue {
  readonly timeMs: number;
  readonly value: number;
}

export interface TrendPoint extends TimeValue {
  readonly day: Day;
}

/** One value per run, oldest first. Never empty. */
export interface Trend {
  readonly points: readonly TrendPoint[];
  /** Medians over equal spans of time, where there are too many points to join one by one. */
  readonly medians: readonly TimeValue[] | null;
  readonly median: number;
  /** The range that holds every point but the far outliers. */
  readonly low: number;
  readonly high: number;
}

/** Zone 0 is "below Z1". */
export interface Zone {
  readonly zone: number;
  readonly fromBpm: number | null;
  readonly toBpm: number | null;
  readonly timeSec: number;
  readonly share: number;
}

export type PaceView = 'raw' | 'adjusted';
