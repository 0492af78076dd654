import type { Ports } from '../../interfaces/ports';
import type { Cache } from '../../modules/storage/cache/openCache';
import { CalendarStore } from '../CalendarStore';
import { DailyStore } from '../DailyStore';
import { EntriesStore } from '../EntriesStore';
import { NotificationsStore } from '../NotificationsStore';
import { RaceStore } from '../RaceStore';
import { RoutesStore } from '../RoutesStore';
import { RunsStore } from '../RunsStore';
import { SummaryStore } from '../SummaryStore';
import { SyncStore } from '../SyncStore';

/** What the pipeline works with. */
export interface PipelineParts {
  readonly ports: Pick<Ports, 'health' | 'clock' | 'system' | 'remembered'>;
  readonly cache: Cache;
  readonly calendar: CalendarStore;
  readonly entries: EntriesStore;
  readonly runs: RunsStore;
  readonly sync: SyncStore;
  readonly summaries: SummaryStore;
  readonly daily: DailyStore;
  readonly routes: RoutesStore;
  readonly race: RaceStore;
  readonly notifications: NotificationsStore;
}
