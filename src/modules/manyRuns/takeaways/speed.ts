import type { Horizon, SpeedTakeaway } from '../../../interfaces/analysis';
import type { Run } from '../../../interfaces/run';
import { addDays, addMonths, monthOf } from '../../basics/calendar/days';
import { MIN_RUNS_PER_WINDOW } from '../../oneRun/workout/limits';
import { comparablePaceOf } from '../../oneRun/workout/pace';
import { likeWithLike } from '../counting/kinds';
import { pointsOfRuns, trendOf } from '../trends/trend';
import { directionOf, judge } from '../trends/verdict';
import { runsWithin } from '../volume/totals';

const EARLIER_MONTHS = [-3, -2, -1];

/** This month against the three before. Null where it is too scattered to tell, or its chart says the opposite. */
export function monthPace(runs: readonly Run[], horizon: Horizon): SpeedTakeaway | null {
  const month = monthOf(horizon.today);
  const lately = runsWithin(runs, {
    from: `${addMonths(month, EARLIER_MONTHS[0])}-01`,
    to: addDays(horizon.today, 1),
  }).filter((run) => comparablePaceOf(run) !== null);
  const likeness = likeWithLike(lately);
  const points = pointsOfRuns(
    lately.filter((run) => likeness?.isAlike(run)),
    comparablePaceOf,
  );
  const [earlier, recent] = [points.filter(({ day }) => day < month), points.filter(({ day }) => day > month)];
  if (Math.min(earlier.length, recent.length) < MIN_RUNS_PER_WINDOW) return null;
  const verdict = judge(earlier, recent);
  const chart = trendOf(pointsOfRuns(lately, comparablePaceOf), '3months', horizon, true);
  const disagrees = directionOf(chart?.verdict) !== 0 && directionOf(chart?.verdict) !== directionOf(verdict);
  if (verdict.kind === 'scattered' || disagrees) return null;
  const earlierMonths = EARLIER_MONTHS.map((back) => addMonths(month, back)).filter(
    (each) => each >= monthOf(earlier[0].day),
  );
  return { kind: 'monthPace', verdict, range: '3months', earlierMonths };
}

/** The verdict of the pace chart over all visible runs. */
export function overallPace(runs: readonly Run[], horizon: Horizon): SpeedTakeaway | null {
  const trend = trendOf(pointsOfRuns(runs, comparablePaceOf), 'all', horizon, true);
  return trend?.verdict ? { kind: 'pace', verdict: trend.verdict, range: 'all', typicalSecPerKm: trend.median } : null;
}
