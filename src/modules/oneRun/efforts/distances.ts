import type { BestDistance } from '../../../interfaces/summary';

/** Shortest first. An effort under `worldBestSec` was not made on foot. */
export const BEST_DISTANCES: readonly { key: BestDistance; distanceM: number; worldBestSec: number }[] = [
  { key: '1k', distanceM: 1000, worldBestSec: 130 },
  { key: '5k', distanceM: 5000, worldBestSec: 750 },
  { key: '10k', distanceM: 10_000, worldBestSec: 1560 },
  { key: 'half', distanceM: 21_097.5, worldBestSec: 3360 },
  { key: 'full', distanceM: 42_195, worldBestSec: 7080 },
];
