import { makeAutoObservable } from 'mobx';
import type { Zone, ZoneTime } from '../../interfaces/analysis';
import type { AbsentMetrics, PaceReason, PaceView } from '../../interfaces/trends';
import { PACE_TREND, pacePointsOf } from '../../modules/manyRuns/takeaways/speed';
import { paceReasonOf } from '../../modules/manyRuns/trends/paceReason';
import { pointsOfRuns } from '../../modules/manyRuns/trends/trend';
import { sumTimeByBpm } from '../../modules/oneRun/heartRate/heartRate';
import { adjustedPaceSecPerKm, comparablePaceOf } from '../../modules/oneRun/workout/pace';
import { FitnessStore } from '../analysis/FitnessStore';
import { TakeawaysStore } from '../analysis/TakeawaysStore';
import { TrendsStore } from '../analysis/TrendsStore';
import { ZonesStore } from '../analysis/ZonesStore';
import { CoverageStore } from '../history/CoverageStore';
import type { RunsStore } from '../history/RunsStore';
import { cached } from '../cached';
import type { SettingsStore } from '../phone/SettingsStore';

interface Dependencies {
  readonly coverage: CoverageStore;
  readonly settings: SettingsStore;
  readonly runs: RunsStore;

  readonly fitness: FitnessStore;
  readonly zones: ZonesStore;
  readonly takeaways: TakeawaysStore;
}

export class PaceHeartStore {
  view: PaceView = 'raw';
  /** Paces are in seconds per km, whatever the units. */
  readonly trends: TrendsStore<'pace' | 'adjustedPace' | 'heartRate'>;

  constructor(private readonly dependencies: Dependencies) {
    const { runs, settings, takeaways } = dependencies;
    this.trends = new TrendsStore(
      { runs, settings, setting: 'paceHeartRange', leastRange: () => takeaways.speed?.range ?? null },
      {
        pace: () => pacePointsOf(runs.inTrends),
        adjustedPace: () => pointsOfRuns(runs.inTrends, (run) => comparablePaceOf(run) && adjustedPaceSecPerKm(run)),
        heartRate: () => pointsOfRuns(runs.inTrends, ({ avgHr }) => avgHr),
      },
      (metric) => ({ ...PACE_TREND, isPace: metric !== 'heartRate' }),
    );
    makeAutoObservable<this, 'dependencies'>(this, {
      dependencies: false,
      trends: false,
      zoneTime: cached,
    });
  }

  get absent(): AbsentMetrics {
    const absence = this.dependencies.coverage.absenceOf('heartRate');
    return this.trends.absent((metric) => (metric === 'heartRate' ? absence : null));
  }

  get paceReason(): PaceReason | null {
    const { trends, view } = this;
    const pace = trends.of(view === 'raw' ? 'pace' : 'adjustedPace');
    return paceReasonOf(pace, this.dependencies.fitness.of(trends.range)?.trend ?? null, trends.of('heartRate'));
  }

  /** Within the range. Null until their limits are set. */
  get zones(): Zone[] | null {
    const { zones } = this.dependencies;
    return zones.limits && zones.of(this.zoneTime.timeByBpm);
  }

  get zoneTime(): ZoneTime {
    const { runs } = this.dependencies;
    const { firstDay } = this.trends;
    const inRange = runs.inTrends.filter(({ day }) => day >= firstDay);
    const covered = inRange.flatMap((run) => run.summary ?? []).filter(({ timeByBpm }) => timeByBpm.bpm.length > 0);
    return {
      timeByBpm: sumTimeByBpm(covered.map(({ timeByBpm }) => timeByBpm)),
      coveredRuns: covered.length,
      estimatedRuns: covered.filter(({ isHrEstimate }) => isHrEstimate).length,
      runs: inRange.length,
    };
  }

  setView(view: PaceView): void {
    this.view = view;
  }
}
