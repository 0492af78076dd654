import { makeAutoObservable, observableRef, runInAction } from 'mobx';
import type { Duel, Gap, LikeRuns } from '../../interfaces/comparison';
import type { RunAnalysis } from '../../interfaces/curve';
import type { StoredDetail } from '../../interfaces/details';
import type { SystemPort } from '../../interfaces/ports';
import type { Run, TimedDistance } from '../../interfaces/run';
import type { Summary } from '../../interfaces/summary';
import { gapBetween, ghostAtMs, type Racer } from '../../modules/manyRuns/comparing/gap';
import { analyse } from '../../modules/oneRun/summary/analyse';
import { movingTimeMs } from '../../modules/oneRun/workout/movingTime';
import type { ComparisonsStore } from '../analysis/ComparisonsStore';
import type { Pipeline } from '../pipeline/Pipeline';

export interface GhostDependencies {
  readonly comparisons: ComparisonsStore;

  readonly system: Pick<SystemPort, 'tick'>;
  readonly pipeline: Pick<Pipeline, 'storedDetail'>;
}

const racerOf = ({ run, curve }: RunAnalysis, { distanceM, durationSec }: TimedDistance): Racer | null =>
  typeof curve === 'string' ? null : { curve, movingMs: movingTimeMs(run), distanceM, durationSec };

/** An open run against another like it, and the moment of it that is under the finger. */
export class GhostStore {
  fingerMs: number | null = null;
  private chosenId: string | null = null;
  private loaded: { readonly runId: string; readonly summary: Summary | null; readonly detail: StoredDetail } | null =
    null;

  constructor(
    private readonly own: { readonly run: Run | null; readonly analysis: RunAnalysis | null },
    private readonly dependencies: GhostDependencies,
  ) {
    makeAutoObservable<this, 'own' | 'dependencies' | 'loaded'>(this, {
      own: false,
      dependencies: false,
      loaded: observableRef,
    });
  }

  get like(): LikeRuns | null {
    return this.own.run && this.dependencies.comparisons.likeRunsOf(this.own.run);
  }

  /** From the totals, which is all that runs without a curve have. */
  get duel(): Duel | null {
    const { like, own } = this;
    const chosen = like?.runs.find(({ id }) => id === this.chosenId);
    return own.run && like && this.dependencies.comparisons.duelOf(own.run, like, chosen);
  }

  get gap(): Gap | null {
    const { duel, otherAnalysis } = this;
    const { analysis } = this.own;
    if (!duel || !analysis || !otherAnalysis) return null;
    const [own, other] = [racerOf(analysis, duel.own), racerOf(otherAnalysis, duel.theirs)];
    return own && other && gapBetween(own, other);
  }

  get aheadSec(): number | null {
    return this.gap?.aheadSec.at(-1) ?? this.duel?.aheadSec ?? null;
  }

  /** Both runs have a curve, and one is still on its way. */
  get isLoading(): boolean {
    return this.rival !== null && (!this.own.analysis || !this.otherAnalysis);
  }

  /** Where the other run was when this one was under the finger. */
  get ghostMs(): number | null {
    return this.gap && this.fingerMs !== null ? ghostAtMs(this.gap, this.fingerMs) : null;
  }

  /** The run whose samples the ghost needs. */
  get rival(): Run | null {
    const { duel, own } = this;
    const hasCurve = (run: Run) => Boolean(run.summary?.effortBasis);
    return own.run && duel && duel.sort !== 'session' && hasCurve(own.run) && hasCurve(duel.other) ? duel.other : null;
  }

  private get otherAnalysis(): RunAnalysis | null {
    const { rival, loaded } = this;
    return rival && loaded?.runId === rival.id ? analyse(rival.recording, rival.correction, loaded.detail) : null;
  }

  choose(runId: string): void {
    this.chosenId = runId;
  }

  point(atMs: number): void {
    if (atMs !== this.fingerMs) this.dependencies.system.tick();
    this.fingerMs = atMs;
  }

  /** From what is stored, and again only when the pass has read that run anew. */
  async load(): Promise<void> {
    const { rival, loaded } = this;
    if (!rival) return;
    const { summary } = rival;
    if (loaded?.runId === rival.id && loaded.summary === summary) return;
    const detail = await this.dependencies.pipeline.storedDetail(rival);
    runInAction(() => (this.loaded = { runId: rival.id, summary, detail }));
  }
}
