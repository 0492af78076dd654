import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { Dialog } from '../../components/feedback/Dialog';
import { t } from '../../modules/format/words';
import { useStack } from '../navigation';

/** Asks before a form is left with what was typed into it. */
export function DiscardQuestion({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }) {
  const stack = useStack();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    Keyboard.dismiss();
    setLeaving(data.action);
  });
  if (!leaving) return null;

  function discard(action: NavigationAction) {
    setLeaving(null);
    stack.dispatch(action);
  }

  const actions = [{ label: t('Discard'), kind: 'destructive', onPress: () => discard(leaving) }] as const;
  return <Dialog title={t('Discard what you typed?')} actions={actions} onCancel={() => setLeaving(null)} />;
}
