import { action, computed, makeObservable, observableRef } from 'mobx';
import { equals } from 'ramda';
import type { Correction, RunMarks } from '../../interfaces/corrections';
import type { RunEntry, RunEntryKind } from '../../interfaces/entries';
import type { Identified, RecordingLog } from '../../interfaces/pipeline';
import type { Saving } from '../../interfaces/problems';
import type { Duplicates, Recording, Rivals } from '../../interfaces/recording';
import { DAY_MS } from '../../modules/basics/calendar/days';
import { sharesEntriesWith } from '../../modules/manyRuns/counting/duplicates';
import { findWinners } from '../../modules/manyRuns/counting/winners';
import { CORRECTION_KINDS, MARK_KINDS, NO_CORRECTION } from '../../modules/oneRun/corrections/kinds';
import { cached } from '../cached';
import type { EntriesStore } from '../entries/EntriesStore';
import type { CalendarStore } from '../phone/CalendarStore';
import type { SummaryStore } from './SummaryStore';

const NONE: readonly Recording[] = [];

interface Dependencies {
  readonly calendar: CalendarStore;
  readonly entries: EntriesStore;
  readonly summaries: SummaryStore;
}

/** The workouts as Health has them, which of them count, and the runner's entries on them. */
export class RecordingsStore implements RecordingLog {
  stored: readonly Recording[] = [];
  /** Health shows no workout, as when access is withdrawn. The rows stay. */
  isHidden = false;

  constructor(private readonly dependencies: Dependencies) {
    makeObservable<this, 'duplicates' | 'futureCount' | 'strayHrIds' | 'winnersById'>(this, {
      stored: observableRef,
      isHidden: observableRef,
      duplicates: cached,
      futureCount: cached,
      strayHrIds: computed({ equals, keepAlive: true }),
      winnersById: cached,
      corrections: cached,
      marks: cached,
      show: action,
    });
  }

  get recordings(): readonly Recording[] {
    return this.duplicates.recordings;
  }

  get winners(): readonly Recording[] {
    return this.duplicates.winners;
  }

  get rivals(): Rivals {
    return this.duplicates.rivals;
  }

  /** By id, of the few recordings that have any. */
  get corrections(): ReadonlyMap<string, Correction> {
    const byId = new Map<string, Correction>();
    for (const kind of CORRECTION_KINDS) {
      for (const [id, value] of this.dependencies.entries.byRun(kind))
        if (value) byId.set(id, { ...byId.get(id), [kind]: value });
    }
    return byId;
  }

  /** By the id of the recording that counts. */
  get marks(): ReadonlyMap<string, RunMarks> {
    const byId = new Map<string, RunMarks>();
    for (const kind of MARK_KINDS) {
      for (const id of this.dependencies.entries.byRun(kind).keys()) {
        const winner = this.winnerFor(id);
        if (winner) byId.set(winner.id, { ...byId.get(winner.id), [kind]: this.entryOf(kind, winner) });
      }
    }
    return byId;
  }

  private get duplicates(): Duplicates {
    const chosen = this.dependencies.entries.byRun('chosen');
    const { strayHrIds } = this;
    return findWinners(this.stored.slice(this.futureCount), {
      isChosen: ({ id }) => Boolean(chosen.get(id)),
      hasOwnHr: ({ id, hasOwnHr }) => hasOwnHr && !strayHrIds.includes(id),
    });
  }

  /** A run that starts over a day from now is left out until then. */
  private get futureCount(): number {
    const index = this.stored.findIndex(({ startMs }) => startMs <= this.dependencies.calendar.nowMs + DAY_MS);
    return index < 0 ? this.stored.length : index;
  }

  private get strayHrIds(): string[] {
    const ids: string[] = [];
    this.dependencies.summaries.records.forEach(({ head }, id) => head?.hasStrayHr && ids.push(id));
    return ids.sort();
  }

  private get winnersById(): ReadonlyMap<string, Recording> {
    const { winners, losers } = this.duplicates;
    const byId = new Map<string, Recording>();
    for (const winner of winners) {
      byId.set(winner.id, winner);
      losers.get(winner.id)?.forEach(({ id }) => byId.set(id, winner));
    }
    return byId;
  }

  winnerFor(id: string): Recording | null {
    return this.winnersById.get(id) ?? null;
  }

  duplicatesOf({ id }: Identified): readonly Recording[] {
    return this.duplicates.losers.get(id) ?? NONE;
  }

  recordingsOf({ id }: Identified): readonly Recording[] {
    const winner = this.winnerFor(id);
    return winner ? [winner, ...this.duplicatesOf(winner)] : NONE;
  }

  correctionOf({ id }: Identified): Correction {
    return this.corrections.get(id) ?? NO_CORRECTION;
  }

  /** An entry made on a run holds for whichever of its duplicates counts. */
  entryOf(kind: RunEntryKind, run: Identified): RunEntry['value'] | undefined {
    const values = this.dependencies.entries.byRun(kind);
    const own = values.get(run.id);
    if (own !== undefined || values.size === 0 || this.duplicatesOf(run).length === 0) return own;
    const [winner, ...others] = this.recordingsOf(run);
    const holder = others.find((other) => values.has(other.id) && sharesEntriesWith(other, winner, this.rivals));
    return holder && values.get(holder.id);
  }

  /** The rows that make an entry on a run and its duplicates, also if one of those has taken its place meanwhile. */
  entriesFor(kind: RunEntryKind, run: Identified, value: RunEntry['value']): RunEntry[] {
    const [winner, ...others] = this.recordingsOf(run);
    const takers = [winner ?? run, ...others.filter((other) => sharesEntriesWith(winner, other, this.rivals))];
    return takers.map(({ id }) => ({ kind, runId: id, value }));
  }

  /** Has a duplicate count in place of the recording that beat it. */
  choose(duplicate: Identified): Saving {
    return this.dependencies.entries.save(() => ({
      runEntries: this.recordingsOf(duplicate).map(({ id }) => ({
        kind: 'chosen',
        runId: id,
        value: Number(id === duplicate.id),
      })),
    }));
  }

  show(stored: readonly Recording[], isHidden: boolean): void {
    this.stored = stored;
    this.isHidden = isHidden;
  }
}
