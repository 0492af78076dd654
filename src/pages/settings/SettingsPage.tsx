import { observer } from 'mobx-react';
import { Button } from '../../components/controls/Button';
import { ListRow } from '../../components/controls/ListRow';
import { WheelPicker } from '../../components/controls/WheelPicker';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { Caption, Hint } from '../../components/text/messages';
import { disclaimer } from '../../modules/format/messages';
import { t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';
import { useStack } from '../navigation';
import { PurchaseStatus, RestoreButton, usePurchaseWatch } from '../unlock/PurchaseStatus';
import { NotificationsCard } from './NotificationsCard';
import { ResyncCard } from './ResyncCard';
import { ZoneSettingsCard } from './ZoneSettingsCard';

const units = () =>
  [
    { value: 'km', label: t('Kilometres') },
    { value: 'mi', label: t('Miles') },
  ] as const;

export const SettingsPage = observer(function SettingsPage() {
  const { runs, settings, system, unlock, notices } = useStores();
  const stack = useStack();
  usePurchaseWatch();
  return (
    <Screen bare="bottom">
      <Card title={t('Units')}>
        <WheelPicker
          label={t('Units')}
          options={units()}
          value={settings.units}
          onChange={(units) => notices.ifFailed(settings.setUnits(units))}
        />
      </Card>
      <ZoneSettingsCard />
      <NotificationsCard />
      <Card title={t('Full history')}>
        <Hint>
          {unlock.unlocked
            ? t('All your runs are unlocked.')
            : t('Your latest {latest} runs are free.', { latest: runs.freeRuns })}
        </Hint>
        {!unlock.unlocked && (
          <Button kind="tinted" label={t('Unlock all runs')} onPress={() => stack.navigate('Unlock')} />
        )}
        <RestoreButton />
        <PurchaseStatus />
      </Card>
      <ResyncCard />
      <Card>
        <ListRow title={t('Privacy policy')} onPress={() => stack.navigate('Privacy')} />
      </Card>
      <Caption align="center">{`${disclaimer()}\n\n${system.appName} ${system.appVersion}`}</Caption>
    </Screen>
  );
});
