import { observer } from 'mobx-react';
import { Button } from '../../components/controls/Button';
import { Toggle } from '../../components/controls/Toggle';
import { Card } from '../../components/layout/Card';
import { Hint, Status } from '../../components/text/messages';
import { t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';

export const NotificationsCard = observer(function NotificationsCard() {
  const { notifications, notices, system } = useStores();
  return (
    <Card title={t('Notifications')}>
      <Toggle
        label={t('New personal bests')}
        isOn={notifications.isOn}
        onChange={(isOn) => void notices.ifFailed(notifications.setOn(isOn))}
      />
      {notifications.isBlocked ? (
        <>
          <Status tone="error">{t('Blocked in system settings')}</Status>
          <Button kind="tinted" label={t('Open system settings')} onPress={() => system.openSettings()} />
        </>
      ) : (
        <Hint>
          {notifications.isOn
            ? t('You’ll hear of it by the time you next open the app.')
            : t('Turn on to be told when a new run sets a best.')}
        </Hint>
      )}
    </Card>
  );
});
