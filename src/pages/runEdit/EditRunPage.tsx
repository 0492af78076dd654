import { observer } from 'mobx-react';
import { useState } from 'react';
import { Button } from '../../components/controls/Button';
import { Field } from '../../components/controls/Field';
import { Toggle } from '../../components/controls/Toggle';
import { Card } from '../../components/layout/Card';
import { Rows } from '../../components/layout/Rows';
import { Screen } from '../../components/layout/Screen';
import { Status } from '../../components/text/messages';
import { formatProblem } from '../../modules/format/problems';
import { t } from '../../modules/format/words';
import type { RunDraftStore } from '../../stores/drafts/RunDraftStore';
import { useStores } from '../../stores/useStores';
import { useClosesWhenGone, useStack, type PageProps } from '../navigation';
import { DiscardQuestion } from '../parts/DiscardQuestion';

const RunFields = observer(function RunFields({ form }: { form: RunDraftStore }) {
  const { units } = useStores().settings;
  const stack = useStack();
  const { draft, offers } = form;
  const figure = (
    name: 'distance' | 'duration' | 'officialDistance' | 'officialTime',
    label: string,
    isTime = false,
  ) => (
    <Field label={label} keyboardType={isTime ? 'numbers-and-punctuation' : 'decimal-pad'} {...form.fieldOf(name)} />
  );

  return (
    <Screen bare="bottom">
      <Card>
        <Field label={t('Name')} placeholder={t('Optional')} {...form.fieldOf('name')} />
        <Field label={t('Note')} placeholder={t('Optional')} multiline {...form.fieldOf('note')} />
        <Toggle label={t('This was a race')} isOn={draft.isRace} onChange={(isRace) => form.change({ isRace })} />
        {draft.isRace && figure('officialDistance', t('Official distance in {units}', { units }))}
        {draft.isRace && figure('officialTime', t('Official time'), true)}
      </Card>
      <Card title={t('Put it right')} info={t('Health is never changed, and you can always put the run back.')}>
        {offers.trim && (
          <Button
            kind="tinted"
            label={t('Trim the start or end')}
            onPress={() => stack.navigate('Trim', { runId: form.run.id })}
          />
        )}
        {figure('distance', t('Distance in {units}', { units }))}
        {offers.duration && figure('duration', t('Duration'), true)}
        <Rows>
          {offers.heartRate && (
            <Toggle
              label={t('Discard its heart rate')}
              isOn={draft.discardsHeartRate}
              onChange={(discardsHeartRate) => form.change({ discardsHeartRate })}
            />
          )}
          <Toggle
            label={t('Don’t count this run')}
            isOn={draft.isNotCounted}
            onChange={(isNotCounted) => form.change({ isNotCounted })}
          />
        </Rows>
      </Card>
      {form.failure !== null && <Status tone="error">{formatProblem(form.failure)}</Status>}
      <Button label={t('Save')} busy={form.state === 'saving'} onPress={() => void form.submit()} />
      <DiscardQuestion hasUnsavedChanges={form.hasUnsavedChanges} />
    </Screen>
  );
});

/** It stays open if its run is locked or deleted meanwhile, so that nothing typed is lost. */
export const EditRunPage = observer(function EditRunPage({ route }: PageProps<'EditRun'>) {
  const stores = useStores();
  const [form] = useState(() => {
    const run = stores.runs.find(route.params.runId);
    return run && stores.editRun(run);
  });
  useClosesWhenGone(!form || form.state === 'done', null);
  return form && <RunFields form={form} />;
});
