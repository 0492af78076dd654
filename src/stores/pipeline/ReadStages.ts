import { runInAction } from 'mobx';
import { clamp } from 'ramda';
import type { StoredDetail } from '../../interfaces/details';
import type { Failure } from '../../interfaces/health';
import type { Recording } from '../../interfaces/recording';
import type { Run } from '../../interfaces/run';
import { logFailure } from '../../modules/basics/failures/failureOf';
import { isSummarised } from '../../modules/oneRun/summary/summarise';
import { FailedReads } from '../../modules/pipeline/FailedReads';
import { Pass } from '../../modules/pipeline/pass/Pass';
import type { Job } from '../../modules/pipeline/pass/readRun';
import { loadDetail, toDetail } from '../../modules/pipeline/pass/storedDetail';
import { Summariser } from '../../modules/pipeline/pass/Summariser';
import { supportingRuns } from '../../modules/pipeline/pass/supportingRuns';
import { readTimesOf } from '../../modules/pipeline/schedule';
import type { Sources } from '../../modules/pipeline/sources';
import { DailySync } from '../../modules/pipeline/sync/DailySync';
import { settle } from '../../modules/pipeline/sync/settle';
import { Sync } from '../../modules/pipeline/sync/Sync';
import type { PipelineParts } from './parts';

/** About how often the charts redraw during one pass, however many runs it has. */
const STRETCHES_PER_PASS = 20;

/** Each stretch is followed by a save of the matches, which waits for the disk. */
const LEAST_RUNS_PER_STRETCH = 100;

export interface OpenedRun {
  /** Null after a failure, and once a duplicate counts in its place. */
  readonly detail: StoredDetail | null;
  readonly failure: Failure | null;
}

/** Runs the two steps that read Health, and shows the stores what they have stored. None rejects. */
export class ReadStages {
  private readonly sources: Sources;
  private readonly syncStep: Sync;
  private readonly dailyStep: DailySync;
  private readonly openedIds = new Set<string>();
  private pass: Pass;

  constructor(private readonly parts: PipelineParts) {
    const { ports, cache, recordings } = parts;
    this.sources = { ...ports, cache, failedReads: new FailedReads(), summariser: new Summariser(cache, recordings) };
    this.syncStep = new Sync(this.sources);
    this.dailyStep = new DailySync(this.sources, parts.daily);
    this.pass = new Pass(this.sources, false);
  }

  forgetFailures(): void {
    this.sources.failedReads.forgetAll();
  }

  /** The summaries take a while, and the first screen does not wait for them. A failure shows again in the sync. */
  async showStored({ withSummaries = true } = {}): Promise<void> {
    const { cache, calendar, recordings, sync, summaries } = this.parts;
    try {
      const records = await (withSummaries ? cache.summaries.snapshot() : cache.summaries.heads());
      const [stored, { isHidden, hiddenKinds }] = await Promise.all([cache.runs.all(), cache.runs.state()]);
      runInAction(() => {
        calendar.update();
        recordings.show(stored, isHidden);
        sync.show({ hiddenKinds: hiddenKinds ?? [] });
        const { failedReads } = this.sources;
        summaries.show({
          records,
          isLoaded: withSummaries,
          failures: failedReads.byRun,
          stoppedBy: this.pass.stoppedBy,
        });
      });
    } catch (error) {
      logFailure('loading the stored runs', error);
    }
  }

  /** Resolves to why it failed. */
  async sync(isResync: boolean): Promise<Failure | null> {
    const { ports, sync, entries } = this.parts;
    sync.show({ isSyncing: true, runsRead: 0 });
    this.pass = new Pass(this.sources, false);
    try {
      sync.show({ access: (await ports.health.needsPrompt('runs')) ? 'promptDue' : 'answered' });
    } catch (error) {
      return logFailure('syncing', error);
    }
    if (sync.access === 'promptDue') return null;
    const { failure, isHealthAnswering } = await this.syncStep.run({
      isResync,
      hasEntries: entries.byRun('arrival').size > 0,
      onProgress: (runsRead) => sync.show({ runsRead }),
    });
    this.pass = new Pass(this.sources, isHealthAnswering);
    return failure;
  }

  /** Shows what is stored, and once a sync has ended reads what is new. */
  async syncDaily(): Promise<void> {
    const { daily, sync } = this.parts;
    try {
      await this.dailyStep.loadStored();
      if (sync.finishedCount === 0 || sync.access !== 'answered') return;
      await this.dailyStep.run();
      daily.finish(null);
    } catch (error) {
      daily.finish(logFailure('syncing the daily figures', error));
    }
  }

  /** Has a correction follow at once, also while a sync or the pass waits for Health. If it fails, the pass makes it up. */
  async summariseAgain(recording: Recording): Promise<void> {
    const { cache, clock, summariser } = this.sources;
    try {
      await cache.summaries.load();
      await summariser.summariseAgain(recording, await readTimesOf(cache, clock));
      this.parts.summaries.show({ records: await cache.summaries.snapshot(), isLoaded: true });
    } catch (error) {
      logFailure('summarising a corrected run', error);
    }
  }

  /** Reads all of the run once per launch, and later only what it lacks. */
  async readOpened({ recording }: Run): Promise<OpenedRun> {
    const { cache, recordings } = this.parts;
    const { id } = recording;
    try {
      const isRead = this.openedIds.has(id) && cache.summaries.recordOf(id)?.state === 'read';
      if (isRead && !this.sources.summariser.isStale(recordings.winnerFor(id) ?? recording))
        return { detail: await loadDetail(cache, recording), failure: null };

      this.sources.failedReads.forget(id);
      if (!recording.hasTotal) await settle([recording], this.sources).then(() => this.showStored());
      const current = recordings.winnerFor(id);
      if (current?.id !== id) return { detail: null, failure: null };
      const [{ parts, failure }] = await this.pass.readBatch(
        [{ recording: current, scope: isRead ? 'stored' : 'opened' }],
        () => false,
      );
      if (failure === null) this.openedIds.add(id);
      return { detail: toDetail(parts), failure };
    } catch (error) {
      return { detail: null, failure: logFailure('reading a run', error) };
    } finally {
      await this.showStored();
    }
  }

  /** Takes the pass on by a stretch, or until someone `isWaiting`. Resolves to whether there was anything to do. */
  async readStretch(isWaiting: () => boolean): Promise<boolean> {
    const { runs, summaries } = this.parts;
    try {
      const jobs = await this.nextJobs();
      if (jobs.length === 0) return false;
      // Short at first, as the newest runs are the ones on screen.
      const size = clamp(
        1,
        Math.max(LEAST_RUNS_PER_STRETCH, runs.visible.length / STRETCHES_PER_PASS),
        this.pass.doneCount,
      );
      const stretch = jobs.slice(0, size);
      const isUnread = ({ recording }: Job) =>
        runs.isVisible(recording) && !isSummarised(summaries.records.get(recording.id));
      let unreadCount = jobs.filter(isUnread).length;
      do {
        // A second look at summarised runs is taken quietly.
        const total = runs.visible.length;
        if (unreadCount > 0) summaries.show({ progress: { done: Math.max(0, total - unreadCount), total } });
        const done = await this.pass.readBatch(stretch, isWaiting);
        unreadCount -= stretch.splice(0, done.length).filter(isUnread).length;
      } while (stretch.length > 0 && !isWaiting() && !this.pass.stoppedBy);
    } catch (error) {
      logFailure('summarising runs', error);
      this.pass.stop();
    }
    await this.showStored();
    return true;
  }

  /** The visible runs, then those that they rest on, then the locked summaries of another version. */
  private async nextJobs(): Promise<Job[]> {
    const { recordings, runs, routes, summaries } = this.parts;
    if (recordings.isHidden) return [];
    const visible = await this.pass.plan(runs.visible.map(({ recording }) => recording));
    if (visible.length > 0) return visible;
    const supporting = await this.pass.plan(
      supportingRuns({ recordings, runs, origins: routes.origins, readings: summaries }),
    );
    return supporting.length > 0 ? supporting : this.pass.plan(recordings.recordings, false);
  }
}
