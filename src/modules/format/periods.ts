import type { PastPeriod, Period, PeriodUnit, Totals, YearLead, YearLine } from '../../interfaces/analysis';
import type { Units } from '../../interfaces/settings';
import { yearOf } from '../basics/calendar/days';
import { formatLateStart } from './coverage';
import { formatDateIndex } from './dates';
import {
  distanceMeasure,
  formatDistance,
  formatRuns,
  inWords,
  measure,
  measureText,
  timeMeasure,
  type Measure,
} from './measures';
import { inUnits } from './units';
import { dotted, t } from './words';

export const percentApart = (recentM: number, earlierM: number): number =>
  recentM === earlierM ? 0 : Math.round(Math.abs(recentM / earlierM - 1) * 100);

/** Where there is nothing to compare with. */
const formatEffort = ({ runs, durationSec }: Totals) =>
  dotted(formatRuns(runs), durationSec > 0 && measureText(timeMeasure(durationSec)));

/** For a year that began too late to be compared day by day. */
const formatWholeYear = (year: number, distanceM: number, units: Units) =>
  t('In all of {year}: {distance}.', { year, distance: formatDistance(distanceM, units, 0) });

/** How the period in progress stands against the one before it. */
export function formatPeriodChange(
  { unit, current, partial, whyNot, earlier, wholeEarlierM }: Period,
  units: Units,
): string {
  if (partial) return t('Without its locked runs.');
  if (current.runs === 0)
    return t(
      '{unit, select, week {No run this week or last.} month {No run this month or last.} other {No run this year or last.}}',
      { unit },
    );
  if (wholeEarlierM !== null) return formatWholeYear(yearOf(current.from) - 1, wholeEarlierM, units);
  if (whyNot?.reason === 'lateStart' || (whyNot && unit === 'week')) return formatEffort(current);
  if (!earlier)
    return t('{unit, select, month {Unlock to compare with last month.} other {Unlock to compare with last year.}}', {
      unit,
    });
  return t(
    '{unit, select, week {By this time last week} month {By this time last month} other {By this time last year}}: {distance}.',
    { unit, distance: formatDistance(earlier.distanceM, units, unit === 'year' ? 0 : 1) },
  );
}

/** How a whole period stands against those before it. */
export function formatPastChange({ unit, totals, partial, usualM }: PastPeriod): string {
  if (partial) return t('Without its locked runs.');
  if (!usualM) return formatEffort(totals);
  const percent = percentApart(totals.distanceM, usualM);
  if (percent === 0)
    return t(
      '{unit, select, week {Level with a typical week.} month {Level with the month before.} other {Level with the year before.}}',
      { unit },
    );
  return totals.distanceM > usualM
    ? t(
        '{percent, number}% above {unit, select, week {a typical week} month {the month before} other {the year before}}.',
        { unit, percent },
      )
    : t(
        '{percent, number}% below {unit, select, week {a typical week} month {the month before} other {the year before}}.',
        { unit, percent },
      );
}

export const formatUsualWeek = (usualM: number, units: Units): string =>
  t('A typical week: {distance}.', { distance: formatDistance(usualM, units, 1) });

export const thisPeriod = (unit: PeriodUnit): string =>
  ({ week: t('This week'), month: t('This month'), year: t('This year') })[unit];

export const lastPeriod = (unit: PeriodUnit): string =>
  ({ week: t('Last week'), month: t('Last month'), year: t('Last year') })[unit];

/** In whole units, between the two figures as they are shown. */
export const roundedLead = (distanceM: number, otherM: number, units: Units): number =>
  Math.round(inUnits(distanceM, units)) - Math.round(inUnits(otherM, units));

/** Null where the line has not begun, or has ended. */
export const distanceByDate = ({ cumulativeM, firstDate, partial }: YearLine, date: number): number | null =>
  partial && date < firstDate ? null : (cumulativeM[date] ?? null);

export function yearHeadline(
  { date, current, other, distancesM, whyNot }: YearLead,
  units: Units,
): { measure: Measure; note: string } {
  const year = other?.year ?? current.year - 1;
  if (distancesM === null) {
    const byDateM = distanceByDate(current, Math.min(date, current.cumulativeM.length - 1));
    const figure = byDateM === null ? [{ value: t('Locked') }] : distanceMeasure(byDateM, units, 0);
    if (!whyNot) return { measure: figure, note: t('{date} is still to come.', { date: formatDateIndex(date) }) };
    if (whyNot.reason === 'locked') return { measure: figure, note: t('Unlock to compare with {year}.', { year }) };
    if (current.partial) return { measure: figure, note: t('Without its locked runs.') };
    const isWhole = other !== null && other.year < current.year && !other.partial;
    return {
      measure: figure,
      note: isWhole ? formatWholeYear(other.year, other.distanceM, units) : formatLateStart(whyNot.startDay),
    };
  }
  const lead = roundedLead(...distancesM, units);
  return {
    measure:
      lead === 0
        ? [{ value: t('Level') }]
        : inWords(measure(Math.abs(lead), units), (gap) =>
            lead > 0 ? t('{gap} ahead', { gap }) : t('{gap} behind', { gap }),
          ),
    note: t('Against {year} by {date}', { year, date: formatDateIndex(date) }),
  };
}
