import type { Day } from '../../../interfaces/run';
import type { TrendPoint, TrendRange } from '../../../interfaces/trends';
import { addDays, addMonths, monthOf, sameDayIn } from '../../basics/calendar/days';

/** Shortest first. */
export const RANGES: readonly TrendRange[] = ['3months', '6months', 'year', 'all'];

export function inShortestRange<Told>(tell: (range: TrendRange) => Told | null): Told | null {
  for (const range of RANGES) {
    const told = tell(range);
    if (told) return told;
  }
  return null;
}

const MONTHS: Record<TrendRange, number | null> = { '3months': 3, '6months': 6, year: 12, all: null };

/** The first day of the range that ends today, or of one that many ranges earlier. Before every day for `all`. */
export function rangeStart(range: TrendRange, today: Day, rangesBack = 1): Day {
  const months = MONTHS[range];
  return months === null ? '' : addDays(sameDayIn(addMonths(monthOf(today), -months * rangesBack), today), 1);
}

/** The shortest range, from `least` on, in which each series that has any point has one. Series are oldest first. */
export const shortestFilledRange = (
  series: readonly (readonly TrendPoint[])[],
  today: Day,
  least: TrendRange,
): TrendRange =>
  RANGES.slice(RANGES.indexOf(least)).find((range) =>
    series.every((points) => points.length === 0 || points[points.length - 1].day >= rangeStart(range, today)),
  ) ?? 'all';
