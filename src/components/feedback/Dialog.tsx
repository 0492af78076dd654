import { useState, type ComponentProps } from 'react';
import { Modal, ScrollView } from 'react-native';
import { styled } from 'styled-components/native';
import { t } from '../../modules/format/words';
import { Button } from '../controls/Button';
import { Card } from '../layout/Card';
import { Hint } from '../text/messages';

export interface DialogProps {
  title: string;
  message?: string;
  actions: readonly { label: string; kind?: ComponentProps<typeof Button>['kind']; onPress: () => void }[];
  onCancel: () => void;
}

/** A question that is answered before anything else. It is open for as long as it is rendered. */
export const Dialog = ({ title, message, actions, onCancel }: DialogProps) => (
  <Modal transparent animationType="fade" aria-label={title} onRequestClose={onCancel}>
    <Veil onAccessibilityEscape={onCancel}>
      <ScrollView keyboardShouldPersistTaps="handled" style={{ flexGrow: 0, width: '100%', maxWidth: 340 }}>
        <Card title={title}>
          {message !== undefined && <Hint>{message}</Hint>}
          {actions.map((action) => (
            <Button key={action.label} {...action} />
          ))}
          <Button kind="tinted" label={t('Cancel')} onPress={onCancel} />
        </Card>
      </ScrollView>
    </Veil>
  </Modal>
);

/** A button for what cannot be undone, which asks first. */
export function DeleteButton({
  label,
  onDelete,
  ...question
}: Pick<DialogProps, 'title' | 'message'> & { label: string; onDelete: () => void }) {
  const [isAsking, setIsAsking] = useState(false);
  function confirm() {
    setIsAsking(false);
    onDelete();
  }
  return (
    <>
      <Button kind="destructive" label={label} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <Dialog
          {...question}
          actions={[{ label: t('Delete'), kind: 'destructive', onPress: confirm }]}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </>
  );
}

const Veil = styled.View`
  flex: 1;
  align-items: center;
  justify-content: center;
  padding: ${({ theme }) => theme.space.xl}px;
  background-color: ${({ theme }) => theme.colors.veil};
`;
