import { makeAutoObservable, observableRef, runInAction } from 'mobx';
import type { Zone } from '../../interfaces/analysis';
import type { Cloud } from '../../interfaces/comparison';
import type { HeartRateCourse, RunAnalysis } from '../../interfaces/curve';
import type { Outline, Profile, Split, Splits, StoredDetail } from '../../interfaces/details';
import type { Failure } from '../../interfaces/health';
import type { Halves, Lap, Milestones, Session } from '../../interfaces/laps';
import type { NoPaceReason, Run } from '../../interfaces/run';
import type { FormFigures } from '../../interfaces/summary';
import { logFailure } from '../../modules/basics/failures/failureOf';
import { addTo } from '../../modules/basics/maths/addTo';
import { SingleFlight } from '../../modules/basics/tasks/singleFlight';
import { METRES_PER_UNIT } from '../../modules/format/units';
import { hasMilestones } from '../../modules/manyRuns/race/raceRuns';
import { climbOf, shownHills, shownLevel } from '../../modules/oneRun/hills/hills';
import { hasUnmeasuredLaps, lapsOf } from '../../modules/oneRun/laps/laps';
import { sessionOf } from '../../modules/oneRun/laps/session';
import { halvesOf, milestonesOf } from '../../modules/oneRun/splits/halves';
import { profileOf } from '../../modules/oneRun/splits/profile';
import { splitGroupsOf, splitsOf } from '../../modules/oneRun/splits/splits';
import { analyse } from '../../modules/oneRun/summary/analyse';
import { DETAIL_KINDS } from '../../modules/oneRun/summary/kinds';
import { outlineOf } from '../../modules/oneRun/tracks/outline';
import { elapsedSecOf } from '../../modules/oneRun/workout/movingTime';
import { hasPace, hasTellingJumps, paceSecPerKm, whyNoPace } from '../../modules/oneRun/workout/pace';
import { ZonesStore } from '../analysis/ZonesStore';
import type { CorrectionsStore } from '../entries/CorrectionsStore';
import { CoverageStore } from '../history/CoverageStore';
import type { RunsStore } from '../history/RunsStore';
import type { SyncStore } from '../history/SyncStore';
import type { SettingsStore } from '../phone/SettingsStore';
import { Pipeline } from '../pipeline/Pipeline';
import { GhostStore, type GhostDependencies } from './GhostStore';

interface Dependencies extends GhostDependencies {
  readonly runs: RunsStore;
  readonly settings: SettingsStore;
  readonly zones: ZonesStore;
  readonly sync: SyncStore;
  readonly coverage: CoverageStore;
  readonly corrections: CorrectionsStore;
  readonly pipeline: Pick<Pipeline, 'storedDetail' | 'open'>;
}

/** One open run. Its samples are in memory only as long as this is. */
export class RunDetailStore {
  failure: Failure | null = null;
  readonly ghost: GhostStore;
  private loaded: { readonly runId: string; readonly detail: StoredDetail } | null = null;
  private readonly flight = new SingleFlight(() => this.loadOnce());

  constructor(
    private readonly runId: string,
    private readonly dependencies: Dependencies,
  ) {
    this.ghost = new GhostStore(this, dependencies);
    makeAutoObservable<this, 'runId' | 'dependencies' | 'loaded' | 'flight'>(this, {
      runId: false,
      dependencies: false,
      flight: false,
      ghost: false,
      loaded: observableRef,
    });
  }

  /** Whichever of its duplicates counts. Null once the run is deleted or locked. */
  get run(): Run | null {
    return this.dependencies.runs.findVisible(this.runId);
  }

  get elapsedSec(): number | null {
    const run = this.analysis?.run ?? this.run;
    return run && elapsedSecOf(run);
  }

  get noPaceReason(): NoPaceReason | null {
    return this.run && whyNoPace(this.run);
  }

  get avgHr(): number | null {
    return this.run?.avgHr ?? null;
  }

  get maxHr(): number | null {
    return this.analysis?.heartRate.maxHr ?? null;
  }

  get heartRateCourse(): HeartRateCourse | null {
    return this.analysis?.heartRate.course ?? null;
  }

  /** It has readings, but too few to stand for the run. */
  get hasStrayHeartRate(): boolean {
    const hasReadings = Boolean(this.analysis?.detail.records.heartRate?.count) && this.noPaceReason !== 'leftRunning';
    return hasReadings && this.analysis?.heartRate.avgHr === null && this.heartRateCourse === null;
  }

  /** Null without heart rate, and until their limits are set. */
  get zones(): Zone[] | null {
    return this.heartRateCourse && this.dependencies.zones.of(this.heartRateCourse.timeByBpm);
  }

  /** What jumps have added to the run's distance. */
  get lostM(): number {
    return this.analysis?.lostM ?? 0;
  }

  get form(): FormFigures | null {
    return this.run?.summary?.form ?? null;
  }

  get hasTellingJumps(): boolean {
    return this.run !== null && hasTellingJumps(this.run, this.lostM);
  }

  /** Null where a ghost or another session's reps stand in its place. */
  get cloud(): Cloud | null {
    const { duel, gap, isLoading } = this.ghost;
    if (!this.run || gap || isLoading || duel?.sort === 'session') return null;
    return this.dependencies.comparisons.cloudOf(this.run);
  }

  /** Null while too little has been read to give splits, or to say why there are none. */
  get splits(): Splits | null {
    const { detail, analysis } = this;
    if (!detail || !analysis) return null;
    const isUnread = [detail.records.distance, detail.records.track].some(
      (record) => (record?.state ?? 'due') === 'due',
    );
    if (typeof analysis.curve === 'string' && isUnread) return null;
    return splitsOf(analysis, METRES_PER_UNIT[this.dependencies.settings.units]);
  }

  get splitGroups(): readonly Split[] | null {
    const { analysis } = this;
    const splits = this.splits?.splits;
    if (!analysis || !splits) return null;
    return splitGroupsOf(analysis, splits, METRES_PER_UNIT[this.dependencies.settings.units]);
  }

  /** Null unless it is a race or a long run. */
  get milestones(): Milestones | null {
    const { run, analysis } = this;
    return run && analysis && hasMilestones(run) ? milestonesOf(analysis, this.halves) : null;
  }

  get profile(): Profile | null {
    return this.analysis && profileOf(this.analysis, this.session);
  }

  /** Null on a flat run whose workout has no climb of its own. */
  get climbM(): number | null {
    const isHillShown = this.profile?.steps.some(({ altitudeM }) => altitudeM !== null);
    const { run, analysis } = this;
    return analysis && !isHillShown ? climbOf(analysis.run, null) : (run?.climbM ?? null);
  }

  /** Null unless the run climbs enough for it to say something. */
  get levelPaceSecPerKm(): number | null {
    const { run, analysis } = this;
    const distanceM = analysis && shownLevel(analysis)?.distanceM.at(-1);
    return run && distanceM && hasPace(run) ? paceSecPerKm({ distanceM, durationSec: run.durationSec }) : null;
  }

  /** The track has the height of only a part of a run that climbs. */
  get lacksHeights(): boolean {
    return this.analysis !== null && shownHills(this.analysis)?.isWhole === false;
  }

  get hasUnmeasuredLaps(): boolean {
    return hasUnmeasuredLaps(this.laps);
  }

  get halves(): Halves | null {
    return this.analysis && this.splits?.splits ? halvesOf(this.analysis) : null;
  }

  get laps(): Lap[] {
    return this.analysis ? lapsOf(this.analysis) : [];
  }

  get session(): Session | null {
    const { run } = this;
    return run && this.dependencies.corrections.hasMark(run, 'notIntervals') ? null : this.sessionAsRead;
  }

  get outline(): Outline | null {
    return this.analysis && outlineOf(this.analysis.detail.track, this.analysis.run);
  }

  /** The run's other recordings, with identical ones together. */
  get copies(): Run[][] {
    const copies = new Map<string, Run[]>();
    for (const copy of this.run ? this.dependencies.runs.copiesOf(this.run) : []) {
      addTo(copies, [copy.distanceM, copy.durationSec, copy.avgHr ?? 0].map(Math.round).join(), copy);
    }
    return [...copies.values()];
  }

  get skippedKinds() {
    return DETAIL_KINDS.filter((kind) => this.detail?.records[kind]?.isSkipped);
  }

  /** Health shows no distance at all, as if it were not allowed. Treadmills often write only a total. */
  get mayLackAccess(): boolean {
    const { hiddenKinds } = this.dependencies.sync;
    return this.splits?.reason === 'noSamples' && !this.run?.isIndoor && hiddenKinds.includes('distance');
  }

  private get detail(): StoredDetail | null {
    return this.loaded && this.loaded.runId === this.run?.id ? this.loaded.detail : null;
  }

  get analysis(): RunAnalysis | null {
    return this.run && this.detail && analyse(this.run.recording, this.run.correction, this.detail);
  }

  private get sessionAsRead(): Session | null {
    return this.analysis && sessionOf(this.analysis, this.laps);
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
      await this.ghost.load();
      const opened = await pipeline.open(run);
      if (opened.detail) show(opened.detail);
      failure = opened.failure;
      // Its first summary may have given it a counterpart.
      await this.ghost.load();
    } catch (error) {
      failure = logFailure('reading a run', error);
    }
    // A second look that fails takes nothing from a run that is stored whole.
    const isWhole = DETAIL_KINDS.every((kind) => this.detail?.records[kind]?.state === 'read');
    runInAction(() => (this.failure = isWhole ? null : failure));
  }
}
