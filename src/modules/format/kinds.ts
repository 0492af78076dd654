import type { RunKind, UnlikeKind } from '../../interfaces/run';
import { formatList, t } from './words';

export const kindMark = (kind: RunKind): string =>
  ({ race: t('Race'), intervals: t('Intervals'), hilly: t('Hilly'), treadmill: t('Treadmill') })[kind];

export const kindFilter = (kind: RunKind): string => (kind === 'race' ? t('Races') : kindMark(kind));

export function formatUnlikeKinds(unlikeKinds: readonly UnlikeKind[]): string {
  const names = {
    race: t('races'),
    intervals: t('intervals'),
    hilly: t('hilly runs'),
    treadmill: t('treadmill runs'),
    outdoor: t('outdoor runs'),
  };
  return formatList(unlikeKinds.map((kind) => names[kind]));
}

export const formatTemperature = (temperatureC: number, usesFahrenheit: boolean): string =>
  `${Math.round(usesFahrenheit ? temperatureC * 1.8 + 32 : temperatureC) || 0}\u00A0°${usesFahrenheit ? 'F' : 'C'}`;
