import { aperture, once } from 'ramda';
import type { CurveResult, RunAnalysis, RunSpan } from '../../../interfaces/curve';
import type { Lap } from '../../../interfaces/laps';
import { differences } from '../../basics/maths/differences';
import { METRES_PER_UNIT } from '../../format/units';
import { curveFromTrack } from '../curve/chooseCurve';
import { distancesAtM, isEstimated } from '../curve/readCurve';
import { coveredBpms } from '../splits/medians';
import { movingMsAt, movingTimeMs } from '../workout/movingTime';
import { isLeftRunning } from '../workout/pace';
import { MIN_LAP_MS } from './lapCuts';
import { isWithin, MIN_REPS, spanMsOf } from './stretches';

/** Minutes cannot measure a shorter lap. */
const MIN_LAP_BY_MINUTE_MS = 180_000;

/** Automatic laps are of one length to within this. */
const AUTOMATIC_TOLERANCE = 0.025;

/** The start of the run, each cut, and its end, on the moving clock. */
function boundsOf(run: RunSpan, cutsMs: readonly number[]): number[] {
  const endMs = movingTimeMs(run);
  const boundsMs = [0];
  for (const cutMs of cutsMs) {
    const atMs = movingMsAt(run, run.startMs + cutMs);
    if (atMs - boundsMs[boundsMs.length - 1] >= MIN_LAP_MS && endMs - atMs >= MIN_LAP_MS) boundsMs.push(atMs);
  }
  return [...boundsMs, endMs];
}

const lengthsOn = (curve: CurveResult['curve'], boundsMs: readonly number[]) =>
  typeof curve === 'string' ? null : differences(distancesAtM(curve, boundsMs));

/** Tells the laps that the watch ended by itself. No lap can be longer than those, and it ends at least two. */
export function automaticAmong(laps: readonly Lap[]): (lap: Lap) => boolean {
  const longestM = Math.max(...laps.map(({ distanceM }) => distanceM ?? 0));
  const isLongest = ({ distanceM }: Lap) => distanceM !== null && distanceM >= longestM * (1 - 2 * AUTOMATIC_TOLERANCE);
  return laps.filter(isLongest).length >= 2 ? isLongest : () => false;
}

/** The stretches between these times, each with its heart rate. */
export function lapsBetween({ heartRate, curve }: RunAnalysis, boundsMs: readonly number[]): Lap[] {
  // The first median is of what comes before the first bound, and the last of what follows the last.
  const medians = heartRate.course && coveredBpms(heartRate.course.moving, [...boundsMs, Infinity]);
  const lengthsM = lengthsOn(curve, boundsMs);
  return aperture(2, boundsMs).map(([startMs, endMs], index) => ({
    startMs,
    endMs,
    distanceM: lengthsM?.[index] ?? null,
    durationSec: (endMs - startMs) / 1000,
    medianHr: medians?.[index + 1] ?? null,
    isEstimate: typeof curve !== 'string' && isEstimated(curve, { startMs, endMs }),
  }));
}

function lapsAt(cutsMs: readonly number[], analysis: RunAnalysis): Lap[] {
  const { run, curve, detail } = analysis;
  const boundsMs = boundsOf(run, cutsMs);
  if (boundsMs.length < 3) return [];
  const onTrack = once(() => lengthsOn(curveFromTrack(run, detail).curve, boundsMs));
  const isByMinute = typeof curve !== 'string' && curve.basis === 'minutes';
  const laps = lapsBetween(analysis, boundsMs).map((lap, index) =>
    isByMinute && spanMsOf(lap) < MIN_LAP_BY_MINUTE_MS ? { ...lap, distanceM: onTrack()?.[index] ?? null } : lap,
  );
  const isAutomatic = automaticAmong(laps);
  const isSplit = ({ distanceM }: Lap) =>
    Object.values(METRES_PER_UNIT).some((splitM) => isWithin(distanceM ?? 0, splitM, AUTOMATIC_TOLERANCE));
  const whole = laps.slice(0, -1);
  const isOneSplit = laps.length === 2 && isSplit(laps[0]) && spanMsOf(laps[1]) < spanMsOf(laps[0]);
  return whole.every(isAutomatic) || isOneSplit ? [] : laps;
}

/** Those that the runner or a workout's steps made. Automatic laps leave the markers to speak. */
export function lapsOf(analysis: RunAnalysis): Lap[] {
  const { run } = analysis;
  if (isLeftRunning(run)) return [];
  const laps = lapsAt(run.lapCutsMs, analysis);
  return laps.length > 0 ? laps : lapsAt(run.markerCutsMs, analysis);
}

/** Health kept too little of the run to measure several of its laps, and so to tell reps among them. */
export const hasUnmeasuredLaps = (laps: readonly Lap[]): boolean =>
  laps.filter(({ distanceM }) => distanceM === null).length >= MIN_REPS;
