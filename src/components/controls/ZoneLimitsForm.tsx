import { range, update } from 'ramda';
import { useState } from 'react';
import { styled } from 'styled-components/native';
import { Column, Row } from '../layout/flex';
import { Status } from '../text/messages';
import { Button, TextButton } from './Button';
import { Field } from './Field';

interface Props {
  /** To start from. Empty where there are none yet. */
  limitsBpm: readonly number[];
  count: number;
  /** Resolves to the message to show when nothing was saved. */
  onSave: (texts: readonly string[]) => Promise<string | null>;
  onCancel: () => void;
}

/** A field for where each zone starts. What is typed stays until it is saved or cancelled. */
export function ZoneLimitsForm({ limitsBpm, count, onSave, onCancel }: Props) {
  const [texts, setTexts] = useState(() => range(0, count).map((index) => String(limitsBpm[index] ?? '')));
  const [error, setError] = useState<string | null>(null);
  const save = () => void onSave(texts).then(setError);
  return (
    <Column $gap="md">
      {error !== null && <Status tone="error">{error}</Status>}
      <Grid>
        {texts.map((text, index) => (
          <Cell key={index}>
            <Field
              label={`Z${index + 1} from`}
              value={text}
              inputMode="numeric"
              placeholder="bpm"
              onChangeText={(typed) => setTexts((before) => update(index, typed, before))}
              onSubmitEditing={save}
            />
          </Cell>
        ))}
      </Grid>
      <Row $gap="xl" $wrap>
        <Button label="Save limits" onPress={save} />
        <TextButton label="Cancel" onPress={onCancel} />
      </Row>
    </Column>
  );
}

const Grid = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  gap: ${({ theme }) => theme.space.sm}px;
`;

const Cell = styled.View`
  width: 30%;
`;
