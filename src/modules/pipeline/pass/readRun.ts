import type { DetailKind } from '../../../interfaces/details';
import type { Failure, WorkoutReader } from '../../../interfaces/health';
import type { Recording } from '../../../interfaces/recording';
import { readEach } from '../../basics/failures/readEach';
import type { DetailPart } from '../../storage/cache/detailRows';
import type { Sources } from '../sources';
import { isSamePart, mergeDetail } from './mergeDetail';
import { NOTHING, readSamplePart, trackPart } from './readDetail';
import { kindsToRead, type ReadScope } from './readScopes';
import { loadParts, type Parts } from './storedDetail';

/** The library leaks about 120 bytes for each sample read, until the app ends. */
const SAMPLE_BUDGET = 1_000_000;

export const hasSampleBudget = ({ health }: Sources): boolean => health.samplesRead < SAMPLE_BUDGET;

export interface Job {
  readonly recording: Recording;
  readonly scope: ReadScope;
}

/** A run's detail after a read, which is not saved yet. */
export interface Reading {
  readonly recording: Recording;
  readonly parts: Parts;
  readonly changed: readonly DetailPart[];
  /** Health was asked for all that the run lacked. */
  readonly isWhole: boolean;
  readonly failure: Failure | null;
}

/** Reads one run's samples and track from Health. What was read before a failure is kept. */
export async function readRun({ recording, scope }: Job, isTrackGuarded: boolean, sources: Sources): Promise<Reading> {
  const { health, system, cache, failedReads } = sources;
  const stored = await loadParts(cache, recording);
  const parts = new Map(stored);
  const takeIn = (fresh: DetailPart) => parts.set(fresh.kind, mergeDetail(fresh, stored.get(fresh.kind)));
  const byMinute = scope !== 'opened' && !hasSampleBudget(sources);
  const wanted = kindsToRead(scope, stored, byMinute);
  const unread = new Set(wanted);
  // A track read that fails can end the app, and it would fail once the phone is locked.
  const mayRead = (kind: DetailKind) => kind !== 'track' || (isTrackGuarded && system.isForeground());

  async function readKind(reader: WorkoutReader, kind: DetailKind): Promise<void> {
    if (!mayRead(kind)) return;
    if (kind !== 'track') takeIn(await readSamplePart(reader, kind, recording, byMinute));
    else takeIn(trackPart(cache.trackGuard.isGivenUp(recording.id) ? null : await reader.track(), recording));
    unread.delete(kind);
  }

  async function readAll(): Promise<void> {
    const found = await health.withWorkout(recording.id, (reader) =>
      readEach(wanted, (kind) => readKind(reader, kind)),
    );
    if (found !== null) return;
    // A workout that Health no longer shows must not keep every figure at "so far".
    for (const kind of wanted) takeIn({ kind, record: { ...NOTHING, state: 'provisional' }, content: null });
    unread.clear();
  }

  const failure = wanted.some(mayRead) ? await failedReads.attempt(recording.id, readAll) : null;
  const changed = [...parts.values()].filter((part) => !isSamePart(part, stored.get(part.kind)));
  return {
    recording,
    parts,
    changed,
    failure,
    isWhole: unread.size === 0 && scope !== 'stored' && scope !== 'unfinished',
  };
}
