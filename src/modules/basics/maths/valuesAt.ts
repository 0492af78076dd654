/** Reads a line through points at each of `places`. Both `xs` and `places` ascend, and the line is level beyond its ends. */
export function valuesAt(xs: readonly number[], ys: readonly number[], places: readonly number[]): number[] {
  const last = xs.length - 1;
  const values = places.concat();
  for (let index = 0, after = 0; index < places.length; index++) {
    const x = places[index];
    while (after < last && xs[after] < x) after++;
    const isBetween = after > 0 && xs[after] > x;
    values[index] = isBetween
      ? ys[after] - ((ys[after] - ys[after - 1]) * (xs[after] - x)) / (xs[after] - xs[after - 1])
      : ys[after];
  }
  return values;
}
