import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from 'styled-components/native';

interface Props extends Omit<PressableProps, 'style'> {
  /** What VoiceOver says. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of all that can be tapped: labelled, large enough for a thumb, and dimmed while pressed. */
export function Touchable({ label, style, disabled, ...props }: Props) {
  const { touchTarget } = useTheme();
  const base = { minHeight: touchTarget, minWidth: touchTarget, justifyContent: 'center' } as const;
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [base, style, { opacity: disabled ? 0.4 : pressed ? 0.6 : 1 }]}
      {...props}
    />
  );
}

/** One element to VoiceOver, and a button if it leads somewhere. */
export const MaybeTouchable = ({
  label,
  onPress,
  children,
}: {
  label: string;
  onPress?: () => void;
  children: ReactNode;
}) =>
  onPress ? (
    <Touchable label={label} onPress={onPress}>
      {children}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label}>
      {children}
    </View>
  );
