import { uniq } from 'ramda';
import type { RunMarks } from '../../../interfaces/corrections';
import type { Likeness, Run, RunKind, UnlikeKind } from '../../../interfaces/run';
import type { Summary } from '../../../interfaces/summary';
import { MIN_RUNS_PER_WINDOW } from '../../oneRun/workout/limits';

export const RUN_KINDS: readonly RunKind[] = ['race', 'intervals', 'hilly', 'treadmill'];

const PLAIN: readonly RunKind[] = [];

export function kindsOf(
  marks: RunMarks,
  summary: Summary | null,
  hasHills: boolean,
  isIndoor: boolean,
): readonly RunKind[] {
  const isIntervals = Boolean(summary?.session) && !marks.notIntervals;
  if (!marks.race && !isIntervals && !hasHills && !isIndoor) return PLAIN;
  const has = { race: marks.race, intervals: isIntervals, hilly: hasHills, treadmill: isIndoor };
  return RUN_KINDS.filter((kind) => has[kind]);
}

export const isRace = ({ kinds }: Run): boolean => kinds.includes('race');

/** Races, intervals and hills are left out, and then the treadmill or the outdoors, whichever has fewer runs. Null where too few are left. */
export function likeWithLike(runs: readonly Run[]): Likeness | null {
  const isPlain = (run: Run) => run.kinds.every((kind) => kind === 'treadmill');
  const plain = runs.filter(isPlain);
  const indoorCount = plain.filter((run) => run.isIndoor).length;
  const isIndoors = indoorCount > plain.length / 2;
  if ((isIndoors ? indoorCount : plain.length - indoorCount) < MIN_RUNS_PER_WINDOW) return null;

  const isAlike = (run: Run) => run.isIndoor === isIndoors && isPlain(run);
  const whyAside = (run: Run): UnlikeKind => run.kinds[0] ?? 'outdoor';
  return { isAlike, unlikeKinds: uniq(runs.filter((run) => !isAlike(run)).map(whyAside)).sort() };
}
