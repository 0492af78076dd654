import { observer } from 'mobx-react';
import { useState } from 'react';
import { Button } from '../../components/controls/Button';
import { Field } from '../../components/controls/Field';
import { Toggle } from '../../components/controls/Toggle';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { Status } from '../../components/text/messages';
import { formatProblem } from '../../modules/format/problems';
import { t } from '../../modules/format/words';
import { RunFormStore } from '../../stores/RunFormStore';
import { useStores } from '../../stores/useStores';
import { useClosesWhenGone, type PageProps } from '../navigation';
import { DiscardQuestion } from '../parts/DiscardQuestion';

const RunForm = observer(function RunForm({ form }: { form: RunFormStore }) {
  const { draft, errors } = form;
  return (
    <Screen bare="bottom">
      <Card>
        <Field
          label={t('Name')}
          placeholder={t('Optional')}
          value={draft.name}
          error={errors.name}
          onChangeText={(name) => form.change({ name })}
        />
        <Field
          label={t('Note')}
          placeholder={t('Optional')}
          multiline
          value={draft.note}
          error={errors.note}
          onChangeText={(note) => form.change({ note })}
        />
        <Toggle label={t('This was a race')} isOn={draft.isRace} onChange={(isRace) => form.change({ isRace })} />
      </Card>
      {form.failure !== null && <Status tone="error">{formatProblem(form.failure)}</Status>}
      <Button label={t('Save')} busy={form.state === 'saving'} onPress={() => void form.submit()} />
      <DiscardQuestion hasUnsavedChanges={form.hasUnsavedChanges} />
    </Screen>
  );
});

/** It stays open if its run is locked or deleted meanwhile, so that nothing typed is lost. */
export const RunFormPage = observer(function RunFormPage({ route }: PageProps<'RunForm'>) {
  const stores = useStores();
  const [form] = useState(() => {
    const run = stores.runs.countedFor(route.params.runId);
    return run && stores.editRun(run);
  });
  useClosesWhenGone(!form || form.state === 'done', null);
  return form && <RunForm form={form} />;
});
