import type { StackScreenProps } from '@react-navigation/stack';
import { observer } from 'mobx-react';
import { useEffect, useMemo } from 'react';
import { Card } from '../components/Card';
import { RouteOutline } from '../components/charts/RouteOutline';
import { FigureGrid, type LabelledFigure } from '../components/Figure';
import { Column } from '../components/layout';
import { Notice } from '../components/Notice';
import { Progress } from '../components/Progress';
import { Screen } from '../components/Screen';
import { SplitsTable } from '../components/SplitsTable';
import { Hint } from '../components/messages';
import { Text } from '../components/Text';
import type { FormFigures } from '../interfaces/details';
import type { Units } from '../interfaces/settings';
import { formatLongDay } from '../modules/format/dates';
import { clockMeasure, distanceMeasure, measure, paceMeasure, strideMeasure } from '../modules/format/measures';
import { FAILURE_MESSAGES, NO_SPLITS_MESSAGES } from '../modules/format/messages';
import type { RunDetailStore } from '../stores/RunDetailStore';
import { useStores } from '../stores/useStores';
import type { StackRoutes } from './routes';

function recordedFigures(
  { cadenceSpm, strideLengthM, groundContactMs, powerW }: FormFigures,
  units: Units,
): LabelledFigure[] {
  return [
    cadenceSpm !== null && { label: 'Cadence', measure: measure(cadenceSpm, 'spm') },
    strideLengthM !== null && { label: 'Stride length', measure: strideMeasure(strideLengthM, units) },
    groundContactMs !== null && { label: 'Ground contact', measure: measure(groundContactMs, 'ms') },
    powerW !== null && { label: 'Power', measure: measure(powerW, 'W') },
  ].filter((figure) => figure !== false);
}

const SplitsCard = observer(function SplitsCard({ detail, units }: { detail: RunDetailStore; units: Units }) {
  const { splits, isLoading, failure } = detail;
  if (!splits && failure) return null;
  if (!splits && isLoading) return <Progress label="Reading this run…" />;
  return (
    <Card title="Splits">
      {splits?.splits ? (
        <SplitsTable splits={splits.splits} units={units} />
      ) : (
        <Hint>
          {splits ? NO_SPLITS_MESSAGES[splits.reason] : 'No splits, because Health no longer shows this run.'}
        </Hint>
      )}
    </Card>
  );
});

export const RunDetailPage = observer(function RunDetailPage({
  route,
  navigation,
}: StackScreenProps<StackRoutes, 'RunDetail'>) {
  const stores = useStores();
  const { runId } = route.params;
  const detail = useMemo(() => stores.openRun(runId), [stores, runId]);
  const { run, avgHr, outline, form, failure } = detail;
  const { units } = stores.settings;

  // After each sync too, as samples and routes can arrive late.
  const { finishedCount } = stores.sync;
  useEffect(() => void detail.load(), [detail, finishedCount]);

  useEffect(() => {
    if (!run && navigation.isFocused()) navigation.goBack();
  }, [run, navigation]);
  if (!run) return null;

  const paceSecPerKm = stores.runs.paceOf(run);
  const formFigures = form ? recordedFigures(form, units) : [];
  return (
    <Screen bare="bottom">
      <Column>
        <Text variant="title" role="heading">
          {formatLongDay(run.day)}
        </Text>
        <Hint>{`${run.userEntered ? 'Typed into' : 'Recorded by'} ${run.sourceName}`}</Hint>
      </Column>
      <Card>
        <FigureGrid
          figures={[
            { label: 'Distance', measure: distanceMeasure(run.distanceM, units), isMain: true },
            { label: 'Duration', measure: clockMeasure(run.durationSec) },
            { label: 'Pace', measure: paceMeasure(paceSecPerKm, units) },
            { label: 'Average heart rate', measure: measure(avgHr, 'bpm') },
          ]}
        />
        {paceSecPerKm === null && (
          <Hint>No pace is shown, because nobody runs this far in this time. It may be a typing error.</Hint>
        )}
      </Card>
      {failure && (
        <Notice
          message={`This run’s details couldn’t be read. ${FAILURE_MESSAGES[failure]}`}
          onRetry={() => void detail.load()}
        />
      )}
      {outline && (
        <Card title="Route">
          <RouteOutline outline={outline} units={units} />
        </Card>
      )}
      <SplitsCard detail={detail} units={units} />
      {formFigures.length > 0 && (
        <Card title="Running form">
          <FigureGrid figures={formFigures} />
        </Card>
      )}
    </Screen>
  );
});
