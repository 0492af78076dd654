import { observer } from 'mobx-react';
import { useState } from 'react';
import { Button } from '../../components/controls/Button';
import { Field } from '../../components/controls/Field';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { Status } from '../../components/text/messages';
import { formatStart } from '../../modules/format/dates';
import { formatProblem } from '../../modules/format/problems';
import { formatAsRecorded } from '../../modules/format/standing';
import { sentences, t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';
import { useClosesWhenGone, type PageProps } from '../navigation';
import { DiscardQuestion } from '../parts/DiscardQuestion';

export const AddDistancePage = observer(function AddDistancePage({ route }: PageProps<'AddDistance'>) {
  const stores = useStores();
  const { units } = stores.settings;
  const [form] = useState(() => {
    const recording = stores.recordings.winnerFor(route.params.runId);
    return recording && stores.addDistance(recording);
  });
  useClosesWhenGone(!form || form.state === 'done', null);
  if (!form) return null;
  const { recording } = form;
  return (
    <Screen bare="bottom">
      <Card
        title={formatStart(recording, stores.calendar.style.uses24Hours)}
        line={sentences(formatAsRecorded(recording, units), t('It counts once it has one.'))}
      >
        <Field label={t('Distance in {units}', { units })} keyboardType="decimal-pad" {...form.fieldOf('distance')} />
      </Card>
      {form.failure !== null && <Status tone="error">{formatProblem(form.failure)}</Status>}
      <Button label={t('Save')} busy={form.state === 'saving'} onPress={() => void form.submit()} />
      <DiscardQuestion hasUnsavedChanges={form.hasUnsavedChanges} />
    </Screen>
  );
});
