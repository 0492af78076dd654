import { observer } from 'mobx-react';
import { Readout } from '../../components/charts/Readout';
import { Card } from '../../components/layout/Card';
import { Headline } from '../../components/text/Figure';
import type { RunListSummary } from '../../interfaces/analysis';
import { formatDay } from '../../modules/format/dates';
import { distanceMeasure, formatDistance } from '../../modules/format/measures';
import { formatListTotals } from '../../modules/format/runList';
import { t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';
import { useOpenRun } from '../navigation';

export const ListSummary = observer(function ListSummary({ summary }: { summary: RunListSummary }) {
  const {
    settings: { units },
  } = useStores();
  const openRun = useOpenRun();
  const { totals, longest } = summary;
  return (
    <Card>
      <Headline
        tone="distance"
        measure={distanceMeasure(totals.distanceM, units, 1)}
        note={formatListTotals(summary)}
      />
      {totals.runs > 1 && longest && (
        <Readout
          title={t('Longest of these')}
          note={formatDay(longest.day)}
          value={formatDistance(longest.distanceM, units)}
          onPress={() => openRun(longest)}
        />
      )}
    </Card>
  );
});
