import type { Shoe } from '../../interfaces/entries';
import type { PastRuns, ShoeWear } from '../../interfaces/habits';
import type { Day } from '../../interfaces/run';
import type { Units } from '../../interfaces/settings';
import { formatDate } from './dates';
import { formatCount, formatDistance, formatNumber } from './measures';
import { inUnits } from './units';

/** Pairs of one name differ by their start date, else by the order in which they were added. */
export function shoeLabel(shoe: Shoe, shoes: readonly Shoe[]): string {
  const namesakes = shoes.filter(({ name }) => name.toLowerCase() === shoe.name.toLowerCase());
  if (namesakes.length === 1) return shoe.name;
  const differsByDate = namesakes.every((other) => other === shoe || other.startDay !== shoe.startDay);
  return `${shoe.name} (${differsByDate ? `from ${formatDate(shoe.startDay)}` : `pair ${namesakes.indexOf(shoe) + 1}`})`;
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

export const formatDefault = ({ startDay }: Shoe, today: Day): string =>
  startDay > today ? `Default from ${formatDate(startDay)}` : 'Default';

export const formatNoDefault = (next: Shoe | null): string =>
  `No pair is the default${next ? ` until ${formatDate(next.startDay)}` : ''}, so new runs get no shoe.`;

export function pastRunsQuestion({ taken, released }: PastRuns): { title: string; message: string; action: string } {
  const moves = [
    taken.length > 0 && ['assign', formatCount(taken.length, 'run'), 'since this date'],
    released.length > 0 && ['release', formatCount(released.length, 'run'), 'before this date'],
  ].filter((move) => move !== false);
  return {
    title: `Also ${moves.map(([verb, runs, when]) => `${verb} the ${runs} ${when}`).join(', and ')}?`,
    message: 'Runs whose shoe you chose yourself stay as they are.',
    action: `Save and ${moves.map(([verb, runs]) => `${verb} ${runs}`).join(', ')}`,
  };
}
