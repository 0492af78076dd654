import { observer } from 'mobx-react';
import { useEffect } from 'react';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { Hero, Point } from '../components/Hero';
import { Fill } from '../components/layout';
import { Progress } from '../components/Progress';
import { Screen } from '../components/Screen';
import { Status } from '../components/messages';
import { formatCount } from '../modules/format/measures';
import { PURCHASE_MESSAGES } from '../modules/format/messages';
import { useStores } from '../stores/useStores';
import { PurchaseStatus, RestoreButton } from './parts/PurchaseStatus';
import { useStack } from './routes';

const BuyButton = observer(function BuyButton() {
  const { unlock } = useStores();
  const { price, busyWith } = unlock;
  useEffect(() => void unlock.loadPrice(), [unlock]);
  if (price !== null) {
    return (
      <Button
        label={`Buy for ${price}`}
        busy={busyWith === 'buy'}
        disabled={busyWith !== null}
        onPress={() => void unlock.buy()}
      />
    );
  }
  if (unlock.isLoadingPrice) return <Progress label="Asking the App Store…" />;
  return (
    <>
      {!unlock.outcome && (
        <Status tone="error" align="center">
          {PURCHASE_MESSAGES.unreachable}
        </Status>
      )}
      <Button label="Try again" onPress={() => void unlock.loadPrice()} />
    </>
  );
});

export const UnlockPage = observer(function UnlockPage() {
  const { runs, unlock } = useStores();
  const stack = useStack();
  if (unlock.unlocked) {
    return (
      <Screen bare="bottom">
        <Hero icon="check" title="Unlocked">
          Every run now counts. Thank you.
        </Hero>
        <Fill />
        <Button label="Done" onPress={() => stack.goBack()} />
      </Screen>
    );
  }
  const lockedCount = runs.counted.length - runs.visible.length;
  return (
    <Screen bare="bottom">
      <Hero icon="lock" title="Unlock all runs">
        {`Your latest ${runs.freeRuns} runs are free.`}
        {lockedCount > 0 && `\n${formatCount(lockedCount, 'older run')} ${lockedCount === 1 ? 'is' : 'are'} locked.`}
      </Hero>
      <Card>
        <Point icon="bars" title="Your whole history">
          In every total, chart and zone.
        </Point>
        <Point icon="check" title="Pay once">
          Not a subscription.
        </Point>
      </Card>
      <Fill />
      <PurchaseStatus />
      <BuyButton />
      <RestoreButton />
    </Screen>
  );
});
