import { memo } from 'react';
import { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { Trend } from '../../interfaces/trends';
import type { Tone } from '../theme';
import { Axes } from './Axes';
import { MARGIN } from './axis';
import { arrowPath, linePath, ROUND_LINE, tenths } from './paths';
import { TREND_HEIGHT, type TrendScale } from './trendScale';

/** From this many points on, dots are small, and those that fall together are drawn once. */
const MANY_POINTS = 100;
const DOT_GRID = 3;

/** One path for all dots, and one for the arrowheads of those that are off the scale. */
function pointPaths({ points, aside }: Trend, { x, y, isOff }: TrendScale) {
  const grid = points.length > MANY_POINTS ? DOT_GRID : 0.5;
  const taken = new Set<number>();
  let [dots, lightDots, arrows] = ['', '', ''];
  for (const point of points) {
    const { timeMs, value } = point;
    const left = x(timeMs);
    const top = y(value);
    const spot = ((left / grid) | 0) * 4096 + ((top / grid) | 0);
    if (isOff(value)) {
      arrows += arrowPath({ x: left, y: top }, top > MARGIN.top);
    } else if (aside.has(point)) {
      lightDots += `M${tenths(left)} ${tenths(top)}h.01`;
    } else if (!taken.has(spot)) {
      taken.add(spot);
      dots += `M${tenths(left)} ${tenths(top)}h.01`;
    }
  }
  return { dots, lightDots, arrows };
}

export const TrendPlot = memo(function TrendPlot({
  trend,
  scale,
  tone,
}: {
  trend: Trend;
  scale: TrendScale;
  tone: Tone;
}) {
  const { colors } = useTheme();
  const color = colors[tone];
  const { dots, lightDots, arrows } = pointPaths(trend, scale);
  const dotSize = trend.points.length > MANY_POINTS ? 3 : 6;
  return (
    <Axes width={scale.width} height={TREND_HEIGHT} across={scale.across} up={scale.ticks}>
      <Path d={lightDots} stroke={colors.muted} strokeOpacity={0.7} strokeWidth={dotSize} {...ROUND_LINE} />
      <Path
        d={dots}
        stroke={color}
        strokeOpacity={trend.lines.length > 0 ? 0.4 : 1}
        strokeWidth={dotSize}
        {...ROUND_LINE}
      />
      <Path d={arrows} fill="none" stroke={color} strokeWidth={1.5} strokeLinejoin="round" />
      <Path
        d={trend.lines.map((line) => linePath(line.map(scale.place))).join('')}
        stroke={color}
        strokeWidth={2.5}
        {...ROUND_LINE}
      />
    </Axes>
  );
});
