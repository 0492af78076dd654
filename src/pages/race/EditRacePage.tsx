import { observer } from 'mobx-react';
import { useState } from 'react';
import { Button } from '../../components/controls/Button';
import { Chips } from '../../components/controls/Chips';
import { DatePicker } from '../../components/controls/DatePicker';
import { Field } from '../../components/controls/Field';
import { DeleteButton } from '../../components/feedback/Dialog';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/flex';
import { Screen } from '../../components/layout/Screen';
import { Status } from '../../components/text/messages';
import { Text } from '../../components/text/Text';
import { distanceTitle } from '../../modules/format/bests';
import { formatProblem } from '../../modules/format/problems';
import { t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';
import { useClosesWhenGone, type PageProps } from '../navigation';
import { DiscardQuestion } from '../parts/DiscardQuestion';

export const EditRacePage = observer(function EditRacePage({ route }: PageProps<'EditRace'>) {
  const stores = useStores();
  const [form] = useState(() => stores.editRace(route.params?.isNew));
  const { draft, errors } = form;
  const { units } = stores.settings;
  useClosesWhenGone(form.state === 'done', null);
  return (
    <Screen bare="bottom">
      <Card>
        <Row $spread $wrap>
          <Text variant="callout">{t('Race day')}</Text>
          <DatePicker label={t('Race day')} day={draft.day} onChange={(day) => form.change({ day })} />
        </Row>
        {errors.day && <Status tone="error">{formatProblem(errors.day)}</Status>}
        <Field label={t('Distance in {units}', { units })} inputMode="decimal" {...form.fieldOf('distance')} />
        <Chips
          label={t('Distance')}
          options={form.usualDistances.map(({ distance, text }) => ({ value: text, label: distanceTitle(distance) }))}
          value={draft.distance}
          onChange={(distance) => form.change({ distance })}
        />
        <Field label={t('Name')} placeholder={t('Optional')} autoCapitalize="words" {...form.fieldOf('name')} />
        <Field
          label={t('Goal time')}
          placeholder={t('Optional, such as 1:45:00')}
          keyboardType="numbers-and-punctuation"
          {...form.fieldOf('goal')}
        />
      </Card>
      {form.failure !== null && <Status tone="error">{formatProblem(form.failure)}</Status>}
      <Button label={t('Save')} busy={form.state === 'saving'} onPress={() => void form.submit()} />
      {form.saved && (
        <DeleteButton
          label={t('Delete race')}
          title={t('Delete this race?')}
          message={t('Your runs stay as they are.')}
          onDelete={() => void form.remove()}
        />
      )}
      <DiscardQuestion hasUnsavedChanges={form.hasUnsavedChanges} />
    </Screen>
  );
});
