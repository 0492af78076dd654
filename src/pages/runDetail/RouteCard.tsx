import { observer } from 'mobx-react';
import { useState } from 'react';
import { TextButton } from '../../components/controls/Button';
import { ListRow } from '../../components/controls/ListRow';
import { Card } from '../../components/layout/Card';
import { Rows } from '../../components/layout/Rows';
import { Thumbnail } from '../../components/runs/Thumbnail';
import type { Route } from '../../interfaces/routes';
import type { Run } from '../../interfaces/run';
import { formatPlace } from '../../modules/format/routes';
import { t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';
import { useStack } from '../navigation';

export const RouteCard = observer(function RouteCard({ run }: { run: Run }) {
  const { routes, coverage, notices } = useStores();
  const stack = useStack();
  const [removedFrom, setRemovedFrom] = useState<string | null>(null);
  const route = routes.of(run);
  const hasChoice = routes.choicesFor(null, route).length > 0;
  if (!route && !hasChoice && removedFrom === null) return null;
  function remove({ name }: Route) {
    setRemovedFrom(name);
    void notices.ifFailed(routes.assign(run, null));
  }
  // After a removal each row keeps its place, so that a second tap lands on no other button.
  const isRemoved = !route && removedFrom !== null;
  return (
    <Card title={t('Route')}>
      <Rows>
        {route && (
          <ListRow
            leading={<Thumbnail signature={route.shape?.signature} icon="route" />}
            title={route.name}
            note={formatPlace(routes.placeOf(run, route), route, coverage.whole)}
            onPress={() => stack.navigate('RouteDetail', { number: route.number })}
          />
        )}
        {isRemoved && <ListRow leading={<Thumbnail icon="route" />} title={t('No route')} tone="secondary" />}

        <TextButton
          label={t('Assign to route…')}
          disabled={!hasChoice}
          onPress={() => stack.navigate('AssignRoute', { runId: run.id })}
        />
        {route && <TextButton label={t('Remove from route')} onPress={() => remove(route)} />}
        {isRemoved && (
          <TextButton label={t('Removed from “{name}”', { name: removedFrom })} disabled onPress={() => undefined} />
        )}
      </Rows>
    </Card>
  );
});
