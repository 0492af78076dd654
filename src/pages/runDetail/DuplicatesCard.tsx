import { observer } from 'mobx-react';
import { Button } from '../../components/controls/Button';
import { ListRow } from '../../components/controls/ListRow';
import { Card } from '../../components/layout/Card';
import { Rows } from '../../components/layout/Rows';
import type { Run } from '../../interfaces/run';
import { formatStart } from '../../modules/format/dates';
import { bpmMeasure, distanceMeasure, formatClock, measureText, paceMeasure } from '../../modules/format/measures';
import { formatCopies } from '../../modules/format/runDetail';
import { t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';

/** No rule can tell which recording is right, so the runner can. */
export const DuplicatesCard = observer(function DuplicatesCard({ copies }: { copies: readonly Run[][] }) {
  const { runs, settings, calendar, notices } = useStores();
  const { units } = settings;
  return copies.map(([duplicate, ...alike]) => (
    <Card key={duplicate.id} title={formatCopies([duplicate, ...alike])}>
      <Rows>
        <ListRow
          caption={formatStart(duplicate, calendar.style.uses24Hours)}
          title={distanceMeasure(duplicate.distanceM, units)}
          note={duplicate.avgHr === null ? undefined : measureText(bpmMeasure(duplicate.avgHr))}
          values={[formatClock(duplicate.durationSec), measureText(paceMeasure(runs.paceOf(duplicate), units))]}
        />
      </Rows>
      <Button
        kind="tinted"
        label={t('Count that one instead')}
        onPress={() => void notices.ifFailed(runs.choose(duplicate))}
      />
    </Card>
  ));
});
