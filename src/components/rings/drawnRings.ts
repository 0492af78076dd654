import { range } from 'ramda';
import type { Rings, RingTick } from '../../interfaces/review';

/** Rings of even waves that nobody could take for runs, with so many ticks in each. They make the app's icon too. */
export function drawnRings(counts: readonly number[]): Rings {
  const ticks = counts.flatMap((count, ring) =>
    range(0, count).map((index): RingTick => {
      const turn = index / count;
      const wave = (1 + Math.cos(2 * Math.PI * (3 * turn - ring * 0.18 - 0.25))) / 2;
      const isGold = ring === counts.length - 1 && index === Math.round(count * 0.13);
      return {
        ring,
        turn,
        length: isGold ? 0.95 : 0.22 + 0.5 * wave,
        look: isGold ? 'marathon' : Math.round(wave * 4),
      };
    }),
  );
  return { years: counts.map((_, ring) => ring), ticks };
}

export const WELCOME_RINGS = drawnRings([42, 60, 78]);
