import { aperture, mean, median } from 'ramda';
import type { Split } from '../../../interfaces/details';

/** Against what was typical of the first third. */
const SLOW = 1.05;
const IN_A_ROW = 3;

/** How far the run had gone when it slowed for good, on the level. Null where it did not. */
export function fadeStartM(kilometres: readonly Split[]): number | null {
  const paces = kilometres.filter(({ isFull }) => isFull).map((km) => km.levelPaceSecPerKm ?? km.paceSecPerKm ?? 0);
  const slowPace = median(paces.slice(0, Math.floor(paces.length / 3))) * SLOW;
  // The last kilometre may be a sprint for the line.
  const held = [...paces.slice(0, -1), Math.max(...paces.slice(-2))];
  const slowFrom = aperture(IN_A_ROW, held).findLastIndex((some) => !(mean(some) > slowPace)) + 1;
  const start = paces.findIndex((pace, index) => index >= slowFrom && pace > slowPace);
  const faded = held.slice(start);
  // One stop makes three kilometres slow on average, but not most of them.
  return start > 0 && faded.length >= IN_A_ROW && median(faded) > slowPace ? start * 1000 : null;
}
