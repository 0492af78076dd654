/** From each value to the next. */
export const differences = (values: readonly number[]): number[] =>
  values.slice(1).map((value, index) => value - values[index]);
