import { observer } from 'mobx-react';
import type { ReactNode } from 'react';
import { TrendChart } from '../../components/charts/TrendChart';
import { Segmented } from '../../components/controls/Segmented';
import { Card } from '../../components/layout/Card';
import { Headline } from '../../components/text/Figure';
import { Caption, Hint } from '../../components/text/messages';
import { toneOf } from '../../components/theme';
import type { Metric, Trend } from '../../interfaces/trends';
import { formatDate } from '../../modules/format/dates';
import { measureText } from '../../modules/format/measures';
import { formatChange, METRICS, RANGE_NAMES, withinRange } from '../../modules/format/metrics';
import type { TrendsStore } from '../../stores/TrendsStore';
import { useStores } from '../../stores/useStores';
import { useOpenRun } from '../navigation';

export const RangePicker = observer(function RangePicker<Name extends string>({
  trends,
}: {
  trends: TrendsStore<Name>;
}) {
  return (
    <Segmented label="Range" options={RANGE_NAMES} value={trends.range} onChange={(range) => trends.setRange(range)} />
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
  /** More may yet be read. */
  isPending?: boolean;
  /** Why nothing is recorded, where more can be said than that. */
  emptyHint?: string;
  /** Above the headline. */
  children?: ReactNode;
}

/** One metric over the tab's range. Without any value it is one line. */
export const TrendCard = observer(function TrendCard<Name extends Metric>(props: Props<Name>) {
  const { trends, metric, isPending, emptyHint, children } = props;
  const { units } = useStores().settings;
  const { name, meaning, measureOf } = METRICS[metric];
  const { title = name } = props;
  const latest = trends.latestOf(metric);
  if (!latest) {
    return (
      <Card title={title} aside={<Hint>{isPending ? 'None so far' : 'No data recorded'}</Hint>}>
        {!isPending && emptyHint !== undefined && <Hint>{emptyHint}</Hint>}
      </Card>
    );
  }
  const trend = trends.of(metric);
  return (
    <Card title={title} info={meaning} aside={isPending && <Caption>so far</Caption>}>
      {children}
      {trend ? (
        <>
          <Headline
            measure={measureOf(trend.median, units).map(({ value, unit }) => ({ value, unit: `${unit} median` }))}
            tone={toneOf(metric)}
            note={formatChange(metric, trend, units)}
          />
          <RunTrendChart metric={metric} trend={trend} />
        </>
      ) : (
        <Hint>{`Nothing ${withinRange(trends.range)}. The latest was ${measureText(measureOf(latest.value, units))}, on ${formatDate(latest.day)}.`}</Hint>
      )}
    </Card>
  );
});
