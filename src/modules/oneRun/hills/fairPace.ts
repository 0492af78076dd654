import type { Run } from '../../../interfaces/run';
import type { Summary } from '../../../interfaces/summary';
import { hasPace } from '../workout/pace';
import { climbOf, isHilly, showsHills } from './hills';

/** Grade-adjusted where that is shown, and without the distance that jumps added. A hilly run without altitude has none. */
export function fairPaceOf(run: Run, summary: Summary | null): number | null {
  if (!hasPace(run)) return null;
  const climbM = climbOf(run, summary);
  const levelM = showsHills(run, climbM) ? (summary?.levelDistanceM ?? null) : null;
  if (levelM === null && isHilly(run, climbM)) return null;
  return (run.durationSec * 1000) / (levelM ?? run.distanceM - (summary?.lostM ?? 0));
}
