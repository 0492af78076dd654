import { observer } from 'mobx-react';
import { Button } from '../../components/controls/Button';
import { ListRow } from '../../components/controls/ListRow';
import { Column } from '../../components/layout/flex';
import { Hint } from '../../components/text/messages';
import { Text } from '../../components/text/Text';
import type { Run } from '../../interfaces/run';
import { formatStart } from '../../modules/format/dates';
import { bpmMeasure, distanceMeasure, formatClock, measureText, paceMeasure } from '../../modules/format/measures';
import { formatCopies } from '../../modules/format/runDetail';
import { t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';

/** No rule can tell which recording is right, so the runner can. */
export const RecordingRows = observer(function RecordingRows({ run, copies }: { run: Run; copies: readonly Run[][] }) {
  const { runs, recordings, settings, calendar, notices } = useStores();
  const { units } = settings;
  const app = run.recording.sourceName;
  return (
    <>
      <Hint>{run.recording.userEntered ? t('Typed into {app}', { app }) : t('Recorded by {app}', { app })}</Hint>
      {copies.map(([duplicate, ...alike]) => (
        <Column key={duplicate.id}>
          <Text variant="headline">{formatCopies([duplicate, ...alike])}</Text>
          <ListRow
            caption={formatStart(duplicate, calendar.style.uses24Hours)}
            title={distanceMeasure(duplicate.distanceM, units)}
            note={duplicate.avgHr === null ? undefined : measureText(bpmMeasure(duplicate.avgHr))}
            values={[formatClock(duplicate.durationSec), measureText(paceMeasure(runs.paceOf(duplicate), units))]}
          />
          <Button
            kind="tinted"
            label={t('Count that one instead')}
            onPress={() => void notices.ifFailed(recordings.choose(duplicate))}
          />
        </Column>
      ))}
    </>
  );
});
