import { makeAutoObservable } from 'mobx';
import type { Bar, Period, PeriodUnit, Takeaway, Totals } from '../interfaces/analysis';
import type { TimedDistance } from '../interfaces/run';
import { findTakeaways } from '../modules/manyRuns/takeaways/takeaways';
import { barsOf, periodOf } from '../modules/manyRuns/volume/periods';
import { totalsOf } from '../modules/manyRuns/volume/totals';
import { kept } from './kept';
import type { RunsStore } from './RunsStore';

export class OverviewStore {
  periodUnit: PeriodUnit = 'week';
  barUnit: PeriodUnit = 'month';

  constructor(private readonly runs: RunsStore) {
    makeAutoObservable<this, 'runs'>(this, { runs: false, period: kept, bars: kept, takeaways: kept });
  }

  get period(): Period {
    return this.periodOf(this.periodUnit);
  }

  get bars(): Bar[] {
    return this.barsOf(this.barUnit);
  }

  get takeaways(): Takeaway[] {
    return findTakeaways(this.runs.visible, this.runs.horizon);
  }

  get totals(): Totals {
    return totalsOf(this.runs.visible);
  }

  get average(): TimedDistance | null {
    const { runs, distanceM, durationSec } = this.totals;
    return runs > 0 ? { distanceM: distanceM / runs, durationSec: durationSec / runs } : null;
  }

  periodOf(unit: PeriodUnit): Period {
    return periodOf(this.runs.visible, unit, this.runs.horizon);
  }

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
