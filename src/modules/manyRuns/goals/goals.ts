import type { Horizon, Period } from '../../../interfaces/analysis';
import type { GoalUnit } from '../../../interfaces/entries';
import type { GoalProgress, YearOutlook } from '../../../interfaces/goals';
import type { Run } from '../../../interfaces/run';
import { dayNumberOf } from '../../basics/calendar/days';
import { recentWeeklyM } from '../volume/weeklyMean';

/** Less is shown as nothing, in either unit. */
const REACHED_WITHIN_M = 9;

export function progressOf(unit: GoalUnit, goalM: number, { current, partial }: Period): GoalProgress {
  const progress = { unit, goalM, doneM: current.distanceM };
  const leftM = goalM - current.distanceM;
  if (leftM < REACHED_WITHIN_M) return { ...progress, leftM: 0 };
  return { ...progress, leftM: partial ? null : leftM };
}

/** Null where locked runs cut the year, and without a whole week to go by. */
export function yearOutlookOf(
  runs: readonly Run[],
  { current, partial }: Period,
  horizon: Horizon,
): YearOutlook | null {
  const weeklyM = recentWeeklyM(runs, horizon);
  if (partial || weeklyM === null) return null;
  const daysLeft = dayNumberOf(current.to) - dayNumberOf(horizon.today);
  return { distanceM: current.distanceM + (weeklyM * daysLeft) / 7, weeklyM };
}
