import { makeAutoObservable } from 'mobx';
import type { Effort } from '../../interfaces/bests';
import type { Fitness } from '../../interfaces/fitness';
import type { FavouriteRoute, Rings, YearReview } from '../../interfaces/review';
import type { Run } from '../../interfaces/run';
import { daysOfYear, yearOf } from '../../modules/basics/calendar/days';
import { isRace } from '../../modules/manyRuns/counting/kinds';
import { ringsOf } from '../../modules/manyRuns/review/rings';
import { favouriteRouteOf, reviewOf } from '../../modules/manyRuns/review/yearReview';
import { runsWithin } from '../../modules/manyRuns/volume/totals';
import type { RoutesStore } from '../entries/RoutesStore';
import type { CoverageStore } from '../history/CoverageStore';
import type { RunsStore } from '../history/RunsStore';
import type { BestsStore } from './BestsStore';
import type { FitnessStore } from './FitnessStore';

interface Dependencies {
  readonly runs: RunsStore;

  readonly coverage: CoverageStore;
  readonly bests: BestsStore;
  readonly routes: RoutesStore;
  readonly fitness: FitnessStore;
}

/** A year, or all of them, looked back on. What needs the pass is left out until that has ended. */
export class ReviewStore {
  constructor(private readonly dependencies: Dependencies) {
    makeAutoObservable<this, 'dependencies'>(this, { dependencies: false });
  }

  get allRings(): Rings {
    return ringsOf(this.dependencies.runs);
  }

  /** Those with a run, locked ones too. Newest first. */
  get years(): number[] {
    const { visible, locked } = this.dependencies.runs;
    return [...new Set([...visible, ...locked].map(({ day }) => yearOf(day)))].sort((a, b) => b - a);
  }

  /** Last year, in January. */
  get offeredYear(): number | null {
    const { horizon } = this.dependencies.runs;
    const year = yearOf(horizon.today) - 1;
    return horizon.today.slice(5, 7) === '01' && this.years.includes(year) ? year : null;
  }

  ringOf(year: number): Rings {
    const { visible, locked } = this.dependencies.runs;
    return ringsOf({ visible: runsWithin(visible, daysOfYear(year)), locked: runsWithin(locked, daysOfYear(year)) });
  }

  of(year: number): YearReview {
    const { runs } = this.dependencies;
    return reviewOf(year, runs.visible, runs.horizon);
  }

  /** None while runs are locked, as those may be faster. */
  bestsOf(year: number): Effort[] {
    const { bests, coverage } = this.dependencies;
    const { isSoFar, latestRuns } = coverage.whole;
    return isSoFar || latestRuns !== null ? [] : bests.setWithin(daysOfYear(year));
  }

  racesOf(year: number): Run[] {
    const { runs } = this.dependencies;
    return runsWithin(runs.visible, daysOfYear(year)).filter(isRace);
  }

  favouriteRouteOf(year: number): FavouriteRoute | null {
    const { routes, coverage } = this.dependencies;
    return coverage.whole.isSoFar ? null : favouriteRouteOf(year, routes.list);
  }

  fitnessOf(year: number): Fitness | null {
    const { fitness, coverage } = this.dependencies;
    return coverage.whole.isSoFar ? null : fitness.within(daysOfYear(year));
  }
}
