import type { ComponentProps, ReactNode } from 'react';
import { Path, Svg } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { Digits } from '../text/Text';
import { MARGIN } from './axis';

export interface Tick {
  readonly at: number;
  readonly label: string;
}

const LABEL_WIDTH = 56;

/** Half of the widest label, so that the last one stays inside the chart. */
const LAST_LABEL_INSET = 22;

export const AxisLabel = (props: ComponentProps<typeof Digits>) => (
  <Digits variant="axis" tone="secondary" {...props} style={[{ position: 'absolute' }, props.style]} />
);

/** A label centred on `x`. */
export const CentredLabel = ({ x, top, ...props }: ComponentProps<typeof Digits> & { x: number; top: number }) => (
  <AxisLabel align="center" {...props} style={{ left: x - LABEL_WIDTH / 2, top, width: LABEL_WIDTH }} />
);

export const mostLabelsIn = (width: number): number => Math.floor((width - MARGIN.left) / LABEL_WIDTH);

interface Props {
  width: number;
  height: number;
  across: readonly Tick[];
  up: readonly Tick[];
  /** SVG, drawn over the grid. */
  children: ReactNode;
}

/** A plot with its grid and the labels of both axes. */
export function Axes({ width, height, across, up, children }: Props) {
  const { colors } = useTheme();
  const bottom = height - MARGIN.bottom;
  const grid = [
    ...up.map(({ at }) => `M${MARGIN.left} ${at}H${width}`),
    ...across.map(({ at }) => `M${at} ${bottom}v5`),
  ];
  return (
    <>
      <Svg width={width} height={height}>
        <Path d={grid.join('')} stroke={colors.separator} />
        {children}
      </Svg>
      {up.map(({ at, label }) => (
        <AxisLabel key={at} style={{ left: 0, top: at - 7 }}>
          {label}
        </AxisLabel>
      ))}
      {across.map(({ at, label }) => (
        <CentredLabel key={at} x={Math.min(at, width - LAST_LABEL_INSET)} top={bottom + 8}>
          {label}
        </CentredLabel>
      ))}
    </>
  );
}
