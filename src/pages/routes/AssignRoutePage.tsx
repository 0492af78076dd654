import { observer } from 'mobx-react';
import { useState } from 'react';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import type { Route } from '../../interfaces/routes';
import { soFar } from '../../modules/format/coverage';
import { t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';
import { useClosesWhenGone, type PageProps } from '../navigation';
import { RouteRows } from './RouteRows';

export const AssignRoutePage = observer(function AssignRoutePage({
  route: { params },
  navigation,
}: PageProps<'AssignRoute'>) {
  const { runs, routes, coverage, notices } = useStores();
  const run = runs.findVisible(params.runId);
  // The run's own screen, beneath this one, says why.
  useClosesWhenGone(!run, null);
  // Kept from the start, so that the rows hold still while the screen closes.
  const [current] = useState(() => run && routes.of(run)?.number);
  if (!run) return null;
  const assign = async ({ number }: Route) =>
    (await notices.ifFailed(routes.assign(run, number))) && navigation.isFocused() && navigation.goBack();
  return (
    <Screen bare="bottom">
      <Card title={soFar(t('Routes'), coverage.whole)}>
        <RouteRows
          routes={routes.choicesFor(run.distanceM, routes.find(current ?? -1))}
          first={12}
          onChoose={(route) => void assign(route)}
        />
      </Card>
    </Screen>
  );
});
