import type { RunsStore } from '../../stores/RunsStore';

export function whyRunIsGone(runs: RunsStore, runId: string): string {
  if (runs.isHidden) return 'Health no longer shows that run.';
  return runs.countedFor(runId)
    ? `That run is locked, as it is not among your latest ${runs.freeRuns}.`
    : 'That run is no longer in Health.';
}
