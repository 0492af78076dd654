import { seededRandom } from './random';
import type { History, RecordedSample } from './types';

const DAY_MS = 24 * 3600 * 1000;
const SOURCE = 'Apple Watch';

/** How unfit the runner was, from 0 today towards 1 long ago. */
export const unfitness = (yearsAgo: number): number => 1 - Math.exp(-yearsAgo / 1.5);

/** A resting heart rate on each day and a VO₂max on every third, oldest first. */
export function generateDaily(days: number, endMs: number, seed: number): History['daily'] {
  const random = seededRandom(seed + 0.5 * 2 ** 20);
  const [vo2max, restingHr]: RecordedSample[][] = [[], []];
  for (let age = days - 1; age >= 0; age--) {
    const atMs = endMs - age * DAY_MS;
    const level = unfitness(age / 365) + 0.1 * Math.sin(age / 58);
    restingHr.push([atMs - 3600_000, atMs, Math.round(50 + 9 * level + random(-2.5, 2.5)), SOURCE]);
    if (age % 3 === 0) vo2max.push([atMs, atMs, Math.round(10 * (52 - 9 * level + random(-0.5, 0.5))) / 10, SOURCE]);
  }
  return { vo2max, restingHr };
}
