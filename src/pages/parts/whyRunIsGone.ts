import type { News } from '../../interfaces/problems';
import type { RootStore } from '../../stores/RootStore';

export function whyRunIsGone({ recordings, runs }: Pick<RootStore, 'recordings' | 'runs'>, runId: string): News {
  if (recordings.isHidden) return { cause: 'runHidden' };
  if (runs.find(runId)) return { cause: 'runLocked', freeRuns: runs.freeRuns };
  return { cause: recordings.winnerFor(runId) ? 'runUnmeasured' : 'runDeleted' };
}
