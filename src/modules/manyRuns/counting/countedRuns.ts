import type { CountedRuns, Run, StoredRun } from '../../../interfaces/run';
import { MIN_DISTANCE_M } from '../../oneRun/workout/limits';
import { isTooFast } from '../../oneRun/workout/pace';
import { findRivals } from './duplicates';

const isFarEnough = (run: StoredRun): run is Run => run.distanceM !== null && run.distanceM >= MIN_DISTANCE_M;

/** The other recording has missed a part of the run. One that is only farther is more likely to be wrong. */
const holdsMore = (run: Run, other: Run) =>
  run.distanceM > other.distanceM * 1.1 && run.durationSec > other.durationSec * 1.05;

/** The runs that have a duplicate, so that their own heart rate may decide which one counts. */
export const contestedRuns = (newestFirst: readonly StoredRun[]): Run[] => [
  ...findRivals(newestFirst.filter(isFarEnough)).keys(),
];

export function countedRuns(newestFirst: readonly StoredRun[], isChosen: (run: Run) => boolean): CountedRuns {
  const byPrecedence = (a: Run, b: Run) =>
    Number(isChosen(b)) - Number(isChosen(a)) || Number(isTooFast(a)) - Number(isTooFast(b));
  const winnerFirst = (a: Run, b: Run) =>
    byPrecedence(a, b) ||
    Number(b.hasOwnHr) - Number(a.hasOwnHr) ||
    b.distanceM - a.distanceM ||
    b.durationSec - a.durationSec ||
    (a.id < b.id ? -1 : 1);
  const outdoes = (a: Run, b: Run) => byPrecedence(a, b) < 0 || (byPrecedence(a, b) === 0 && holdsMore(a, b));

  const runs = newestFirst.filter(isFarEnough);
  const rivals = findRivals(runs);
  const losers = new Set<Run>();
  const duplicates = new Map<string, Run[]>();
  // A may hold more than B, and B beat C on heart rate, which no sort can order. So a run that is outdone waits a round.
  for (let waiting = [...rivals.keys()].sort(winnerFirst); waiting.length > 0;) {
    const round = waiting;
    waiting = [];
    for (const run of round) {
      if (losers.has(run)) continue;
      const remaining = (rivals.get(run) ?? []).filter((rival) => !losers.has(rival));
      if (remaining.some((rival) => outdoes(rival, run))) {
        waiting.push(run);
        continue;
      }
      for (const rival of remaining) losers.add(rival);
      if (remaining.length > 0) duplicates.set(run.id, remaining.sort(winnerFirst));
    }
  }
  return {
    runs: losers.size === 0 ? runs : runs.filter((run) => !losers.has(run)),
    duplicates,
    rivals,
    recordings: runs,
  };
}
