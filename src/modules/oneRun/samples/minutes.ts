import type { RunWindow } from '../../../interfaces/run';
import type { Series } from '../../../interfaces/samples';
import { LONG_SAMPLE_MS, MAX_GAP_MS } from './limits';
import { append, coveredMs, emptySeries } from './series';

/** Minutes that differ by less than this share are rounding apart. */
const EVEN_TOLERANCE = 1e-3;

/** Most of the time that it covers is in long samples, as when Health has condensed it. */
export function isCoarse(series: Series): boolean {
  const { startMs, endMs } = series;
  let longMs = 0;
  for (let index = 0; index < startMs.length; index++) {
    const spanMs = endMs[index] - startMs[index];
    if (spanMs > LONG_SAMPLE_MS) longMs += spanMs;
  }
  return longMs > 0 && longMs > coveredMs(series, -Infinity, Infinity, MAX_GAP_MS) / 2;
}

/** Whether the minutes show anything inside a long sample. Those of a plain one only share it out evenly. */
export function seesInside(minutes: Series, samples: Series): boolean {
  let first = 0;
  return samples.startMs.some((fromMs, sample) => {
    while (minutes.startMs[first] < fromMs) first++;
    for (let index = first + 1; minutes.endMs[index] <= samples.endMs[sample]; index++) {
      if (Math.abs(minutes.value[index] - minutes.value[first]) > minutes.value[first] * EVEN_TOLERANCE) return true;
    }
    return false;
  });
}

/** Ends the last minute with the run, or with its samples, so that all of its amount counts. */
export function trimMinutes(minutes: Series, run: RunWindow, lastSampleEndMs = Infinity): Series {
  const untilMs = Math.min(run.endMs, lastSampleEndMs);
  const trimmed = emptySeries();
  minutes.startMs.forEach((startMs, index) => {
    if (startMs < untilMs) append(trimmed, startMs, Math.min(minutes.endMs[index], untilMs), minutes.value[index]);
  });
  return trimmed;
}
