import { View } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { Tone } from '../theme';
import { MARGIN } from './axis';
import type { Spot } from './Canvas';

const SIZE = 13;

// Views on top of the drawing, so that moving one redraws nothing else.

export function Marker({ x, y, tone, isFilled, testID }: Spot & { tone: Tone; isFilled?: boolean; testID?: string }) {
  const { colors } = useTheme();
  const ring = { width: SIZE, height: SIZE, borderRadius: SIZE, borderWidth: 3, borderColor: colors[tone] };
  return (
    <View
      testID={testID}
      style={{
        position: 'absolute',
        left: x - SIZE / 2,
        top: y - SIZE / 2,
        backgroundColor: colors[isFilled ? tone : 'card'],
        ...ring,
      }}
    />
  );
}

export function Cursor({ x, height }: { x: number; height: number }) {
  const { colors } = useTheme();
  const span = { top: MARGIN.top, height: height - MARGIN.top - MARGIN.bottom };
  return <View style={{ position: 'absolute', left: x - 0.5, width: 1, backgroundColor: colors.muted, ...span }} />;
}
