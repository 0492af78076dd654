import config from './app.json';
import type { Language } from './src/interfaces/locale';
import type { Clock } from './src/interfaces/ports';
import { createHealthKitAdapter } from './src/modules/device/health/healthKitAdapter';
import type { HealthKitLibrary } from './src/modules/device/health/healthKitTypes';
import {
  createNotificationsAdapter,
  type NotificationsLibrary,
} from './src/modules/device/notifications/expoNotificationsAdapter';
import { ExpoIapAdapter, type IapLibrary } from './src/modules/device/purchases/expoIapAdapter';
import { createSystemAdapter, type SystemLibraries } from './src/modules/device/system/systemAdapter';
import { systemClock } from './src/modules/device/system/systemClock';
import { conventions, followPhone, type PhoneLocale } from './src/modules/format/conventions';
import { RUNS_DATABASE } from './src/modules/storage/cache/format';
import {
  createCacheFile,
  createBackedUpFile,
  type DatabaseFolder,
  type SqliteLibrary,
} from './src/modules/storage/database/expoSqliteAdapter';
import { ENTRIES_DATABASE } from './src/modules/storage/entries/format';
import { createRememberedRuns } from './src/modules/storage/remembered/rememberedRuns';
import {
  createSettingsStorage,
  unitsOfLocale,
  type KeyValueLibrary,
} from './src/modules/storage/settings/settingsStorage';
import { RootStore } from './src/stores/RootStore';

export interface Libraries extends SystemLibraries {
  readonly healthKit: HealthKitLibrary;
  readonly iap: IapLibrary;
  readonly notifications: NotificationsLibrary;
  readonly sqlite: SqliteLibrary;
  /** For the copy of Health. SQLite's default folder goes into the phone's backups, and this one must not. */
  readonly cacheDirectory?: string;
  readonly databaseFolder: DatabaseFolder;
  readonly storage: KeyValueLibrary;
  readonly locale: Parameters<typeof unitsOfLocale>[0] & SystemLibraries['locale'] & PhoneLocale;
  /** The phone's languages, in the runner's order. */
  readonly languageCodes: readonly (string | null)[];
  /** The text of docs/privacy.md, and its translations. */
  readonly privacyPolicies: Readonly<Record<Language, string>>;
  readonly clock?: Clock;
}

/** The one wiring of libraries to adapters to stores. The phone, the preview, the report and the tests all use it. */
export function createStores(libraries: Libraries): RootStore {
  const { sqlite, cacheDirectory, clock = systemClock } = libraries;
  followPhone(libraries.locale, libraries.languageCodes);
  return new RootStore({
    health: createHealthKitAdapter(libraries.healthKit, clock),
    runsSql: createCacheFile(sqlite, RUNS_DATABASE, cacheDirectory),
    entriesSql: createBackedUpFile(sqlite, ENTRIES_DATABASE, libraries.databaseFolder, clock),
    settings: createSettingsStorage(libraries.storage, unitsOfLocale(libraries.locale)),
    remembered: createRememberedRuns(libraries.storage),
    purchases: new ExpoIapAdapter(libraries.iap, config.expo.extra.unlockProductId),
    notifications: createNotificationsAdapter(libraries.notifications),
    system: createSystemAdapter(libraries, {
      ...config.expo,
      privacyPolicy: libraries.privacyPolicies[conventions().language],
    }),
    clock,
  });
}
