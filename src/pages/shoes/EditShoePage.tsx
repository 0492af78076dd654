import { observer } from 'mobx-react';
import { useState } from 'react';
import { Button } from '../../components/controls/Button';
import { DatePicker } from '../../components/controls/DatePicker';
import { Field } from '../../components/controls/Field';
import { Toggle } from '../../components/controls/Toggle';
import { DeleteButton } from '../../components/feedback/Dialog';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/flex';
import { Screen } from '../../components/layout/Screen';
import { Hint, Status } from '../../components/text/messages';
import { Text } from '../../components/text/Text';
import type { ShoeMove } from '../../interfaces/habits';
import { formatProblem } from '../../modules/format/problems';
import { formatMove } from '../../modules/format/shoes';
import { sentences, t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';
import { useClosesWhenGone, type PageProps } from '../navigation';
import { DiscardQuestion } from '../parts/DiscardQuestion';

export const EditShoePage = observer(function EditShoePage({ route }: PageProps<'EditShoe'>) {
  const stores = useStores();
  const [form] = useState(() => stores.editShoe(route.params?.shoeId));
  const { draft, errors, shoe } = form;
  const { units } = stores.settings;
  useClosesWhenGone(form.state === 'done', null);
  const describe = (moves: readonly ShoeMove[]) =>
    sentences(...moves.map((move) => formatMove(move, shoe?.id ?? null, stores.entries.shoes)));
  return (
    <Screen bare="bottom">
      <Card>
        <Field label={t('Name')} autoCapitalize="words" {...form.fieldOf('name')} />
        <Row $spread $wrap>
          <Text variant="callout">{t('Start date')}</Text>
          <DatePicker label={t('Start date')} day={draft.startDay} onChange={(startDay) => form.change({ startDay })} />
        </Row>
        {errors.startDay !== undefined && <Status tone="error">{formatProblem(errors.startDay)}</Status>}
        <Field
          label={t('Limit in {units}', { units })}
          placeholder={t('Optional')}
          inputMode="decimal"
          {...form.fieldOf('limit')}
        />
        <Field
          label={t('Starting distance in {units}', { units })}
          placeholder={t('Optional')}
          inputMode="decimal"
          {...form.fieldOf('starting')}
        />
        {!shoe?.retiredDay && (
          <Toggle
            label={t('Default for new runs')}
            isOn={draft.isDefault}
            onChange={(isDefault) => form.change({ isDefault })}
          />
        )}
        {form.moves.length > 0 && <Hint>{describe(form.moves)}</Hint>}
      </Card>
      {form.failure !== null && <Status tone="error">{formatProblem(form.failure)}</Status>}
      <Button label={t('Save')} busy={form.state === 'saving'} onPress={() => void form.submit()} />
      {shoe && (
        <DeleteButton
          label={t('Delete shoe')}
          title={t('Delete “{name}”?', { name: shoe.name })}
          message={sentences(describe(stores.shoes.movesOfDeleting(shoe.id)), t('This can’t be undone.'))}
          onDelete={() => void form.delete()}
        />
      )}
      <DiscardQuestion hasUnsavedChanges={form.hasUnsavedChanges} />
    </Screen>
  );
});
