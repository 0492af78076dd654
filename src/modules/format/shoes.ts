import type { Shoe } from '../../interfaces/entries';
import type { ShoeMove, ShoeWear } from '../../interfaces/habits';
import type { Day } from '../../interfaces/run';
import type { Units } from '../../interfaces/settings';
import { formatDate } from './dates';
import { formatCount, formatDistance, formatNumber } from './measures';
import { inUnits } from './units';

/** Pairs of one name differ by their start date, else by the order in which they were added. */
export function shoeLabel(shoe: Shoe, shoes: readonly Shoe[]): string {
  const namesakes = shoes.filter(({ name }) => name.toLowerCase() === shoe.name.toLowerCase());
  if (namesakes.length === 1) return shoe.name;
  const differsByDate = namesakes.every((other) => other.id === shoe.id || other.startDay !== shoe.startDay);
  return `${shoe.name} (${differsByDate ? `from ${formatDate(shoe.startDay)}` : `pair ${namesakes.findIndex(({ id }) => id === shoe.id) + 1}`})`;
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
    `of ${formatNumber(limitTenths / 10, limitTenths % 10 === 0 ? 0 : 1)} ${units}`,
  ];
}

export const formatDefault = (from: Day, today: Day): string =>
  from > today ? `Default from ${formatDate(from)}` : 'Default';

export const formatNoDefault = (nextDay: Day | null): string =>
  `No pair is the default${nextDay ? ` until ${formatDate(nextDay)}` : ''}, so new runs get no shoe.`;

/** `id` is the pair in the form, or null for a new one. */
export function formatMove({ from, to, runs }: ShoeMove, id: number | null, shoes: readonly Shoe[]): string {
  const count = formatCount(runs, 'run');
  const isTaken = to !== null && (to.id === id || !shoes.some((shoe) => shoe.id === to.id));
  if (isTaken) return from ? `Takes ${count} from ${shoeLabel(from, shoes)}.` : `Takes ${count} without a shoe.`;
  return to ? `Gives ${count} to ${shoeLabel(to, shoes)}.` : `Leaves ${count} without a shoe.`;
}
