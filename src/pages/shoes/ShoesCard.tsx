import { useFocusEffect } from '@react-navigation/native';
import { observer } from 'mobx-react';
import { partition } from 'ramda';
import { useCallback, useRef, useState } from 'react';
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
import { formatRuns } from '../../modules/format/measures';
import { formatDefault, formatNoDefault, wearLines } from '../../modules/format/shoes';
import { dotted, t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';
import { useStack } from '../navigation';

/** A second tap this soon is the same tap, and must not undo it. */
const DOUBLE_TAP_MS = 500;

const ShoeRow = observer(function ShoeRow({ wear }: { wear: ShoeWear }) {
  const { shoe, label: name, distanceM, runCount, isWornOut } = wear;
  const { shoes, calendar, settings, notices } = useStores();
  const stack = useStack();
  const { units } = settings;
  const { id, limitM, retiredDay } = shoe;
  const turn = shoes.defaults.find((each) => each.shoe.id === id);
  const tappedAtMs = useRef(0);

  function setRetired(isRetired: boolean) {
    if (Date.now() - tappedAtMs.current < DOUBLE_TAP_MS) return;
    tappedAtMs.current = Date.now();
    void notices.ifFailed(shoes.setRetired(id, isRetired));
  }

  return (
    <Column>
      <ListRow
        title={name}
        badge={isWornOut && { icon: 'alert', tone: 'error', text: t('Limit reached') }}
        note={dotted(formatRuns(runCount), turn && formatDefault(turn.from, calendar.today))}
        values={wearLines(wear, units)}
        onPress={() => stack.navigate('RunList', { title: name, scope: { shoeId: id } })}
      />
      {limitM !== null && <Meter share={distanceM / limitM} tone={isWornOut ? 'error' : 'distance'} />}
      <Row $spread $wrap>
        <Touchable label={t('Edit {name}', { name })} onPress={() => stack.navigate('EditShoe', { shoeId: id })}>
          <Text variant="callout" tone="accent">
            {t('Edit')}
          </Text>
        </Touchable>
        <Toggle
          label={t('Retired')}
          spoken={t('Retired: {name}', { name })}
          isOn={retiredDay !== null}
          onChange={setRetired}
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
  const { shoes, calendar } = useStores();
  const { wear, defaults } = shoes;
  const stack = useStack();
  // Pairs change places only when the screen comes to the front, so that no row slides under the finger.
  const [foldedIds, setFoldedIds] = useState(() => shoes.retiredIds);
  useFocusEffect(useCallback(() => setFoldedIds(shoes.retiredIds), [shoes]));
  const [retired, inUse] = partition(({ shoe }) => foldedIds.includes(shoe.id), wear);
  const nextDay = defaults.at(0)?.from ?? null;
  return (
    <Card title={t('Shoes')}>
      {wear.length === 0 && <Hint>{t('Add a pair to see how far it has gone, and when it is worn out.')}</Hint>}
      {rowsOf(inUse)}
      {wear.length > 0 && (nextDay === null || nextDay > calendar.today) && <Hint>{formatNoDefault(nextDay)}</Hint>}
      {retired.length > 0 && (
        <Fold label={t('{count, plural, one {# retired pair} other {# retired pairs}}', { count: retired.length })}>
          {() => rowsOf(retired)}
        </Fold>
      )}
      <Button kind="tinted" label={t('Add shoe')} onPress={() => stack.navigate('EditShoe')} />
    </Card>
  );
});
