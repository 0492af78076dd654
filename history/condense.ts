import { groupBy, mean, sum } from 'ramda';
import type { SampleKind } from '../src/interfaces/samples';
import type { History, HistoryEntry, RecordedSample } from './types';

const SAMPLE_MS = 15 * 60_000;
const CONDENSED_KINDS: readonly SampleKind[] = ['distance', 'heartRate', 'steps'];

function merge(kind: SampleKind, samples: readonly RecordedSample[]): RecordedSample {
  const values = samples.map(([, , value]) => value);
  const startMs = samples.reduce((first, [start]) => Math.min(first, start), Infinity);
  const endMs = samples.reduce((last, [, end]) => Math.max(last, end), -Infinity);
  return [startMs, endMs, kind === 'heartRate' ? mean(values) : sum(values), samples[0][3], samples[0][4]];
}

/** The workout as Health keeps it after a few months: its own distance, heart rate and steps in 15-minute samples. */
export function condense(entry: HistoryEntry): HistoryEntry {
  const inside = (kind: SampleKind) => (entry.inside ?? entry.samples)(kind);
  const seriesOf = ([startMs, , , source]: RecordedSample) =>
    `${source} ${Math.floor((startMs - entry.workout.start) / SAMPLE_MS)}`;
  return {
    ...entry,
    inside,
    samples: (kind) =>
      CONDENSED_KINDS.includes(kind)
        ? Object.values(groupBy(seriesOf, inside(kind))).map((series = []) => merge(kind, series))
        : entry.samples(kind),
  };
}

export const condenseAll = (history: History): History => ({ ...history, entries: history.entries.map(condense) });
