import { observer } from 'mobx-react';
import { Card } from '../../components/layout/Card';
import { FigureGrid, Headline } from '../../components/text/Figure';
import { runsPerWeekMeasure, streakMeasures } from '../../modules/format/habits';
import { t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';
import { RunBars } from '../parts/RunBars';

const method = () =>
  t(
    'The average is over whole weeks that are not locked, empty ones too. A streak counts weeks in a row with a run, and the week in progress cannot break it. With a plus, locked weeks may make it longer.',
  );

export const HowOftenCard = observer(function HowOftenCard() {
  const { habits, coverage } = useStores();
  const { frequency } = habits;
  const streaks = streakMeasures(frequency, coverage.ofWorkouts);
  return (
    <Card title={t('How often')} info={method()}>
      {frequency.runsPerWeek !== null && (
        <Headline tone="distance" measure={runsPerWeekMeasure(frequency.runsPerWeek)} />
      )}
      <FigureGrid
        figures={[
          { label: t('Current streak'), measure: streaks.current },
          { label: t('Longest streak'), measure: streaks.longest },
        ]}
      />
      <RunBars bars={habits.weeks} unit="week" shows="runs" />
    </Card>
  );
});
