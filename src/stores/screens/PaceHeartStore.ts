import { makeAutoObservable } from 'mobx';
import type { Zone, ZoneTime } from '../../interfaces/analysis';
import type { AbsentMetrics, PaceReason, PaceView } from '../../interfaces/trends';
import { pointsOfRuns } from '../../modules/manyRuns/trends/trend';
import { directionOf } from '../../modules/manyRuns/trends/verdict';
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
    const { runs, settings, fitness, takeaways } = dependencies;
    this.trends = new TrendsStore(
      { runs, settings, setting: 'paceHeartRange', leastRange: () => takeaways.speed?.range ?? fitness.tellingRange },
      {
        pace: () => pointsOfRuns(runs.inTrends, comparablePaceOf),
        adjustedPace: () => pointsOfRuns(runs.inTrends, (run) => comparablePaceOf(run) && adjustedPaceSecPerKm(run)),
        heartRate: () => pointsOfRuns(runs.inTrends, ({ avgHr }) => avgHr),
      },
      true,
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

  /** Why the pace has changed and fitness has not gone with it. Null where they agree. */
  get paceReason(): PaceReason | null {
    const pace = directionOf(this.trends.of(this.view === 'raw' ? 'pace' : 'adjustedPace')?.verdict);
    const fitness = this.dependencies.fitness.of(this.trends.range)?.trend.verdict;
    if (pace === 0 || !fitness || directionOf(fitness) === pace) return null;
    const higherBpm = Math.round(this.trends.of('heartRate')?.verdict?.amount ?? 0);
    if (Math.sign(higherBpm) !== -pace) return directionOf(fitness) === 0 ? null : 'otherRuns';
    return higherBpm < 0 ? 'lowerHeartRate' : 'higherHeartRate';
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
