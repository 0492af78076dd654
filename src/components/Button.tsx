import { ActivityIndicator } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Action {
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

export function Button({
  kind = 'filled',
  busy,
  disabled,
  ...action
}: Action & { kind?: 'filled' | 'tinted'; busy?: boolean }) {
  const { colors } = useTheme();
  const tone = kind === 'filled' ? 'onAccent' : 'accent';
  return (
    <Body
      $color={kind === 'filled' ? colors.accent : colors.accentWash}
      disabled={disabled || busy}
      aria-busy={busy}
      {...action}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[tone]} />}
      <Text variant="headline" tone={tone} align="center">
        {action.label}
      </Text>
    </Body>
  );
}

export const IconButton = ({ icon, ...action }: Action & { icon: IconName }) => (
  <Centred {...action}>
    <Icon name={icon} />
  </Centred>
);

const Centred = styled(Touchable)`
  align-items: center;
`;

const Body = styled(Centred)<{ $color: string }>`
  flex-direction: row;
  gap: ${({ theme }) => theme.space.sm}px;
  padding: ${({ theme }) => `${theme.space.md}px ${theme.space.lg}px`};
  border-radius: ${({ theme }) => theme.radius.md}px;
  background-color: ${({ $color }) => $color};
`;
