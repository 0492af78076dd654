import type { RunLog } from '../../../interfaces/pipeline';
import type { Run } from '../../../interfaces/run';

export const SHOE_KINDS = ['shoe', 'defaultShoe'] as const;

/** The runner's choice, "None" too, stands above the default. */
export function shoeIdOf(run: Run, runs: RunLog): number | null {
  const chosen = runs.entryOf('shoe', run);
  return (chosen === undefined ? runs.entryOf('defaultShoe', run) : chosen) ?? null;
}
