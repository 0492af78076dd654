import { observer } from 'mobx-react';
import { useState } from 'react';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { MaxHrForm } from '../components/MaxHrForm';
import { Screen } from '../components/Screen';
import { Hint, Status } from '../components/messages';
import { Text } from '../components/Text';
import { UnitsPicker } from '../components/UnitsPicker';
import type { Units } from '../interfaces/settings';
import { formatCount } from '../modules/format/measures';
import { DISCLAIMER, FAILURE_MESSAGES } from '../modules/format/messages';
import { useStores } from '../stores/useStores';
import { PurchaseStatus, RestoreButton } from './parts/PurchaseStatus';
import { useStack } from './routes';

const UnitsCard = observer(function UnitsCard() {
  const { settings } = useStores();
  const [error, setError] = useState<string | null>(null);
  // Shown while it is being saved, or the wheel would spin back first.
  const [chosen, setChosen] = useState<Units | null>(null);
  async function choose(units: Units) {
    setChosen(units);
    setError(await settings.setUnits(units));
    setChosen(null);
  }
  return (
    <Card title="Units">
      <UnitsPicker units={chosen ?? settings.units} onChange={(units) => void choose(units)} />
      {error !== null && <Status tone="error">{error}</Status>}
    </Card>
  );
});

const ResyncCard = observer(function ResyncCard() {
  const { runs, sync } = useStores();
  const [state, setState] = useState<'idle' | 'busy' | 'done'>('idle');
  function resync() {
    setState('busy');
    void sync.resyncAll().then(() => setState('done'));
  }
  return (
    <Card title="Health data">
      <Hint>Reads every run from Health again. Detail that Health has since thinned out is kept.</Hint>
      <Button kind="tinted" label="Resync all" busy={state === 'busy'} onPress={resync} />
      {state === 'done' && (
        <Status tone={sync.failure ? 'error' : 'text'} align="center">
          {sync.failure
            ? `The sync failed. ${FAILURE_MESSAGES[sync.failure]}`
            : `Up to date: ${formatCount(runs.counted.length, 'run')}.`}
        </Status>
      )}
    </Card>
  );
});

export const SettingsPage = observer(function SettingsPage() {
  const { runs, settings, system, unlock } = useStores();
  const stack = useStack();
  return (
    <Screen bare="bottom">
      <UnitsCard />
      <Card title="Heart rate zones">
        <MaxHrForm maxHr={settings.maxHr} onSave={(text) => settings.setMaxHr(text)} />
      </Card>
      <Card title="Full history">
        <Hint>
          {unlock.unlocked ? 'All your runs are analysed.' : `Your latest ${runs.freeRuns} runs are analysed for free.`}
        </Hint>
        {!unlock.unlocked && <Button kind="tinted" label="Unlock all runs" onPress={() => stack.navigate('Unlock')} />}
        <RestoreButton />
        <PurchaseStatus />
      </Card>
      <ResyncCard />
      <Text variant="caption" tone="secondary" align="center">
        {`${DISCLAIMER}\n\n${system.appName} ${system.appVersion}`}
      </Text>
    </Screen>
  );
});
