import { observer } from 'mobx-react';
import { ListRow } from '../../components/controls/ListRow';
import { Notice } from '../../components/feedback/Notice';
import { Progress } from '../../components/feedback/Progress';
import { Card } from '../../components/layout/Card';
import { Rows } from '../../components/layout/Rows';
import { Caption } from '../../components/text/messages';
import { formatDate } from '../../modules/format/dates';
import { formatCount, formatNumber } from '../../modules/format/measures';
import { FAILURE_MESSAGES } from '../../modules/format/messages';
import { useStores } from '../../stores/useStores';
import { useOpenRun } from '../navigation';

const GivenUp = observer(function GivenUp() {
  const { givenUp } = useStores().summaries;
  const openRun = useOpenRun();
  const [latest] = givenUp;
  if (!latest) return null;
  return (
    <Card>
      <Rows>
        <ListRow
          title={`Health couldn’t give all of ${formatCount(givenUp.length, 'run')}`}
          note={`Open the run of ${formatDate(latest.day)} to try again`}
          onPress={() => openRun(latest)}
        />
      </Rows>
    </Card>
  );
});

/** How far the pass has got, or why it has stopped. */
export const PassStatus = observer(function PassStatus() {
  const { summaries, sync, pipeline } = useStores();
  const { progress, failure } = summaries;
  if (progress) {
    const label = `Analysed so far: ${formatNumber(progress.done)} of ${formatCount(progress.total, 'run')}`;
    return (
      <Card>
        <Progress label={label} share={progress.done / progress.total} />
      </Card>
    );
  }
  // A failed sync has its own notice above.
  if (!failure || sync.failure) return <GivenUp />;
  return (
    <Notice
      message={`Some runs couldn’t be analysed. ${FAILURE_MESSAGES[failure]}`}
      onPress={() => void pipeline.sync()}
    />
  );
});

/** Marks figures that the pass may still change. */
export const SoFar = observer(function SoFar() {
  return useStores().coverage.whole.isSoFar && <Caption>so far</Caption>;
});
