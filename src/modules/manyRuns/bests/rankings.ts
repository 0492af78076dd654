import { fromPairs } from 'ramda';
import type { Effort, Rankings } from '../../../interfaces/bests';
import type { Run, TimedDistance } from '../../../interfaces/run';
import type { Summary } from '../../../interfaces/summary';
import { yearOf } from '../../basics/calendar/days';
import { BEST_DISTANCES } from '../../oneRun/efforts/distances';

const shownSec = ({ durationSec }: TimedDistance) => Math.round(durationSec);

/** By whole seconds as shown, and the earlier run wins a tie. */
export const fasterFirst = (a: TimedDistance, aRun: Run, b: TimedDistance, bRun: Run): number =>
  shownSec(a) - shownSec(b) || aRun.startMs - bRun.startMs;

export function effortsOfRun(run: Run, summary: Summary | null): Effort[] {
  const efforts: Effort[] = [];
  for (const { key, distanceM } of BEST_DISTANCES) {
    const durationSec = summary?.effortsSec[key];
    if (durationSec === undefined) continue;
    efforts.push({ distance: key, distanceM, durationSec, run, isEstimate: summary?.effortBasis !== 'samples' });
  }
  return efforts;
}

export function rank(efforts: readonly Effort[]): Rankings {
  const rankingOf = (key: string) =>
    efforts.filter(({ distance }) => distance === key).sort((a, b) => fasterFirst(a, a.run, b, b.run));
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
