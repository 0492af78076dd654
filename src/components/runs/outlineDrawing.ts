import { clamp } from 'ramda';
import type { Outline, OutlinePoint, Profile, Split } from '../../interfaces/details';
import type { Units } from '../../interfaces/settings';
import { formatNumber } from '../../modules/format/numbers';
import { METRES_PER_FOOT, METRES_PER_UNIT } from '../../modules/format/units';
import { axisTicks, WHOLE_STEPS } from '../charts/axis';
import type { Spot } from '../charts/Canvas';
import { linePath } from '../charts/paths';

export const OUTLINE_HEIGHT = 250;

/** The scale bar has the bottom strip to itself. */
const PADDING = { side: 14, bottom: 34 };

const MOST_MARKS = 12;
const MIN_MARK_GAP = 22;

export interface DrawnPoint extends Spot {
  readonly movingMs: number;
}

/** One scale for both axes keeps the proportions true. */
export function placeOutline({ widthM, heightM, stretches }: Outline, width: number, fullHeight = OUTLINE_HEIGHT) {
  const height = fullHeight - PADDING.side - PADDING.bottom;
  const pointsPerM = Math.min((width - 2 * PADDING.side) / widthM, height / heightM);
  const place = ({ eastM, southM, movingMs }: OutlinePoint): DrawnPoint => ({
    x: width / 2 + (eastM - widthM / 2) * pointsPerM,
    y: PADDING.side + height / 2 + (southM - heightM / 2) * pointsPerM,
    movingMs,
  });
  return { pointsPerM, lines: stretches.map((stretch) => stretch.map(place)) };
}

/** A path for each shade, from the slowest pace to the fastest. */
export function pathsByPace(
  lines: readonly DrawnPoint[][],
  steps: Profile['steps'],
  { fastestSecPerKm, slowestSecPerKm }: NonNullable<Profile['paces']>,
  shades: number,
): string[] {
  const paths = new Array<string>(shades).fill('');
  // So that an even run is not coloured by its noise.
  const spanSecPerKm = Math.max(slowestSecPerKm - fastestSecPerKm, fastestSecPerKm * 0.1);
  const middleSecPerKm = (slowestSecPerKm + fastestSecPerKm) / 2;
  let step = 0;
  for (const line of lines) {
    line.slice(1).forEach((point, before) => {
      while (step < steps.length - 1 && steps[step].endMs < point.movingMs) step++;
      const swiftness = 0.5 + (middleSecPerKm - (steps[step].paceSecPerKm ?? middleSecPerKm)) / spanSecPerKm;
      paths[clamp(0, shades - 1, Math.floor(swiftness * shades))] += linePath([line[before], point]);
    });
  }
  return paths;
}

/** Where whole kilometres or miles were passed. Marks that would cover each other, as on laps, are left out. */
export function distanceMarks(points: readonly DrawnPoint[], splits: readonly Split[]): (Spot & { mark: number })[] {
  const every = axisTicks(0, splits.length, WHOLE_STEPS, MOST_MARKS)[1];
  const taken: Spot[] = [points[0], points[points.length - 1]];
  let reachedMs = 0;
  return splits.slice(0, -1).flatMap(({ durationSec }, index) => {
    reachedMs += durationSec * 1000;
    const spot =
      (index + 1) % every === 0 &&
      reachedMs > points[0].movingMs &&
      points.find(({ movingMs }) => movingMs >= reachedMs);
    if (!spot || taken.some(({ x, y }) => Math.hypot(x - spot.x, y - spot.y) < MIN_MARK_GAP)) return [];
    taken.push(spot);
    return [{ ...spot, mark: index + 1 }];
  });
}

/** The longest round length that takes at most a third of the width. */
export function scaleBar(pointsPerM: number, width: number, units: Units): { length: number; label: string } {
  const mostM = width / 3 / pointsPerM;
  const [small, smallM] = units === 'km' ? ['m', 1] : ['ft', METRES_PER_FOOT];
  const [unit, unitM] = mostM >= METRES_PER_UNIT[units] ? [units, METRES_PER_UNIT[units]] : [small, smallM];
  const count = WHOLE_STEPS.filter((step) => step * unitM <= mostM).at(-1) ?? 1;
  return { length: count * unitM * pointsPerM, label: `${formatNumber(count)} ${unit}` };
}
