import type { Effort, RaceEstimate } from '../../../interfaces/bests';
import type { Day } from '../../../interfaces/run';
import { addDays } from '../../basics/calendar/days';
import { BEST_DISTANCES } from '../../oneRun/efforts/distances';
import { equivalentSec } from '../../oneRun/workout/pace';

export const ESTIMATE_DAYS = 90;

const [, FIVE_KM, TEN_KM, HALF] = BEST_DISTANCES;

export const firstEstimateDay = (today: Day): Day => addDays(today, 1 - ESTIMATE_DAYS);

/** From the recent effort that rates best. A marathon needs a half or more, as shorter efforts say little of it. */
export function raceEstimates(efforts: readonly Effort[], today: Day): RaceEstimate[] {
  const from = firstEstimateDay(today);
  const bestFirst = efforts
    .filter(({ run }) => run.day >= from)
    .sort((a, b) => equivalentSec(a, TEN_KM.distanceM) - equivalentSec(b, TEN_KM.distanceM));
  return BEST_DISTANCES.slice(1).flatMap(({ key, distanceM }) => {
    const leastM = (key === 'full' ? HALF : FIVE_KM).distanceM;
    const effort = bestFirst.find((candidate) => candidate.distanceM >= leastM);
    return effort ? [{ distance: key, distanceM, durationSec: equivalentSec(effort, distanceM), from: effort }] : [];
  });
}
