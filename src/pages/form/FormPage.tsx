import { observer } from 'mobx-react';
import { useStores } from '../../stores/useStores';
import { PassStatus } from '../parts/PassStatus';
import { RunsScreen } from '../parts/RunsScreen';
import { RangePicker, TrendCard } from '../parts/Trends';
import { DailyCards } from './DailyCards';
import { YearCard } from './YearCard';

const RUN_METRICS = ['cadence', 'strideLength', 'groundContact', 'power'] as const;

const RunMetricCards = observer(function RunMetricCards() {
  const { form, summaries } = useStores();
  return RUN_METRICS.map((metric) => (
    <TrendCard key={metric} trends={form.trends} metric={metric} isPending={!summaries.isComplete} />
  ));
});

export function FormPage() {
  return (
    <RunsScreen title="Form">
      <RangePicker trends={useStores().form.trends} />
      <DailyCards />
      <PassStatus />
      <RunMetricCards />
      <YearCard />
    </RunsScreen>
  );
}
