import { observer } from 'mobx-react';
import { Card } from '../../components/layout/Card';
import { Separator } from '../../components/layout/flex';
import { FigureGrid } from '../../components/text/Figure';
import { Hint } from '../../components/text/messages';
import { Text } from '../../components/text/Text';
import type { Run } from '../../interfaces/run';
import { bpmMeasure, clockMeasure, distanceMeasure, lengthMeasure, paceMeasure } from '../../modules/format/measures';
import { formatHeartRateCoverage, formatInflated, formatNoPace } from '../../modules/format/runDetail';
import { formatPeerComparison } from '../../modules/format/takeaways';
import { t } from '../../modules/format/words';
import type { RunDetailStore } from '../../stores/RunDetailStore';
import { useStores } from '../../stores/useStores';

export const FiguresCard = observer(function FiguresCard({ run, detail }: { run: Run; detail: RunDetailStore }) {
  const { runs, settings, summaries } = useStores();
  const { units } = settings;
  const { avgHr, maxHr, elapsedSec, comparison, noPaceReason, heartRateCourse, lostM, climbM, levelPaceSecPerKm } =
    detail;
  const pace = runs.paceOf(run);
  const notes = [
    noPaceReason && formatNoPace(noPaceReason),
    lostM > 0 && summaries.isInflated(run) && formatInflated(lostM, units),
    heartRateCourse && formatHeartRateCoverage(heartRateCourse, run, avgHr !== null),
    detail.hasStrayHeartRate && t('Heart rate was recorded for too little of this run.'),
  ].filter((note) => typeof note === 'string');
  return (
    <Card>
      <FigureGrid
        figures={[
          { label: t('Distance'), measure: distanceMeasure(run.distanceM, units), tone: 'distance', isMain: true },
          { label: t('Duration'), measure: clockMeasure(run.durationSec) },
          { label: t('Pace'), measure: paceMeasure(pace, units), tone: 'pace' },
          elapsedSec !== null && { label: t('Elapsed time'), measure: clockMeasure(elapsedSec) },
          pace !== null && {
            label: t('Length-adjusted pace'),
            measure: paceMeasure(runs.adjustedPaceOf(run), units),
            tone: 'pace',
          },
          levelPaceSecPerKm !== null && {
            label: t('Grade-adjusted pace'),
            measure: paceMeasure(levelPaceSecPerKm, units),
            tone: 'pace',
          },
          avgHr !== null && { label: t('Average heart rate'), measure: bpmMeasure(avgHr), tone: 'heartRate' },
          maxHr !== null && { label: t('Maximum heart rate'), measure: bpmMeasure(maxHr), tone: 'heartRate' },
          climbM !== null && {
            label: t('Elevation gain'),
            measure: lengthMeasure(climbM, units, 0),
          },
        ]}
      />
      {notes.map((note) => (
        <Hint key={note}>{note}</Hint>
      ))}
      {comparison && comparison.gainSecPerKm !== null && (
        <>
          <Separator />
          <Text variant="callout">{formatPeerComparison(comparison, units)}</Text>
        </>
      )}
    </Card>
  );
});
