import { clamp, sum } from 'ramda';
import type { Curve, CurveResult, RunAnalysis } from '../../../interfaces/curve';
import type { Hills } from '../../../interfaces/hills';
import type { Run } from '../../../interfaces/run';
import type { Track } from '../../../interfaces/samples';
import { risesOf } from '../../basics/maths/risesOf';
import { valuesAt } from '../../basics/maths/valuesAt';
import { markTimesMs } from '../curve/readCurve';
import { joined } from '../samples/series';
import { canClimb, HEIGHT_JITTER_M } from '../tracks/cleanAltitudes';
import { stretchesOf } from '../tracks/geometry';
import { movingMsAt, movingTimeMs } from '../workout/movingTime';
import { gradeCost } from './gradeCost';

/** Turning points that are closer in height are the sensor's noise. */
const MIN_RISE_M = 3;

const GRADE_STEP_M = 50;

/** From this much climb, the run shows its grade-adjusted pace. */
const MIN_SHOWN_M_PER_KM = 10;
const MIN_HILLY_M_PER_KM = 20;

function heightsOf(track: Track, run: Run): Pick<Hills, 'timeMs' | 'altitudeM' | 'heightM'> {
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

function levelOf(heights: Pick<Hills, 'timeMs' | 'heightM'>, curve: Curve, run: Run): Hills['level'] {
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

/** Null without altitude. Indoors, GPS heights are only noise. */
export function hillsOf(track: Track, run: Run, curve: CurveResult['curve']): Hills | null {
  if (track.altitudeM.length === 0 || run.isIndoor) return null;
  const heights = heightsOf(track, run);
  const { timeMs, heightM } = heights;
  if (timeMs.length === 0) return null;
  const climbs = risesOf(heightM, MIN_RISE_M).map(({ low, high }) => ({
    startMs: timeMs[low],
    endMs: timeMs[high],
    fromM: heightM[low],
    toM: heightM[high],
  }));
  return {
    ...heights,
    climbs,
    climbM: sum(climbs.map(({ fromM, toM }) => toM - fromM)),
    level: typeof curve === 'string' ? null : levelOf(heights, curve, run),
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

/** The workout's own total, else what its track shows. */
export const climbOf = (run: Run, ofTrack: { readonly climbM: number | null } | null): number | null =>
  run.elevationGainM ?? ofTrack?.climbM ?? null;

const climbsPerKm = (run: Run, climbM: number | null, leastM: number) => (climbM ?? 0) * 1000 >= run.distanceM * leastM;

export const isHilly = (run: Run, climbM: number | null): boolean => climbsPerKm(run, climbM, MIN_HILLY_M_PER_KM);

/** The level distance along the run, if it climbs enough for grade-adjusted figures to be shown. */
export const shownLevel = ({ run, hills }: RunAnalysis): Hills['level'] =>
  hills && climbsPerKm(run, climbOf(run, hills), MIN_SHOWN_M_PER_KM) ? hills.level : null;
