import { fromPairs } from 'ramda';
import type { Effort, Rankings } from '../../../interfaces/bests';
import type { Run } from '../../../interfaces/run';
import type { BestDistance, Summary, SummaryRecords } from '../../../interfaces/summary';
import { yearOf } from '../../basics/calendar/days';
import { officialOf } from '../../oneRun/corrections/official';
import { BEST_DISTANCES, DISTANCES_M } from '../../oneRun/efforts/distances';

function effortOf(run: Run, distance: BestDistance, summary?: Summary | null): Effort | null {
  const durationSec = summary?.effortsSec[distance];
  if (!summary || durationSec === undefined) return null;
  return {
    run,
    distance,
    distanceM: DISTANCES_M[distance],
    durationSec,
    isEstimate: summary.estimatedEfforts.includes(distance),
    basis: summary.effortBasis,
    hasPause: summary.pausedEfforts.includes(distance),
    isDownhill: summary.downhillEfforts.includes(distance),
    isOfficial: officialOf(run)?.distance === distance,
  };
}

export const effortsOfRun = (run: Run, summary: Summary | null): Effort[] =>
  BEST_DISTANCES.flatMap(({ key }) => effortOf(run, key, summary) ?? []);

/** More than a history has runs. */
const PLACES = 2 ** 22;

/** The one order of bests: by whole seconds as shown, and the earlier run wins a tie. */
export function fastestRuns(distance: BestDistance, newestFirst: readonly Run[], records: SummaryRecords): Run[] {
  // Time and age are sorted as one number, which on Hermes takes a third of the time.
  const keys: number[] = [];
  const last = newestFirst.length - 1;
  for (let index = 0; index <= last; index++) {
    const timeSec = records.get(newestFirst[index].id)?.summary?.effortsSec[distance];
    if (timeSec !== undefined) keys.push(Math.round(timeSec) * PLACES + last - index);
  }
  return Array.from(Float64Array.from(keys).sort(), (key) => newestFirst[last - (key % PLACES)]);
}

export function rank(newestFirst: readonly Run[], records: SummaryRecords): Rankings {
  const rankingOf = (distance: BestDistance) =>
    fastestRuns(distance, newestFirst, records).flatMap(
      (run) => effortOf(run, distance, records.get(run.id)?.summary) ?? [],
    );
  return fromPairs(BEST_DISTANCES.map(({ key }) => [key, rankingOf(key)]));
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
