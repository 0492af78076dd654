import type { Effort } from '../../interfaces/run';
import { MAX_SPEED_M_PER_SEC } from '../runs/limits';

const RIEGEL_EXPONENT = 1.06;
const REFERENCE_KM = 10;

export const isTooFast = ({ distanceM, durationSec }: Effort): boolean => distanceM > MAX_SPEED_M_PER_SEC * durationSec;

/** Null for a speed that can only be a typing error. */
export const paceSecPerKm = (effort: Effort): number | null =>
  isTooFast(effort) ? null : (effort.durationSec * 1000) / effort.distanceM;

/** The pace of the 10 km that Riegel's formula rates as the same performance. */
export const adjustedPaceSecPerKm = (effort: Effort): number | null =>
  isTooFast(effort)
    ? null
    : (effort.durationSec * ((REFERENCE_KM * 1000) / effort.distanceM) ** RIEGEL_EXPONENT) / REFERENCE_KM;
