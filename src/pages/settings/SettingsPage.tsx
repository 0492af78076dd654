import { observer } from 'mobx-react';
import { Button } from '../../components/controls/Button';
import { ListRow } from '../../components/controls/ListRow';
import { WheelPicker } from '../../components/controls/WheelPicker';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { Caption, Hint } from '../../components/text/messages';
import { DISCLAIMER } from '../../modules/format/messages';
import { useStores } from '../../stores/useStores';
import { useStack } from '../navigation';
import { PurchaseStatus, RestoreButton, usePurchaseWatch } from '../unlock/PurchaseStatus';
import { NotificationsCard } from './NotificationsCard';
import { ResyncCard } from './ResyncCard';
import { ZoneSettingsCard } from './ZoneSettingsCard';

const UNITS = [
  { value: 'km', label: 'Kilometres' },
  { value: 'mi', label: 'Miles' },
] as const;

export const SettingsPage = observer(function SettingsPage() {
  const { runs, settings, system, unlock, notices } = useStores();
  const stack = useStack();
  usePurchaseWatch();
  return (
    <Screen bare="bottom">
      <Card title="Units">
        <WheelPicker
          label="Units"
          options={UNITS}
          value={settings.units}
          onChange={(units) => notices.ifFailed(settings.setUnits(units))}
        />
      </Card>
      <ZoneSettingsCard />
      <NotificationsCard />
      <Card title="Full history">
        <Hint>
          {unlock.unlocked ? 'All your runs are unlocked.' : `Your latest ${runs.freeRuns} runs are analysed for free.`}
        </Hint>
        {!unlock.unlocked && <Button kind="tinted" label="Unlock all runs" onPress={() => stack.navigate('Unlock')} />}
        <RestoreButton />
        <PurchaseStatus />
      </Card>
      <ResyncCard />
      <Card>
        <ListRow title="Privacy policy" onPress={() => stack.navigate('Privacy')} />
      </Card>
      <Caption align="center">{`${DISCLAIMER}\n\n${system.appName} ${system.appVersion}`}</Caption>
    </Screen>
  );
});
