import { clamp } from 'ramda';
import type { Bar, Horizon, PeriodUnit } from '../../../interfaces/analysis';
import type { FavouriteRoute, YearReview } from '../../../interfaces/review';
import type { Route } from '../../../interfaces/routes';
import type { Day, Run } from '../../../interfaces/run';
import { daysOfYear, yearOf } from '../../basics/calendar/days';
import { onlyFor } from '../counting/standing';
import { barsOf, periodOf } from '../volume/periods';
import { isCut, LATE_START_DAYS, longestOf, runsWithin, totalsOf, whyNotCompared } from '../volume/totals';

/** Fewer make no favourite. */
const MIN_ROUTE_RUNS = 3;

const biggestOf = (bars: readonly Bar[]) =>
  bars.reduce<Bar | null>((found, bar) => (bar.distanceM > (found?.distanceM ?? 0) ? bar : found), null);

function yearBefore(year: number, runs: readonly Run[], horizon: Horizon): Pick<YearReview, 'earlierM' | 'whyNot'> {
  if (year === yearOf(horizon.today)) {
    const { earlier, whyNot } = periodOf(runs, 'year', horizon);
    return { earlierM: earlier?.distanceM ?? null, whyNot };
  }
  const days = daysOfYear(year - 1);
  const whyNot = whyNotCompared(days, horizon, LATE_START_DAYS.year);
  return { earlierM: whyNot ? null : totalsOf(runsWithin(runs, days)).distanceM, whyNot };
}

export function reviewOf(
  year: number,
  runs: readonly Run[],

  horizon: Horizon,
): YearReview {
  const days = daysOfYear(year);
  const own = runsWithin(runs, days);
  const biggest = (unit: PeriodUnit) => biggestOf(barsOf(own, unit, { ...horizon, firstDay: days.from }));
  const week = biggest('week');
  const withinYear = (day: Day) => clamp(days.from, days.to, day);
  return {
    ...days,
    ...yearBefore(year, runs, horizon),
    year,
    totals: totalsOf(own),
    partial: isCut(days.from, horizon),
    isOver: days.to < horizon.today,
    biggestMonth: biggest('month'),
    biggestWeek: week && { ...week, from: withinYear(week.from), to: withinYear(week.to) },
    longest: longestOf(onlyFor('records', own)),
  };
}

export function favouriteRouteOf(year: number, routes: readonly Route[]): FavouriteRoute | null {
  const counted = routes.map((route) => ({ route, runs: runsWithin(route.runs, daysOfYear(year)).length }));
  const [most] = counted.sort((a, b) => b.runs - a.runs);
  return most?.runs >= MIN_ROUTE_RUNS ? most : null;
}
