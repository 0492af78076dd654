import { observer } from 'mobx-react';
import { Card } from '../../components/layout/Card';
import { Separator } from '../../components/layout/flex';
import { FigureGrid } from '../../components/text/Figure';
import { Hint } from '../../components/text/messages';
import { Text } from '../../components/text/Text';
import type { Run } from '../../interfaces/run';
import { clockMeasure, distanceMeasure, lengthMeasure, measure, paceMeasure } from '../../modules/format/measures';
import { formatHeartRateCoverage, formatInflated, NO_PACE_MESSAGES } from '../../modules/format/runDetail';
import { formatPeerComparison } from '../../modules/format/takeaways';
import type { RunDetailStore } from '../../stores/RunDetailStore';
import { useStores } from '../../stores/useStores';

export const FiguresCard = observer(function FiguresCard({ run, detail }: { run: Run; detail: RunDetailStore }) {
  const { runs, settings, summaries } = useStores();
  const { units } = settings;
  const { avgHr, maxHr, elapsedSec, comparison, noPaceReason, heartRateCourse, lostM, climbM, levelPaceSecPerKm } =
    detail;
  const pace = runs.paceOf(run);
  const notes = [
    noPaceReason && NO_PACE_MESSAGES[noPaceReason],
    lostM > 0 && summaries.isInflated(run) && formatInflated(lostM, units),
    heartRateCourse && formatHeartRateCoverage(heartRateCourse, run, avgHr !== null),
  ].filter((note) => typeof note === 'string');
  return (
    <Card>
      <FigureGrid
        figures={[
          { label: 'Distance', measure: distanceMeasure(run.distanceM, units), tone: 'distance', isMain: true },
          { label: 'Duration', measure: clockMeasure(run.durationSec) },
          { label: 'Pace', measure: paceMeasure(pace, units), tone: 'pace' },
          elapsedSec !== null && { label: 'Elapsed time', measure: clockMeasure(elapsedSec) },
          pace !== null && {
            label: 'Length-adjusted pace',
            measure: paceMeasure(runs.adjustedPaceOf(run), units),
            tone: 'pace',
          },
          levelPaceSecPerKm !== null && {
            label: 'Grade-adjusted pace',
            measure: paceMeasure(levelPaceSecPerKm, units),
            tone: 'pace',
          },
          avgHr !== null && { label: 'Average heart rate', measure: measure(avgHr, 'bpm'), tone: 'heartRate' },
          maxHr !== null && { label: 'Maximum heart rate', measure: measure(maxHr, 'bpm'), tone: 'heartRate' },
          climbM !== null && {
            label: 'Elevation gain',
            measure: lengthMeasure(climbM, units, 0),
          },
        ]}
      />
      {notes.map((note) => (
        <Hint key={note}>{note}</Hint>
      ))}
      {comparison && (
        <>
          <Separator />
          <Text variant="callout" tone={comparison.gainSecPerKm === null ? 'secondary' : 'text'}>
            {formatPeerComparison(comparison, units)}
          </Text>
        </>
      )}
    </Card>
  );
});
