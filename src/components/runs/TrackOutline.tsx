import { Circle, Path, Rect, Svg } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { Outline, Profile, Split } from '../../interfaces/details';
import type { Units } from '../../interfaces/settings';
import { formatDistance } from '../../modules/format/measures';
import { t } from '../../modules/format/words';
import { AxisLabel, CentredLabel } from '../charts/Axes';
import { Canvas, useWidth, type Spot } from '../charts/Canvas';
import { Legend } from '../charts/Legend';
import { linePath, ROUND_LINE } from '../charts/paths';
import { Column } from '../layout/flex';
import { distanceMarks, OUTLINE_HEIGHT, pathsByPace, placeOutline, scaleBar } from './outlineDrawing';

const KEY_SIZE = 18;

interface Props {
  outline: Outline;
  /** Colours the line by pace. */
  profile?: Profile | null;
  /** Gives it distance marks. */
  splits?: readonly Split[];
  units: Units;
}

// The ring is the larger, so that both show where a loop ends as it began.
function Start({ x, y }: Spot) {
  const { colors } = useTheme();
  return <Circle cx={x} cy={y} r={7.5} fill={colors.card} stroke={colors.text} strokeWidth={2} />;
}

function Finish({ x, y }: Spot) {
  const { colors } = useTheme();
  return <Rect x={x - 4} y={y - 4} width={8} height={8} fill={colors.text} />;
}

function Drawing({ outline, profile, splits = [], units, width }: Props & { width: number }) {
  const { colors } = useTheme();
  const { lines, pointsPerM } = placeOutline(outline, width);
  const points = lines.flat();
  const strokes = profile?.paces ? colors.paceShades : [colors.distance];
  const paths = profile?.paces
    ? pathsByPace(lines, profile.steps, profile.paces, strokes.length)
    : [lines.map(linePath).join('')];
  const marks = distanceMarks(points, splits);
  const bar = scaleBar(pointsPerM, width, units);
  return (
    <>
      <Svg width={width} height={OUTLINE_HEIGHT}>
        {paths.map((path, shade) => (
          <Path key={shade} d={path} stroke={strokes[shade]} strokeWidth={profile?.paces ? 4 : 3} {...ROUND_LINE} />
        ))}
        {marks.map(({ x, y, mark }) => (
          <Circle key={mark} cx={x} cy={y} r={mark < 100 ? 9 : 12} fill={colors.card} stroke={colors.secondary} />
        ))}
        <Start {...points[0]} />
        <Finish {...points[points.length - 1]} />
        <Path d={`M1 ${OUTLINE_HEIGHT - 10}v5h${bar.length}v-5`} fill="none" stroke={colors.secondary} />
      </Svg>
      {marks.map(({ x, y, mark }) => (
        <CentredLabel key={mark} x={x} top={y - 6.5} tone="text" maxFontSizeMultiplier={1}>
          {mark}
        </CentredLabel>
      ))}
      <AxisLabel style={{ left: bar.length + 8, bottom: 0 }}>{bar.label}</AxisLabel>
    </>
  );
}

const signOf = (Sign: typeof Start) => ({
  drawing: (
    <Svg width={KEY_SIZE} height={KEY_SIZE}>
      <Sign x={KEY_SIZE / 2} y={KEY_SIZE / 2} />
    </Svg>
  ),
});

export function TrackOutline(props: Props) {
  const { outline, profile, units } = props;
  const { colors } = useTheme();
  const box = useWidth();
  const [across, down] = [outline.widthM, outline.heightM].map((lengthM) => formatDistance(lengthM, units, 1));
  return (
    <Column $gap="sm">
      <Canvas
        summary={t('Outline, {across} from west to east and {down} from north to south.', { across, down })}
        box={box}
        height={OUTLINE_HEIGHT}
      >
        <Drawing {...props} width={box.width} />
      </Canvas>
      <Legend
        items={[
          { label: t('Start'), sign: signOf(Start) },
          { label: t('Finish'), sign: signOf(Finish) },
          Boolean(profile?.paces) && { label: t('Slow to fast'), sign: colors.paceShades },
        ]}
      />
    </Column>
  );
}
