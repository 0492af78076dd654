import { observer } from 'mobx-react';
import { Notice } from '../../components/feedback/Notice';
import { Progress } from '../../components/feedback/Progress';
import { Card } from '../../components/layout/Card';
import { Caption } from '../../components/text/messages';
import { formatRuns } from '../../modules/format/measures';
import { formatFailure } from '../../modules/format/messages';
import { sentences, t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';

/** How far the pass has got, or why it has stopped. */
export const PassStatus = observer(function PassStatus() {
  const { summaries, coverage, sync, pipeline } = useStores();
  const { progress } = summaries;
  const { failure } = coverage;
  if (progress) {
    const label = t('Analysed so far: {done, number} of {runs}', {
      done: progress.done,
      runs: formatRuns(progress.total),
    });
    return (
      <Card>
        <Progress label={label} share={progress.done / progress.total} />
      </Card>
    );
  }
  // A failed sync has its own notice above.
  if (!failure || sync.failure) return null;
  return (
    <Notice
      message={sentences(t('Some runs couldn’t be analysed.'), formatFailure(failure))}
      onPress={() => void pipeline.retry()}
    />
  );
});

/** Marks figures that the pass may still change. */
export const SoFar = observer(function SoFar() {
  return useStores().coverage.whole.isSoFar && <Caption>{t('so far')}</Caption>;
});
