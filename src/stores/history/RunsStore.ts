import { makeObservable } from 'mobx';
import type { Horizon } from '../../interfaces/analysis';
import type { Identified, RunLog } from '../../interfaces/pipeline';
import type { Recording } from '../../interfaces/recording';
import type { Day, Run } from '../../interfaces/run';
import { RunMaker, type RunSources } from '../../modules/manyRuns/counting/RunMaker';
import { onlyFor } from '../../modules/manyRuns/counting/standing';
import { comebackOf } from '../../modules/manyRuns/volume/comeback';
import { FREE_RUNS } from '../../modules/oneRun/workout/limits';
import { adjustedPaceSecPerKm, paceSecPerKm } from '../../modules/oneRun/workout/pace';
import { cached } from '../cached';
import type { CalendarStore } from '../phone/CalendarStore';
import type { UnlockStore } from '../phone/UnlockStore';
import type { RecordingsStore } from './RecordingsStore';
import type { SummaryStore } from './SummaryStore';

const NONE: readonly never[] = [];

interface Dependencies {
  readonly unlock: Pick<UnlockStore, 'unlocked'>;
  readonly calendar: CalendarStore;
  readonly recordings: RecordingsStore;
  readonly summaries: SummaryStore;
}

/** The one list of runs, and its visible part by what each may enter. All are newest first. */
export class RunsStore implements RunLog {
  readonly freeRuns = FREE_RUNS;
  readonly paceOf = paceSecPerKm;
  readonly adjustedPaceOf = adjustedPaceSecPerKm;
  private readonly maker = new RunMaker();

  constructor(private readonly dependencies: Dependencies) {
    makeObservable<this, 'byId' | 'isLimited' | 'freeIds'>(this, {
      all: cached,
      counted: cached,
      visible: cached,
      inTrends: cached,
      inRecords: cached,
      locked: cached,
      unmeasured: cached,
      horizon: cached,
      isLimited: cached,
      byId: cached,
      freeIds: cached,
    });
  }

  /** Whatever their standing, before the free limit, and also while Health hides them. */
  get all(): readonly Run[] {
    return this.maker.all(this.dependencies.recordings.winners, this.sources);
  }

  /** Those that enter totals, visible or not. */
  get counted(): readonly Run[] {
    return onlyFor('totals', this.all);
  }

  /** Those that enter totals. One that is not counted keeps its place within the free limit. */
  get visible(): readonly Run[] {
    if (this.dependencies.recordings.isHidden) return NONE;
    return this.isLimited ? onlyFor('totals', this.all.slice(0, FREE_RUNS)) : this.counted;
  }

  get inTrends(): readonly Run[] {
    return onlyFor('trends', this.visible);
  }

  get inRecords(): readonly Run[] {
    return onlyFor('records', this.visible);
  }

  /** Those that unlocking adds to the totals. */
  get locked(): readonly Run[] {
    return this.isLimited ? onlyFor('totals', this.all.slice(FREE_RUNS)) : NONE;
  }

  /** The workouts that are no run until the runner types a distance. */
  get unmeasured(): readonly Recording[] {
    const { winners, corrections, isHidden } = this.dependencies.recordings;
    return isHidden
      ? NONE
      : winners.filter(({ id, distanceM }) => distanceM === null && !corrections.get(id)?.distanceMm);
  }

  /** How many the run list has. */
  get listedCount(): number {
    return this.dependencies.recordings.isHidden ? 0 : this.all.length;
  }

  /** How many count, before the free limit. */
  get countedCount(): number {
    return this.visible.length + this.locked.length;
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
      comeback: comebackOf(this.counted, today),
    };
  }

  private get sources(): RunSources {
    const { recordings, summaries } = this.dependencies;
    return { records: summaries.records, corrections: recordings.corrections, marks: recordings.marks };
  }

  private get isLimited(): boolean {
    return !this.dependencies.unlock.unlocked && this.listedCount > FREE_RUNS;
  }

  private get byId(): ReadonlyMap<string, Run> {
    const byId = new Map<string, Run>();
    for (const run of this.all) byId.set(run.id, run);
    return byId;
  }

  private get freeIds(): ReadonlySet<string> {
    return new Set(this.all.slice(0, FREE_RUNS).map(({ id }) => id));
  }

  find(id: string): Run | null {
    const winner = this.dependencies.recordings.winnerFor(id);
    return winner && (this.byId.get(winner.id) ?? null);
  }

  /** Null also once the run is locked or hidden. */
  findVisible(id: string): Run | null {
    const run = this.find(id);
    return run && this.isVisible(run) ? run : null;
  }

  isVisible({ id }: Identified): boolean {
    return this.isLimited ? this.freeIds.has(id) : !this.dependencies.recordings.isHidden && this.byId.has(id);
  }

  /** The run's duplicates, each as it would count. */
  copiesOf(run: Run): Run[] {
    return this.dependencies.recordings.duplicatesOf(run).flatMap((copy) => this.maker.one(copy, this.sources) ?? []);
  }
}
