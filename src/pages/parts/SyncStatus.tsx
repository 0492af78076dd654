import { observer } from 'mobx-react';
import { Notice } from '../../components/feedback/Notice';
import { Progress } from '../../components/feedback/Progress';
import { formatRuns } from '../../modules/format/measures';
import { formatFailure } from '../../modules/format/messages';
import { sentences, t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';

export const SyncProgress = observer(function SyncProgress() {
  const { runsRead } = useStores().sync;
  return (
    <Progress
      label={runsRead > 0 ? t('Reading Health: {runs} so far', { runs: formatRuns(runsRead) }) : t('Reading Health…')}
    />
  );
});

export const SyncFailureNotice = observer(function SyncFailureNotice() {
  const { sync, pipeline } = useStores();
  if (!sync.failure) return null;
  const message = sentences(t('The sync failed, so runs may be missing.'), formatFailure(sync.failure));
  return <Notice message={message} busy={sync.isSyncing} onPress={() => void pipeline.retry()} />;
});
