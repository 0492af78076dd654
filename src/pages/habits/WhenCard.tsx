import { observer } from 'mobx-react';
import { HourGrid } from '../../components/grids/HourGrid';
import { Card } from '../../components/layout/Card';
import { Text } from '../../components/text/Text';
import { formatHour, weekdayName } from '../../modules/format/dates';
import { useStores } from '../../stores/useStores';

export const WhenCard = observer(function WhenCard() {
  const { habits, calendar } = useStores();
  const { busiestHour } = habits;
  const { weekday, hour, runs } = busiestHour;
  // Start times come with the first sync after an upgrade.
  if (runs === 0) return null;
  const answer = `Mostly ${weekdayName(weekday + 1)}s, around ${formatHour(hour, calendar.style.uses24Hours)}`;
  return (
    <Card title="When" info="The hours in which your runs started, each in the local time of where you ran.">
      <Text variant="title">{runs > 1 ? answer : 'No usual time yet'}</Text>
      <HourGrid grid={habits.weekdayHours} busiest={busiestHour} style={calendar.style} />
    </Card>
  );
});
