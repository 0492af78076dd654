import { observer } from 'mobx-react';
import { Badge } from '../../components/text/Badge';
import type { Run } from '../../interfaces/run';
import { t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';

/** Shows once the run's shoe has reached its limit, until the pair is retired. */
export const WornOutBadge = observer(function WornOutBadge({ run }: { run: Run }) {
  const wear = useStores().shoes.wearOf(run);
  if (!wear?.isWornOut || wear.shoe.retiredDay) return null;
  return (
    <Badge icon="alert" tone="error">
      {t('{pair}: limit reached', { pair: wear.label })}
    </Badge>
  );
});
