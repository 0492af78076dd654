import type { Run } from '../../interfaces/run';
import type { Units } from '../../interfaces/settings';
import { inUnits } from '../../modules/format/units';
import { axisTicks, WHOLE_STEPS } from './axis';
import type { Spot } from './Canvas';

export const BRICKS = { left: 36, top: 10, plotHeight: 130 };
const WIDEST = 56;

export interface Brick extends Spot {
  readonly run: Run;
  readonly width: number;
  readonly height: number;
  readonly isLongest: boolean;
}

/** Each week as a stack of its runs, with the longest at the foot. `leastTopM` keeps a goal or another build-up in view. */
export function layBricks(weeks: readonly (readonly Run[])[], leastTopM: number, units: Units, width: number) {
  const highestM = Math.max(leastTopM, ...weeks.map((runs) => runs.reduce((totalM, run) => totalM + run.distanceM, 0)));
  const highest = Math.max(1, inUnits(highestM, units));
  const heightOf = (distanceM: number) => (inUnits(distanceM, units) / highest) * BRICKS.plotHeight;
  const base = BRICKS.top + BRICKS.plotHeight;
  const slot = (width - BRICKS.left) / weeks.length;
  const brickWidth = Math.min(WIDEST, slot * 0.86);
  const leftOf = (index: number) => BRICKS.left + slot * (index + 0.5) - brickWidth / 2;
  const bricks = weeks.flatMap((runs, index) => {
    let y = base;
    const longest = runs.reduce((found, run) => (run.distanceM > found.distanceM ? run : found), runs[0]);
    const stacked = runs.length === 0 ? [] : [longest, ...runs.filter((run) => run !== longest).reverse()];
    return stacked.map((run): Brick => {
      const height = heightOf(run.distanceM);
      y -= height;
      return { run, x: leftOf(index), y, width: brickWidth, height, isLongest: run === longest };
    });
  });
  return {
    width,
    base,
    slot,
    brickWidth,
    bricks,
    heightOf,
    leftOf,
    ticks: axisTicks(0, highest, WHOLE_STEPS, 5)
      .filter((tick) => tick <= highest)
      .map((value) => ({ value, y: base - (value / highest) * BRICKS.plotHeight })),
    weekAt: (x: number) => Math.max(0, Math.min(weeks.length - 1, Math.floor((x - BRICKS.left) / slot))),
    runAt: ({ x, y }: Spot) =>
      bricks.find((brick) => x >= brick.x && x <= brick.x + brick.width && y >= brick.y && y <= brick.y + brick.height)
        ?.run,
  };
}

export type BrickLayout = ReturnType<typeof layBricks>;
