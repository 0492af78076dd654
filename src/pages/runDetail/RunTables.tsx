import { observer } from 'mobx-react';
import { useState } from 'react';
import { Segmented } from '../../components/controls/Segmented';
import { LapsTable } from '../../components/runs/LapsTable';
import { SplitsTable } from '../../components/runs/SplitsTable';
import { Hint } from '../../components/text/messages';
import { NO_SPLITS_MESSAGES, splitsNotes } from '../../modules/format/runDetail';
import { RunDetailStore } from '../../stores/RunDetailStore';
import { useStores } from '../../stores/useStores';
import { HealthSettingsLink } from '../parts/NoRuns';

const SplitsOrReason = observer(function SplitsOrReason({ detail }: { detail: RunDetailStore }) {
  const { units } = useStores().settings;
  const { splits, mayLackAccess, lostM } = detail;
  if (!splits) return null;
  if (mayLackAccess) {
    return (
      <>
        <Hint>
          No splits, as Health shows no distance samples at all. The app may not be allowed to read distance and routes.
        </Hint>
        <HealthSettingsLink />
      </>
    );
  }
  if (!splits.splits) return <Hint>{NO_SPLITS_MESSAGES[splits.reason]}</Hint>;
  const notes = splitsNotes(splits.splits, splits.basis, lostM, units);
  return (
    <>
      <SplitsTable splits={splits.splits} basis={splits.basis} units={units} />
      {notes !== null && <Hint>{notes}</Hint>}
    </>
  );
});

/** The run's reps, splits and laps, as far as it has them, one at a time. */
export const RunTables = observer(function RunTables({ detail }: { detail: RunDetailStore }) {
  const { units } = useStores().settings;
  const [chosen, setChosen] = useState<string | null>(null);
  const { laps, session } = detail;
  const reps = session?.reps ?? [];
  const names = [reps.length > 0 && 'Reps', 'Splits', laps.length > 0 && 'Laps'].filter((name) => name !== false);
  const shown = names.find((name) => name === chosen) ?? names[0];
  return (
    <>
      {names.length > 1 && (
        <Segmented
          label="Table"
          options={Object.fromEntries(names.map((name) => [name, name]))}
          value={shown}
          onChange={setChosen}
        />
      )}
      {shown === 'Reps' && <LapsTable laps={reps} noun="Rep" units={units} />}
      {shown === 'Splits' && <SplitsOrReason detail={detail} />}
      {shown === 'Laps' && <LapsTable laps={laps} noun="Lap" units={units} />}
    </>
  );
});
