import { differences } from '../../basics/maths/differences';
import { medianInPlace } from '../../basics/maths/median';
import type { CoveredStretch } from './stretches';

/** Reps are looked for on the distance so far at each of these steps of the moving clock. */
export const CELL_MS = 5000;

export type Cells = readonly number[];

/** The stretch between two times, to the nearest cell, and within the run. */
export function stretchOf(cells: Cells, fromMs: number, toMs: number): CoveredStretch {
  const cellAt = (atMs: number) => Math.max(0, Math.min(cells.length - 1, Math.round(atMs / CELL_MS)));
  const [from, to] = [cellAt(fromMs), cellAt(toMs)];
  return { startMs: from * CELL_MS, endMs: to * CELL_MS, distanceM: cells[to] - cells[from] };
}

export const recoveriesOf = (reps: readonly CoveredStretch[], cells: Cells): CoveredStretch[] =>
  reps.slice(1).map((rep, index) => stretchOf(cells, reps[index].endMs, rep.startMs));

/** With less of the run outside its reps, there is no rest to compare them with. */
const MIN_REST_MS = 120_000;

/** The typical speed before the first rep and after the last, which stops do not lower. */
export function restSpeedOf(reps: readonly CoveredStretch[], cells: Cells): number | null {
  const stepsM = [
    cells.slice(0, reps[0].startMs / CELL_MS + 1),
    cells.slice(reps[reps.length - 1].endMs / CELL_MS),
  ].flatMap(differences);
  return stepsM.length * CELL_MS < MIN_REST_MS ? null : (medianInPlace(stepsM) * 1000) / CELL_MS;
}
