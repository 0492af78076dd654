import { observer } from 'mobx-react';
import { Segmented } from '../../components/controls/Segmented';
import { Card } from '../../components/layout/Card';
import { Hint } from '../../components/text/messages';
import { formatAbsence } from '../../modules/format/coverage';
import { formatTakeaway } from '../../modules/format/takeaways';
import { formatPaceReason } from '../../modules/format/trends';
import { sentences, t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';
import { WhyMissing } from '../parts/NoRuns';
import { PassStatus } from '../parts/PassStatus';
import { RunsScreen } from '../parts/RunsScreen';
import { EmptyMetrics, RangePicker, TrendCard } from '../parts/Trends';
import { FitnessCard } from './FitnessCard';
import { ZonesCard } from './ZonesCard';

const paceViews = () => ({ raw: t('Raw'), adjusted: t('Length-adjusted') });

const PaceCard = observer(function PaceCard() {
  const { paceHeart, takeaways, settings, calendar, coverage } = useStores();
  const { speed } = takeaways;
  const { paceReason } = paceHeart;
  const isOfMonth = speed?.kind === 'monthPace' && speed.range === paceHeart.trends.range && paceHeart.view === 'raw';
  const remark = sentences(
    paceReason && formatPaceReason(paceReason),
    isOfMonth && formatTakeaway(speed, settings.units, calendar.today),
  );
  if (!paceHeart.trends.latestOf('pace')) {
    return (
      <Card title={t('Pace')}>
        <Hint>
          {coverage.whyNoTrends
            ? formatAbsence(coverage.whyNoTrends, coverage.whole)
            : t('None of these runs has a pace that a runner could hold. Check their distances and times in Health.')}
        </Hint>
      </Card>
    );
  }
  return (
    <TrendCard
      trends={paceHeart.trends}
      metric={paceHeart.view === 'raw' ? 'pace' : 'adjustedPace'}
      title={t('Pace')}
      remark={remark}
    >
      <Segmented
        label={t('Kind of pace')}
        options={paceViews()}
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
        {absent.has('none') && sync.hiddenKinds.includes('heartRate') && <WhyMissing />}
      </EmptyMetrics>
    </>
  );
});

export function PaceHeartPage() {
  return (
    <RunsScreen title={t('Pace & Heart')}>
      <RangePicker trends={useStores().paceHeart.trends} />
      <PassStatus />
      <FitnessCard />
      <PaceCard />
      <HeartCards />
      <ZonesCard />
    </RunsScreen>
  );
}
