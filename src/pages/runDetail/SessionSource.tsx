import { TextButton } from '../../components/controls/Button';
import { Row } from '../../components/layout/flex';
import { Hint } from '../../components/text/messages';
import type { Session } from '../../interfaces/laps';
import type { Run } from '../../interfaces/run';
import { formatRepSource } from '../../modules/format/sessions';
import { t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';

/** Why the run is shown as a session, and the way to dismiss that. */
export function SessionSource({ run, session }: { run: Run; session: Session }) {
  const { corrections, notices } = useStores();
  return (
    <Row $spread $wrap>
      <Hint>{formatRepSource(session)}</Hint>
      <TextButton
        variant="callout"
        label={t('Not intervals')}
        onPress={() => void notices.ifFailed(corrections.mark(run, 'notIntervals', true))}
      />
    </Row>
  );
}
