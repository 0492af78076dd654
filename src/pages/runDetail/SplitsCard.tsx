import { observer } from 'mobx-react';
import { Progress } from '../../components/feedback/Progress';
import { Card } from '../../components/layout/Card';
import { SplitsTable } from '../../components/runs/SplitsTable';
import { Hint } from '../../components/text/messages';
import { NO_SPLITS_MESSAGES, splitsNotes } from '../../modules/format/runDetail';
import type { RunDetailStore } from '../../stores/RunDetailStore';
import { useStores } from '../../stores/useStores';
import { HealthSettingsLink } from '../parts/NoRuns';

export const SplitsCard = observer(function SplitsCard({ detail }: { detail: RunDetailStore }) {
  const { units } = useStores().settings;
  const { splits, failure, mayLackAccess } = detail;
  if (!splits) return !failure && <Progress label="Reading this run…" />;
  if (mayLackAccess) {
    return (
      <Card title="Splits">
        <Hint>
          No splits, as Health shows no distance samples at all. The app may not be allowed to read distance and routes.
        </Hint>
        <HealthSettingsLink />
      </Card>
    );
  }
  const message = splits.splits
    ? splitsNotes(splits.splits, splits.basis, detail.lostM, units)
    : NO_SPLITS_MESSAGES[splits.reason];
  return (
    <Card title="Splits">
      {splits.splits && <SplitsTable splits={splits.splits} basis={splits.basis} units={units} />}
      {message !== null && <Hint>{message}</Hint>}
    </Card>
  );
});
