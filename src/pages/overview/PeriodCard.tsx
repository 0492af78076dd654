import { observer } from 'mobx-react';
import { Readout } from '../../components/charts/Readout';
import { Segmented } from '../../components/controls/Segmented';
import { Touchable } from '../../components/controls/Touchable';
import { Card } from '../../components/layout/Card';
import { Column, Row } from '../../components/layout/flex';
import { Figure, FigureGrid, Headline } from '../../components/text/Figure';
import { Icon } from '../../components/text/Icon';
import { Hint } from '../../components/text/messages';
import { Text } from '../../components/text/Text';
import type { PastPeriod, PeriodTotals } from '../../interfaces/analysis';
import { formatDay } from '../../modules/format/dates';
import { distanceMeasure, formatDistance, measure, measureText, timeMeasure } from '../../modules/format/measures';
import {
  formatPastChange,
  formatPeriodChange,
  formatUsualWeek,
  lastPeriod,
  thisPeriod,
} from '../../modules/format/periods';
import { t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';
import { useOpenPeriod, useOpenRun } from '../navigation';
import { Outlook, PeriodGoal } from './PeriodGoal';

interface FiguresProps {
  totals: PeriodTotals;
}

const Figures = observer(function Figures({ totals }: FiguresProps) {
  const { units } = useStores().settings;
  const openRun = useOpenRun();
  const { longest } = totals;
  return (
    <>
      <FigureGrid
        figures={[
          { label: t('Time'), measure: timeMeasure(totals.durationSec) },
          { label: t('Runs'), measure: measure(totals.runs) },
        ]}
      />
      {longest && (
        <Readout
          title={t('Longest of these')}
          note={formatDay(longest.day)}
          value={formatDistance(longest.distanceM, units)}
          onPress={() => openRun(longest)}
        />
      )}
    </>
  );
});

const InProgress = observer(function InProgress() {
  const {
    overview,
    settings: { units },
  } = useStores();
  const { period, usualWeekM } = overview;
  const { current } = period;
  return (
    <>
      <Headline
        variant="largeTitle"
        tone="distance"
        measure={distanceMeasure(current.distanceM, units, 1)}
        note={formatPeriodChange(period, units)}
      />
      {current.runs > 0 && <Figures totals={current} />}
      {usualWeekM !== null && <Hint>{formatUsualWeek(usualWeekM, units)}</Hint>}
    </>
  );
});

const Past = observer(function Past({ past }: { past: PastPeriod }) {
  const { units } = useStores().settings;
  const openPeriod = useOpenPeriod();
  const { unit, totals } = past;
  const distance = distanceMeasure(totals.distanceM, units, 1);
  const change = formatPastChange(past);
  return (
    <>
      <Touchable
        label={[lastPeriod(unit), measureText(distance), change].filter(Boolean).join(', ')}
        onPress={() => openPeriod(totals, unit)}
      >
        <Row $spread>
          <Column>
            <Text variant="headline">{lastPeriod(unit)}</Text>
            <Figure variant="largeTitle" tone="distance" measure={distance} />
            {change !== null && <Hint>{change}</Hint>}
          </Column>
          <Icon name="forward" size={16} />
        </Row>
      </Touchable>
      <Figures totals={totals} />
    </>
  );
});

export const PeriodCard = observer(function PeriodCard() {
  const { overview } = useStores();
  const { periodUnit: unit, pastPeriod } = overview;
  return (
    <Card>
      <Segmented
        label={t('Period')}
        options={{ week: thisPeriod('week'), month: thisPeriod('month'), year: thisPeriod('year') }}
        value={unit}
        onChange={(next) => overview.setPeriodUnit(next)}
      />
      {pastPeriod ? <Past past={pastPeriod} /> : <InProgress />}
      {unit === 'year' && <Outlook />}
      {unit !== 'month' && <PeriodGoal key={unit} unit={unit} />}
    </Card>
  );
});
