import { uniq } from 'ramda';
import type { RunLog } from '../../../interfaces/pipeline';
import type { KindsOf, Likeness, Run, RunKind, UnlikeKind } from '../../../interfaces/run';
import type { Summary } from '../../../interfaces/summary';
import { climbOf, isHilly } from '../../oneRun/hills/hills';
import { MIN_RUNS_PER_WINDOW } from '../../oneRun/workout/limits';

export const RUN_KINDS: readonly RunKind[] = ['race', 'intervals', 'hilly', 'treadmill'];

const PLAIN: readonly RunKind[] = [];

export function kindsOf(run: Run, summary: Summary | null, runs: Pick<RunLog, 'entryOf'>): readonly RunKind[] {
  const isIntervals = Boolean(summary?.session) && !runs.entryOf('notIntervals', run);
  const hasHills = isHilly(run, climbOf(run, summary));
  const isRace = Boolean(runs.entryOf('race', run));
  if (!isRace && !isIntervals && !hasHills && !run.isIndoor) return PLAIN;
  const kinds: (RunKind | false)[] = [
    isRace && 'race',
    isIntervals && 'intervals',
    hasHills && 'hilly',
    run.isIndoor && 'treadmill',
  ];
  return kinds.filter((kind) => kind !== false);
}

/** Races, intervals and hills are left out, and then the treadmill or the outdoors, whichever has fewer runs. Null where too few are left. */
export function likeWithLike(runs: readonly Run[], kindsOfRun: KindsOf): Likeness | null {
  const isPlain = (run: Run) => kindsOfRun(run).every((kind) => kind === 'treadmill');
  const plain = runs.filter(isPlain);
  const indoorCount = plain.filter((run) => run.isIndoor).length;
  const isIndoors = indoorCount > plain.length / 2;
  if ((isIndoors ? indoorCount : plain.length - indoorCount) < MIN_RUNS_PER_WINDOW) return null;

  const isAlike = (run: Run) => run.isIndoor === isIndoors && isPlain(run);
  const whyAside = (run: Run): UnlikeKind => kindsOfRun(run)[0] ?? 'outdoor';
  return { isAlike, unlikeKinds: uniq(runs.filter((run) => !isAlike(run)).map(whyAside)).sort() };
}
