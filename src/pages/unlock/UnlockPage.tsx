import { observer } from 'mobx-react';
import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Progress } from '../../components/feedback/Progress';
import { FadeIn } from '../../components/layout/FadeIn';
import { Screen } from '../../components/layout/Screen';
import { WELCOME_RINGS } from '../../components/rings/drawnRings';
import { RingsChart } from '../../components/rings/RingsChart';
import { RingsPicture } from '../../components/rings/RingsPicture';
import { Hero } from '../../components/text/Hero';
import { useAnnouncement } from '../../components/text/messages';
import { Text } from '../../components/text/Text';
import { formatLongMonth } from '../../modules/format/dates';
import { distanceMeasure } from '../../modules/format/measures';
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

/** The header, the title and the buttons need this much, and the rings get the rest. */
const ROOM_AROUND_RINGS = 440;
const LEAST_RINGS = 200;

const OwnRings = observer(function OwnRings() {
  const { review, overview, runs, settings } = useStores();
  const mostSize = Math.max(LEAST_RINGS, useWindowDimensions().height - ROOM_AROUND_RINGS);
  if (runs.countedCount === 0) return <RingsPicture rings={WELCOME_RINGS} size={LEAST_RINGS} />;
  const figure = runs.locked.length === 0 ? distanceMeasure(overview.totals.distanceM, settings.units, 0) : null;
  return <RingsChart rings={review.allRings} figure={figure} units={settings.units} mostSize={mostSize} />;
});

/** What this runner would get. Of the locked runs it tells only how many, and since when. */
const Offer = observer(function Offer() {
  const { runs, unlock } = useStores();
  const { locked, freeRuns } = runs;
  const oldest = locked.at(-1);
  const line = oldest
    ? t('{count, plural, one {# more run} other {# more runs}}, back to {month}', {
        count: locked.length,
        month: formatLongMonth(oldest.day),
      })
    : t('Your latest {freeRuns} runs are free. The unlock keeps every run in view as more come.', { freeRuns });
  const footer = (
    <>
      <PurchaseStatus problem={unlock.offer?.problem} />
      <BuyButton />
      <RestoreButton />
    </>
  );
  return (
    <Screen bare="bottom" footer={footer}>
      <Hero title={t('Unlock all runs')}>{line}</Hero>
      <OwnRings />
      <Text variant="callout" align="center">
        {t('Your true bests, and every year in every chart. Pay once, with no subscription.')}
      </Text>
    </Screen>
  );
});

const Unlocked = observer(function Unlocked() {
  const { runs } = useStores();
  const stack = useStack();
  useAnnouncement(formatPurchase('success'));
  const count = runs.countedCount;
  const line =
    count > 1
      ? t('{count, number} runs since {month}. Thank you.', { count, month: formatLongMonth(runs.horizon.startDay) })
      : t('Every run now counts. Thank you.');
  return (
    <Screen bare="bottom" footer={<Button label={t('Done')} onPress={() => stack.goBack()} />}>
      <Hero title={t('Unlocked')}>{line}</Hero>
      <FadeIn>
        <OwnRings />
      </FadeIn>
    </Screen>
  );
});

export const UnlockPage = observer(function UnlockPage() {
  const { unlock } = useStores();
  usePurchaseWatch();
  return unlock.unlocked ? <Unlocked /> : <Offer />;
});
