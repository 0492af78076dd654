import { observer } from 'mobx-react';
import { Card } from '../../components/layout/Card';
import { FigureGrid, Headline } from '../../components/text/Figure';
import { measure } from '../../modules/format/measures';
import { useStores } from '../../stores/useStores';
import { RunBars } from '../parts/RunBars';

const METHOD =
  'The average is over all whole weeks since your first run, empty ones too. A streak counts weeks in a row with a run, and the week in progress cannot break it.';

const weeksMeasure = (weeks: number) => measure(weeks, weeks === 1 ? 'week' : 'weeks');

export const HowOftenCard = observer(function HowOftenCard() {
  const { habits } = useStores();
  const { runsPerWeek, streakWeeks, longestStreakWeeks } = habits.frequency;
  return (
    <Card title="How often" info={METHOD}>
      {runsPerWeek !== null && (
        <Headline tone="distance" measure={measure(runsPerWeek, 'runs a week', 1)} note="On average" />
      )}
      <FigureGrid
        figures={[
          { label: 'Current streak', measure: weeksMeasure(streakWeeks) },
          { label: 'Longest streak', measure: weeksMeasure(longestStreakWeeks) },
        ]}
      />
      <RunBars bars={habits.recentWeeks} unit="week" shows="runs" />
    </Card>
  );
});
