import type { RunEntry, Shoe } from '../../../interfaces/entries';
import type { PastRuns } from '../../../interfaces/habits';
import type { RunLog } from '../../../interfaces/pipeline';
import type { Run } from '../../../interfaces/run';
import { defaultOn } from './defaults';
import { chosenShoeId, wornShoe } from './wornShoe';

/** What a pair's start date would put right, among the runs whose shoe the runner has not chosen. */
export function pastRunsOf(shoe: Shoe, runs: RunLog, shoes: readonly Shoe[]): PastRuns {
  const isOldDefault = (other: Shoe) => other.startDay <= shoe.startDay || (shoe.isDefault && other.id < shoe.id);
  const taken: Run[] = [];
  const released: Run[] = [];
  for (const run of runs.counted) {
    if (chosenShoeId(run, runs, shoes) !== undefined) continue;
    const worn = wornShoe(run, runs, shoes);
    if (worn?.id === shoe.id) {
      if (run.day < shoe.startDay) released.push(run);
    } else if (run.day >= shoe.startDay && (!worn || isOldDefault(worn))) {
      taken.push(run);
    }
  }
  return { taken, released };
}

/** A released run goes to the default of its day. `shoes` are as they will be saved. */
export const entriesOfPastRuns = (
  { taken, released }: PastRuns,
  shoe: Shoe,
  runs: RunLog,
  shoes: readonly Shoe[],
): RunEntry[] => [
  ...taken.flatMap((run) => runs.entriesFor('defaultShoe', run, shoe.id)),
  ...released.flatMap((run) => runs.entriesFor('defaultShoe', run, defaultOn(run.day, shoes)?.id ?? null)),
];
