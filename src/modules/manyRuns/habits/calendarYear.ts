import { clamp, groupBy } from 'ramda';
import type { Horizon } from '../../../interfaces/analysis';
import type { CalendarDay, CalendarYear } from '../../../interfaces/habits';
import type { Day, Run } from '../../../interfaces/run';
import { dayNumberOf, dayOfNumber, daysOfYear, lastDayOf, monthOf, weekStartOf } from '../../basics/calendar/days';
import { medianInPlace } from '../../basics/maths/median';
import { isCut, runsWithin, totalsOf } from '../volume/totals';

/** The distance of a typical day with a run. Over all years, so that their shades compare. */
export function usualDayM(runs: readonly Run[]): number {
  const byDay = new Map<string, number>();
  for (const { day, distanceM } of runs) byDay.set(day, (byDay.get(day) ?? 0) + distanceM);
  return byDay.size > 0 ? medianInPlace([...byDay.values()]) : 0;
}

function stateOf(day: Day, horizon: Horizon): CalendarDay['state'] {
  if (day > horizon.today) return 'toCome';
  if (day < horizon.startDay && day < horizon.firstDay) return 'beforeFirst';
  return isCut(day, horizon) ? 'locked' : 'rest';
}

interface History {
  readonly visible: readonly Run[];
  readonly locked: readonly Run[];
  readonly horizon: Horizon;
}

export function calendarYear({ visible: runs, locked, horizon: limited }: History, year: number): CalendarYear {
  // Unlocking shows nothing more of a year that has no locked run.
  const horizon = runsWithin(locked, daysOfYear(year)).length > 0 ? limited : { ...limited, lastLockedDay: null };
  // Far to the east, a run can be dated tomorrow.
  const lastDay = runs.length > 0 && runs[0].day > horizon.today ? runs[0].day : horizon.today;
  const withinYear = (day: Day) => clamp(`${year}-01-01`, `${year}-12-31`, day);
  const [from, to] = [`${monthOf(withinYear(horizon.startDay))}-01`, lastDayOf(monthOf(withinYear(lastDay)))];
  const byDay = groupBy((run: Run) => run.day, runsWithin(runs, { from, to }));
  const first = dayNumberOf(from);
  const days = Array.from({ length: dayNumberOf(to) - first + 1 }, (_, index): CalendarDay => {
    const day = dayOfNumber(first + index);
    const itsRuns = byDay[day] ?? [];
    const state = itsRuns.length > 0 ? 'run' : stateOf(day, horizon);
    return {
      day,
      state,
      distanceM: totalsOf(itsRuns).distanceM,
      runs: itsRuns,
      isPartlyLocked: state === 'run' && day === horizon.lastLockedDay,
    };
  });
  return { year, days, firstPlace: first - weekStartOf(first, horizon.firstWeekday) };
}
