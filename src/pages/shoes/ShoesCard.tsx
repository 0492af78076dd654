import { observer } from 'mobx-react';
import { Button } from '../../components/controls/Button';
import { ListRow } from '../../components/controls/ListRow';
import { Toggle } from '../../components/controls/Toggle';
import { Touchable } from '../../components/controls/Touchable';
import { Meter } from '../../components/feedback/Progress';
import { Card } from '../../components/layout/Card';
import { Column, Row } from '../../components/layout/flex';
import { Fold } from '../../components/layout/Fold';
import { Rows } from '../../components/layout/Rows';
import { Hint } from '../../components/text/messages';
import { Text } from '../../components/text/Text';
import type { ShoeWear } from '../../interfaces/habits';
import { formatCount } from '../../modules/format/measures';
import { formatDefault, formatNoDefault, wearLines } from '../../modules/format/shoes';
import { useStores } from '../../stores/useStores';
import { useStack } from '../navigation';

const ShoeRow = observer(function ShoeRow({ wear }: { wear: ShoeWear }) {
  const { shoe, label: name, distanceM, runCount, isWornOut } = wear;
  const { shoes, calendar, settings, notices } = useStores();
  const stack = useStack();
  const { units } = settings;
  const { id, limitM, isRetired } = shoe;
  return (
    <Column>
      <ListRow
        title={name}
        badge={isWornOut && { icon: 'alert', tone: 'error', text: 'Limit reached' }}
        note={[formatCount(runCount, 'run'), shoes.servesAsDefault(shoe) && formatDefault(shoe, calendar.today)]
          .filter(Boolean)
          .join(' · ')}
        values={wearLines(wear, units)}
        onPress={() => stack.navigate('RunList', { title: name, scope: { shoeId: id } })}
      />
      {limitM !== null && <Meter share={distanceM / limitM} tone={isWornOut ? 'error' : 'distance'} />}
      <Row $spread $wrap>
        <Touchable label={`Edit ${name}`} onPress={() => stack.navigate('ShoeForm', { shoeId: id })}>
          <Text variant="callout" tone="accent">
            Edit
          </Text>
        </Touchable>
        <Toggle
          label="Retired"
          spoken={`Retired: ${name}`}
          isOn={isRetired}
          onChange={(isOn) => void notices.ifFailed(shoes.setRetired(id, isOn))}
        />
      </Row>
    </Column>
  );
});

const rowsOf = (pairs: readonly ShoeWear[]) =>
  pairs.length > 0 && (
    <Rows>
      {pairs.map((wear) => (
        <ShoeRow key={wear.shoe.id} wear={wear} />
      ))}
    </Rows>
  );

export const ShoesCard = observer(function ShoesCard() {
  const { wear, todaysDefault, nextDefault } = useStores().shoes;
  const stack = useStack();
  const retired = wear.filter(({ shoe }) => shoe.isRetired);
  return (
    <Card title="Shoes">
      {wear.length === 0 && <Hint>Add a pair to see how far it has gone, and when it is worn out.</Hint>}
      {rowsOf(wear.filter(({ shoe }) => !shoe.isRetired))}
      {wear.length > 0 && !todaysDefault && <Hint>{formatNoDefault(nextDefault)}</Hint>}
      {retired.length > 0 && <Fold label={formatCount(retired.length, 'retired pair')}>{() => rowsOf(retired)}</Fold>}
      <Button kind="tinted" label="Add shoe" onPress={() => stack.navigate('ShoeForm')} />
    </Card>
  );
});
