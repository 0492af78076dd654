import { observer } from 'mobx-react';
import { Button, IconButton, TextButton } from '../../components/controls/Button';
import { ListRow } from '../../components/controls/ListRow';
import { Card } from '../../components/layout/Card';
import { Column, Fill, Row } from '../../components/layout/flex';
import { Fold } from '../../components/layout/Fold';
import { Rows } from '../../components/layout/Rows';
import type { BestStanding } from '../../interfaces/bests';
import { distanceTitle, formatUntimed, NO_BEST_MESSAGES } from '../../modules/format/bests';
import { covered } from '../../modules/format/coverage';
import { formatClock, formatCount } from '../../modules/format/measures';
import { useStores } from '../../stores/useStores';
import { useOpenRun, useStack } from '../navigation';
import { RunItem } from '../parts/RunItem';
import { EffortItem } from './EffortItem';

const METHOD =
  'Your fastest stretch of each distance, anywhere in a run. The clock runs through pauses, and leaps of the GPS do not count. An estimated time comes from the track, from minutes or from the whole run.';

const BestRow = observer(function BestRow({
  standing: { distance, best, outdoor, untimed },
}: {
  standing: BestStanding;
}) {
  const { units } = useStores().settings;
  const stack = useStack();
  const openRun = useOpenRun();
  const title = distanceTitle(distance);
  return (
    <Column>
      {typeof best === 'string' ? (
        <ListRow title={title} tone="secondary" values={[NO_BEST_MESSAGES[best]]} />
      ) : (
        <Row $gap="xs">
          <Fill>
            <EffortItem effort={best} caption={title} tone="best" hidesChevron />
          </Fill>
          <IconButton
            icon="list"
            label={`Top ten: ${title}`}
            onPress={() => stack.navigate('Distance', { distance })}
          />
        </Row>
      )}
      {outdoor && (
        <TextButton
          variant="callout"
          label={`Outdoors: ${formatClock(outdoor.durationSec)}`}
          onPress={() => openRun(outdoor.run)}
        />
      )}
      {untimed && (
        <TextButton variant="callout" label={formatUntimed(untimed, units)} onPress={() => openRun(untimed)} />
      )}
    </Column>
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
  const { bests, coverage } = useStores();
  return (
    <Card title={covered('Bests', coverage.whole)} info={METHOD}>
      <Rows>
        {bests.standings.map((standing) => (
          <BestRow key={standing.distance} standing={standing} />
        ))}
      </Rows>
      <LeftOut />
    </Card>
  );
});
