import type { RunWindow } from '../../interfaces/run';
import type { Series } from '../../interfaces/samples';

/** Distance against the clock, as points joined by straight lines. Both columns only grow. */
export interface ClockCurve {
  readonly timeMs: number[];
  readonly distanceM: number[];
}

/** Rounding in a long sum must not push a stretch's end past a standstill. */
const ROUNDING_M = 1e-6;

/** Puts steps of the moving clock back on the clock that runs through pauses. */
export function onWallClock({ startMs, endMs, value }: Series, run: RunWindow): ClockCurve {
  const timeMs = [] as number[];
  const distanceM = [] as number[];
  const { pauses } = run;
  let pause = 0;
  let pausedMs = 0;
  let pauseAtMs = pauses.length > 0 ? pauses[0].startMs - run.startMs : Infinity;
  for (let index = 0, count = value.length, size = 0, totalM = 0, reachedMs = -1; index < count; index++) {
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
          timeMs.push(pauseAtMs + pausedMs, pauseAtMs + pausedMs + pauseMs);
          size = distanceM.push(atM, atM);
        }
        pausedMs += pauseMs;
        pauseAtMs = pause + 1 < pauses.length ? pauses[pause + 1].startMs - run.startMs - pausedMs : Infinity;
      }
    }
    timeMs[size] = (reachedMs = end) + pausedMs;
    distanceM[size++] = totalM += stepM;
  }
  return { timeMs, distanceM };
}

/**
 * The least time in which the curve covers a length. The fastest stretch starts or ends on a point, so two
 * indexes that chase each other along the curve meet every candidate.
 */
export function fastestStretchMs({ timeMs, distanceM }: ClockCurve, lengthM: number): number {
  const count = timeMs.length;
  const spanM = lengthM - ROUNDING_M;
  let bestMs = Infinity;
  let from = 0;
  let to = 1;
  while (to < count && distanceM[to] < spanM) to++;
  for (let nextM = distanceM[0] + spanM; to < count; to++) {
    const toM = distanceM[to];
    const toMs = timeMs[to];
    // Each start on a point whose stretch ends in this segment.
    for (; nextM <= toM; nextM = distanceM[++from] + spanM) {
      const beforeMs = timeMs[to - 1];
      const fromMs = timeMs[from];
      if (beforeMs - fromMs >= bestMs) continue;
      const stretchMs = toMs - ((toMs - beforeMs) * (toM - nextM)) / (toM - distanceM[to - 1]) - fromMs;
      if (stretchMs < bestMs) bestMs = stretchMs;
    }
    // The stretch that ends on this point.
    const afterMs = timeMs[from];
    if (toMs - afterMs >= bestMs) continue;
    const stretchMs =
      toMs - afterMs + ((afterMs - timeMs[from - 1]) * (nextM - toM)) / (distanceM[from] - distanceM[from - 1]);
    if (stretchMs < bestMs) bestMs = stretchMs;
  }
  return bestMs;
}
