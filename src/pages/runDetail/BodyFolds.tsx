import { observer } from 'mobx-react';
import { ProfileChart } from '../../components/charts/ProfileChart';
import { ZoneBar } from '../../components/charts/ZoneBar';
import { FigureGrid, Headline } from '../../components/text/Figure';
import { Hint } from '../../components/text/messages';
import type { Zone } from '../../interfaces/analysis';
import type { Profile } from '../../interfaces/details';
import type { Run } from '../../interfaces/run';
import { bpmMeasure, clockMeasure, paceMeasure } from '../../modules/format/measures';
import { METRICS } from '../../modules/format/metrics';
import { formatEstimatedZones, formatHeartRateCoverage } from '../../modules/format/runDetail';
import { t } from '../../modules/format/words';
import { zonesHeadline } from '../../modules/format/zones';
import type { RunDetailStore } from '../../stores/screens/RunDetailStore';
import { useStores } from '../../stores/useStores';
import { RunOutline } from './RunOutline';

/** The large outline has scrolled away by the time that this chart is in reach. */
const SMALL_OUTLINE_HEIGHT = 120;
const FORM_METRICS = [
  ['cadence', 'cadenceSpm'],
  ['strideLength', 'strideLengthM'],
  ['groundContact', 'groundContactMs'],
  ['power', 'powerW'],
] as const;

export const AlongTheWay = observer(function AlongTheWay({
  detail,
  profile,
}: {
  detail: RunDetailStore;
  profile: Profile;
}) {
  const { units } = useStores().settings;
  const { ghost } = detail;
  return (
    <>
      <RunOutline detail={detail} height={SMALL_OUTLINE_HEIGHT} />
      <ProfileChart profile={profile} atMs={ghost.fingerMs} onPoint={(atMs) => ghost.point(atMs)} units={units} />
      {detail.lacksHeights && (
        <Hint>{t('The GPS track misses part of this run, so its height there isn’t known.')}</Hint>
      )}
    </>
  );
});

export function RunZones({ zones, isEstimate }: { zones: readonly Zone[]; isEstimate: boolean }) {
  const fullest = useStores().zones.fullestOf(zones);
  return (
    <>
      <Headline variant="title" tone="heartRate" measure={zonesHeadline(fullest)} />
      <ZoneBar zones={zones} />
      {isEstimate && <Hint>{formatEstimatedZones(1, 1)}</Hint>}
    </>
  );
}

export const MoreFigures = observer(function MoreFigures({ run, detail }: { run: Run; detail: RunDetailStore }) {
  const { runs, settings } = useStores();
  const { units } = settings;
  const { avgHr, maxHr, elapsedSec, heartRateCourse, levelPaceSecPerKm, form } = detail;
  const formFigures = FORM_METRICS.flatMap(([metric, field]) => {
    const value = form?.[field] ?? null;
    const { name, measureOf } = METRICS[metric];
    return value === null ? [] : [{ label: name(), measure: measureOf(value, units), tone: metric }];
  });
  const coverage = heartRateCourse && formatHeartRateCoverage(heartRateCourse, run, avgHr !== null);
  return (
    <>
      <FigureGrid
        figures={[
          ...formFigures,
          maxHr !== null && { label: t('Maximum heart rate'), measure: bpmMeasure(maxHr), tone: 'heartRate' },
          { label: t('Length-adjusted pace'), measure: paceMeasure(runs.adjustedPaceOf(run), units), tone: 'pace' },
          levelPaceSecPerKm !== null && {
            label: t('Grade-adjusted pace'),
            measure: paceMeasure(levelPaceSecPerKm, units),
            tone: 'pace',
          },
          elapsedSec !== null && { label: t('Elapsed time'), measure: clockMeasure(elapsedSec) },
        ]}
      />
      {coverage && <Hint>{coverage}</Hint>}
      {detail.hasStrayHeartRate && <Hint>{t('Heart rate was recorded for too little of this run.')}</Hint>}
    </>
  );
});
