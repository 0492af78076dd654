import { memo } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { colorOfLook, RING_LOOKS } from './ringColors';
import type { RingLayout } from './ringLayout';

/** A path for each colour, however many ticks there are. */
export const RingsPlot = memo(function RingsPlot({ layout, rings }: { layout: RingLayout; rings: number }) {
  const { colors } = useTheme();
  const { size, strokeWidth, innerOf } = layout;
  const paths = layout.paths();
  return (
    <Svg width={size} height={size}>
      {Array.from({ length: rings }, (_, ring) => (
        <Circle
          key={ring}
          cx={size / 2}
          cy={size / 2}
          r={innerOf(ring)}
          fill="none"
          stroke={colors.separator}
          strokeWidth={0.6}
        />
      ))}
      {RING_LOOKS.map((look) => (
        <Path
          key={look}
          d={paths.get(look) ?? ''}
          stroke={colorOfLook(look, colors)}
          strokeWidth={look === 'marathon' ? strokeWidth + size / 300 : strokeWidth}
          strokeLinecap="round"
        />
      ))}
    </Svg>
  );
});
