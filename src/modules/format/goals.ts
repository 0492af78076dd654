import type { GoalProgress, YearOutlook } from '../../interfaces/goals';
import type { Units } from '../../interfaces/settings';
import { formatDistance, formatRoundDistance, measure, measureText } from './measures';
import { inUnits } from './units';
import { sentences, t } from './words';

/** The last metres must not read as none. */
const formatLeft = (leftM: number, units: Units) =>
  inUnits(leftM, units) < 0.1 ? formatDistance(leftM, units) : formatRoundDistance(leftM, units);

/** Whether the goal will be met, and what that takes. */
export function formatGoalProgress(progress: GoalProgress, units: Units): string {
  const { unit, goalM, leftM, outlookM, isOnCourse, weeklyNeedM } = progress;
  const goal = formatRoundDistance(goalM, units);
  if (leftM === null) return t('Goal: {goal}. Locked runs aren’t counted.', { goal });
  if (leftM === 0) return t('Goal of {goal} reached', { goal });
  const left = formatLeft(leftM, units);
  const needs =
    weeklyNeedM !== null
      ? t('It takes {distance} a week.', { distance: formatLeft(weeklyNeedM, units) })
      : t('{left} to go.', { left });
  if (outlookM === null)
    return unit === 'week'
      ? t('{left} to go of {goal}', { left, goal })
      : sentences(t('Goal: {goal}.', { goal }), needs);
  // Rounded down, so that it never reads as the goal itself.
  const outlook = measureText(measure(Math.floor(inUnits(outlookM, units)), units));
  return sentences(
    isOnCourse
      ? t('On course for your goal of {goal}.', { goal })
      : t('Heading for {outlook}, short of {goal}.', { outlook, goal }),
    needs,
  );
}

export const formatLastWeek = (shortM: number, units: Units): string =>
  shortM === 0
    ? t('Last week met your goal.')
    : t('Last week was {distance} short of your goal.', { distance: formatLeft(shortM, units) });

export const formatOutlook = ({ distanceM }: YearOutlook, units: Units): string =>
  t('On course for {distance} this year.', { distance: formatDistance(distanceM, units, 0) });
