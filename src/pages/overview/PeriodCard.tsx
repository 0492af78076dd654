import { observer } from 'mobx-react';
import { useState } from 'react';
import { View } from 'react-native';
import { Readout } from '../../components/charts/Readout';
import { SlotBars } from '../../components/charts/SlotBars';
import { TextButton } from '../../components/controls/Button';
import { Segmented } from '../../components/controls/Segmented';
import { MaybeTouchable } from '../../components/controls/Touchable';
import { Card, CardFoot } from '../../components/layout/Card';
import { Column, Row } from '../../components/layout/flex';
import { Figure } from '../../components/text/Figure';
import { Caption, Hint } from '../../components/text/messages';
import type { Slot } from '../../interfaces/analysis';
import { formatDay, formatLongMonth } from '../../modules/format/dates';
import { distanceMeasure, formatDistance, measureText } from '../../modules/format/measures';
import { formatPastChange, formatPeriodChange, lastPeriod, thisPeriod } from '../../modules/format/periods';
import { t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';
import { useOpenDays, useOpenPeriod, useStack } from '../navigation';
import { PeriodGoal } from './PeriodGoal';

/** A period without a run yet leads with the one before. */
const PeriodPicture = observer(function PeriodPicture() {
  const { overview, settings, calendar } = useStores();
  const { units } = settings;
  const [openPeriod, openDays] = [useOpenPeriod(), useOpenDays()];
  const [chosen, setChosen] = useState<number | null>(null);
  const { periodUnit: unit, period, pastPeriod, slots } = overview;
  const totals = pastPeriod?.totals ?? period.current;
  const name = pastPeriod ? lastPeriod(unit) : thisPeriod(unit);
  const distance = distanceMeasure(totals.distanceM, units, unit === 'year' ? 0 : 1);
  const index = Math.min(chosen ?? 0, slots.length - 1);
  const slot = slots[index];
  const nameOf = ({ from }: Slot) => (unit === 'year' ? formatLongMonth(from) : formatDay(from));
  const value = slot.isLocked ? t('Locked') : formatDistance(slot.distanceM, units, 1);
  return (
    <Column $gap="xs">
      <Row $spread $wrap style={{ alignItems: 'flex-end' }}>
        <MaybeTouchable
          label={`${name}, ${measureText(distance)}`}
          onPress={totals.runs > 0 ? () => openPeriod(totals, unit) : undefined}
        >
          {pastPeriod && <Caption>{`${name} `}</Caption>}
          <Figure variant="hero" measure={distance} />
        </MaybeTouchable>
        <View style={{ flexGrow: 1, flexBasis: 120, maxWidth: 320 }}>
          <SlotBars
            summary={t('{period}, with the one before in grey.', { period: name })}
            slots={slots}
            unit={unit}
            today={calendar.today}
            steps={{ index, count: slots.length, text: `${nameOf(slot)}: ${value}`, onStep: setChosen }}
          />
        </View>
      </Row>
      {chosen !== null && (
        <Readout
          title={nameOf(slot)}
          note=""
          value={value}
          onPress={slot.distanceM > 0 ? () => openDays(slot, nameOf(slot)) : undefined}
        />
      )}
    </Column>
  );
});

export const PeriodCard = observer(function PeriodCard() {
  const { overview, race, settings } = useStores();
  const stack = useStack();
  const { periodUnit: unit, period, pastPeriod } = overview;
  const line = pastPeriod
    ? formatPastChange(race.allowingForRest(pastPeriod))
    : formatPeriodChange(period, settings.units);
  return (
    <Card>
      <Segmented
        label={t('Period')}
        options={{ week: thisPeriod('week'), month: thisPeriod('month'), year: thisPeriod('year') }}
        value={unit}
        onChange={(next) => overview.setPeriodUnit(next)}
      />
      <PeriodPicture key={unit} />
      {unit === 'month' ? <Hint>{line}</Hint> : <PeriodGoal key={`goal-${unit}`} unit={unit} line={line} />}
      {unit === 'year' && (
        <CardFoot>
          <TextButton
            variant="callout"
            label={t('Year in review')}
            onPress={() => stack.navigate('Review', { year: Number(period.current.from.slice(0, 4)) })}
          />
        </CardFoot>
      )}
    </Card>
  );
});
