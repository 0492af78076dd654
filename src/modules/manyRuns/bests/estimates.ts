import { sortBy } from 'ramda';
import type { Effort, Performance, RaceEstimates, RaceTime } from '../../../interfaces/bests';
import type { Day, Run } from '../../../interfaces/run';
import { addDays } from '../../basics/calendar/days';
import { METRES_PER_UNIT } from '../../format/units';
import { DISTANCES_M } from '../../oneRun/efforts/distances';
import { WHOLE_RUN_TOLERANCE, wholeRunTime } from '../../oneRun/efforts/efforts';
import { equivalentSec } from '../../oneRun/workout/pace';

export const ESTIMATE_DAYS = 90;
/** Shorter runs say little of a marathon. */
export const MIN_LONG_RUN_M = 18_000;

export const firstEstimateDay = (today: Day): Day => addDays(today, 1 - ESTIMATE_DAYS);

/** Of the last 90 days, without the runs that set no best. */
export interface EstimateSources {
  readonly efforts: readonly Effort[];
  /** The runs without a curve. */
  readonly untimed: readonly Run[];
  readonly longestM: number;
  readonly weeklyM: number;
}

const asWhole = (run: Run): Performance => ({
  run,
  distance: null,
  distanceM: run.distanceM,
  isEstimate: true,
  ...wholeRunTime(run),
});

/** Midway between Riegel's time and model 1 of Vickers and Vertosick (2016), which allows for the weekly distance. */
function marathonSec(from: Performance, weeklyM: number): number {
  const { full } = DISTANCES_M;
  const riegelSpeed = full / (from.durationSec * (full / from.distanceM) ** 1.07);
  const modelSpeed = 0.16018617 + 0.83076202 * riegelSpeed + 0.006423826 * (weeklyM / METRES_PER_UNIT.mi);
  return (equivalentSec(from, full) + full / modelSpeed) / 2;
}

/** All from the one performance of 5 km or more that gives the fastest 10 km, outdoors if there is one. */
export function raceEstimates({ efforts, untimed, longestM, weeklyM }: EstimateSources): RaceEstimates | null {
  const all = [...efforts, ...untimed.map(asWhole)].filter(({ distanceM }) => distanceM >= DISTANCES_M['5k']);
  const outdoors = all.filter(({ run }) => !run.isIndoor);
  const from = sortBy((each) => equivalentSec(each, DISTANCES_M['10k']), outdoors.length > 0 ? outdoors : all).at(0);
  if (!from) return null;

  const times = (['5k', '10k', 'half'] as const).map((distance): RaceTime => {
    const distanceM = DISTANCES_M[distance];
    return { distance, distanceM, durationSec: equivalentSec(from, distanceM) };
  });
  if (longestM >= MIN_LONG_RUN_M) {
    // The model knows neither a marathon that was just run, nor that one takes longer than two halves.
    const runSecs = outdoors.filter(({ distance }) => distance === 'full').map(({ durationSec }) => durationSec);
    const twoHalvesSec = 2 * equivalentSec(from, DISTANCES_M.half);
    const durationSec = Math.max(twoHalvesSec, Math.min(marathonSec(from, weeklyM), ...runSecs));
    times.push({ distance: 'full', distanceM: DISTANCES_M.full, durationSec });
  }
  return { from, isPartOfRun: from.run.distanceM > from.distanceM * (1 + WHOLE_RUN_TOLERANCE), times };
}
