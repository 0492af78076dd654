import { useEffect, type ComponentProps } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { Tone } from '../theme';
import { Digits, Text } from './Text';

/** A quiet explanation. */
export const Hint = ({ children }: { children: string }) => (
  <Text variant="callout" tone="secondary">
    {children}
  </Text>
);

export const Caption = (props: ComponentProps<typeof Digits>) => (
  <Digits variant="caption" tone="secondary" {...props} />
);

/** Has VoiceOver say the text when it appears or changes. On iOS, `role="alert"` alone announces nothing. */
export function useAnnouncement(text: string | null): void {
  useEffect(() => void (text !== null && AccessibilityInfo.announceForAccessibility(text)), [text]);
}

/** How an action ended. */
export function Status(props: { tone?: Tone; align?: 'center'; children: string }) {
  useAnnouncement(props.children);
  return <Text variant="callout" role="alert" {...props} />;
}
