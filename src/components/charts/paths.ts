import type { Spot } from './Canvas';

export const ROUND_LINE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

export const tenths = (value: number): number => Math.round(value * 10) / 10;

/** SVG path data through the points. */
export const linePath = (spots: readonly Spot[]): string =>
  spots.map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${tenths(x)} ${tenths(y)}`).join('');

/** A small open chevron that points off the scale, down or up. */
export const offScalePath = ({ x, y }: Spot, isDown: boolean): string =>
  `M${tenths(x - 2.5)} ${y}l2.5 ${isDown ? 3 : -3}l2.5 ${isDown ? -3 : 3}`;

export const rectanglePath = ({ x, y }: Spot, width: number, height: number): string =>
  `M${tenths(x)} ${tenths(y)}h${tenths(width)}v${tenths(height)}h${-tenths(width)}z`;

/** A rectangle with round corners. */
export function barPath({ x, y }: Spot, width: number, height: number, mostRadius = 4): string {
  const radius = tenths(Math.min(mostRadius, width / 2, height / 2));
  const [across, down] = [tenths(width - 2 * radius), tenths(height - 2 * radius)];
  const corner = (right: number, lower: number) => `a${radius} ${radius} 0 0 1 ${right * radius} ${lower * radius}`;
  const sides = [`h${across}`, corner(1, 1), `v${down}`, corner(-1, 1), `h${-across}`, corner(-1, -1), `v${-down}`];
  return `M${tenths(x + radius)} ${tenths(y)}${sides.join('')}${corner(1, -1)}z`;
}
