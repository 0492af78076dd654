import { observer } from 'mobx-react';
import { Notice } from '../../components/feedback/Notice';
import { ENTRIES_BEHIND, ENTRIES_UNREADABLE, formatLoss } from '../../modules/format/entries';
import { useStores } from '../../stores/useStores';

/** What has gone wrong with the runner's own entries. */
export const EntriesNotice = observer(function EntriesNotice() {
  const { entries, notices, pipeline, sync } = useStores();
  const retry = () => void pipeline.retry();
  if (entries.isUnreadable) return <Notice message={ENTRIES_UNREADABLE} onPress={retry} />;
  // Failing storage fails the sync too, which then has its own notice.
  if (entries.isBehind && sync.failure !== 'storage') return <Notice message={ENTRIES_BEHIND} onPress={retry} />;
  if (!entries.loss) return null;
  return (
    <Notice
      message={formatLoss(entries.loss)}
      label="OK"
      onPress={() => void notices.ifFailed(entries.acknowledgeLoss())}
    />
  );
});
