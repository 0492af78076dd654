import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

const STEPS = 2 ** 30;

/** Returns a function that draws evenly between two bounds. */
export function seededRandom(seed: number): (from?: number, to?: number) => number {
  const generator = xoroshiro128plus(seed);
  // The first draws of neighbouring seeds are alike.
  for (let draw = 0; draw < 8; draw++) generator.unsafeNext();
  return (from = 0, to = 1) => from + (unsafeUniformIntDistribution(0, STEPS - 1, generator) / STEPS) * (to - from);
}
