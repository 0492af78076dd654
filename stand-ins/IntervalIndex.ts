/** Finds what overlaps a window without looking at everything, as a database would. */
export class IntervalIndex<Item> {
  private readonly sorted: { item: Item; startMs: number; endMs: number }[];
  /** The latest end up to each position. */
  private readonly reachMs: number[];

  constructor(items: readonly Item[], intervalOf: (item: Item) => readonly [number, number, ...unknown[]]) {
    this.sorted = items
      .map((item) => ({ item, startMs: intervalOf(item)[0], endMs: intervalOf(item)[1] }))
      .filter(({ startMs, endMs }) => !Number.isNaN(startMs + endMs))
      .sort((a, b) => a.startMs - b.startMs);
    let reachMs = -Infinity;
    this.reachMs = this.sorted.map(({ endMs }) => (reachMs = Math.max(reachMs, endMs)));
  }

  overlapping(fromMs: number, toMs: number): Item[] {
    let [low, high] = [0, this.sorted.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (this.reachMs[middle] < fromMs) low = middle + 1;
      else high = middle;
    }
    const found: Item[] = [];
    for (; this.sorted[low]?.startMs < toMs; low++)
      if (this.sorted[low].endMs >= fromMs) found.push(this.sorted[low].item);
    return found;
  }
}
