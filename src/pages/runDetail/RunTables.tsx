import { observer } from 'mobx-react';
import { useState } from 'react';
import { TextButton } from '../../components/controls/Button';
import { Segmented } from '../../components/controls/Segmented';
import { Row } from '../../components/layout/flex';
import { LapsTable } from '../../components/runs/LapsTable';
import { SplitsTable } from '../../components/runs/SplitsTable';
import { Hint } from '../../components/text/messages';
import { splitsNotes } from '../../modules/format/runDetail';
import { formatRepSource } from '../../modules/format/sessions';
import { t } from '../../modules/format/words';
import { RunDetailStore } from '../../stores/screens/RunDetailStore';
import { useStores } from '../../stores/useStores';

/** Where the reps come from, and the way to dismiss them or get them back. */
const SessionChoice = observer(function SessionChoice({ detail }: { detail: RunDetailStore }) {
  const { corrections, notices } = useStores();
  const { run, session, isSessionDismissed } = detail;
  if (!run || (!session && !isSessionDismissed)) return null;
  return (
    <Row $spread $wrap>
      {session && <Hint>{formatRepSource(session)}</Hint>}
      <TextButton
        variant="callout"
        label={session ? t('Not intervals') : t('Show as intervals again')}
        onPress={() => void notices.ifFailed(corrections.mark(run, 'notIntervals', session !== null))}
      />
    </Row>
  );
});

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
      <SessionChoice detail={detail} />
    </>
  );
});
