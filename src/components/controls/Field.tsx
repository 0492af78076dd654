import type { ReactNode } from 'react';
import { Platform, type TextInputProps } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import type { Problem } from '../../interfaces/problems';
import { formatProblem } from '../../modules/format/problems';
import { Column, Row } from '../layout/flex';
import { Status } from '../text/messages';
import { Text } from '../text/Text';

interface Props extends TextInputProps {
  label: string;
  error?: Problem | null;
  /** Beside the input. */
  action?: ReactNode;
}

/** A text field with its label. Its error stands above it, as the keyboard hides what lies below the caret. */
export function Field({ label, error, action, ...input }: Props) {
  const { colors } = useTheme();
  return (
    <Column $gap="sm">
      <Text variant="callout">{label}</Text>
      {error ? <Status tone="error">{formatProblem(error)}</Status> : null}
      <Row>
        <Input aria-label={label} placeholderTextColor={colors.secondary} maxFontSizeMultiplier={2} {...input} />
        {action}
      </Row>
    </Column>
  );
}

/** On iOS only `accessibilityRole` gives the search trait, and in a browser it would make a landmark. */
const SEARCH_ROLE: TextInputProps = Platform.OS === 'web' ? { role: 'searchbox' } : { accessibilityRole: 'search' };

/** It narrows a list as the runner types. */
export function SearchField({ label, ...input }: TextInputProps & { label: string }) {
  const { colors } = useTheme();
  return (
    <Row>
      <Input
        {...SEARCH_ROLE}
        aria-label={label}
        placeholderTextColor={colors.secondary}
        maxFontSizeMultiplier={1.4}
        autoCorrect={false}
        autoCapitalize="none"
        clearButtonMode="always"
        enterKeyHint="search"
        {...input}
      />
    </Row>
  );
}

const Input = styled.TextInput`
  flex: 1;
  min-width: 0px;
  min-height: ${({ theme, multiline }) => theme.touchTarget * (multiline ? 3 : 1)}px;
  padding: ${({ theme, multiline }) => `${multiline ? theme.space.md : 0}px ${theme.space.md}px`};
  border-radius: ${({ theme }) => theme.radius.md}px;
  background-color: ${({ theme }) => theme.colors.fill};
  color: ${({ theme }) => theme.colors.text};
  font-size: ${({ theme }) => theme.type.body.fontSize}px;
`;
