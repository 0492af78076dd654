import { computed, makeObservable, observableRef, runInAction } from 'mobx';
import type { FormFigures, Outline, Splits, StoredDetail } from '../interfaces/details';
import type { SyncFailure } from '../interfaces/health';
import type { Run } from '../interfaces/run';
import { formFiguresOf } from '../modules/analysis/form';
import { outlineOf } from '../modules/analysis/route';
import { splitsOf } from '../modules/analysis/splits';
import type { DetailRepository } from '../modules/database/DetailRepository';
import { DETAIL_KINDS, type DetailSync } from '../modules/details/DetailSync';
import { METRES_PER_UNIT } from '../modules/format/units';
import { onMovingClock } from '../modules/samples/movingClock';
import { failureOf } from '../modules/sync/failureOf';
import { SingleFlight } from '../modules/tasks/singleFlight';
import type { HeartRateStore } from './HeartRateStore';
import type { RunsStore } from './RunsStore';
import type { SettingsStore } from './SettingsStore';

interface Dependencies {
  readonly runs: RunsStore;
  readonly settings: SettingsStore;
  readonly heartRate: HeartRateStore;
  readonly details: DetailRepository;
  readonly detailSync: DetailSync;
}

/** One open run. Its samples are in memory only as long as this is. */
export class RunDetailStore {
  isLoading = true;
  failure: SyncFailure | null = null;
  private detail: StoredDetail | null = null;
  private readonly flight = new SingleFlight(() => this.loadOnce());

  constructor(
    private readonly runId: string,
    private readonly dependencies: Dependencies,
  ) {
    makeObservable<this, 'detail'>(this, {
      isLoading: observableRef,
      failure: observableRef,
      detail: observableRef,
      run: computed,
      splits: computed,
      form: computed,
      outline: computed,
    });
  }

  /** Null once the run is deleted or locked. */
  get run(): Run | null {
    return this.dependencies.runs.visible.find(({ id }) => id === this.runId) ?? null;
  }

  /** The stored record comes first, as the summaries lag behind it while heart rate fills in. */
  get avgHr(): number | null {
    return this.run && (this.detail?.records.heartRate?.average ?? this.dependencies.heartRate.avgHrOf(this.run));
  }

  /** Null while too little has been read to give splits, or to say why there are none. */
  get splits(): Splits | null {
    const { run, detail } = this;
    if (!run || !detail?.records.distance) return null;
    if (this.isTooLarge) return { reason: 'tooLarge' };
    const splitM = METRES_PER_UNIT[this.dependencies.settings.units];
    const splits = splitsOf(run, detail, onMovingClock(detail.heartRate, 'heartRate', run), splitM);
    return splits.reason && !detail.records.route ? null : splits;
  }

  get form(): FormFigures | null {
    return this.run && this.detail && !this.isTooLarge ? formFiguresOf(this.run, this.detail) : null;
  }

  get outline(): Outline | null {
    return this.run && this.detail && !this.isTooLarge ? outlineOf(this.detail.route, this.run) : null;
  }

  private get isTooLarge(): boolean {
    return Object.values(this.detail?.records ?? {}).some(({ tooLarge }) => tooLarge);
  }

  /** Shows what is stored, then reads from Health what is missing or may have changed. Never rejects. */
  load(): Promise<void> {
    return this.flight.request();
  }

  private async loadOnce(): Promise<void> {
    const { detailSync, heartRate } = this.dependencies;
    const { run } = this;
    if (!run) return;
    let failure: SyncFailure | null = null;
    try {
      if (!this.detail) await this.showStored();
      const saved = await detailSync.refresh(run, DETAIL_KINDS).catch((error: unknown) => {
        failure = failureOf(error);
        // Some kinds may have been saved before the failure.
        return DETAIL_KINDS;
      });
      if (saved.length > 0) await this.showStored();
      // Only when it changed, as this recomputes the whole history's trend and zones.
      if (saved.includes('heartRate')) await heartRate.load([run.id]);
    } catch (error) {
      failure = failureOf(error);
    }
    runInAction(() => {
      this.failure = failure;
      this.isLoading = false;
    });
  }

  private async showStored(): Promise<void> {
    const detail = await this.dependencies.details.load(this.runId);
    runInAction(() => (this.detail = detail));
  }
}
