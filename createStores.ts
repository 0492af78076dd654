import config from './app.json';
import type { Clock } from './src/interfaces/ports';
import { systemClock } from './src/modules/calendar/systemClock';
import { createExpoSqliteAdapter, type SqliteLibrary } from './src/modules/database/expoSqliteAdapter';
import { createHealthKitAdapter } from './src/modules/health/healthKitAdapter';
import type { HealthKitLibrary } from './src/modules/health/healthKitTypes';
import { ExpoIapAdapter, type IapLibrary } from './src/modules/purchases/expoIapAdapter';
import { createSettingsStorage, unitsOfLocale, type KeyValueLibrary } from './src/modules/settings/settingsStorage';
import { createSystemAdapter, type SystemLibraries } from './src/modules/system/systemAdapter';
import { RootStore } from './src/stores/RootStore';

export interface Libraries extends SystemLibraries {
  readonly healthKit: HealthKitLibrary;
  readonly iap: IapLibrary;
  readonly sqlite: SqliteLibrary;
  readonly databaseDirectory?: string;
  readonly storage: KeyValueLibrary;
  readonly locale: Parameters<typeof unitsOfLocale>[0];
  readonly clock?: Clock;
}

/** The one wiring of libraries to adapters to stores. The phone, the preview, the report and the tests all use it. */
export const createStores = (libraries: Libraries): RootStore =>
  new RootStore({
    health: createHealthKitAdapter(libraries.healthKit),
    sql: createExpoSqliteAdapter(libraries.sqlite, libraries.databaseDirectory),
    settings: createSettingsStorage(libraries.storage, unitsOfLocale(libraries.locale)),
    purchases: new ExpoIapAdapter(libraries.iap, config.expo.extra.unlockProductId),
    system: createSystemAdapter(libraries, config.expo),
    clock: libraries.clock ?? systemClock,
  });
