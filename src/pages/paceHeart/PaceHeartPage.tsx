import { observer } from 'mobx-react';
import { Segmented } from '../../components/controls/Segmented';
import { useStores } from '../../stores/useStores';
import { PassStatus } from '../parts/PassStatus';
import { RunsScreen } from '../parts/RunsScreen';
import { RangePicker, TrendCard } from '../parts/Trends';
import { ZonesCard } from './ZonesCard';

const PACE_VIEWS = { raw: 'Raw', adjusted: 'Length-adjusted' };

const PaceCard = observer(function PaceCard() {
  const { paceHeart } = useStores();
  return (
    <TrendCard
      trends={paceHeart.trends}
      metric={paceHeart.view === 'raw' ? 'pace' : 'adjustedPace'}
      title="Pace"
      emptyHint="No run has a pace that a runner could hold. Check their distances and times in Health."
    >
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
  const { paceHeart, summaries } = useStores();
  const shared = { trends: paceHeart.trends, isPending: !summaries.isComplete };
  return (
    <>
      <TrendCard
        {...shared}
        metric="heartRate"
        emptyHint="Run with a watch or strap, and allow Heart Rate for this app in Health."
      />
      <TrendCard {...shared} metric="beatDistance" />
    </>
  );
});

export function PaceHeartPage() {
  return (
    <RunsScreen title="Pace & Heart">
      <RangePicker trends={useStores().paceHeart.trends} />
      <PaceCard />
      <PassStatus />
      <HeartCards />
      <ZonesCard />
    </RunsScreen>
  );
}
