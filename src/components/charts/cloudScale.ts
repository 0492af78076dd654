import type { Cloud, CloudDot } from '../../interfaces/comparison';
import type { Units } from '../../interfaces/settings';
import { formatRoundDistance } from '../../modules/format/measures';
import { METRES_PER_UNIT } from '../../modules/format/units';
import type { Tick } from './Axes';
import { MARGIN } from './axis';
import type { Spot } from './Canvas';
import { valueScale } from './valueScale';

export const CLOUD_HEIGHT = 210;
/** The slowest runs are mostly walks, and would squeeze the others into a band. */
const SHOWN_SHARE = 0.97;
const MARKS = [1, 2, 3, 5, 10, 15, 20, 30, 40, 60, 100, 200];
const MIN_MARK_GAP = 44;
const INSET = 8;

/** Distance goes by its square root, so that a marathon leaves room for the many short runs. */
export function cloudScale({ own, recent, others }: Cloud, units: Units, width: number) {
  const dots = [own, ...recent, ...others];
  const paces = Float64Array.from(dots, (dot) => dot.paceSecPerKm).sort();
  const slowest = Math.max(own.paceSecPerKm, paces[Math.ceil((paces.length - 1) * SHOWN_SHARE)]);
  const band = { top: MARGIN.top, bottom: CLOUD_HEIGHT - MARGIN.bottom };
  const { y, isOff, ticks } = valueScale(paces[0], slowest, { metric: 'pace', units, mostSections: 5, ...band });
  const isShown = (dot: CloudDot) => !isOff(dot.paceSecPerKm);
  const roots = Float64Array.from(dots.filter(isShown), ({ run }) => Math.sqrt(run.distanceM)).sort();
  const [from, to] = [roots[0] * 0.85, roots[roots.length - 1]];
  const x = (distanceM: number) =>
    MARGIN.left + ((Math.sqrt(distanceM) - from) / (to - from)) * (width - MARGIN.left - 2 * INSET);
  const across: Tick[] = [];
  for (const markM of MARKS.map((mark) => mark * METRES_PER_UNIT[units]).filter(
    (markM) => markM >= from ** 2 && markM <= to ** 2,
  )) {
    if (x(markM) - (across.at(-1)?.at ?? -Infinity) >= MIN_MARK_GAP)
      across.push({ at: x(markM), label: formatRoundDistance(markM, units) });
  }
  const spotOf = ({ run, paceSecPerKm }: CloudDot): Spot => ({ x: x(run.distanceM), y: y(paceSecPerKm) });
  function nearest(finger: Spot): CloudDot {
    const gapOf = (dot: CloudDot) => Math.hypot(spotOf(dot).x - finger.x, spotOf(dot).y - finger.y);
    return dots.filter(isShown).reduce((found, dot) => (gapOf(dot) < gapOf(found) ? dot : found));
  }
  return { width, up: ticks, across, spotOf, isShown, nearest, count: dots.length };
}
