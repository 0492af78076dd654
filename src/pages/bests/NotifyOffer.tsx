import { observer } from 'mobx-react';
import { Button, TextButton } from '../../components/controls/Button';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/flex';
import { t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';

/** Shown until it is answered, here or by the switch in Settings. */
export const NotifyOffer = observer(function NotifyOffer() {
  const { notifications, notices } = useStores();
  if (!notifications.isWorthOffering) return null;
  async function answer(isOn: boolean) {
    await notices.ifFailed(notifications.setOn(isOn));
    if (notifications.isBlocked) notices.show({ cause: 'notifyBlocked' }, () => notifications.isBlocked);
  }
  return (
    <Card title={t('Get notified of new bests')}>
      <Row $gap="xl" $wrap>
        <Button kind="tinted" label={t('Notify me')} onPress={() => void answer(true)} />
        <TextButton label={t('No thanks')} onPress={() => void answer(false)} />
      </Row>
    </Card>
  );
});
