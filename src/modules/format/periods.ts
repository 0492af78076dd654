import type { Period, PeriodTotals, YearLead } from '../../interfaces/analysis';
import type { DayRange, Run } from '../../interfaces/run';
import type { Units } from '../../interfaces/settings';
import { formatNoComparison } from './coverage';
import { formatDateIndex, formatDayOfMonth, formatShortDate, formatWeekday } from './dates';
import { distanceMeasure, isZero, measureText, qualified, type Measure } from './measures';

export const percentApart = (recentM: number, earlierM: number): number =>
  recentM === earlierM ? 0 : Math.round(Math.abs(recentM / earlierM - 1) * 100);

/** The last day that both periods are counted to. */
function byDay({ unit }: Period, { to }: DayRange): string {
  if (unit === 'week') return `by ${formatWeekday(to)}`;
  return `by ${unit === 'month' ? formatDayOfMonth(to) : formatShortDate(to)}`;
}

/** On a period's first day, until it has a run, there are no days to compare. */
const earlierOf = ({ earlier }: Period) => (earlier && earlier.from <= earlier.to ? earlier : null);

/** How the period in progress stands against the one before it. */
export function formatPeriodChange(period: Period, units: Units): string {
  const { unit, compared, partial, whyNot } = period;
  if (partial) return `Partial: older runs of this ${unit} are locked.`;
  if (whyNot) return formatNoComparison(whyNot, `last ${unit}`);
  const earlier = earlierOf(period);
  if (!earlier) return `No run yet this ${unit}.`;
  const gapM = compared.distanceM - earlier.distanceM;
  const gap = distanceMeasure(Math.abs(gapM), units, 1);
  const isSame = isZero(gap) || percentApart(compared.distanceM, earlier.distanceM) === 0;
  const standing = isSame ? 'About the same as' : `${measureText(gap)} ${gapM > 0 ? 'ahead of' : 'behind'}`;
  return `${standing} last ${unit} ${byDay(period, earlier)}.`;
}

/** A figure of the period before. Where that was shorter, also this period's over as many days. */
export function formatVersus(period: Period, figureOf: (totals: PeriodTotals) => string): string | undefined {
  const earlier = earlierOf(period);
  if (!earlier) return undefined;
  const versus = `vs ${figureOf(earlier)}`;
  return period.compared.runs === period.current.runs
    ? versus
    : `${figureOf(period.compared)} ${versus} ${byDay(period, earlier)}`;
}

export const formatLongestTitle = ({ partial }: Period, longest: Run): string =>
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
