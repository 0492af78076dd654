import { observer } from 'mobx-react';
import { Button, TextButton } from '../../components/controls/Button';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/flex';
import { Hint } from '../../components/text/messages';
import { useStores } from '../../stores/useStores';

/** Shown until it is answered, here or by the switch in Settings. */
export const NotifyOffer = observer(function NotifyOffer() {
  const { notifications, notices } = useStores();
  if (!notifications.isWorthOffering) return null;
  async function answer(isOn: boolean) {
    await notices.ifFailed(notifications.setOn(isOn));
    if (notifications.isBlocked)
      notices.show('Notifications are blocked in system settings.', () => notifications.isBlocked);
  }
  return (
    <Card title="Hear of a new best?">
      <Hint>The app can tell you when it finds one in a new run.</Hint>
      <Row $gap="xl" $wrap>
        <Button kind="tinted" label="Notify me" onPress={() => void answer(true)} />
        <TextButton label="No thanks" onPress={() => void answer(false)} />
      </Row>
    </Card>
  );
});
