import type { Run } from '../../../interfaces/run';
import { comparablePaceOf } from '../workout/pace';
import { showsHills } from './hills';

const levelDistanceOf = (run: Run) => (showsHills(run, run.climbM) ? (run.summary?.levelDistanceM ?? null) : null);

export const isGradeAdjusted = (run: Run): boolean => levelDistanceOf(run) !== null;

/** Grade-adjusted where that is shown, and without the distance that jumps added. A hilly run without altitude has none. */
export function fairPaceOf(run: Run): number | null {
  const levelM = levelDistanceOf(run);
  if (comparablePaceOf(run) === null || (levelM === null && run.kinds.includes('hilly'))) return null;
  return (run.durationSec * 1000) / (levelM ?? run.distanceM - (run.summary?.lostM ?? 0));
}
