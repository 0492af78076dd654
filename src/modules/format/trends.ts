import type { ZoneTime } from '../../interfaces/analysis';
import type { Coverage } from '../../interfaces/coverage';
import type { Units } from '../../interfaces/settings';
import type { Metric, Trend, TrendPoint, TrendRange } from '../../interfaces/trends';
import { analysed } from './coverage';
import { formatDate, formatShortDate, formatSpan } from './dates';
import {
  formatCount,
  formatList,
  formatNumber,
  isZero,
  measureText,
  paceMeasure,
  qualified,
  type Measure,
} from './measures';
import { METRICS } from './metrics';

export const RANGE_NAMES: Record<TrendRange, string> = { '3months': '3 months', year: '1 year', all: 'All' };

const RANGE_WORDS: Record<TrendRange, { readonly within: string; readonly before: string }> = {
  '3months': { within: 'in the last 3 months', before: 'the 3 months before' },
  year: { within: 'in the last year', before: 'the year before' },
  all: { within: 'over all time', before: 'before' },
};

/** `coverage` is that of the range. */
export const withinRange = (range: TrendRange, { latestRuns }: Coverage): string =>
  latestRuns === null ? RANGE_WORDS[range].within : `among your latest ${latestRuns}`;

export function typicalMeasure(metric: Metric, trend: Trend, units: Units, { latestRuns }: Coverage): Measure {
  const [{ run, day }] = trend.points;
  const scope = run ? ` of your latest ${latestRuns}` : ` since ${formatShortDate(day)}`;
  return qualified(METRICS[metric].measureOf(trend.median, units), `typical${latestRuns === null ? '' : scope}`);
}

/** How the typical value has changed, or why that cannot be said. */
export function formatChange(
  metric: Metric,
  { range, change, points }: Trend,
  units: Units,
  coverage: Coverage,
): string {
  if (!change) return `Too few ${analysed(points[0].run ? 'runs' : 'days', coverage)} to show a change`;
  const { measureOf, directions } = METRICS[metric];
  const size = measureOf(Math.abs(change.amount), units);
  const recent = change.recent ? ` in ${formatSpan(change.recent)}` : '';
  const earlier = change.earlier ? `in ${formatSpan(change.earlier)}` : RANGE_WORDS[range].before;
  if (isZero(size)) return `About the same${recent} as ${earlier}`;
  return `${measureText(size)} ${directions[change.amount > 0 ? 0 : 1]}${recent} than ${earlier}`;
}

/** The change of a route's pace as its answer. */
export function routeHeadline(trend: Trend, units: Units, coverage: Coverage): { measure: Measure; note: string } {
  const { change } = trend;
  if (!change?.recent || !change.earlier) {
    return {
      measure: typicalMeasure('pace', trend, units, coverage),
      note: formatChange('pace', trend, units, coverage),
    };
  }
  const size = paceMeasure(Math.abs(change.amount), units);
  return {
    measure: isZero(size) ? [{ value: 'About the same' }] : qualified(size, change.amount > 0 ? 'slower' : 'faster'),
    note: `In ${formatSpan(change.recent)}, against ${formatSpan(change.earlier)}`,
  };
}

export const formatNothingInRange = (
  metric: Metric,
  range: TrendRange,
  latest: TrendPoint,
  units: Units,
  coverage: Coverage,
): string =>
  `Nothing ${withinRange(range, coverage)}. The latest was ${measureText(METRICS[metric].measureOf(latest.value, units))}, on ${formatDate(latest.day)}.`;

/** Which runs the zones are from. */
export function formatZoneSources({ coveredRuns, runs }: ZoneTime, range: TrendRange, coverage: Coverage): string {
  const within = withinRange(range, coverage);
  if (coveredRuns === 0)
    return coverage.isSoFar ? 'No heart rate read so far.' : `No run ${within} has heart rate along the way.`;
  return coverage.latestRuns === null
    ? `From ${formatNumber(coveredRuns)} of ${formatCount(runs, 'run')} ${within}`
    : `From ${coveredRuns} of your latest ${coverage.latestRuns} runs`;
}

/** Several metrics as the subject of one line. */
export function formatMetricNames(metrics: readonly Metric[]): string {
  const names = metrics.map((metric) => METRICS[metric].name);
  return formatList(names.map((name, index) => (index === 0 ? name : name[0].toLowerCase() + name.slice(1))));
}
