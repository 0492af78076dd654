import { fromPairs } from 'ramda';
import type { Effort, RankedEffort, Rankings } from '../../../interfaces/bests';
import type { Run } from '../../../interfaces/run';
import type { BestDistance } from '../../../interfaces/summary';
import { yearOf } from '../../basics/calendar/days';
import { BEST_DISTANCES, DISTANCES_M } from '../../oneRun/efforts/distances';
import { mayEnter } from '../counting/standing';

/** A rank beyond this says nothing. */
export const TOP_PLACES = 10;

/** A race's official time stands above the run's own, also if it is slower. */
export const effortSecOf = ({ official, summary }: Run, distance: BestDistance): number | undefined =>
  official?.distance === distance ? official.durationSec : summary?.effortsSec[distance];

export function effortOf(run: Run, distance: BestDistance): Effort | null {
  const durationSec = effortSecOf(run, distance);
  if (durationSec === undefined) return null;
  const { summary } = run;
  const isOfficial = run.official?.distance === distance;
  return {
    run,
    distance,
    distanceM: DISTANCES_M[distance],
    durationSec,
    isEstimate: !isOfficial && Boolean(summary?.estimatedEfforts.includes(distance)),
    basis: summary?.effortBasis ?? null,
    hasPause: !isOfficial && Boolean(summary?.pausedEfforts.includes(distance)),
    isDownhill: summary?.downhillEfforts.includes(distance),
    isOfficial,
  };
}

/** A run that may enter no record has none. */
export const effortsOfRun = (run: Run): Effort[] =>
  mayEnter(run, 'records') ? BEST_DISTANCES.flatMap(({ key }) => effortOf(run, key) ?? []) : [];

/** More than a history has runs. */
const PLACES = 2 ** 22;

/** The one order of bests: by whole seconds as shown, and the earlier run wins a tie. */
export function fastestRuns(distance: BestDistance, newestFirst: readonly Run[]): Run[] {
  // Time and age are sorted as one number, which on Hermes takes a third of the time.
  const keys: number[] = [];
  const last = newestFirst.length - 1;
  for (let index = 0; index <= last; index++) {
    const timeSec = effortSecOf(newestFirst[index], distance);
    if (timeSec !== undefined) keys.push(Math.round(timeSec) * PLACES + last - index);
  }
  return Array.from(Float64Array.from(keys).sort(), (key) => newestFirst[last - (key % PLACES)]);
}

export function rank(newestFirst: readonly Run[]): Rankings {
  const rankingOf = (distance: BestDistance) =>
    fastestRuns(distance, newestFirst).flatMap((run) => effortOf(run, distance) ?? []);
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

export function withRank(effort: Effort, ranking: readonly Effort[]): RankedEffort {
  const place = ranking.findIndex((other) => other.run.id === effort.run.id) + 1;
  return { ...effort, rank: place, of: ranking.length, isTop: place <= TOP_PLACES };
}
