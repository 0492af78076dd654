import type { Ending } from '../../../interfaces/corrections';
import { hasOnlySpeed, type Activity, type Course } from './activities';
import { CELL_MS, LEAST_RIDE_MS, LEAST_STAND_MS } from './limits';

/** A stand need not begin with a half-minute. */
export const LEAST_STAND_CELLS = LEAST_STAND_MS / CELL_MS - 1;

/** So many half-minutes in a row are no stray reading. A car in traffic can look like a runner for longer. */
const IN_A_ROW = { sure: 2, againstOthers: 8 };

/** A stride may fall into two half-minutes. */
const STRIDES = { least: 3, leastSpeed: 1.5 };

/** Where a ride or a stand begins, and whether there is a ride from there on. */
export interface Break {
  readonly cell: number;
  readonly ending: Ending;
  /** Which half-minutes before it were run. */
  readonly isRunning: readonly boolean[];
}

/** For each half-minute, how many like it in a row end with it. */
function streaksOf(activities: readonly Activity[], kinds: readonly Activity[]): number[] {
  let streak = 0;
  return activities.map((activity) => (streak = kinds.includes(activity) ? streak + 1 : 0));
}

/** The first ride or stand after the last running. */
export function firstBreakOf({ cells, activities, hasSteps }: Course): Break | null {
  const byHeart = streaksOf(activities, ['running', 'straining']);
  const bySpeed = streaksOf(activities, ['running', 'pacing']);
  const walked = streaksOf(activities, ['walking']);
  const isRunning: boolean[] = [];
  let found = null as Break | null;
  let ride = { from: 0, ms: 0 };
  let stand = { from: 0, cells: 0 };
  let strides = 0;

  /** Too short for any witness to be sure of, but not when it comes again and again. */
  function isStride(cell: number): boolean {
    const { speed, drivenMs, steps } = cells[cell];
    const isBurst =
      speed >= STRIDES.leastSpeed &&
      cells[cell - 1].speed < STRIDES.leastSpeed &&
      (cells[cell + 2]?.speed ?? 0) < STRIDES.leastSpeed;
    return isBurst && drivenMs === 0 && (steps > 0 || !hasSteps);
  }

  function showsRunning(cell: number): boolean {
    const activity = activities[cell];
    if (activity === 'stepping' || bySpeed[cell] >= IN_A_ROW.againstOthers) return true;
    if (found?.ending === 'ride') return false;
    // A car's stops look like that while the heart still recovers.
    if (activity === 'straining' && ride.ms > 0 && byHeart[cell] < IN_A_ROW.againstOthers) return false;
    const goesOn = cell === 0 || isRunning[cell - 1];
    if (activity !== 'pacing') return byHeart[cell] >= (found ? IN_A_ROW.sure : 1);
    const mayBeTraffic = ride.ms >= LEAST_RIDE_MS / 2 || !hasOnlySpeed(cells[cell], hasSteps);
    return goesOn || (!mayBeTraffic && bySpeed[cell] >= IN_A_ROW.sure);
  }

  for (let cell = 0; cell < cells.length; cell++) {
    const activity = activities[cell];
    strides = found?.ending === 'stand' ? strides + Number(isStride(cell)) : 0;
    isRunning.push(showsRunning(cell) || strides >= STRIDES.least);
    if (isRunning[cell]) found = null;
    if (isRunning[cell] || walked[cell] >= IN_A_ROW.sure) ride = { from: cell + 1, ms: 0 };
    if (activity === 'riding') {
      const { drivenMs } = cells[cell];
      // A jump of GPS is fast for a moment, however far it goes.
      const ms = drivenMs || CELL_MS;
      ride = { from: ride.ms === 0 ? cell : ride.from, ms: ride.ms + ms };
      if (ride.ms >= LEAST_RIDE_MS)
        found = { cell: Math.min(found?.cell ?? cell, ride.from), ending: 'ride', isRunning };
    }
    if (activity === 'standing') {
      stand = { from: stand.cells === 0 ? cell : stand.from, cells: stand.cells + 1 };
      if (stand.cells >= LEAST_STAND_CELLS) found ??= { cell: stand.from, ending: 'stand', isRunning };
    } else if (walked[cell] !== 1) stand = { from: cell, cells: 0 };
  }
  return found;
}
