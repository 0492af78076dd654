import type { RunWindow } from '../../../interfaces/run';
import type { SampleKind, Series } from '../../../interfaces/samples';
import { movingMsAt } from '../workout/movingTime';
import { isAmount } from './limits';
import { withoutRows } from './series';

/** A sample that meets a pause or an end of the run, as start, end and value; null when none of it is left. */
function clip(run: RunWindow, kind: SampleKind, startMs: number, endMs: number, value: number): number[] | null {
  const fromMs = movingMsAt(run, startMs);
  const toMs = movingMsAt(run, endMs);
  if (toMs === fromMs) return null;
  const outsideMs = Math.max(0, run.startMs - startMs) + Math.max(0, endMs - run.endMs);
  return [fromMs, toMs, isAmount(kind) ? value * ((toMs - fromMs) / (toMs - fromMs + outsideMs)) : value];
}

/** Moves samples back from `index` on, for as long as they end by `stopMs`. Returns the index of the first that does not. */
function shiftUntil({ startMs, endMs }: Series, index: number, stopMs: number, offsetMs: number): number {
  // Past the last sample the end is undefined, which ends the loop too.
  for (let end = endMs[index]; end <= stopMs; end = endMs[++index]) {
    startMs[index] -= offsetMs;
    endMs[index] = end - offsetMs;
  }
  return index;
}

/**
 * Moves clean samples onto the run's own clock, which starts at zero and stops in pauses. Samples
 * wholly in a pause or outside the run are dropped, and an amount keeps only its share inside the run.
 */
export function onMovingClock(series: Series, kind: SampleKind, run: RunWindow): Series {
  // On Hermes, overwriting a copy made by concat() takes a fifth of the time of push().
  const moving = { startMs: series.startMs.concat(), endMs: series.endMs.concat(), value: series.value.concat() };
  const { startMs, endMs, value } = moving;
  const { pauses } = run;
  const dropped: number[] = [];
  let index = 0;

  // One turn for each stretch of running, with the pause that ends it.
  for (let stretch = 0, offsetMs = run.startMs; stretch <= pauses.length; stretch++) {
    const pause = stretch < pauses.length ? pauses[stretch] : { startMs: run.endMs, endMs: Infinity };
    for (; ; index++) {
      if (startMs[index] >= run.startMs) index = shiftUntil(moving, index, pause.startMs, offsetMs);
      if (!(startMs[index] < pause.endMs)) break;
      const clipped = clip(run, kind, startMs[index], endMs[index], value[index]);
      if (clipped) [startMs[index], endMs[index], value[index]] = clipped;
      else dropped.push(index);
    }
    offsetMs += pause.endMs - pause.startMs;
  }
  return withoutRows(moving, dropped);
}
