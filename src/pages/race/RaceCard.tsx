import { observer } from 'mobx-react';
import { useState } from 'react';
import { TextButton } from '../../components/controls/Button';
import { WheelPicker } from '../../components/controls/WheelPicker';
import { Card, CardFoot, Corner } from '../../components/layout/Card';
import { Rows } from '../../components/layout/Rows';
import { FigureGrid } from '../../components/text/Figure';
import { Caption } from '../../components/text/messages';
import type { Race, RaceProgress } from '../../interfaces/race';
import type { Run } from '../../interfaces/run';
import { formatDate, formatShortDate } from '../../modules/format/dates';
import { formatMarathonRange } from '../../modules/format/estimates';
import { clockMeasure, formatClock, paceText, timeMeasure } from '../../modules/format/measures';
import { countdownAnswer, raceName, resultAnswer } from '../../modules/format/race';
import { officialMark } from '../../modules/format/standing';
import { dotted, t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';
import { useStack } from '../navigation';
import { RunItem } from '../parts/RunItem';
import { BuildUpBricks, LongestRow } from './BuildUpParts';

const EarlierChoice = observer(function EarlierChoice({ next, earlier }: { next: Race; earlier: Run }) {
  const { race, notices } = useStores();
  const [isChoosing, setIsChoosing] = useState(false);
  const nameOf = (run: Run) => dotted(formatDate(run.day), officialMark(run) ?? formatClock(run.durationSec));
  return (
    <>
      <CardFoot>
        <Caption>{t('Grey: {race}', { race: nameOf(earlier) })}</Caption>
        {race.earlierRuns.length > 1 && (
          <TextButton
            variant="caption"
            label={t('Compare with…')}
            aria-expanded={isChoosing}
            onPress={() => setIsChoosing(!isChoosing)}
          />
        )}
      </CardFoot>
      {isChoosing && (
        <WheelPicker
          label={t('Compare with')}
          options={race.earlierRuns.map((run) => ({ value: run.id, label: nameOf(run) }))}
          value={earlier.id}
          onChange={(earlierRunId) => notices.ifFailed(race.save({ ...next, earlierRunId }))}
        />
      )}
    </>
  );
});

const Times = observer(function Times({ next: { goalSec, distanceM } }: { next: Race }) {
  const { race, settings } = useStores();
  const { estimate } = race;
  if (!estimate && goalSec === null) return null;
  return (
    <FigureGrid
      figures={[
        estimate !== null && {
          label: t('Estimate'),
          measure: (estimate.rangeSec ? timeMeasure : clockMeasure)(estimate.durationSec),
          note: estimate.rangeSec ? formatMarathonRange(estimate.rangeSec) : undefined,
        },
        goalSec !== null && {
          label: t('Goal'),
          measure: clockMeasure(goalSec),
          note: paceText((goalSec * 1000) / distanceM, settings.units),
        },
      ]}
    />
  );
});

const Road = observer(function Road({ next, progress }: { next: Race; progress: RaceProgress }) {
  const { weeks, earlier, weeksToGo } = progress;
  const behind = earlier?.weeks.some(({ isKnown }) => isKnown) ? earlier : null;
  return (
    <>
      {(behind || weeksToGo < weeks.length) && <BuildUpBricks weeks={weeks} behind={behind?.weeks} />}
      {earlier && behind && <EarlierChoice next={next} earlier={earlier.run} />}
      <LongestRow buildUp={progress} earlier={earlier?.longest} />
      <Times next={next} />
    </>
  );
});

export const RaceCard = observer(function RaceCard() {
  const { race, settings } = useStores();
  const stack = useStack();
  const { next, progress, run } = race;
  if (!next || !progress) return null;
  const name = raceName(next, race.usualDistance, settings.units);
  const { headline, line } = run
    ? resultAnswer(next, name, race.timeOf(run))
    : countdownAnswer(next, name, progress, settings.units);
  return (
    <Card
      title={headline}
      line={line}
      aside={
        <Corner style={{ marginRight: 0, flexShrink: 0 }}>
          <TextButton
            variant="callout"
            label={formatShortDate(next.day)}
            hint={t('Edit race')}
            onPress={() => stack.navigate('EditRace')}
          />
        </Corner>
      }
    >
      {run && (
        <Rows>
          <RunItem run={run} />
        </Rows>
      )}
      {!run && progress.daysToGo >= 0 && <Road next={next} progress={progress} />}
    </Card>
  );
});
