import { clamp, range, sum } from 'ramda';
import type { Curve, CurveResult, RunAnalysis, RunSpan } from '../../../interfaces/curve';
import type { Hills } from '../../../interfaces/hills';
import type { Interval, TimedDistance } from '../../../interfaces/run';
import type { Track } from '../../../interfaces/samples';
import { risesOf } from '../../basics/maths/risesOf';
import { valuesAt } from '../../basics/maths/valuesAt';
import { markTimesMs } from '../curve/readCurve';
import { joined } from '../samples/series';
import { canClimb, HEIGHT_JITTER_M } from '../tracks/cleanAltitudes';
import { stretchesOf } from '../tracks/geometry';
import { lastMovementMs, movingMsAt, movingTimeMs, overlapMs } from '../workout/movingTime';
import { gradeCost } from './gradeCost';

/** Turning points that are closer in height are the sensor's noise. */
const MIN_RISE_M = 3;

/** Ground whose heights, but for a tenth of them, lie within this is level. There, only twice their spread is a rise. */
const LEVEL_SPREAD_M = 10;
const SPREAD_SAMPLES = 200;

/** Longer without a point, nothing is known of the height. */
const MAX_HEIGHT_GAP_MS = 90_000;
const MAX_UNKNOWN_SHARE = 0.1;

/** Steeper than any vertical kilometre, or faster than its record. */
const MOST_CLIMB = { perM: 0.7, perSec: 0.7 };

const GRADE_STEP_M = 50;

/** From this much climb, the run shows its grade-adjusted pace. */
const MIN_SHOWN_M_PER_KM = 10;
const MIN_HILLY_M_PER_KM = 20;

function heightsOf(track: Track, run: RunSpan): Pick<Hills, 'timeMs' | 'altitudeM' | 'heightM'> {
  const stretches = stretchesOf(track, run);
  const cut = (column: number[]) => joined(stretches.map(({ first, last }) => column.slice(first, last + 1)));
  const [timeMs, altitudeM] = [cut(track.timeMs), cut(track.altitudeM)];
  const heightM = altitudeM.concat();
  const jitterM = HEIGHT_JITTER_M;
  let index = 0;
  let reachedM = 0;
  for (const { first, last } of stretches) {
    const offsetMs = timeMs[index] - movingMsAt(run, timeMs[index]);
    for (let end = index + last - first, beforeM = altitudeM[index]; index <= end; index++) {
      timeMs[index] -= offsetMs;
      const stepM = altitudeM[index] - beforeM;
      const isSmall = stepM <= jitterM && stepM >= -jitterM;
      if (isSmall || canClimb(stepM, timeMs[index] - timeMs[index - 1])) reachedM += stepM;
      heightM[index] = reachedM;
      beforeM += stepM;
    }
  }
  return { timeMs, altitudeM, heightM };
}

function levelOf(heights: Pick<Hills, 'timeMs' | 'heightM'>, curve: Curve, run: RunSpan): Hills['level'] {
  const marks = Math.max(0, Math.round(curve.distanceM / GRADE_STEP_M) - 1);
  const timeMs = [0, ...markTimesMs(curve, GRADE_STEP_M, marks), movingTimeMs(run)];
  const heightsM = valuesAt(heights.timeMs, heights.heightM, timeMs);
  const distanceM = [0];
  for (let step = 0; step <= marks; step++) {
    const stepM = step < marks ? GRADE_STEP_M : curve.distanceM - marks * GRADE_STEP_M;
    distanceM.push(distanceM[step] + stepM * gradeCost((heightsM[step + 1] - heightsM[step]) / stepM));
  }
  return { timeMs, distanceM };
}

function leastRiseM(heightM: readonly number[]): number {
  const some = range(0, SPREAD_SAMPLES)
    .map((index) => heightM[Math.floor((index * heightM.length) / SPREAD_SAMPLES)])
    .sort((a, b) => a - b);
  const spreadM = some[SPREAD_SAMPLES * 0.95] - some[SPREAD_SAMPLES * 0.05];
  return spreadM < LEVEL_SPREAD_M ? Math.max(MIN_RISE_M, 2 * spreadM) : MIN_RISE_M;
}

function gapsIn(timeMs: readonly number[], endMs: number): Interval[] {
  const gaps: Interval[] = [];
  for (let index = 0, count = timeMs.length, beforeMs = 0, mostMs = MAX_HEIGHT_GAP_MS; index <= count; index++) {
    const atMs = index < count ? timeMs[index] : endMs;
    if (atMs - beforeMs > mostMs) gaps.push({ startMs: beforeMs, endMs: atMs });
    beforeMs = atMs;
  }
  return gaps;
}

/** The track has the height of all but a tenth of that stretch of the moving clock. */
export const isHeightKnown = ({ gaps }: Pick<Hills, 'gaps'>, stretch: Interval): boolean =>
  sum(gaps.map((gap) => overlapMs(gap, stretch))) <= (stretch.endMs - stretch.startMs) * MAX_UNKNOWN_SHARE;

/** Null without altitude. Indoors, GPS heights are only noise. */
export function hillsOf(track: Track, run: RunSpan, curve: CurveResult['curve']): Hills | null {
  if (track.altitudeM.length === 0 || run.isIndoor) return null;
  const heights = heightsOf(track, run);
  const { timeMs, heightM } = heights;
  if (timeMs.length === 0) return null;
  const whole = { startMs: 0, endMs: movingMsAt(run, lastMovementMs(run)) };
  const gaps = gapsIn(timeMs, whole.endMs);
  const isWhole = isHeightKnown({ gaps }, whole);
  const climbs = risesOf(heightM, leastRiseM(heightM)).map(({ low, high }) => ({
    startMs: timeMs[low],
    endMs: timeMs[high],
    fromM: heightM[low],
    toM: heightM[high],
  }));
  return {
    ...heights,
    climbs,
    gaps,
    isWhole,
    climbM: sum(climbs.map(({ fromM, toM }) => toM - fromM)),
    level: typeof curve === 'string' || !isWhole ? null : levelOf(heights, curve, run),
  };
}

/** The share of the climb that is done by each of these ascending times. */
export function climbedShares({ timeMs, heightM, climbs, climbM }: Hills, timesMs: readonly number[]): number[] {
  let next = 0;
  let doneM = 0;
  return valuesAt(timeMs, heightM, timesMs).map((atM, index) => {
    for (; climbs[next]?.endMs <= timesMs[index]; next++) doneM += climbs[next].toM - climbs[next].fromM;
    const climb = climbs.at(next);
    const begunM = climb && climb.startMs < timesMs[index] ? clamp(climb.fromM, climb.toM, atM) - climb.fromM : 0;
    return climbM > 0 ? (doneM + begunM) / climbM : 0;
  });
}

/** The workout's own total if the run can have climbed it, else what its track shows. */
export function climbOf(
  run: TimedDistance & Pick<RunSpan, 'elevationGainM'>,
  ofTrack: { readonly climbM: number | null } | null,
): number | null {
  const mostM = Math.min(run.distanceM * MOST_CLIMB.perM, run.durationSec * MOST_CLIMB.perSec);
  return run.elevationGainM !== null && run.elevationGainM <= mostM ? run.elevationGainM : (ofTrack?.climbM ?? null);
}

const climbsPerKm = (run: TimedDistance, climbM: number | null, leastM: number) =>
  (climbM ?? 0) * 1000 >= run.distanceM * leastM;

export const isHilly = (run: TimedDistance, climbM: number | null): boolean =>
  climbsPerKm(run, climbM, MIN_HILLY_M_PER_KM);

export const showsHills = (run: TimedDistance, climbM: number | null): boolean =>
  climbsPerKm(run, climbM, MIN_SHOWN_M_PER_KM);

/** The run's hills, if it climbs enough for them to be shown. */
export const shownHills = ({ run, hills }: RunAnalysis): Hills | null =>
  showsHills(run, climbOf(run, hills)) ? hills : null;

export const shownLevel = (analysis: RunAnalysis): Hills['level'] => shownHills(analysis)?.level ?? null;
