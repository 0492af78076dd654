import { ActivityIndicator } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import { Column, Fill, Row } from '../layout/flex';
import { Digits } from '../text/Text';
import type { Tone } from '../theme';

/** A bar where the share done is known, else a spinner. */
export function Progress({ label, share }: { label: string; share?: number }) {
  const { colors } = useTheme();
  const text = (
    <Digits variant="callout" tone="secondary">
      {label}
    </Digits>
  );
  if (share === undefined) {
    return (
      <Spinning accessible role="progressbar" aria-label={label}>
        <ActivityIndicator aria-hidden color={colors.accent} />
        {text}
      </Spinning>
    );
  }
  const percent = Math.round(share * 100);
  return (
    <Column
      $gap="sm"
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      {text}
      <Meter share={share} tone="secondary" />
    </Column>
  );
}

export function Meter({ share, tone }: { share: number; tone: Tone }) {
  const { colors } = useTheme();
  return (
    <Groove>
      <Fill style={{ width: `${Math.min(share, 1) * 100}%`, backgroundColor: colors[tone] }} />
    </Groove>
  );
}

const Spinning = styled(Row)`
  justify-content: center;
  min-height: ${({ theme }) => theme.touchTarget}px;
`;

const Groove = styled.View`
  height: ${({ theme }) => theme.space.sm}px;
  overflow: hidden;
  border-radius: ${({ theme }) => theme.radius.sm}px;
  background-color: ${({ theme }) => theme.colors.fill};
`;
