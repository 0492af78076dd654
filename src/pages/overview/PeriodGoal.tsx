import { observer } from 'mobx-react';
import { useState } from 'react';
import { TextButton } from '../../components/controls/Button';
import { SavingField } from '../../components/controls/SavingField';
import { Meter } from '../../components/feedback/Progress';
import { CardFoot } from '../../components/layout/Card';
import { Column, Row, WideFill } from '../../components/layout/flex';
import { Hint } from '../../components/text/messages';
import { Digits } from '../../components/text/Text';
import type { GoalUnit } from '../../interfaces/entries';
import { formatGoalProgress, formatLastWeek, formatOutlook } from '../../modules/format/goals';
import { distanceText } from '../../modules/format/typedDistance';
import { t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';

const GoalFields = observer(function GoalFields({ unit, onClose }: { unit: GoalUnit; onClose: () => void }) {
  const { goals, settings, notices } = useStores();
  const goalM = goals.distanceOf(unit);

  async function save(text: string) {
    const error = await goals.set(unit, text);
    if (error === null) onClose();
    return error;
  }

  return (
    <Column>
      <SavingField
        label={t('{unit, select, week {Weekly} other {Yearly}} goal in {units}', { unit, units: settings.units })}
        saved={distanceText(goalM, settings.units)}
        inputMode="decimal"
        autoFocus
        savesOnLeaving={false}
        onSave={save}
      />
      <Row $gap="xl" $wrap>
        <TextButton label={t('Cancel')} onPress={onClose} />
        {goalM !== null && (
          <TextButton
            label={t('Remove goal')}
            onPress={() => void notices.ifFailed(goals.remove(unit)).then(onClose)}
          />
        )}
      </Row>
    </Column>
  );
});

/** The period's own line, and beneath it how its goal stands. */
export const PeriodGoal = observer(function PeriodGoal({ unit, line }: { unit: GoalUnit; line: string }) {
  const { goals, settings } = useStores();
  const { units } = settings;
  const [isEditing, setIsEditing] = useState(false);
  if (isEditing) return <GoalFields unit={unit} onClose={() => setIsEditing(false)} />;
  const progress = goals.progressOf(unit);
  const outlook = unit === 'year' && !progress?.leftM ? goals.yearOutlook : null;
  const lastWeekShortM = unit === 'week' ? goals.lastWeekShortM : null;
  const lines = [
    lastWeekShortM !== null && formatLastWeek(lastWeekShortM, units),
    progress && formatGoalProgress(progress, units),
    outlook && outlook.weeklyM > 0 && formatOutlook(outlook, units),
  ].filter((text) => typeof text === 'string');
  return (
    <>
      {progress && progress.leftM !== null && progress.doneM > 0 && (
        <Meter share={progress.doneM / progress.goalM} tone="distance" />
      )}
      <CardFoot>
        <WideFill>
          <Hint>{line}</Hint>
          {lines.map((text) => (
            <Digits key={text} variant="callout">
              {text}
            </Digits>
          ))}
        </WideFill>
        <TextButton
          variant="callout"
          label={progress ? t('Edit goal') : t('Set a goal')}
          onPress={() => setIsEditing(true)}
        />
      </CardFoot>
    </>
  );
});
