import { observer } from 'mobx-react';
import { useState } from 'react';
import { Segmented } from '../../components/controls/Segmented';
import { Card } from '../../components/layout/Card';
import { GrowingRows } from '../../components/layout/GrowingRows';
import type { Route } from '../../interfaces/routes';
import type { Run } from '../../interfaces/run';
import { formatPlace } from '../../modules/format/routes';
import { t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';
import { RunItem } from '../parts/RunItem';

const orders = () => ({ newest: t('Newest'), fastest: t('Fastest') });

export const RouteRunsCard = observer(function RouteRunsCard({ route }: { route: Route }) {
  const { routes, coverage } = useStores();
  const [order, setOrder] = useState<'newest' | 'fastest'>('newest');
  const { runs, ranked } = route;
  const placeOf = (run: Run) => routes.placeOf(run, route);
  const rows = order === 'newest' ? runs : [...ranked, ...runs.filter((run) => typeof placeOf(run) === 'string')];
  return (
    <Card title={t('Runs on this route')}>
      <Segmented label={t('Order')} options={orders()} value={order} onChange={setOrder} />
      <GrowingRows items={rows} first={4} more={30}>
        {(run) => <RunItem key={run.id} run={run} placeOnRoute={formatPlace(placeOf(run), route, coverage.whole)} />}
      </GrowingRows>
    </Card>
  );
});
