import { makeAutoObservable } from 'mobx';
import type { Zone, ZoneLimits } from '../../interfaces/analysis';
import type { TimeByBpm } from '../../interfaces/samples';
import { restingBpmOf, suggestedMaxHr } from '../../modules/manyRuns/zones/ownFigures';
import { limitsFrom, ZONE_PERCENTS } from '../../modules/oneRun/heartRate/zoneLimits';
import { fullestZones, zonesOf } from '../../modules/oneRun/heartRate/zones';
import { DailyStore } from '../history/DailyStore';
import { RunsStore } from '../history/RunsStore';
import { cached } from '../cached';
import { SettingsStore } from '../phone/SettingsStore';

/** A narrower reserve has no room for five zones. */
const MIN_RESERVE_BPM = 20;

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

  /** Shares of the maximum stand in where the chosen method lacks its figures. Null without a maximum too. */
  get limits(): ZoneLimits | null {
    const { zoneMethod, ownLimitsBpm, maxHr } = this.dependencies.settings;
    if (zoneMethod === 'own' && ownLimitsBpm) return { method: 'own', limitsBpm: ownLimitsBpm };
    if (maxHr === null) return null;
    const restingBpm = zoneMethod === 'reserve' ? this.restingBpm : null;
    return restingBpm !== null && maxHr - restingBpm >= MIN_RESERVE_BPM
      ? { method: 'reserve', restingBpm, limitsBpm: limitsFrom(maxHr, restingBpm) }
      : { method: 'max', limitsBpm: limitsFrom(maxHr) };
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
