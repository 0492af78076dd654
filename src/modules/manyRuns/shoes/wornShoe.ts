import type { Shoe } from '../../../interfaces/entries';
import type { RunLog } from '../../../interfaces/pipeline';
import type { Run } from '../../../interfaces/run';

export const SHOE_KINDS = ['shoe', 'defaultShoe'] as const;

/** What the runner chose for the run, null for "None". A pair that has since been deleted is no choice. */
export function chosenShoeId(run: Run, runs: RunLog, shoes: readonly Shoe[]): number | null | undefined {
  const id = runs.entryOf('shoe', run);
  return id === null || shoes.some((shoe) => shoe.id === id) ? id : undefined;
}

/** The runner's choice stands above the default. */
export function wornShoe(run: Run, runs: RunLog, shoes: readonly Shoe[]): Shoe | null {
  const chosen = chosenShoeId(run, runs, shoes);
  const id = chosen === undefined ? runs.entryOf('defaultShoe', run) : chosen;
  return shoes.find((shoe) => shoe.id === id) ?? null;
}
