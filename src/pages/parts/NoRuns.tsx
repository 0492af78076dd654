import { observer } from 'mobx-react';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/layout/Card';
import { Fold } from '../../components/layout/Fold';
import { GrowingRows } from '../../components/layout/GrowingRows';
import { Hero } from '../../components/text/Hero';
import { Hint } from '../../components/text/messages';
import { Text } from '../../components/text/Text';
import { healthSettingsPath } from '../../modules/format/messages';
import { t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';
import { SyncFailureNotice, SyncProgress } from './SyncStatus';
import { UnmeasuredItem } from './UnmeasuredItem';

/** The system's own page for the app may lack the Health switches, so the way there is spelled out. */
export function HealthSettingsLink() {
  const { system } = useStores();
  return (
    <>
      <Hint>{healthSettingsPath(system.appName)}</Hint>
      <Button kind="tinted" label={t('Open system settings')} onPress={() => system.openSettings()} />
    </>
  );
}

/** For a kind of data of which Health shows nothing at all. */
export const WhyMissing = () => (
  <Fold label={t('Why?')}>
    {() => (
      <>
        <Hint>{t('Your watch or app may not save it to Health, or this app may not be allowed to read it.')}</Hint>
        <HealthSettingsLink />
      </>
    )}
  </Fold>
);

const NoDistances = observer(function NoDistances() {
  const { sync, runs } = useStores();
  return (
    <>
      <Hero icon="bars" title={t('No run has a distance')}>
        {t('Health shows running workouts, but none with a distance, so there is nothing to count.')}
      </Hero>
      <Card>
        <GrowingRows items={runs.unmeasured} first={5} more={20}>
          {(recording) => <UnmeasuredItem key={recording.id} recording={recording} />}
        </GrowingRows>
      </Card>
      {sync.hiddenKinds.includes('distance') && (
        <Card title={t('Is Walking + Running Distance allowed?')}>
          <HealthSettingsLink />
        </Card>
      )}
    </>
  );
});

/** Health does not tell denied access from an empty store, so one state speaks of both. */
export const NoRuns = observer(function NoRuns() {
  const { sync, runs, recordings } = useStores();
  if (sync.failure) return <SyncFailureNotice />;
  if ((sync.finishedCount === 0 && !recordings.isHidden) || (sync.isSyncing && sync.runsRead > 0))
    return <SyncProgress />;
  if (runs.unmeasured.length > 0) return <NoDistances />;
  return (
    <>
      <Hero icon="lock" title={t('No runs to show')}>
        {t('No runs readable. Allow access in the system Settings under Health.')}
      </Hero>
      <Card>
        <HealthSettingsLink />
      </Card>
      <Card title={t('Or, if access is allowed')}>
        <Text variant="callout">
          {t('No runs in the health store yet. Runs from your watch or other apps appear here once saved.')}
        </Text>
      </Card>
    </>
  );
});
