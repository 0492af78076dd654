import { splitEvery } from 'ramda';
import type { Series } from '../../../interfaces/samples';

export const emptySeries = (): Series => ({ startMs: [], endMs: [], value: [] });

export function append(series: Series, startMs: number, endMs: number, value: number): void {
  series.startMs.push(startMs);
  series.endMs.push(endMs);
  series.value.push(value);
}

/** How much of a stretch of time a sorted series covers, if each sample holds for `holdMs` after its end. */
export function coveredMs({ startMs, endMs }: Series, fromMs: number, toMs: number, holdMs: number): number {
  let totalMs = 0;
  let reachedMs = fromMs;
  for (let index = 0, count = startMs.length; index < count; index++) {
    const start = startMs[index];
    const heldMs = endMs[index] + holdMs;
    const end = heldMs < toMs ? heldMs : toMs;
    if (end <= reachedMs || end <= start) continue;
    totalMs += end - (start > reachedMs ? start : reachedMs);
    reachedMs = end;
  }
  return totalMs;
}

/** What samples that do not overlap add up to by each of these ascending times. */
export function amountsAt({ startMs, endMs, value }: Series, timesMs: readonly number[], scale = 1): number[] {
  const amounts = timesMs.concat();
  for (let place = 0, index = 0, reached = 0; place < timesMs.length; place++) {
    const atMs = timesMs[place];
    // Past the last sample the end is undefined, which ends the loop too.
    while (endMs[index] <= atMs) reached += value[index++];
    const begun =
      startMs[index] < atMs ? (value[index] * (atMs - startMs[index])) / (endMs[index] - startMs[index]) : 0;
    amounts[place] = (reached + begun) * scale;
  }
  return amounts;
}

/** `rows` are ascending. The series itself when there are none. */
export function withoutRows(series: Series, rows: readonly number[]): Series {
  if (rows.length === 0) return series;
  const bounds = [-1, ...rows].map((row, at) => [row + 1, rows[at] ?? Infinity]).filter(([from, to]) => from < to);
  const rest = (column: number[]) => joined(bounds.map(([from, to]) => column.slice(from, to)));
  return { startMs: rest(series.startMs), endMs: rest(series.endMs), value: rest(series.value) };
}

/** As `flat`, which is many times slower than `concat`. In batches, as a call takes only so many arguments. */
export const joined = (parts: readonly number[][]): number[] =>
  splitEvery(1000, parts).reduce<number[]>((all, batch) => all.concat(...batch), []);
