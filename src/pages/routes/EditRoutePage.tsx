import { observer } from 'mobx-react';
import { useState } from 'react';
import { Button } from '../../components/controls/Button';
import { SavingField } from '../../components/controls/SavingField';
import { DeleteButton } from '../../components/feedback/Dialog';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import type { Route } from '../../interfaces/routes';
import { t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';
import { useClosesWhenGone, useStack, type PageProps } from '../navigation';
import { MergeQuestion } from './MergeQuestion';

const EditRouteCard = observer(function EditRouteCard({ route }: { route: Route }) {
  const { routes, notices } = useStores();
  const stack = useStack();
  const { number, name } = route;
  const [namesake, setNamesake] = useState<Route | null>(null);
  const [isAsking, setIsAsking] = useState(false);
  async function rename(text: string) {
    const refusal = await routes.rename(number, text);
    setNamesake(refusal?.cause === 'nameTaken' ? refusal.holder : null);
    return refusal;
  }
  return (
    <Card>
      <SavingField label={t('Name')} saved={name} onSave={rename} />
      {namesake && (
        <Button label={t('Merge into “{name}”', { name: namesake.name })} onPress={() => setIsAsking(true)} />
      )}
      {namesake && isAsking && <MergeQuestion from={route} into={namesake} onAnswer={() => setIsAsking(false)} />}
      {routes.choicesFor(null, route).length > 0 && (
        <Button kind="tinted" label={t('Merge with…')} onPress={() => stack.navigate('MergeRoute', { number })} />
      )}
      <DeleteButton
        label={t('Delete route')}
        title={t('Delete “{name}”?', { name })}
        message={t('Its runs stay, without a route. New runs there will form a new one. This can’t be undone.')}
        onDelete={() => void notices.ifFailed(routes.delete(number))}
      />
    </Card>
  );
});

export const EditRoutePage = observer(function EditRoutePage({ route: { params } }: PageProps<'EditRoute'>) {
  const route = useStores().routes.find(params.number);
  // After a merge, its number finds the route that took it in, which the screen beneath then shows.
  const isGone = route?.number !== params.number;
  useClosesWhenGone(isGone, null);
  return (
    !isGone && (
      <Screen bare="bottom">
        <EditRouteCard route={route} />
      </Screen>
    )
  );
});
