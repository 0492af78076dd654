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
import { formatMove } from '../../modules/format/shoes';
import { useStores } from '../../stores/useStores';
import { useClosesWhenGone, type PageProps } from '../navigation';
import { DiscardQuestion } from '../parts/DiscardQuestion';

export const ShoeFormPage = observer(function ShoeFormPage({ route }: PageProps<'ShoeForm'>) {
  const stores = useStores();
  const [form] = useState(() => stores.editShoe(route.params?.shoeId));
  const { draft, errors, shoe } = form;
  const { units } = stores.settings;
  useClosesWhenGone(form.state === 'done', null);
  const describe = (moves: readonly ShoeMove[]) =>
    moves.map((move) => formatMove(move, shoe?.id ?? null, stores.entries.shoes)).join(' ');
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
        {!shoe?.retiredDay && (
          <Toggle
            label="Default for new runs"
            isOn={draft.isDefault}
            onChange={(isDefault) => form.change({ isDefault })}
          />
        )}
        {form.moves.length > 0 && <Hint>{describe(form.moves)}</Hint>}
      </Card>
      {form.failure !== null && <Status tone="error">{form.failure}</Status>}
      <Button label="Save" busy={form.state === 'saving'} onPress={() => void form.submit()} />
      {shoe && (
        <DeleteButton
          label="Delete shoe"
          title={`Delete “${shoe.name}”?`}
          message={`${describe(stores.shoes.movesOfDeleting(shoe.id))} This can’t be undone.`.trim()}
          onDelete={() => void form.delete()}
        />
      )}
      <DiscardQuestion hasUnsavedChanges={form.hasUnsavedChanges} />
    </Screen>
  );
});
