import { makeAutoObservable } from 'mobx';
import type { Bar, PastPeriod, Period, PeriodUnit, Takeaway, Totals } from '../interfaces/analysis';
import { findTakeaways } from '../modules/manyRuns/takeaways/takeaways';
import { barsOf, pastPeriodOf, periodOf, usualBefore } from '../modules/manyRuns/volume/periods';
import { totalsOf } from '../modules/manyRuns/volume/totals';
import { isLeftRunning } from '../modules/oneRun/workout/pace';
import { CoverageStore } from './CoverageStore';
import { FitnessStore } from './FitnessStore';
import { kept } from './kept';
import type { RunsStore } from './RunsStore';

export class OverviewStore {
  periodUnit: PeriodUnit = 'week';
  barUnit: PeriodUnit = 'month';

  constructor(
    private readonly runs: RunsStore,
    private readonly coverage: CoverageStore,
    private readonly fitness: FitnessStore,
  ) {
    makeAutoObservable<this, 'runs' | 'coverage' | 'fitness'>(this, {
      coverage: false,
      fitness: false,
      runs: false,
      period: kept,
      bars: kept,
      takeaways: kept,
    });
  }

  get period(): Period {
    return this.periodOf(this.periodUnit);
  }

  /** It leads while the period in progress has no run. */
  get pastPeriod(): PastPeriod | null {
    return pastPeriodOf(this.runs.visible, this.period, this.runs.horizon);
  }

  /** The mean of the four weeks before this one, while it is shown and has a run. */
  get usualWeekM(): number | null {
    const { unit, current } = this.period;
    return unit === 'week' && current.runs > 0
      ? usualBefore(this.runs.visible, current.from, unit, this.runs.horizon)
      : null;
  }

  /** On to the current period. */
  get bars(): Bar[] {
    const { visible, horizon } = this.runs;
    return barsOf(visible, this.barUnit, horizon, horizon.today);
  }

  get takeaways(): Takeaway[] {
    return findTakeaways(this.runs.visible, this.coverage.paceSources, this.runs.horizon, this.fitness.takeaway);
  }

  get totals(): Totals {
    return totalsOf(this.runs.visible);
  }

  /** A workout that was left running has no duration to average. */
  get average(): { readonly distanceM: number; readonly durationSec: number | null } | null {
    const { runs, distanceM, durationSec } = this.totals;
    const timedRuns = runs - this.runs.visible.filter(isLeftRunning).length;
    return runs > 0
      ? { distanceM: distanceM / runs, durationSec: timedRuns > 0 ? durationSec / timedRuns : null }
      : null;
  }

  periodOf(unit: PeriodUnit): Period {
    return periodOf(this.runs.visible, unit, this.runs.horizon);
  }

  /** From the first run's period to the last's. */
  barsOf(unit: PeriodUnit): Bar[] {
    return barsOf(this.runs.visible, unit, this.runs.horizon);
  }

  setPeriodUnit(unit: PeriodUnit): void {
    this.periodUnit = unit;
  }

  setBarUnit(unit: PeriodUnit): void {
    this.barUnit = unit;
  }
}
