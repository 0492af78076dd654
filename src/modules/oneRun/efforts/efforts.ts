import { sum } from 'ramda';
import type { Curve, RunAnalysis, RunSpan } from '../../../interfaces/curve';
import type { Hills } from '../../../interfaces/hills';
import type { Interval, RunWindow, TimedDistance } from '../../../interfaces/run';
import type { BestDistance, EffortsSec, RunEfforts } from '../../../interfaces/summary';
import { differences } from '../../basics/maths/differences';
import { valuesAt } from '../../basics/maths/valuesAt';
import { distancesAtM, isEstimated } from '../curve/readCurve';
import { gradeCost } from '../hills/gradeCost';
import { climbOf, showsHills } from '../hills/hills';
import { lastMovementMs, movingMsAt } from '../workout/movingTime';
import { isInflated, isLeftRunning, isTooFast } from '../workout/pace';
import { BEST_DISTANCES } from './distances';
import { fastestStretch, onWallClock } from './fastestStretch';

/** A curve this much too short, such as 3.1 miles for 5 km, counts whole. */
const MAX_SHORTFALL = 0.005;

/** Without a curve, a whole run counts for a distance this near to its own. */
export const WHOLE_RUN_TOLERANCE = 0.02;

/** A shorter stop changes no time as it is shown. */
const MIN_PAUSE_MS = 1000;

type Timer = (
  targetM: number,
) => { timeSec: number; isEstimate: boolean; hasPause: boolean; stretch: Interval | null } | null;

const DOWNHILL_M_PER_KM = 10;
const EASIEST_GRADE = -0.1;

/** A pause this near to either end is a wait before the start, or after the finish. */
const WAIT_WITHIN_M = 50;

/** The run with the same moving time, but without such waits. */
function withoutWaits(run: RunSpan, curve: Curve): RunSpan {
  if (run.pauses.length === 0) return run;
  const placesM = distancesAtM(
    curve,
    run.pauses.map(({ startMs }) => movingMsAt(run, startMs)),
  );
  const before = run.pauses.filter((_, index) => placesM[index] <= WAIT_WITHIN_M);
  const after = run.pauses.filter((_, index) => placesM[index] >= curve.distanceM - WAIT_WITHIN_M);
  const lengthMs = (pauses: readonly Interval[]) => sum(pauses.map(({ startMs, endMs }) => endMs - startMs));
  return {
    ...run,
    startMs: run.startMs + lengthMs(before),
    endMs: run.endMs - lengthMs(after),
    pauses: run.pauses.slice(before.length, run.pauses.length - after.length),
  };
}

function curveTimer(withWaits: RunSpan, curve: Curve): Timer {
  const run = withoutWaits(withWaits, curve);
  const clockCurve = onWallClock(curve.steps, run);
  const totalM = clockCurve.distanceM[clockCurve.distanceM.length - 1];
  return (targetM) => {
    const wantedM = (targetM * curve.lengthM) / curve.distanceM;
    if (totalM < wantedM * (1 - MAX_SHORTFALL)) return null;
    const coveredM = Math.min(wantedM, totalM);
    const { startMs, endMs } = fastestStretch(clockCurve, coveredM);
    const moving = { startMs: movingMsAt(run, run.startMs + startMs), endMs: movingMsAt(run, run.startMs + endMs) };
    return {
      timeSec: ((endMs - startMs) * wantedM) / coveredM / 1000,
      isEstimate: isEstimated(curve, moving),
      stretch: moving,
      hasPause: endMs - startMs >= moving.endMs - moving.startMs + MIN_PAUSE_MS,
    };
  };
}

/** By the clock, from the start to the last movement. */
export function wholeRunTime(run: RunWindow): { durationSec: number; hasPause: boolean } {
  const elapsedMs = lastMovementMs(run) - run.startMs;
  return {
    durationSec: Math.max(run.durationSec, elapsedMs / 1000),
    hasPause: elapsedMs >= run.durationSec * 1000 + MIN_PAUSE_MS,
  };
}

function wholeRunTimer(run: RunSpan): Timer {
  const { durationSec, hasPause } = wholeRunTime(run);
  return (targetM) =>
    Math.abs(run.distanceM - targetM) <= targetM * WHOLE_RUN_TOLERANCE
      ? { timeSec: (durationSec * targetM) / run.distanceM, isEstimate: true, hasPause, stretch: null }
      : null;
}

/** Its average alone beats the world's best over a distance that it covers, so it was not run. */
export const beatsWorldBest = ({ distanceM, durationSec }: TimedDistance): boolean =>
  BEST_DISTANCES.some(
    (best) => best.distanceM <= distanceM && (durationSec * best.distanceM) / distanceM < best.worldBestSec,
  );

const NO_EFFORTS: RunEfforts = {
  effortsSec: {},
  estimatedEfforts: [],
  pausedEfforts: [],
  levelEffortsSec: {},
  downhillEfforts: [],
  beatsWorldBest: false,
};
const NOT_RUN: RunEfforts = { ...NO_EFFORTS, beatsWorldBest: true };

type Timed = Pick<RunAnalysis, 'run' | 'curve' | 'lostM' | 'hills'>;

/** Null where the heights are not known. */
function slopeOf({ startMs, endMs }: Interval, hills: Hills | null): { levelM: number; dropM: number } | null {
  if (!hills?.level) return null;
  const [levelM] = differences(valuesAt(hills.level.timeMs, hills.level.distanceM, [startMs, endMs]));
  const [riseM] = differences(valuesAt(hills.timeMs, hills.heightM, [startMs, endMs]));
  return { levelM, dropM: -riseM };
}

/** The run's fastest time, by the clock, over each distance that it covers. */
export function effortsOf({ run, curve, lostM, hills }: Timed): RunEfforts {
  const hasCurve = typeof curve !== 'string';
  if (isTooFast(run) || (!hasCurve && (isLeftRunning(run) || isInflated(run, lostM)))) return NO_EFFORTS;
  if (!hasCurve && beatsWorldBest(run)) return NOT_RUN;
  const timeOver = hasCurve ? curveTimer(run, curve) : wholeRunTimer(run);
  const effortsSec: EffortsSec = {};
  const estimatedEfforts: BestDistance[] = [];
  const pausedEfforts: BestDistance[] = [];
  const levelEffortsSec: EffortsSec = {};
  const downhillEfforts: BestDistance[] = [];
  for (const { key, distanceM, worldBestSec } of BEST_DISTANCES) {
    const effort = timeOver(distanceM);
    if (!effort) continue;
    if (effort.timeSec < worldBestSec) return NOT_RUN;
    // To the millisecond, as the samples are, so that equal efforts are equal.
    effortsSec[key] = Math.round(effort.timeSec * 1000) / 1000;
    if (effort.isEstimate) estimatedEfforts.push(key);
    if (effort.hasPause) pausedEfforts.push(key);
    const slope = effort.stretch && slopeOf(effort.stretch, hills);
    if (!slope) continue;
    const isDownhill = slope.dropM * 1000 > distanceM * DOWNHILL_M_PER_KM;
    if (isDownhill) downhillEfforts.push(key);
    // A steep descent costs the legs, but is no sign of speed on the level.
    const mostM = isDownhill ? distanceM * gradeCost(Math.max(EASIEST_GRADE, -slope.dropM / distanceM)) : Infinity;
    if (isDownhill || showsHills(run, climbOf(run, hills)))
      levelEffortsSec[key] = Math.round((effort.timeSec * distanceM) / Math.min(slope.levelM, mostM));
  }
  return { effortsSec, estimatedEfforts, pausedEfforts, levelEffortsSec, downhillEfforts, beatsWorldBest: false };
}
