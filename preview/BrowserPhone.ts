import storage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { createStores } from '../createStores';
import { generateHistory } from '../history/generatedHistory';
import { generateRun } from '../history/generatedRun';
import type { History } from '../history/types';
import { DATABASE_NAME } from '../src/modules/database/expoSqliteAdapter';
import { SETTINGS_KEY, UNLOCKED_KEY } from '../src/modules/settings/settingsStorage';
import type { RootStore } from '../src/stores/RootStore';
import { AppStateStandIn } from '../stand-ins/AppStateStandIn';
import { HealthKitStandIn } from '../stand-ins/HealthKitStandIn';
import { IapStandIn } from '../stand-ins/IapStandIn';
import { keptRecording } from './recordingFile';
import { loadState, newState, saveState, type HealthEdit, type SavedState } from './savedState';
import { webSqlite } from './webSqlite';

/** A browser tells its region, but not its measurement system. */
const MILE_REGIONS = ['US', 'GB', 'LR', 'MM'];

/** The phone that the preview plays. SQLite and async-storage are the real libraries' web builds. */
export class BrowserPhone {
  readonly stores: RootStore;
  private readonly health: HealthKitStandIn;
  private readonly appStore = new IapStandIn();
  private readonly appState = new AppStateStandIn();

  static async launch(): Promise<BrowserPhone> {
    const state = loadState();
    const { history, createdMs } = state;
    const contents =
      typeof history === 'string' ? await keptRecording(history) : generateHistory({ runs: history, endMs: createdMs });
    // Fails here, with a message, when another tab holds the database.
    await (await webSqlite.openDatabaseAsync(DATABASE_NAME, undefined)).closeAsync();
    if (state.isNewInstall) {
      await Promise.all([
        webSqlite.deleteDatabaseAsync(DATABASE_NAME),
        storage.multiRemove([SETTINGS_KEY, UNLOCKED_KEY]),
      ]);
    }
    const phone = new BrowserPhone({ ...state, isNewInstall: false }, contents);
    void phone.stores.start();
    return phone;
  }

  /** Starts over, with a new phone. */
  static switchTo(history: SavedState['history']): void {
    onpagehide = null;
    saveState(newState(history));
    location.replace(location.pathname);
  }

  private constructor(
    readonly state: SavedState,
    history: History,
  ) {
    this.health = new HealthKitStandIn(history, Date.now);
    this.health.promptAnswered = state.promptAnswered;
    this.appStore.account = state.account;
    state.edits.forEach((edit, index) => this.apply(edit, index));
    this.set({});
    saveState(state);
    onpagehide = () => saveState({ ...this.state, promptAnswered: this.health.promptAnswered });

    this.stores = createStores({
      healthKit: this.health.library,
      iap: this.appStore.library,
      sqlite: webSqlite,
      storage,
      locale: { measurementSystem: MILE_REGIONS.includes(getLocales()[0].regionCode ?? '') ? 'us' : 'metric' },
      appState: this.appState,
      openSettings: async () => alert('On an iPhone, the system settings open here.'),
    });
  }

  set(change: Partial<Pick<SavedState, 'denied' | 'locked' | 'storeAnswer'>>): void {
    const { denied, locked, storeAnswer } = Object.assign(this.state, change);
    this.health.denied = new Set(denied ? ['workouts'] : []);
    this.health.locked = locked;
    this.appStore.answer = storeAnswer;
  }

  addRun(): void {
    this.edit({ addedAtMs: Date.now() });
  }

  deleteNewestRun(): void {
    const newest = this.stores.runs.counted.at(0);
    if (newest) this.edit({ deletedUuid: newest.id });
  }

  approvePurchase(): void {
    this.appStore.pay();
  }

  refund(): void {
    this.appStore.refund();
  }

  returnToApp(): void {
    this.appState.change('background');
    this.appState.change('active');
  }

  reinstall(): void {
    this.health.promptAnswered = false;
    this.state.account.isKnownToPhone = false;
    this.state.isNewInstall = true;
    location.reload();
  }

  private edit(edit: HealthEdit): void {
    this.apply(edit, this.state.edits.push(edit) - 1);
  }

  private apply(edit: HealthEdit, index: number): void {
    if ('deletedUuid' in edit) return this.health.delete(edit.deletedUuid);
    // After every other workout, so that it is no duplicate of one.
    const startMs = this.health.workouts.reduce((latest, { end }) => Math.max(latest, end || 0), edit.addedAtMs);
    this.health.add(generateRun({ serial: index, startMs, distanceM: 5000, durationSec: 1500, heartRate: 150 }));
  }
}
