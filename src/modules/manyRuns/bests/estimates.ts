import { mean, sortBy, uniq } from 'ramda';
import type { Horizon } from '../../../interfaces/analysis';
import type { NoEstimatesReason, Performance, RaceEstimates, RaceTime } from '../../../interfaces/bests';
import type { Day, Run, TimedDistance } from '../../../interfaces/run';
import { addDays, addMonths, monthOf, sameDayIn } from '../../basics/calendar/days';
import { METRES_PER_UNIT, secPerKmOf } from '../../format/units';
import { raceResultOf } from '../../oneRun/corrections/official';
import { DISTANCES_M } from '../../oneRun/efforts/distances';
import { WHOLE_RUN_TOLERANCE, wholeRunTime } from '../../oneRun/efforts/efforts';
import { fairPaceOf } from '../../oneRun/hills/fairPace';
import { equivalentSec } from '../../oneRun/workout/pace';
import { mayEnter } from '../counting/standing';
import { runsWithin, totalsOf } from '../volume/totals';
import { recentWeeks } from '../volume/weeklyMean';
import { effortsOfRun } from './rankings';

export const ESTIMATE_DAYS = 90;
/** Shorter runs say little of a marathon. */
export const MIN_LONG_RUN_M = 18_000;

export const firstEstimateDay = (today: Day): Day => addDays(today, 1 - ESTIMATE_DAYS);

/** A marathon of this time still says something of the next. */
const MARATHON_MONTHS = 18;

/** A marathon as a watch measures it, which may be 5 % long. */
const MARATHON_M = { least: 41_900, most: 44_300 };

const MARATHON_RANGE = [0.94, 1.12];

export interface EstimateSources {
  /** Newest first, without the runs that set no best. */
  readonly eligible: readonly Run[];
  /** Newest first. */
  readonly visible: readonly Run[];

  readonly horizon: Horizon;
}

interface Candidate {
  readonly from: Performance;
  readonly levelSec: number | null;
}

const onTheLevel = ({ from, levelSec }: Candidate): TimedDistance => ({
  distanceM: from.distanceM,
  durationSec: levelSec ?? from.durationSec,
});

/** Its efforts, and without a curve the whole run. A hilly run's count only by their time on the level. */
function candidatesOf(run: Run): Candidate[] {
  const { summary, official } = run;
  if (!summary) return [];
  const whole: Performance = {
    run,
    distance: null,
    distanceM: run.distanceM,
    isEstimate: true,
    basis: null,
    ...wholeRunTime(run),
  };

  const performances = [...effortsOfRun(run), ...(summary.effortBasis === null && !official ? [whole] : [])];
  return performances
    .map((from) => ({ from, levelSec: (from.distance && summary.levelEffortsSec[from.distance]) ?? null }))
    .filter(({ levelSec }) => levelSec !== null || !run.kinds.includes('hilly'));
}

/** The step that dropped the recent runs that are long enough, if it is the same for all. */
export function whyNoEstimates(recent: readonly Run[]): NoEstimatesReason {
  function reasonOf(run: Run): NoEstimatesReason {
    if (!mayEnter(run, 'records')) return 'barred';
    return run.kinds.includes('hilly') ? 'hilly' : 'untimed';
  }
  const [reason = 'noRun', other] = uniq(recent.filter((run) => run.distanceM >= DISTANCES_M['5k']).map(reasonOf));
  return other ? 'untimed' : reason;
}

/** Model 1 of Vickers and Vertosick (2016). */
function vickersSec(from: TimedDistance, weeklyM: number): number {
  const { full } = DISTANCES_M;
  const riegelSpeed = full / (from.durationSec * (full / from.distanceM) ** 1.07);
  return full / (0.16018617 + 0.83076202 * riegelSpeed + 0.006423826 * (weeklyM / METRES_PER_UNIT.mi));
}

/** Tanda (2011). */
const tandaSec = (weeklyM: number, trainingSecPerKm: number) =>
  ((17.1 + 140 * Math.exp((-0.0053 * weeklyM) / 1000) + 0.55 * trainingSecPerKm) * DISTANCES_M.full) / 1000;

/** Time over distance of the runs that are not hilly, or without any, by their fair pace. */
function trainingPaceOf(runs: readonly Run[]): number | null {
  const flat = totalsOf(runs.filter((run) => !run.kinds.includes('hilly')));
  if (flat.runs > 0) return secPerKmOf(flat);
  const fair = runs.flatMap((run) => fairPaceOf(run) ?? []);
  return fair.length > 0 ? mean(fair) : null;
}

function marathonSec(from: TimedDistance, { eligible, visible, horizon }: EstimateSources): number {
  const { today } = horizon;
  // A history without a whole week has only its last days to go by.
  const weeks = recentWeeks(horizon) ?? { from: addDays(today, -6), to: today, weeks: 1 };
  const weeklyM = totalsOf(runsWithin(visible, weeks)).distanceM / weeks.weeks;
  const trainingPace = trainingPaceOf(runsWithin(eligible, weeks));
  const fastestSince = (day: Day) =>
    Math.min(
      ...runsWithin(eligible, { from: day, to: today })
        .filter(({ distanceM }) => distanceM >= MARATHON_M.least && distanceM <= MARATHON_M.most)
        .map((run) => raceResultOf(run).durationSec),
    );
  const timesSec = [
    vickersSec(from, weeklyM),
    trainingPace === null ? Infinity : tandaSec(weeklyM, trainingPace),
    fastestSince(sameDayIn(addMonths(monthOf(today), -MARATHON_MONTHS), today)),
  ].filter(Number.isFinite);
  // Easy training can make the blend faster than two halves, which no marathon is.
  const blendSec = Math.max(Math.exp(mean(timesSec.map(Math.log))), 2 * equivalentSec(from, DISTANCES_M.half));
  return Math.min(blendSec, fastestSince(firstEstimateDay(today)));
}

/** From the one performance of 5 km or more whose time on the level gives the fastest 10 km, outdoors if there is one. */
export function raceEstimates(sources: EstimateSources): RaceEstimates | null {
  const { today } = sources.horizon;
  const recent = runsWithin(sources.eligible, { from: firstEstimateDay(today), to: addDays(today, 1) });
  const all = recent.flatMap(candidatesOf).filter(({ from }) => from.distanceM >= DISTANCES_M['5k']);
  const outdoors = all.filter(({ from }) => !from.run.isIndoor);
  const best = sortBy(
    (each) => equivalentSec(onTheLevel(each), DISTANCES_M['10k']),
    outdoors.length > 0 ? outdoors : all,
  ).at(0);
  if (!best) return null;

  const times = (['5k', '10k', 'half'] as const).map((distance): RaceTime => {
    const distanceM = DISTANCES_M[distance];
    return { distance, distanceM, durationSec: equivalentSec(onTheLevel(best), distanceM) };
  });
  const fullSec = recent.some(({ distanceM }) => distanceM >= MIN_LONG_RUN_M)
    ? marathonSec(onTheLevel(best), sources)
    : null;
  if (fullSec) times.push({ distance: 'full', distanceM: DISTANCES_M.full, durationSec: fullSec });
  return {
    ...best,
    isPartOfRun: best.from.run.distanceM > best.from.distanceM * (1 + WHOLE_RUN_TOLERANCE),
    times,
    marathonRangeSec: fullSec ? [fullSec * MARATHON_RANGE[0], fullSec * MARATHON_RANGE[1]] : null,
  };
}
