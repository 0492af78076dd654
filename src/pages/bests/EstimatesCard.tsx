import { observer } from 'mobx-react';
import { uniqBy } from 'ramda';
import { Readout } from '../../components/charts/Readout';
import { Card } from '../../components/layout/Card';
import { FigureGrid } from '../../components/text/Figure';
import { Hint } from '../../components/text/messages';
import { DISTANCE_NAMES, distanceTitle } from '../../modules/format/bests';
import { covered } from '../../modules/format/coverage';
import { formatDay } from '../../modules/format/dates';
import { clockMeasure, formatClock, measureText, paceMeasure } from '../../modules/format/measures';
import { useStores } from '../../stores/useStores';
import { useOpenRun } from '../navigation';

export const EstimatesCard = observer(function EstimatesCard() {
  const { bests, runs, settings } = useStores();
  const openRun = useOpenRun();
  const { estimates, estimateDays } = bests;
  const method = `What you could race, by Riegel’s formula, from your strongest effort of 5 km or more in the last ${estimateDays} days. A marathon is estimated only from a half or more.`;
  const sources = uniqBy(
    ({ run, distance }) => run.id + distance,
    estimates.map(({ from }) => from),
  );
  return (
    <Card title={covered('Race estimates', bests.estimatesCoverage)} info={method}>
      {estimates.length === 0 ? (
        <Hint>{`They need a timed stretch of 5 km or more in the last ${estimateDays} days.`}</Hint>
      ) : (
        <FigureGrid
          figures={estimates.map((estimate) => ({
            label: distanceTitle(estimate.distance) + (estimate.distance === 'full' ? ', optimistic' : ''),
            measure: clockMeasure(estimate.durationSec),
            note: measureText(paceMeasure(runs.paceOf(estimate), settings.units)),
          }))}
        />
      )}
      {sources.map(({ run, distance, durationSec }, index) => (
        <Readout
          key={run.id + distance}
          title={`${index > 0 ? 'Marathon from' : 'From'} your ${DISTANCE_NAMES[distance]}`}
          note={formatDay(run.day)}
          value={formatClock(durationSec)}
          onPress={() => openRun(run)}
        />
      ))}
    </Card>
  );
});
