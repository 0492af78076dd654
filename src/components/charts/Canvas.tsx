import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Inert } from '../Inert';

interface Props {
  /** The spoken summary. */
  summary: string;
  height: number;
  onTap?: (x: number, y: number, width: number) => void;
  children: (width: number) => ReactNode;
}

/** The box that a drawing fills. It is one image to VoiceOver, and one target for a finger. */
export function Canvas({ summary, height, onTap, children }: Props) {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={{ height }}
      // A hidden screen reports no width, and its drawing should be there when it returns.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
      onStartShouldSetResponder={() => onTap !== undefined}
      onResponderRelease={({ nativeEvent }) => onTap?.(nativeEvent.locationX, nativeEvent.locationY, width)}
    >
      <Inert style={{ height, overflow: 'hidden', pointerEvents: 'none' }}>{width > 0 && children(width)}</Inert>
    </View>
  );
}

/** SVG path data through the points. */
export const linePath = (points: readonly { x: number; y: number }[]): string =>
  points.map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`).join('');
