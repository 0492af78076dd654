import { groupBy } from 'ramda';
import type { Horizon } from '../../../interfaces/analysis';
import type { CalendarDay, CalendarYear } from '../../../interfaces/habits';
import type { Run } from '../../../interfaces/run';
import { dayNumberOf, dayOfNumber, weekStartOf } from '../../basics/calendar/days';
import { isCut, runsWithin, totalsOf } from '../volume/totals';

const LONG_DAY_QUANTILE = 0.9;

/** The distance of a long day, which one ultra does not move. Over all years, so that their shades compare. */
export function longDayM(runs: readonly Run[]): number {
  const byDay = new Map<string, number>();
  for (const { day, distanceM } of runs) byDay.set(day, (byDay.get(day) ?? 0) + distanceM);
  return Float64Array.from(byDay.values()).sort()[Math.floor((byDay.size - 1) * LONG_DAY_QUANTILE)] ?? 0;
}

export function calendarYear(runs: readonly Run[], year: number, horizon: Horizon): CalendarYear {
  const [from, to] = [`${year}-01-01`, `${year}-12-31`];
  const byDay = groupBy((run: Run) => run.day, runsWithin(runs, { from, to }));
  const first = dayNumberOf(from);
  const days = Array.from({ length: dayNumberOf(to) - first + 1 }, (_, index): CalendarDay => {
    const day = dayOfNumber(first + index);
    const itsRuns = byDay[day] ?? [];
    const state = itsRuns.length > 0 ? 'run' : day > horizon.today ? 'toCome' : isCut(day, horizon) ? 'locked' : 'rest';
    return { day, state, distanceM: totalsOf(itsRuns).distanceM, runs: itsRuns };
  });
  return { year, days, firstPlace: first - weekStartOf(first, horizon.firstWeekday) };
}
