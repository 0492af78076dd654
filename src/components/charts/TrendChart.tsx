import { useState } from 'react';
import type { Trend } from '../../interfaces/analysis';
import { formatDay } from '../../modules/format/dates';
import { formatCount, measureText, type Measure } from '../../modules/format/measures';
import { Column } from '../layout';
import { Text } from '../Text';
import { Canvas } from './Canvas';
import { Readout } from './Readout';
import { TrendPlot } from './TrendPlot';
import { TREND_HEIGHT, trendScale, type ValueAxis } from './trendScale';

interface Props {
  name: string;
  trend: Trend;
  axis: ValueAxis;
  measureOf: (value: number) => Measure;
  /** Says what the value axis shows. */
  note: string;
}

/** A value per run, on a time axis that is to scale. */
export function TrendChart({ name, trend, axis, measureOf, note }: Props) {
  const [chosenMs, setChosenMs] = useState<number | null>(null);
  const { points, medians, median, low, high } = trend;
  const latest = points[points.length - 1];
  const chosen = points.find(({ timeMs }) => timeMs === chosenMs) ?? latest;
  const hasOutliers = points.some(({ value }) => value < low || value > high);

  function chooseAt(tapX: number, tapY: number, width: number) {
    const { x, y } = trendScale(trend, axis, width);
    // Height counts for less, so that a tap above or below a run still finds it.
    const misses = points.map(({ timeMs, value }) => Math.hypot(x(timeMs) - tapX, (y(value) - tapY) / 4));
    setChosenMs(points[misses.reduce((best, miss, index) => (miss < misses[best] ? index : best), 0)].timeMs);
  }

  const summary =
    `${name} of ${formatCount(points.length, 'run')}, ${formatDay(points[0].day)} to ${formatDay(latest.day)}. ` +
    `Median ${measureText(measureOf(median))}, latest ${measureText(measureOf(latest.value))}.`;
  return (
    <Column $gap="sm">
      <Readout caption={formatDay(chosen.day)} measure={measureOf(chosen.value)} />
      <Canvas summary={summary} height={TREND_HEIGHT} onTap={chooseAt}>
        {(width) => (
          <TrendPlot
            trend={trend}
            scale={trendScale(trend, axis, width)}
            width={width}
            chosen={chosen}
            formatTick={(value) => measureOf(value)[0].value}
          />
        )}
      </Canvas>
      <Text variant="caption" tone="secondary">
        {note}
        {medians && ' Each dot is a run, and the line is their median.'}
        {hasOutliers && ' Runs far off the scale sit on its edge.'}
      </Text>
    </Column>
  );
}
