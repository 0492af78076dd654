import { observer } from 'mobx-react';
import { Card } from '../../components/layout/Card';
import { Headline } from '../../components/text/Figure';
import { Caption, Hint } from '../../components/text/messages';
import { fitnessHeadline, formatFitnessSources, formatNoFitness } from '../../modules/format/fitness';
import { METRICS } from '../../modules/format/metrics';
import { useStores } from '../../stores/useStores';
import { SoFar } from '../parts/PassStatus';
import { RunTrendChart } from '../parts/Trends';

export const FitnessCard = observer(function FitnessCard() {
  const stores = useStores();
  const { range, firstDay } = stores.paceHeart.trends;
  const coverage = stores.coverage.since(firstDay);
  const fitness = stores.fitness.of(range);
  const hasWider = !fitness?.verdict && Boolean(stores.fitness.of('all')?.verdict);
  const { name, meaning } = METRICS.fitness;
  return (
    <Card title={name} info={meaning} aside={fitness && <SoFar />}>
      {fitness ? (
        <>
          <Headline tone="fitness" {...fitnessHeadline(fitness, stores.settings.units, hasWider)} />
          <RunTrendChart metric="fitness" trend={fitness.trend} />
          <Caption>{formatFitnessSources(fitness, coverage)}</Caption>
        </>
      ) : (
        <Hint>{formatNoFitness(range, coverage)}</Hint>
      )}
    </Card>
  );
});
