import { observer } from 'mobx-react';
import { HourGrid } from '../../components/grids/HourGrid';
import { Card } from '../../components/layout/Card';
import { FigureGrid } from '../../components/text/Figure';
import { covered } from '../../modules/format/coverage';
import { usualHoursText, usualWeekdaysText } from '../../modules/format/habits';
import { useStores } from '../../stores/useStores';

const METHOD =
  'The hours in which your runs started, each in the local time of where you ran. The usual day and hour are each counted by themselves.';

export const WhenCard = observer(function WhenCard() {
  const { habits, calendar, coverage } = useStores();
  const { busiestHour, usualTimes } = habits;
  // Start times come with the first sync after an upgrade.
  if (busiestHour.runs === 0) return null;
  return (
    <Card title={covered('Usual times', coverage.ofWorkouts)} info={METHOD}>
      <FigureGrid
        figures={[
          { label: 'Day', measure: [{ value: usualWeekdaysText(usualTimes) }] },
          { label: 'Start', measure: [{ value: usualHoursText(usualTimes, calendar.style.uses24Hours) }] },
        ]}
      />
      <HourGrid grid={habits.weekdayHours} busiest={busiestHour} style={calendar.style} />
    </Card>
  );
});
