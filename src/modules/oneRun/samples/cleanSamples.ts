import { sortBy } from 'ramda';
import type { Recording } from '../../../interfaces/recording';
import type { Interval, RunWindow } from '../../../interfaces/run';
import type { SampleKind, Series, SourceSeries } from '../../../interfaces/samples';
import { lastMovementMs, runningTimeMs } from '../workout/movingTime';
import { isAmount, MAX_GAP_MS, MAX_OWN_SPAN_IN_RUNS, VALID } from './limits';
import { onMovingClock } from './movingClock';
import { gapCapMs } from './readings';
import { append, coveredMs, emptySeries } from './series';

/** Whether samples are the workout's own, or come from its time window. */
type Origin = 'own' | 'window';

/** The time in which samples that a workout does not own can belong to it. */
export const windowOf = (run: RunWindow): Interval => ({ startMs: run.startMs, endMs: lastMovementMs(run) });

/** Sorted, without faulty samples and exact repeats. A clean series is not copied. */
function tidy(series: Series, kind: SampleKind, maxSpanMs: number): Series {
  const { startMs, endMs, value } = series;
  const count = value.length;
  const { min: minValue, max: maxValue } = VALID[kind];

  const faulty = new Set<number>();
  let isAscending = true;
  for (let index = 0, previousMs = -Infinity; index < count; index++) {
    const start = startMs[index];
    const spanMs = endMs[index] - start;
    const amount = value[index];
    // Written so that NaN fails.
    if (spanMs >= 0 && spanMs <= maxSpanMs && amount >= minValue && amount <= maxValue) {
      if (start <= previousMs) isAscending = false;
      previousMs = start;
    } else {
      faulty.add(index);
    }
  }
  if (isAscending && faulty.size === 0) return series;

  const compare = (a: number, b: number) => startMs[a] - startMs[b] || endMs[a] - endMs[b] || value[a] - value[b];
  const order = value.map((_, index) => index).filter((index) => !faulty.has(index));
  if (!isAscending) order.sort(compare);
  const tidied = emptySeries();
  order.forEach((index, position) => {
    if (position === 0 || compare(order[position - 1], index) !== 0)
      append(tidied, startMs[index], endMs[index], value[index]);
  });
  return tidied;
}

/** The share of the run's moving time that clean samples cover, each up to the next if that follows soon enough. */
export function coverageOf(series: Series, kind: SampleKind, run: RunWindow): number {
  const moving = onMovingClock(series, kind, run);
  const capMs = isAmount(kind) ? MAX_GAP_MS : gapCapMs(moving);
  return coveredMs(moving, 0, runningTimeMs(run), capMs) / runningTimeMs(run);
}

/** Sources whose coverage is this near to the best cover as much. */
const SAME_COVERAGE = 0.05;

/** A source that writes this many times as often is the finer. */
const FINER = 1.5;

/**
 * The one source that stands for a run: the one that covers most of it, then the finer, then the run's own, then the
 * lower bundle id. Sources are never added up. Null when none has a sound sample.
 */
export function bestSource(
  kind: SampleKind,
  sources: readonly SourceSeries[],
  run: Recording,
  origin: Origin,
): SourceSeries | null {
  const window = origin === 'own' ? run : windowOf(run);
  const elapsedMs = window.endMs - window.startMs;
  const maxSpanMs = origin === 'own' ? Math.max(elapsedMs, run.durationSec * 1000) * MAX_OWN_SPAN_IN_RUNS : elapsedMs;
  const candidates = sources
    .map(({ sourceId, series }) => ({ sourceId, series: tidy(series, kind, maxSpanMs) }))
    .filter(({ series }) => series.value.length > 0);
  if (candidates.length <= 1) return candidates[0] ?? null;

  const coverages = candidates.map(({ series }) => coverageOf(series, kind, run));
  const fullest = candidates.filter((_, index) => coverages[index] >= Math.max(...coverages) - SAME_COVERAGE);
  const mostSamples = Math.max(...fullest.map(({ series }) => series.value.length));
  const finest = fullest.filter(({ series }) => series.value.length * FINER > mostSamples);
  return finest.find(({ sourceId }) => sourceId === run.sourceId) ?? sortBy(({ sourceId }) => sourceId, finest)[0];
}

/** The samples of the best source. */
export const cleanSamples = (
  kind: SampleKind,
  sources: readonly SourceSeries[],
  run: Recording,
  origin: Origin,
): Series => bestSource(kind, sources, run, origin)?.series ?? emptySeries();
