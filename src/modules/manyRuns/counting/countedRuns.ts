import type { CountedRuns, Run, StoredRun } from '../../../interfaces/run';
import { MIN_DISTANCE_M } from '../../oneRun/workout/limits';
import { isTooFast } from '../../oneRun/workout/pace';
import { findRivals } from './duplicates';

const isFarEnough = (run: StoredRun): run is Run => run.distanceM !== null && run.distanceM >= MIN_DISTANCE_M;

/**
 * "Over 10 % farther wins, else own heart rate, else farther" is the same as giving heart rate a bonus
 * of 10 %. As a score it also orders three or more duplicates without a cycle.
 */
const score = (run: Run) => run.distanceM * (run.hasOwnHr ? 11 : 10);

/** The runs that have a duplicate, so that their own heart rate may decide which one counts. */
export const contestedRuns = (newestFirst: readonly StoredRun[]): Run[] => [
  ...findRivals(newestFirst.filter(isFarEnough)).keys(),
];

export function countedRuns(newestFirst: readonly StoredRun[], isChosen: (run: Run) => boolean): CountedRuns {
  const winnerFirst = (a: Run, b: Run) =>
    Number(isChosen(b)) - Number(isChosen(a)) ||
    Number(isTooFast(a)) - Number(isTooFast(b)) ||
    score(b) - score(a) ||
    Number(b.hasOwnHr) - Number(a.hasOwnHr) ||
    b.durationSec - a.durationSec ||
    (a.id < b.id ? -1 : 1);

  const runs = newestFirst.filter(isFarEnough);
  const rivals = findRivals(runs);
  const losers = new Set<Run>();
  const duplicates = new Map<string, Run[]>();
  for (const run of [...rivals.keys()].sort(winnerFirst)) {
    if (losers.has(run)) continue;
    const beaten = (rivals.get(run) ?? []).filter((rival) => !losers.has(rival));
    for (const rival of beaten) losers.add(rival);
    if (beaten.length > 0) duplicates.set(run.id, beaten.sort(winnerFirst));
  }
  return { runs: losers.size === 0 ? runs : runs.filter((run) => !losers.has(run)), duplicates, recordings: runs };
}
