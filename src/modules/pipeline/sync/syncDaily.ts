import type { DailyKind, DailyReading } from '../../../interfaces/daily';
import type { Ports } from '../../../interfaces/ports';
import { importReading } from '../../manyRuns/daily/dailyValues';
import type { DailyRepository } from '../../storage/cache/DailyRepository';

/** Few enough to be given their days within a frame. */
const PAGE_SIZE = 200;

/** Makes the stored readings of a kind match Health's. Resolves to whether anything changed. */
export async function syncDaily(
  kind: DailyKind,
  stored: readonly DailyReading[],
  { health, system, repository }: Pick<Ports, 'health' | 'system'> & { repository: DailyRepository },
): Promise<boolean> {
  const { timeZone } = system.calendarStyle();
  let anchor = await repository.anchor(kind);
  // A read from the start is a full listing too, and finds the deletions whose records Health has purged.
  let unseen = anchor === null ? new Map(stored.map(({ id, day }) => [id, day])) : null;
  let oldestDay: string | null = null;
  let hasChanged = false;
  for (;;) {
    const page = await health.readDailyChanges(kind, anchor, PAGE_SIZE);
    if (page === null) {
      [anchor, unseen] = [null, new Map(stored.map(({ id, day }) => [id, day]))];
      continue;
    }
    // An empty page may be denied access, and its anchor would skip all that it hides.
    if (page.samples.length + page.deletedIds.length === 0) break;
    // A reading keeps the day that the phone's time zone gave it at first.
    const readings = page.samples
      .map((sample) => importReading(kind, sample, timeZone))
      .filter((reading) => reading !== null)
      .map((reading) => ({ ...reading, day: unseen?.get(reading.id) ?? reading.day }));
    for (const { id, day } of readings) {
      unseen?.delete(id);
      if (oldestDay === null || day < oldestDay) oldestDay = day;
    }
    await repository.commit(kind, { readings, deletedIds: page.deletedIds, anchor: page.anchor });
    hasChanged = true;
    if (page.anchor === anchor) break;
    anchor = page.anchor;
  }
  const deletedIds = [...(unseen ?? [])].filter(([, day]) => oldestDay !== null && day >= oldestDay).map(([id]) => id);
  if (deletedIds.length > 0) await repository.commit(kind, { deletedIds });
  return hasChanged;
}
