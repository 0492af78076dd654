import { observer } from 'mobx-react';
import { Readout } from '../../components/charts/Readout';
import { Segmented } from '../../components/controls/Segmented';
import { Card } from '../../components/layout/Card';
import { FigureGrid, Headline } from '../../components/text/Figure';
import {
  distanceMeasure,
  formatDistance,
  formatNumber,
  measure,
  measureText,
  timeMeasure,
} from '../../modules/format/measures';
import { formatLongestTitle, formatPeriodChange, formatVersus } from '../../modules/format/periods';
import { useStores } from '../../stores/useStores';
import { useOpenRun } from '../navigation';

const PERIODS = { week: 'This week', month: 'This month', year: 'This year' };

export const PeriodCard = observer(function PeriodCard() {
  const { overview, settings } = useStores();
  const openRun = useOpenRun();
  const { units } = settings;
  const { period } = overview;
  const { unit, current } = period;
  const { longest } = current;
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
            note: formatVersus(period, ({ durationSec }) => measureText(timeMeasure(durationSec))),
          },
          {
            label: `Runs this ${unit}`,
            measure: measure(current.runs),
            note: formatVersus(period, ({ runs }) => formatNumber(runs)),
          },
        ]}
      />
      {longest && (
        <Readout
          title={formatLongestTitle(period, longest)}
          note={
            formatVersus(period, (totals) =>
              totals.longest ? formatDistance(totals.longest.distanceM, units) : 'none',
            ) ?? ''
          }
          value={formatDistance(longest.distanceM, units)}
          onPress={() => openRun(longest)}
        />
      )}
    </Card>
  );
});
