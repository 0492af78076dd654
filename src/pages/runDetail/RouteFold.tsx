import { observer } from 'mobx-react';
import { TextButton } from '../../components/controls/Button';
import { ListRow } from '../../components/controls/ListRow';
import { Fold } from '../../components/layout/Fold';
import { Rows } from '../../components/layout/Rows';
import { Thumbnail } from '../../components/runs/Thumbnail';
import type { Run } from '../../interfaces/run';
import { formatPlace } from '../../modules/format/routes';
import { t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';
import { useStack } from '../navigation';

export const RouteFold = observer(function RouteFold({ run }: { run: Run }) {
  const { routes, coverage, notices } = useStores();
  const stack = useStack();
  const route = routes.of(run);
  const hasChoice = routes.choicesFor(null, route).length > 0;
  return (
    <Fold label={t('Route')} value={route?.name ?? t('None')}>
      {() => (
        <Rows>
          {route && (
            <ListRow
              leading={<Thumbnail signature={route.shape?.signature} icon="route" />}
              title={route.name}
              note={formatPlace(routes.placeOf(run, route), route, coverage.whole)}
              onPress={() => stack.navigate('RouteDetail', { number: route.number })}
            />
          )}
          <TextButton
            label={t('Assign to route…')}
            disabled={!hasChoice}
            onPress={() => stack.navigate('AssignRoute', { runId: run.id })}
          />
          {route && (
            <TextButton
              label={t('Remove from route')}
              onPress={() => void notices.ifFailed(routes.assign(run, null))}
            />
          )}
        </Rows>
      )}
    </Fold>
  );
});
