import { makeAutoObservable, observableRef, runInAction } from 'mobx';
import type { PeerComparison, Zone } from '../interfaces/analysis';
import type { NoCurveReason, Outline, Profile, Splits, StoredDetail } from '../interfaces/details';
import type { Failure } from '../interfaces/health';
import type { Run } from '../interfaces/run';
import type { FormFigures } from '../interfaces/summary';
import { logFailure } from '../modules/basics/failures/failureOf';
import { SingleFlight } from '../modules/basics/tasks/singleFlight';
import { METRES_PER_UNIT } from '../modules/format/units';
import { compareWithPeers } from '../modules/manyRuns/takeaways/takeaways';
import { chooseCurve, type UsableCurve } from '../modules/oneRun/curve/chooseCurve';
import { heartRateOf, type RunHeartRate } from '../modules/oneRun/heartRate/heartRate';
import { zonesOf } from '../modules/oneRun/heartRate/zones';
import { profileOf } from '../modules/oneRun/splits/profile';
import { splitsOf } from '../modules/oneRun/splits/splits';
import { DETAIL_KINDS } from '../modules/oneRun/summary/kinds';
import { outlineOf } from '../modules/oneRun/tracks/outline';
import { lastMovementMs } from '../modules/oneRun/workout/movingTime';
import { Pipeline } from './pipeline/Pipeline';
import type { RunsStore } from './RunsStore';
import type { SettingsStore } from './SettingsStore';
import type { SummaryStore } from './SummaryStore';
import type { SyncStore } from './SyncStore';

/** Stopping the watch takes a moment, which is no pause. */
const MIN_STOPPED_SEC = 10;

interface Dependencies {
  readonly runs: RunsStore;
  readonly settings: SettingsStore;
  readonly sync: SyncStore;
  readonly summaries: SummaryStore;
  readonly pipeline: Pick<Pipeline, 'storedDetail' | 'open'>;
}

/** One open run. Its samples are in memory only as long as this is. */
export class RunDetailStore {
  failure: Failure | null = null;
  private loaded: { readonly runId: string; readonly detail: StoredDetail } | null = null;
  private readonly flight = new SingleFlight(() => this.loadOnce());

  constructor(
    private readonly runId: string,
    private readonly dependencies: Dependencies,
  ) {
    makeAutoObservable<this, 'runId' | 'dependencies' | 'loaded' | 'flight'>(this, {
      runId: false,
      dependencies: false,
      flight: false,
      loaded: observableRef,
    });
  }

  /** Whichever of its duplicates counts. Null once the run is deleted or locked. */
  get run(): Run | null {
    return this.dependencies.runs.visibleFor(this.runId);
  }

  /** From the start to the last movement, where pauses make that longer than the duration. */
  get elapsedSec(): number | null {
    const { run } = this;
    const elapsedSec = run ? (lastMovementMs(run) - run.startMs) / 1000 : 0;
    return run && elapsedSec >= run.durationSec + MIN_STOPPED_SEC ? elapsedSec : null;
  }

  get avgHr(): number | null {
    return this.run && this.dependencies.summaries.avgHrOf(this.run);
  }

  /** Null for a run read by the minute, whose averages hide the peak. */
  get maxHr(): number | null {
    const moving = this.heartRate?.moving;
    const isAveraged = moving?.startMs.some((startMs, index) => moving.endMs[index] - startMs >= 60_000);
    return !moving || isAveraged ? null : moving.value.reduce((max, bpm) => Math.max(max, bpm));
  }

  get hasHeartRateSamples(): boolean {
    return this.heartRate !== null;
  }

  /** Null without heart rate, or without a maximum. */
  get zones(): Zone[] | null {
    const { maxHr } = this.dependencies.settings;
    return this.heartRate && maxHr !== null ? zonesOf(this.heartRate.timeByBpm, maxHr) : null;
  }

  get form(): FormFigures | null {
    return (this.run && this.dependencies.summaries.of(this.run)?.form) ?? null;
  }

  get comparison(): PeerComparison | null {
    return this.run && compareWithPeers(this.run, this.dependencies.runs.visible);
  }

  /** Null while too little has been read to give splits, or to say why there are none. */
  get splits(): Splits | null {
    const { run, detail, curve } = this;
    if (!run || !detail || !curve) return null;
    const isUnread = [detail.records.distance, detail.records.track].some(
      (record) => (record?.state ?? 'due') === 'due',
    );
    if (typeof curve === 'string' && isUnread) return null;
    return splitsOf(run, curve, this.heartRate?.moving ?? null, METRES_PER_UNIT[this.dependencies.settings.units]);
  }

  get profile(): Profile | null {
    const { run, curve } = this;
    return run && curve && typeof curve !== 'string' && this.splits?.splits
      ? profileOf(run, curve, this.heartRate?.moving ?? null)
      : null;
  }

  get outline(): Outline | null {
    return this.run && this.detail && outlineOf(this.detail.track, this.run);
  }

  get leftOutKinds() {
    return DETAIL_KINDS.filter((kind) => this.detail?.records[kind]?.isLeftOut);
  }

  /** Health shows no distance or no track of any run, which looks like a permission that was not given. */
  get mayLackAccess(): boolean {
    const { hiddenKinds } = this.dependencies.sync;
    return this.splits?.reason === 'noSamples' && hiddenKinds.includes('distance');
  }

  private get detail(): StoredDetail | null {
    return this.loaded && this.loaded.runId === this.run?.id ? this.loaded.detail : null;
  }

  private get curve(): UsableCurve | NoCurveReason | null {
    return this.run && this.detail && chooseCurve(this.run, this.detail);
  }

  private get heartRate(): RunHeartRate | null {
    return this.run && this.detail && heartRateOf(this.detail.heartRate, this.run);
  }

  /** Shows what is stored, then reads from Health what is missing or may have changed. Never rejects. */
  load(): Promise<void> {
    return this.flight.request();
  }

  private async loadOnce(): Promise<void> {
    const { pipeline } = this.dependencies;
    const { run } = this;
    if (!run) return;
    const show = (detail: StoredDetail) => runInAction(() => (this.loaded = { runId: run.id, detail }));
    let failure: Failure | null = null;
    try {
      if (!this.detail) show(await pipeline.storedDetail(run));
      show(await pipeline.open(run));
    } catch (error) {
      failure = logFailure('reading a run', error);
    }
    // A second look that fails takes nothing from a run that is stored whole.
    const isWhole = DETAIL_KINDS.every((kind) => this.detail?.records[kind]?.state === 'read');
    runInAction(() => (this.failure = isWhole ? null : failure));
  }
}
