import type { PastPeriod, Period, PeriodTotals, YearLead } from '../../interfaces/analysis';
import type { DayRange, Run } from '../../interfaces/run';
import type { Units } from '../../interfaces/settings';
import { formatNoComparison } from './coverage';
import { formatDateIndex, formatDayOfMonth, formatShortDate, formatWeekday } from './dates';
import {
  distanceMeasure,
  formatDistance,
  formatNumber,
  isZero,
  measureText,
  qualified,
  type Measure,
} from './measures';

export const percentApart = (recentM: number, earlierM: number): number =>
  recentM === earlierM ? 0 : Math.round(Math.abs(recentM / earlierM - 1) * 100);

/** The last day that both periods are counted to. */
function byDay({ unit }: Period, { to }: DayRange): string {
  if (unit === 'week') return `by ${formatWeekday(to)}`;
  return `by ${unit === 'month' ? formatDayOfMonth(to) : formatShortDate(to)}`;
}

/** How the period in progress stands against the one before it. */
export function formatPeriodChange(period: Period, units: Units): string | null {
  const { unit, current, compared, partial, whyNot } = period;
  if (partial) return `Partial: older runs of this ${unit} are locked.`;
  if (current.runs === 0) return `No run yet this ${unit}, and none last ${unit}.`;
  const { earlier } = period;
  if (whyNot || !earlier) return whyNot && formatNoComparison(whyNot, `last ${unit}`);
  const gapM = compared.distanceM - earlier.distanceM;
  const gap = distanceMeasure(Math.abs(gapM), units, 1);
  const isSame = isZero(gap) || percentApart(compared.distanceM, earlier.distanceM) === 0;
  const standing = isSame ? 'About the same as' : `${measureText(gap)} ${gapM > 0 ? 'ahead of' : 'behind'}`;
  return `${standing} last ${unit} ${byDay(period, earlier)}.`;
}

/** How a whole period stands against those before it. */
export function formatPastChange({ unit, totals, partial, usualM }: PastPeriod): string | null {
  if (partial) return 'without its locked runs';
  if (usualM === null) return null;
  const before = unit === 'week' ? 'your four weeks before' : `the ${unit} before`;
  if (usualM === 0) return `after no run in ${before}`;
  const percent = percentApart(totals.distanceM, usualM);
  return percent === 0
    ? `about the same as ${before}`
    : `${formatNumber(percent)}% ${totals.distanceM > usualM ? 'above' : 'below'} ${before}`;
}

export const formatUsualWeek = (usualM: number, units: Units): string =>
  `The four weeks before averaged ${formatDistance(usualM, units, 1)}.`;

/** A figure of the period before. Where that was shorter, also this period's over as many days. */
export function formatVersus(period: Period, figureOf: (totals: PeriodTotals) => string): string | undefined {
  const { earlier } = period;
  if (!earlier) return undefined;
  const versus = `vs ${figureOf(earlier)}`;
  return period.compared.runs === period.current.runs
    ? versus
    : `${figureOf(period.compared)} ${versus} ${byDay(period, earlier)}`;
}

export const formatLongestTitle = ({ partial }: Pick<Period, 'partial'>, longest: Run): string =>
  `Longest${partial ? ' unlocked' : ''}, on ${formatShortDate(longest.day)}`;

export function yearHeadline(
  { date, current, other, leadM, whyNot }: YearLead,
  units: Units,
): { measure: Measure; note: string } {
  if (leadM === null || !other) {
    const { year, partial, distanceM } = current;
    const reason = whyNot
      ? formatNoComparison(whyNot, String(other?.year ?? year - 1))
      : `${formatDateIndex(date)} is still to come.`;
    return {
      measure: distanceMeasure(distanceM, units, 0),
      note: `This year${partial ? ', without its locked runs' : ''}. ${reason}`,
    };
  }
  const gap = distanceMeasure(Math.abs(leadM), units, 0);
  return {
    measure: isZero(gap) ? [{ value: 'Level' }] : qualified(gap, leadM > 0 ? 'ahead' : 'behind'),
    note: `Against ${other.year} by ${formatDateIndex(date)}`,
  };
}
