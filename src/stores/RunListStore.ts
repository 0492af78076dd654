import { makeAutoObservable } from 'mobx';
import type { RunListItem, RunOrder, RunScope } from '../interfaces/analysis';
import type { Run } from '../interfaces/run';
import { yearOf } from '../modules/basics/calendar/days';
import { byMonth, sorted } from '../modules/manyRuns/runList/runList';
import { runsWithin } from '../modules/manyRuns/volume/totals';
import type { RunsStore } from './RunsStore';
import { ShoesStore } from './ShoesStore';
import { SummaryStore } from './SummaryStore';

/** One open list of runs. */
export class RunListStore {
  order: RunOrder = 'newest';
  private chosenYear: number | null = null;

  constructor(
    private readonly runs: RunsStore,
    private readonly summaries: SummaryStore,
    private readonly shoes: ShoesStore,
    private readonly scope: RunScope,
  ) {
    makeAutoObservable<this, 'runs' | 'summaries' | 'shoes' | 'scope'>(this, {
      shoes: false,
      runs: false,
      summaries: false,
      scope: false,
    });
  }

  /** Those with a run, newest first. */
  get years(): number[] {
    return [...new Set(this.inScope.map(({ day }) => yearOf(day)))].sort((a, b) => b - a);
  }

  get year(): number | null {
    return this.years.find((year) => year === this.chosenYear) ?? null;
  }

  /** Locked runs are listed by date only, as their place in another order would be analysis. */
  get items(): RunListItem[] {
    const { listed, order, runs } = this;
    const isVisible = runs.locked.length > 0 ? (run: Run) => runs.isVisible(run) : () => true;
    return order === 'newest'
      ? byMonth(listed, isVisible, this.scope.days)
      : sorted(listed.filter(isVisible), order, (run) => this.summaries.comparablePaceOf(run));
  }

  /** It has runs, but none that this order may show. */
  get isAllLocked(): boolean {
    return this.items.length === 0 && this.listed.length > 0;
  }

  private get listed(): readonly Run[] {
    const { year, inScope } = this;
    return year === null ? inScope : runsWithin(inScope, { from: `${year}-01-01`, to: `${year}-12-31` });
  }

  private get inScope(): readonly Run[] {
    const { runs } = this;
    const { days, shoeId } = this.scope;
    const inDays = days ? runsWithin(runs.counted, days) : runs.counted;
    return shoeId === undefined ? inDays : inDays.filter((run) => this.shoes.of(run)?.id === shoeId);
  }

  setOrder(order: RunOrder): void {
    this.order = order;
  }

  setYear(year: number | null): void {
    this.chosenYear = year;
  }
}
