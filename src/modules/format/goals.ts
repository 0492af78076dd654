import type { GoalProgress, YearOutlook } from '../../interfaces/goals';
import type { Units } from '../../interfaces/settings';
import { formatDistance } from './measures';
import { inUnits } from './units';

/** As it was typed: 40 km, 26.2 mi. */
export const formatGoal = (goalM: number, units: Units): string => formatDistance(goalM, units).replace(/\.?0+ /, ' ');

export function formatGoalProgress({ unit, goalM, leftM }: GoalProgress, units: Units): string {
  const goal = formatGoal(goalM, units);
  if (leftM === null) return `Goal ${goal}. What is left isn’t known, as runs of this ${unit} are locked.`;
  if (leftM === 0) return `Goal of ${goal} reached`;
  // The last metres must not read as none.
  return `${formatDistance(leftM, units, inUnits(leftM, units) < 0.1 ? 2 : 1)} to go of ${goal} this ${unit}`;
}

export const formatOutlook = ({ distanceM, weeklyM }: YearOutlook, units: Units): string =>
  `On course for ${formatDistance(distanceM, units, 0)} this year, at your recent ${formatDistance(weeklyM, units, 1)} a week.`;
