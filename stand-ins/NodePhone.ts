import { mkdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { mapObjIndexed } from 'ramda';
import { createStores, type Libraries } from '../createStores';
import type { History } from '../history/types';
import type { Clock } from '../src/interfaces/ports';
import { CATALOGUES } from '../src/modules/format/catalogues';
import type { PhoneLocale } from '../src/modules/format/conventions';
import type { KeyValueLibrary } from '../src/modules/storage/settings/settingsStorage';
import type { RootStore } from '../src/stores/RootStore';
import { AppStateStandIn } from './AppStateStandIn';
import { HealthKitStandIn } from './HealthKitStandIn';
import { IapStandIn } from './IapStandIn';
import { NotificationsStandIn } from './NotificationsStandIn';
import { SqliteStandIn } from './SqliteStandIn';

const PRIVACY_POLICIES = mapObjIndexed(
  (_, language) =>
    readFileSync(join(__dirname, language === 'en' ? '../docs/privacy.md' : `../docs/privacy.${language}.md`), 'utf8'),
  CATALOGUES,
);

/** Everything around the app, for the report, the benchmark and the tests. It outlasts each launch. */
export class NodePhone {
  readonly health: HealthKitStandIn;
  readonly appStore = new IapStandIn();
  readonly sqlite: SqliteStandIn;
  readonly appState = new AppStateStandIn();
  readonly notifications = new NotificationsStandIn(() => this.appState.currentState === 'active');
  readonly stored = new Map<string, string>();
  readonly storage: KeyValueLibrary = {
    getItem: async (key) => this.stored.get(key) ?? null,
    setItem: async (key, value) => void this.stored.set(key, value),
  };
  /** The machine's own when null. */
  timeZone: string | null = null;
  measurementSystem: 'metric' | 'us' | 'uk' = 'metric';
  locale: PhoneLocale = {};
  languageCodes = ['en'];
  /** As expo-localization gives it: Sunday is 1. */
  readonly calendar = { firstWeekday: 2, uses24hourClock: true };
  settingsOpened = 0;
  ticks = 0;
  private readonly timers = new Set<{ atMs: number; call: () => void }>();

  readonly clock: Clock = {
    nowMs: () => this.nowMs,
    nextTurn: () => new Promise((resolve) => setImmediate(resolve)),
    after: (delayMs, call) => {
      const timer = { atMs: this.nowMs + delayMs, call };
      this.timers.add(timer);
      return () => void this.timers.delete(timer);
    },
  };

  /** Without a directory the databases are in memory. With one, it is the cache folder, and holds the backed-up one. */
  constructor(
    history: History,
    public nowMs: number,
    readonly databaseDirectory?: string,
  ) {
    this.health = new HealthKitStandIn(history, () => this.nowMs);
    const backedUp = databaseDirectory && join(databaseDirectory, 'backed-up');
    if (backedUp) mkdirSync(backedUp, { recursive: true });
    this.sqlite = new SqliteStandIn(backedUp);
  }

  /** Timers fire only here. */
  letTimePass(durationMs: number): void {
    this.nowMs += durationMs;
    for (const timer of [...this.timers]) if (timer.atMs <= this.nowMs && this.timers.delete(timer)) timer.call();
  }

  /** The app's stores, not yet started. */
  createApp(replaced: Partial<Libraries> = {}): RootStore {
    return createStores({
      healthKit: this.health.library,
      iap: this.appStore.library,
      notifications: this.notifications.library,
      sqlite: this.sqlite.library,
      cacheDirectory: this.databaseDirectory,
      databaseFolder: this.sqlite.folder,
      storage: this.storage,
      locale: { ...this.locale, measurementSystem: this.measurementSystem },
      getCalendars: () => [{ ...this.calendar, timeZone: this.timeZone }],
      clock: this.clock,
      appState: this.appState,
      openSettings: async () => void this.settingsOpened++,
      selectionAsync: async () => void this.ticks++,
      languageCodes: this.languageCodes,
      privacyPolicies: PRIVACY_POLICIES,
      ...replaced,
    });
  }
}
