import { observer } from 'mobx-react';
import { TextButton } from '../../components/controls/Button';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/flex';
import { Headline } from '../../components/text/Figure';
import { Hint } from '../../components/text/messages';
import { formatRepSource, sessionHeadline } from '../../modules/format/sessions';
import { t } from '../../modules/format/words';
import { RunDetailStore } from '../../stores/RunDetailStore';
import { useStores } from '../../stores/useStores';
import { RunTables } from './RunTables';

export const SessionCard = observer(function SessionCard({ detail }: { detail: RunDetailStore }) {
  const { settings, notices } = useStores();
  const { session } = detail;
  if (!session) return null;
  const { title, note } = sessionHeadline(session, settings.units);
  return (
    <Card>
      <Headline tone="pace" measure={[{ value: title }]} note={note} />
      <RunTables detail={detail} />
      <Row $spread $wrap>
        <Hint>{formatRepSource(session)}</Hint>
        <TextButton
          variant="callout"
          label={t('Not intervals')}
          onPress={() => void notices.ifFailed(detail.dismissSession(true))}
        />
      </Row>
    </Card>
  );
});
