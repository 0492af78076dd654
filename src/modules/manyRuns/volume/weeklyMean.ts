import { range } from 'ramda';
import type { Horizon } from '../../../interfaces/analysis';
import type { Run } from '../../../interfaces/run';
import { addDays, dayNumberOf, dayOfNumber, weekStartOf } from '../../basics/calendar/days';
import { isCut, runsWithin, totalsOf } from './totals';

/** What an outlook and a marathon estimate rest on. */
export const RECENT_WEEKS = 8;

/** The mean distance of the last 8 whole weeks, without those that are locked or before the first run. Null without one. */
export function recentWeeklyM(runs: readonly Run[], horizon: Horizon): number | null {
  const thisWeek = weekStartOf(dayNumberOf(horizon.today), horizon.firstWeekday);
  const starts = range(1, RECENT_WEEKS + 1)
    .map((back) => dayOfNumber(thisWeek - 7 * back))
    .filter((from) => !isCut(from, horizon) && addDays(from, 6) >= horizon.startDay);
  const from = starts.at(-1);
  return from ? totalsOf(runsWithin(runs, { from, to: dayOfNumber(thisWeek - 1) })).distanceM / starts.length : null;
}
