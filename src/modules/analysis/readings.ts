import type { Series, TimeByBpm } from '../../interfaces/samples';
import { MAX_GAP_MS, MAX_VALUE } from '../samples/limits';

/**
 * The time that each reading on the moving clock stands for: its own span plus the capped gap to the
 * next. Time that an earlier sample spans is not counted again.
 */
export function readingWeightsMs({ startMs, endMs }: Series, movingMs: number): number[] {
  const count = startMs.length;
  const maxGapMs = MAX_GAP_MS;
  const weightsMs = startMs.concat();
  for (let index = 0, reachedMs = 0, start = startMs[0]; index < count; index++) {
    const nextMs = index + 1 < count ? startMs[index + 1] : movingMs;
    const end = endMs[index];
    const untilMs = nextMs <= end ? end : nextMs - end > maxGapMs ? end + maxGapMs : nextMs;
    if (start > reachedMs) reachedMs = start;
    if (untilMs > reachedMs) {
      weightsMs[index] = untilMs - reachedMs;
      reachedMs = untilMs;
    } else {
      weightsMs[index] = 0;
    }
    start = nextMs;
  }
  return weightsMs;
}

export function weightedMean(values: readonly number[], weights: readonly number[]): number | null {
  let total = 0;
  let totalWeight = 0;
  for (let index = 0; index < values.length; index++) {
    total += values[index] * weights[index];
    totalWeight += weights[index];
  }
  return totalWeight > 0 ? total / totalWeight : null;
}

/** Adds up time by whole bpm, over the samples of one run or the summaries of many. */
export function sumTimeByBpm(parts: readonly TimeByBpm[]): TimeByBpm {
  const totalsMs = new Array<number>(MAX_VALUE.heartRate + 1).fill(0);
  for (const { bpm, timeMs } of parts) {
    // `| 0` rounds down without a call to Math, which is slow on Hermes.
    for (let index = 0, count = bpm.length; index < count; index++) totalsMs[(bpm[index] + 0.5) | 0] += timeMs[index];
  }
  const sum: TimeByBpm = { bpm: [], timeMs: [] };
  for (let bpm = 0; bpm < totalsMs.length; bpm++) {
    if (totalsMs[bpm] === 0) continue;
    sum.bpm.push(bpm);
    sum.timeMs.push(totalsMs[bpm]);
  }
  return sum;
}
