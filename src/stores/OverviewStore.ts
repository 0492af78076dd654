import { makeAutoObservable } from 'mobx';
import type { MonthDistance, Takeaway, Totals } from '../interfaces/analysis';
import type { Clock } from '../interfaces/ports';
import type { Day, Effort } from '../interfaces/run';
import { findTakeaways } from '../modules/analysis/takeaways';
import { monthlyDistances, totalsOf } from '../modules/analysis/volume';
import { formatTakeaway } from '../modules/format/takeaways';
import type { RunsStore } from './RunsStore';
import type { SettingsStore } from './SettingsStore';

export class OverviewStore {
  private today: Day;

  constructor(
    private readonly runs: RunsStore,
    private readonly settings: SettingsStore,
    private readonly clock: Clock,
  ) {
    this.today = clock.dayOf(clock.nowMs());
    makeAutoObservable<this, 'runs' | 'settings' | 'clock'>(this, { runs: false, settings: false, clock: false });
  }

  get totals(): Totals {
    return totalsOf(this.runs.visible);
  }

  get average(): Effort | null {
    const { runs, distanceM, durationSec } = this.totals;
    return runs > 0 ? { distanceM: distanceM / runs, durationSec: durationSec / runs } : null;
  }

  get months(): MonthDistance[] {
    return monthlyDistances(this.runs.visible, this.runs.lastLockedDay);
  }

  get takeaways(): string[] {
    return this.findings.map((takeaway) => formatTakeaway(takeaway, this.settings.units));
  }

  private get findings(): Takeaway[] {
    return findTakeaways(this.runs.visible, this.today, this.runs.lastLockedDay);
  }

  updateToday(): void {
    this.today = this.clock.dayOf(this.clock.nowMs());
  }
}
