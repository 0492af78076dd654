import { useMemo } from 'react';
import { Path, Svg } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { Outline } from '../../interfaces/details';
import { t } from '../../modules/format/words';
import { Canvas, useWidth } from '../charts/Canvas';
import { linePath, ROUND_LINE } from '../charts/paths';
import { placeOutline } from './outlineDrawing';

const HEIGHT = 130;

/** The whole track in grey, and in colour what lies between two times of the moving clock. */
export function TrimmedOutline({ outline, fromMs, toMs }: { outline: Outline; fromMs: number; toMs: number }) {
  const { colors } = useTheme();
  const box = useWidth();
  const lines = useMemo(() => placeOutline(outline, box.width, HEIGHT), [outline, box.width]);
  const whole = useMemo(() => lines.map(linePath).join(''), [lines]);
  const left = lines.map((line) => linePath(line.filter(({ movingMs }) => movingMs >= fromMs && movingMs <= toMs)));
  return (
    <Canvas summary={t('Outline of what is kept')} box={box} height={HEIGHT}>
      <Svg width={box.width} height={HEIGHT}>
        <Path d={whole} stroke={colors.muted} strokeWidth={2} {...ROUND_LINE} />
        <Path d={left.join('')} stroke={colors.pace} strokeWidth={4} {...ROUND_LINE} />
      </Svg>
    </Canvas>
  );
}
