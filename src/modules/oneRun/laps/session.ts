import { aperture, mean, sum } from 'ramda';
import type { Curve, RunAnalysis, RunSpan } from '../../../interfaces/curve';
import type { Lap, Rep, Session, SessionSummary } from '../../../interfaces/laps';
import type { Interval } from '../../../interfaces/run';
import { differences } from '../../basics/maths/differences';
import { medianInPlace } from '../../basics/maths/median';
import { valuesAt } from '../../basics/maths/valuesAt';
import { distancesAtM } from '../curve/readCurve';
import { shownLevel } from '../hills/hills';
import { pausedMsIn } from '../workout/movingTime';
import { hasPace } from '../workout/pace';
import { CELL_MS, cellTimesOf, stretchOf } from './cells';
import { findReps } from './findReps';
import { automaticAmong, lapsBetween } from './laps';
import { joinSteps, levelSpeedOf, repsAmongLaps, type Step } from './repsAmongLaps';
import { isAlike, isWithin, MIN_REPS, spanMsOf, speedOf } from './stretches';

/** A pause of this length, this near to a lap's end, is a recovery. */
const RECOVERY_PAUSE = { leastMs: 15_000, withinMs: 4000 };

/** Recoveries further apart than this have no typical time. */
const RECOVERY_TOLERANCE = 0.3;
const REP_TOLERANCE = 0.1;

/** Shorter recoveries, as a share of the reps, are drink stops. */
const MIN_RECOVERY_SHARE = 0.06;

const MIN_WARM_UP_MS = 120_000;
const MIN_OVER_WARM_UP = 1.1;

/** Bursts of under 30 s beside this much plain running are its strides, and not the point of the run. */
const STRIDES = { mostMs: 29_000, besideM: 6000 };

/** An even pace over rolling hills is work and rest on the level, but no session. */
const MIN_OVER_DESCENTS = 1.05;

const isMeasured = (lap: Lap): lap is Rep => lap.distanceM !== null;

const gapsBetween = (reps: readonly Interval[]): Interval[] =>
  aperture(2, reps).map(([rep, next]) => ({ startMs: rep.endMs, endMs: next.startMs }));

/** By the clock, as the runner may pause the watch between reps. */
function recoveriesMsOf(reps: readonly Interval[], run: RunSpan): number[] {
  const { withinMs } = RECOVERY_PAUSE;
  const gaps = gapsBetween(reps);
  const pausedMs = pausedMsIn(
    run,
    gaps.map(({ startMs, endMs }) => ({ startMs: startMs - withinMs, endMs: endMs + withinMs })),
  );
  return gaps.map((gap, index) => spanMsOf(gap) + pausedMs[index]);
}

const mostOf = <Item>(items: readonly Item[], test: (item: Item) => boolean) =>
  items.filter(test).length >= (items.length * 2) / 3;

function typicalOf(recoveriesMs: readonly number[]): number | null {
  const typicalMs = medianInPlace([...recoveriesMs]);
  return mostOf(recoveriesMs, (each) => isWithin(each, typicalMs, RECOVERY_TOLERANCE)) ? typicalMs : null;
}

/** Where a run has hills, speeds are compared as on level ground, so that a descent is no rep and a climb can be one. */
function levelAt({ hills }: RunAnalysis, timesMs: readonly number[]): number[] | null {
  return hills?.level && hills.climbM > 0 ? valuesAt(hills.level.timeMs, hills.level.distanceM, timesMs) : null;
}

function stepsOf(laps: readonly Rep[], analysis: RunAnalysis): Step[] {
  const { leastMs, withinMs } = RECOVERY_PAUSE;
  const boundsMs = [0, ...laps.map(({ endMs }) => endMs)];
  const [levelM, onCurveM] = [levelAt(analysis, boundsMs), lapsBetween(analysis, boundsMs)];
  const pausedMs = pausedMsIn(
    analysis.run,
    laps.map(({ endMs }) => ({ startMs: endMs - withinMs, endMs: endMs + withinMs })),
  );
  // A programme's warm-up is often just as long as its cool-down, and the watch ended neither by itself.
  const isLongest = automaticAmong(laps);
  const hasAutomatic = laps.slice(1).filter(isLongest).length >= 2;
  const levelsM = levelM && differences(levelM);
  return laps.map((lap, index) => ({
    ...lap,
    // As a factor, since the track may have measured a lap that minutes could not.
    levelM: lap.distanceM * (levelsM ? levelsM[index] / (onCurveM[index].distanceM ?? NaN) || 1 : 1),
    isAutomatic: hasAutomatic && isLongest(lap),
    endsInPause: pausedMs[index] >= leastMs && index < laps.length - 1,
  }));
}

/** Reps were meant if they are faster than a warm-up and cool-down, or repeat themselves and their recoveries. */
function areMeant(reps: readonly Step[], steps: readonly Step[], run: RunSpan): boolean {
  const recoveriesMs = recoveriesMsOf(reps, run);
  if (mean(recoveriesMs) < mean(reps.map(spanMsOf)) * MIN_RECOVERY_SHARE) return false;
  const [warmUp, coolDown] = [
    steps.filter(({ endMs }) => endMs <= reps[0].startMs),
    steps.filter(({ startMs }) => startMs >= reps[reps.length - 1].endMs),
  ].map((some) => (sum(some.map(spanMsOf)) >= MIN_WARM_UP_MS ? joinSteps(some) : null));
  const ends = [warmUp ?? [], coolDown ?? []].flat();
  if (reps.every((rep) => spanMsOf(rep) < STRIDES.mostMs) && ends.some(({ distanceM }) => distanceM > STRIDES.besideM))
    return false;
  const speed = medianInPlace(reps.map(levelSpeedOf));
  if (warmUp && ends.every((end) => speed >= levelSpeedOf(end) * MIN_OVER_WARM_UP)) return true;
  return typicalOf(recoveriesMs) !== null && mostOf(reps, (rep) => isAlike(rep, reps[reps.length >> 1], REP_TOLERANCE));
}

function amongLaps(laps: readonly Lap[], analysis: RunAnalysis): Rep[] | null {
  if (laps.length < MIN_REPS || !laps.every(isMeasured)) return null;
  const steps = stepsOf(laps, analysis);
  const reps = repsAmongLaps(steps);
  if (reps.length < MIN_REPS || !areMeant(reps, steps, analysis.run)) return null;
  return repsAt(reps, analysis).map((rep, index) => ({ ...rep, distanceM: reps[index].distanceM }));
}

/** Every other stretch between their bounds is a recovery. */
const repsAt = (stretches: readonly Interval[], analysis: RunAnalysis): Lap[] =>
  lapsBetween(
    analysis,
    stretches.flatMap(({ startMs, endMs }) => [startMs, endMs]),
  ).filter((_, index) => index % 2 === 0);

function onCurve(analysis: RunAnalysis, curve: Curve): Rep[] | null {
  const timesMs = cellTimesOf(analysis.run);
  const [cells, levelCells] = [distancesAtM(curve, timesMs), levelAt(analysis, timesMs)];
  const found = (levelCells && findReps(levelCells)) ?? (shownLevel(analysis) ? null : findReps(cells));
  if (!found) return null;
  if (found.length === 0) return findReps(cells) ? [] : null;
  const onGround = (stretches: readonly Interval[]) =>
    speedOf(stretches.map(({ startMs, endMs }) => stretchOf(cells, startMs, endMs)));
  if (onGround(found) < onGround(gapsBetween(found)) * MIN_OVER_DESCENTS) return null;
  const moving = found.map(({ startMs, endMs }) => ({
    startMs: timesMs[startMs / CELL_MS],
    endMs: timesMs[endMs / CELL_MS],
  }));
  return repsAt(moving, analysis)
    .map((rep) => ({ ...rep, isEstimate: true }))
    .filter(isMeasured);
}

/** The reps among the run's laps, else those on its curve. Null for a run that is no interval session. */
export function sessionOf(analysis: RunAnalysis, laps: readonly Lap[]): Session | null {
  const { run, curve } = analysis;
  const lapped = amongLaps(laps, analysis);
  const canFind = typeof curve !== 'string' && curve.basis !== 'minutes' && hasPace(run);
  const reps = lapped ?? (canFind ? onCurve(analysis, curve) : null);
  if (!reps) return null;
  const recoveryMs = reps.length > 0 ? typicalOf(recoveriesMsOf(reps, run)) : null;
  return { reps, isFound: !lapped, recoverySec: recoveryMs && recoveryMs / 1000 };
}

export const summariseSession = (session: Session): SessionSummary => ({
  ...session,
  reps: session.reps.map(({ distanceM, durationSec, medianHr, isEstimate }) => ({
    distanceM: Math.round(distanceM * 100) / 100,
    durationSec: Math.round(durationSec * 1000) / 1000,
    medianHr,
    isEstimate,
  })),
});
