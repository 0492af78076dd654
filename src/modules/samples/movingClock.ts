import type { RunWindow } from '../../interfaces/run';
import type { SampleKind, Series } from '../../interfaces/samples';
import { movingMsAt } from '../runs/movingTime';
import { isAmount } from './limits';

/** A sample that meets a pause or an end of the run, as start, end and value; null when none of it is left. */
function clip(run: RunWindow, kind: SampleKind, startMs: number, endMs: number, value: number): number[] | null {
  const fromMs = movingMsAt(run, startMs);
  const toMs = movingMsAt(run, endMs);
  if (toMs === fromMs) return null;
  const outsideMs = Math.max(0, run.startMs - startMs) + Math.max(0, endMs - run.endMs);
  return [fromMs, toMs, isAmount(kind) ? value * ((toMs - fromMs) / (toMs - fromMs + outsideMs)) : value];
}

/**
 * Moves clean samples onto the run's own clock, which starts at zero and stops in pauses. Samples
 * wholly in a pause or outside the run are dropped, and an amount keeps only its share inside the run.
 */
export function onMovingClock(series: Series, kind: SampleKind, run: RunWindow): Series {
  const { startMs, endMs, value } = series;
  const { pauses } = run;
  const count = value.length;
  // On Hermes, overwriting a copy made by concat() takes a fifth of the time of push().
  const movingStartMs = startMs.concat();
  const movingEndMs = endMs.concat();
  const movingValue = value.concat();
  let kept = 0;
  let index = 0;

  // One turn for each stretch of running, with the pause that ends it.
  for (let stretch = 0, offsetMs = run.startMs; stretch <= pauses.length; stretch++) {
    const pause = stretch < pauses.length ? pauses[stretch] : { startMs: run.endMs, endMs: Infinity };
    const runStartMs = run.startMs;
    const stopMs = pause.startMs;
    const resumeMs = pause.endMs;
    for (; index < count; index++) {
      const start = startMs[index];
      if (start >= resumeMs) break;
      const end = endMs[index];
      if (start >= runStartMs && end <= stopMs) {
        movingStartMs[kept] = start - offsetMs;
        movingEndMs[kept] = end - offsetMs;
        if (kept < index) movingValue[kept] = value[index];
        kept++;
        continue;
      }
      const clipped = clip(run, kind, start, end, value[index]);
      if (!clipped) continue;
      [movingStartMs[kept], movingEndMs[kept], movingValue[kept]] = clipped;
      kept++;
    }
    offsetMs += resumeMs - stopMs;
  }
  movingStartMs.length = movingEndMs.length = movingValue.length = kept;
  return { startMs: movingStartMs, endMs: movingEndMs, value: movingValue };
}
