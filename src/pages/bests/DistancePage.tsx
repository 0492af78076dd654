import { observer } from 'mobx-react';
import { Card } from '../../components/layout/Card';
import { Rows } from '../../components/layout/Rows';
import { Screen } from '../../components/layout/Screen';
import { Headline } from '../../components/text/Figure';
import { Hint } from '../../components/text/messages';
import { formatNoBest, formatProgress, formatSharedSource, ordinal, sharedSource } from '../../modules/format/bests';
import { soFar } from '../../modules/format/coverage';
import { clockMeasure } from '../../modules/format/measures';
import { METRICS } from '../../modules/format/metrics';
import { t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';
import { type PageProps } from '../navigation';
import { LimitBanner } from '../parts/RunsScreen';
import { RunTrendChart } from '../parts/Trends';
import { EffortItem } from './EffortItem';

export const DistancePage = observer(function DistancePage({ route }: PageProps<'Distance'>) {
  const { bests, coverage } = useStores();
  const { whole } = coverage;
  const { distance } = route.params;
  const top = bests.topOf(distance);
  const progression = bests.progressionOf(distance);
  if (!progression) {
    const best = bests.rows.find((row) => row.distance === distance)?.best;
    return (
      <Screen bare="bottom">
        <LimitBanner />
        <Card>{typeof best === 'string' && <Hint>{formatNoBest(best, whole)}</Hint>}</Card>
      </Screen>
    );
  }
  const yearly = bests.yearlyOf(distance);
  const hasMedal = bests.heldBy(top[0].run).includes(distance);
  const note = hasMedal ? formatProgress(progression, top.length, whole) : t('You averaged faster in a longer run.');
  return (
    <Screen bare="bottom">
      <LimitBanner />
      <Card title={soFar(hasMedal ? t('Best') : t('Fastest timed'), whole)} info={METRICS.time.meaning()}>
        <Headline tone={hasMedal ? 'best' : undefined} measure={clockMeasure(top[0].durationSec)} note={note} />
        <RunTrendChart metric="time" trend={progression} />
      </Card>
      <Card title={soFar(t('Top ten'), whole)} line={formatSharedSource(top)}>
        <Rows>
          {top.map((effort, index) => (
            <EffortItem
              key={effort.run.id}
              effort={effort}
              saidOnce={sharedSource(top)}
              caption={ordinal(index + 1)}
              tone={index === 0 && hasMedal ? 'best' : undefined}
            />
          ))}
        </Rows>
      </Card>
      {whole.latestRuns === null && (
        <Card title={soFar(t('Best of each year'), whole)} line={formatSharedSource(yearly)}>
          <Rows>
            {yearly.map((effort) => (
              <EffortItem
                key={effort.run.id}
                effort={effort}
                saidOnce={sharedSource(yearly)}
                caption={effort.run.day.slice(0, 4)}
              />
            ))}
          </Rows>
        </Card>
      )}
    </Screen>
  );
});
