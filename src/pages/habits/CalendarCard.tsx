import { observer } from 'mobx-react';
import { Pager, TextButton } from '../../components/controls/Button';
import { Heatmap } from '../../components/grids/Heatmap';
import { Card, CardFoot, Corner } from '../../components/layout/Card';
import { Headline } from '../../components/text/Figure';
import type { CalendarDay } from '../../interfaces/habits';
import { formatDay } from '../../modules/format/dates';
import { calendarHeadline } from '../../modules/format/habits';
import { t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';
import { useStack } from '../navigation';

export const CalendarCard = observer(function CalendarCard() {
  const { habits, runs, settings } = useStores();
  const stack = useStack();
  const { calendar, years } = habits;
  const { year } = calendar;
  const { units } = settings;

  function open({ day, runs: itsRuns }: CalendarDay) {
    if (itsRuns.length === 0) stack.navigate('Unlock');
    else if (itsRuns.length === 1) stack.navigate('RunDetail', { runId: itsRuns[0].id });
    else stack.navigate('RunList', { title: formatDay(day), scope: { days: { from: day, to: day } } });
  }
  const pager = years.first < years.last && (
    <Corner>
      <Pager
        labels={[t('Earlier year'), t('Later year')]}
        canGo={[year > years.first, year < years.last]}
        go={(step) => habits.setYear(year + step)}
      />
    </Corner>
  );
  return (
    <Card title={String(year)} aside={pager}>
      <Headline tone="distance" {...calendarHeadline(calendar, units)} />
      <Heatmap
        calendar={calendar}
        usualDayM={habits.usualDayM}
        firstWeekday={runs.horizon.firstWeekday}
        units={units}
        onOpen={open}
      />
      <CardFoot>
        <TextButton variant="callout" label={t('Year in review')} onPress={() => stack.navigate('Review', { year })} />
      </CardFoot>
    </Card>
  );
});
