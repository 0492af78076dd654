import { autorun, makeAutoObservable, runInAction } from 'mobx';
import { memoizeWith } from 'ramda';
import type { RunListItem, RunListSummary, RunOrder, RunScope } from '../../interfaces/analysis';
import type { Coverage } from '../../interfaces/coverage';
import type { Recording } from '../../interfaces/recording';
import type { Month, Run, RunKind } from '../../interfaces/run';
import { daysOfYear, lastDayOf, monthOf, yearOf } from '../../modules/basics/calendar/days';
import { addTo } from '../../modules/basics/maths/addTo';
import { formatLongMonth } from '../../modules/format/dates';
import { kindFilter, kindMark } from '../../modules/format/kinds';
import { RUN_KINDS } from '../../modules/manyRuns/counting/kinds';
import { onlyFor } from '../../modules/manyRuns/counting/standing';
import { byMonth, sorted } from '../../modules/manyRuns/runList/runList';
import { folded, wordsOf } from '../../modules/manyRuns/runList/search';
import { longestOf, runsWithin, totalsOf } from '../../modules/manyRuns/volume/totals';
import { LabelsStore } from '../entries/LabelsStore';
import { RoutesStore } from '../entries/RoutesStore';
import { ShoesStore } from '../entries/ShoesStore';
import { CoverageStore } from '../history/CoverageStore';
import { RunsStore } from '../history/RunsStore';

interface Dependencies {
  readonly runs: RunsStore;

  readonly coverage: CoverageStore;
  readonly shoes: ShoesStore;
  readonly routes: RoutesStore;
  readonly labels: LabelsStore;
}

/** One open list of runs. */
export class RunListStore {
  order: RunOrder = 'newest';
  query = '';
  private chosenYear: number | null = null;
  private chosenMonth: Month | null = null;
  private chosenKind: RunKind | null = null;

  constructor(
    private readonly dependencies: Dependencies,
    private readonly scope: RunScope,
  ) {
    makeAutoObservable<this, 'dependencies' | 'scope'>(this, { dependencies: false, scope: false });
  }

  /** Those with a run, newest first. */
  get years(): number[] {
    return [...new Set(this.inScope.map(({ day }) => yearOf(day)))].sort((a, b) => b - a);
  }

  get year(): number | null {
    return this.years.find((year) => year === this.chosenYear) ?? null;
  }

  /** Those with a run, newest first, once the list lies within one year. */
  get months(): Month[] {
    const year = this.years.length === 1 ? this.years[0] : this.year;
    return year === null ? [] : [...new Set(runsWithin(this.inScope, daysOfYear(year)).map(({ day }) => monthOf(day)))];
  }

  get month(): Month | null {
    return this.months.find((month) => month === this.chosenMonth) ?? null;
  }

  /** Those with a run. */
  get kinds(): RunKind[] {
    return RUN_KINDS.filter((kind) => this.byKind.has(kind));
  }

  get kind(): RunKind | null {
    return this.kinds.find((kind) => kind === this.chosenKind) ?? null;
  }

  /** By words or by kind, which only the visible runs are. */
  get isSearched(): boolean {
    return this.kind !== null || this.words.length > 0;
  }

  /** Locked runs are listed by date only, as their place in another order would be analysis. */
  get items(): RunListItem[] {
    if (this.order !== 'newest') return sorted(this.listedVisible, this.order);
    const { runs } = this.dependencies;
    const isVisible = runs.locked.length > 0 ? (run: Run) => runs.isVisible(run) : () => true;
    const { listed, unmeasured } = this;
    const rows = unmeasured.length === 0 ? listed : [...listed, ...unmeasured].sort((a, b) => b.startMs - a.startMs);
    return byMonth(rows, isVisible, this.scope.days);
  }

  /** Null until the list is narrowed, and where it shows no visible run. */
  get summary(): RunListSummary | null {
    const { listedVisible: runs } = this;
    const isNarrowed = this.isSearched || this.year !== null || this.month !== null || this.isPeriod;
    if (!isNarrowed || runs.length === 0) return null;
    return { totals: totalsOf(runs), longest: longestOf(onlyFor('records', runs)), coverage: this.coverage };
  }

  /** Kinds and routes come from the pass, so a search can find more while that goes on. */
  get coverage(): Coverage {
    const { coverage, runs } = this.dependencies;
    const { latestRuns, isSoFar } = coverage.whole;
    const hasLocked = latestRuns !== null && this.inChosenDays(this.inScope).some((run) => !runs.isVisible(run));
    return { latestRuns: hasLocked ? latestRuns : null, isSoFar: isSoFar && this.isSearched };
  }

  /** It has runs, but none that this order may show. */
  get isAllLocked(): boolean {
    return this.items.length === 0 && this.listed.some((run) => !this.dependencies.runs.isVisible(run));
  }

  private get isPeriod(): boolean {
    const { days } = this.scope;
    return days !== undefined && days.from < days.to;
  }

  private get words(): string[] {
    return wordsOf(this.query);
  }

  private get listed(): readonly Run[] {
    if (!this.isSearched) return this.inChosenDays(this.inScope);
    const { kind, words } = this;
    const ofKind = this.inChosenDays((kind && this.byKind.get(kind)) ?? this.visibleInScope);
    if (words.length === 0) return ofKind;
    const { texts } = this;
    return ofKind.filter((run) => words.every((word) => texts.get(run)?.includes(word)));
  }

  private get listedVisible(): readonly Run[] {
    return onlyFor('totals', this.onlyVisible(this.listed));
  }

  /** They have nothing to be searched by, and no shoe. */
  private get unmeasured(): readonly Recording[] {
    const { unmeasured } = this.dependencies.runs;
    const { days, shoeId } = this.scope;
    if (this.isSearched || shoeId !== undefined) return [];
    return this.inChosenDays(days ? runsWithin(unmeasured, days) : unmeasured);
  }

  private get byKind(): ReadonlyMap<RunKind, Run[]> {
    const byKind = new Map<RunKind, Run[]>();
    for (const run of this.visibleInScope) for (const kind of run.kinds) addTo(byKind, kind, run);
    return byKind;
  }

  /** What each run can be found by. */
  private get texts(): ReadonlyMap<Run, string> {
    const { labels, routes, shoes } = this.dependencies;
    const fold = memoizeWith((text) => text, folded);
    const monthName = memoizeWith(String, formatLongMonth);
    const kindWords = memoizeWith(String, (kind: RunKind) => `${kindMark(kind)} ${kindFilter(kind)}`);
    const textOf = (run: Run) => {
      const label = labels.of(run);
      const kinds = run.kinds.map(kindWords);
      return [label?.name, label?.note, routes.nameOf(run), shoes.of(run)?.name, monthName(monthOf(run.day)), ...kinds]
        .map((text) => fold(text ?? ''))
        .join('\n');
    };
    return new Map(this.visibleInScope.map((run) => [run, textOf(run)]));
  }

  private get visibleInScope(): readonly Run[] {
    return this.onlyVisible(this.inScope);
  }

  private get inScope(): readonly Run[] {
    const { runs, shoes } = this.dependencies;
    const { days, shoeId } = this.scope;
    const all = runs.listedCount === 0 ? [] : runs.all;
    const inDays = days ? runsWithin(all, days) : all;
    return shoeId === undefined ? inDays : onlyFor('totals', inDays).filter((run) => shoes.of(run)?.id === shoeId);
  }

  /** A filter that loses its last run is off, and stays off when another such run comes. */
  follow(): () => void {
    return autorun(() => {
      if (this.chosenKind !== null && this.kind === null) runInAction(() => this.setKind(null));
      if (this.chosenYear !== null && this.year === null) runInAction(() => this.setYear(null));
      if (this.chosenMonth !== null && this.month === null) runInAction(() => this.setMonth(null));
    });
  }

  setOrder(order: RunOrder): void {
    this.order = order;
  }

  setYear(year: number | null): void {
    this.chosenYear = year;
  }

  setMonth(month: Month | null): void {
    this.chosenMonth = month;
  }

  clearFilters(): void {
    this.chosenYear = null;
    this.chosenMonth = null;
    this.chosenKind = null;
  }

  setKind(kind: RunKind | null): void {
    this.chosenKind = kind;
  }

  setQuery(query: string): void {
    this.query = query;
  }

  private inChosenDays<Each extends Run | Recording>(runs: readonly Each[]): readonly Each[] {
    const { year, month } = this;
    if (month !== null) return runsWithin(runs, { from: `${month}-01`, to: lastDayOf(month) });
    return year === null ? runs : runsWithin(runs, daysOfYear(year));
  }

  private onlyVisible(some: readonly Run[]): readonly Run[] {
    const { runs } = this.dependencies;
    return runs.locked.length > 0 ? some.filter((run) => runs.isVisible(run)) : some;
  }
}
