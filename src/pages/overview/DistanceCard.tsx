import { observer } from 'mobx-react';
import { TextButton } from '../../components/controls/Button';
import { Segmented } from '../../components/controls/Segmented';
import { Card, CardFoot } from '../../components/layout/Card';
import { Caption } from '../../components/text/messages';
import { formatUsualWeek } from '../../modules/format/periods';
import { t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';
import { useStack } from '../navigation';
import { RunBars } from '../parts/RunBars';

const barUnits = () => ({ week: t('Weeks'), month: t('Months'), year: t('Years') });

export const DistanceCard = observer(function DistanceCard() {
  const { overview, goals, settings, race } = useStores();
  const stack = useStack();
  const { barUnit, usualWeekM } = overview;
  const isRaceToCome = race.progress !== null && race.progress.daysToGo >= 0 && !race.run;
  return (
    <Card
      title={t('Distance')}
      line={barUnit === 'week' && usualWeekM ? formatUsualWeek(usualWeekM, settings.units) : null}
      aside={<Caption style={{ flexShrink: 0 }}>{settings.units}</Caption>}
    >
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
      {!isRaceToCome && (
        <CardFoot>
          <TextButton
            variant="callout"
            label={t('Set your next race')}
            onPress={() => stack.navigate('EditRace', { isNew: true })}
          />
        </CardFoot>
      )}
    </Card>
  );
});
