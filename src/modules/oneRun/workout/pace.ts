import type { NoPaceReason, Run, TimedDistance } from '../../../interfaces/run';
import { secPerKmOf } from '../../format/units';
import { MAX_SPEED_M_PER_SEC, MIN_DISTANCE_M, MIN_DURATION_SEC } from './limits';

const RIEGEL_EXPONENT = 1.06;
const REFERENCE_KM = 10;

/** A sum of steps may fall a hair short of the limit that it equals. */
export const isLongEnough = ({ distanceM, durationSec }: TimedDistance): boolean =>
  distanceM + 1e-6 >= MIN_DISTANCE_M && durationSec + 1e-6 >= MIN_DURATION_SEC;

export const isTooFast = ({ distanceM, durationSec }: TimedDistance): boolean =>
  distanceM > MAX_SPEED_M_PER_SEC * durationSec;

/** Over 3 hours at under 0.5 m/s: the workout was not stopped, and its duration says nothing. */
export const isLeftRunning = ({ distanceM, durationSec }: TimedDistance): boolean =>
  durationSec > 3 * 3600 && distanceM < 0.5 * durationSec;

export function whyNoPace(run: TimedDistance): NoPaceReason | null {
  if (isTooFast(run)) return 'tooFast';
  return isLeftRunning(run) ? 'leftRunning' : null;
}

export const hasPace = (run: TimedDistance): boolean => !isTooFast(run) && !isLeftRunning(run);

/** Null for a typing error, and for a workout that was left running. */
export const paceSecPerKm = (run: TimedDistance): number | null => (hasPace(run) ? secPerKmOf(run) : null);

/** Jumps make up over a tenth of the run's distance, so its pace is compared with no other. */
export const isInflated = ({ distanceM }: TimedDistance, lostM: number): boolean => lostM > distanceM / 10;

/** The pace to chart, compare, rank or sort by. */
export const comparablePaceOf = (run: Run): number | null => (run.isInflated ? null : paceSecPerKm(run));

/** The time over another distance that Riegel's formula rates as the same performance. */
export const equivalentSec = ({ distanceM, durationSec }: TimedDistance, otherM: number): number =>
  durationSec * (otherM / distanceM) ** RIEGEL_EXPONENT;

/** The pace of an equivalent 10 km. */
export const adjustedPaceSecPerKm = (run: TimedDistance): number | null =>
  hasPace(run) ? equivalentSec(run, REFERENCE_KM * 1000) / REFERENCE_KM : null;

const TELLING_JUMPS_SHARE = 0.01;

/** The jumps move its pace by enough to be named. */
export const hasTellingJumps = ({ distanceM }: TimedDistance, lostM: number): boolean =>
  lostM >= distanceM * TELLING_JUMPS_SHARE;
