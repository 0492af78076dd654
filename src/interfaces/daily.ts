import type { Day, Interval } from './run';

export type DailyKind = 'vo2max' | 'restingHr';

/** A reading as Health gives it, unchecked. */
export interface DailySample extends Interval {
  readonly id: string;
  readonly value: number;
  readonly sourceId: string;
}

export interface DayValue {
  readonly day: Day;
  readonly value: number;
}

export interface DailyReading extends DayValue {
  readonly id: string;
  readonly kind: DailyKind;
  readonly sourceId: string;
}
