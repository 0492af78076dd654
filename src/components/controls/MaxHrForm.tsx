import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { Saving } from '../../interfaces/problems';
import { t } from '../../modules/format/words';
import { Column, Row } from '../layout/flex';
import { Caption, Hint } from '../text/messages';
import { Button, TextButton } from './Button';
import { SavingField } from './SavingField';

interface Props {
  maxHr: number | null;
  suggestion: { readonly bpm: number; readonly reason: string } | null;
  onSave: (text: string) => Saving;
  /** The suggestion, or null to clear the value. */
  onChoose: (maxHr: number | null) => void;
}

/** Folded away while a value is saved. Give it that value as its key, so that a save elsewhere starts it afresh. */
export function MaxHrForm({ maxHr, suggestion, onSave, onChoose }: Props) {
  const [isChanging, setIsChanging] = useState(false);
  if (maxHr !== null && !isChanging) {
    return (
      <Row $spread $wrap>
        <Hint>{t('Max heart rate {bpm} bpm', { bpm: maxHr })}</Hint>
        <TextButton label={t('Change')} onPress={() => setIsChanging(true)} />
      </Row>
    );
  }
  async function save(text: string) {
    const error = await onSave(text);
    if (error !== null) return error;
    AccessibilityInfo.announceForAccessibility(t('Saved.'));
    setIsChanging(false);
    return null;
  }
  return (
    <Column $gap="sm">
      <SavingField
        label={maxHr === null ? t('Enter max heart rate') : t('Max heart rate')}
        saved={String(maxHr ?? '')}
        inputMode="numeric"
        placeholder={t('bpm')}
        autoFocus={isChanging}
        savesOnLeaving={!isChanging}
        onSave={save}
      />
      {suggestion && suggestion.bpm !== maxHr && (
        <>
          <Button
            kind="tinted"
            label={t('Use {bpm}', { bpm: suggestion.bpm })}
            onPress={() => onChoose(suggestion.bpm)}
          />
          <Caption>{suggestion.reason}</Caption>
        </>
      )}
      {isChanging && (
        <Row $spread $wrap>
          <TextButton label={t('Clear max heart rate')} onPress={() => onChoose(null)} />
          <TextButton label={t('Cancel')} onPress={() => setIsChanging(false)} />
        </Row>
      )}
    </Column>
  );
}
