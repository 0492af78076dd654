import type { QueryStatisticsResponse, StatisticsOptions } from '@kingstinct/react-native-healthkit/types';
import type { HistoryEntry, RecordedSample } from '../history/types';
import type { SampleKind } from '../src/interfaces/samples';
import type { Quantity } from './healthKitObjects';

const MINUTE_MS = 60_000;

/** A faulty sample must not have the stand-in count to the year 9999. */
const MOST_MINUTES_OF_A_SAMPLE = 50_000;

class Tally {
  count = 0;
  total = 0;
  min = Infinity;
  max = -Infinity;

  add(value: number): this {
    this.count++;
    this.total += value;
    this.min = Math.min(this.min, value);
    this.max = Math.max(this.max, value);
    return this;
  }
}

const isCumulative = ({ kind }: Quantity) => kind === 'distance' || kind === 'steps';

function toResponse({ count, total, min, max }: Tally, quantity: Quantity, options: readonly StatisticsOptions[]) {
  const given = (option: StatisticsOptions, value: number) =>
    options.includes(option) ? { unit: quantity.unit, quantity: value * quantity.factor } : undefined;
  return {
    sources: [],
    sumQuantity: given('cumulativeSum', total),
    averageQuantity: given('discreteAverage', total / count),
    minimumQuantity: given('discreteMin', min),
    maximumQuantity: given('discreteMax', max),
  };
}

/** Statistics see inside a condensed series. */
export const seriesOf = (entry: HistoryEntry, kind: SampleKind): readonly RecordedSample[] =>
  (entry.inside ?? entry.samples)(kind);

// HealthKit keeps a workout's statistics with it, so they are worked out once.
const statistics = new WeakMap<HistoryEntry, Partial<Record<SampleKind, Tally>>>();

export function statisticOf(entry: HistoryEntry, quantity: Quantity): QueryStatisticsResponse | undefined {
  const kind = quantity.kind as SampleKind;
  const known = statistics.get(entry) ?? {};
  statistics.set(entry, known);
  const tally = (known[kind] ??= seriesOf(entry, kind).reduce((sum, [, , value]) => sum.add(value), new Tally()));
  if (tally.count === 0) return undefined;
  return toResponse(
    tally,
    quantity,
    isCumulative(quantity) ? ['cumulativeSum'] : ['discreteAverage', 'discreteMin', 'discreteMax'],
  );
}

/** Whole minutes on the wall clock, and only those with a sample. A long sample is shared out evenly. */
export function minuteStatistics(
  samples: readonly RecordedSample[],
  quantity: Quantity,
  options: readonly StatisticsOptions[],
  anchorMs: number,
): QueryStatisticsResponse[] {
  if (options.some((option) => (option === 'cumulativeSum') !== isCumulative(quantity))) {
    throw new Error(`Statistics option is not compatible with ${quantity.identifier}`);
  }
  const tallies = new Map<number, Tally>();
  for (const [startMs, endMs, value] of samples) {
    const first = Math.floor((startMs - anchorMs) / MINUTE_MS);
    const last = Math.max(first, Math.ceil((endMs - anchorMs) / MINUTE_MS) - 1);
    for (let step = 0; step <= Math.min(last - first, MOST_MINUTES_OF_A_SAMPLE); step++) {
      const fromMs = anchorMs + (first + step) * MINUTE_MS;
      const share =
        endMs > startMs ? (Math.min(endMs, fromMs + MINUTE_MS) - Math.max(startMs, fromMs)) / (endMs - startMs) : 1;
      tallies.set(fromMs, (tallies.get(fromMs) ?? new Tally()).add(isCumulative(quantity) ? value * share : value));
    }
  }
  return [...tallies]
    .sort(([a], [b]) => a - b)
    .map(([fromMs, tally]) => ({
      ...toResponse(tally, quantity, options),
      startDate: new Date(fromMs),
      endDate: new Date(fromMs + MINUTE_MS),
    }));
}
