import type { Bar, Horizon } from '../../../interfaces/analysis';
import type { FavouriteRoute, YearReview } from '../../../interfaces/review';
import type { Route } from '../../../interfaces/routes';
import type { Run } from '../../../interfaces/run';
import { addDays, daysOfYear, yearOf } from '../../basics/calendar/days';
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
  // A week at the turn of the year counts whole, for the year that has most of its days.
  const around = { from: addDays(days.from, -7), to: addDays(days.to, 7) };
  const weeks = barsOf(runsWithin(runs, around), 'week', { ...horizon, firstDay: around.from });
  return {
    ...days,
    ...yearBefore(year, runs, horizon),
    year,
    totals: totalsOf(own),
    partial: isCut(days.from, horizon),
    isOver: days.to < horizon.today,
    biggestMonth: biggestOf(barsOf(own, 'month', { ...horizon, firstDay: days.from })),
    biggestWeek: biggestOf(weeks.filter(({ from }) => yearOf(addDays(from, 3)) === year)),
    longest: longestOf(onlyFor('records', own)),
  };
}

export function favouriteRouteOf(year: number, routes: readonly Route[]): FavouriteRoute | null {
  const counted = routes.map((route) => ({ route, runs: runsWithin(route.runs, daysOfYear(year)).length }));
  const [most] = counted.sort((a, b) => b.runs - a.runs);
  return most?.runs >= MIN_ROUTE_RUNS ? most : null;
}
