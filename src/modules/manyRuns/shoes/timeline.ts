import { max, min, sortBy } from 'ramda';
import type { Shoe, Turn } from '../../../interfaces/entries';
import type { Day } from '../../../interfaces/run';

/** A pair's turn, with its days worked out. */
interface Stint {
  readonly shoe: Shoe;
  readonly turn: Turn;
  readonly from: Day;
  readonly until: Day;
}

/** The highest rank first. */
export type Timeline = readonly Stint[];

const NO_END = '9999-12-31';

export function timelineOf(shoes: readonly Shoe[]): Timeline {
  const stints = shoes.flatMap((shoe) =>
    shoe.turns.map((turn) => ({
      shoe,
      turn,
      from: max(turn.fromDay ?? shoe.startDay, shoe.startDay),
      until: min(turn.untilDay ?? NO_END, shoe.retiredDay ?? NO_END),
    })),
  );
  return stints.filter(({ from, until }) => from <= until).sort((a, b) => b.turn.rank - a.turn.rank);
}

export const stintOn = (day: Day, timeline: Timeline): Stint | undefined => timeline.find(({ from }) => from <= day);

/** When a turn ends, the one before it does not come back. */
export function defaultOn(day: Day, timeline: Timeline): Shoe | null {
  const stint = stintOn(day, timeline);
  return stint && day <= stint.until ? stint.shoe : null;
}

/** The turns that take new runs: today's, and those that are still to begin. The earliest comes first. */
export const openStints = (timeline: Timeline, today: Day): Stint[] =>
  sortBy(
    ({ from }) => from,
    timeline.filter((stint) => stint.until === NO_END && stint === stintOn(max(stint.from, today), timeline)),
  );
