import { observer } from 'mobx-react';
import { ZoneBar } from '../../components/charts/ZoneBar';
import { Card } from '../../components/layout/Card';
import { FigureGrid, Headline } from '../../components/text/Figure';
import { Hint } from '../../components/text/messages';
import { METRICS } from '../../modules/format/metrics';
import { formatEstimatedZones } from '../../modules/format/runDetail';
import { t } from '../../modules/format/words';
import { zonesHeadline } from '../../modules/format/zones';
import type { RunDetailStore } from '../../stores/RunDetailStore';
import { useStores } from '../../stores/useStores';
import { MaxHr } from '../parts/MaxHr';

const FORM_METRICS = [
  ['cadence', 'cadenceSpm'],
  ['strideLength', 'strideLengthM'],
  ['groundContact', 'groundContactMs'],
  ['power', 'powerW'],
] as const;

/** The run's zones and its form, where recorded. */
export const BodyCards = observer(function BodyCards({ detail }: { detail: RunDetailStore }) {
  const { units } = useStores().settings;
  const { zones, form, heartRateCourse } = detail;
  const figures = FORM_METRICS.flatMap(([metric, field]) => {
    const value = form?.[field] ?? null;
    return value === null
      ? []
      : [{ label: METRICS[metric].name(), measure: METRICS[metric].measureOf(value, units), tone: metric }];
  });
  return (
    <>
      {heartRateCourse && (
        <Card title={t('Heart rate zones')}>
          {zones && <Headline tone="heartRate" measure={zonesHeadline(zones)} />}
          {zones && <ZoneBar zones={zones} />}
          {zones && heartRateCourse.isEstimate && <Hint>{formatEstimatedZones(1, 1)}</Hint>}
          <MaxHr />
        </Card>
      )}
      {figures.length > 0 && (
        <Card title={t('Running form')}>
          <FigureGrid figures={figures} />
        </Card>
      )}
    </>
  );
});
