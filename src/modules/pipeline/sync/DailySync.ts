import { once } from 'ramda';
import type { DailyKind, DailyReading } from '../../../interfaces/daily';
import { readEach } from '../../basics/failures/readEach';
import { importReading } from '../../manyRuns/daily/dailyValues';
import type { Sources } from '../sources';
import { readPages } from './readPages';

const KINDS: readonly DailyKind[] = ['vo2max', 'restingHr'];

/** Few enough to be given their days within a frame. */
const PAGE_SIZE = 200;

/** Where the daily figures are shown. */
export interface DailyView {
  showReadings(kind: DailyKind, readings: readonly DailyReading[]): void;
  showPrompt(isDue: boolean): void;
}

/** VO₂max and resting heart rate, which have anchors and a permission of their own. */
export class DailySync {
  constructor(
    private readonly sources: Sources,
    private readonly view: DailyView,
  ) {}

  async loadStored(): Promise<void> {
    for (const kind of KINDS) this.view.showReadings(kind, await this.sources.cache.daily.readings(kind));
  }

  async run(): Promise<void> {
    const promptIsDue = await this.sources.health.needsPrompt('daily');
    this.view.showPrompt(promptIsDue);
    if (!promptIsDue) await readEach(KINDS, (kind) => this.syncKind(kind));
    await this.loadStored();
  }

  private async syncKind(kind: DailyKind): Promise<void> {
    const { health, system, cache } = this.sources;
    const { timeZone } = system.calendarStyle();
    const stored = await cache.daily.readings(kind);
    const storedDays = once(() => new Map(stored.map(({ id, day }) => [id, day])));
    const seen: DailyReading[] = [];
    const isFullListing = await readPages(
      await cache.daily.anchor(kind),
      (anchor) => health.readDailyChanges(kind, anchor, PAGE_SIZE),
      ({ samples, deletedIds }, anchor) => {
        // A reading keeps the day that the phone's time zone gave it at first.
        const readings = samples
          .flatMap((sample) => importReading(kind, sample, timeZone) ?? [])
          .map((reading) => ({ ...reading, day: storedDays().get(reading.id) ?? reading.day }));
        seen.push(...readings);
        return cache.daily.commit(kind, { readings, deletedIds, anchor });
      },
    );
    if (!isFullListing || seen.length === 0) return;
    // Finds the deletions whose records Health has purged.
    const seenIds = new Set(seen.map(({ id }) => id));
    const oldestDay = seen.reduce((oldest, { day }) => (day < oldest ? day : oldest), seen[0].day);
    const deletedIds = stored.filter(({ id, day }) => day >= oldestDay && !seenIds.has(id)).map(({ id }) => id);
    if (deletedIds.length > 0) await cache.daily.commit(kind, { deletedIds });
  }
}
