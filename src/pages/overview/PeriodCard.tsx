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
import {
  distanceMeasure,
  formatDistance,
  formatNumber,
  measure,
  measureText,
  timeMeasure,
} from '../../modules/format/measures';
import {
  formatLongestTitle,
  formatPastChange,
  formatPeriodChange,
  formatUsualWeek,
  formatVersus,
} from '../../modules/format/periods';
import { useStores } from '../../stores/useStores';
import { useOpenPeriod, useOpenRun } from '../navigation';
import { Outlook, PeriodGoal } from './PeriodGoal';

const PERIODS = { week: 'This week', month: 'This month', year: 'This year' };

interface FiguresProps {
  totals: PeriodTotals;
  partial: boolean;
  runsLabel: string;
  /** The line beneath each figure. */
  noteOf?: (figureOf: (totals: PeriodTotals) => string) => string | undefined;
}

const Figures = observer(function Figures({ totals, partial, runsLabel, noteOf }: FiguresProps) {
  const { units } = useStores().settings;
  const openRun = useOpenRun();
  const { longest } = totals;
  return (
    <>
      <FigureGrid
        figures={[
          {
            label: 'Time',
            measure: timeMeasure(totals.durationSec),
            note: noteOf?.(({ durationSec }) => measureText(timeMeasure(durationSec))),
          },
          { label: runsLabel, measure: measure(totals.runs), note: noteOf?.(({ runs }) => formatNumber(runs)) },
        ]}
      />
      {longest && (
        <Readout
          title={formatLongestTitle({ partial }, longest)}
          note={noteOf?.((other) => (other.longest ? formatDistance(other.longest.distanceM, units) : 'none')) ?? ''}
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
  const { unit, current, partial } = period;
  return (
    <>
      <Headline
        variant="largeTitle"
        tone="distance"
        measure={distanceMeasure(current.distanceM, units, 1)}
        note={formatPeriodChange(period, units)}
      />
      {current.runs > 0 && (
        <Figures
          totals={current}
          partial={partial}
          runsLabel={`Runs this ${unit}`}
          noteOf={(figureOf) => formatVersus(period, figureOf)}
        />
      )}
      {usualWeekM !== null && <Hint>{formatUsualWeek(usualWeekM, units)}</Hint>}
    </>
  );
});

const Past = observer(function Past({ past }: { past: PastPeriod }) {
  const { units } = useStores().settings;
  const openPeriod = useOpenPeriod();
  const { unit, totals, partial } = past;
  const distance = distanceMeasure(totals.distanceM, units, 1);
  const change = formatPastChange(past);
  return (
    <>
      <Touchable
        label={[`Last ${unit}: ${measureText(distance)}`, change].filter(Boolean).join(', ')}
        onPress={() => openPeriod(totals, unit)}
      >
        <Row $spread>
          <Column>
            <Text variant="headline">{`Last ${unit}: `}</Text>
            <Figure variant="largeTitle" tone="distance" measure={distance} />
            {change !== null && <Hint>{change}</Hint>}
          </Column>
          <Icon name="forward" size={16} />
        </Row>
      </Touchable>
      <Figures totals={totals} partial={partial} runsLabel={`Runs last ${unit}`} />
      <Hint>{`No run yet this ${unit}.`}</Hint>
    </>
  );
});

export const PeriodCard = observer(function PeriodCard() {
  const { overview } = useStores();
  const { periodUnit: unit, pastPeriod } = overview;
  return (
    <Card>
      <Segmented label="Period" options={PERIODS} value={unit} onChange={(next) => overview.setPeriodUnit(next)} />
      {pastPeriod ? <Past past={pastPeriod} /> : <InProgress />}
      {unit === 'year' && <Outlook />}
      {unit !== 'month' && <PeriodGoal key={unit} unit={unit} />}
    </Card>
  );
});
