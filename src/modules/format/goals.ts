import type { GoalProgress, YearOutlook } from '../../interfaces/goals';
import type { Units } from '../../interfaces/settings';
import { formatDistance, formatRoundDistance } from './measures';
import { inUnits } from './units';
import { t } from './words';

export function formatGoalProgress({ goalM, leftM }: GoalProgress, units: Units): string {
  const goal = formatRoundDistance(goalM, units);
  if (leftM === null) return t('Goal: {goal}. Locked runs aren’t counted.', { goal });
  if (leftM === 0) return t('Goal of {goal} reached', { goal });
  // The last metres must not read as none.
  const left = inUnits(leftM, units) < 0.1 ? formatDistance(leftM, units) : formatRoundDistance(leftM, units);
  return t('{left} to go of {goal}', { left, goal });
}

export const formatOutlook = ({ distanceM }: YearOutlook, units: Units): string =>
  t('On course for {distance} this year.', { distance: formatDistance(distanceM, units, 0) });
