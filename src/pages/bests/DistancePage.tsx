import { observer } from 'mobx-react';
import { Card } from '../../components/layout/Card';
import { Rows } from '../../components/layout/Rows';
import { Screen } from '../../components/layout/Screen';
import { Headline } from '../../components/text/Figure';
import { DISTANCE_NAMES, ordinal } from '../../modules/format/bests';
import { formatDate } from '../../modules/format/dates';
import { clockMeasure, formatClock } from '../../modules/format/measures';
import { METRICS } from '../../modules/format/metrics';
import { useStores } from '../../stores/useStores';
import { useClosesWhenGone, type PageProps } from '../navigation';
import { SoFar } from '../parts/PassStatus';
import { LimitBanner } from '../parts/RunsScreen';
import { RunTrendChart } from '../parts/Trends';
import { EffortItem } from './EffortItem';

export const DistancePage = observer(function DistancePage({ route }: PageProps<'Distance'>) {
  const { bests } = useStores();
  const { distance } = route.params;
  const top = bests.topOf(distance);
  const progression = bests.progressionOf(distance);
  useClosesWhenGone(top.length === 0, `No run counts for the ${DISTANCE_NAMES[distance]} any more.`);
  if (!progression) return null;
  const [first] = progression.points;
  const gainSec = Math.round(first.value) - Math.round(top[0].durationSec);
  const note =
    gainSec > 0
      ? `${formatClock(gainSec)} faster than your first, on ${formatDate(first.day)}`
      : 'Your first is still your best';
  return (
    <Screen bare="bottom">
      <LimitBanner />
      <Card title="Best over time" info={METRICS.time.meaning} aside={<SoFar />}>
        <Headline tone="best" measure={clockMeasure(top[0].durationSec)} note={note} />
        <RunTrendChart metric="time" trend={progression} />
      </Card>
      <Card title="Top ten">
        <Rows>
          {top.map((effort, index) => (
            <EffortItem
              key={effort.run.id}
              effort={effort}
              caption={ordinal(index + 1)}
              tone={index === 0 ? 'best' : undefined}
            />
          ))}
        </Rows>
      </Card>
      <Card title="Best of each year">
        <Rows>
          {bests.yearlyOf(distance).map((effort) => (
            <EffortItem key={effort.run.id} effort={effort} caption={effort.run.day.slice(0, 4)} />
          ))}
        </Rows>
      </Card>
    </Screen>
  );
});
