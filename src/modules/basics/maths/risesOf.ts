/** The indexes of a low and of the high that follows it. */
export interface Rise {
  readonly low: number;
  readonly high: number;
}

/** The rises between turning points that lie at least `least` apart. */
export function risesOf(values: readonly number[], least: number): Rise[] {
  const rises: Rise[] = [];
  let low = 0;
  let high: number | null = null;
  for (let index = 1, extreme = values[0], count = values.length; index < count; index++) {
    const value = values[index];
    if (high === null) {
      if (value <= extreme) low = index;
      else if (value - extreme >= least) high = index;
      else continue;
    } else if (value > extreme) {
      high = index;
    } else if (extreme - value >= least) {
      rises.push({ low, high });
      low = index;
      high = null;
    } else {
      continue;
    }
    extreme = value;
  }
  return high === null ? rises : [...rises, { low, high }];
}
