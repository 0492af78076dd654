import type { ObjectTypeIdentifier } from '@kingstinct/react-native-healthkit/types';
import storage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { createStores } from '../createStores';
import { FAVOURITES, generateHistory } from '../history/generatedHistory';
import { generateRun } from '../history/generatedRun';
import { lastRunOf } from '../history/lastRun';
import { describeSkipped } from '../history/skipped';
import type { History } from '../history/types';
import { privacyPolicies } from '../privacyPolicies';
import type { Clock } from '../src/interfaces/ports';
import { nextNumber } from '../src/modules/basics/maths/nextNumber';
import { READ_TYPES } from '../src/modules/device/health/healthKitTypes';
import { systemClock } from '../src/modules/device/system/systemClock';
import { RUNS_DATABASE } from '../src/modules/storage/cache/format';
import { ENTRIES_DATABASE } from '../src/modules/storage/entries/format';
import { REMEMBERED_KEY } from '../src/modules/storage/remembered/rememberedRuns';
import { SETTINGS_KEY, UNLOCKED_KEY } from '../src/modules/storage/settings/settingsStorage';
import type { RootStore } from '../src/stores/RootStore';
import { AppStateStandIn } from '../stand-ins/AppStateStandIn';
import { HealthKitStandIn } from '../stand-ins/HealthKitStandIn';
import { IapStandIn } from '../stand-ins/IapStandIn';
import { NotificationsStandIn } from '../stand-ins/NotificationsStandIn';
import { forgetFile, keptHistory } from './keptFile';
import {
  loadState,
  newState,
  saveState,
  type AddedRun,
  type HealthEdit,
  type SavedState,
  type World,
} from './savedState';
import { webSqlite } from './webSqlite';

/** A browser tells its region, but not its measurement system. */
const MILE_REGIONS = ['US', 'GB', 'LR', 'MM'];

/** expo-localization's web side gives neither the first weekday nor the clock. */
function browserCalendar(otherZone?: string | null) {
  const { hour12, timeZone } = new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' }).resolvedOptions();
  const locale = new Intl.Locale(navigator.language) as { getWeekInfo?: () => { firstDay: number } };
  // Intl counts from Monday as 1, and the library from Sunday.
  const firstWeekday = ((locale.getWeekInfo?.().firstDay ?? 1) % 7) + 1;
  return { firstWeekday, uses24hourClock: !hour12, timeZone: otherZone ?? timeZone };
}

const NOTES = [
  'Rain from the start, and heavy legs until the bridge.',
  'Easy with the club, and a café afterwards.',
  'Windy on the way out. Felt strong on the way back.',
];

async function historyOf({ history, createdMs, seed }: SavedState): Promise<History> {
  if (typeof history === 'string') return keptHistory(history);
  await forgetFile();
  return generateHistory({
    runs: history,
    endMs: createdMs,
    seed,
    utcOffsetMs: -new Date().getTimezoneOffset() * 60_000,
  });
}

/** The phone that the preview plays. SQLite and async-storage are the real libraries' web builds. */
export class BrowserPhone {
  readonly stores: RootStore;
  readonly notifications: NotificationsStandIn;
  /** What could not be read of the loaded file. */
  readonly skipped: string | null;
  private readonly clock: Clock;
  private readonly health: HealthKitStandIn;
  private readonly appStore = new IapStandIn();
  private readonly appState = new AppStateStandIn();

  static async launch(): Promise<BrowserPhone> {
    const state = loadState();
    const history = await historyOf(state);
    // Fails here, with a message, when another tab holds the database.
    const lost = { nothing: [], cache: [RUNS_DATABASE], everything: [RUNS_DATABASE, ENTRIES_DATABASE] }[state.loses];
    for (const name of new Set([RUNS_DATABASE, ...lost]))
      await (await webSqlite.openDatabaseAsync(name, undefined)).closeAsync();
    for (const name of lost) await webSqlite.deleteDatabaseAsync(name);
    if (state.loses === 'everything') await storage.multiRemove([SETTINGS_KEY, UNLOCKED_KEY, REMEMBERED_KEY]);
    const phone = new BrowserPhone({ ...state, loses: 'nothing' }, history);
    // For trying things from the browser's console.
    Object.assign(window, { phone });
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
    this.skipped = describeSkipped(history);
    const lastRun = state.isAsOfLastRun ? lastRunOf(history, Date.now()) : null;
    const behindMs = lastRun ? Date.now() - lastRun.end : 0;
    this.clock = { ...systemClock, nowMs: () => Date.now() - behindMs };
    this.health = new HealthKitStandIn(history, this.clock.nowMs);
    this.health.askedTypes = new Set(state.askedTypes as ObjectTypeIdentifier[]);
    this.appStore.account = state.account;
    this.notifications = new NotificationsStandIn(() => this.appState.currentState === 'active');
    this.notifications.permission = state.notifyPermission;
    if (state.launchTap) this.notifications.tap(state.launchTap);
    state.launchTap = null;
    state.edits.forEach((edit, index) => this.apply(edit, index));
    this.set({});
    saveState(state);
    onpagehide = () =>
      saveState({
        ...this.state,
        askedTypes: [...this.health.askedTypes],
        notifyPermission: this.notifications.permission,
      });

    this.stores = createStores({
      healthKit: this.health.library,
      iap: this.appStore.library,
      notifications: this.notifications.library,
      sqlite: webSqlite,
      // A browser's SQLite has no files to rename.
      databaseFolder: { list: async () => [], rename: (name) => webSqlite.deleteDatabaseAsync(name) },
      storage,
      locale: {
        ...getLocales()[0],
        measurementSystem: MILE_REGIONS.includes(getLocales()[0].regionCode ?? '') ? 'us' : 'metric',
      },
      getCalendars: () => [browserCalendar(lastRun?.timeZone)],
      languageCodes: getLocales().map(({ languageCode }) => languageCode),
      privacyPolicies,
      clock: this.clock,
      appState: this.appState,
      // In a browser the library would vibrate.
      selectionAsync: async () => undefined,
      openSettings: async () => alert('On an iPhone, the system settings open here.'),
    });
  }

  set(change: Partial<World>): void {
    const { denied, deniedDetail, locked, hangs, storeAnswer, notifyAnswer } = Object.assign(this.state, change);
    this.health.denied = new Set(denied ? ['workouts'] : deniedDetail ? ['distance', 'route'] : []);
    this.health.locked = locked;
    this.health.beforeQuery = hangs ? () => new Promise(() => undefined) : null;
    this.appStore.answer = storeAnswer;
    this.notifications.answer = notifyAnswer;
  }

  addRun(run: Omit<AddedRun, 'addedAtMs'>): void {
    this.edit({ ...run, addedAtMs: this.clock.nowMs() });
  }

  /** While the app is closed, it learns of the deletion only when it next opens. */
  deleteNewestRun(whileClosed = false): void {
    const newest = this.stores.runs.visible.at(0);
    if (!newest) return;
    if (!whileClosed) return this.edit({ deletedUuid: newest.id });
    this.state.edits.push({ deletedUuid: newest.id });
    location.reload();
  }

  /** As for someone who answered the prompt of 0.1.0. */
  forgetDailyPrompt(): void {
    for (const type of READ_TYPES.daily) this.health.askedTypes.delete(type);
  }

  /** For trying the search on a long log. Runs that have a name or note keep it. */
  async writeNotes(): Promise<void> {
    const { recordings, runs, entries, labels } = this.stores;
    await entries.save(() => {
      const firstId = nextNumber(entries.labels.map(({ id }) => id));
      const bare = runs.visible.filter((run, index) => index % 2 === 0 && !labels.of(run));
      return {
        labels: bare.map((_, index) => ({
          id: firstId + index,
          name: '',
          note: `${NOTES[index % NOTES.length]} Note ${index + 1}.`,
        })),
        runEntries: bare.flatMap((run, index) => recordings.entriesFor('label', run, firstId + index)),
      };
    });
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

  reopen(change: Partial<Pick<SavedState, 'loses' | 'launchTap' | 'isAsOfLastRun'>> = {}): void {
    Object.assign(this.state, change);
    location.reload();
  }

  reinstall(): void {
    this.health.promptAnswered = false;
    this.notifications.permission = 'not determined';
    this.state.account.isKnownToPhone = false;
    this.reopen({ loses: 'everything' });
  }

  private edit(edit: HealthEdit): void {
    this.apply(edit, this.state.edits.push(edit) - 1);
  }

  private apply(edit: HealthEdit, index: number): void {
    if ('deletedUuid' in edit) return this.health.delete(edit.deletedUuid);
    const { addedAtMs, distanceM, durationSec, favourite } = edit;
    // After every other workout, so that it is no duplicate of one.
    const startMs = this.health.workouts.reduce((latest, { end }) => Math.max(latest, end || 0), addedAtMs);
    const ground = favourite === null ? 1000 + index : FAVOURITES[favourite].ground;
    this.health.add(generateRun({ serial: index, startMs, distanceM, durationSec, heartRate: 150, ground }));
  }
}
