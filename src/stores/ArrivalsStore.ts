import type { RunEntry, RunEntryKind } from '../interfaces/entries';
import { ARRIVAL } from '../modules/storage/entries/arrivals';
import type { EntriesStore } from './EntriesStore';
import type { RunsStore } from './RunsStore';

const SHARED_BY_DUPLICATES: readonly RunEntryKind[] = ['leftOut', 'arrival', 'matchedRoute', 'assignedRoute', 'shoe'];

/** Notes each run when it is first seen. The note is among the entries, so a run read again does not arrive again. */
export class ArrivalsStore {
  constructor(
    private readonly runs: RunsStore,
    private readonly entries: EntriesStore,
  ) {}

  /** Never rejects. What fails to be saved is noted after the next sync. */
  async note(): Promise<void> {
    await this.entries.save(() => ({ runEntries: [...this.ofNewRuns(), ...this.ofNewDuplicates()] }));
  }

  private ofNewRuns(): RunEntry[] {
    const { runs, entries } = this;
    // With no notes at all there is no telling what has been announced.
    const mayAnnounce = entries.byRun('arrival').size > 0;
    const shoe = entries.shoes.find(({ isDefault }) => isDefault);
    return runs.counted
      .filter((run) => runs.entryOf('arrival', run) === undefined)
      .flatMap((run) => [
        ...runs.entriesFor('arrival', run, mayAnnounce && run.arrivedAtMs !== null ? ARRIVAL.new : ARRIVAL.done),
        ...(shoe && run.day >= shoe.startDay && runs.entryOf('shoe', run) === undefined
          ? runs.entriesFor('shoe', run, shoe.id)
          : []),
      ]);
  }

  /** A duplicate that comes later gets a copy of the run's entries, so that they outlast the first recording. */
  private ofNewDuplicates(): RunEntry[] {
    const { runs, entries } = this;
    return runs.counted
      .filter((run) => runs.all.duplicates.has(run.id))
      .flatMap((run) =>
        SHARED_BY_DUPLICATES.flatMap((kind) => {
          const value = runs.entryOf(kind, run);
          if (value === undefined) return [];
          return runs.entriesFor(kind, run, value).filter(({ runId }) => !entries.byRun(kind).has(runId));
        }),
      );
  }
}
