import { observer } from 'mobx-react';
import { Card } from '../../components/layout/Card';
import { Headline } from '../../components/text/Figure';
import { Caption, Hint } from '../../components/text/messages';
import { formatAbsence } from '../../modules/format/coverage';
import { fitnessHeadline, formatFitnessGroup, formatNoFitness } from '../../modules/format/fitness';
import { METRICS } from '../../modules/format/metrics';
import { useStores } from '../../stores/useStores';
import { SoFar } from '../parts/PassStatus';
import { RunTrendChart } from '../parts/Trends';

export const FitnessCard = observer(function FitnessCard() {
  const stores = useStores();
  const { range, firstDay } = stores.paceHeart.trends;
  const coverage = stores.coverage.since(firstDay);
  const fitness = stores.fitness.of(range);

  const { whyNoTrends } = stores.coverage;
  const { name, meaning } = METRICS.fitness;
  return (
    <Card title={name()} info={meaning()} aside={fitness && <SoFar />}>
      {fitness ? (
        <>
          <Headline
            tone="fitness"
            variant="title"
            {...fitnessHeadline(fitness, stores.settings.units, stores.calendar.today)}
          />
          <RunTrendChart metric="fitness" trend={fitness.trend} />
          {fitness.group !== 'outdoor' && <Caption>{formatFitnessGroup(fitness.group)}</Caption>}
        </>
      ) : (
        <Hint>
          {whyNoTrends
            ? formatAbsence(whyNoTrends, coverage)
            : formatNoFitness(stores.fitness.whyNone(range), coverage)}
        </Hint>
      )}
    </Card>
  );
});
