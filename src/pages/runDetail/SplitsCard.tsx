import { observer } from 'mobx-react';
import { TextButton } from '../../components/controls/Button';
import { Progress } from '../../components/feedback/Progress';
import { Card } from '../../components/layout/Card';
import { Text } from '../../components/text/Text';
import { formatHalves } from '../../modules/format/sessions';
import { t } from '../../modules/format/words';
import { RunDetailStore } from '../../stores/RunDetailStore';
import { useStores } from '../../stores/useStores';
import { RunTables } from './RunTables';

export const SplitsCard = observer(function SplitsCard({ detail }: { detail: RunDetailStore }) {
  const { settings, notices } = useStores();
  const { splits, failure, halves } = detail;
  if (!splits) return !failure && <Progress label={t('Reading this run…')} />;
  return (
    <Card title={t('Splits')}>
      {halves && <Text>{formatHalves(halves, settings.units)}</Text>}
      <RunTables detail={detail} />
      {detail.isSessionDismissed && (
        <TextButton
          variant="callout"
          label={t('Show as intervals again')}
          onPress={() => void notices.ifFailed(detail.dismissSession(false))}
        />
      )}
    </Card>
  );
});
