import type { Units } from '../../interfaces/settings';
import type { Metric, TimeValue, Trend } from '../../interfaces/trends';
import { timeTicks } from '../../modules/format/dates';
import { mostLabelsIn, type Tick } from './Axes';
import { MARGIN } from './axis';
import type { Spot } from './Canvas';
import { valueScale } from './valueScale';

export const TREND_HEIGHT = 170;

/** So that one run, or one day's runs, still have days around them on the axis. */
const MIN_SPAN_MS = 3 * 24 * 3600 * 1000;

/** Where a trend's times and values fall in a chart of the given width. */
export function trendScale(trend: Trend, metric: Metric, units: Units, width: number) {
  const spanMs = Math.max((trend.toMs - trend.fromMs) * 1.04, MIN_SPAN_MS);
  const fromMs = (trend.fromMs + trend.toMs - spanMs) / 2;
  const pixelsPerMs = (width - MARGIN.left - MARGIN.right) / spanMs;
  const x = (timeMs: number) => MARGIN.left + (timeMs - fromMs) * pixelsPerMs;
  const { low, high } = trend.drawn();
  const endValues = [trend.earlier ?? [], trend.latest].flat().map(({ value }) => value);
  const values = valueScale(Math.min(low, ...endValues), Math.max(high, ...endValues), {
    metric,
    units,
    top: MARGIN.top,
    bottom: TREND_HEIGHT - MARGIN.bottom,
    mostSections: 5,
  });
  const times = timeTicks(fromMs, fromMs + spanMs, mostLabelsIn(width));
  return {
    ...values,
    x,
    width,
    across: times.map(({ timeMs, label }): Tick => ({ at: x(timeMs), label })),
    place: ({ timeMs, value }: TimeValue): Spot => ({ x: x(timeMs), y: values.y(value) }),
  };
}

export type TrendScale = ReturnType<typeof trendScale>;
