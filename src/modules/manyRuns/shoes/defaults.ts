import type { Shoe } from '../../../interfaces/entries';
import type { Day } from '../../../interfaces/run';

/** Of the defaults that have started by that day, the latest. */
export const defaultOn = (day: Day, shoes: readonly Shoe[]): Shoe | null =>
  shoes.reduce<Shoe | null>(
    (found, shoe) =>
      shoe.isDefault && shoe.startDay <= day && shoe.startDay >= (found?.startDay ?? '') ? shoe : found,
    null,
  );

/** It is today's default, or becomes it later. */
export const servesAsDefault = (shoe: Shoe, shoes: readonly Shoe[], today: Day): boolean =>
  shoe.isDefault && (shoe.startDay > today || defaultOn(today, shoes)?.id === shoe.id);

/**
 * The other pairs that stop being a default when this one is saved: those that would stand in its way, or, if it
 * gives up serving today, those that it had taken over from.
 */
export function oustedBy(saved: Shoe, becomesDefault: boolean, shoes: readonly Shoe[], today: Day): Shoe[] {
  const lastDay = saved.startDay > today ? saved.startDay : today;
  const givesUp = !saved.isDefault && defaultOn(today, shoes)?.id === saved.id;
  const isOusted = ({ startDay }: Shoe) =>
    becomesDefault ? startDay >= saved.startDay && startDay <= lastDay : givesUp && startDay <= today;
  return shoes
    .filter((shoe) => shoe.id !== saved.id && shoe.isDefault && isOusted(shoe))
    .map((shoe) => ({ ...shoe, isDefault: false }));
}
