import { observer } from 'mobx-react';
import { RunRow } from '../../components/RunRow';
import type { Run } from '../../interfaces/run';
import { useStores } from '../../stores/useStores';
import { useStack } from '../routes';

export const RunItem = observer(function RunItem({ run, locked = false }: { run: Run; locked?: boolean }) {
  const { runs, settings } = useStores();
  const stack = useStack();
  const open = () => (locked ? stack.navigate('Unlock') : stack.navigate('RunDetail', { runId: run.id }));
  return <RunRow run={run} paceSecPerKm={runs.paceOf(run)} units={settings.units} locked={locked} onPress={open} />;
});
