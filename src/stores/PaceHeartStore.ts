import { makeAutoObservable } from 'mobx';
import type { Zone, ZoneTime } from '../interfaces/analysis';
import type { Run } from '../interfaces/run';
import type { AbsentMetrics, PaceView } from '../interfaces/trends';
import { pointsOfRuns } from '../modules/manyRuns/trends/trend';
import { metresPerBeat, sumTimeByBpm } from '../modules/oneRun/heartRate/heartRate';
import { zonesOf } from '../modules/oneRun/heartRate/zones';
import { adjustedPaceSecPerKm, paceSecPerKm } from '../modules/oneRun/workout/pace';
import { CoverageStore } from './CoverageStore';
import { kept } from './kept';
import type { RunsStore } from './RunsStore';
import type { SettingsStore } from './SettingsStore';
import type { SummaryStore } from './SummaryStore';
import { TrendsStore } from './TrendsStore';

interface Dependencies {
  readonly coverage: CoverageStore;
  readonly settings: SettingsStore;
  readonly runs: RunsStore;
  readonly summaries: SummaryStore;
}

export class PaceHeartStore {
  view: PaceView = 'raw';
  /** Paces are in seconds per km, whatever the units. */
  readonly trends: TrendsStore<'pace' | 'adjustedPace' | 'heartRate' | 'beatDistance'>;

  constructor(private readonly dependencies: Dependencies) {
    const { runs, summaries } = dependencies;
    const ofRuns = (valueOf: (run: Run) => number | null) => () => pointsOfRuns(runs.visible, valueOf);
    this.trends = new TrendsStore(
      runs,
      {
        pace: () => pointsOfRuns(summaries.paced, paceSecPerKm),
        adjustedPace: () => pointsOfRuns(summaries.paced, adjustedPaceSecPerKm),
        heartRate: ofRuns((run) => summaries.avgHrOf(run)),
        beatDistance: ofRuns((run) => this.metresPerBeatOf(run)),
      },
      { pace: summaries.kindsOf, adjustedPace: summaries.kindsOf },
    );
    makeAutoObservable<this, 'dependencies'>(this, {
      dependencies: false,
      trends: false,
      zoneTime: kept,
    });
  }

  get absent(): AbsentMetrics {
    const lacksHeartRate = this.trends.latestOf('heartRate') === null;
    const absence = this.dependencies.coverage.absenceOf('heartRate');
    return this.trends.absent((metric) =>
      lacksHeartRate && (metric === 'heartRate' || metric === 'beatDistance') ? absence : null,
    );
  }

  /** Within the range. Null without a maximum heart rate. */
  get zones(): Zone[] | null {
    const { maxHr } = this.dependencies.settings;
    return maxHr === null ? null : zonesOf(this.zoneTime.timeByBpm, maxHr);
  }

  get zoneTime(): ZoneTime {
    const { runs, summaries } = this.dependencies;
    const { firstDay } = this.trends;
    const inRange = runs.visible.filter(({ day }) => day >= firstDay);
    const covered = inRange
      .flatMap((run) => summaries.of(run) ?? [])
      .filter(({ timeByBpm }) => timeByBpm.bpm.length > 0);
    return {
      timeByBpm: sumTimeByBpm(covered.map(({ timeByBpm }) => timeByBpm)),
      coveredRuns: covered.length,
      estimatedRuns: covered.filter(({ isHrEstimate }) => isHrEstimate).length,
      runs: inRange.length,
    };
  }

  metresPerBeatOf(run: Run): number | null {
    const { summaries } = this.dependencies;
    return summaries.isInflated(run) ? null : metresPerBeat(run, summaries.avgHrOf(run));
  }

  setView(view: PaceView): void {
    this.view = view;
  }
}
