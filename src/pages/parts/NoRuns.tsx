import { observer } from 'mobx-react';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/layout/Card';
import { Hero } from '../../components/text/Hero';
import { Hint } from '../../components/text/messages';
import { Text } from '../../components/text/Text';
import { healthSettingsPath } from '../../modules/format/messages';
import { useStores } from '../../stores/useStores';
import { SyncFailureNotice, SyncProgress } from './SyncStatus';

/** The system's own page for the app may lack the Health switches, so the way there is spelled out. */
export function HealthSettingsLink() {
  const { system } = useStores();
  return (
    <>
      <Hint>{healthSettingsPath(system.appName)}</Hint>
      <Button label="Open system settings" onPress={() => system.openSettings()} />
    </>
  );
}

const NoDistances = observer(function NoDistances() {
  const { sync } = useStores();
  return (
    <>
      <Hero icon="bars" title="No run has a distance">
        Health shows running workouts, but none with a distance, so there is nothing to count.
      </Hero>
      {sync.hiddenKinds.includes('distance') && (
        <Card title="Is Walking + Running Distance allowed?">
          <HealthSettingsLink />
        </Card>
      )}
    </>
  );
});

/** Health does not tell denied access from an empty store, so one state speaks of both. */
export const NoRuns = observer(function NoRuns() {
  const { sync, runs } = useStores();
  if (sync.failure) return <SyncFailureNotice />;
  if ((sync.finishedCount === 0 && !runs.isHidden) || (sync.isSyncing && sync.runsRead > 0)) return <SyncProgress />;
  if (runs.lackDistance) return <NoDistances />;
  return (
    <>
      <Hero icon="bars" title="No runs to show">
        No runs in the health store yet. Runs from your watch or other apps appear here once saved.
      </Hero>
      <Card title="Expected to see runs?">
        <Text variant="callout">No runs readable. Allow access in the system Settings under Health.</Text>
        <HealthSettingsLink />
      </Card>
    </>
  );
});
