import type { End, TrendPoint } from '../../../interfaces/trends';
import { DAY_MS, dayNumberOf, dayOfNumber } from '../../basics/calendar/days';
import { medianInPlace } from '../../basics/maths/median';

export type Points = readonly TrendPoint[];

const END = { spanMs: 42 * DAY_MS, mostSpanMs: 90 * DAY_MS };

/** Between the middles of two ends. */
const LEAST_APART_DAYS = 28;

export const valuesOf = (points: Points): number[] => points.map(({ value }) => value);

/** Of points that are oldest first, and at least one. */
export function endOf(points: Points): End {
  const [first, last] = [points[0], points[points.length - 1]];
  const middles = [(points.length - 1) >> 1, points.length >> 1].map((index) => dayNumberOf(points[index].day));
  return {
    from: first.day,
    to: last.day,
    fromMs: first.timeMs,
    toMs: last.timeMs,
    middleDay: dayOfNumber(Math.floor((middles[0] + middles[1]) / 2)),
    count: points.length,
    value: medianInPlace(valuesOf(points)),
  };
}

export const areApart = (earlier: End, latest: End): boolean =>
  dayNumberOf(latest.middleDay) - dayNumberOf(earlier.middleDay) >= LEAST_APART_DAYS;

/** Those of 6 weeks, but at most a third of all. To have `least`, an end may reach 90 days. */
function countFrom(points: Points, edge: number, step: number, least: number): number {
  const most = Math.min(points.length, Math.max(least, Math.floor(points.length / 3)));
  let count = 1;
  for (; count < most; count++) {
    const spanMs = Math.abs(points[edge + count * step].timeMs - points[edge].timeMs);
    if (spanMs > (count < least ? END.mostSpanMs : END.spanMs)) break;
  }
  return count;
}

/** A chart's two ends. There is no earlier one unless each has `least` points of its own. */
export function endsOf(points: Points, least: number): { earlier: Points | null; latest: Points } {
  const latest = points.slice(-countFrom(points, points.length - 1, -1, least));
  const earlier = points.slice(0, countFrom(points, 0, 1, least));
  const areEnough = Math.min(earlier.length, latest.length) >= least && points.length >= 2 * least;
  return { earlier: areEnough && areApart(endOf(earlier), endOf(latest)) ? earlier : null, latest };
}
