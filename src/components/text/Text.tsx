import { Text as NativeText, type TextProps } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { Theme, Tone } from '../theme';

export type TextVariant = keyof Theme['type'];

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'center' | 'right';
}

/** Large type grows less with the system's text size, so that a figure still fits a narrow phone. */
const MAX_SCALE: Partial<Record<TextVariant, number>> = {
  hero: 1.1,
  largeTitle: 1.3,
  figure: 1.4,
  title: 1.6,
  axis: 1.2,
};
const DEFAULT_MAX_SCALE = 2;

export function Text({ variant = 'body', tone = 'text', align, style, ...props }: Props) {
  const { type, colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SCALE[variant] ?? DEFAULT_MAX_SCALE}
      style={[type[variant], { color: colors[tone], textAlign: align, flexShrink: 1, minWidth: 0 }, style]}
      {...props}
    />
  );
}

/** Text whose digits all have one width. */
export const Digits = ({ style, ...props }: Props) => (
  <Text style={[{ fontVariant: ['tabular-nums'] }, style]} {...props} />
);
