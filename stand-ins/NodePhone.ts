import { createStores } from '../createStores';
import type { History } from '../history/types';
import type { Clock } from '../src/interfaces/ports';
import { systemClock } from '../src/modules/calendar/systemClock';
import { dayInZone } from '../src/modules/calendar/timeZones';
import type { KeyValueLibrary } from '../src/modules/settings/settingsStorage';
import type { RootStore } from '../src/stores/RootStore';
import { AppStateStandIn } from './AppStateStandIn';
import { HealthKitStandIn } from './HealthKitStandIn';
import { IapStandIn } from './IapStandIn';
import { SqliteStandIn } from './SqliteStandIn';

/** Everything around the app, for the report, the benchmark and the tests. It outlasts each launch. */
export class NodePhone {
  readonly health: HealthKitStandIn;
  readonly appStore = new IapStandIn();
  readonly sqlite = new SqliteStandIn();
  readonly appState = new AppStateStandIn();
  readonly stored = new Map<string, string>();
  readonly storage: KeyValueLibrary = {
    getItem: async (key) => this.stored.get(key) ?? null,
    setItem: async (key, value) => void this.stored.set(key, value),
  };
  /** The machine's own when null. */
  timeZone: string | null = null;
  measurementSystem: 'metric' | 'us' | 'uk' = 'metric';
  settingsOpened = 0;
  /** They fire only when a test calls them. */
  readonly timers = new Set<() => void>();

  private readonly clock: Clock = {
    nowMs: () => this.nowMs,
    dayOf: (timeMs) => (this.timeZone && dayInZone(timeMs, this.timeZone)) || systemClock.dayOf(timeMs),
    after: (_delayMs, call) => {
      this.timers.add(call);
      return () => void this.timers.delete(call);
    },
  };

  constructor(
    history: History,
    public nowMs: number,
    readonly databaseDirectory?: string,
  ) {
    this.health = new HealthKitStandIn(history, () => this.nowMs);
  }

  /** The app's stores, not yet started. */
  createApp(): RootStore {
    return createStores({
      healthKit: this.health.library,
      iap: this.appStore.library,
      sqlite: this.sqlite.library,
      databaseDirectory: this.databaseDirectory,
      storage: this.storage,
      locale: { measurementSystem: this.measurementSystem },
      clock: this.clock,
      appState: this.appState,
      openSettings: async () => void this.settingsOpened++,
    });
  }
}
