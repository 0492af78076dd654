import { observer } from 'mobx-react';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { SavingField } from '../../components/controls/SavingField';
import { DeleteButton } from '../../components/feedback/Dialog';
import { Card } from '../../components/layout/Card';
import { GrowingRows } from '../../components/layout/GrowingRows';
import { Screen } from '../../components/layout/Screen';
import { OUTLINE_HEIGHT } from '../../components/runs/outlineDrawing';
import { TrackOutline } from '../../components/runs/TrackOutline';
import { FigureGrid } from '../../components/text/Figure';
import { Text } from '../../components/text/Text';
import type { Outline } from '../../interfaces/details';
import type { Route } from '../../interfaces/routes';
import type { Run } from '../../interfaces/run';
import type { Units } from '../../interfaces/settings';
import { covered } from '../../modules/format/coverage';
import { formatDate } from '../../modules/format/dates';
import { clockMeasure, distanceMeasure, measure } from '../../modules/format/measures';
import { METRICS } from '../../modules/format/metrics';
import { useStores } from '../../stores/useStores';
import { useClosesWhenGone, type PageProps } from '../navigation';
import { RunItem } from '../parts/RunItem';
import { RunTrendChart } from '../parts/Trends';

function RouteOutline({ run, units }: { run: Run; units: Units }) {
  const { routes } = useStores();
  const [outline, setOutline] = useState<Outline | null>(null);
  useEffect(() => void routes.outlineOf(run).then(setOutline), [routes, run]);
  return outline ? <TrackOutline outline={outline} units={units} /> : <View style={{ height: OUTLINE_HEIGHT }} />;
}

const PaceOnRoute = observer(function PaceOnRoute({ route }: { route: Route }) {
  const trend = useStores().routes.paceTrendOf(route);
  return (
    trend && (
      <Card title="Pace on this route" info={METRICS.pace.meaning}>
        <RunTrendChart metric="pace" trend={trend} />
      </Card>
    )
  );
});

export const RouteDetailPage = observer(function RouteDetailPage({
  route: { params },
  navigation,
}: PageProps<'RouteDetail'>) {
  const { routes, settings, coverage, notices } = useStores();
  const { units } = settings;
  const route = routes.find(params.number);
  useClosesWhenGone(
    !route,
    routes.exists(params.number) ? 'None of that route’s runs can be shown any more.' : 'The route was deleted.',
  );
  if (!route) return null;
  const { number, name, runs, ranked, medianSec, shape } = route;
  return (
    <Screen bare="bottom">
      <Text variant="title" role="heading">
        {name}
      </Text>
      <Card>
        <FigureGrid
          figures={[
            { label: 'Distance', measure: distanceMeasure(route.lengthM, units), tone: 'distance' },
            { label: covered('Runs', coverage.whole), measure: measure(runs.length) },
            ranked.length > 0 && {
              label: covered('Best time', coverage.whole),
              measure: clockMeasure(ranked[0].durationSec),
              tone: 'best',
              note: formatDate(ranked[0].day),
            },
            medianSec !== null && { label: covered('Typical time', coverage.whole), measure: clockMeasure(medianSec) },
          ]}
        />
        {shape && <RouteOutline run={shape.run} units={units} />}
      </Card>
      <PaceOnRoute route={route} />
      <Card>
        <SavingField key={number} label="Name" saved={name} onSave={(text) => routes.rename(number, text)} />
        {routes.list.length > 1 && (
          <Button kind="tinted" label="Merge with…" onPress={() => navigation.navigate('MergeRoute', { number })} />
        )}
        <DeleteButton
          label="Delete route"
          title={`Delete “${name}”?`}
          message="Its runs stay, without a route. This can’t be undone."
          onDelete={() => void notices.ifFailed(routes.delete(number))}
        />
      </Card>
      <Card title="Runs on this route">
        <GrowingRows items={runs} first={4} more={30} noun="run">
          {(run) => <RunItem key={run.id} run={run} />}
        </GrowingRows>
      </Card>
    </Screen>
  );
});
