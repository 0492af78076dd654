import type { Run, TimedDistance } from '../../../interfaces/run';
import type { BestDistance } from '../../../interfaces/summary';
import { BEST_DISTANCES } from '../efforts/distances';

/** 42.2 km and 26.2 miles are both the marathon. */
const SAME_DISTANCE = 0.005;

export const bestDistanceNear = (distanceM: number, tolerance = SAME_DISTANCE) =>
  BEST_DISTANCES.find((best) => Math.abs(best.distanceM - distanceM) <= best.distanceM * tolerance);

/** A race's own result, as the runner typed it. */
export function officialOf({ correction }: Run): (TimedDistance & { readonly distance: BestDistance | null }) | null {
  if (!correction?.officialMm || !correction.officialSec) return null;
  const best = bestDistanceNear(correction.officialMm / 1000);
  return {
    distance: best?.key ?? null,
    distanceM: best?.distanceM ?? correction.officialMm / 1000,
    durationSec: correction.officialSec,
  };
}

/** The official result where there is one, and else the run's own. */
export const raceResultOf = (run: Run): TimedDistance => officialOf(run) ?? run;
