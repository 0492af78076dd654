import type { ReactNode } from 'react';
import type { TextInputProps } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import { Column, Row } from '../layout/flex';
import { Status } from '../text/messages';
import { Text } from '../text/Text';

interface Props extends TextInputProps {
  label: string;
  error?: string | null;
  /** Beside the input. */
  action?: ReactNode;
}

/** A text field with its label, and its error beneath it. */
export function Field({ label, error, action, ...input }: Props) {
  const { colors } = useTheme();
  return (
    <Column $gap="sm">
      <Text variant="callout">{label}</Text>
      <Row>
        <Input aria-label={label} placeholderTextColor={colors.secondary} maxFontSizeMultiplier={2} {...input} />
        {action}
      </Row>
      {error ? <Status tone="error">{error}</Status> : null}
    </Column>
  );
}

const Input = styled.TextInput`
  flex: 1;
  min-width: 0px;
  min-height: ${({ theme }) => theme.touchTarget}px;
  padding: 0 ${({ theme }) => theme.space.md}px;
  border-radius: ${({ theme }) => theme.radius.md}px;
  background-color: ${({ theme }) => theme.colors.fill};
  color: ${({ theme }) => theme.colors.text};
  font-size: ${({ theme }) => theme.type.body.fontSize}px;
`;
