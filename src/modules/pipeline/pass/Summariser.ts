import { Mutex } from 'async-mutex';
import type { ReadState } from '../../../interfaces/details';
import type { RecordingLog } from '../../../interfaces/pipeline';
import type { Recording } from '../../../interfaces/recording';
import type { SummaryRecord } from '../../../interfaces/summary';
import { DETAIL_KINDS } from '../../oneRun/summary/kinds';
import { headOf, summarise } from '../../oneRun/summary/summarise';
import type { Cache } from '../../storage/cache/openCache';
import { readTimeAfter, type ReadTimes } from '../schedule';
import { fingerprintOf } from './fingerprint';
import type { Reading } from './readRun';
import { lacksDetail } from './readScopes';
import { loadParts, toDetail, type Parts } from './storedDetail';

function stateOf(parts: Parts): ReadState {
  const states = DETAIL_KINDS.map((kind) => parts.get(kind)?.record.state ?? 'due');
  if (states.includes('due')) return 'due';
  return states.includes('provisional') ? 'provisional' : 'read';
}

function lackingAtMsOf({ recording, parts, isWhole }: Reading, known: SummaryRecord | undefined, times: ReadTimes) {
  if (!lacksDetail(recording, parts)) return null;
  const before = known?.lackingAtMs ?? null;
  return isWhole || before === null ? readTimeAfter(recording, before, times) : before;
}

export interface SummarisedRun extends Reading {
  readonly record: SummaryRecord;
}

/** Makes and saves summaries. It never asks Health, so a correction need not wait for the pass. */
export class Summariser {
  /** So that a summary of older samples or corrections is never saved over a newer one. */
  private readonly queue = new Mutex();

  constructor(
    private readonly cache: Cache,
    private readonly log: Pick<RecordingLog, 'correctionOf'>,
  ) {}

  fingerprintOf(recording: Recording): number {
    return fingerprintOf(recording, this.log.correctionOf(recording));
  }

  isStale(recording: Recording): boolean {
    const record = this.cache.summaries.recordOf(recording.id);
    return record !== undefined && (record.summary === null || record.runFingerprint !== this.fingerprintOf(recording));
  }

  summarise(reading: Reading, times: ReadTimes): SummarisedRun {
    const { recording, parts } = reading;
    const summary = summarise(recording, this.log.correctionOf(recording), toDetail(parts));
    const record = {
      summary,
      head: headOf(summary),
      runFingerprint: this.fingerprintOf(recording),
      state: stateOf(parts),
      lackingAtMs: lackingAtMsOf(reading, this.cache.summaries.recordOf(recording.id), times),
    };
    return { ...reading, record };
  }

  /** A run that was corrected while its batch was being read is summarised once more. */
  save(batch: readonly SummarisedRun[], times: ReadTimes): Promise<void> {
    const upToDate = (each: SummarisedRun) =>
      each.record.runFingerprint === this.fingerprintOf(each.recording) ? each : this.summarise(each, times);
    return this.queue.runExclusive(() => this.write(batch.map(upToDate)));
  }

  /** From the stored detail, if the summary is stale. */
  summariseAgain(recording: Recording, times: ReadTimes): Promise<void> {
    return this.queue.runExclusive(async () => {
      if (!this.isStale(recording)) return;
      const parts = await loadParts(this.cache, recording);
      await this.write([this.summarise({ recording, parts, changed: [], isWhole: false, failure: null }, times)]);
    });
  }

  /** Only what has changed. */
  private write(batch: readonly SummarisedRun[]): Promise<void> {
    const { summaries } = this.cache;
    const isNew = ({ recording, changed, record }: SummarisedRun) =>
      changed.length > 0 || JSON.stringify(record) !== JSON.stringify(summaries.recordOf(recording.id));
    return summaries.save(
      batch.filter(isNew).map(({ recording, changed, record }) => ({ runId: recording.id, parts: changed, record })),
    );
  }
}
