import type { TimedDistance } from '../../interfaces/run';
import type { Units } from '../../interfaces/settings';

export const METRES_PER_UNIT: Record<Units, number> = { km: 1000, mi: 1609.344 };

export const METRES_PER_FOOT = 0.3048;

export const inUnits = (distanceM: number, units: Units): number => distanceM / METRES_PER_UNIT[units];

export const secPerUnit = (secPerKm: number, units: Units): number => secPerKm * (METRES_PER_UNIT[units] / 1000);

/** Whatever the figures. `paceSecPerKm` gives none for those that no runner could have. */
export const secPerKmOf = ({ distanceM, durationSec }: TimedDistance): number => (durationSec * 1000) / distanceM;
