import { clamp } from 'ramda';
import type { Outline, OutlinePoint, Profile } from '../../interfaces/details';
import type { Spot } from '../charts/Canvas';
import { linePath } from '../charts/paths';

export const OUTLINE_HEIGHT = 210;
const PADDING = 10;

export interface DrawnPoint extends Spot {
  readonly movingMs: number;
}

/** One scale for both axes keeps the proportions true. */
export function placeOutline({ widthM, heightM, stretches }: Outline, width: number, height: number): DrawnPoint[][] {
  const pointsPerM = Math.min((width - 2 * PADDING) / widthM, (height - 2 * PADDING) / heightM);
  const place = ({ eastM, southM, movingMs }: OutlinePoint): DrawnPoint => ({
    x: width / 2 + (eastM - widthM / 2) * pointsPerM,
    y: height / 2 + (southM - heightM / 2) * pointsPerM,
    movingMs,
  });
  return stretches.map((stretch) => stretch.map(place));
}

/** A path for each shade, from the slowest pace to the fastest. */
export function pathsByPace(lines: readonly DrawnPoint[][], steps: Profile['steps'], shades: number): string[] {
  const paths = new Array<string>(shades).fill('');
  // Without the extremes, or one steep climb would leave all the rest in one shade.
  const paces = steps.flatMap((step) => step.paceSecPerKm ?? []).sort((a, b) => a - b);
  const [fastestSecPerKm, slowestSecPerKm] = [0.15, 0.85].map((share) => paces[Math.floor(paces.length * share)]);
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

/** Where the track was at that moment. A straight has few points, so it lies between two of them. */
export function spotAt(points: readonly DrawnPoint[], atMs: number): Spot {
  const index = points.findIndex(({ movingMs }) => movingMs >= atMs);
  if (index <= 0) return points[index === 0 ? 0 : points.length - 1];
  const [from, to] = [points[index - 1], points[index]];
  const share = (atMs - from.movingMs) / (to.movingMs - from.movingMs);
  return { x: from.x + share * (to.x - from.x), y: from.y + share * (to.y - from.y) };
}
