import type { RunWindow } from '../../../interfaces/run';
import type { Series } from '../../../interfaces/samples';
import { medianInPlace } from '../../basics/maths/median';
import { movingTimeMs, runningTimeMs } from '../workout/movingTime';
import { MAX_GAP_MS, MIN_READING_SHARE, SLOW_SOURCE } from './limits';

/** A minute, less what a pause or the run's end may cut off it. */
const AVERAGED_SPAN_MS = 45_000;

/** How long a reading of this source holds when no other follows it. */
export function gapCapMs({ startMs, endMs }: Series): number {
  const count = startMs.length;
  // Gaps that average this little cannot have a median above the usual cap.
  if (count < SLOW_SOURCE.leastReadings || startMs[count - 1] - startMs[0] <= ((count - 1) * MAX_GAP_MS) / 2) {
    return MAX_GAP_MS;
  }
  const medianMs = medianInPlace(startMs.slice(1).map((start, index) => start - endMs[index]));
  return medianMs > MAX_GAP_MS && medianMs <= SLOW_SOURCE.maxGapMs ? medianMs : MAX_GAP_MS;
}

export interface WeighedReadings {
  readonly mean: number;
  /** The time at each whole value, by that value. */
  readonly timesMs: readonly number[];
  /** Of the run's moving time. */
  readonly coveredShare: number;
  /** Of the weight, that of samples which span about a minute or more. */
  readonly averagedShare: number;
  readonly longestSpanMs: number;
}

/**
 * Weighs readings on the moving clock, each by its own span plus the capped gap to the next. Time that an
 * earlier sample spans is not counted again. Null for strays, which cover too little of the run to stand for it.
 */
export function weighReadings(moving: Series, run: RunWindow, maxValue: number): WeighedReadings | null {
  const { startMs, endMs, value } = moving;
  const count = startMs.length;
  const capMs = gapCapMs(moving);
  const movingMs = movingTimeMs(run);
  const timesMs = new Array<number>(maxValue + 1).fill(0);
  let totalMs = 0;
  let weighted = 0;
  let averagedMs = 0;
  let longestSpanMs = 0;
  for (let index = 0, reachedMs = startMs[0]; index < count; index++) {
    const nextMs = startMs[index + 1] ?? movingMs;
    const end = endMs[index];
    const untilMs = nextMs <= end ? end : nextMs - end > capMs ? end + capMs : nextMs;
    const weightMs = untilMs - reachedMs;
    if (weightMs > 0) {
      const reading = value[index];
      // `| 0` rounds down without a call to Math, which is slow on Hermes.
      timesMs[(reading + 0.5) | 0] += weightMs;
      weighted += reading * weightMs;
      totalMs += weightMs;
      reachedMs = untilMs;
      if (weightMs > capMs && end - startMs[index] >= AVERAGED_SPAN_MS) {
        averagedMs += weightMs;
        longestSpanMs = Math.max(longestSpanMs, end - startMs[index]);
      }
    }
    if (nextMs > reachedMs) reachedMs = nextMs;
  }
  const coveredShare = totalMs / runningTimeMs(run);
  if (!(coveredShare >= MIN_READING_SHARE)) return null;
  return { mean: weighted / totalMs, timesMs, coveredShare, averagedShare: averagedMs / totalMs, longestSpanMs };
}
