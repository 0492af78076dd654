import { memo, useMemo } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { Outline, Profile } from '../../interfaces/details';
import type { Units } from '../../interfaces/settings';
import { formatDistance } from '../../modules/format/measures';
import { t } from '../../modules/format/words';
import { Canvas, useWidth } from '../charts/Canvas';
import { Marker } from '../charts/markers';
import { linePath, ROUND_LINE } from '../charts/paths';
import { OUTLINE_HEIGHT, pathsByPace, placeOutline, spotAt, type DrawnPoint } from './outlineDrawing';

interface DrawingProps {
  lines: readonly DrawnPoint[][];
  profile?: Profile | null;
  width: number;
  height: number;
}

/** Faster is brighter, and also thicker, for those who see no colour. */
const Drawing = memo(function Drawing({ lines, profile, width, height }: DrawingProps) {
  const { colors } = useTheme();
  const { paceShades } = colors;
  const [start] = lines[0];
  return (
    <Svg width={width} height={height}>
      {profile?.paces ? (
        pathsByPace(lines, profile.steps, paceShades.length).map((path, shade) => (
          <Path key={shade} d={path} stroke={paceShades[shade]} strokeWidth={3.5 + shade * 0.6} {...ROUND_LINE} />
        ))
      ) : (
        <Path d={lines.map(linePath).join('')} stroke={colors.distance} strokeWidth={4} {...ROUND_LINE} />
      )}
      <Circle cx={start.x} cy={start.y} r={4} fill={colors.text} />
    </Svg>
  );
});

interface Props {
  outline: Outline;
  /** Colours the line by pace. */
  profile?: Profile | null;
  /** Where the runner's dot and the ghost's are, on the run's moving clock. */
  runnerMs?: number | null;
  ghostMs?: number | null;
  height?: number;
  units: Units;
}

export function TrackOutline({
  outline,
  profile,
  runnerMs = null,
  ghostMs = null,
  height = OUTLINE_HEIGHT,
  units,
}: Props) {
  const box = useWidth();
  const lines = useMemo(() => placeOutline(outline, box.width, height), [outline, box.width, height]);
  const points = useMemo(() => lines.flat(), [lines]);
  const [across, down] = [outline.widthM, outline.heightM].map((lengthM) => formatDistance(lengthM, units, 1));
  return (
    <Canvas
      summary={t('Outline, {across} from west to east and {down} from north to south.', { across, down })}
      box={box}
      height={height}
    >
      <Drawing lines={lines} profile={profile} width={box.width} height={height} />
      {ghostMs !== null && <Marker {...spotAt(points, ghostMs)} tone="secondary" testID="ghost" />}
      {runnerMs !== null && <Marker {...spotAt(points, runnerMs)} tone="accent" isFilled testID="runner" />}
    </Canvas>
  );
}
