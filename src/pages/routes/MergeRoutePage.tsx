import { observer } from 'mobx-react';
import { useState } from 'react';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { Hint } from '../../components/text/messages';
import type { Route } from '../../interfaces/routes';
import { soFar } from '../../modules/format/coverage';
import { t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';
import { useClosesWhenGone, type PageProps } from '../navigation';
import { MergeQuestion } from './MergeQuestion';
import { RouteRows } from './RouteRows';

export const MergeRoutePage = observer(function MergeRoutePage({ route: { params } }: PageProps<'MergeRoute'>) {
  const { routes, coverage } = useStores();
  const [target, setTarget] = useState<Route | null>(null);
  const route = routes.find(params.number);
  // After the merge, its number finds the route that took it in, which the screen beneath then shows.
  useClosesWhenGone(route?.number !== params.number, null);
  if (route?.number !== params.number) return null;
  return (
    <Screen bare="bottom">
      <Hint>{t('Choose the route that takes in the runs of “{name}”.', { name: route.name })}</Hint>
      <Card title={soFar(t('Routes'), coverage.whole)}>
        <RouteRows routes={routes.choicesFor(route.lengthM, route)} first={12} onChoose={setTarget} />
      </Card>
      {target && <MergeQuestion from={route} into={target} onAnswer={() => setTarget(null)} />}
    </Screen>
  );
});
