import { observer } from 'mobx-react';
import { useState } from 'react';
import { PaceColumns } from '../../components/charts/PaceColumns';
import { TextButton } from '../../components/controls/Button';
import { Progress } from '../../components/feedback/Progress';
import { Card, CardFoot } from '../../components/layout/Card';
import { Caption } from '../../components/text/messages';
import { formatColumnsKey, pacingAnswer, splitColumns } from '../../modules/format/splits';
import { t } from '../../modules/format/words';
import type { RunDetailStore } from '../../stores/screens/RunDetailStore';
import { useStores } from '../../stores/useStores';
import { RunTables } from './RunTables';

/** How the run was paced. A session's reps say that at the top. */
export const SplitsCard = observer(function SplitsCard({ detail }: { detail: RunDetailStore }) {
  const { units } = useStores().settings;
  const [showsTable, setShowsTable] = useState(false);
  const { splits, failure, halves, milestones, splitGroups } = detail;
  if (!splits) return !failure && <Progress label={t('Reading this run…')} />;
  if (!splitGroups || detail.session) return null;
  const { headline, line } = pacingAnswer(halves, milestones, units);
  const columns = splitColumns(splitGroups, units);
  return (
    <Card title={headline} line={line}>
      {columns.length > 0 && <PaceColumns summary={t('The splits. Taller is faster.')} columns={columns} />}
      <CardFoot>
        <Caption>{formatColumnsKey(splitGroups, units)}</Caption>
        <TextButton
          variant="callout"
          label={t('All splits')}
          aria-expanded={showsTable}
          onPress={() => setShowsTable(!showsTable)}
        />
      </CardFoot>
      {showsTable && <RunTables detail={detail} />}
    </Card>
  );
});
