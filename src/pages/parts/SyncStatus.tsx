import { observer } from 'mobx-react';
import { Notice } from '../../components/feedback/Notice';
import { Progress } from '../../components/feedback/Progress';
import { formatCount } from '../../modules/format/measures';
import { FAILURE_MESSAGES } from '../../modules/format/messages';
import { useStores } from '../../stores/useStores';

export const SyncProgress = observer(function SyncProgress() {
  const { runsRead } = useStores().sync;
  return (
    <Progress label={runsRead > 0 ? `Reading Health: ${formatCount(runsRead, 'run')} so far` : 'Reading Health…'} />
  );
});

export const SyncFailureNotice = observer(function SyncFailureNotice() {
  const { sync, pipeline } = useStores();
  if (!sync.failure) return null;
  const message = `The sync failed, so runs may be missing. ${FAILURE_MESSAGES[sync.failure]}`;
  return <Notice message={message} busy={sync.isSyncing} onPress={() => void pipeline.retry()} />;
});
