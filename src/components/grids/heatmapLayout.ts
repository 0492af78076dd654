import { clamp, range } from 'ramda';
import type { CalendarYear } from '../../interfaces/habits';
import type { Spot } from '../charts/Canvas';

/** The year is folded into up to three blocks of weeks, so that a day is 13 points wide on the narrowest phone. */
const WEEKS_PER_BLOCK = 18;

const LEFT = 16;
const MONTHS_HEIGHT = 22;
export const DAY_HEIGHT = 14;
const BLOCK_HEIGHT = MONTHS_HEIGHT + 7 * DAY_HEIGHT;

export function heatmapLayout({ days, firstPlace }: CalendarYear, width: number) {
  const dayWidth = (width - LEFT) / WEEKS_PER_BLOCK;
  const blocks = Math.ceil((days.length + firstPlace) / 7 / WEEKS_PER_BLOCK);
  return {
    width,
    height: blocks * BLOCK_HEIGHT + 2,
    dayWidth,
    blockTops: range(0, blocks).map((block) => block * BLOCK_HEIGHT + MONTHS_HEIGHT),
    place(index: number): Spot {
      const week = Math.floor((index + firstPlace) / 7);
      const top = Math.floor(week / WEEKS_PER_BLOCK) * BLOCK_HEIGHT + MONTHS_HEIGHT;
      return { x: LEFT + (week % WEEKS_PER_BLOCK) * dayWidth, y: top + ((index + firstPlace) % 7) * DAY_HEIGHT };
    },
    indexAt({ x, y }: Spot): number {
      const block = clamp(0, blocks - 1, Math.floor((y - MONTHS_HEIGHT / 2) / BLOCK_HEIGHT));
      const row = clamp(0, 6, Math.floor((y - block * BLOCK_HEIGHT - MONTHS_HEIGHT) / DAY_HEIGHT));
      const week = block * WEEKS_PER_BLOCK + clamp(0, WEEKS_PER_BLOCK - 1, Math.floor((x - LEFT) / dayWidth));
      return clamp(0, days.length - 1, week * 7 + row - firstPlace);
    },
  };
}
