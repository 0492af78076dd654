import type { GoalUnit } from './entries';

export interface GoalProgress {
  readonly unit: GoalUnit;
  readonly goalM: number;
  readonly doneM: number;
  /** Zero once it is reached. Null short of that, where locked runs cut the period. */
  readonly leftM: number | null;
}

/** Where the year ends, if its other weeks are like the last ones. */
export interface YearOutlook {
  readonly distanceM: number;
  readonly weeklyM: number;
}
