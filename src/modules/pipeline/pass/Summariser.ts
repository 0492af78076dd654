import { Mutex } from 'async-mutex';
import type { DetailKind, StoredDetail } from '../../../interfaces/details';
import type { WorkoutReader } from '../../../interfaces/health';
import type { Ports } from '../../../interfaces/ports';
import type { NextRead, Run } from '../../../interfaces/run';
import type { SummaryRecord } from '../../../interfaces/summary';
import { readEach } from '../../basics/failures/readEach';
import { DETAIL_KINDS } from '../../oneRun/summary/kinds';
import { fingerprintOf, summarise } from '../../oneRun/summary/summarise';
import { isDue, NEVER_READ, nextReadAfter } from '../../oneRun/workout/rereading';
import type { DetailPart } from '../../storage/cache/detailRows';
import type { SummaryRepository } from '../../storage/cache/SummaryRepository';
import type { TrackGuard } from '../../storage/cache/TrackGuard';
import { isSamePart, mergeDetail } from './mergeDetail';
import { NOTHING, readSamplePart, trackPart } from './readDetail';
import { cleanAgain, toDetail, type Parts } from './storedDetail';

/** The library leaks about 120 bytes for each sample read, until the app ends. */
const SAMPLE_BUDGET = 1_000_000;

/** `unfinished` reads only the kinds that are missing or due, and `opened` reads all in full whatever the budget. */
export type ReadMode = 'unfinished' | 'scheduled' | 'opened';

const isSame = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

function stateOf(parts: Parts): SummaryRecord['state'] {
  const states = DETAIL_KINDS.map((kind) => parts.get(kind)?.record.state ?? 'due');
  return states.includes('due') ? 'due' : states.includes('thin') ? 'thin' : 'read';
}

/** Copies samples and tracks from Health to the database and summarises them, one run at a time. */
export class Summariser {
  /** What the database holds, by run. */
  readonly records = new Map<string, SummaryRecord>();
  private readonly queue = new Mutex();

  constructor(
    private readonly ports: Pick<Ports, 'health' | 'clock' | 'system'>,
    private readonly repository: SummaryRepository,
    private readonly trackGuard: TrackGuard,
  ) {}

  get hasBudget(): boolean {
    return this.ports.health.samplesRead < SAMPLE_BUDGET;
  }

  loadRecords(): Promise<void> {
    return this.queue.runExclusive(async () => {
      const stored = await this.repository.records();
      this.records.clear();
      stored.forEach((record, runId) => this.records.set(runId, record));
    });
  }

  async stored(run: Run, kind?: DetailKind): Promise<StoredDetail> {
    return toDetail((await this.load(run, kind)).parts);
  }

  /** Makes the summary again from the stored detail, without Health. */
  remake(run: Run): Promise<void> {
    return this.queue.runExclusive(async () => {
      const { parts, unsaved } = await this.load(run);
      await this.save(run, parts, unsaved, this.records.get(run.id)?.nextReadMs ?? null);
    });
  }

  /** What was read before a failure is saved all the same, and the rest stays due. */
  read(run: Run, mode: ReadMode): Promise<StoredDetail> {
    return this.queue.runExclusive(async () => {
      const { health, clock } = this.ports;
      const { parts, unsaved } = await this.load(run);
      const thin = mode !== 'opened' && !this.hasBudget;
      const isWanted = (kind: DetailKind) => {
        const state = parts.get(kind)?.record.state ?? 'due';
        return mode !== 'unfinished' || state === 'due' || (state === 'thin' && !thin);
      };
      const kinds = DETAIL_KINDS.filter(isWanted);
      const fresh = new Map<DetailKind, DetailPart>();

      const finish = (unreadState: 'due' | 'thin') => {
        for (const kind of kinds) {
          const before = parts.get(kind);
          const unread = { kind, record: { ...NOTHING, state: unreadState }, content: null };
          const part = mergeDetail(fresh.get(kind) ?? unread, before);
          if (!before || !isSamePart(part, before)) unsaved.add(kind);
          parts.set(kind, part);
        }
        const known = this.records.get(run.id);
        const planned = known ? known.nextReadMs : NEVER_READ;
        const keepsPlan = known && mode === 'unfinished' && isDue(planned, clock.nowMs());
        return this.save(run, parts, unsaved, keepsPlan ? planned : nextReadAfter(run, planned, clock.nowMs()));
      };

      let isShown = true;
      try {
        const readAll = (reader: WorkoutReader) => this.readKinds(reader, run, kinds, thin, fresh);
        if (kinds.length > 0) isShown = (await health.withWorkout(run.id, readAll)) !== null;
      } catch (error) {
        if (fresh.size > 0) await finish('due');
        throw error;
      }
      // A workout that Health no longer shows must not keep every figure at "so far".
      return finish(isShown ? 'due' : 'thin');
    });
  }

  /** Has one kind of every run read again, or all kinds. */
  markDue(kind: DetailKind | null): Promise<void> {
    return this.queue.runExclusive(async () => {
      await this.repository.markDue(kind);
      this.records.forEach((record, runId) => this.records.set(runId, { ...record, state: 'due' }));
    });
  }

  async markUnmatched(runIds: readonly string[]): Promise<void> {
    if (runIds.length > 0) await this.repository.markUnmatched(runIds);
    for (const runId of runIds) {
      const record = this.records.get(runId);
      if (record) this.records.set(runId, { ...record, isUnmatched: true });
    }
  }

  private readKinds(
    reader: WorkoutReader,
    run: Run,
    kinds: DetailKind[],
    thin: boolean,
    into: Map<DetailKind, DetailPart>,
  ) {
    return readEach(kinds, async (kind) => {
      if (kind !== 'track') return void into.set(kind, await readSamplePart(reader, kind, run, thin));
      // A track read that fails can end the app, and it would fail once the phone is locked.
      if (!this.ports.system.isForeground()) return;
      into.set(
        kind,
        (await this.trackGuard.around(run.id, async () => trackPart(await reader.track(), run))) ??
          trackPart(null, run),
      );
    });
  }

  private async load(run: Run, kind?: DetailKind) {
    const loaded = await this.repository.parts(run.id, kind);
    return {
      parts: new Map(
        loaded.map((part): [DetailKind, DetailPart] => [part.kind, part.isFormat1 ? cleanAgain(part, run) : part]),
      ),
      unsaved: new Set(loaded.filter(({ isFormat1 }) => isFormat1).map((part) => part.kind)),
    };
  }

  private async save(
    run: Run,
    parts: Parts,
    unsaved: ReadonlySet<DetailKind>,
    nextReadMs: NextRead,
  ): Promise<StoredDetail> {
    const detail = toDetail(parts);
    const known = this.records.get(run.id);
    const summary = summarise(run, detail);
    const record: SummaryRecord = {
      summary,
      runFingerprint: fingerprintOf(run),
      state: stateOf(parts),
      nextReadMs,
      isUnmatched: Boolean(known?.isUnmatched) && isSame(known?.summary?.signature, summary.signature),
    };
    if (unsaved.size > 0 || !isSame(record, known)) {
      const changed = [...parts.values()].filter(({ kind }) => unsaved.has(kind));
      await this.repository.save(run.id, changed, record);
      this.records.set(run.id, record);
    }
    return detail;
  }
}
