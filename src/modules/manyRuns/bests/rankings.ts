import { fromPairs } from 'ramda';
import type { Effort, Rankings } from '../../../interfaces/bests';
import type { Readings } from '../../../interfaces/pipeline';
import type { Run, TimedDistance } from '../../../interfaces/run';
import type { BestDistance, Summary } from '../../../interfaces/summary';
import { yearOf } from '../../basics/calendar/days';
import { addTo } from '../../basics/maths/addTo';
import { BEST_DISTANCES } from '../../oneRun/efforts/distances';

const shownSec = ({ durationSec }: TimedDistance) => Math.round(durationSec);

export function effortsOfRun(run: Run, summary: Summary | null): Effort[] {
  const efforts: Effort[] = [];
  if (!summary) return efforts;
  for (const { key, distanceM } of BEST_DISTANCES) {
    const durationSec = summary.effortsSec[key];
    if (durationSec === undefined) continue;
    const isEstimate = summary.estimatedEfforts.includes(key);
    efforts.push({
      distance: key,
      distanceM,
      durationSec,
      run,
      isEstimate,
      hasPause: summary.pausedEfforts.includes(key),
    });
  }
  return efforts;
}

/** More than a history has runs. */
const PLACES = 2 ** 22;

/** By whole seconds as shown, and the earlier run wins a tie. Time and place are sorted as one number, which on Hermes takes a third of the time. */
function ranked(oldestFirst: readonly Effort[]): Effort[] {
  const keys = new Float64Array(oldestFirst.length);
  oldestFirst.forEach((effort, place) => (keys[place] = shownSec(effort) * PLACES + place));
  return Array.from(keys.sort(), (key) => oldestFirst[key % PLACES]);
}

export function rank(newestFirst: readonly Run[], records: Readings['records']): Rankings {
  const efforts = new Map<BestDistance, Effort[]>();
  for (let index = newestFirst.length - 1; index >= 0; index--) {
    const run = newestFirst[index];
    for (const effort of effortsOfRun(run, records.get(run.id)?.summary ?? null))
      addTo(efforts, effort.distance, effort);
  }
  return fromPairs(BEST_DISTANCES.map(({ key }) => [key, ranked(efforts.get(key) ?? [])]));
}

/** Who is first in each ranking, at a fraction of the cost of ranking. */
export function leadersOf(newestFirst: readonly Run[], records: Readings['records']): Map<BestDistance, Run> {
  const efforts = newestFirst.map(({ id }) => records.get(id)?.summary?.effortsSec);
  const leaders = new Map<BestDistance, Run>();
  for (const { key } of BEST_DISTANCES) {
    for (let index = 0, slowerFromSec = Infinity; index < efforts.length; index++) {
      const timeSec = efforts[index]?.[key];
      if (timeSec === undefined || timeSec >= slowerFromSec) continue;
      leaders.set(key, newestFirst[index]);
      slowerFromSec = Math.round(timeSec) + 0.5;
    }
  }
  return leaders;
}

/** Newest year first. */
export function yearlyBests(ranking: readonly Effort[]): Effort[] {
  const byYear = new Map<number, Effort>();
  for (const effort of ranking) if (!byYear.has(yearOf(effort.run.day))) byYear.set(yearOf(effort.run.day), effort);
  return [...byYear.values()].sort((a, b) => b.run.startMs - a.run.startMs);
}

/** The efforts that were the best when they were run, oldest first. */
export function progression(ranking: readonly Effort[]): Effort[] {
  const bests: Effort[] = [];
  for (const effort of ranking)
    if (bests.length === 0 || effort.run.startMs < bests[0].run.startMs) bests.unshift(effort);
  return bests;
}
