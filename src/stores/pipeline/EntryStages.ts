import type { NewBest } from '../../interfaces/bests';
import type { EntriesChange } from '../../interfaces/entries';
import { logFailure } from '../../modules/basics/failures/failureOf';
import { judgeArrivals } from '../../modules/pipeline/announcing/judgeArrivals';
import { arrivalEntries } from '../../modules/pipeline/arrivals/arrivals';
import { erasedLabels, runsToRemember } from '../../modules/pipeline/arrivals/remembering';
import { matchRoutes } from '../../modules/pipeline/matching/matchRoutes';
import type { PipelineParts } from './parts';

type Save = (plan: () => EntriesChange) => Promise<boolean>;

/** Runs the three steps that write to the runner's entries. None rejects, and what fails is done again after the next sync. */
export class EntryStages {
  private readonly failing = new Set<string>();

  constructor(private readonly parts: PipelineParts) {}

  noteArrivals(): Promise<void> {
    const { ports, cache, recordings, entries, race } = this.parts;
    return this.attempt('noting arrivals', async (save) => {
      await entries.load();
      if (entries.isUnreadable) return;
      const nowMs = ports.clock.nowMs();
      const departures = await cache.runs.departures();
      const remembered = runsToRemember(await ports.remembered.load(), { log: recordings, entries, departures, nowMs });
      await ports.remembered.save(remembered);
      if (departures.length > 0) await cache.runs.clearDepartures();
      if (await save(() => arrivalEntries(recordings, entries, remembered, nowMs)))
        await save(() => erasedLabels(remembered, entries));
      await save(() => race.marking());
    });
  }

  match(): Promise<void> {
    const { ports, cache, recordings, runs, entries, routes, summaries } = this.parts;
    return this.attempt('matching runs to routes', async (save) => {
      if (runs.listedCount === 0 || entries.isUnreadable) return;
      await matchRoutes({ recordings, runs, entries, routes, readings: summaries, cache, clock: ports.clock, save });
    });
  }

  /** Resolves to whether there was a new best. */
  async announce(): Promise<boolean> {
    const { ports, cache, recordings, runs, entries, summaries, notifications } = this.parts;
    let bests: readonly NewBest[] = [];
    await this.attempt('looking for new bests', async (save) => {
      const [remembered, syncState] = [await ports.remembered.load(), await cache.runs.state()];
      const verdict = judgeArrivals({
        recordings,
        runs,
        entries,
        readings: summaries,
        remembered,
        syncState,
        nowMs: ports.clock.nowMs(),
      });
      // Noted first: an announcement that is lost is better than one that is made twice.
      if (await save(() => ({ runEntries: verdict.runEntries }))) bests = verdict.bests;
    });
    if (bests.length > 0) await notifications.announce(bests);
    return bests.length > 0;
  }

  private async attempt(doing: string, work: (save: Save) => Promise<void>): Promise<void> {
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
