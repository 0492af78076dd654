import type { Rings, RingTick } from '../../interfaces/review';
import type { Spot } from '../charts/Canvas';
import { tenths } from '../charts/paths';

/** The hole shrinks as rings are added. */
const HOLE = { most: 0.56, least: 0.3, perRing: 0.055 };
const FINEST = 0.9;
const FILLED_SHARE = 0.9;

/** A year runs clockwise from the top. `gap` is the room that is left there for its name. */
export function layRings({ years, ticks }: Rings, size: number, gap: number) {
  const radius = size / 2 - 3;
  const hole = radius * Math.max(HOLE.least, HOLE.most - HOLE.perRing * (years.length - 1));
  const ringWidth = (radius - hole) / Math.max(1, years.length);
  const innerOf = (ring: number) => hole + ring * ringWidth;

  function spotAt(ring: number, turn: number, outward: number): Spot {
    const gapAngle = gap / innerOf(ring);
    const angle = gapAngle / 2 + turn * (2 * Math.PI - gapAngle);
    const reach = innerOf(ring) + outward;
    return { x: size / 2 + reach * Math.sin(angle), y: size / 2 - reach * Math.cos(angle) };
  }
  const tipOf = ({ ring, turn, length }: RingTick) => spotAt(ring, turn, length * ringWidth * FILLED_SHARE);

  function paths(): Map<RingTick['look'], string> {
    const byLook = new Map<RingTick['look'], string>();
    for (const tick of ticks) {
      const [foot, tip] = [spotAt(tick.ring, tick.turn, 0), tipOf(tick)];
      const line = `M${tenths(foot.x)} ${tenths(foot.y)}L${tenths(tip.x)} ${tenths(tip.y)}`;
      byLook.set(tick.look, (byLook.get(tick.look) ?? '') + line);
    }
    return byLook;
  }

  function nearest({ x, y }: Spot): RingTick {
    const gapOf = (tick: RingTick) => {
      const middle = spotAt(tick.ring, tick.turn, (tick.length * ringWidth) / 2);
      return Math.hypot(middle.x - x, middle.y - y);
    };
    return ticks.reduce((found, tick) => (gapOf(tick) < gapOf(found) ? tick : found));
  }

  // Few runs get bold ticks, and a run each day fine ones.
  const room = (2 * Math.PI * innerOf((years.length - 1) / 2) * years.length) / ticks.length;
  const boldest = Math.min(size / 80, ringWidth / 4);
  const strokeWidth = Math.max(FINEST, Math.min(boldest, room * 0.42));
  return { size, hole, ringWidth, strokeWidth, innerOf, spotAt, tipOf, paths, nearest };
}

export type RingLayout = ReturnType<typeof layRings>;
