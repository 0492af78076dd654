import { observer } from 'mobx-react';
import { Button, IconButton, QuietLink } from '../../components/controls/Button';
import { ListRow } from '../../components/controls/ListRow';
import { Card } from '../../components/layout/Card';
import { Column, Fill, Row } from '../../components/layout/flex';
import { Fold } from '../../components/layout/Fold';
import { Rows } from '../../components/layout/Rows';
import type { BestRow } from '../../interfaces/bests';
import type { Run } from '../../interfaces/run';
import {
  distanceTitle,
  formatNoBest,
  formatSharedSource,
  sharedSource,
  untimedMeasure,
} from '../../modules/format/bests';
import { soFar } from '../../modules/format/coverage';
import { formatDate } from '../../modules/format/dates';
import { formatClock, formatRuns } from '../../modules/format/measures';
import { t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';
import { useOpenRun, useStack } from '../navigation';
import { RunItem } from '../parts/RunItem';
import { EffortItem } from './EffortItem';

const method = () =>
  t(
    'Your fastest stretch of each distance, anywhere in a run. The clock runs through stops, and GPS jumps don’t count.',
  );

const BestItem = observer(function BestItem({ row: { distance, best, outdoor, untimed } }: { row: BestRow }) {
  const {
    settings: { units },
    coverage,
    bests,
  } = useStores();
  const stack = useStack();
  const openRun = useOpenRun();
  const title = distanceTitle(distance);
  const hasBest = typeof best !== 'string';
  const beneath = (label: string, run: Run) => <QuietLink label={label} onPress={() => openRun(run)} />;
  return (
    <Column $gap="xs">
      <Row $gap="xs">
        <Fill>
          {untimed ? (
            <ListRow
              caption={title}
              title={untimedMeasure(untimed, units)}
              note={untimed.isIndoor ? t('Treadmill') : undefined}
              values={[formatDate(untimed.day)]}
              hidesChevron={hasBest}
              onPress={() => openRun(untimed)}
            />
          ) : hasBest ? (
            <EffortItem effort={best} saidOnce={sharedSource(bests.held)} caption={title} tone="best" hidesChevron />
          ) : (
            <ListRow title={title} tone="secondary" values={[formatNoBest(best, coverage.whole)]} />
          )}
        </Fill>
        {hasBest && (
          <IconButton
            icon="list"
            tone="secondary"
            label={t('Top ten: {title}', { title })}
            onPress={() => stack.navigate('Distance', { distance })}
          />
        )}
      </Row>
      {untimed && hasBest && beneath(t('Fastest timed: {time}', { time: formatClock(best.durationSec) }), best.run)}
      {outdoor && beneath(t('Outdoors: {time}', { time: formatClock(outdoor.durationSec) }), outdoor.run)}
    </Column>
  );
});

const LeftOut = observer(function LeftOut() {
  const { bests, corrections, notices } = useStores();
  const leftOut = bests.withStanding('leftOut');
  if (leftOut.length === 0) return null;
  return (
    <Fold label={t('{runs} left out of bests', { runs: formatRuns(leftOut.length) })}>
      {() =>
        leftOut.map((run) => (
          <Column key={run.id}>
            <RunItem run={run} />
            <Button
              kind="tinted"
              label={t('Include it again')}
              onPress={() => void notices.ifFailed(corrections.mark(run, 'leftOut', false))}
            />
          </Column>
        ))
      }
    </Fold>
  );
});

const Doubtful = observer(function Doubtful() {
  const doubtful = useStores().bests.withStanding('doubtful');
  if (doubtful.length === 0) return null;
  return (
    <Fold
      label={t('{count, plural, one {# run looks too fast to set a best} other {# runs look too fast to set a best}}', {
        count: doubtful.length,
      })}
    >
      {() => doubtful.map((run) => <RunItem key={run.id} run={run} />)}
    </Fold>
  );
});

export const BestsCard = observer(function BestsCard() {
  const { bests, coverage } = useStores();
  return (
    <Card title={soFar(t('Bests'), coverage.whole)} line={formatSharedSource(bests.held)} info={method()}>
      <Rows>
        {bests.rows.map((row) => (
          <BestItem key={row.distance} row={row} />
        ))}
      </Rows>
      <LeftOut />
      <Doubtful />
    </Card>
  );
});
