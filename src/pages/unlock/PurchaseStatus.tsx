import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { observer } from 'mobx-react';
import { useCallback } from 'react';
import { Button } from '../../components/controls/Button';
import { Status } from '../../components/text/messages';
import type { PurchaseOutcome, StoreProblem } from '../../interfaces/purchases';
import { formatPurchase } from '../../modules/format/messages';
import { t } from '../../modules/format/words';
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
  if (!useIsFocused()) return null;
  const { outcome } = unlock;
  // A request that is waiting says nothing of why the App Store fails now.
  const outcomes = outcome === 'awaitingApproval' ? [outcome, problem] : [outcome ?? problem];
  return outcomes.map(
    (each) =>
      each && (
        <Status key={each} tone={FAILURES.includes(each) ? 'error' : 'text'} align="center">
          {formatPurchase(each)}
        </Status>
      ),
  );
});

export const RestoreButton = observer(function RestoreButton() {
  const { unlock } = useStores();
  return (
    <Button
      kind="tinted"
      label={t('Restore purchase')}
      busy={unlock.busyWith === 'restore'}
      disabled={unlock.busyWith !== null}
      onPress={() => void unlock.restore()}
    />
  );
});
