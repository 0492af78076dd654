import type { Series } from '../../interfaces/samples';

export const emptySeries = (): Series => ({ startMs: [], endMs: [], value: [] });

export function append(series: Series, startMs: number, endMs: number, value: number): void {
  series.startMs.push(startMs);
  series.endMs.push(endMs);
  series.value.push(value);
}

/** How much of a stretch of time a sorted series covers. A sample without a span covers `instantMs`. */
export function coveredMs({ startMs, endMs }: Series, fromMs: number, toMs: number, instantMs: number): number {
  let totalMs = 0;
  let reachedMs = fromMs;
  for (let index = 0; index < startMs.length; index++) {
    const start = startMs[index];
    const end = Math.min(endMs[index] > start ? endMs[index] : start + instantMs, toMs);
    if (end <= reachedMs || end <= start) continue;
    totalMs += end - Math.max(start, reachedMs);
    reachedMs = end;
  }
  return totalMs;
}
