import { observer } from 'mobx-react';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { TextButton } from '../../components/controls/Button';
import { ListRow } from '../../components/controls/ListRow';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/flex';
import { Rows } from '../../components/layout/Rows';
import { Screen } from '../../components/layout/Screen';
import { OUTLINE_HEIGHT } from '../../components/runs/outlineDrawing';
import { TrackOutline } from '../../components/runs/TrackOutline';
import { FigureGrid, Headline } from '../../components/text/Figure';
import { Text } from '../../components/text/Text';
import type { Outline } from '../../interfaces/details';
import type { Recording } from '../../interfaces/recording';
import type { Route } from '../../interfaces/routes';
import type { Units } from '../../interfaces/settings';
import { soFar } from '../../modules/format/coverage';
import { formatDate } from '../../modules/format/dates';
import {
  clockMeasure,
  distanceMeasure,
  formatDistance,
  measure,
  measureText,
  paceMeasure,
  runsLabel,
} from '../../modules/format/measures';
import { METRICS } from '../../modules/format/metrics';
import { formatChange, typicalMeasure } from '../../modules/format/trends';
import { t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';
import { useClosesWhenGone, useOpenRun, useStack, type PageProps } from '../navigation';
import { SoFar } from '../parts/PassStatus';
import { LimitBanner } from '../parts/RunsScreen';
import { RunTrendChart } from '../parts/Trends';
import { RouteRunsCard } from './RouteRunsCard';

function RouteOutline({ recording, units }: { recording: Recording; units: Units }) {
  const { routes } = useStores();
  const [outline, setOutline] = useState<Outline | null>(null);
  useEffect(() => void routes.outlineOf(recording).then(setOutline), [routes, recording]);
  return outline ? <TrackOutline outline={outline} units={units} /> : <View style={{ height: OUTLINE_HEIGHT }} />;
}

const PaceOnRoute = observer(function PaceOnRoute({ route }: { route: Route }) {
  const { routes, settings, calendar } = useStores();
  const trend = routes.paceTrendOf(route);
  return (
    trend && (
      <Card title={t('Pace on this route')} info={METRICS.pace.meaning()} aside={<SoFar />}>
        <Headline
          tone="pace"
          measure={typicalMeasure('pace', trend, settings.units)}
          note={formatChange('pace', trend, settings.units, calendar.today)}
        />
        <RunTrendChart metric="pace" trend={trend} />
      </Card>
    )
  );
});

const RouteFigures = observer(function RouteFigures({ route }: { route: Route }) {
  const { runs, settings, coverage } = useStores();
  const openRun = useOpenRun();
  const { units } = settings;
  const { lengthM, medianSec, shape } = route;
  const best = route.ranked.at(0);
  return (
    <Card>
      <FigureGrid
        figures={[
          lengthM !== null && { label: t('Distance'), measure: distanceMeasure(lengthM, units), tone: 'distance' },
          { label: soFar(runsLabel(route.runs.length), coverage.whole), measure: measure(route.runs.length) },
          medianSec !== null && { label: soFar(t('Typical time'), coverage.whole), measure: clockMeasure(medianSec) },
        ]}
      />
      {best && (
        <Rows>
          <ListRow
            caption={soFar(t('Best'), coverage.whole)}
            title={clockMeasure(best.durationSec)}
            tone="best"
            note={formatDistance(best.distanceM, units)}
            values={[measureText(paceMeasure(runs.paceOf(best), units)), formatDate(best.day)]}
            onPress={() => openRun(best)}
          />
        </Rows>
      )}
      {shape && <RouteOutline recording={shape.recording} units={units} />}
    </Card>
  );
});

export const RouteDetailPage = observer(function RouteDetailPage({ route: { params } }: PageProps<'RouteDetail'>) {
  const { routes } = useStores();
  const stack = useStack();
  const route = routes.find(params.number);
  useClosesWhenGone(!route, { cause: routes.exists(params.number) ? 'routeEmpty' : 'routeDeleted' });
  if (!route) return null;
  return (
    <Screen bare="bottom">
      <Row $spread>
        <Text variant="title" role="heading">
          {route.name}
        </Text>
        <TextButton label={t('Edit')} onPress={() => stack.navigate('EditRoute', { number: route.number })} />
      </Row>
      <LimitBanner />
      <RouteFigures route={route} />
      <PaceOnRoute route={route} />
      {route.runs.length > 0 && <RouteRunsCard route={route} />}
    </Screen>
  );
});
