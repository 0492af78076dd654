import type { Shoe } from '../../interfaces/entries';
import type { ShoeMove, ShoeWear } from '../../interfaces/habits';
import type { Day } from '../../interfaces/run';
import type { Units } from '../../interfaces/settings';
import { formatDate } from './dates';
import { formatDistance, formatRuns } from './measures';
import { formatNumber, formatShortNumber } from './numbers';
import { inUnits } from './units';
import { t } from './words';

/** Pairs of one name differ by their start date, else by the order in which they were added. */
export function shoeLabel(shoe: Shoe, shoes: readonly Shoe[]): string {
  const namesakes = shoes.filter(({ name }) => name.toLowerCase() === shoe.name.toLowerCase());
  if (namesakes.length === 1) return shoe.name;
  const differsByDate = namesakes.every((other) => other.id === shoe.id || other.startDay !== shoe.startDay);
  return differsByDate
    ? t('{name} (from {date})', { name: shoe.name, date: formatDate(shoe.startDay) })
    : t('{name} (pair {number})', { name: shoe.name, number: namesakes.findIndex(({ id }) => id === shoe.id) + 1 });
}

/** The distance, and the limit. Short of the limit, the distance never rounds up to it. */
export function wearLines({ shoe: { limitM }, distanceM, isWornOut }: ShoeWear, units: Units): string[] {
  if (limitM === null) return [formatDistance(distanceM, units, 1)];
  const tenthsOf = (lengthM: number) => Math.round(inUnits(lengthM, units) * 10 + 1e-9);
  const limitTenths = Math.max(1, tenthsOf(limitM));
  const tenths = isWornOut
    ? Math.max(tenthsOf(distanceM), limitTenths)
    : Math.min(tenthsOf(distanceM), limitTenths - 1);
  return [
    `${formatNumber(tenths / 10, 1)} ${units}`,
    t('of {limit}', { limit: `${formatShortNumber(limitTenths / 10, 1)} ${units}` }),
  ];
}

export const formatDefault = (from: Day, today: Day): string =>
  from > today ? t('Default from {date}', { date: formatDate(from) }) : t('Default');

export const formatNoDefault = (nextDay: Day | null): string =>
  nextDay
    ? t('No pair is the default until {date}, so new runs get no shoe.', { date: formatDate(nextDay) })
    : t('No pair is the default, so new runs get no shoe.');

/** `id` is the pair in the form, or null for a new one. */
export function formatMove({ from, to, runs: count }: ShoeMove, id: number | null, shoes: readonly Shoe[]): string {
  const runs = formatRuns(count);
  const isTaken = to !== null && (to.id === id || !shoes.some((shoe) => shoe.id === to.id));
  if (isTaken)
    return from
      ? t('Takes {runs} from {pair}.', { runs, pair: shoeLabel(from, shoes) })
      : t('Takes {runs} without a shoe.', { runs });
  return to
    ? t('Gives {runs} to {pair}.', { runs, pair: shoeLabel(to, shoes) })
    : t('Leaves {runs} without a shoe.', { runs });
}
