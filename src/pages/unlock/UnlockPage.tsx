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
import { formatDistance } from '../../modules/format/measures';
import { formatPurchase } from '../../modules/format/messages';
import { t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';
import { useStack } from '../navigation';
import { PurchaseStatus, RestoreButton, usePurchaseWatch } from './PurchaseStatus';

const BuyButton = observer(function BuyButton() {
  const { unlock } = useStores();
  const { offer, busyWith } = unlock;
  useEffect(() => void unlock.loadOffer(), [unlock]);
  if (!offer) return <Progress label={t('Asking the App Store…')} />;
  if (offer.problem) return <Button label={t('Try again')} onPress={() => void unlock.loadOffer()} />;
  return (
    <Button
      label={t('Buy for {price}', { price: offer.price })}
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
      <Hero icon="lock" title={t('Unlock all runs')}>
        {oldest
          ? t('{count, plural, one {# more run} other {# more runs}}, back to {month}', {
              count: locked.length,
              month: formatLongMonth(oldest.day),
            })
          : t('Your latest {freeRuns} runs are free. The unlock keeps every run in view as more come.', {
              freeRuns: runs.freeRuns,
            })}
      </Hero>
      <Card>
        <Point icon="bars" title={t('Your whole history')}>
          {oldest
            ? t('{distance} more in every total, chart and calendar.', {
                distance: formatDistance(lockedM, settings.units, 0),
              })
            : t('In every total, chart and calendar.')}
        </Point>
        <Point icon="medal" title={t('Your true bests')}>
          {t('From every run, with each year’s best.')}
        </Point>
        <Point icon="route" title={t('Years and routes compared')}>
          {t('See whether you are getting faster.')}
        </Point>
        <Point icon="check" title={t('Pay once')}>
          {t('Not a subscription.')}
        </Point>
      </Card>
    </>
  );
});

function Unlocked() {
  const stack = useStack();
  useAnnouncement(formatPurchase('success'));
  return (
    <>
      <Hero icon="check" title={t('Unlocked')}>
        {t('Every run now counts. Thank you.')}
      </Hero>
      <Fill />
      <Button label={t('Done')} onPress={() => stack.goBack()} />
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
