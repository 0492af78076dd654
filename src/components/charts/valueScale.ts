import type { Units } from '../../interfaces/settings';
import type { Metric } from '../../interfaces/trends';
import { METRICS } from '../../modules/format/metrics';
import type { Tick } from './Axes';
import { axisTicks, CLOCK_STEPS, WHOLE_STEPS } from './axis';

/** So that a difference of a second or a beat does not fill the chart. */
const MIN_RANGE_SHARE = 0.06;
const MIN_HEIGHT_RANGE_M = 20;

interface Options {
  readonly metric: Metric;
  readonly units: Units;
  readonly top: number;
  readonly bottom: number;
  readonly mostSections?: number;
}

/** No pace is 0:00, so an axis that would start there starts at the minute before the fastest. */
function aboveZero(ticks: number[], fastestSec: number): number[] {
  if (ticks[0] > 0) return ticks;
  const first = Math.floor(fastestSec / 60) * 60;
  const later = ticks.filter((tick, index) => tick - first >= ticks[1] / 2 || index === ticks.length - 1);
  return [first, ...later];
}

/** Where a metric's values fall between two heights. A value off the scale sits on its edge. */
export function valueScale(low: number, high: number, { metric, units, top, bottom, mostSections }: Options) {
  const { factorOf, isTime, measureOf } = METRICS[metric];
  const factor = factorOf?.(units) ?? 1;
  const leastRange = metric === 'altitude' ? MIN_HEIGHT_RANGE_M : high * MIN_RANGE_SHARE;
  const padding = Math.max(0, leastRange - (high - low)) / 2;
  const steps = isTime ? CLOCK_STEPS : high * factor > 20 || metric === 'altitude' ? WHOLE_STEPS : undefined;
  const ticks = axisTicks((low - padding) * factor, (high + padding) * factor, steps, mostSections);
  const values = (isTime ? aboveZero(ticks, low * factor) : ticks).map((tick) => tick / factor);
  const [lowest, highest] = [values[0], values[values.length - 1]];
  function y(value: number) {
    const share = value < lowest ? 0 : value > highest ? 1 : (value - lowest) / (highest - lowest);
    return top + (isTime ? share : 1 - share) * (bottom - top);
  }
  const labelOf = (value: number) => measureOf(value, units)[0].value.replace(/[.,]0$/, '');
  return {
    y,
    isOff: (value: number) => value < lowest || value > highest,
    ticks: values.map((value): Tick => ({ at: y(value), label: labelOf(value) })),
  };
}
