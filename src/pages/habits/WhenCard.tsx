import { observer } from 'mobx-react';
import { HourGrid } from '../../components/grids/HourGrid';
import { Card } from '../../components/layout/Card';
import { FigureGrid } from '../../components/text/Figure';
import { usualHoursText, usualWeekdaysText } from '../../modules/format/habits';
import { t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';

const method = () =>
  t(
    'The hours in which your runs started, each in the local time of where you ran. The usual day and hour are each counted by themselves.',
  );

export const WhenCard = observer(function WhenCard() {
  const { habits, calendar } = useStores();
  const { busiestHour, usualTimes } = habits;
  return (
    <Card title={t('Usual times')} info={method()}>
      <FigureGrid
        figures={[
          { label: t('Day'), measure: [{ value: usualWeekdaysText(usualTimes) }] },
          { label: t('Start'), measure: [{ value: usualHoursText(usualTimes, calendar.style.uses24Hours) }] },
        ]}
      />
      <HourGrid grid={habits.weekdayHours} busiest={busiestHour} style={calendar.style} />
    </Card>
  );
});
