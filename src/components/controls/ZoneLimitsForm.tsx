import { range, update } from 'ramda';
import { useState } from 'react';
import { styled } from 'styled-components/native';
import type { Problem, Saving } from '../../interfaces/problems';
import { formatProblem } from '../../modules/format/problems';
import { t } from '../../modules/format/words';
import { Column, Row } from '../layout/flex';
import { Status } from '../text/messages';
import { Button, TextButton } from './Button';
import { Field } from './Field';

interface Props {
  /** To start from. Empty where there are none yet. */
  limitsBpm: readonly number[];
  count: number;
  onSave: (texts: readonly string[]) => Saving;
  onCancel: () => void;
}

/** A field for where each zone starts. What is typed stays until it is saved or cancelled. */
export function ZoneLimitsForm({ limitsBpm, count, onSave, onCancel }: Props) {
  const [texts, setTexts] = useState(() => range(0, count).map((index) => String(limitsBpm[index] ?? '')));
  const [error, setError] = useState<Problem | null>(null);
  const save = () => void onSave(texts).then(setError);
  return (
    <Column $gap="md">
      {error !== null && <Status tone="error">{formatProblem(error)}</Status>}
      <Grid>
        {texts.map((text, index) => (
          <Cell key={index}>
            <Field
              label={t('Z{zone} from', { zone: index + 1 })}
              value={text}
              inputMode="numeric"
              placeholder={t('bpm')}
              onChangeText={(typed) => setTexts((before) => update(index, typed, before))}
              onSubmitEditing={save}
            />
          </Cell>
        ))}
      </Grid>
      <Row $gap="xl" $wrap>
        <Button label={t('Save limits')} onPress={save} />
        <TextButton label={t('Cancel')} onPress={onCancel} />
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
