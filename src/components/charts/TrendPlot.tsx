import { Circle, Path, Svg } from 'react-native-svg';
import { styled, useTheme } from 'styled-components/native';
import type { TimeValue, Trend } from '../../interfaces/analysis';
import { timeTicks } from '../../modules/format/dates';
import { Digits } from '../Text';
import { linePath } from './Canvas';
import { MARGIN, TREND_HEIGHT, type TrendScale } from './trendScale';

const TIME_LABEL_WIDTH = 56;
/** Half of the widest time label, so that the last one stays inside the chart. */
const LAST_LABEL_INSET = 22;
const DOT_GRID = 2;

/** One path for all dots. On a long history many fall on the same spot, and are drawn once. */
function dotsPath({ points, medians }: Trend, { x, y }: TrendScale): string {
  const grid = medians ? DOT_GRID : 0.1;
  const taken = new Set<number>();
  let path = '';
  for (const { timeMs, value } of points) {
    const left = Math.round(x(timeMs) * 10) / 10;
    const top = Math.round(y(value) * 10) / 10;
    const spot = Math.round(left / grid) * 4096 + Math.round(top / grid);
    if (taken.has(spot)) continue;
    taken.add(spot);
    path += `M${left} ${top}h.01`;
  }
  return path;
}

interface Props {
  trend: Trend;
  scale: TrendScale;
  width: number;
  chosen: TimeValue;
  formatTick: (value: number) => string;
}

export function TrendPlot({ trend, scale, width, chosen, formatTick }: Props) {
  const { colors } = useTheme();
  const { medians, points } = trend;
  const bottom = TREND_HEIGHT - MARGIN.bottom;
  const times = timeTicks(scale.fromMs, scale.toMs, Math.floor((width - MARGIN.left) / TIME_LABEL_WIDTH));
  const grid = [
    ...scale.ticks.map((tick) => `M${MARGIN.left} ${scale.y(tick)}H${width}`),
    ...times.map(({ timeMs }) => `M${scale.x(timeMs)} ${bottom}v5`),
  ];
  const marker = scale.place(chosen);
  const round = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
  const dots = (
    <Path
      d={dotsPath(trend, scale)}
      stroke={medians ? colors.accentSoft : colors.accent}
      strokeWidth={medians ? 3 : 6}
      {...round}
    />
  );
  return (
    <>
      <Svg width={width} height={TREND_HEIGHT}>
        <Path d={grid.join('')} stroke={colors.separator} />
        {medians && dots}
        <Path
          d={linePath((medians ?? points).map(scale.place))}
          stroke={medians ? colors.accent : colors.accentSoft}
          strokeWidth={2.5}
          {...round}
        />
        {!medians && dots}
        <Circle cx={marker.x} cy={marker.y} r={5.5} fill={colors.card} stroke={colors.text} strokeWidth={2.5} />
      </Svg>
      {scale.ticks.map((tick, index) => (
        <Label key={index} variant="axis" tone="secondary" style={{ left: 0, top: scale.y(tick) - 7 }}>
          {formatTick(tick)}
        </Label>
      ))}
      {times.map(({ timeMs, label }) => (
        <Label
          key={timeMs}
          variant="axis"
          tone="secondary"
          align="center"
          style={{
            left: Math.min(scale.x(timeMs), width - LAST_LABEL_INSET) - TIME_LABEL_WIDTH / 2,
            top: bottom + 8,
            width: TIME_LABEL_WIDTH,
          }}
        >
          {label}
        </Label>
      ))}
    </>
  );
}

const Label = styled(Digits)`
  position: absolute;
`;
