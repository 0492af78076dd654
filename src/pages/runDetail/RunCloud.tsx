import { observer } from 'mobx-react';
import { CloudChart } from '../../components/charts/CloudChart';
import { ListRow } from '../../components/controls/ListRow';
import { Card } from '../../components/layout/Card';
import { Rows } from '../../components/layout/Rows';
import type { Run } from '../../interfaces/run';
import { formatOtherDay } from '../../modules/format/comparison';
import { formatDistance, paceText } from '../../modules/format/measures';
import { dotted, t } from '../../modules/format/words';
import type { RunDetailStore } from '../../stores/screens/RunDetailStore';
import { useStores } from '../../stores/useStores';
import { useOpenRun } from '../navigation';

export const RunCloud = observer(function RunCloud({ detail }: { detail: RunDetailStore }) {
  const { units } = useStores().settings;
  const openRun = useOpenRun();
  return detail.cloud && <CloudChart cloud={detail.cloud} units={units} onOpen={openRun} />;
});

export const AlikeCard = observer(function AlikeCard({ run }: { run: Run }) {
  const { comparisons, runs, settings } = useStores();
  const { units } = settings;
  const openRun = useOpenRun();
  const alike = comparisons.mostAlike(run);
  if (alike.length === 0) return null;
  return (
    <Card title={t('Runs like this')}>
      <Rows>
        {alike.map((other) => (
          <ListRow
            key={other.id}
            title={formatOtherDay(other, run)}
            values={[dotted(formatDistance(other.distanceM, units, 1), paceText(runs.paceOf(other), units))]}
            onPress={() => openRun(other)}
          />
        ))}
      </Rows>
    </Card>
  );
});
