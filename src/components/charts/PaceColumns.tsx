import { clamp } from 'ramda';
import { Fragment, useState } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { formatNumber } from '../../modules/format/numbers';
import { t } from '../../modules/format/words';
import { CentredLabel } from './Axes';
import { Canvas, useWidth } from './Canvas';
import { barPath } from './paths';

const LINE = 16;
const LABEL_ROOM = 31;
const EDGE = 14;
const WIDEST = 64;
/** The slowest column has this share of the fastest's height, and one that is 1 % slower at most 8 % less. */
const SLOWEST_SHARE = 0.3;
const MOST_STRETCH = 8;

export interface PaceColumn {
  readonly name: string;
  /** Above it. */
  readonly label: string;
  readonly paceSecPerKm: number;
  readonly bpm: number | null;
  /** A shorter last one is never marked as the fastest. */
  readonly isPart?: boolean;
}

interface Props {
  summary: string;
  columns: readonly PaceColumn[];
  /** Another run's paces, in grey beside these. */
  others?: readonly number[];
  barHeight?: number;
}

function heightScale(paces: readonly number[], barHeight: number) {
  const [fastest, slowest] = [Math.min(...paces), Math.max(...paces)];
  const stretch = clamp(1, MOST_STRETCH, (1 - SLOWEST_SHARE) / (1 - fastest / slowest));
  return (pace: number) => Math.max(0.05, 1 - stretch * (1 - fastest / pace)) * barHeight;
}

/** Splits or reps, where faster is taller. Where the figures would touch, every second or third has them. */
export function PaceColumns({ summary, columns, others = [], barHeight = 72 }: Props) {
  const { colors } = useTheme();
  const box = useWidth();
  const [pointed, setPointed] = useState<number | null>(null);
  const paces = columns.map((column) => (column.isPart ? Infinity : column.paceSecPerKm));
  const chosen = Math.min(pointed ?? paces.indexOf(Math.min(...paces)), columns.length - 1);
  const heightOf = heightScale([...columns.map((column) => column.paceSecPerKm), ...others], barHeight);
  const count = Math.max(columns.length, others.length);
  const slot = Math.min(WIDEST, box.width / count);
  const left = (box.width - slot * count) / 2;
  const width = (slot * 0.88) / (others.length > 0 ? 2 : 1);
  const base = LINE + barHeight;
  const bar = (pace: number, index: number, shift = 0) =>
    barPath({ x: left + slot * (index + 0.06) + shift, y: base - heightOf(pace) }, width, heightOf(pace));
  const bars = columns.map((column, index) => bar(column.paceSecPerKm, index, others.length > 0 ? width : 0));
  const hasBpm = columns.some(({ bpm }) => bpm !== null);
  const { name, label, bpm } = columns[chosen];
  const text = [name, label, bpm !== null && t('{bpm} bpm', { bpm: formatNumber(bpm) })].filter(Boolean).join(', ');
  const every = Math.ceil(LABEL_ROOM / slot);
  return (
    <Canvas
      summary={summary}
      box={box}
      height={base + LINE * (hasBpm ? 2 : 1) + 2}
      onPoint={({ x }) => setPointed(clamp(0, columns.length - 1, Math.floor((x - left) / slot)))}
      steps={{ index: chosen, count: columns.length, text, onStep: setPointed }}
    >
      <Svg width={box.width} height={base}>
        <Path d={others.map((pace, index) => bar(pace, index)).join('')} fill={colors.muted} />
        <Path d={bars.join('')} fill={colors.pace} fillOpacity={others.length > 0 ? 0.75 : 0.38} />
        <Path d={bars[chosen]} fill={colors.pace} />
      </Svg>
      {columns.map((column, index) => {
        if ((index - chosen) % every !== 0) return null;
        const x = Math.max(EDGE, Math.min(box.width - EDGE, left + slot * (index + 0.5)));
        const top = base - heightOf(Math.min(column.paceSecPerKm, others[index] ?? Infinity)) - LINE;
        return (
          <Fragment key={index}>
            <CentredLabel x={x} top={top} tone="text">
              {column.label}
            </CentredLabel>
            <CentredLabel x={x} top={base + 3}>
              {column.name}
            </CentredLabel>
            {column.bpm !== null && (
              <CentredLabel x={x} top={base + LINE + 2} tone="heartRate">
                {formatNumber(column.bpm)}
              </CentredLabel>
            )}
          </Fragment>
        );
      })}
    </Canvas>
  );
}
