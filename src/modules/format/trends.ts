import type { ZoneTime } from '../../interfaces/analysis';
import type { Coverage } from '../../interfaces/coverage';
import type { Units } from '../../interfaces/settings';
import type { Metric, Trend, TrendPoint, TrendRange } from '../../interfaces/trends';
import { formatDate, formatLongMonth } from './dates';
import { inWords, isZero, measureText, type Measure } from './measures';
import { METRICS } from './metrics';
import { dotted, t } from './words';

export const rangeNames = (): Record<TrendRange, string> => ({
  '3months': t('3 months'),
  year: t('1 year'),
  all: t('All'),
});

export const typicalMeasure = (metric: Metric, trend: Trend, units: Units): Measure =>
  inWords(METRICS[metric].measureOf(trend.median, units), (figure) => t('{figure} typical', { figure }));

/** How the typical value has changed, or why that cannot be said. */
export function formatChange(metric: Metric, { range, change }: Trend, units: Units, { latestRuns }: Coverage): string {
  if (!change)
    return latestRuns === null
      ? t('Too little yet to show a change')
      : t('Too little to show a change. Older runs are locked.');
  const { measureOf, gapOf = measureOf, sayChange } = METRICS[metric];
  const gap = gapOf(Math.abs(change.amount), units);
  if (isZero(gap)) return t('Steady');
  const difference = sayChange(measureText(gap), change.amount > 0);
  if (change.earlier)
    return t('{difference} than in {month}', { difference, month: formatLongMonth(change.earlier.from) });
  return range === 'year'
    ? t('{difference} than the year before', { difference })
    : t('{difference} than the 3 months before', { difference });
}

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
