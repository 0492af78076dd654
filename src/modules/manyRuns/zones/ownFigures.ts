import type { DayValue } from '../../../interfaces/daily';
import type { Day, Run } from '../../../interfaces/run';
import { addDays } from '../../basics/calendar/days';
import { medianInPlace } from '../../basics/maths/median';
import { heldBpm } from '../../oneRun/heartRate/heartRate';
import { isValidMaxHr } from '../../oneRun/heartRate/maxHr';
import { limitsFrom } from '../../oneRun/heartRate/zoneLimits';
import { rangeStart } from '../trends/ranges';

const HELD_MS = 30_000;
const MIN_RUNS = 10;
const RESTING_DAYS = 30;

/** The second highest heart rate that runs held in the year up to the latest, as the highest may be a strap's fault. */
export function suggestedMaxHr(newestFirst: readonly Run[]): number | null {
  const heldBpms: number[] = [];
  const averages: number[] = [];
  let from: Day | null = null;
  for (const { day, summary } of newestFirst) {
    if (from !== null && day < from) break;
    const { timeByBpm, avgHr } = summary ?? {};
    const bpm = timeByBpm ? heldBpm(timeByBpm, HELD_MS) : null;
    if (bpm === null) continue;
    from ??= rangeStart('year', day);
    heldBpms.push(bpm);
    averages.push(avgHr ?? bpm);
  }
  const [, second] = heldBpms.sort((a, b) => b - a);
  if (heldBpms.length < MIN_RUNS || !isValidMaxHr(second)) return null;
  // Easy runs alone would put a typical run in Z5.
  return medianInPlace(averages) < limitsFrom(second)[4] ? second : null;
}

/** The median of the 30 days that end with the latest reading. `values` are oldest first. */
export function restingBpmOf(values: readonly DayValue[]): number | null {
  const latest = values.at(-1);
  if (!latest) return null;
  const from = addDays(latest.day, 1 - RESTING_DAYS);
  return Math.round(medianInPlace(values.filter(({ day }) => day >= from).map(({ value }) => value)));
}
