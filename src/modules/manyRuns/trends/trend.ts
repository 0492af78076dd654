import { once, partition, uniq } from 'ramda';
import type { Horizon } from '../../../interfaces/analysis';
import type { DayValue } from '../../../interfaces/daily';
import type { Day, Run } from '../../../interfaces/run';
import type { Trend, TrendPoint, TrendRange } from '../../../interfaces/trends';
import { DAY_MS, dayNumberOf } from '../../basics/calendar/days';
import { spanWithoutOutliers } from '../../basics/maths/outliers';
import { likeWithLike } from '../counting/kinds';
import { endOf, endsOf, valuesOf, type Points } from './ends';
import { rangeStart } from './ranges';
import { smoothedLines, unbrokenLines } from './smoothing';
import { judge, sparingComeback } from './verdict';

const NOON = 720;

const timeOf = (day: Day, minute = NOON) => dayNumberOf(day) * DAY_MS + minute * 60_000;

/** Every chart of a history asks for the time of each run. */
const runTimes = new WeakMap<Run, number>();

export function pointOfRun(run: Run, value: number): TrendPoint {
  let timeMs = runTimes.get(run);
  if (timeMs === undefined) runTimes.set(run, (timeMs = timeOf(run.day, run.startMinute)));
  return { timeMs, day: run.day, value, run };
}

/** Oldest first, without the runs that lack a value. */
export function pointsOfRuns(newestFirst: readonly Run[], valueOf: (run: Run) => number | null): TrendPoint[] {
  const points: TrendPoint[] = [];
  for (let index = newestFirst.length - 1; index >= 0; index--) {
    const value = valueOf(newestFirst[index]);
    if (value !== null) points.push(pointOfRun(newestFirst[index], value));
  }
  return points;
}

export const pointsOfDays = (values: readonly DayValue[]): TrendPoint[] =>
  values.map(({ day, value }) => ({ timeMs: timeOf(day), day, value }));

/** Walks back from the end, so that a short range of a long history costs little. */
function indexFrom(points: readonly TrendPoint[], day: Day): number {
  let index = day === '' ? 0 : points.length;
  while (index > 0 && points[index - 1].day >= day) index--;
  return index;
}

const NOTHING_ASIDE = { aside: new Set<TrendPoint>(), unlikeKinds: [], uncomparedKinds: [] };

/** A route's runs are few and alike. */
const LEAST_IN_END = { usually: 5, onRoute: 2 };

/** A last point that is older does not tell of now. */
const NOW_DAYS = 21;

export const isPastDay = (day: Day, today: Day): boolean => dayNumberOf(today) - dayNumberOf(day) > NOW_DAYS;

export interface TrendOptions {
  /** Only plain runs count. */
  readonly comparesLikeWithLike?: boolean;
  /** More is slower. */
  readonly isPace?: boolean;
}

function endsAndVerdict(points: Points, horizon: Horizon, { isPace = false, isOnRoute = false }) {
  const { earlier, latest } = endsOf(points, isOnRoute ? LEAST_IN_END.onRoute : LEAST_IN_END.usually);
  const end = endOf(latest);
  const isMostlyBeforeBreak = latest[latest.length >> 1].day < (horizon.comeback?.run.day ?? '');
  const verdict = earlier && judge(earlier, latest, !isOnRoute);
  return {
    earlier: earlier && endOf(earlier),
    latest: end,
    verdict: isPace ? sparingComeback(verdict, horizon) : verdict,
    isPast: isPastDay(end.to, horizon.today) || isMostlyBeforeBreak,
  };
}

/** Null when the range holds no point. `all` is oldest first.  */
export function trendOf(all: Points, range: TrendRange, horizon: Horizon, options: TrendOptions = {}): Trend | null {
  const { today } = horizon;
  const from = rangeStart(range, today);
  const first = indexFrom(all, from);
  const points = all.slice(first);
  if (points.length === 0) return null;
  const runs = options.comparesLikeWithLike ? points.map(({ run }) => run as Run) : null;
  const likeness = runs && likeWithLike(runs);
  const [counted, aside] = likeness ? partition(({ run }) => likeness.isAlike(run as Run), points) : [points, []];
  const isUncompared = runs !== null && likeness === null;
  const lastMs = points[points.length - 1].timeMs;
  const drawn = once(() => ({ lines: smoothedLines(counted), ...spanWithoutOutliers(valuesOf(counted)) }));
  return {
    range,
    fromMs: first > 0 ? timeOf(from, 0) : points[0].timeMs,
    toMs: range === 'all' ? lastMs : Math.max(lastMs, timeOf(today)),
    points,
    aside: new Set(aside),
    unlikeKinds: likeness?.unlikeKinds ?? [],
    uncomparedKinds: isUncompared
      ? uniq(runs.flatMap(({ kinds }) => kinds.filter((kind) => kind !== 'treadmill')))
      : [],
    ...endsAndVerdict(counted, horizon, options),
    ...(isUncompared && { earlier: null, verdict: null }),
    drawn,
  };
}

/** A route's paces, with one line through them, as gaps of months are normal. Null without a point. */
export function routeTrend(points: Points, horizon: Horizon): Trend | null {
  if (points.length === 0) return null;
  return {
    range: 'all',
    fromMs: points[0].timeMs,
    toMs: points[points.length - 1].timeMs,
    points,
    ...NOTHING_ASIDE,
    ...endsAndVerdict(points, horizon, { isPace: true, isOnRoute: true }),
    drawn: once(() => ({ lines: unbrokenLines(points), ...spanWithoutOutliers(valuesOf(points)) })),
  };
}

/** Records as steps: each holds until the next, and the last until `lastDay`. Null without one. */
export function recordTrend(points: readonly TrendPoint[], lastDay: Day): Trend | null {
  if (points.length === 0) return null;
  const values = valuesOf(points);
  const toMs = Math.max(timeOf(lastDay), points[points.length - 1].timeMs);
  const steps = points.flatMap((point, index) => [
    point,
    { timeMs: points[index + 1]?.timeMs ?? toMs, value: point.value },
  ]);
  const [low, high] = [Math.min(...values), Math.max(...values)];
  return {
    range: 'all',
    fromMs: points[0].timeMs,
    toMs,
    points,
    ...NOTHING_ASIDE,
    earlier: null,
    latest: endOf(points.slice(-1)),
    verdict: null,
    isPast: false,
    drawn: () => ({ lines: [steps], low, high }),
  };
}
