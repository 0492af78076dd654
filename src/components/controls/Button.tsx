import { ActivityIndicator } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import { Row } from '../layout/flex';
import { Icon, type IconName } from '../text/Icon';
import { Text, type TextVariant } from '../text/Text';
import type { Tone } from '../theme';
import { Touchable } from './Touchable';

interface Action {
  label: string;
  onPress: () => void;
  disabled?: boolean;
  'aria-expanded'?: boolean;
}

const KINDS = {
  filled: { tone: 'onAccent', ground: 'accent' },
  tinted: { tone: 'accent', ground: 'accentWash' },
  destructive: { tone: 'error', ground: 'fill' },
} as const;

export function Button({
  kind = 'filled',
  busy,
  disabled,
  ...action
}: Action & { kind?: keyof typeof KINDS; busy?: boolean }) {
  const { colors } = useTheme();
  const { tone, ground } = KINDS[kind];
  return (
    <Body $color={colors[ground]} disabled={disabled || busy} aria-busy={busy} {...action}>
      {busy && <ActivityIndicator aria-hidden color={colors[tone]} />}
      <Text variant="headline" tone={tone} align="center">
        {action.label}
      </Text>
    </Body>
  );
}

export const IconButton = ({ icon, tone, ...action }: Action & { icon: IconName; tone?: Tone }) => (
  <Centred {...action}>
    <Icon name={icon} tone={tone} />
  </Centred>
);

/** `hint` tells VoiceOver what a label such as a date leads to. */
export const TextButton = ({ variant, hint, ...action }: Action & { variant?: TextVariant; hint?: string }) => (
  <Touchable {...action} label={hint ? `${action.label}, ${hint}` : action.label}>
    <Text variant={variant} tone="accent">
      {action.label}
    </Text>
  </Touchable>
);

/** Beside a title, which keeps its size whatever the system's. */
export const HeaderButton = (action: Action) => (
  <Touchable {...action}>
    <Text tone="accent" align="right" maxFontSizeMultiplier={1}>
      {action.label}
    </Text>
  </Touchable>
);

/** A line of plain text that leads somewhere. */
export const QuietLink = ({ tone = 'secondary', ...action }: Action & { tone?: Tone }) => (
  <Touchable {...action}>
    <Row $spread>
      <Text variant="callout" tone={tone}>
        {action.label}
      </Text>
      <Icon name="forward" tone="secondary" size={16} />
    </Row>
  </Touchable>
);

/** Back and forward through a row of pages. `go` is given −1 or 1. */
export const Pager = (props: {
  labels: readonly [string, string];
  canGo: readonly [boolean, boolean];
  go: (step: number) => void;
}) => (
  <Row $gap="xs">
    <IconButton icon="back" label={props.labels[0]} disabled={!props.canGo[0]} onPress={() => props.go(-1)} />
    <IconButton icon="forward" label={props.labels[1]} disabled={!props.canGo[1]} onPress={() => props.go(1)} />
  </Row>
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
