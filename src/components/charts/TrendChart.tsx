import { useMemo, useState } from 'react';
import { styled } from 'styled-components/native';
import type { Run } from '../../interfaces/run';
import type { Units } from '../../interfaces/settings';
import type { Metric, Trend } from '../../interfaces/trends';
import { formatDate, formatDay, formatStart } from '../../modules/format/dates';
import { formatUnlikeKinds } from '../../modules/format/kinds';
import { formatDistance, formatRuns, measureText } from '../../modules/format/measures';
import { METRICS } from '../../modules/format/metrics';
import { dotted, t } from '../../modules/format/words';
import { Column } from '../layout/flex';
import { Caption } from '../text/messages';
import { toneOf } from '../theme';
import { Canvas, useWidth, type Spot } from './Canvas';
import { Marker } from './markers';
import { Readout } from './Readout';
import { TrendEnds } from './TrendEnds';
import { TrendPlot } from './TrendPlot';
import { TREND_HEIGHT, trendScale, type TrendScale } from './trendScale';

interface Props {
  metric: Metric;
  trend: Trend;
  units: Units;
  uses24Hours: boolean;
  onOpenRun: (run: Run) => void;
}

function nearestIndex({ points }: Trend, { x, y }: TrendScale, spot: Spot, isTap: boolean): number {
  // Under a tap height counts too, but for less, so that a tap above or below a run still finds it.
  const heightWeight = isTap ? 0.25 : 0.01;
  const misses = points.map(({ timeMs, value }) => Math.hypot(x(timeMs) - spot.x, (y(value) - spot.y) * heightWeight));
  return misses.reduce((best, miss, index) => (miss < misses[best] ? index : best), 0);
}

/** Any metric over time, with the value under a finger beneath it. */
export function TrendChart({ metric, trend, units, uses24Hours, onOpenRun }: Props) {
  const box = useWidth();
  const scale = useMemo(() => trendScale(trend, metric, units, box.width), [trend, metric, units, box.width]);
  const [chosenMs, setChosenMs] = useState<number | null>(null);
  const { points } = trend;
  const found = chosenMs === null ? -1 : points.findIndex(({ timeMs }) => timeMs === chosenMs);
  const index = found < 0 ? points.length - 1 : found;
  const choose = (next: number) => setChosenMs(points[next].timeMs);

  const { name, measureOf } = METRICS[metric];
  const textOf = (value: number) => measureText(measureOf(value, units));
  const { run, day, value } = points[index];
  const latest = points[points.length - 1];
  const when = run ? formatStart(run, uses24Hours) : formatDay(day);
  const notes = [
    found < 0 && t('Latest'),
    run && formatDistance(run.distanceM, units),
    trend.aside.has(points[index]) && t('Doesn’t count'),
    scale.isOff(value) && t('Off the scale'),
  ];
  const summary = t('{name} of {points}, {from} to {to}. Typically {typical}, latest {latest}.', {
    name: name(),
    points: run
      ? formatRuns(points.length)
      : t('{count, plural, one {# day} other {# days}}', { count: points.length }),
    from: formatDate(points[0].day),
    to: formatDate(latest.day),
    typical: textOf(trend.latest.value),
    latest: textOf(latest.value),
  });
  const tone = toneOf(metric);
  // A record has no typical figure.
  const hasEnds = metric !== 'time';
  return (
    <Column>
      <Canvas
        summary={summary}
        box={box}
        height={TREND_HEIGHT}
        onPoint={(spot, isTap) => choose(nearestIndex(trend, scale, spot, isTap))}
        steps={{ index, count: points.length, text: `${when}, ${textOf(value)}`, onStep: choose }}
      >
        <TrendPlot trend={trend} scale={scale} tone={tone} hasEnds={hasEnds} />
        {hasEnds && (
          <TrendEnds trend={trend} scale={scale} tone={tone} figureOf={(each) => measureOf(each, units)[0].value} />
        )}
        {(found >= 0 || !hasEnds) && <Marker {...scale.place(points[index])} tone={tone} />}
      </Canvas>
      {trend.unlikeKinds.length > 0 && (
        <AsideNote>{t('Grey dots don’t count: {kinds}.', { kinds: formatUnlikeKinds(trend.unlikeKinds) })}</AsideNote>
      )}
      <Readout title={when} note={dotted(...notes)} value={textOf(value)} onPress={run && (() => onOpenRun(run))} />
    </Column>
  );
}

const AsideNote = styled(Caption)`
  margin-bottom: ${({ theme }) => theme.space.sm}px;
`;
