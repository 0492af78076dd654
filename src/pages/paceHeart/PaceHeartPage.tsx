import { observer } from 'mobx-react';
import { Segmented } from '../../components/controls/Segmented';
import { Card } from '../../components/layout/Card';
import { Hint } from '../../components/text/messages';
import { analysed } from '../../modules/format/coverage';
import { useStores } from '../../stores/useStores';
import { PassStatus } from '../parts/PassStatus';
import { RunsScreen } from '../parts/RunsScreen';
import { EmptyMetrics, RangePicker, TrendCard } from '../parts/Trends';
import { FitnessCard } from './FitnessCard';
import { ZonesCard } from './ZonesCard';

const PACE_VIEWS = { raw: 'Raw', adjusted: 'Length-adjusted' };

const PaceCard = observer(function PaceCard() {
  const { paceHeart, coverage } = useStores();
  if (!paceHeart.trends.latestOf('pace')) {
    return (
      <Card title="Pace">
        <Hint>{`No ${analysed('run', coverage.ofWorkouts)} has a pace that a runner could hold. Check their distances and times in Health.`}</Hint>
      </Card>
    );
  }
  return (
    <TrendCard trends={paceHeart.trends} metric={paceHeart.view === 'raw' ? 'pace' : 'adjustedPace'} title="Pace">
      <Segmented
        label="Kind of pace"
        options={PACE_VIEWS}
        value={paceHeart.view}
        onChange={(view) => paceHeart.setView(view)}
      />
    </TrendCard>
  );
});

const HeartCards = observer(function HeartCards() {
  const { paceHeart, sync } = useStores();
  const { trends, absent } = paceHeart;
  return (
    <>
      <TrendCard trends={trends} metric="heartRate" />
      <EmptyMetrics absent={absent}>
        {absent.has('none') && sync.hiddenKinds.includes('heartRate') && (
          <Hint>Run with a watch or strap, and allow Heart Rate for this app in Health.</Hint>
        )}
      </EmptyMetrics>
    </>
  );
});

export function PaceHeartPage() {
  return (
    <RunsScreen title="Pace & Heart">
      <RangePicker trends={useStores().paceHeart.trends} />
      <PassStatus />
      <FitnessCard />
      <PaceCard />
      <HeartCards />
      <ZonesCard />
    </RunsScreen>
  );
}
