import { memo } from 'react';
import { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { Trend } from '../../interfaces/trends';
import type { Tone } from '../theme';
import { Axes } from './Axes';
import { MARGIN } from './axis';
import { offScalePath, linePath, ROUND_LINE, tenths } from './paths';
import { TREND_HEIGHT, type TrendScale } from './trendScale';

/** From this many points on, dots are small, and those that fall together are drawn once. */
const MANY_POINTS = 100;
const DOT_GRID = 3;

/** One path for all dots, and one for the marks of those that are off the scale. */
function pointPaths({ points, aside }: Trend, { x, y, isOff }: TrendScale) {
  const grid = points.length > MANY_POINTS ? DOT_GRID : 0.5;
  const taken = new Set<number>();
  let [dots, lightDots, offScale] = ['', '', ''];
  for (const point of points) {
    const { timeMs, value } = point;
    const left = x(timeMs);
    const top = y(value);
    const spot = ((left / grid) | 0) * 4096 + ((top / grid) | 0);
    if (isOff(value)) {
      offScale += offScalePath({ x: left, y: top }, top > MARGIN.top);
    } else if (aside.has(point)) {
      lightDots += `M${tenths(left)} ${tenths(top)}h.01`;
    } else if (!taken.has(spot)) {
      taken.add(spot);
      dots += `M${tenths(left)} ${tenths(top)}h.01`;
    }
  }
  return { dots, lightDots, offScale };
}

interface Props {
  trend: Trend;
  scale: TrendScale;
  tone: Tone;
  /** The line and the dots step back behind the bars of the ends. */
  hasEnds: boolean;
}

export const TrendPlot = memo(function TrendPlot({ trend, scale, tone, hasEnds }: Props) {
  const { lines } = trend.drawn();
  const { colors } = useTheme();
  const color = colors[tone];
  const { dots, lightDots, offScale } = pointPaths(trend, scale);
  const dotSize = trend.points.length > MANY_POINTS ? 3 : 6;
  return (
    <Axes width={scale.width} height={TREND_HEIGHT} across={scale.across} up={scale.ticks}>
      <Path d={lightDots} stroke={colors.muted} strokeOpacity={0.7} strokeWidth={dotSize} {...ROUND_LINE} />
      <Path
        d={dots}
        stroke={color}
        strokeOpacity={lines.length > 0 ? 0.35 : 0.7}
        strokeWidth={dotSize}
        {...ROUND_LINE}
      />
      <Path testID="off-scale" d={offScale} stroke={colors.muted} strokeWidth={1} {...ROUND_LINE} />
      <Path
        d={lines.map((line) => linePath(line.map(scale.place))).join('')}
        stroke={color}
        strokeOpacity={hasEnds ? 0.35 : 1}
        strokeWidth={hasEnds ? 1.5 : 2.5}
        {...ROUND_LINE}
      />
    </Axes>
  );
});
