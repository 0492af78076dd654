import { observer } from 'mobx-react';
import { Readout } from '../../components/charts/Readout';
import { Card } from '../../components/layout/Card';
import { FigureGrid } from '../../components/text/Figure';
import { Caption, Hint } from '../../components/text/messages';
import { distanceTitle } from '../../modules/format/bests';
import { soFar } from '../../modules/format/coverage';
import {
  describeSource,
  formatEstimateMethod,
  formatMarathonRange,
  formatNoEstimates,
  formatNoMarathon,
  raceMeasure,
} from '../../modules/format/estimates';
import { formatClock, paceText } from '../../modules/format/measures';
import { t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';
import { useOpenRun } from '../navigation';

export const EstimatesCard = observer(function EstimatesCard() {
  const {
    bests,
    runs,
    settings: { units },
  } = useStores();
  const openRun = useOpenRun();
  const { estimates, estimateRules, estimatesCoverage, lockedForEstimates } = bests;
  return (
    <Card title={soFar(t('Race estimates'), estimatesCoverage)} info={formatEstimateMethod(estimateRules)}>
      {estimates ? (
        <>
          <FigureGrid
            figures={estimates.times.map((time) => ({
              label: distanceTitle(time.distance),
              measure: raceMeasure(time),
              note:
                time.distance === 'full' && estimates.marathonRangeSec
                  ? formatMarathonRange(estimates.marathonRangeSec)
                  : paceText(runs.paceOf(time), units),
            }))}
          />
          <Readout
            {...describeSource(estimates, units)}
            value={formatClock(estimates.from.durationSec)}
            onPress={() => openRun(estimates.from.run)}
          />
          {!estimates.times.some(({ distance }) => distance === 'full') && (
            <Caption>{formatNoMarathon(estimateRules, units, lockedForEstimates.long)}</Caption>
          )}
        </>
      ) : (
        <Hint>{formatNoEstimates(estimateRules, estimatesCoverage, bests.whyNoEstimates)}</Hint>
      )}
    </Card>
  );
});
