import { makeAutoObservable } from 'mobx';
import type { AverageRun, Bar, PastPeriod, Period, PeriodUnit, Slot, Totals } from '../../interfaces/analysis';
import type { DayRange, Run } from '../../interfaces/run';
import {
  barsOf,
  fittingBarUnit,
  pastPeriodOf,
  periodOf,
  slotsOf,
  usualBefore,
} from '../../modules/manyRuns/volume/periods';
import { averageOf, runsWithin, totalsOf } from '../../modules/manyRuns/volume/totals';
import type { RunsStore } from '../history/RunsStore';
import { cached } from '../cached';

export class OverviewStore {
  periodUnit: PeriodUnit = 'week';
  private chosenBarUnit: PeriodUnit | null = null;

  constructor(private readonly runs: RunsStore) {
    makeAutoObservable<this, 'runs'>(this, {
      runs: false,
      runsOf: false,
      period: cached,
      bars: cached,
    });
  }

  get period(): Period {
    return this.periodOf(this.periodUnit);
  }

  /** It leads while the period in progress has no run. */
  get pastPeriod(): PastPeriod | null {
    return pastPeriodOf(this.runs.visible, this.period, this.runs.horizon);
  }

  get slots(): Slot[] {
    const { visible, horizon } = this.runs;
    return slotsOf(visible, this.pastPeriod?.totals ?? this.period.current, this.periodUnit, horizon);
  }

  /** The mean of the last four whole weeks. */
  get usualWeekM(): number | null {
    return usualBefore(this.runs.visible, this.periodOf('week').current.from, 'week', this.runs.horizon);
  }

  get barUnit(): PeriodUnit {
    return this.chosenBarUnit ?? fittingBarUnit(this.runs.visible, this.runs.horizon);
  }

  /** On to the current period. */
  get bars(): Bar[] {
    const { visible, horizon } = this.runs;
    return barsOf(visible, this.barUnit, horizon, horizon.today);
  }

  get totals(): Totals {
    return totalsOf(this.runs.visible);
  }

  get average(): AverageRun | null {
    return averageOf(this.runs.visible);
  }

  readonly runsOf = (days: DayRange): Run[] => runsWithin(this.runs.visible, days);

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
    this.chosenBarUnit = unit;
  }
}
