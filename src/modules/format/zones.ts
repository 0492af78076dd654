import { aperture, sortBy, sum } from 'ramda';
import type { Zone, ZoneLimits } from '../../interfaces/analysis';
import type { Coverage } from '../../interfaces/coverage';
import { analysed } from './coverage';
import { formatList, formatShare, type Measure } from './measures';

export const zoneName = ({ zone }: Zone): string => (zone === 0 ? 'Below Z1' : `Z${zone}`);

/** The two neighbouring zones that hold the most time: "68% in zones 1 and 2". */
export function zonesHeadline([below, ...zones]: readonly Zone[]): Measure {
  const pairs = aperture(2, zones).map((pair) => pair.filter(({ share }) => share >= 0.005));
  const shareOf = (some: readonly Zone[]) => sum(some.map(({ share }) => share));
  const [most] = sortBy((some) => -shareOf(some), [...pairs, [below]]);
  const names = `in ${most.length > 1 ? 'zones' : 'zone'} ${most.map(({ zone }) => zone).join(' and ')}`;
  return [{ value: formatShare(shareOf(most)), unit: most[0] === below ? 'below zone 1' : names }];
}

export function formatZoneMethod(limits: ZoneLimits | null, percents: readonly number[]): string {
  if (limits?.method === 'own') return 'Z1 to Z5 start at your own limits.';
  const start = `Z1 to Z5 start at ${formatList(percents.map(String))}%`;
  return limits?.method === 'reserve'
    ? `${start} of the way from your resting heart rate, ${limits.restingBpm} bpm, to your maximum.`
    : `${start} of your maximum heart rate.`;
}

/** Why shares of the maximum stand in for those of the reserve. */
export const formatNoReserve = (restingBpm: number | null): string =>
  restingBpm === null
    ? 'Health shows no resting heart rate, so the zones stay shares of your maximum.'
    : `Your maximum is too close to your resting heart rate, ${restingBpm} bpm, so the zones stay shares of your maximum.`;

export const formatSuggestion = (bpm: number, coverage: Coverage): string =>
  `Your ${analysed('runs', coverage)} reached ${bpm} bpm more than once. Your true maximum may be higher.`;
