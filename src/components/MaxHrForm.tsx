import { useState } from 'react';
import { Keyboard } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import { Button } from './Button';
import { Column, Row } from './layout';
import { Status } from './messages';
import { Text } from './Text';

interface Props {
  maxHr: number | null;
  /** Resolves to the message to show when nothing was saved. */
  onSave: (text: string) => Promise<string | null>;
}

export function MaxHrForm({ maxHr, onSave }: Props) {
  const { colors } = useTheme();
  /** Null until the runner types, so that a value saved on another screen shows here too. */
  const [draft, setDraft] = useState<string | null>(null);
  const [result, setResult] = useState<{ error: string | null } | null>(null);
  const text = draft ?? String(maxHr ?? '');
  const label = maxHr === null ? 'Enter max heart rate' : 'Max heart rate';

  async function save() {
    const error = await onSave(text);
    setResult({ error });
    if (error !== null) return;
    setDraft(null);
    Keyboard.dismiss();
  }

  return (
    <Column $gap="sm">
      <Text variant="callout">{label}</Text>
      <Row>
        <Input
          aria-label={label}
          inputMode="numeric"
          placeholder="bpm"
          placeholderTextColor={colors.secondary}
          maxFontSizeMultiplier={2}
          value={text}
          onChangeText={(typed) => {
            setDraft(typed);
            setResult(null);
          }}
          onSubmitEditing={() => void save()}
          // The number pad has no return key, and leaving the field must not lose what was typed.
          onEndEditing={() => void (draft !== null && save())}
        />
        <Button label="Save" onPress={() => void save()} />
      </Row>
      {result && <Status tone={result.error ? 'error' : 'secondary'}>{result.error ?? 'Saved.'}</Status>}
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
