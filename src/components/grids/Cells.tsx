import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { Spot } from '../charts/Canvas';
import { rectanglePath, tenths } from '../charts/paths';

export interface Cell extends Spot {
  /** A colour, or a look for a cell that has no value. */
  readonly look: string;
  /** Only its lower half has the colour, and the rest is locked. */
  readonly isHalf?: boolean;
}

export const HATCHED = 'hatched';
export const HOLLOW = 'hollow';

const CELL_GAP = 2;

interface Props {
  cells: readonly Cell[];
  cellWidth: number;
  cellHeight: number;
  width: number;
  height: number;
}

/** A path for each look, however many cells there are. */
export function Cells({ cells, cellWidth, cellHeight, width, height }: Props) {
  const { colors } = useTheme();
  // Inset by the stroke, which rounds the corners.
  const [innerWidth, innerHeight] = [cellWidth - CELL_GAP - 2, cellHeight - CELL_GAP - 2];
  const paths = new Map<string, string>();
  const add = (look: string, path: string) => paths.set(look, (paths.get(look) ?? '') + path);
  const stroke = (x: number, y: number, share: number) =>
    `M${tenths(x + 2)} ${tenths(y + 2 + (innerHeight - 2) * share)}l${tenths((innerWidth - 2) * share)} ${-tenths((innerHeight - 2) * share)}`;
  for (const { x, y, look, isHalf } of cells) {
    if (look === HATCHED) add(look, stroke(x, y, 1));
    else if (!isHalf) add(look, rectanglePath({ x: x + 1, y: y + 1 }, innerWidth, innerHeight));
    else {
      add(look, `M${tenths(x + 1)} ${tenths(y + 1 + innerHeight)}h${tenths(innerWidth)}v${-tenths(innerHeight)}z`);
      add(HATCHED, stroke(x, y, 0.4));
    }
  }

  const paintOf = (look: string) =>
    look === HATCHED || look === HOLLOW
      ? {
          fill: 'none',
          stroke: look === HATCHED ? colors.muted : colors.separator,
          strokeWidth: look === HATCHED ? 1.5 : 1,
        }
      : { fill: look, stroke: look, strokeWidth: 2 };
  return (
    <Svg width={width} height={height}>
      {[...paths].map(([look, path]) => (
        <Path key={look} d={path} strokeLinejoin="round" strokeLinecap="round" {...paintOf(look)} />
      ))}
    </Svg>
  );
}

/** One cell, for a legend. */
export const cellSign = (look: string) => ({
  drawing: <Cells cells={[{ x: 0, y: 1, look }]} cellWidth={14} cellHeight={14} width={13} height={14} />,
});

/** The frame around the chosen cell. */
export function CellFrame({ x, y, cellWidth, cellHeight }: Spot & Pick<Props, 'cellWidth' | 'cellHeight'>) {
  const { colors, radius } = useTheme();
  const box = { left: x - CELL_GAP, top: y - CELL_GAP, width: cellWidth + CELL_GAP, height: cellHeight + CELL_GAP };
  return (
    <View style={{ position: 'absolute', borderWidth: 2, borderRadius: radius.sm, borderColor: colors.text, ...box }} />
  );
}
