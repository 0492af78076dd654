import { makeAutoObservable } from 'mobx';
import type { Bar, PastPeriod, Period, PeriodUnit, Totals } from '../interfaces/analysis';
import { barsOf, pastPeriodOf, periodOf, usualBefore } from '../modules/manyRuns/volume/periods';
import { totalsOf } from '../modules/manyRuns/volume/totals';
import { isLeftRunning } from '../modules/oneRun/workout/pace';
import { kept } from './kept';
import type { RunsStore } from './RunsStore';

export class OverviewStore {
  periodUnit: PeriodUnit = 'week';
  barUnit: PeriodUnit = 'month';

  constructor(private readonly runs: RunsStore) {
    makeAutoObservable<this, 'runs'>(this, {
      runs: false,
      period: kept,
      bars: kept,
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
