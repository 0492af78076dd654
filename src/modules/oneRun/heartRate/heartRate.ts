import type { RunWindow, TimedDistance } from '../../../interfaces/run';
import type { Series, TimeByBpm } from '../../../interfaces/samples';
import { VALID } from '../samples/limits';
import { onMovingClock } from '../samples/movingClock';
import { weighReadings } from '../samples/readings';
import { isTooFast } from '../workout/pace';

/** Heart rate lags behind effort, which flatters a shorter run. */
const MIN_SEC_FOR_BEAT_DISTANCE = 20 * 60;

export interface RunHeartRate {
  /** On the moving clock. */
  readonly moving: Series;
  readonly meanBpm: number;
  readonly timeByBpm: TimeByBpm;
}

function toTimeByBpm(timesMs: readonly number[]): TimeByBpm {
  const found: TimeByBpm = { bpm: [], timeMs: [] };
  for (let bpm = 0; bpm < timesMs.length; bpm++) {
    if (timesMs[bpm] === 0) continue;
    found.bpm.push(bpm);
    found.timeMs.push(timesMs[bpm]);
  }
  return found;
}

/** Null when the run has no readings, or only strays. */
export function heartRateOf(samples: Series, run: RunWindow): RunHeartRate | null {
  const moving = onMovingClock(samples, 'heartRate', run);
  const weighed = weighReadings(moving, run, VALID.heartRate.max);
  return weighed && { moving, meanBpm: weighed.mean, timeByBpm: toTimeByBpm(weighed.timesMs) };
}

export function sumTimeByBpm(parts: readonly TimeByBpm[]): TimeByBpm {
  const timesMs = new Array<number>(VALID.heartRate.max + 1).fill(0);
  for (const { bpm, timeMs } of parts) {
    for (let index = 0, count = bpm.length; index < count; index++) timesMs[bpm[index]] += timeMs[index];
  }
  return toTimeByBpm(timesMs);
}

export const metresPerBeat = (run: TimedDistance, avgHr: number | null): number | null =>
  avgHr === null || run.durationSec < MIN_SEC_FOR_BEAT_DISTANCE || isTooFast(run)
    ? null
    : run.distanceM / ((avgHr * run.durationSec) / 60);
