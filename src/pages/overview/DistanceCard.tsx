import { observer } from 'mobx-react';
import { Segmented } from '../../components/controls/Segmented';
import { Card } from '../../components/layout/Card';
import { Caption } from '../../components/text/messages';
import { t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';
import { RunBars } from '../parts/RunBars';

const barUnits = () => ({ week: t('Weeks'), month: t('Months'), year: t('Years') });

export const DistanceCard = observer(function DistanceCard() {
  const { overview, goals, settings } = useStores();
  return (
    <Card title={t('Distance')} aside={<Caption>{settings.units}</Caption>}>
      <Segmented
        label={t('Bars')}
        options={barUnits()}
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
