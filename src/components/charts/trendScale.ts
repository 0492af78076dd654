import type { TimeValue, Trend } from '../../interfaces/analysis';
import { axisTicks } from './axis';

export const TREND_HEIGHT = 180;
export const MARGIN = { left: 44, right: 8, top: 10, bottom: 26 };

/** So that one run, or one day's runs, still have days around them on the axis. */
const MIN_SPAN_MS = 3 * 24 * 3600 * 1000;

/** So that a difference of a second or a beat does not fill the chart. */
const MIN_RANGE_SHARE = 0.06;

export interface ValueAxis {
  /** From the trend's unit to the one shown. */
  readonly factor: number;
  readonly steps?: readonly number[];
  readonly lowOnTop?: boolean;
}

/** Where a trend's times and values fall in a chart of the given width. Outliers sit on the edge. */
export function trendScale({ points, low, high }: Trend, { factor, steps, lowOnTop }: ValueAxis, width: number) {
  const firstMs = points[0].timeMs;
  const lastMs = points[points.length - 1].timeMs;
  const spanMs = Math.max((lastMs - firstMs) * 1.04, MIN_SPAN_MS);
  const fromMs = (firstMs + lastMs - spanMs) / 2;
  const pixelsPerMs = (width - MARGIN.left - MARGIN.right) / spanMs;

  const padding = Math.max(0, high * MIN_RANGE_SHARE - (high - low)) / 2;
  const ticks = axisTicks((low - padding) * factor, (high + padding) * factor, steps).map((tick) => tick / factor);
  const lowest = ticks[0];
  const range = ticks[ticks.length - 1] - lowest;
  const plotHeight = TREND_HEIGHT - MARGIN.top - MARGIN.bottom;

  const x = (timeMs: number) => MARGIN.left + (timeMs - fromMs) * pixelsPerMs;
  function y(value: number) {
    const share = Math.min(Math.max((value - lowest) / range, 0), 1);
    return MARGIN.top + (lowOnTop ? share : 1 - share) * plotHeight;
  }
  const place = ({ timeMs, value }: TimeValue) => ({ x: x(timeMs), y: y(value) });
  return { fromMs, toMs: fromMs + spanMs, ticks, x, y, place };
}

export type TrendScale = ReturnType<typeof trendScale>;
