import { observer } from 'mobx-react';
import type { ReactNode } from 'react';
import { TrendChart } from '../../components/charts/TrendChart';
import { ListRow } from '../../components/controls/ListRow';
import { Segmented } from '../../components/controls/Segmented';
import { Card } from '../../components/layout/Card';
import { Rows } from '../../components/layout/Rows';
import { Headline } from '../../components/text/Figure';
import { Hint } from '../../components/text/messages';
import { Text } from '../../components/text/Text';
import { toneOf } from '../../components/theme';
import type { AbsentMetrics, Metric, Trend } from '../../interfaces/trends';
import { formatAbsence } from '../../modules/format/coverage';
import { METRICS } from '../../modules/format/metrics';
import {
  formatChange,
  formatMetricNames,
  formatNothingInRange,
  rangeNames,
  typicalMeasure,
} from '../../modules/format/trends';
import { t } from '../../modules/format/words';
import type { TrendsStore } from '../../stores/analysis/TrendsStore';
import { useStores } from '../../stores/useStores';
import { useOpenRun } from '../navigation';
import { SoFar } from './PassStatus';

export const RangePicker = observer(function RangePicker<Name extends Metric>({
  trends,
}: {
  trends: TrendsStore<Name>;
}) {
  const { notices } = useStores();
  return (
    <Segmented
      label={t('Range')}
      options={rangeNames()}
      value={trends.range}
      onChange={(range) => void notices.ifFailed(trends.setRange(range))}
    />
  );
});

export const RunTrendChart = observer(function RunTrendChart({ metric, trend }: { metric: Metric; trend: Trend }) {
  const { settings, calendar } = useStores();
  return (
    <TrendChart
      metric={metric}
      trend={trend}
      units={settings.units}
      uses24Hours={calendar.style.uses24Hours}
      onOpenRun={useOpenRun()}
    />
  );
});

interface Props<Name extends Metric> {
  trends: TrendsStore<Name>;
  metric: Name;
  title?: string;
  /** Its values do not come from the pass. */
  isDaily?: boolean;
  /** Beneath the verdict. */
  remark?: string | null;
  /** Above the headline. */
  children?: ReactNode;
}

/** One metric over the tab's range. Without any value it is left to `EmptyMetrics`. */
export const TrendCard = observer(function TrendCard<Name extends Metric>(props: Props<Name>) {
  const { trends, metric, isDaily, remark, children } = props;
  const stores = useStores();
  const { units } = stores.settings;
  const { name, meaning } = METRICS[metric];
  const { title = name() } = props;
  const latest = trends.latestOf(metric);
  if (!latest) return null;
  const trend = trends.of(metric);

  return (
    <Card title={title} info={meaning()} aside={!isDaily && <SoFar />}>
      {children}
      {trend ? (
        <>
          <Headline
            measure={typicalMeasure(metric, trend, units)}
            tone={toneOf(metric)}
            note={formatChange(metric, trend, units, stores.calendar.today)}
          />
          {remark ? <Text variant="callout">{remark}</Text> : null}
          <RunTrendChart metric={metric} trend={trend} />
        </>
      ) : (
        <Hint>{formatNothingInRange(metric, latest, units)}</Hint>
      )}
    </Card>
  );
});

/** The metrics without any value, in one line for each reason. */
export const EmptyMetrics = observer(function EmptyMetrics({
  absent,
  children,
}: {
  absent: AbsentMetrics;
  children?: ReactNode;
}) {
  const { coverage } = useStores();
  if (absent.size === 0) return null;
  return (
    <Card>
      <Rows>
        {[...absent].map(([absence, metrics]) => (
          <ListRow key={absence} title={formatMetricNames(metrics)} note={formatAbsence(absence, coverage.whole)} />
        ))}
      </Rows>
      {children}
    </Card>
  );
});
