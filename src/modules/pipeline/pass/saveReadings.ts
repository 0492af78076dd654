import { equals, omit } from 'ramda';
import type { ReadState } from '../../../interfaces/details';
import type { Run, StoredRun } from '../../../interfaces/run';
import type { SummaryRecord } from '../../../interfaces/summary';
import { hasHeartRate } from '../../oneRun/heartRate/heartRate';
import { analyse } from '../../oneRun/summary/analyse';
import { DETAIL_KINDS } from '../../oneRun/summary/kinds';
import { summarise } from '../../oneRun/summary/summarise';
import type { Cache } from '../../storage/cache/openCache';
import { readTimeAfter, type ReadTimes } from '../schedule';
import { fingerprintOf } from './fingerprint';
import type { Reading } from './readRun';
import { lacksDetail } from './readScopes';
import { toDetail, type Parts } from './storedDetail';

function stateOf(parts: Parts): ReadState {
  const states = DETAIL_KINDS.map((kind) => parts.get(kind)?.record.state ?? 'due');
  if (states.includes('due')) return 'due';
  return states.includes('provisional') ? 'provisional' : 'read';
}

function lackingAtMsOf({ run, parts, isWhole }: Reading, known: SummaryRecord | undefined, times: ReadTimes) {
  if (!lacksDetail(run, parts)) return null;
  const before = known?.lackingAtMs ?? null;
  return isWhole || before === null ? readTimeAfter(run, before, times) : before;
}

export interface SummarisedRun extends Reading {
  readonly record: SummaryRecord;
  readonly kept: Run['kept'];
}

export function summariseReading(reading: Reading, { summaries }: Cache, times: ReadTimes): SummarisedRun {
  const { run, parts } = reading;
  const analysis = analyse(run, toDetail(parts));
  const record = {
    summary: summarise(analysis),
    runFingerprint: fingerprintOf(run),
    state: stateOf(parts),
    lackingAtMs: lackingAtMsOf(reading, summaries.recordOf(run.id), times),
  };
  return { ...reading, record, kept: analysis.run.kept };
}

/** A statistic can come from a few stray readings, which only all the samples show. */
function hasOnlyStrays({ run, parts, record }: SummarisedRun): boolean {
  if (!run.hasOwnHr || record.summary?.avgHr !== null) return false;
  const { records, heartRate } = toDetail(parts);
  return Boolean(records.heartRate?.isOwn) && !hasHeartRate(heartRate, run);
}

function changedRunOf(reading: SummarisedRun): StoredRun[] {
  const { kept } = reading;
  const run = omit(['correction'], { ...reading.run, kept });
  if (hasOnlyStrays(reading)) return [{ ...run, hasOwnHr: false, avgHr: null }];
  return equals(kept, reading.run.kept) ? [] : [run];
}

/** Writes only what has changed. */
export async function saveReadings(readings: readonly SummarisedRun[], { runs, summaries }: Cache): Promise<void> {
  await runs.commit({ runs: readings.flatMap(changedRunOf) });
  const isNew = ({ run, changed, record }: SummarisedRun) =>
    changed.length > 0 || JSON.stringify(record) !== JSON.stringify(summaries.recordOf(run.id));
  await summaries.save(
    readings.filter(isNew).map(({ run, changed, record }) => ({ runId: run.id, parts: changed, record })),
  );
}
