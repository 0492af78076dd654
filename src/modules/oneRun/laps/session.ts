import { sum } from 'ramda';
import type { RunAnalysis } from '../../../interfaces/curve';
import type { Lap, Rep, Session } from '../../../interfaces/laps';
import type { Interval, Run } from '../../../interfaces/run';
import { medianInPlace } from '../../basics/maths/median';
import { valuesAt } from '../../basics/maths/valuesAt';
import { distancesAtM } from '../curve/readCurve';
import { shownLevel } from '../hills/hills';
import { lastMovementMs, movingMsAt } from '../workout/movingTime';
import { hasPace } from '../workout/pace';
import { CELL_MS } from './cells';
import { findReps } from './findReps';
import { lapsBetween } from './laps';
import { repsAmongLaps } from './repsAmongLaps';
import { isWithin, MIN_REPS, spanMsOf, type CoveredStretch } from './stretches';

/** Fewer laps cannot hold three reps, so they say nothing against reps on the curve. */
const MIN_LAPS_OF_A_SESSION = 2 * MIN_REPS - 1;

/** Recoveries further apart than this have no typical time. */
const RECOVERY_TOLERANCE = 0.3;

const isMeasured = (lap: Lap): lap is Rep => lap.distanceM !== null;

/** On a hilly run, speeds are compared as on level ground, so that a descent is no rep and a climb can be one. */
function onTheLevel(stretches: readonly CoveredStretch[], analysis: RunAnalysis): readonly CoveredStretch[] {
  const level = shownLevel(analysis);
  if (!level) return stretches;
  const levelM = valuesAt(
    level.timeMs,
    level.distanceM,
    stretches.flatMap(({ startMs, endMs }) => [startMs, endMs]),
  );
  return stretches.map(({ startMs, endMs }, index) => ({
    startMs,
    endMs,
    distanceM: levelM[2 * index + 1] - levelM[2 * index],
  }));
}

function amongLaps(laps: readonly Rep[], analysis: RunAnalysis): CoveredStretch[] {
  return repsAmongLaps(onTheLevel(laps, analysis)).map(({ startMs, endMs }) => {
    const itsLaps = laps.filter((lap) => lap.startMs >= startMs && lap.endMs <= endMs);
    return { startMs, endMs, distanceM: sum(itsLaps.map(({ distanceM }) => distanceM)) };
  });
}

function onCurve(analysis: RunAnalysis): CoveredStretch[] | null {
  const { run, curve } = analysis;
  if (typeof curve === 'string' || curve.basis === 'minutes' || !hasPace(run)) return null;
  const timesMs: number[] = [];
  for (let atMs = 0, endMs = movingMsAt(run, lastMovementMs(run)); atMs <= endMs; atMs += CELL_MS)
    timesMs[timesMs.length] = atMs;
  const reps = findReps(distancesAtM(curve, timesMs));
  const level = reps && shownLevel(analysis);
  return level && !findReps(valuesAt(level.timeMs, level.distanceM, timesMs)) ? null : reps;
}

/** By the clock, as the runner may pause the watch between reps. */
function recoverySecOf(reps: readonly Interval[], run: Run): number | null {
  const recoveriesMs = reps.slice(1).map(({ startMs }, index) => {
    const fromMs = reps[index].endMs;
    const isBetween = (pause: Interval) =>
      movingMsAt(run, pause.startMs) >= fromMs && movingMsAt(run, pause.startMs) <= startMs;
    return startMs - fromMs + sum(run.pauses.filter(isBetween).map(spanMsOf));
  });
  const typicalMs = medianInPlace([...recoveriesMs]);
  const alike = recoveriesMs.filter((recoveryMs) => isWithin(recoveryMs, typicalMs, RECOVERY_TOLERANCE));
  return alike.length >= recoveriesMs.length * 0.75 ? typicalMs / 1000 : null;
}

/** The reps among the run's laps, else those on its curve. Null for a run that is no interval session. */
export function sessionOf(analysis: RunAnalysis, laps: readonly Lap[]): Session | null {
  const isFound = laps.length < MIN_LAPS_OF_A_SESSION || !laps.every(isMeasured);
  const stretches = isFound ? onCurve(analysis) : amongLaps(laps, analysis);
  if (!stretches || (!isFound && stretches.length === 0)) return null;
  if (stretches.length === 0) return { reps: [], isFound, recoverySec: null };
  const boundsMs = stretches.flatMap(({ startMs, endMs }) => [startMs, endMs]);
  // Every other stretch between the bounds is a recovery, and is left unmeasured.
  const lengthsM = stretches.flatMap(({ distanceM }) => [distanceM, null]).slice(0, -1);
  const reps = lapsBetween(analysis, boundsMs, lengthsM).filter(isMeasured);
  return { reps, isFound, recoverySec: recoverySecOf(reps, analysis.run) };
}
