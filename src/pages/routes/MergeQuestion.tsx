import { observer } from 'mobx-react';
import { Dialog } from '../../components/feedback/Dialog';
import type { Route } from '../../interfaces/routes';
import { formatMergeEffect } from '../../modules/format/routes';
import { useStores } from '../../stores/useStores';

export const MergeQuestion = observer(function MergeQuestion({
  from,
  into,
  onAnswer,
}: {
  from: Route;
  into: Route;
  onAnswer: () => void;
}) {
  const { routes, settings, notices } = useStores();
  function merge() {
    onAnswer();
    void notices.ifFailed(routes.merge(from.number, into.number));
  }
  return (
    <Dialog
      title={`Merge “${from.name}” into “${into.name}”?`}
      message={formatMergeEffect(from, into, routes.ranksLostBy(from, into), settings.units)}
      actions={[{ label: 'Merge', onPress: merge }]}
      onCancel={onAnswer}
    />
  );
});
