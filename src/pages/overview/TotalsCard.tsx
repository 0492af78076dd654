import { observer } from 'mobx-react';
import { Card } from '../../components/layout/Card';
import { FigureGrid } from '../../components/text/Figure';
import { totalsTitle } from '../../modules/format/coverage';
import { clockMeasure, distanceMeasure, measure, runsLabel, timeMeasure } from '../../modules/format/measures';
import { t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';

export const TotalsCard = observer(function TotalsCard() {
  const { overview, coverage, settings } = useStores();
  const { totals, average } = overview;
  const { units } = settings;
  if (!average) return null;
  return (
    <Card title={totalsTitle(coverage.ofWorkouts)}>
      <FigureGrid
        figures={[
          { label: t('Total distance'), measure: distanceMeasure(totals.distanceM, units, 1), tone: 'distance' },
          { label: t('Total time'), measure: timeMeasure(totals.durationSec) },
          { label: t('Average distance'), measure: distanceMeasure(average.distanceM, units) },
          average.durationSec !== null && { label: t('Average duration'), measure: clockMeasure(average.durationSec) },
          { label: runsLabel(totals.runs), measure: measure(totals.runs) },
        ]}
      />
    </Card>
  );
});
