import type { Absence } from './coverage';
import type { Day, DayRange, Run, UnlikeKind } from './run';

export type TrendRange = '3months' | '6months' | 'year' | 'all';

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

/** Some points in a row, such as those at one end of a chart. */
export interface End extends DayRange {
  readonly fromMs: number;
  readonly toMs: number;
  readonly middleDay: Day;
  readonly count: number;
  /** Their median. */
  readonly value: number;
}

/** The latest end against the earlier one. Under 2 % is steady, and more is a change if it is beyond chance. */
export interface Verdict {
  readonly kind: 'steady' | 'change';
  readonly earlier: End;
  readonly latest: End;
  /** The latest less the earlier. */
  readonly amount: number;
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

  /** Of the points that count. Its value is the typical figure. */
  readonly latest: End;
  /** Null where the points are too few, or too close in time, to have two ends. */
  readonly earlier: End | null;
  readonly verdict: Verdict | null;
  /** Its last point is over 3 weeks old, or its latest end is mostly from before a break, so it does not tell of now. */
  readonly isPast: boolean;
  /** What its runs are, where too few of them are plain to be compared. */
  readonly uncomparedKinds: readonly UnlikeKind[];
  /** Worked out only for a chart, as a takeaway needs none of it. */
  readonly drawn: () => Drawn;
}

export interface Drawn {
  /** The line through the points, in a piece for each stretch without a long gap. */
  readonly lines: readonly (readonly TimeValue[])[];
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
