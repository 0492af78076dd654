import { observer } from 'mobx-react';
import { Readout } from '../../components/charts/Readout';
import { Segmented } from '../../components/controls/Segmented';
import { Card } from '../../components/layout/Card';
import { FigureGrid, Headline } from '../../components/text/Figure';
import { formatShortDate } from '../../modules/format/dates';
import {
  distanceMeasure,
  formatDistance,
  formatNumber,
  measure,
  measureText,
  timeMeasure,
} from '../../modules/format/measures';
import { formatPeriodChange } from '../../modules/format/takeaways';
import { useStores } from '../../stores/useStores';
import { useOpenRun } from '../navigation';

const PERIODS = { week: 'This week', month: 'This month', year: 'This year' };

export const PeriodCard = observer(function PeriodCard() {
  const { overview, settings } = useStores();
  const openRun = useOpenRun();
  const { units } = settings;
  const { period } = overview;
  const { unit, current, earlier } = period;
  const { longest } = current;
  const before = (text: string) => (earlier ? `vs ${text}` : undefined);
  return (
    <Card>
      <Segmented label="Period" options={PERIODS} value={unit} onChange={(next) => overview.setPeriodUnit(next)} />
      <Headline
        variant="largeTitle"
        tone="distance"
        measure={distanceMeasure(current.distanceM, units, 1)}
        note={formatPeriodChange(period, units)}
      />
      <FigureGrid
        figures={[
          {
            label: 'Time',
            measure: timeMeasure(current.durationSec),
            note: before(measureText(timeMeasure(earlier?.durationSec ?? 0))),
          },
          {
            label: `Runs this ${unit}`,
            measure: measure(current.runs),
            note: before(formatNumber(earlier?.runs ?? 0)),
          },
        ]}
      />
      {longest && (
        <Readout
          title={`Longest, on ${formatShortDate(longest.day)}`}
          note={(earlier?.longest && before(formatDistance(earlier.longest.distanceM, units))) ?? ''}
          value={formatDistance(longest.distanceM, units)}
          onPress={() => openRun(longest)}
        />
      )}
    </Card>
  );
});
