import type { Spot } from './Canvas';

export const ROUND_LINE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

export const tenths = (value: number): number => Math.round(value * 10) / 10;

/** SVG path data through the points. */
export const linePath = (spots: readonly Spot[]): string =>
  spots.map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${tenths(x)} ${tenths(y)}`).join('');

/** The head of an arrow that points off the scale, down or up. */
export const arrowPath = ({ x, y }: Spot, isDown: boolean): string => `M${tenths(x - 4)} ${y}h8l-4 ${isDown ? 7 : -7}z`;

export const rectanglePath = ({ x, y }: Spot, width: number, height: number): string =>
  `M${tenths(x)} ${tenths(y)}h${tenths(width)}v${tenths(height)}h${-tenths(width)}z`;
