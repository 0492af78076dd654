import type { TimedDistance } from '../../../interfaces/run';
import { MAX_SPEED_M_PER_SEC } from './limits';

const RIEGEL_EXPONENT = 1.06;
const REFERENCE_KM = 10;

export const isTooFast = ({ distanceM, durationSec }: TimedDistance): boolean =>
  distanceM > MAX_SPEED_M_PER_SEC * durationSec;

/** Null for a speed that can only be a typing error. */
export const paceSecPerKm = (run: TimedDistance): number | null =>
  isTooFast(run) ? null : (run.durationSec * 1000) / run.distanceM;

/** The time over another distance that Riegel's formula rates as the same performance. */
export const equivalentSec = ({ distanceM, durationSec }: TimedDistance, otherM: number): number =>
  durationSec * (otherM / distanceM) ** RIEGEL_EXPONENT;

/** The pace of an equivalent 10 km. */
export const adjustedPaceSecPerKm = (run: TimedDistance): number | null =>
  isTooFast(run) ? null : equivalentSec(run, REFERENCE_KM * 1000) / REFERENCE_KM;
