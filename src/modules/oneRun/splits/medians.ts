import type { Series } from '../../../interfaces/samples';
import { firstAtLeast } from '../../basics/maths/firstAtLeast';
import { MIN_READING_SHARE, VALID } from '../samples/limits';
import { gapCapMs } from '../samples/readings';

/** The mean of the two middle values, or the one, among `total` that were counted by value. */
export function medianOfCounts(counts: readonly number[], total: number): number {
  let value = VALID.heartRate.min;
  let seen = counts[value];
  while (seen * 2 < total) seen += counts[++value];
  let upper = value;
  if (seen * 2 === total) while (counts[++upper] === 0);
  return (value + upper) / 2;
}

/** For each stretch of the moving clock, the median whole bpm of the samples that overlap it. */
export function medianBpms({ startMs, endMs, value }: Series, endsMs: readonly number[]): (number | null)[] {
  const count = value.length;
  const noCounts = new Array<number>(VALID.heartRate.max + 1).fill(0);
  let next = 0;
  let spilling: number[] = [];
  return endsMs.map((stretchEndMs, position) => {
    const untilMs = position === endsMs.length - 1 ? Infinity : stretchEndMs;
    const counts = noCounts.concat();
    const carried = spilling;
    const spills = carried.filter((index) => endMs[index] > untilMs);
    for (const index of carried) counts[(value[index] + 0.5) | 0]++;
    let index = next;
    for (; index < count; index++) {
      if (endMs[index] >= untilMs) {
        if (startMs[index] >= untilMs) break;
        if (endMs[index] > untilMs) spills.push(index);
      }
      counts[(value[index] + 0.5) | 0]++;
    }
    const total = carried.length + index - next;
    next = index;
    spilling = spills;
    return total > 0 ? medianOfCounts(counts, total) : null;
  });
}

/** The same, but null for a stretch whose readings are strays, such as the last two of a dying strap. */
export function coveredBpms(moving: Series, endsMs: readonly number[]): (number | null)[] {
  const capMs = gapCapMs(moving);
  return medianBpms(moving, endsMs).map((median, index) => {
    const [fromMs, toMs] = [endsMs[index - 1] ?? 0, endsMs[index]];
    if (median === null || toMs === Infinity) return median;
    const first = firstAtLeast(moving.endMs, fromMs, 0);
    const last = firstAtLeast(moving.startMs, toMs, first) - 1;
    const coveredMs = Math.min(toMs, moving.endMs[last] + capMs) - Math.max(fromMs, moving.startMs[first]);
    return coveredMs < (toMs - fromMs) * MIN_READING_SHARE ? null : median;
  });
}
