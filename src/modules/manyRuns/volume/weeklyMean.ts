import { range } from 'ramda';
import type { Horizon } from '../../../interfaces/analysis';
import type { DayRange, Run } from '../../../interfaces/run';
import { dayNumberOf, dayOfNumber, weekStartOf } from '../../basics/calendar/days';
import { LATE_START_DAYS, runsWithin, totalsOf, whyNotCompared } from './totals';

/** What an outlook and a marathon estimate rest on. */
export const RECENT_WEEKS = 8;

/** The last 8 whole weeks, without those that are locked or before the first run. Null without one. */
export function recentWeeks(horizon: Horizon): (DayRange & { readonly weeks: number }) | null {
  const thisWeek = weekStartOf(dayNumberOf(horizon.today), horizon.firstWeekday);
  const to = dayOfNumber(thisWeek - 1);
  const starts = range(1, RECENT_WEEKS + 1)
    .map((back) => dayOfNumber(thisWeek - 7 * back))
    .filter((from) => !whyNotCompared({ from, to }, horizon, LATE_START_DAYS.week));
  return starts.length > 0 ? { from: starts[starts.length - 1], to, weeks: starts.length } : null;
}

export function recentWeeklyM(runs: readonly Run[], horizon: Horizon): number | null {
  const recent = recentWeeks(horizon);
  return recent && totalsOf(runsWithin(runs, recent)).distanceM / recent.weeks;
}
