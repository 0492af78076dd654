import { observer } from 'mobx-react';
import { Dialog } from '../../components/feedback/Dialog';
import type { Route } from '../../interfaces/routes';
import { formatMergeEffect } from '../../modules/format/routes';
import { t } from '../../modules/format/words';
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
  const { routes, notices } = useStores();
  function merge() {
    onAnswer();
    void notices.ifFailed(routes.merge(from.number, into.number));
  }
  return (
    <Dialog
      title={t('Merge “{from}” into “{into}”?', { from: from.name, into: into.name })}
      message={formatMergeEffect(into, routes.ranksLostBy(from, into))}
      actions={[{ label: t('Merge'), onPress: merge }]}
      onCancel={onAnswer}
    />
  );
});
