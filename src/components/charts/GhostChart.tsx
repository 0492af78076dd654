import { clamp } from 'ramda';
import { memo, useMemo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { Gap } from '../../interfaces/comparison';
import type { Units } from '../../interfaces/settings';
import { formatLead } from '../../modules/format/comparison';
import { formatDistance, formatRoundDistance } from '../../modules/format/measures';
import { dotted, t } from '../../modules/format/words';
import { AxisLabel } from './Axes';
import { Canvas, useWidth, type Spot } from './Canvas';
import { Marker } from './markers';
import { linePath, ROUND_LINE } from './paths';

export const GHOST_HEIGHT = 150;
const INSET = { side: 7, top: 30, bottom: 24 };
/** So that a few seconds do not fill the chart. */
const MIN_SPAN_SEC = 20;

function placeGap({ aheadSec }: Gap, width: number) {
  const [low, high] = [Math.min(...aheadSec), Math.max(...aheadSec)];
  const spanSec = Math.max(MIN_SPAN_SEC, high - low);
  const topSec = (high + low + spanSec) / 2;
  const y = (gapSec: number) => INSET.top + ((topSec - gapSec) / spanSec) * (GHOST_HEIGHT - INSET.top - INSET.bottom);
  const stepWidth = (width - 2 * INSET.side) / (aheadSec.length - 1);
  return {
    width,
    levelY: y(0),
    spots: aheadSec.map((gapSec, step): Spot => ({ x: INSET.side + step * stepWidth, y: y(gapSec) })),
    stepAt: (x: number) => clamp(0, aheadSec.length - 1, Math.round((x - INSET.side) / stepWidth)),
  };
}

/** The area between the line and the level, on one side of it. */
const areaPath = (spots: readonly Spot[], levelY: number, pick: (a: number, b: number) => number) =>
  `${linePath(spots.map(({ x, y }) => ({ x, y: pick(y, levelY) })))}V${levelY}z`;

const GapPlot = memo(function GapPlot({ placed }: { placed: ReturnType<typeof placeGap> }) {
  const { colors } = useTheme();
  const { width, levelY, spots } = placed;
  return (
    <Svg width={width} height={GHOST_HEIGHT}>
      <Path d={areaPath(spots, levelY, Math.min)} fill={colors.pace} fillOpacity={0.2} />
      <Path d={areaPath(spots, levelY, Math.max)} fill={colors.muted} fillOpacity={0.35} />
      <Path d={`M0 ${levelY}H${width}`} stroke={colors.secondary} strokeDasharray="3 4" />
      <Path d={linePath(spots)} stroke={colors.pace} strokeWidth={2.5} {...ROUND_LINE} />
    </Svg>
  );
});

interface Props {
  gap: Gap;
  /** The name of the other run's level line. */
  otherName: string;
  atMs: number | null;
  onPoint: (movingMs: number) => void;
  units: Units;
}

/** Time gained and lost along the way. Ahead is higher. */
export function GhostChart({ gap, otherName, atMs, onPoint, units }: Props) {
  const box = useWidth();
  const placed = useMemo(() => placeGap(gap, box.width), [gap, box.width]);
  const { distanceM, aheadSec, movingMs } = gap;
  const last = movingMs.length - 1;
  const index = atMs === null || atMs > movingMs[last] ? last : movingMs.findIndex((stepMs) => stepMs >= atMs);
  const text = dotted(formatDistance(distanceM[index], units, 1), formatLead(aheadSec[index]));
  const endsAhead = aheadSec[last] >= 0;
  return (
    <Canvas
      summary={t('The gap along the way: {halfway} at halfway, {end} at the end.', {
        halfway: formatLead(aheadSec[last / 2]),
        end: formatLead(aheadSec[last]),
      })}
      box={box}
      height={GHOST_HEIGHT}
      onPoint={({ x }) => onPoint(movingMs[placed.stepAt(x)])}
      steps={{ index, count: last + 1, text, onStep: (step) => onPoint(movingMs[step]) }}
    >
      <GapPlot placed={placed} />
      <AxisLabel
        variant="caption"
        tone="text"
        maxFontSizeMultiplier={1.2}
        style={index > last / 2 ? { right: 0 } : { left: 0 }}
      >
        {text}
      </AxisLabel>
      <AxisLabel style={{ right: 0, top: placed.levelY + (endsAhead && placed.levelY < GHOST_HEIGHT - 40 ? 2 : -16) }}>
        {otherName}
      </AxisLabel>
      <AxisLabel style={{ left: 0, bottom: 0 }}>0</AxisLabel>
      <AxisLabel align="center" style={{ left: 0, right: 0, bottom: 0 }}>
        {formatRoundDistance(distanceM[last / 2], units)}
      </AxisLabel>
      <AxisLabel style={{ right: 0, bottom: 0 }}>{formatRoundDistance(distanceM[last], units)}</AxisLabel>
      <Marker {...placed.spots[index]} tone="pace" />
    </Canvas>
  );
}
