import { observer } from 'mobx-react';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button, IconButton, TextButton } from '../../components/controls/Button';
import { Card } from '../../components/layout/Card';
import { Fill } from '../../components/layout/flex';
import { Screen } from '../../components/layout/Screen';
import { WELCOME_RINGS } from '../../components/rings/drawnRings';
import { RingsPicture } from '../../components/rings/RingsPicture';
import { Hero, Point } from '../../components/text/Hero';
import { Status } from '../../components/text/messages';
import { Text } from '../../components/text/Text';
import { disclaimer, formatFailure } from '../../modules/format/messages';
import { sentences, t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';
import { SyncProgress } from '../parts/SyncStatus';
import { PrivacyText } from '../privacy/PrivacyPage';

export const OnboardingPage = observer(function OnboardingPage() {
  const { sync, system, pipeline } = useStores();
  const [showsPolicy, setShowsPolicy] = useState(false);
  const { height } = useWindowDimensions();
  if (showsPolicy) {
    return (
      <Screen
        key="policy"
        bare="both"
        title={t('Privacy policy')}
        action={<IconButton icon="close" label={t('Close')} onPress={() => setShowsPolicy(false)} />}
      >
        <PrivacyText />
      </Screen>
    );
  }
  return (
    <Screen bare="both">
      <Fill />
      <RingsPicture rings={WELCOME_RINGS} size={Math.min(220, height / 4)} />
      <Hero title={system.appName}>{t('Charts and analysis of the runs that are already in Apple Health.')}</Hero>
      <Card>
        <Point icon="eye" title={t('Read-only')}>
          {t('The app reads your workouts, routes, heart rate, VO₂max and running form. It never changes Health.')}
        </Point>
        <Point icon="phone" title={t('Stays on your phone')}>
          {t('No account, no ads, no tracking.')}
        </Point>
        <TextButton variant="callout" label={t('Privacy policy')} onPress={() => setShowsPolicy(true)} />
      </Card>
      <Fill />
      <Text variant="caption" tone="secondary" align="center">
        {disclaimer()}
      </Text>
      {sync.failure && !sync.isConnecting && (
        <Status tone="error" align="center">
          {sentences(formatFailure(sync.failure), t('Try again.'))}
        </Status>
      )}
      {sync.isConnecting ? (
        <SyncProgress />
      ) : (
        <Button label={t('Connect health data')} onPress={() => void pipeline.connect()} />
      )}
    </Screen>
  );
});
