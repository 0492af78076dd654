import { observer } from 'mobx-react';
import { useState } from 'react';
import { TextButton } from '../../components/controls/Button';
import { SavingField } from '../../components/controls/SavingField';
import { Meter } from '../../components/feedback/Progress';
import { Column, Row } from '../../components/layout/flex';
import { Hint } from '../../components/text/messages';
import { Digits } from '../../components/text/Text';
import type { GoalUnit } from '../../interfaces/entries';
import { formatGoalProgress, formatOutlook } from '../../modules/format/goals';
import { distanceText } from '../../modules/format/typedDistance';
import { t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';

export const Outlook = observer(function Outlook() {
  const { goals, settings } = useStores();
  const outlook = goals.yearOutlook;
  return outlook && outlook.weeklyM > 0 && <Hint>{formatOutlook(outlook, settings.units)}</Hint>;
});

const GoalForm = observer(function GoalForm({ unit, onClose }: { unit: GoalUnit; onClose: () => void }) {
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

export const PeriodGoal = observer(function PeriodGoal({ unit }: { unit: GoalUnit }) {
  const { goals, settings } = useStores();
  const [isEditing, setIsEditing] = useState(false);
  const progress = goals.progressOf(unit);
  if (isEditing) return <GoalForm unit={unit} onClose={() => setIsEditing(false)} />;
  if (!progress)
    return (
      <TextButton
        variant="callout"
        label={t('Set a {unit, select, week {weekly} other {yearly}} goal', { unit })}
        onPress={() => setIsEditing(true)}
      />
    );
  return (
    <Column>
      <Row $spread>
        <Digits variant="callout">{formatGoalProgress(progress, settings.units)}</Digits>
        <TextButton variant="callout" label={t('Edit goal')} onPress={() => setIsEditing(true)} />
      </Row>
      {progress.leftM !== null && <Meter share={progress.doneM / progress.goalM} tone="distance" />}
    </Column>
  );
});
