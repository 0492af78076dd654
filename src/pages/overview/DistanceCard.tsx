import { observer } from 'mobx-react';
import { Segmented } from '../../components/controls/Segmented';
import { Card } from '../../components/layout/Card';
import { Caption } from '../../components/text/messages';
import { useStores } from '../../stores/useStores';
import { RunBars } from '../parts/RunBars';

const BAR_UNITS = { week: 'Weeks', month: 'Months', year: 'Years' };

export const DistanceCard = observer(function DistanceCard() {
  const { overview, goals, settings } = useStores();
  return (
    <Card title="Distance" aside={<Caption>{`in ${settings.units}`}</Caption>}>
      <Segmented
        label="Bars"
        options={BAR_UNITS}
        value={overview.barUnit}
        onChange={(unit) => overview.setBarUnit(unit)}
      />
      <RunBars
        bars={overview.bars}
        unit={overview.barUnit}
        shows="distance"
        goalM={overview.barUnit === 'week' ? goals.distanceOf('week') : null}
      />
    </Card>
  );
});
