import { observer } from 'mobx-react';
import { Fragment } from 'react';
import { IconButton } from '../components/Button';
import { Card } from '../components/Card';
import { MonthlyBars } from '../components/charts/MonthlyBars';
import { FigureGrid } from '../components/Figure';
import { Separator } from '../components/layout';
import { SectionHeader } from '../components/SectionHeader';
import { Text } from '../components/Text';
import { clockMeasure, distanceMeasure, measure, timeMeasure } from '../modules/format/measures';
import { useStores } from '../stores/useStores';
import { RunItem } from './parts/RunItem';
import { RunsScreen } from './parts/RunsScreen';
import { useStack } from './routes';

const LATEST_RUNS = 3;

const Summary = observer(function Summary() {
  const { overview, runs, settings } = useStores();
  const stack = useStack();
  const { totals, average, months, takeaways } = overview;
  const { units } = settings;
  if (!average) return null;
  return (
    <>
      <Card>
        <FigureGrid
          figures={[
            { label: 'Total distance', measure: distanceMeasure(totals.distanceM, units, 1), isMain: true },
            { label: 'Runs', measure: measure(totals.runs) },
            { label: 'Total time', measure: timeMeasure(totals.durationSec) },
            { label: 'Average distance', measure: distanceMeasure(average.distanceM, units) },
            { label: 'Average duration', measure: clockMeasure(average.durationSec) },
          ]}
        />
      </Card>
      <Card title="Monthly distance">
        <MonthlyBars months={months} units={units} />
      </Card>
      {takeaways.length > 0 && (
        <Card title="Takeaways">
          {takeaways.map((takeaway, index) => (
            <Fragment key={index}>
              {index > 0 && <Separator />}
              <Text variant="callout">{takeaway}</Text>
            </Fragment>
          ))}
        </Card>
      )}
      <SectionHeader title="Latest runs" link="All runs" onPress={() => stack.navigate('RunList')} />
      {runs.visible.slice(0, LATEST_RUNS).map((run) => (
        <RunItem key={run.id} run={run} />
      ))}
    </>
  );
});

export function OverviewPage() {
  const stack = useStack();
  return (
    <RunsScreen
      title="Overview"
      action={<IconButton icon="gear" label="Settings" onPress={() => stack.navigate('Settings')} />}
    >
      <Summary />
    </RunsScreen>
  );
}
