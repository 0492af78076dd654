import { makeAutoObservable } from 'mobx';
import type { Zone, ZoneLimits } from '../../interfaces/analysis';
import type { TimeByBpm } from '../../interfaces/samples';
import { restingBpmOf, suggestedMaxHr } from '../../modules/manyRuns/zones/ownFigures';
import { ZONE_PERCENTS, zoneLimitsOf } from '../../modules/oneRun/heartRate/zoneLimits';
import { fullestZones, zonesOf } from '../../modules/oneRun/heartRate/zones';
import { DailyStore } from '../history/DailyStore';
import { RunsStore } from '../history/RunsStore';
import { cached } from '../cached';
import { SettingsStore } from '../phone/SettingsStore';

interface Dependencies {
  readonly settings: SettingsStore;
  readonly runs: RunsStore;

  readonly daily: DailyStore;
}

/** Where the runner's heart rate zones start. */
export class ZonesStore {
  readonly percents = ZONE_PERCENTS;

  constructor(private readonly dependencies: Dependencies) {
    makeAutoObservable<this, 'dependencies'>(this, { dependencies: false, percents: false, limits: cached });
  }

  get limits(): ZoneLimits | null {
    return zoneLimitsOf(this.dependencies.settings, () => this.restingBpm);
  }

  get restingBpm(): number | null {
    return restingBpmOf(this.dependencies.daily.recordedOf('restingHr'));
  }

  /** Never applied unasked. */
  get suggestedMaxHr(): number | null {
    return suggestedMaxHr(this.dependencies.runs.inTrends);
  }

  of(timeByBpm: TimeByBpm): Zone[] | null {
    return this.limits && zonesOf(timeByBpm, this.limits.limitsBpm);
  }

  fullestOf(zones: readonly Zone[]): Zone[] {
    return fullestZones(zones);
  }
}
