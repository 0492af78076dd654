import { observer } from 'mobx-react';
import { Card } from '../../components/layout/Card';
import { Hint } from '../../components/text/messages';
import { covered } from '../../modules/format/coverage';
import { useStores } from '../../stores/useStores';
import { useStack } from '../navigation';
import { RouteRows } from './RouteRows';

const METHOD =
  'Runs are on the same route when they start in the same place, are about as long, and cover the same ground, either way round.';

export const RoutesCard = observer(function RoutesCard() {
  const { routes, coverage } = useStores();
  const { list } = routes;
  const stack = useStack();
  return (
    <Card title={covered('Routes', coverage.whole)} info={METHOD}>
      {list.length === 0 ? (
        <Hint>
          {coverage.whole.isSoFar
            ? 'None so far'
            : 'Run the same way twice with GPS on, and it appears here as a route.'}
        </Hint>
      ) : (
        <RouteRows routes={list} first={4} onChoose={({ number }) => stack.navigate('RouteDetail', { number })} />
      )}
    </Card>
  );
});
