import { computed, makeAutoObservable, observableRef } from 'mobx';
import { equals } from 'ramda';
import type { Horizon } from '../../interfaces/analysis';
import type { RunEntry, RunEntryKind } from '../../interfaces/entries';
import type { RunLog } from '../../interfaces/pipeline';
import type { Saving } from '../../interfaces/problems';
import type { CountedRuns, Day, Run, StoredRun } from '../../interfaces/run';
import { DAY_MS } from '../../modules/basics/calendar/days';
import { countedRuns } from '../../modules/manyRuns/counting/countedRuns';
import { isDoubtful, suspectsAmong, type Suspect } from '../../modules/manyRuns/counting/doubtful';
import { sharesEntriesWith } from '../../modules/manyRuns/counting/duplicates';
import { withCorrections } from '../../modules/manyRuns/counting/withCorrections';
import { asRecorded, correctedRun } from '../../modules/oneRun/corrections/correctedRun';
import { FREE_RUNS } from '../../modules/oneRun/workout/limits';
import { adjustedPaceSecPerKm, paceSecPerKm } from '../../modules/oneRun/workout/pace';
import type { EntriesStore } from '../entries/EntriesStore';
import { cached } from '../cached';
import type { CalendarStore } from '../phone/CalendarStore';
import type { UnlockStore } from '../phone/UnlockStore';

const NONE: readonly Run[] = [];

interface Dependencies {
  readonly unlock: Pick<UnlockStore, 'unlocked'>;
  readonly calendar: CalendarStore;
  readonly entries: EntriesStore;
  readonly avgHrOf: (run: Run) => number | null;
}

export class RunsStore implements RunLog {
  readonly freeRuns = FREE_RUNS;
  readonly paceOf = paceSecPerKm;
  readonly adjustedPaceOf = adjustedPaceSecPerKm;
  stored: readonly StoredRun[] = [];
  /** Health shows no workout, as when access is withdrawn. The rows stay. */
  isHidden = false;

  constructor(private readonly dependencies: Dependencies) {
    makeAutoObservable<
      this,
      | 'dependencies'
      | 'all'
      | 'onlyCounted'
      | 'corrected'
      | 'suspects'
      | 'doubtfulIds'
      | 'futureCount'
      | 'byId'
      | 'visibleIds'
    >(this, {
      freeRuns: false,
      paceOf: false,
      adjustedPaceOf: false,
      dependencies: false,
      // These are called for every run of a history, and an action's wrapping costs more than they do.
      duplicatesOf: false,
      recordingsOf: false,
      entryOf: false,
      entriesFor: false,
      countedFor: false,
      isVisible: false,
      isCounted: false,
      onlyCounted: false,
      isDoubtful: false,
      isSetAside: false,
      corrected: cached,
      everCounted: cached,
      suspects: cached,
      doubtfulIds: computed({ equals, keepAlive: true }),
      stored: observableRef,
      recordings: cached,
      futureCount: cached,
      all: cached,
      visible: cached,
      locked: cached,
      byId: cached,
      visibleIds: cached,
      horizon: cached,
    });
  }

  /** Duplicates are found among the workouts as recorded. */
  private get all(): CountedRuns {
    const { entries } = this.dependencies;
    const chosen = entries.byRun('chosen');
    return countedRuns(withCorrections(this.stored.slice(this.futureCount), entries), ({ id }) =>
      Boolean(chosen.get(id)),
    );
  }

  private get corrected(): readonly Run[] {
    return this.all.runs.map(correctedRun);
  }

  /** Newest first, before the free limit, with those that the runner does not count. */
  get listed(): readonly Run[] {
    return this.isHidden ? NONE : this.corrected;
  }

  /** Also while Health hides them. */
  get everCounted(): readonly Run[] {
    return this.onlyCounted(this.corrected);
  }

  /** Newest first, before the free limit. */
  get counted(): readonly Run[] {
    return this.isHidden ? NONE : this.everCounted;
  }

  /** The counted runs and their duplicates, newest first. */
  get recordings(): readonly Run[] {
    return this.isHidden ? NONE : this.all.recordings;
  }

  get rivals(): CountedRuns['rivals'] {
    return this.all.rivals;
  }

  /** The counted runs within the free limit, which the totals, bests and routes are made from. */
  get visible(): readonly Run[] {
    return this.isLimited ? this.onlyCounted(this.listed.slice(0, FREE_RUNS)) : this.counted;
  }

  /** Newest first. */
  get locked(): readonly Run[] {
    return this.isLimited ? this.counted.slice(this.visible.length) : NONE;
  }

  /** Health shows runs, but none that has a distance. */
  get lackDistance(): boolean {
    return !this.isHidden && this.listed.length === 0 && this.stored.some(({ distanceM }) => distanceM === null);
  }

  /** Time zones can put the first day, or the last locked one, on another run than the order suggests. */
  get horizon(): Horizon {
    const { today, style } = this.dependencies.calendar;
    const extreme = (runs: readonly Run[], isBeyond: (a: Day, b: Day) => boolean) =>
      runs.reduce<Day | null>((found, { day }) => (found === null || isBeyond(day, found) ? day : found), null);
    const firstDay = extreme(this.visible, (a, b) => a < b) ?? today;
    return {
      today,
      firstWeekday: style.firstWeekday,
      firstDay,
      startDay: this.locked.at(-1)?.day ?? firstDay,
      lastLockedDay: extreme(this.locked, (a, b) => a > b),
    };
  }

  private get isLimited(): boolean {
    return !this.dependencies.unlock.unlocked && this.listed.length > FREE_RUNS;
  }

  /** A run that starts over a day from now is left out until then. */
  private get futureCount(): number {
    const index = this.stored.findIndex(({ startMs }) => startMs <= this.dependencies.calendar.nowMs + DAY_MS);
    return index < 0 ? this.stored.length : index;
  }

  private get byId(): ReadonlyMap<string, Run> {
    const byId = new Map<string, Run>();
    const { duplicates } = this.all;
    for (const run of this.corrected) {
      byId.set(run.id, run);
      duplicates.get(run.id)?.forEach(({ id }) => byId.set(id, run));
    }
    return byId;
  }

  private get visibleIds(): ReadonlySet<string> {
    return new Set(this.listed.slice(0, FREE_RUNS).map(({ id }) => id));
  }

  private get suspects(): Suspect[] {
    return suspectsAmong(this.counted);
  }

  private get doubtfulIds(): ReadonlySet<string> {
    const isVouchedFor = ({ run }: Suspect) => this.entryOf('wasARun', run) || this.entryOf('race', run);
    const doubtful = this.suspects.filter((each) => !isVouchedFor(each) && isDoubtful(each, this.dependencies.avgHrOf));
    return new Set(doubtful.map(({ run }) => run.id));
  }

  isCounted(run: Run): boolean {
    return !this.entryOf('notCounted', run);
  }

  isDoubtful(run: Run): boolean {
    return this.doubtfulIds.has(run.id);
  }

  isSetAside(run: Run): boolean {
    return this.isDoubtful(run) || !this.isCounted(run) || Boolean(this.entryOf('leftOut', run));
  }

  duplicatesOf(run: Run): readonly Run[] {
    return this.all.duplicates.get(run.id) ?? NONE;
  }

  recordingsOf(run: Run): readonly Run[] {
    const duplicates = this.all.duplicates.get(run.id);
    return duplicates ? [run, ...duplicates] : [run];
  }

  /** An entry made on a run holds for whichever of its duplicates counts. */
  entryOf(kind: RunEntryKind, run: Run): RunEntry['value'] | undefined {
    const values = this.dependencies.entries.byRun(kind);
    const own = values.get(run.id);
    if (own !== undefined || values.size === 0) return own;
    const holder = this.duplicatesOf(run).find(
      (other) => values.has(other.id) && sharesEntriesWith(other, asRecorded(run), this.rivals),
    );
    return holder && values.get(holder.id);
  }

  /** The rows that make an entry on a run and its duplicates. */
  entriesFor(kind: RunEntryKind, run: Run, value: RunEntry['value']): RunEntry[] {
    const takers = this.recordingsOf(run).filter(
      (other) => other === run || sharesEntriesWith(asRecorded(run), other, this.rivals),
    );
    return takers.map(({ id }) => ({ kind, runId: id, value }));
  }

  /** Has a duplicate count in place of the run that beat it. */
  choose(duplicate: Run): Saving {
    return this.dependencies.entries.save(() => {
      const ids = this.recordingsOf(this.countedFor(duplicate.id) ?? duplicate).map(({ id }) => id);
      return { runEntries: ids.map((runId) => ({ kind: 'chosen', runId, value: Number(runId === duplicate.id) })) };
    });
  }

  countedFor(id: string): Run | null {
    return this.byId.get(id) ?? null;
  }

  isVisible(run: Run): boolean {
    return this.isLimited ? this.visibleIds.has(run.id) : !this.isHidden && this.byId.get(run.id)?.id === run.id;
  }

  /** Null once the run is deleted or locked. */
  visibleFor(id: string): Run | null {
    const run = this.countedFor(id);
    return run && this.isVisible(run) ? run : null;
  }

  show(stored: readonly StoredRun[], isHidden: boolean): void {
    this.stored = stored;
    this.isHidden = isHidden;
  }

  private onlyCounted(runs: readonly Run[]): readonly Run[] {
    return this.dependencies.entries.byRun('notCounted').size === 0 ? runs : runs.filter((run) => this.isCounted(run));
  }
}
