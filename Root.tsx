import * as healthKit from '@kingstinct/react-native-healthkit';
import storage from '@react-native-async-storage/async-storage';
import { Paths } from 'expo-file-system';
import * as iap from 'expo-iap';
import { openSettings } from 'expo-linking';
import { getLocales } from 'expo-localization';
import * as sqlite from 'expo-sqlite';
import { AppState } from 'react-native';
import { createStores } from './createStores';
import { App } from './src/pages/App';

const stores = createStores({
  healthKit,
  iap,
  sqlite,
  // SQLite's default folder goes into iCloud backups; the cache folder does not.
  databaseDirectory: Paths.cache.uri,
  storage,
  locale: getLocales()[0],
  appState: AppState,
  openSettings,
});
void stores.start();

export const Root = () => <App stores={stores} />;
