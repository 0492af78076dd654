import { max } from 'ramda';
import type { Shoe, Turn } from '../../../interfaces/entries';
import type { Day } from '../../../interfaces/run';
import { nextNumber } from '../../basics/maths/nextNumber';
import type { ShoeFields } from './shoeDraft';
import { openStints, stintOn, timelineOf } from './timeline';

// Each change can be taken back by the opposite one, and every run then wears what it wore before.

const replaced = (shoes: readonly Shoe[], shoe: Shoe) => [...shoes.filter(({ id }) => id !== shoe.id), shoe];

const withTurn = (shoe: Shoe, turn: Turn, change: Partial<Turn>): Shoe => ({
  ...shoe,
  turns: shoe.turns.map((each) => (each === turn ? { ...turn, ...change } : each)),
});

/** A new turn outranks all others, except those that are planned to begin after it. */
function withNewTurn(shoe: Shoe, fromDay: Day | null, shoes: readonly Shoe[], today: Day): Shoe[] {
  const timeline = timelineOf(shoes);
  let rank = nextNumber(shoes.flatMap(({ turns }) => turns.map((turn) => turn.rank)));
  const changed: Shoe[] = [{ ...shoe, turns: [...shoe.turns, { rank, fromDay, untilDay: null }] }];
  for (const planned of openStints(timeline, today)) {
    if (planned.from > max(today, shoe.startDay)) changed.push(withTurn(planned.shoe, planned.turn, { rank: ++rank }));
  }
  return changed;
}

function madeDefault(shoe: Shoe, shoes: readonly Shoe[], today: Day): Shoe[] {
  const current = stintOn(max(today, shoe.startDay), timelineOf(replaced(shoes, shoe)));
  const wasEndedToday = current?.shoe === shoe && current.turn.untilDay === today;
  if (wasEndedToday) return [withTurn(shoe, current.turn, { untilDay: null })];
  return withNewTurn(shoe, shoe.startDay < today ? today : null, shoes, today);
}

/** A turn that has had no day before today goes altogether, and leaves the default before it in place. */
function noLongerDefault(shoe: Shoe, { turn, from }: { turn: Turn; from: Day }, today: Day): Shoe {
  if (from < today) return withTurn(shoe, turn, { untilDay: today });
  return { ...shoe, turns: shoe.turns.filter((each) => each !== turn) };
}

/** The pairs that change when the form is saved. */
export function savedShoes(
  id: number,
  { isDefault, ...fields }: ShoeFields,
  shoes: readonly Shoe[],
  today: Day,
): Shoe[] {
  const stored = shoes.find((shoe) => shoe.id === id);
  const shoe = { turns: [], retiredDay: null, ...stored, ...fields, id };
  if (!stored) return isDefault ? withNewTurn(shoe, null, shoes, today) : [shoe];
  const open = openStints(timelineOf(shoes), today).find((stint) => stint.shoe === stored);
  if (open) return [isDefault ? shoe : noLongerDefault(shoe, open, today)];
  return isDefault && shoe.retiredDay === null ? madeDefault(shoe, shoes, today) : [shoe];
}

/** A pair that comes back on a later day is in use again, but its turns stay ended. */
export function withRetired(shoe: Shoe, isRetired: boolean, today: Day): Shoe {
  const { retiredDay } = shoe;
  if (isRetired) return { ...shoe, retiredDay: retiredDay ?? today };
  if (retiredDay === null || retiredDay >= today) return { ...shoe, retiredDay: null };
  return {
    ...shoe,
    retiredDay: null,
    turns: shoe.turns.map((turn) => ({ ...turn, untilDay: turn.untilDay ?? retiredDay })),
  };
}
