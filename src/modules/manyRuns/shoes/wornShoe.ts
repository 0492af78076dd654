import type { Shoe } from '../../../interfaces/entries';
import type { ShoeMove, ShoeWear } from '../../../interfaces/habits';
import type { RecordingLog } from '../../../interfaces/pipeline';
import type { Run } from '../../../interfaces/run';
import { shoeLabel } from '../../format/shoes';
import { defaultOn, timelineOf } from './timeline';

/** A sum of distances can fall a hair short of the limit that it equals. */
const ROUNDING_M = 1e-3;

export type WornShoe = (run: Run) => Shoe | null;

/** The runner's choice, "None" too, stands above the default of the run's day. */
export function wornShoes(shoes: readonly Shoe[], recordings: Pick<RecordingLog, 'entryOf'>): WornShoe {
  const timeline = timelineOf(shoes);
  return (run) => {
    const chosenId = recordings.entryOf('shoe', run);
    return chosenId === undefined ? defaultOn(run.day, timeline) : (shoes.find(({ id }) => id === chosenId) ?? null);
  };
}

/** Newest pair first. */
export function wearOfShoes(shoes: readonly Shoe[], worn: WornShoe, runs: readonly Run[]): ShoeWear[] {
  const sums = new Map(shoes.map((shoe) => [shoe.id, { shoe, distanceM: shoe.startingM, runCount: 0 }]));
  for (const run of runs) {
    const sum = sums.get(worn(run)?.id ?? -1);
    if (!sum) continue;
    sum.distanceM += run.distanceM;
    sum.runCount++;
  }
  return [...sums.values()]
    .map((sum) => ({
      ...sum,
      label: shoeLabel(sum.shoe, shoes),
      isWornOut: sum.distanceM + ROUNDING_M >= (sum.shoe.limitM ?? Infinity),
    }))
    .reverse();
}

/** The largest move first. */
export function movesBetween(before: WornShoe, after: WornShoe, runs: readonly Run[]): ShoeMove[] {
  const moves = new Map<string, ShoeMove>();
  for (const run of runs) {
    const [from, to] = [before(run), after(run)];
    if (from?.id === to?.id) continue;
    const key = `${from?.id} ${to?.id}`;
    moves.set(key, { from, to, runs: (moves.get(key)?.runs ?? 0) + 1 });
  }
  return [...moves.values()].sort((a, b) => b.runs - a.runs);
}
