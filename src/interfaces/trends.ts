import type { Absence } from './coverage';
import type { Day, DayRange, Run, SetAside } from './run';

export type TrendRange = '3months' | 'year' | 'all';

export interface TimeValue {
  /** The local time, counted as if it were UTC. */
  readonly timeMs: number;
  readonly value: number;
}

export interface TrendPoint extends TimeValue {
  readonly day: Day;
  /** Absent on a daily figure. */
  readonly run?: Run;
}

export interface TrendChange {
  readonly amount: number;
  /** Null for the chart's whole range, and for the whole range before it. */
  readonly recent: DayRange | null;
  readonly earlier: DayRange | null;
}

/** The values within a range, oldest first. Never empty. */
export interface Trend {
  readonly range: TrendRange;
  readonly fromMs: number;
  readonly toMs: number;
  readonly points: readonly TrendPoint[];
  /** Those that the line, the median and the change leave out, and what they are. */
  readonly aside: ReadonlySet<TrendPoint>;
  readonly setAside: readonly SetAside[];
  /** The line through the points, in a piece for each stretch without a long gap. */
  readonly lines: readonly (readonly TimeValue[])[];
  readonly median: number;
  /** Of the median: from the range before, else from the first third of the points to the last. */
  readonly change: TrendChange | null;
  /** The span that holds every point but the far outliers. */
  readonly low: number;
  readonly high: number;
}

export type PaceView = 'raw' | 'adjusted';

export type FormMetric = 'vo2max' | 'restingHr' | 'cadence' | 'strideLength' | 'groundContact' | 'power';

/** All that is drawn over time. */
export type Metric = FormMetric | 'pace' | 'adjustedPace' | 'heartRate' | 'fitness' | 'time' | 'altitude';

/** The metrics that have no value at all, by why. */
export type AbsentMetrics = ReadonlyMap<Absence, readonly Metric[]>;
