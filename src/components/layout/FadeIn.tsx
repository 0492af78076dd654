import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Platform } from 'react-native';

const FADE_MS = 900;

/** Nothing moves in a fade, so it stays under Reduce Motion. */
export function FadeIn({ children }: { children: ReactNode }) {
  const [opacity] = useState(() => new Animated.Value(0.15));
  useEffect(() => {
    const fade = Animated.timing(opacity, { toValue: 1, duration: FADE_MS, useNativeDriver: Platform.OS !== 'web' });
    fade.start();
    return () => fade.stop();
  }, [opacity]);
  return <Animated.View style={{ opacity }}>{children}</Animated.View>;
}
