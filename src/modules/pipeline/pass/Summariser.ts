import type { DetailKind, StoredDetail } from '../../../interfaces/details';
import type { WorkoutReader } from '../../../interfaces/health';
import type { Ports } from '../../../interfaces/ports';
import type { Run } from '../../../interfaces/run';
import type { SummaryRecord } from '../../../interfaces/summary';
import { readEach } from '../../basics/failures/readEach';
import { DETAIL_KINDS } from '../../oneRun/summary/kinds';
import { fingerprintOf, summarise } from '../../oneRun/summary/summarise';
import { isYoung, NEVER_READ, nextReadAfter, type ReadTimes } from '../../oneRun/workout/rereading';
import type { DetailPart } from '../../storage/cache/detailRows';
import type { Cache } from '../../storage/cache/openCache';
import type { SummaryChange } from '../../storage/cache/SummaryRepository';
import { isSamePart, mergeDetail } from './mergeDetail';
import { NOTHING, readSamplePart, trackPart } from './readDetail';
import { kindsToRead, lacksDetail, type ReadMode } from './readModes';
import { cleanAgain, toDetail, type Parts } from './storedDetail';

/** The library leaks about 120 bytes for each sample read, until the app ends. */
const SAMPLE_BUDGET = 1_000_000;

/** A run that has been read and summarised, and is not saved yet. */
export interface Draft {
  readonly run: Run;
  readonly detail: StoredDetail;
  readonly record: SummaryRecord;
  /** Null when the database holds all of it already. */
  readonly change: SummaryChange | null;
}

export interface ReadContext {
  readonly times: ReadTimes;
  /** The track guard has noted the run. */
  readonly isGuarded: boolean;
  /** Takes the draft, also of what was read before a failure. */
  readonly drafts: Draft[];
}

interface Loaded {
  readonly parts: Map<DetailKind, DetailPart>;
  readonly unsaved: Set<DetailKind>;
}

const isSame = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

function stateOf(parts: Parts): SummaryRecord['state'] {
  const states = DETAIL_KINDS.map((kind) => parts.get(kind)?.record.state ?? 'due');
  return states.includes('due') ? 'due' : states.includes('thin') ? 'thin' : 'read';
}

function takeIn({ parts, unsaved }: Loaded, fresh: DetailPart): void {
  const before = parts.get(fresh.kind);
  const part = mergeDetail(fresh, before);
  if (!before || !isSamePart(part, before)) unsaved.add(fresh.kind);
  parts.set(fresh.kind, part);
}

/** Reads one run's samples and track from Health, and summarises them. */
export class Summariser {
  constructor(
    private readonly ports: Pick<Ports, 'health' | 'system'>,
    private readonly cache: Pick<Cache, 'summaries' | 'trackGuard'>,
  ) {}

  get hasBudget(): boolean {
    return this.ports.health.samplesRead < SAMPLE_BUDGET;
  }

  async stored(run: Run): Promise<StoredDetail> {
    return toDetail((await this.load(run)).parts);
  }

  async read(run: Run, mode: ReadMode, { times, isGuarded, drafts }: ReadContext): Promise<void> {
    const { health, system } = this.ports;
    const loaded = await this.load(run);
    const thin = mode !== 'opened' && !this.hasBudget;
    // A track read that fails can end the app, and it would fail once the phone is locked.
    const mayRead = (kind: DetailKind) => kind !== 'track' || (isGuarded && system.isForeground());
    const wanted = kindsToRead(mode, loaded.parts, thin);
    const unread = new Set(wanted);

    const readAll = (reader: WorkoutReader) =>
      readEach(wanted, async (kind) => {
        if (!mayRead(kind)) return;
        takeIn(
          loaded,
          kind === 'track' ? await this.readTrack(reader, run) : await readSamplePart(reader, kind, run, thin),
        );
        unread.delete(kind);
      });
    const leaveUnread = (state: 'due' | 'thin') =>
      unread.forEach((kind) => takeIn(loaded, { kind, record: { ...NOTHING, state }, content: null }));
    const finish = (isPlanDone: boolean) => drafts.push(this.draftOf(run, loaded, isPlanDone, times));

    try {
      const isShown = !wanted.some(mayRead) || (await health.withWorkout(run.id, readAll)) !== null;
      // A workout that Health no longer shows must not keep every figure at "so far".
      if (!isShown) leaveUnread('thin');
      finish((mode === 'scheduled' || mode === 'lacking') && (unread.size === 0 || !isShown));
    } catch (error) {
      if (unread.size < wanted.length) {
        leaveUnread('due');
        finish(false);
      }
      throw error;
    }
  }

  private async readTrack(reader: WorkoutReader, run: Run): Promise<DetailPart> {
    return trackPart(this.cache.trackGuard.isGivenUp(run.id) ? null : await reader.track(), run);
  }

  private async load(run: Run): Promise<Loaded> {
    const loaded = await this.cache.summaries.parts(run.id);
    return {
      parts: new Map(loaded.map((part) => [part.kind, part.isFormat1 ? cleanAgain(part, run) : part])),
      unsaved: new Set(loaded.filter(({ isFormat1 }) => isFormat1).map((part) => part.kind)),
    };
  }

  /** A read that was planned stays so until it `isPlanDone`. Opening the run does not use it up. */
  private draftOf(run: Run, { parts, unsaved }: Loaded, isPlanDone: boolean, times: ReadTimes): Draft {
    const detail = toDetail(parts);
    const known = this.cache.summaries.records.get(run.id);
    const planned = known ? known.nextReadMs : NEVER_READ;
    const keepsPlan = known !== undefined && !isPlanDone && (planned !== null || !isYoung(run, times.nowMs));
    const summary = summarise(run, detail);
    const record: SummaryRecord = {
      summary,
      runFingerprint: fingerprintOf(run),
      state: stateOf(parts),
      nextReadMs: keepsPlan ? planned : nextReadAfter(run, planned, times, lacksDetail(run, parts)),
      isUnmatched: Boolean(known?.isUnmatched) && isSame(known?.summary?.signature, summary.signature),
    };
    const changed = [...parts.values()].filter(({ kind }) => unsaved.has(kind));
    const isNew = changed.length > 0 || !isSame(record, known);
    return { run, detail, record, change: isNew ? { runId: run.id, parts: changed, record } : null };
  }
}
