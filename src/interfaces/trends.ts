import type { Absence } from './coverage';
import type { Day, Run, UnlikeKind } from './run';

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

/** Later values against earlier ones. Under 2 % is steady. More is a change if it is beyond chance, and else scattered. */
export interface Verdict {
  readonly kind: 'steady' | 'change' | 'scattered';
  /** Of the medians, the later less the earlier. */
  readonly amount: number;
  /** The middle day of each side. */
  readonly earlierDay: Day;
  readonly recentDay: Day;
  /** How much warmer the recent outdoor runs were. Null unless that is enough to matter. */
  readonly warmerC: number | null;
}

/** The values within a range, oldest first. Never empty. */
export interface Trend {
  readonly range: TrendRange;
  readonly fromMs: number;
  readonly toMs: number;
  readonly points: readonly TrendPoint[];
  /** Those that the line, the axis and the verdict leave out, and what they are. */
  readonly aside: ReadonlySet<TrendPoint>;
  readonly unlikeKinds: readonly UnlikeKind[];
  /** The line through the points, in a piece for each stretch without a long gap. */
  readonly lines: readonly (readonly TimeValue[])[];
  readonly median: number;
  /** The latest third of the points that count, against the earliest. Null with too few. */
  readonly verdict: Verdict | null;
  /** The span that holds every point that counts but the far outliers. */
  readonly low: number;
  readonly high: number;
}

export type PaceView = 'raw' | 'adjusted';

export type FormMetric = 'vo2max' | 'restingHr' | 'cadence' | 'strideLength' | 'groundContact' | 'power';

/** All that is drawn over time. */
export type Metric = FormMetric | 'pace' | 'adjustedPace' | 'heartRate' | 'fitness' | 'time' | 'altitude';

/** The metrics that have no value at all, by why. */
export type AbsentMetrics = ReadonlyMap<Absence, readonly Metric[]>;

export type PaceReason = 'lowerHeartRate' | 'higherHeartRate' | 'otherRuns';
