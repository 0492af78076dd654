import { observer } from 'mobx-react';
import { useState } from 'react';
import { Button } from '../../components/controls/Button';
import { DatePicker } from '../../components/controls/DatePicker';
import { Field } from '../../components/controls/Field';
import { Toggle } from '../../components/controls/Toggle';
import { DeleteButton, Dialog } from '../../components/feedback/Dialog';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/flex';
import { Screen } from '../../components/layout/Screen';
import { Status } from '../../components/text/messages';
import { Text } from '../../components/text/Text';
import { pastRunsQuestion } from '../../modules/format/shoes';
import type { ShoeFormStore } from '../../stores/ShoeFormStore';
import { useStores } from '../../stores/useStores';
import { useClosesWhenGone, type PageProps } from '../navigation';
import { DiscardQuestion } from '../parts/DiscardQuestion';

const PastRunsOffer = observer(function PastRunsOffer({ form }: { form: ShoeFormStore }) {
  if (!form.offer) return null;
  const { action, ...question } = pastRunsQuestion(form.offer);
  return (
    <Dialog
      {...question}
      actions={[
        { label: action, onPress: () => void form.submit(true) },
        { label: 'Save only the shoe', kind: 'tinted', onPress: () => void form.submit(false) },
      ]}
      onCancel={() => form.withdrawOffer()}
    />
  );
});

export const ShoeFormPage = observer(function ShoeFormPage({ route }: PageProps<'ShoeForm'>) {
  const stores = useStores();
  const [form] = useState(() => stores.editShoe(route.params?.shoeId));
  const { draft, errors, shoe } = form;
  const { units } = stores.settings;
  useClosesWhenGone(form.state === 'done', null);
  const fieldOf = (name: 'name' | 'limit' | 'starting') => ({
    value: draft[name],
    error: errors[name],
    onChangeText: (text: string) => form.change({ [name]: text }),
  });
  return (
    <Screen bare="bottom">
      <Card>
        <Field label="Name" autoCapitalize="words" {...fieldOf('name')} />
        <Row $spread $wrap>
          <Text variant="callout">Start date</Text>
          <DatePicker label="Start date" day={draft.startDay} onChange={(startDay) => form.change({ startDay })} />
        </Row>
        {errors.startDay !== undefined && <Status tone="error">{errors.startDay}</Status>}
        <Field label={`Limit in ${units}`} placeholder="Optional" inputMode="decimal" {...fieldOf('limit')} />
        <Field
          label={`Starting distance in ${units}`}
          placeholder="Optional"
          inputMode="decimal"
          {...fieldOf('starting')}
        />
        {!shoe?.isRetired && (
          <Toggle
            label="Default for new runs"
            isOn={draft.isDefault}
            onChange={(isDefault) => form.change({ isDefault })}
          />
        )}
      </Card>
      {form.failure !== null && <Status tone="error">{form.failure}</Status>}
      <Button label="Save" busy={form.state === 'saving'} onPress={() => void form.submit()} />
      {shoe && (
        <DeleteButton
          label="Delete shoe"
          title={`Delete “${shoe.name}”?`}
          message="Its runs stay, without a shoe. This can’t be undone."
          onDelete={() => void form.delete()}
        />
      )}
      <PastRunsOffer form={form} />
      <DiscardQuestion hasUnsavedChanges={form.hasUnsavedChanges} />
    </Screen>
  );
});
