import { observer } from 'mobx-react';
import { Button } from '../../components/controls/Button';
import { Toggle } from '../../components/controls/Toggle';
import { Card } from '../../components/layout/Card';
import { Hint, Status } from '../../components/text/messages';
import { useStores } from '../../stores/useStores';

export const NotificationsCard = observer(function NotificationsCard() {
  const { notifications, notices, system } = useStores();
  return (
    <Card title="Notifications">
      <Toggle
        label="New personal bests"
        isOn={notifications.isOn}
        onChange={(isOn) => void notices.ifFailed(notifications.setOn(isOn))}
      />
      {notifications.isBlocked ? (
        <>
          <Status tone="error">Blocked in system settings</Status>
          <Button kind="tinted" label="Open system settings" onPress={() => system.openSettings()} />
        </>
      ) : (
        <Hint>
          {notifications.isOn
            ? 'You hear of a new best the next time that the app opens, at the latest.'
            : 'Turn on to be told when a new run sets a best.'}
        </Hint>
      )}
    </Card>
  );
});
