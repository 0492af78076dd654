import { observer } from 'mobx-react';
import { Button, IconButton } from '../../components/controls/Button';
import { ListRow } from '../../components/controls/ListRow';
import { Card } from '../../components/layout/Card';
import { Column, Fill, Row } from '../../components/layout/flex';
import { Fold } from '../../components/layout/Fold';
import { Rows } from '../../components/layout/Rows';
import type { BestDistance } from '../../interfaces/summary';
import { distanceTitle } from '../../modules/format/bests';
import { formatCount } from '../../modules/format/measures';
import { useStores } from '../../stores/useStores';
import { useStack } from '../navigation';
import { SoFar } from '../parts/PassStatus';
import { RunItem } from '../parts/RunItem';
import { EffortItem } from './EffortItem';

const METHOD =
  'Your fastest stretch of each distance, anywhere in a run. The clock runs through pauses, and leaps of the GPS do not count. An estimated time comes from the track, from minutes or from the whole run.';

const BestRow = observer(function BestRow({ distance }: { distance: BestDistance }) {
  const { bests, runs, summaries } = useStores();
  const stack = useStack();
  const [best] = bests.rankings[distance];
  const title = distanceTitle(distance);
  // A locked run may well have covered it.
  const absence = runs.isLimited ? 'Not among them' : 'Not run yet';
  if (!best)
    return <ListRow title={title} tone="secondary" values={[summaries.isComplete ? absence : 'None so far']} />;
  return (
    <Row $gap="xs">
      <Fill>
        <EffortItem effort={best} caption={title} tone="best" hidesChevron />
      </Fill>
      <IconButton icon="list" label={`Top ten: ${title}`} onPress={() => stack.navigate('Distance', { distance })} />
    </Row>
  );
});

const LeftOut = observer(function LeftOut() {
  const { bests, notices } = useStores();
  if (bests.leftOut.length === 0) return null;
  return (
    <Fold label={`${formatCount(bests.leftOut.length, 'run')} left out of bests`}>
      {() =>
        bests.leftOut.map((run) => (
          <Column key={run.id}>
            <RunItem run={run} />
            <Button
              kind="tinted"
              label="Count it again"
              onPress={() => void notices.ifFailed(bests.setLeftOut(run, false))}
            />
          </Column>
        ))
      }
    </Fold>
  );
});

export const BestsCard = observer(function BestsCard() {
  const { bests, runs } = useStores();
  return (
    <Card
      title={runs.isLimited ? `Bests of your latest ${runs.freeRuns} runs` : 'Bests'}
      info={METHOD}
      aside={<SoFar />}
    >
      <Rows>
        {bests.distances.map((distance) => (
          <BestRow key={distance} distance={distance} />
        ))}
      </Rows>
      <LeftOut />
    </Card>
  );
});
