import { makeAutoObservable } from 'mobx';
import type { Bar, PastPeriod, Period, PeriodUnit, Slot, Totals } from '../../interfaces/analysis';
import type { DayRange, Run } from '../../interfaces/run';
import { addDays } from '../../modules/basics/calendar/days';
import { barsOf, pastPeriodOf, periodOf, slotsOf, usualBefore } from '../../modules/manyRuns/volume/periods';
import { runsWithin, totalsOf } from '../../modules/manyRuns/volume/totals';
import { isLeftRunning } from '../../modules/oneRun/workout/pace';
import type { RunsStore } from '../history/RunsStore';
import { cached } from '../cached';

/** A shorter history has too few months to make a picture. */
const FEW_MONTHS_DAYS = 91;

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
    const { visible, horizon } = this.runs;
    const isShort = visible.length > 0 && visible[0].day < addDays(horizon.firstDay, FEW_MONTHS_DAYS);
    return this.chosenBarUnit ?? (isShort ? 'week' : 'month');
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
