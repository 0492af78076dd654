import { observer } from 'mobx-react';
import { useState } from 'react';
import { Dialog } from '../../components/feedback/Dialog';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { Hint } from '../../components/text/messages';
import type { Route } from '../../interfaces/routes';
import { covered } from '../../modules/format/coverage';
import { useStores } from '../../stores/useStores';
import { useClosesWhenGone, type PageProps } from '../navigation';
import { RouteRows } from './RouteRows';

export const MergeRoutePage = observer(function MergeRoutePage({ route: { params } }: PageProps<'MergeRoute'>) {
  const { routes, coverage, notices } = useStores();
  const [target, setTarget] = useState<Route | null>(null);
  const route = routes.find(params.number);
  // After the merge, its number finds the route that took it in, which the screen beneath then shows.
  useClosesWhenGone(route?.number !== params.number, null);
  if (route?.number !== params.number) return null;
  function merge(into: Route) {
    setTarget(null);
    void notices.ifFailed(routes.merge(params.number, into.number));
  }
  return (
    <Screen bare="bottom">
      <Hint>{`Choose the route that takes in the runs of “${route.name}”.`}</Hint>
      <Card title={covered('Routes', coverage.whole)}>
        <RouteRows routes={routes.choicesFor(route.lengthM, route)} first={12} onChoose={setTarget} />
      </Card>
      {target && (
        <Dialog
          title={`Merge “${route.name}” into “${target.name}”?`}
          message={`“${target.name}” keeps its name, and takes in the runs of both from now on. This can’t be undone.`}
          actions={[{ label: 'Merge', onPress: () => merge(target) }]}
          onCancel={() => setTarget(null)}
        />
      )}
    </Screen>
  );
});
