import type { OfficialResult, RunMarks } from '../../../interfaces/corrections';
import type { Run, TimedDistance } from '../../../interfaces/run';
import { BEST_DISTANCES } from '../efforts/distances';

/** 42.2 km and 26.2 miles are both the marathon. */
const SAME_DISTANCE = 0.005;

export const bestDistanceNear = (distanceM: number, tolerance = SAME_DISTANCE) =>
  BEST_DISTANCES.find((best) => Math.abs(best.distanceM - distanceM) <= best.distanceM * tolerance);

export function officialOf({ officialMm, officialSec }: RunMarks): OfficialResult | null {
  if (!officialMm || !officialSec) return null;
  const best = bestDistanceNear(officialMm / 1000);
  return { distance: best?.key ?? null, distanceM: best?.distanceM ?? officialMm / 1000, durationSec: officialSec };
}

/** The official result where there is one, and else the run's own. */
export const raceResultOf = (run: Run): TimedDistance => run.official ?? run;
