import { useState } from 'react';
import { Keyboard, type TextInputProps } from 'react-native';
import type { Problem, Saving } from '../../interfaces/problems';
import { t } from '../../modules/format/words';
import { Column } from '../layout/flex';
import { Status } from '../text/messages';
import { Button } from './Button';
import { Field } from './Field';

interface Props extends Pick<TextInputProps, 'inputMode' | 'placeholder' | 'autoFocus'> {
  label: string;
  saved: string;
  onSave: (text: string) => Saving;
  /** Off where a change can be cancelled, as reaching for that button leaves the field. */
  savesOnLeaving?: boolean;
}

/** A field that is saved by itself: by its button, by the return key, or on leaving it. */
export function SavingField({ saved, onSave, savesOnLeaving = true, ...field }: Props) {
  /** Null until the runner types. */
  const [draft, setDraft] = useState<string | null>(null);
  const [result, setResult] = useState<{ error: Problem | null } | null>(null);

  async function save() {
    const error = await onSave(draft ?? saved);
    setResult({ error });
    if (error !== null) return;
    setDraft(null);
    Keyboard.dismiss();
  }

  return (
    <Column $gap="sm">
      <Field
        {...field}
        value={draft ?? saved}
        error={result?.error}
        onChangeText={(typed) => {
          setDraft(typed);
          setResult(null);
        }}
        onSubmitEditing={() => void save()}
        // The number pad has no return key, and leaving the field must not lose what was typed.
        onBlur={() => void (savesOnLeaving && draft !== null && save())}
        action={<Button label={t('Save')} onPress={() => void save()} />}
      />
      {result?.error === null && <Status tone="secondary">{t('Saved.')}</Status>}
    </Column>
  );
}
