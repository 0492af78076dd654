import type { Effort } from '../../interfaces/bests';
import { logFailure } from '../../modules/basics/failures/failureOf';
import { judgeArrivals } from '../../modules/pipeline/announcing/judgeArrivals';
import { noteArrivals } from '../../modules/pipeline/arrivals/arrivals';
import { matchRoutes, type MatchingInput } from '../../modules/pipeline/matching/matchRoutes';
import { readTimesOf } from '../../modules/pipeline/readTimes';
import type { PipelineParts } from './parts';

/** Runs the three steps that write to the runner's entries. None rejects, and what fails is done again after the next sync. */
export class EntryStages {
  private readonly failing = new Set<string>();
  private mayAnnounce = false;

  constructor(private readonly parts: PipelineParts) {}

  /** Each sync may bring one notification. */
  noteSync(): void {
    this.mayAnnounce = true;
  }

  noteArrivals(): Promise<void> {
    const { ports, cache, runs, entries } = this.parts;
    return this.attempt('noting arrivals', async (save) => {
      const deleted = await cache.runs.deleted();
      const oldest = runs.counted.at(-1);
      // While each sync reaches further back, the true bests may be yet to come.
      if (oldest && runs.entryOf('arrival', oldest) === undefined && oldest.arrivedAtMs !== null)
        this.mayAnnounce = false;
      await save(() => ({ runEntries: noteArrivals({ runs, entries, deleted, nowMs: ports.clock.nowMs() }) }));
    });
  }

  match(): Promise<void> {
    const { ports, cache, runs, entries, routes, summaries } = this.parts;
    return this.attempt('matching runs to routes', async (save) => {
      if (runs.counted.length === 0 || entries.isUnreadable || !cache.summaries.isLoaded) return;
      await matchRoutes({ runs, entries, routes, readings: summaries, cache, clock: ports.clock, save });
    });
  }

  announce(): Promise<void> {
    const { ports, cache, runs, entries, summaries, notifications } = this.parts;
    return this.attempt('looking for new bests', async (save) => {
      if (!this.mayAnnounce) return;
      const deleted = await cache.runs.deleted();
      const times = await readTimesOf(cache, ports.clock);
      let bests: readonly Effort[] = [];
      // Noted first: an announcement that is lost is better than one that is made twice.
      const isNoted = await save(() => {
        const verdict = judgeArrivals({ runs, entries, readings: summaries, deleted, times });
        bests = verdict.bests;
        return { runEntries: verdict.runEntries };
      });
      if (!isNoted || bests.length === 0) return;
      this.mayAnnounce = false;
      await notifications.announce(bests);
    });
  }

  private async attempt(doing: string, work: (save: MatchingInput['save']) => Promise<void>): Promise<void> {
    const { entries } = this.parts;
    this.failing.delete(doing);
    try {
      await work(async (plan) => {
        const isSaved = (await entries.save(plan)) === null;
        if (!isSaved) this.failing.add(doing);
        return isSaved;
      });
    } catch (error) {
      logFailure(doing, error);
      this.failing.add(doing);
    }
    entries.showBehind(this.failing.size > 0);
  }
}
