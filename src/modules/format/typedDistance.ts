import type { Units } from '../../interfaces/settings';
import { formatShortNumber } from './numbers';
import { inUnits } from './units';

/** A distance as a field shows it. */
export const distanceText = (distanceM: number | null, units: Units): string =>
  distanceM ? formatShortNumber(inUnits(distanceM, units), 2) : '';
