import { observer } from 'mobx-react';
import { TextButton } from '../../components/controls/Button';
import { ListRow } from '../../components/controls/ListRow';
import { Card } from '../../components/layout/Card';
import { Rows } from '../../components/layout/Rows';
import { Thumbnail } from '../../components/runs/Thumbnail';
import type { Run } from '../../interfaces/run';
import { rankLines } from '../../modules/format/bests';
import { useStores } from '../../stores/useStores';
import { useStack } from '../navigation';

export const RouteCard = observer(function RouteCard({ run }: { run: Run }) {
  const { routes, coverage, notices } = useStores();
  const stack = useStack();
  if (routes.list.length === 0) return null;
  const route = routes.of(run);
  const rank = (route?.ranked.indexOf(run) ?? -1) + 1;
  return (
    <Card title="Route">
      <Rows>
        {route && (
          <ListRow
            leading={<Thumbnail signature={route.shape?.signature} icon="route" />}
            title={route.name}
            note={
              rank > 0 ? rankLines(rank, route.ranked.length, coverage.whole).join(' ') : 'Not ranked on this route'
            }
            onPress={() => stack.navigate('RouteDetail', { number: route.number })}
          />
        )}
        {routes.list.length > (route ? 1 : 0) && (
          <TextButton label="Assign to route…" onPress={() => stack.navigate('AssignRoute', { runId: run.id })} />
        )}
        {route && (
          <TextButton label="Remove from route" onPress={() => void notices.ifFailed(routes.assign(run, null))} />
        )}
      </Rows>
    </Card>
  );
});
