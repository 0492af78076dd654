import type { GoalUnit } from './entries';

export interface GoalProgress {
  readonly unit: GoalUnit;
  readonly goalM: number;
  readonly doneM: number;
  /** Zero once it is reached. Null short of that, where locked runs cut the period. */
  readonly leftM: number | null;
  /** Where the period ends if the rest of it goes as usual. Null with too little to go by. */
  readonly outlookM: number | null;
  readonly isOnCourse: boolean;
  /** What each week to come must bring. Only a year has it, while a whole week is left. */
  readonly weeklyNeedM: number | null;
}

/** Where the year ends, if its other weeks are like the last ones. */
export interface YearOutlook {
  readonly distanceM: number;
  readonly weeklyM: number;
}
