import type { Interval, RunWindow } from '../../../interfaces/run';
import type { Series } from '../../../interfaces/samples';
import { firstAtLeast } from '../../basics/maths/firstAtLeast';

/** Distance against the clock, as points joined by straight lines. Both columns only grow. */
export interface ClockCurve {
  readonly timeMs: number[];
  readonly distanceM: number[];
}

/** Rounding in a long sum must not push a stretch's end past a standstill. */
const ROUNDING_M = 1e-6;

/** Puts steps of the moving clock back on the clock that runs through pauses. */
export function onWallClock({ startMs, endMs, value }: Series, run: RunWindow): ClockCurve {
  // Overwritten from the start. There is a point more than there are steps, and more for gaps and pauses.
  const timeMs = endMs.concat(0, 0, 0, 0);
  const distanceM = timeMs.concat();
  let size = 0;
  const { pauses } = run;
  let pause = 0;
  let pausedMs = 0;
  let pauseAtMs = pauses.length > 0 ? pauses[0].startMs - run.startMs : Infinity;
  for (let index = 0, count = value.length, totalM = 0, reachedMs = -1; index < count; index++) {
    const start = startMs[index];
    const end = endMs[index];
    const stepM = value[index];
    if (start !== reachedMs || pauseAtMs < end) {
      let hasBegun = false;
      for (; ; pause++) {
        const isDuringStep = pauseAtMs > start;
        if (isDuringStep && !hasBegun) {
          hasBegun = true;
          timeMs[size] = start + pausedMs;
          distanceM[size++] = totalM;
        }
        if (isDuringStep && pauseAtMs >= end) break;
        const pauseMs = pauses[pause].endMs - pauses[pause].startMs;
        if (isDuringStep) {
          const atM = totalM + (stepM * (pauseAtMs - start)) / (end - start);
          for (const atMs of [pauseAtMs, pauseAtMs + pauseMs]) {
            timeMs[size] = atMs + pausedMs;
            distanceM[size++] = atM;
          }
        }
        pausedMs += pauseMs;
        pauseAtMs = pause + 1 < pauses.length ? pauses[pause + 1].startMs - run.startMs - pausedMs : Infinity;
      }
    }
    timeMs[size] = (reachedMs = end) + pausedMs;
    distanceM[size++] = totalM += stepM;
  }
  timeMs.length = distanceM.length = size;
  return { timeMs, distanceM };
}

/**
 * The stretch of the clock in which the curve covers a length soonest. It starts or ends on a point, so two
 * indexes that chase each other along the curve meet every candidate.
 */
export function fastestStretch({ timeMs, distanceM }: ClockCurve, lengthM: number): Interval {
  const spanM = lengthM - ROUNDING_M;
  const timeAt = (after: number, atM: number) =>
    timeMs[after] -
    ((timeMs[after] - timeMs[after - 1]) * (distanceM[after] - atM)) / (distanceM[after] - distanceM[after - 1]);
  let bestMs = Infinity;
  let bestEndMs = 0;
  for (let from = 0, to = 1; (to = firstAtLeast(distanceM, distanceM[from] + spanM, to)) < timeMs.length;) {
    const endMs = timeAt(to, distanceM[from] + spanM);
    if (endMs - timeMs[from] < bestMs) {
      bestMs = endMs - timeMs[from];
      bestEndMs = endMs;
    }
    // No later stretch ends sooner, so one that starts over the best time before this end cannot beat it.
    const worthwhile = firstAtLeast(timeMs, endMs - bestMs, from + 1) - 1;
    if (worthwhile > from) {
      from = worthwhile;
      continue;
    }
    // The stretches that start between this point and the next, and end on a point.
    for (const untilM = distanceM[++from] + spanM; distanceM[to] < untilM; to++) {
      const spanMs = timeMs[to] - timeAt(from, distanceM[to] - spanM);
      if (spanMs < bestMs) {
        bestMs = spanMs;
        bestEndMs = timeMs[to];
      }
    }
  }
  return { startMs: bestEndMs - bestMs, endMs: bestEndMs };
}
