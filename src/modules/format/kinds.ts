import type { RunKind, SetAside } from '../../interfaces/run';
import { formatList } from './measures';

export const KIND_MARKS: Record<RunKind, string> = {
  race: 'Race',
  intervals: 'Intervals',
  hilly: 'Hilly',
  treadmill: 'Treadmill',
};

const SET_ASIDE_NAMES: Record<SetAside, string> = {
  race: 'races',
  intervals: 'intervals',
  hilly: 'hilly runs',
  treadmill: 'treadmill runs',
  outdoor: 'outdoor runs',
};

export const formatSetAside = (setAside: readonly SetAside[]): string =>
  formatList(setAside.map((kind) => SET_ASIDE_NAMES[kind]));

export const formatTemperature = (temperatureC: number, usesFahrenheit: boolean): string =>
  `${Math.round(usesFahrenheit ? temperatureC * 1.8 + 32 : temperatureC) || 0}\u00A0°${usesFahrenheit ? 'F' : 'C'}`;

export const KIND_FILTERS: Record<RunKind, string> = { ...KIND_MARKS, race: 'Races' };
