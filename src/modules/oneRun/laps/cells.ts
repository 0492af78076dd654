import type { RunSpan } from '../../../interfaces/curve';
import { differences } from '../../basics/maths/differences';
import { medianInPlace } from '../../basics/maths/median';
import { lastMovementMs, movingMsAt } from '../workout/movingTime';
import { spanMsOf, type CoveredStretch } from './stretches';

/** Reps are looked for on the distance so far at each of these steps of time. */
export const CELL_MS = 5000;

export type Cells = readonly number[];

/** A longer pause is as good a recovery, and no better. */
const MOST_PAUSE_MS = 300_000;

/** The moving time of each cell. A pause has cells too, as a stand has, since it may be a recovery. */
export function cellTimesOf(run: RunSpan): number[] {
  const timesMs = [0];
  const endMs = movingMsAt(run, lastMovementMs(run));
  const runUntil = (untilMs: number) => {
    for (let atMs = timesMs[timesMs.length - 1] + CELL_MS; atMs <= untilMs; atMs += CELL_MS) timesMs.push(atMs);
  };
  for (const pause of run.pauses) {
    const atMs = movingMsAt(run, pause.startMs);
    if (atMs >= endMs) break;
    runUntil(atMs);
    for (let ms = CELL_MS; ms <= Math.min(spanMsOf(pause), MOST_PAUSE_MS); ms += CELL_MS) timesMs.push(atMs);
  }
  runUntil(endMs);
  return timesMs;
}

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
