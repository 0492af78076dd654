import { observer } from 'mobx-react';
import { Card } from '../../components/layout/Card';
import { Headline } from '../../components/text/Figure';
import { Hint } from '../../components/text/messages';
import { fitnessHeadline, formatNoFitness } from '../../modules/format/fitness';
import { METRICS } from '../../modules/format/metrics';
import { useStores } from '../../stores/useStores';
import { SoFar } from '../parts/PassStatus';
import { RunTrendChart } from '../parts/Trends';

export const FitnessCard = observer(function FitnessCard() {
  const stores = useStores();
  const { range, firstDay } = stores.paceHeart.trends;
  const coverage = stores.coverage.since(firstDay);
  const fitness = stores.fitness.of(range);
  const hasHeartRate = stores.paceHeart.trends.latestOf('heartRate') !== null;
  const { name, meaning } = METRICS.fitness;
  return (
    <Card title={name()} info={meaning()} aside={fitness && <SoFar />}>
      {fitness ? (
        <>
          <Headline
            tone="fitness"
            variant="title"
            {...fitnessHeadline(fitness, stores.settings.units, coverage, stores.calendar.today)}
          />
          <RunTrendChart metric="fitness" trend={fitness.trend} />
        </>
      ) : (
        <Hint>{formatNoFitness(coverage, hasHeartRate)}</Hint>
      )}
    </Card>
  );
});
