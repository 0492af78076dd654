import { observer } from 'mobx-react';
import { t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';
import { PassStatus } from '../parts/PassStatus';
import { RunsScreen } from '../parts/RunsScreen';
import { EmptyMetrics, RangePicker, TrendCard } from '../parts/Trends';
import { DailyCards } from './DailyCards';
import { YearCard } from './YearCard';

const RUN_METRICS = ['cadence', 'strideLength', 'groundContact', 'power'] as const;

export const FormPage = observer(function FormPage() {
  const { form } = useStores();
  const daily = (
    <>
      <RangePicker trends={form.trends} />
      <DailyCards />
    </>
  );
  // A runner whose watch gives Health only totals opens on the one chart that they have.
  const hasCharts = form.hasDailyValues || RUN_METRICS.some((metric) => form.trends.latestOf(metric));
  return (
    <RunsScreen title={t('Form')} withoutRuns={form.hasDailyValues && daily}>
      {!hasCharts && <YearCard />}
      {hasCharts ? daily : <DailyCards />}
      <PassStatus />
      {RUN_METRICS.map((metric) => (
        <TrendCard key={metric} trends={form.trends} metric={metric} />
      ))}
      <EmptyMetrics absent={form.absent} />
      {hasCharts && <YearCard />}
    </RunsScreen>
  );
});
