import type { Ports } from '../../interfaces/ports';
import type { Cache } from '../../modules/storage/cache/openCache';
import { EntriesStore } from '../entries/EntriesStore';
import { RaceStore } from '../entries/RaceStore';
import { RoutesStore } from '../entries/RoutesStore';
import { DailyStore } from '../history/DailyStore';
import type { RecordingsStore } from '../history/RecordingsStore';
import { RunsStore } from '../history/RunsStore';
import { SummaryStore } from '../history/SummaryStore';
import { SyncStore } from '../history/SyncStore';
import { CalendarStore } from '../phone/CalendarStore';
import { NotificationsStore } from '../phone/NotificationsStore';
import type { UnlockStore } from '../phone/UnlockStore';

/** What the pipeline works with. */
export interface PipelineParts {
  readonly ports: Pick<Ports, 'health' | 'clock' | 'system' | 'remembered'>;
  readonly cache: Cache;
  readonly calendar: CalendarStore;
  readonly entries: EntriesStore;
  readonly unlock: UnlockStore;
  readonly recordings: RecordingsStore;
  readonly runs: RunsStore;
  readonly sync: SyncStore;
  readonly summaries: SummaryStore;
  readonly daily: DailyStore;
  readonly routes: RoutesStore;
  readonly race: RaceStore;
  readonly notifications: NotificationsStore;
}
