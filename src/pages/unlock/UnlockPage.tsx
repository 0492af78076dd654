import { observer } from 'mobx-react';
import { sum } from 'ramda';
import { useEffect } from 'react';
import { Button } from '../../components/controls/Button';
import { Progress } from '../../components/feedback/Progress';
import { Card } from '../../components/layout/Card';
import { Fill } from '../../components/layout/flex';
import { Screen } from '../../components/layout/Screen';
import { Hero, Point } from '../../components/text/Hero';
import { useAnnouncement } from '../../components/text/messages';
import { formatLongMonth } from '../../modules/format/dates';
import { formatCount, formatDistance } from '../../modules/format/measures';
import { PURCHASE_MESSAGES } from '../../modules/format/messages';
import { useStores } from '../../stores/useStores';
import { useStack } from '../navigation';
import { PurchaseStatus, RestoreButton, usePurchaseWatch } from './PurchaseStatus';

const BuyButton = observer(function BuyButton() {
  const { unlock } = useStores();
  const { offer, busyWith } = unlock;
  useEffect(() => void unlock.loadOffer(), [unlock]);
  if (!offer) return <Progress label="Asking the App Store…" />;
  if (offer.problem) return <Button label="Try again" onPress={() => void unlock.loadOffer()} />;
  return (
    <Button
      label={`Buy for ${offer.price}`}
      busy={busyWith === 'buy'}
      disabled={busyWith !== null}
      onPress={() => void unlock.buy()}
    />
  );
});

/** What this runner would get. */
const Gain = observer(function Gain() {
  const { runs, settings } = useStores();
  const { locked } = runs;
  const oldest = locked.at(-1);
  const lockedM = sum(locked.map(({ distanceM }) => distanceM));
  return (
    <>
      <Hero icon="lock" title="Unlock all runs">
        {oldest
          ? `${formatCount(locked.length, 'more run')}, back to ${formatLongMonth(oldest.day)}`
          : `Your latest ${runs.freeRuns} runs are free. The unlock keeps every run in view as more come.`}
      </Hero>
      <Card>
        <Point icon="bars" title="Your whole history">
          {oldest
            ? `${formatDistance(lockedM, settings.units, 0)} more in every total, chart and calendar.`
            : 'In every total, chart and calendar.'}
        </Point>
        <Point icon="medal" title="Your true bests">
          From every run, with each year’s best.
        </Point>
        <Point icon="route" title="Years and routes compared">
          See whether you are getting faster.
        </Point>
        <Point icon="check" title="Pay once">
          Not a subscription.
        </Point>
      </Card>
    </>
  );
});

function Unlocked() {
  const stack = useStack();
  useAnnouncement(PURCHASE_MESSAGES.success);
  return (
    <>
      <Hero icon="check" title="Unlocked">
        Every run now counts. Thank you.
      </Hero>
      <Fill />
      <Button label="Done" onPress={() => stack.goBack()} />
    </>
  );
}

export const UnlockPage = observer(function UnlockPage() {
  const { unlock } = useStores();
  usePurchaseWatch();
  return (
    <Screen bare="bottom">
      {unlock.unlocked ? (
        <Unlocked />
      ) : (
        <>
          <Gain />
          <Fill />
          <PurchaseStatus problem={unlock.offer?.problem} />
          <BuyButton />
          <RestoreButton />
        </>
      )}
    </Screen>
  );
});
