import type { News } from '../../interfaces/problems';
import type { RunsStore } from '../../stores/history/RunsStore';

export function whyRunIsGone(runs: RunsStore, runId: string): News {
  if (runs.isHidden) return { cause: 'runHidden' };
  return runs.countedFor(runId) ? { cause: 'runLocked', freeRuns: runs.freeRuns } : { cause: 'runDeleted' };
}
