import { observer } from 'mobx-react';
import { useLayoutEffect } from 'react';
import { Button } from '../../components/Button';
import { Status } from '../../components/messages';
import { PURCHASE_MESSAGES } from '../../modules/format/messages';
import { useStores } from '../../stores/useStores';

/** How the last purchase or restore on this screen ended. */
export const PurchaseStatus = observer(function PurchaseStatus() {
  const { unlock } = useStores();
  useLayoutEffect(() => {
    unlock.clearOutcome();
    return () => unlock.clearOutcome();
  }, [unlock]);
  if (!unlock.outcome) return null;
  const failed = unlock.outcome === 'error' || unlock.outcome === 'unreachable';
  return (
    <Status tone={failed ? 'error' : 'text'} align="center">
      {PURCHASE_MESSAGES[unlock.outcome]}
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
