import type { BestDistance } from '../../../interfaces/summary';
import { METRES_PER_UNIT } from '../../format/units';

export const DISTANCES_M: Readonly<Record<BestDistance, number>> = {
  '1k': 1000,
  mile: METRES_PER_UNIT.mi,
  '5k': 5000,
  '10k': 10_000,
  half: 21_097.5,
  full: 42_195,
};

/** A faster effort was not made on foot. */
const WORLD_BESTS_SEC: Readonly<Record<BestDistance, number>> = {
  '1k': 130,
  mile: 220,
  '5k': 750,
  '10k': 1560,
  half: 3360,
  full: 7080,
};

/** Shortest first. */
export const BEST_DISTANCES = (Object.keys(DISTANCES_M) as BestDistance[]).map((key) => ({
  key,
  distanceM: DISTANCES_M[key],
  worldBestSec: WORLD_BESTS_SEC[key],
}));
