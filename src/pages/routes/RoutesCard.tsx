import { observer } from 'mobx-react';
import { Card } from '../../components/layout/Card';
import { Hint } from '../../components/text/messages';
import { useStores } from '../../stores/useStores';
import { useStack } from '../navigation';
import { SoFar } from '../parts/PassStatus';
import { RouteRows } from './RouteRows';

const METHOD =
  'Runs are on the same route when they start in the same place, are about as long, and cover the same ground, either way round.';

export const RoutesCard = observer(function RoutesCard() {
  const { list } = useStores().routes;
  const stack = useStack();
  return (
    <Card title="Routes" info={METHOD} aside={<SoFar />}>
      {list.length === 0 ? (
        <Hint>Run the same way twice with GPS on, and it appears here as a route.</Hint>
      ) : (
        <RouteRows routes={list} first={4} onChoose={({ number }) => stack.navigate('RouteDetail', { number })} />
      )}
    </Card>
  );
});
