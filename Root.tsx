import * as healthKit from '@kingstinct/react-native-healthkit';
import storage from '@react-native-async-storage/async-storage';
import { File, Paths } from 'expo-file-system';
import * as iap from 'expo-iap';
import { openSettings } from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import * as notifications from 'expo-notifications';
import * as sqlite from 'expo-sqlite';
import { AppState } from 'react-native';
import { createStores } from './createStores';
import { App } from './src/pages/App';

const stores = createStores({
  healthKit,
  iap,
  notifications,
  sqlite,
  cacheDirectory: Paths.cache.uri,
  // expo-sqlite's default folder.
  renameDatabase: async (name, newName) => new File(Paths.document, 'SQLite', name).rename(newName),
  storage,
  locale: getLocales()[0],
  appState: AppState,
  openSettings,
  getCalendars,
});
void stores.start();

export const Root = () => <App stores={stores} />;
