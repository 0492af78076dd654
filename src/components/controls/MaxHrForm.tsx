import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Column, Row } from '../layout/flex';
import { Caption, Hint } from '../text/messages';
import { Button, TextButton } from './Button';
import { SavingField } from './SavingField';

interface Props {
  maxHr: number | null;
  suggestion: { readonly bpm: number; readonly reason: string } | null;
  /** Resolves to the message to show when nothing was saved. */
  onSave: (text: string) => Promise<string | null>;
  /** The suggestion, or null to clear the value. */
  onChoose: (maxHr: number | null) => void;
}

/** Folded away while a value is saved. Give it that value as its key, so that a save elsewhere starts it afresh. */
export function MaxHrForm({ maxHr, suggestion, onSave, onChoose }: Props) {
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
    <Column $gap="sm">
      <SavingField
        label={maxHr === null ? 'Enter max heart rate' : 'Max heart rate'}
        saved={String(maxHr ?? '')}
        inputMode="numeric"
        placeholder="bpm"
        autoFocus={isChanging}
        savesOnLeaving={!isChanging}
        onSave={save}
      />
      {suggestion && suggestion.bpm !== maxHr && (
        <>
          <Button kind="tinted" label={`Use ${suggestion.bpm}`} onPress={() => onChoose(suggestion.bpm)} />
          <Caption>{suggestion.reason}</Caption>
        </>
      )}
      {isChanging && (
        <Row $spread $wrap>
          <TextButton label="Clear max heart rate" onPress={() => onChoose(null)} />
          <TextButton label="Cancel" onPress={() => setIsChanging(false)} />
        </Row>
      )}
    </Column>
  );
}
