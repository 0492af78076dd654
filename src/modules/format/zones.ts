import { sum } from 'ramda';
import type { Zone, ZoneLimits } from '../../interfaces/analysis';
import { formatShare, inWords, type Measure } from './measures';
import { formatList, t } from './words';

export const zoneName = ({ zone }: Zone): string => (zone === 0 ? t('Below Z1') : `Z${zone}`);

/** "68% in zones 1 and 2". */
export function zonesHeadline(fullest: readonly Zone[]): Measure {
  const [first, second] = fullest.map(({ zone }) => zone);
  return inWords([{ value: formatShare(sum(fullest.map(({ share }) => share))) }], (share) => {
    if (first === 0) return t('{share} below zone 1', { share });
    return second
      ? t('{share} in zones {first} and {second}', { share, first, second })
      : t('{share} in zone {first}', { share, first });
  });
}

export function formatZoneMethod(limits: ZoneLimits | null, percents: readonly number[]): string {
  if (limits?.method === 'own') return t('Z1 to Z5 start at your own limits.');
  const shares = formatList(percents.map(String));
  return limits?.method === 'reserve'
    ? t('Z1 to Z5 start at {shares}% of the way from your resting {bpm} bpm to your maximum.', {
        shares,
        bpm: limits.restingBpm,
      })
    : t('Z1 to Z5 start at {shares}% of your maximum heart rate.', { shares });
}

/** Why shares of the maximum stand in for those of the reserve. */
export const formatNoReserve = (bpm: number | null): string =>
  bpm === null
    ? t('Health shows no resting heart rate, so zones follow your maximum.')
    : t('Your maximum is too close to your resting {bpm} bpm, so zones follow your maximum.', { bpm });

export const formatSuggestion = (bpm: number): string =>
  t('You reached {bpm} bpm more than once. Your true maximum may be higher.', { bpm });
