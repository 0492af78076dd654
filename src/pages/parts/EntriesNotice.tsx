import { observer } from 'mobx-react';
import { Notice } from '../../components/feedback/Notice';
import { entriesBehind, entriesUnreadable, formatLoss } from '../../modules/format/entries';
import { t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';

/** What has gone wrong with the runner's own entries. */
export const EntriesNotice = observer(function EntriesNotice() {
  const { entries, notices, pipeline, sync } = useStores();
  const retry = () => void pipeline.retry();
  if (entries.isUnreadable) return <Notice message={entriesUnreadable()} onPress={retry} />;
  // Failing storage fails the sync too, which then has its own notice.
  if (entries.isBehind && sync.failure !== 'storage') return <Notice message={entriesBehind()} onPress={retry} />;
  if (!entries.loss) return null;
  return (
    <Notice
      message={formatLoss(entries.loss)}
      label={t('OK')}
      onPress={() => void notices.ifFailed(entries.acknowledgeLoss())}
    />
  );
});
