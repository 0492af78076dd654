import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { observer } from 'mobx-react';
import { useCallback } from 'react';
import { Button } from '../../components/controls/Button';
import { Status } from '../../components/text/messages';
import type { PurchaseOutcome, StoreProblem } from '../../interfaces/purchases';
import { PURCHASE_MESSAGES } from '../../modules/format/messages';
import { useStores } from '../../stores/useStores';

const FAILURES: readonly PurchaseOutcome[] = ['error', 'unreachable', 'restricted', 'notListed', 'restoreUnfinished'];

/** For a screen that tells how a purchase ends. Once it is left, a notice does. */
export function usePurchaseWatch(): void {
  const { unlock } = useStores();
  useFocusEffect(useCallback(() => unlock.watch(), [unlock]));
}

/** How the last purchase or restore ended, else why nothing can be bought. Only the screen in front tells it. */
export const PurchaseStatus = observer(function PurchaseStatus({ problem }: { problem?: StoreProblem }) {
  const { unlock } = useStores();
  const outcome = unlock.outcome ?? problem;
  if (!useIsFocused() || !outcome) return null;
  return (
    <Status tone={FAILURES.includes(outcome) ? 'error' : 'text'} align="center">
      {PURCHASE_MESSAGES[outcome]}
    </Status>
  );
});

export const RestoreButton = observer(function RestoreButton() {
  const { unlock } = useStores();
  return (
    <Button
      kind="tinted"
      label="Restore purchase"
      busy={unlock.busyWith === 'restore'}
      disabled={unlock.busyWith !== null}
      onPress={() => void unlock.restore()}
    />
  );
});
