import { observer } from 'mobx-react';
import { Notice } from '../../components/feedback/Notice';
import { ENTRIES_UNREADABLE, formatLoss } from '../../modules/format/entries';
import { useStores } from '../../stores/useStores';

/** What has gone wrong with the runner's own entries. */
export const EntriesNotice = observer(function EntriesNotice() {
  const { entries, notices } = useStores();
  if (entries.isUnreadable) return <Notice message={ENTRIES_UNREADABLE} onPress={() => void entries.load()} />;
  if (!entries.loss) return null;
  return (
    <Notice
      message={formatLoss(entries.loss)}
      label="OK"
      onPress={() => void notices.ifFailed(entries.acknowledgeLoss())}
    />
  );
});
