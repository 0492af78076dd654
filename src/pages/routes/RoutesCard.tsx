import { observer } from 'mobx-react';
import { Card } from '../../components/layout/Card';
import { Fold } from '../../components/layout/Fold';
import { Hint } from '../../components/text/messages';
import type { Route } from '../../interfaces/routes';
import { soFar } from '../../modules/format/coverage';
import { t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';
import { useStack } from '../navigation';
import { RouteRows } from './RouteRows';

const method = () =>
  t(
    'Runs are on the same route when they are about as long and cover the same ground, either way round. A loop can start anywhere.',
  );

export const RoutesCard = observer(function RoutesCard() {
  const { routes, coverage } = useStores();
  const { list, dormant } = routes;
  const stack = useStack();
  const open = ({ number }: Route) => stack.navigate('RouteDetail', { number });
  return (
    <Card title={soFar(t('Routes'), coverage.whole)} info={method()}>
      {list.length === 0 ? (
        <Hint>
          {coverage.whole.isSoFar
            ? t('None so far')
            : t('Run the same way twice with GPS on, and it appears here as a route.')}
        </Hint>
      ) : (
        <RouteRows routes={list} first={4} onChoose={open} />
      )}
      {dormant.length > 0 && (
        <Fold
          label={t('{count, plural, one {# other named route} other {# other named routes}}', {
            count: dormant.length,
          })}
        >
          {() => <RouteRows routes={dormant} first={4} onChoose={open} />}
        </Fold>
      )}
    </Card>
  );
});
