import type { Run, StoredRun } from '../../interfaces/run';
import { MIN_DISTANCE_M } from './limits';

const isFarEnough = (run: StoredRun): run is Run => run.distanceM !== null && run.distanceM >= MIN_DISTANCE_M;

/** Some apps save a workout that ends as it starts; its duration then gives its extent. */
const reachMs = (run: Run) => Math.max(run.endMs, run.startMs + run.durationSec * 1000);

/** For each run with duplicates, the runs that overlap it by more than half of the shorter one. */
function findRivals(newestFirst: readonly Run[]): Map<Run, Run[]> {
  const rivals = new Map<Run, Run[]>();
  const link = (run: Run, rival: Run) => rivals.get(run)?.push(rival) ?? rivals.set(run, [rival]);
  for (let index = 1; index < newestFirst.length; index++) {
    const run = newestFirst[index];
    const endMs = reachMs(run);
    for (let next = index - 1; next >= 0 && newestFirst[next].startMs < endMs; next--) {
      const later = newestFirst[next];
      const laterEndMs = reachMs(later);
      const shorterMs = Math.min(endMs - run.startMs, laterEndMs - later.startMs);
      if (Math.min(endMs, laterEndMs) - later.startMs > shorterMs / 2) {
        link(run, later);
        link(later, run);
      }
    }
  }
  return rivals;
}

/**
 * "Over 10 % farther wins, else own heart rate, else farther" is the same as giving heart rate a bonus
 * of 10 %. As a score it also orders three or more duplicates without a cycle.
 */
const score = (run: Run) => run.distanceM * (run.hasOwnHr ? 11 : 10);

const winnerFirst = (a: Run, b: Run) =>
  score(b) - score(a) ||
  Number(b.hasOwnHr) - Number(a.hasOwnHr) ||
  b.durationSec - a.durationSec ||
  (a.id < b.id ? -1 : 1);

/** The runs that overlap another, so that their own heart rate may decide which one counts. */
export const contestedRuns = (newestFirst: readonly StoredRun[]): Run[] => [
  ...findRivals(newestFirst.filter(isFarEnough)).keys(),
];

export function countedRuns(newestFirst: readonly StoredRun[]): Run[] {
  const runs = newestFirst.filter(isFarEnough);
  const rivals = findRivals(runs);
  const losers = new Set<Run>();
  for (const run of [...rivals.keys()].sort(winnerFirst)) {
    if (!losers.has(run)) rivals.get(run)?.forEach((rival) => losers.add(rival));
  }
  return losers.size === 0 ? runs : runs.filter((run) => !losers.has(run));
}
