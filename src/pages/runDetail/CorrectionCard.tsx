import { observer } from 'mobx-react-lite';
import { Button, TextButton } from '../../components/controls/Button';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/flex';
import { Fold } from '../../components/layout/Fold';
import { Rows } from '../../components/layout/Rows';
import { Hint } from '../../components/text/messages';
import { Text } from '../../components/text/Text';
import type { Saving } from '../../interfaces/problems';
import type { Run } from '../../interfaces/run';
import { formatClock, formatDistance } from '../../modules/format/measures';
import { t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';

const Line = ({ text, label, onPress }: { text: string; label: string; onPress: () => void }) => (
  <Row $spread $wrap>
    <Text variant="callout">{text}</Text>
    <TextButton variant="callout" label={label} onPress={onPress} />
  </Row>
);

/** Asks about a doubtful run, and says what was cut or corrected. A sound run has no such card. */
export const CorrectionCard = observer(function CorrectionCard({ run }: { run: Run }) {
  const { runs, corrections, notices, settings } = useStores();
  const save = (change: () => Saving) => () => void notices.ifFailed(change());
  if (!runs.isCounted(run))
    return (
      <Card>
        <Line
          text={t('Not counted')}
          label={t('Count it again')}
          onPress={save(() => corrections.setCounted(run, true))}
        />
      </Card>
    );
  if (runs.isDoubtful(run))
    return (
      <Card title={t('Was this a run?')}>
        <Hint>{t('It is far faster than your other runs, so it sets no best for now.')}</Hint>
        <Button kind="tinted" label={t('Yes, I ran it')} onPress={save(() => corrections.vouchFor(run))} />
        <Button
          kind="tinted"
          label={t('No, don’t count it')}
          onPress={save(() => corrections.setCounted(run, false))}
        />
      </Card>
    );
  const { recorded } = run;
  if (!recorded) return null;
  const stoppedAfterSec = run.kept?.stoppedAfterSec;
  const asRecorded = t('Health recorded {distance} in {time}.', {
    distance: formatDistance(recorded.distanceM, settings.units),
    time: formatClock(recorded.durationSec),
  });
  return (
    <Card>
      <Rows>
        {corrections.isCorrected(run) && (
          <Fold label={t('Corrected')}>
            {() => <Line text={asRecorded} label={t('Put back')} onPress={save(() => corrections.putBack(run))} />}
          </Fold>
        )}
        {stoppedAfterSec ? (
          <Line
            text={t('Stopped after {time}', { time: formatClock(stoppedAfterSec) })}
            label={t('Keep all {time}', { time: formatClock(recorded.durationSec) })}
            onPress={save(() => corrections.setKeepsEnd(run, true))}
          />
        ) : null}
        {run.correction?.keepsEnd && (
          <Line
            text={t('Includes the time after you stopped')}
            label={t('Cut it')}
            onPress={save(() => corrections.setKeepsEnd(run, false))}
          />
        )}
      </Rows>
    </Card>
  );
});
