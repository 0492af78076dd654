import { range } from 'ramda';
import type { HeartRateCourse, RunHeartRate } from '../../../interfaces/curve';
import type { StoredDetail } from '../../../interfaces/details';
import type { RunWindow } from '../../../interfaces/run';
import type { Series, TimeByBpm } from '../../../interfaces/samples';
import { VALID } from '../samples/limits';
import { onMovingClock } from '../samples/movingClock';
import { weighReadings, type WeighedReadings } from '../samples/readings';
import { withoutRows } from '../samples/series';
import { runningTimeMs } from '../workout/movingTime';

/** Readings that cover less of a run give no average or maximum. */
const MIN_SHARE_FOR_AVERAGE = 0.5;

/** Readings that cover this much of a run count as covering all of it. */
const FULL_COVERAGE = 0.9;

/** With more of its time in minutes or longer samples, a run's zones are estimates, and its peak is hidden. */
const MAX_AVERAGED_SHARE = 0.1;

const MAX_HR_HELD_MS = 10_000;

export const NO_HEART_RATE: RunHeartRate = { avgHr: null, maxHr: null, course: null };

function toTimeByBpm(timesMs: readonly number[]): TimeByBpm {
  const found: TimeByBpm = { bpm: [], timeMs: [] };
  for (let bpm = 0; bpm < timesMs.length; bpm++) {
    if (timesMs[bpm] === 0) continue;
    found.bpm.push(bpm);
    found.timeMs.push(timesMs[bpm]);
  }
  return found;
}

/** The highest bpm at or above which that much time was spent. Null with less time in all. */
export function heldBpm({ bpm, timeMs }: TimeByBpm, heldMs: number): number | null {
  for (let index = bpm.length - 1, totalMs = 0; index >= 0; index--) {
    totalMs += timeMs[index];
    if (totalMs >= heldMs) return bpm[index];
  }
  return null;
}

const weigh = (moving: Series, run: RunWindow) => weighReadings(moving, run, VALID.heartRate.max);

/** Whether the samples are more than strays. */
export const hasHeartRate = (samples: Series, run: RunWindow): boolean =>
  weigh(onMovingClock(samples, 'heartRate', run), run) !== null;

/** A sample that spans over half of the run says nothing of its course. */
function courseOf(
  all: Series,
  weighedAll: WeighedReadings,
  run: RunWindow,
  isByMinute: boolean,
): HeartRateCourse | null {
  const halfMs = runningTimeMs(run) / 2;
  const isAverage = (row: number) => all.endMs[row] - all.startMs[row] > halfMs;
  const moving =
    weighedAll.longestSpanMs > halfMs ? withoutRows(all, range(0, all.value.length).filter(isAverage)) : all;
  const weighed = moving === all ? weighedAll : weigh(moving, run);
  if (!weighed) return null;
  const isEstimate = isByMinute || weighed.averagedShare > MAX_AVERAGED_SHARE;
  const { timesMs, coveredShare } = weighed;
  return { moving, timeByBpm: toTimeByBpm(timesMs), coveredShare, isWhole: coveredShare >= FULL_COVERAGE, isEstimate };
}

export function heartRateOf(run: RunWindow, { heartRate: samples, records }: StoredDetail): RunHeartRate {
  const { average: statistic = null, isByMinute = false } = records.heartRate ?? {};
  if (samples.value.length === 0) return { ...NO_HEART_RATE, avgHr: statistic };
  const moving = onMovingClock(samples, 'heartRate', run);
  const weighed = weigh(moving, run);
  if (!weighed) return NO_HEART_RATE;

  const course = courseOf(moving, weighed, run, isByMinute);
  const hasPausedReadings = moving.value.length < samples.value.length;
  const mean = statistic === null || hasPausedReadings ? weighed.mean : statistic;
  const showsPeak = course && !course.isEstimate && course.coveredShare >= MIN_SHARE_FOR_AVERAGE;
  return {
    avgHr: weighed.coveredShare >= MIN_SHARE_FOR_AVERAGE ? mean : null,
    maxHr: showsPeak ? heldBpm(course.timeByBpm, MAX_HR_HELD_MS) : null,
    course,
  };
}

export function sumTimeByBpm(parts: readonly TimeByBpm[]): TimeByBpm {
  const timesMs = new Array<number>(VALID.heartRate.max + 1).fill(0);
  for (const { bpm, timeMs } of parts) {
    for (let index = 0, count = bpm.length; index < count; index++) timesMs[bpm[index]] += timeMs[index];
  }
  return toTimeByBpm(timesMs);
}
