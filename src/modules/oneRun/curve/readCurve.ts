import type { Curve } from '../../../interfaces/curve';
import type { Interval } from '../../../interfaces/run';
import { amountsAt } from '../samples/series';
import { overlapMs } from '../workout/movingTime';

/** Rounding in a long sum must not push a mark past the standstill that follows it. */
const ROUNDING_M = 1e-6;

/** The moving time at which the curve passes each of the first `marks` marks. */
export function markTimesMs({ steps, lengthM, distanceM }: Curve, markM: number, marks: number): number[] {
  const { startMs, endMs, value } = steps;
  const last = value.length - 1;
  const timesMs: number[] = [];
  for (let mark = 1, index = 0, reachedM = value[0]; mark <= marks; mark++) {
    const targetM = (mark * markM * lengthM) / distanceM;
    const nearlyM = targetM - ROUNDING_M;
    while (reachedM < nearlyM && index < last) reachedM += value[++index];
    const overshoot = reachedM > targetM ? (reachedM - targetM) / value[index] : 0;
    timesMs.push(endMs[index] - overshoot * (endMs[index] - startMs[index]));
  }
  return timesMs;
}

/** The distance that the curve has covered by each of these ascending moving times. */
export const distancesAtM = ({ steps, lengthM, distanceM }: Curve, timesMs: readonly number[]): number[] =>
  amountsAt(steps, timesMs, distanceM / lengthM);

/** A hole or jump that only touches a stretch, to the rounding of its marks, is no part of it. */
const TOUCH_MS = 1;

const meets = (stretch: Interval, other: Interval) =>
  other.endMs - other.startMs <= TOUCH_MS
    ? other.startMs >= stretch.startMs && other.startMs <= stretch.endMs
    : overlapMs(stretch, other) > TOUCH_MS;

/** Whether a stretch of the moving clock is timed by anything but distance samples. */
export const isEstimated = ({ basis, guesses, fromTrack, isInDoubt }: Curve, stretch: Interval): boolean =>
  basis !== 'samples' || isInDoubt || [...guesses, ...fromTrack].some((other) => meets(stretch, other));
