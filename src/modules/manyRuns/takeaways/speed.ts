import type { Horizon, SpeedTakeaway } from '../../../interfaces/analysis';
import type { KindsOf, Run } from '../../../interfaces/run';
import { addDays, addMonths, monthOf } from '../../basics/calendar/days';
import { MIN_RUNS_PER_WINDOW } from '../../oneRun/workout/limits';
import { likeWithLike } from '../counting/kinds';
import { pointsOfRuns, trendOf } from '../trends/trend';
import { directionOf, judge } from '../trends/verdict';
import { runsWithin } from '../volume/totals';

const EARLIER_MONTHS = [-3, -2, -1];

export interface PaceSources {
  /** Newest first. */
  readonly visible: readonly Run[];
  /** Null for a run whose pace cannot be compared. */
  readonly paceOf: (run: Run) => number | null;
  readonly kindsOf: KindsOf;
  readonly horizon: Horizon;
}

/** This month against the three before. Null where it is too scattered to tell, or its chart says the opposite. */
export function monthPace({ visible, paceOf, kindsOf, horizon }: PaceSources): SpeedTakeaway | null {
  const month = monthOf(horizon.today);
  const lately = runsWithin(visible, {
    from: `${addMonths(month, EARLIER_MONTHS[0])}-01`,
    to: addDays(horizon.today, 1),
  }).filter((run) => paceOf(run) !== null);
  const likeness = likeWithLike(lately, kindsOf);
  const points = pointsOfRuns(
    lately.filter((run) => likeness?.isAlike(run)),
    paceOf,
  );
  const [earlier, recent] = [points.filter(({ day }) => day < month), points.filter(({ day }) => day > month)];
  if (Math.min(earlier.length, recent.length) < MIN_RUNS_PER_WINDOW) return null;
  const verdict = judge(earlier, recent);
  const chart = trendOf(pointsOfRuns(lately, paceOf), '3months', horizon, kindsOf);
  const disagrees = directionOf(chart?.verdict) !== 0 && directionOf(chart?.verdict) !== directionOf(verdict);
  if (verdict.kind === 'scattered' || disagrees) return null;
  const earlierMonths = EARLIER_MONTHS.map((back) => addMonths(month, back)).filter(
    (each) => each >= monthOf(earlier[0].day),
  );
  return { kind: 'monthPace', verdict, range: '3months', earlierMonths };
}

/** The verdict of the pace chart over all visible runs. */
export function overallPace({ visible, paceOf, kindsOf, horizon }: PaceSources): SpeedTakeaway | null {
  const trend = trendOf(pointsOfRuns(visible, paceOf), 'all', horizon, kindsOf);
  return trend?.verdict ? { kind: 'pace', verdict: trend.verdict, range: 'all', typicalSecPerKm: trend.median } : null;
}
