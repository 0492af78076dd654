import { once } from 'ramda';
import type { CurveResult, RunAnalysis } from '../../../interfaces/curve';
import type { Lap } from '../../../interfaces/laps';
import type { Run } from '../../../interfaces/run';
import type { Track } from '../../../interfaces/samples';
import { differences } from '../../basics/maths/differences';
import { METRES_PER_UNIT } from '../../format/units';
import { trackCurveOf } from '../curve/chooseCurve';
import { distancesAtM } from '../curve/readCurve';
import { medianBpms } from '../splits/medians';
import { movingMsAt, movingTimeMs } from '../workout/movingTime';
import { isLeftRunning } from '../workout/pace';
import { MIN_LAP_MS } from './lapCuts';

/** Minutes cannot measure a shorter lap. */
const MIN_LAP_BY_MINUTE_MS = 180_000;

/** Laps this near to a kilometre or a mile are the watch's own splits. */
const SPLIT_TOLERANCE = 0.025;

/** The start of the run, each cut, and its end, on the moving clock. */
function boundsOf(run: Run): number[] {
  const endMs = movingTimeMs(run);
  const boundsMs = [0];
  for (const cutMs of run.lapCutsMs) {
    const atMs = movingMsAt(run, run.startMs + cutMs);
    if (atMs - boundsMs[boundsMs.length - 1] >= MIN_LAP_MS && endMs - atMs >= MIN_LAP_MS) boundsMs.push(atMs);
  }
  return [...boundsMs, endMs];
}

const lengthsOn = (curve: CurveResult['curve'], boundsMs: readonly number[]) =>
  typeof curve === 'string' ? null : differences(distancesAtM(curve, boundsMs));

function repeatsSplits(laps: readonly Lap[]): boolean {
  return Object.values(METRES_PER_UNIT).some((splitM) =>
    laps.every(({ distanceM }, index) => {
      const offShare = (distanceM ?? Infinity) / splitM - 1;
      return index === laps.length - 1
        ? distanceM === null || offShare <= SPLIT_TOLERANCE
        : Math.abs(offShare) <= SPLIT_TOLERANCE;
    }),
  );
}

/** The stretches between these times, each with its heart rate. */
export function lapsBetween(
  { heartRate: { course } }: RunAnalysis,
  boundsMs: readonly number[],
  lengthsM: readonly (number | null)[],
): Lap[] {
  // The first median is of what comes before the first bound, and the last of what follows the last.
  const medians = course && medianBpms(course.moving, [...boundsMs, Infinity]);
  return lengthsM.map((distanceM, index) => {
    const [startMs, endMs] = [boundsMs[index], boundsMs[index + 1]];
    return { startMs, endMs, distanceM, durationSec: (endMs - startMs) / 1000, medianHr: medians?.[index + 1] ?? null };
  });
}

/** Empty without laps, and where they only repeat the splits. */
export function lapsOf(analysis: RunAnalysis, track: Track): Lap[] {
  const { run, curve } = analysis;
  const boundsMs = boundsOf(run);
  if (boundsMs.length < 3 || isLeftRunning(run)) return [];
  const onCurve = lengthsOn(curve, boundsMs);
  const onTrack = once(() => lengthsOn(trackCurveOf(run, track), boundsMs));
  const isByMinute = typeof curve !== 'string' && curve.basis === 'minutes';
  const lengthsM = differences(boundsMs).map(
    (spanMs, index) => (isByMinute && spanMs < MIN_LAP_BY_MINUTE_MS ? onTrack() : onCurve)?.[index] ?? null,
  );
  const laps = lapsBetween(analysis, boundsMs, lengthsM);
  return repeatsSplits(laps) ? [] : laps;
}
