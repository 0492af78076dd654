import { Circle, Path, Rect, Svg } from 'react-native-svg';
import { styled, useTheme } from 'styled-components/native';
import type { Outline, OutlinePoint } from '../../interfaces/details';
import type { Units } from '../../interfaces/settings';
import { distanceMeasure, measureText } from '../../modules/format/measures';
import { Column, Row } from '../layout';
import { Text } from '../Text';
import { Canvas, linePath } from './Canvas';

const HEIGHT = 220;
const PADDING = 12;
const KEY_SIZE = 18;

interface Spot {
  x: number;
  y: number;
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

function Drawing({ outline: { widthM, heightM, stretches }, width }: { outline: Outline; width: number }) {
  const { colors } = useTheme();
  // One scale for both axes keeps the proportions true.
  const scale = Math.min((width - 2 * PADDING) / widthM, (HEIGHT - 2 * PADDING) / heightM);
  const place = ({ eastM, southM }: OutlinePoint): Spot => ({
    x: width / 2 + (eastM - widthM / 2) * scale,
    y: HEIGHT / 2 + (southM - heightM / 2) * scale,
  });
  const lines = stretches.map((stretch) => stretch.map(place));
  const spots = lines.flat();
  return (
    <Svg width={width} height={HEIGHT}>
      <Path
        d={lines.map(linePath).join('')}
        fill="none"
        stroke={colors.accent}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Start {...spots[0]} />
      <Finish {...spots[spots.length - 1]} />
    </Svg>
  );
}

export function RouteOutline({ outline, units }: { outline: Outline; units: Units }) {
  const [across, down] = [outline.widthM, outline.heightM].map((lengthM) =>
    measureText(distanceMeasure(lengthM, units, 1)),
  );
  return (
    <Column $gap="sm">
      <Canvas summary={`Route outline, ${across} from west to east and ${down} from north to south.`} height={HEIGHT}>
        {(width) => <Drawing outline={outline} width={width} />}
      </Canvas>
      <Key $gap="lg" $wrap aria-hidden>
        {Object.entries({ Start, Finish }).map(([name, Marker]) => (
          <Row key={name} $gap="xs">
            <Svg width={KEY_SIZE} height={KEY_SIZE}>
              <Marker x={KEY_SIZE / 2} y={KEY_SIZE / 2} />
            </Svg>
            <Text variant="caption" tone="secondary">
              {name}
            </Text>
          </Row>
        ))}
      </Key>
    </Column>
  );
}

const Key = styled(Row)`
  justify-content: center;
`;
