import { memoizeWith, once, uniq } from 'ramda';
import type { Horizon, SpeedTakeaway } from '../../../interfaces/analysis';
import type { Fitness } from '../../../interfaces/fitness';
import type { Run } from '../../../interfaces/run';
import type { Trend, TrendPoint, TrendRange, Verdict } from '../../../interfaces/trends';
import { addMonths, monthOf } from '../../basics/calendar/days';
import { MIN_RUNS_PER_WINDOW } from '../../oneRun/workout/limits';
import { comparablePaceOf } from '../../oneRun/workout/pace';
import { likeWithLike } from '../counting/kinds';
import { areApart, type Points } from '../trends/ends';
import { inShortestRange } from '../trends/ranges';
import { isPastDay, pointsOfRuns, trendOf } from '../trends/trend';
import { directionOf, judge, sparingComeback } from '../trends/verdict';
import type { TakeawaySources } from './sources';

const EARLIER_MONTHS = 3;

/** What the pace chart draws, and how it is judged. */
export const pacePointsOf = (runs: readonly Run[]): TrendPoint[] => pointsOfRuns(runs, comparablePaceOf);
export const PACE_TREND = { comparesLikeWithLike: true, isPace: true };

/** This month against the three before. Null where that says nothing, or its chart says otherwise. */
function monthPace(points: Points, chart: Trend | null, horizon: Horizon): SpeedTakeaway | null {
  const month = monthOf(horizon.today);
  const from = addMonths(month, -EARLIER_MONTHS);
  const lately = points.filter(({ day }) => day > from);
  const likeness = likeWithLike(lately.map(({ run }) => run as Run));
  const alike = lately.filter(({ run }) => likeness?.isAlike(run as Run));
  const [earlier, recent] = [alike.filter(({ day }) => day < month), alike.filter(({ day }) => day > month)];
  if (Math.min(earlier.length, recent.length) < MIN_RUNS_PER_WINDOW) return null;
  const verdict = sparingComeback(judge(earlier, recent), horizon);
  if (!verdict || !areApart(verdict.earlier, verdict.latest) || isPastDay(verdict.latest.to, horizon.today))
    return null;
  if (chart?.verdict && directionOf(chart.verdict) !== directionOf(verdict)) return null;
  return { kind: 'monthPace', verdict, range: '3months', earlierMonths: uniq(earlier.map(({ day }) => monthOf(day))) };
}

const verdictOfNow = (trend: Trend | null | undefined, kind: Verdict['kind']) =>
  trend && !trend.isPast && trend.verdict?.kind === kind ? trend.verdict : null;

/** Each is the very verdict or figure of the chart that it opens. `fitnessOf` is that of the fitness chart. */
export function speedTakeaway(
  { inTrends, horizon }: TakeawaySources,
  fitnessOf: (range: TrendRange) => Fitness | null,
): SpeedTakeaway | null {
  const points = once(() => pacePointsOf(inTrends));
  const paceOf = memoizeWith(String, (range: TrendRange) => trendOf(points(), range, horizon, PACE_TREND));

  const ofFitness = (kind: Verdict['kind']) =>
    inShortestRange((range): SpeedTakeaway | null => {
      const fitness = fitnessOf(range);
      const verdict = verdictOfNow(fitness?.trend, kind);
      return fitness && verdict && { kind: 'fitness', bpm: fitness.bpm, verdict, range };
    });
  const paceChange = () =>
    inShortestRange((range): SpeedTakeaway | null => {
      const verdict = verdictOfNow(paceOf(range), 'change');
      return verdict && { kind: 'pace', verdict, range };
    });
  const typicalRun = () =>
    inShortestRange((range): SpeedTakeaway | null => {
      const trend = paceOf(range);
      // A short range holds only a part of the latest end, and its figure would change from day to day.
      const least = Math.max(MIN_RUNS_PER_WINDOW, paceOf('all')?.latest.count ?? 0);
      if (!trend || trend.latest.count < least) return null;
      const { latest, isPast } = trend;
      return { kind: 'typical', latest, isPast, isSteady: verdictOfNow(trend, 'steady') !== null, range };
    });
  return (
    ofFitness('change') ??
    monthPace(points(), paceOf('3months'), horizon) ??
    paceChange() ??
    ofFitness('steady') ??
    typicalRun()
  );
}
