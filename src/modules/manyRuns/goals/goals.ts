import { mean, range } from 'ramda';
import type { Horizon, Period } from '../../../interfaces/analysis';
import type { GoalUnit } from '../../../interfaces/entries';
import type { GoalProgress, YearOutlook } from '../../../interfaces/goals';
import type { Parsed } from '../../../interfaces/problems';
import type { Run } from '../../../interfaces/run';
import type { Units } from '../../../interfaces/settings';
import { addDays, dayNumberOf } from '../../basics/calendar/days';
import { parseDistanceM } from '../input/parseDistance';
import { periodOf, USUAL_WEEKS, usualBefore } from '../volume/periods';
import { isCut, lastComparedDay, runsWithin, totalsOf } from '../volume/totals';
import { recentWeeklyM } from '../volume/weeklyMean';

const MIN_GOAL_M = 1000;

/** Less is shown as nothing, in either unit. */
const REACHED_WITHIN_M = 9;

/** What a goal lacks. Zero once it is reached. */
const shortOf = (goalM: number, doneM: number): number => (goalM - doneM < REACHED_WITHIN_M ? 0 : goalM - doneM);

/** It adds what the weekdays to come brought in the last four weeks, so that a Sunday's long run is expected. */
function weekOutlookM(runs: readonly Run[], { current }: Period, horizon: Horizon): number | null {
  if (usualBefore(runs, current.from, 'week', horizon) === null) return null;
  const firstOpenDay = addDays(lastComparedDay(runs, horizon), 1);
  const rests = range(1, USUAL_WEEKS + 1).map((back) => ({
    from: addDays(firstOpenDay, -7 * back),
    to: addDays(current.to, -7 * back),
  }));
  return current.distanceM + mean(rests.map((days) => totalsOf(runsWithin(runs, days)).distanceM));
}

export function progressOf(unit: GoalUnit, goalM: number, runs: readonly Run[], horizon: Horizon): GoalProgress {
  const period = periodOf(runs, unit, horizon);
  const doneM = period.current.distanceM;
  const leftM = shortOf(goalM, doneM);
  const isHidden = period.partial && leftM > 0;
  const outlookM =
    unit === 'week' ? weekOutlookM(runs, period, horizon) : (yearOutlookOf(runs, period, horizon)?.distanceM ?? null);
  const daysLeft = dayNumberOf(period.current.to) - dayNumberOf(horizon.today);
  return {
    unit,
    goalM,
    doneM,
    leftM: isHidden ? null : leftM,
    outlookM,
    isOnCourse: outlookM !== null && outlookM >= goalM,
    weeklyNeedM: unit === 'year' && daysLeft >= 7 && !isHidden ? (leftM * 7) / daysLeft : null,
  };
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

/** What last week lacked of the goal, until this week has got going. Null where locked runs hide that. */
export function lastWeekShortM(goalM: number, runs: readonly Run[], horizon: Horizon): number | null {
  const { current } = periodOf(runs, 'week', horizon);
  const days = { from: addDays(current.from, -7), to: addDays(current.from, -1) };
  const lastWeek = totalsOf(runsWithin(runs, days));
  if (lastWeek.runs === 0 || (current.runs > 0 && horizon.today > current.from)) return null;
  const shortM = shortOf(goalM, lastWeek.distanceM);
  return shortM > 0 && isCut(days.from, horizon) ? null : shortM;
}

export function parseGoalM(typed: string, storedM: number | null, units: Units): Parsed<number> {
  const { value, error } = parseDistanceM(typed, storedM, units);
  if (error !== undefined) return { error };
  return value === null || value < MIN_GOAL_M ? { error: { cause: 'smallGoal' } } : { value };
}
