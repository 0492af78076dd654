import { observer } from 'mobx-react';
import { useState } from 'react';
import { Segmented } from '../../components/controls/Segmented';
import { LapsTable } from '../../components/runs/LapsTable';
import { SplitsTable } from '../../components/runs/SplitsTable';
import { Hint } from '../../components/text/messages';
import { splitsNotes } from '../../modules/format/runDetail';
import { t } from '../../modules/format/words';
import { RunDetailStore } from '../../stores/screens/RunDetailStore';
import { useStores } from '../../stores/useStores';

/** The run's reps, splits and laps, as far as it has them, one at a time. */
export const RunTables = observer(function RunTables({ detail }: { detail: RunDetailStore }) {
  const { units } = useStores().settings;
  const [chosen, setChosen] = useState<string | null>(null);
  const { laps, session, splits, hasUnmeasuredLaps, lostM } = detail;
  const reps = session?.reps ?? [];
  const names = (
    [reps.length > 0 && 'reps', Boolean(splits?.splits) && 'splits', laps.length > 0 && 'laps'] as const
  ).filter((name) => name !== false);
  const titles = { reps: t('Reps'), splits: t('Splits'), laps: t('Laps') };
  const shown = names.find((name) => name === chosen) ?? (hasUnmeasuredLaps ? 'laps' : names[0]);
  const notes = splits?.splits ? splitsNotes(splits.splits, splits.basis, lostM, units) : '';
  return (
    <>
      {names.length > 1 && (
        <Segmented<string>
          label={t('Table')}
          options={Object.fromEntries(names.map((name) => [name, titles[name]]))}
          value={shown}
          onChange={setChosen}
        />
      )}
      {shown === 'reps' && <LapsTable laps={reps} kind="rep" units={units} />}
      {shown === 'splits' && splits?.splits && (
        <SplitsTable splits={splits.splits} basis={splits.basis} units={units} />
      )}
      {shown === 'splits' && notes !== '' && <Hint>{notes}</Hint>}
      {shown === 'laps' && <LapsTable laps={laps} kind="lap" units={units} />}
      {shown === 'laps' && hasUnmeasuredLaps && (
        <Hint>{t('Health kept too little to measure laps this short, or to tell reps.')}</Hint>
      )}
      {shown === 'reps' && reps.some(({ isEstimate }) => isEstimate) && <Hint>{t('≈ is an estimate.')}</Hint>}
    </>
  );
});
