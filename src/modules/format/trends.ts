import type { ZoneTime } from '../../interfaces/analysis';
import type { Coverage } from '../../interfaces/coverage';
import type { Day } from '../../interfaces/run';
import type { Units } from '../../interfaces/settings';
import type { End, Metric, PaceReason, Trend, TrendPoint, TrendRange, Verdict } from '../../interfaces/trends';
import { addMonths, monthOf } from '../basics/calendar/days';
import { formatDate, formatLongMonth, formatMonthName, formatShortDate, formatSpan } from './dates';
import { formatUnlikeKinds } from './kinds';
import { inWords, measureText, type Measure } from './measures';
import { METRICS } from './metrics';
import { dotted, t } from './words';

export const rangeNames = (): Record<TrendRange, string> => ({
  '3months': t('3 months'),
  '6months': t('6 months'),
  year: t('1 year'),
  all: t('All'),
});

export const typicalMeasure = (metric: Metric, trend: Trend, units: Units): Measure =>
  inWords(METRICS[metric].measureOf(trend.latest.value, units), (figure) => t('{figure} typical', { figure }));

const isLately = (day: Day, today: Day) => monthOf(day) > addMonths(monthOf(today), -11);

/** The year is named only where the month alone could mislead. */
export const formatMonthOf = (day: Day, today: Day): string =>
  isLately(day, today) ? formatMonthName(day, 'long') : formatLongMonth(day);

/** "in June", for each of a verdict's ends. Both have their year, or neither. */
export function formatEnds({ earlier, latest }: Verdict, today: Day): { then: string; now: string } {
  function wordsFor({ middleDay }: End): string {
    if (monthOf(earlier.middleDay) === monthOf(latest.middleDay))
      return t('around {date}', { date: formatShortDate(middleDay) });
    const month = isLately(earlier.middleDay, today) ? formatMonthName(middleDay, 'long') : formatLongMonth(middleDay);
    return t('in {month}', { month });
  }
  return { then: wordsFor(earlier), now: wordsFor(latest) };
}

/** Between the two figures as they are shown, so that it can be read off the chart. */
export function formatDifference(metric: Metric, { earlier, latest, amount }: Verdict, units: Units): string {
  const { measureOf, gapOf = measureOf, factorOf, decimals = 0, sayChange } = METRICS[metric];
  const perStep = (factorOf?.(units) ?? 1) * 10 ** decimals;
  const steps = Math.abs(Math.round(latest.value * perStep) - Math.round(earlier.value * perStep));
  return sayChange(measureText(gapOf(steps / perStep, units)), amount > 0);
}

/** Which values the typical figure is of. */
const formatTypicalOf = ({ latest, uncomparedKinds }: Trend): string =>
  uncomparedKinds.length > 0
    ? t('{days}. Not compared over time: {kinds}.', {
        days: formatSpan(latest),
        kinds: formatUnlikeKinds(uncomparedKinds),
      })
    : formatSpan(latest);

/** A chart's verdict, or else when its typical figure is from. */
export function formatChange(metric: Metric, trend: Trend, units: Units, today: Day): string {
  const { verdict, isPast } = trend;
  if (!verdict) return formatTypicalOf(trend);
  const { now, then } = formatEnds(verdict, today);
  if (verdict.kind === 'steady')
    return isPast
      ? t('Was steady: about the same {now} as {then}', { now, then })
      : t('Steady: about the same as {then}', { then });
  const difference = formatDifference(metric, verdict, units);
  return isPast
    ? t('Was {difference} {now} than {then}', { difference, now, then })
    : t('{difference} than {then}', { difference, then });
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
