import { sortBy } from 'ramda';
import type { RaceEstimates } from '../../../interfaces/bests';
import type { Race, RaceEstimate } from '../../../interfaces/race';
import type { Day, Run } from '../../../interfaces/run';
import { addDays } from '../../basics/calendar/days';
import { raceResultOf } from '../../oneRun/corrections/official';
import { DISTANCES_M } from '../../oneRun/efforts/distances';
import { comparablePaceOf, equivalentSec } from '../../oneRun/workout/pace';
import { isSameDistance } from '../comparing/counterpart';
import { isRace } from '../counting/kinds';
import { runsWithin } from '../volume/totals';

const RACE_DAY_TOLERANCE = 0.05;
const TAPER_DAYS = 21;
const RECOVERY_DAYS = 14;
const LONG_RUN_M = 15_000;
/** How long the result stays on Overview. */
export const RESULT_DAYS = 7;

const isHalfOrMore = (distanceM: number) =>
  distanceM >= DISTANCES_M.half || isSameDistance(distanceM, DISTANCES_M.half);

/** A long run is paced as a race is. */
export const hasMilestones = (run: Run): boolean => run.distanceM >= LONG_RUN_M || isRace(run);

/** The run of that day that is nearest to its distance. */
export function raceRunOf({ day, distanceM }: Race, runs: readonly Run[]): Run | null {
  const offM = (run: Run) => Math.abs(raceResultOf(run).distanceM - distanceM);
  const fitting = runsWithin(runs, { from: day, to: day }).filter((run) => offM(run) <= distanceM * RACE_DAY_TOLERANCE);
  return sortBy(offM, fitting).at(0) ?? null;
}

/** Fastest first. From the half on, any run of that distance serves. */
export function earlierRaces({ day, distanceM }: Race, runs: readonly Run[]): Run[] {
  const serves = (run: Run) =>
    run.day < day &&
    comparablePaceOf(run) !== null &&
    isSameDistance(raceResultOf(run).distanceM, distanceM) &&
    (isHalfOrMore(distanceM) || isRace(run));
  return sortBy((run) => raceResultOf(run).durationSec, runs.filter(serves));
}

/** Less running is the plan just before a race, and just after a long one. */
export function isResting(today: Day, race: Race | null, runs: readonly Run[]): boolean {
  if (race && race.day >= today && race.day <= addDays(today, TAPER_DAYS)) return true;
  const lately = runsWithin(runs, { from: addDays(today, -RECOVERY_DAYS), to: today });
  return lately.some((run) => isRace(run) && isHalfOrMore(run.distanceM));
}

/** Null past the half, where only the marathon has a model. */
export function estimateFor(distanceM: number, { times, marathonRangeSec }: RaceEstimates): RaceEstimate | null {
  const marathon = times.find(({ distance }) => distance === 'full');
  if (marathon && isSameDistance(distanceM, marathon.distanceM))
    return { durationSec: marathon.durationSec, rangeSec: marathonRangeSec };
  const isUpToHalf = distanceM <= DISTANCES_M.half || isSameDistance(distanceM, DISTANCES_M.half);
  return isUpToHalf ? { durationSec: equivalentSec(times[0], distanceM), rangeSec: null } : null;
}
