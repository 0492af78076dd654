import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { Units } from '../../interfaces/settings';
import { formatNumber } from '../../modules/format/numbers';
import { inUnits } from '../../modules/format/units';
import { AxisLabel, CentredLabel } from './Axes';
import { BRICKS, type Brick, type BrickLayout } from './brickLayout';
import { barPath } from './paths';

const MORTAR = 1.5;
const LEAST_NUMBERED_HEIGHT = 14;

interface Props {
  layout: BrickLayout;
  /** The weeks of another build-up, in grey. */
  behindM?: readonly number[];
  goalM?: number | null;
  units: Units;
}

/** A block for each run. The longest of a week is dark, and has its distance. */
export const BricksPlot = memo(function BricksPlot({ layout, behindM = [], goalM, units }: Props) {
  const { colors } = useTheme();
  const { width, base, bricks, brickWidth, ticks, heightOf, leftOf } = layout;
  const pathOf = (some: readonly Brick[]) =>
    some.map((brick) => barPath(brick, brick.width, Math.max(1, brick.height - MORTAR), 3)).join('');
  const longest = bricks.filter(({ isLongest }) => isLongest);
  const behind = behindM.map((distanceM, index) =>
    barPath({ x: leftOf(index), y: base - heightOf(distanceM) }, brickWidth, heightOf(distanceM), 3),
  );
  return (
    <View>
      <Svg width={width} height={base + 1}>
        <Path d={ticks.map(({ y }) => `M${BRICKS.left} ${y}H${width}`).join('')} stroke={colors.separator} />
        <Path d={behind.join('')} fill={colors.separator} />
        <Path d={pathOf(bricks.filter(({ isLongest }) => !isLongest))} fill={colors.brick} />
        <Path d={pathOf(longest)} fill={colors.longBrick} />
        {goalM ? (
          <Path d={`M${BRICKS.left} ${base - heightOf(goalM)}H${width}`} stroke={colors.text} strokeWidth={1.5} />
        ) : null}
      </Svg>
      {ticks.map(({ value, y }) => (
        <AxisLabel key={value} style={{ left: 0, top: y - 7 }}>
          {formatNumber(value)}
        </AxisLabel>
      ))}
      {longest
        .filter(({ height }) => height >= LEAST_NUMBERED_HEIGHT && brickWidth >= 14)
        .map(({ run, x, y, height }) => (
          <CentredLabel
            key={run.id}
            x={x + brickWidth / 2}
            top={y + height / 2 - 7}
            tone="onBrick"
            maxFontSizeMultiplier={1}
          >
            {formatNumber(inUnits(run.distanceM, units))}
          </CentredLabel>
        ))}
    </View>
  );
});
