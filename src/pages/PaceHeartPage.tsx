import { observer } from 'mobx-react';
import { Card } from '../components/Card';
import { CLOCK_STEPS } from '../components/charts/axis';
import { TrendChart } from '../components/charts/TrendChart';
import { ZoneBar } from '../components/charts/ZoneBar';
import { Separator } from '../components/layout';
import { MaxHrForm } from '../components/MaxHrForm';
import { Notice } from '../components/Notice';
import { Progress } from '../components/Progress';
import { Segmented } from '../components/Segmented';
import { Hint } from '../components/messages';
import { formatCount, formatNumber, measure, paceMeasure } from '../modules/format/measures';
import { FAILURE_MESSAGES } from '../modules/format/messages';
import { secPerUnit, UNIT_NAMES } from '../modules/format/units';
import { useStores } from '../stores/useStores';
import { RunsScreen } from './parts/RunsScreen';

const PACE_VIEWS = [
  { value: 'raw', label: 'Raw' },
  { value: 'adjusted', label: 'Length-adjusted' },
] as const;

const PaceCard = observer(function PaceCard() {
  const { pace, settings } = useStores();
  const { units } = settings;
  const isAdjusted = pace.view === 'adjusted';
  return (
    <Card title="Pace">
      <Segmented label="Kind of pace" options={PACE_VIEWS} value={pace.view} onChange={(view) => pace.setView(view)} />
      {pace.trend ? (
        <TrendChart
          name={isAdjusted ? 'Length-adjusted pace' : 'Pace'}
          trend={pace.trend}
          axis={{ factor: secPerUnit(1, units), steps: CLOCK_STEPS, lowOnTop: true }}
          measureOf={(secPerKm) => paceMeasure(secPerKm, units)}
          note={`Minutes per ${UNIT_NAMES[units].one}${isAdjusted ? ', as if each run were 10 km long' : ''}. Faster is higher.`}
        />
      ) : (
        <Hint>No run has a pace that a runner could hold. Check their distances and times in Health.</Hint>
      )}
    </Card>
  );
});

const HeartRateStatus = observer(function HeartRateStatus() {
  const { heartRate, sync } = useStores();
  const { progress, failure } = heartRate;
  if (progress) {
    const label = `Reading heart rate: ${formatNumber(progress.done)} of ${formatCount(progress.total, 'run')}`;
    return (
      <Card>
        <Progress label={label} share={progress.done / progress.total} />
      </Card>
    );
  }
  // A failed sync has its own notice above.
  if (!failure || sync.failure) return null;
  return (
    <Notice
      message={`Some heart rate couldn’t be read. ${FAILURE_MESSAGES[failure]}`}
      onRetry={() => void heartRate.fill()}
    />
  );
});

const NoHeartRate = observer(function NoHeartRate() {
  const { isIncomplete } = useStores().heartRate;
  if (isIncomplete) return <Hint>This appears once heart rate has been read.</Hint>;
  return <Hint>No heart rate recorded. Run with a watch or strap, and allow Heart Rate for this app in Health.</Hint>;
});

const HeartRateCard = observer(function HeartRateCard() {
  const { trend } = useStores().heartRate;
  return (
    <Card title="Average heart rate">
      {trend ? (
        <TrendChart
          name="Average heart rate"
          trend={trend}
          axis={{ factor: 1 }}
          measureOf={(bpm) => measure(bpm, 'bpm')}
          note="Beats per minute."
        />
      ) : (
        <NoHeartRate />
      )}
    </Card>
  );
});

const ZonesCard = observer(function ZonesCard() {
  const { heartRate, settings } = useStores();
  const { zones } = heartRate;
  return (
    <Card title="Heart rate zones">
      {!zones && <Hint>Zones are shares of your maximum heart rate.</Hint>}
      {zones && (zones.some(({ timeSec }) => timeSec > 0) ? <ZoneBar zones={zones} /> : <NoHeartRate />)}
      {zones && <Separator />}
      <MaxHrForm maxHr={settings.maxHr} onSave={(text) => settings.setMaxHr(text)} />
    </Card>
  );
});

export const PaceHeartPage = () => (
  <RunsScreen title="Pace & Heart">
    <PaceCard />
    <HeartRateStatus />
    <HeartRateCard />
    <ZonesCard />
  </RunsScreen>
);
