import type { ZoneTime } from '../../interfaces/analysis';
import type { Coverage } from '../../interfaces/coverage';
import type { Day } from '../../interfaces/run';
import type { Units } from '../../interfaces/settings';
import type { Metric, PaceReason, Trend, TrendPoint, TrendRange, Verdict } from '../../interfaces/trends';
import { addMonths, monthOf } from '../basics/calendar/days';
import { formatDate, formatLongMonth, formatMonthName, formatShortDate } from './dates';
import { inWords, measureText, type Measure } from './measures';
import { METRICS } from './metrics';
import { dotted, t } from './words';

export const rangeNames = (): Record<TrendRange, string> => ({
  '3months': t('3 months'),
  year: t('1 year'),
  all: t('All'),
});

export const typicalMeasure = (metric: Metric, trend: Trend, units: Units): Measure =>
  inWords(METRICS[metric].measureOf(trend.median, units), (figure) => t('{figure} typical', { figure }));

/** "in June", for a verdict's earlier side. The year is named only where the month alone could mislead. */
export function formatThen({ earlierDay, recentDay }: Verdict, today: Day): string {
  if (monthOf(earlierDay) === monthOf(recentDay)) return t('around {date}', { date: formatShortDate(earlierDay) });
  const isWithinYear = monthOf(earlierDay) > addMonths(monthOf(today), -11);
  return t('in {month}', { month: isWithinYear ? formatMonthName(earlierDay, 'long') : formatLongMonth(earlierDay) });
}

export function formatDifference(metric: Metric, { amount }: Verdict, units: Units): string {
  const { measureOf, gapOf = measureOf, sayChange } = METRICS[metric];
  return sayChange(measureText(gapOf(Math.abs(amount), units)), amount > 0);
}

/** A chart's verdict, or why it has none. */
export function formatChange(
  metric: Metric,
  { verdict }: Trend,
  units: Units,
  { latestRuns }: Coverage,
  today: Day,
): string {
  if (!verdict)
    return latestRuns === null
      ? t('Too little yet to show a change')
      : t('Too little to show a change. Older runs are locked.');
  if (verdict.kind === 'change')
    return t('{difference} than {then}', {
      difference: formatDifference(metric, verdict, units),
      then: formatThen(verdict, today),
    });
  return verdict.kind === 'steady' ? t('Steady') : t('Too scattered to tell a change');
}

export const formatPaceReason = (reason: PaceReason): string =>
  ({
    lowerHeartRate: t('Slower, at a lower heart rate.'),
    higherHeartRate: t('Faster, at a higher heart rate.'),
    otherRuns: t('Fitness differs, as it counts only steady running at your usual heart rate.'),
  })[reason];

export const formatNothingInRange = (metric: Metric, latest: TrendPoint, units: Units): string =>
  t('Nothing since {date}, when it was {figure}.', {
    date: formatDate(latest.day),
    figure: measureText(METRICS[metric].measureOf(latest.value, units)),
  });

/** Which runs the zones are from. */
export function formatZoneSources({ coveredRuns, runs }: ZoneTime, { isSoFar }: Coverage): string {
  if (coveredRuns === 0) return isSoFar ? t('None so far') : t('None of these runs has heart rate along the way.');
  return t('From {covered, number} of {runs, plural, one {# run} other {# runs}}', { covered: coveredRuns, runs });
}

/** Several metrics as the subject of one line. */
export const formatMetricNames = (metrics: readonly Metric[]): string =>
  dotted(...metrics.map((metric) => METRICS[metric].name()));
