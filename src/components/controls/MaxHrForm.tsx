import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Column, Row } from '../layout/flex';
import { Hint } from '../text/messages';
import { TextButton } from './Button';
import { SavingField } from './SavingField';

interface Props {
  maxHr: number | null;
  /** Resolves to the message to show when nothing was saved. */
  onSave: (text: string) => Promise<string | null>;
  onClear: () => void;
}

/** Folded away while a value is saved. Give it that value as its key, so that a save elsewhere starts it afresh. */
export function MaxHrForm({ maxHr, onSave, onClear }: Props) {
  const [isChanging, setIsChanging] = useState(false);
  if (maxHr !== null && !isChanging) {
    return (
      <Row $spread $wrap>
        <Hint>{`Max heart rate ${maxHr} bpm`}</Hint>
        <TextButton label="Change" onPress={() => setIsChanging(true)} />
      </Row>
    );
  }
  async function save(text: string) {
    const error = await onSave(text);
    if (error !== null) return error;
    AccessibilityInfo.announceForAccessibility('Saved.');
    setIsChanging(false);
    return null;
  }
  return (
    <Column>
      <SavingField
        label={maxHr === null ? 'Enter max heart rate' : 'Max heart rate'}
        saved={String(maxHr ?? '')}
        inputMode="numeric"
        placeholder="bpm"
        autoFocus={isChanging}
        onSave={save}
      />
      {maxHr !== null && <TextButton label="Clear max heart rate" onPress={onClear} />}
    </Column>
  );
}
