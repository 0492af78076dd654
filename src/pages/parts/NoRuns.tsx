import { observer } from 'mobx-react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Hero } from '../../components/Hero';
import { Hint } from '../../components/messages';
import { Text } from '../../components/Text';
import { useStores } from '../../stores/useStores';
import { SyncFailureNotice, SyncProgress } from './SyncStatus';

/** Health does not tell denied access from an empty store, so one state speaks of both. */
export const NoRuns = observer(function NoRuns() {
  const { sync, system } = useStores();
  if (sync.failure) return <SyncFailureNotice />;
  if (sync.finishedCount === 0 || (sync.isSyncing && sync.runsRead > 0)) return <SyncProgress />;
  return (
    <>
      <Hero icon="bars" title="No runs to show">
        No runs in the health store yet. Runs from your watch or other apps appear here once saved.
      </Hero>
      <Card title="Expected to see runs?">
        <Text variant="callout">No runs readable. Allow access in the system Settings under Health.</Text>
        <Hint>
          {`In Settings, go to Privacy & Security, then Health, then ${system.appName}, and turn on all categories.`}
        </Hint>
        <Button label="Open system settings" onPress={() => system.openSettings()} />
      </Card>
    </>
  );
});
