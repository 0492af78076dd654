import * as healthKit from '@kingstinct/react-native-healthkit';
import storage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';
import { selectionAsync } from 'expo-haptics';
import * as iap from 'expo-iap';
import { openSettings } from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import * as notifications from 'expo-notifications';
import * as sqlite from 'expo-sqlite';
import { AppState } from 'react-native';
import { createStores } from './createStores';
import { privacyPolicies } from './privacyPolicies';
import { App } from './src/pages/App';

/** expo-sqlite's default folder, which it makes when it first opens a file there. */
const sqliteFolder = new Directory(Paths.document, 'SQLite');

const stores = createStores({
  healthKit,
  iap,
  notifications,
  sqlite,
  cacheDirectory: Paths.cache.uri,
  databaseFolder: {
    list: async () => sqliteFolder.list().map(({ name }) => name),
    rename: async (name, newName) => new File(sqliteFolder, name).rename(newName),
  },
  storage,
  locale: getLocales()[0],
  appState: AppState,
  openSettings,
  selectionAsync,
  getCalendars,
  languageCodes: getLocales().map(({ languageCode }) => languageCode),
  privacyPolicies,
});
void stores.start();

export const Root = () => <App stores={stores} />;
