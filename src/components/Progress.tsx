import { ActivityIndicator } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import { Column, Row } from './layout';
import { Digits } from './Text';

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
      <Track>
        <Done style={{ width: `${percent}%` }} />
      </Track>
    </Column>
  );
}

const Spinning = styled(Row)`
  justify-content: center;
  min-height: ${({ theme }) => theme.touchTarget}px;
`;

const Track = styled.View`
  height: ${({ theme }) => theme.space.xs}px;
  overflow: hidden;
  border-radius: ${({ theme }) => theme.radius.sm}px;
  background-color: ${({ theme }) => theme.colors.fill};
`;

const Done = styled.View`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.accent};
`;
