import type { AppStoreAccount, StoreAnswer } from '../stand-ins/IapStandIn';
import type { PermissionState, ShownNotification } from '../stand-ins/NotificationsStandIn';

export interface AddedRun {
  readonly addedAtMs: number;
  readonly distanceM: number;
  readonly durationSec: number;
  /** Which of the generated history's favourites it follows. Null is new ground. */
  readonly favourite: number | null;
}

export type HealthEdit = AddedRun | { readonly deletedUuid: string };

/** What the controls set. */
export interface World {
  denied: boolean;
  /** Distance samples and routes are not allowed. */
  deniedDetail: boolean;
  locked: boolean;
  /** Health's queries never answer. */
  hangs: boolean;
  storeAnswer: StoreAnswer;
  notifyAnswer: PermissionState;
}

/** All that the simulated phone remembers, so that reloading the page is reopening the app. */
export interface SavedState extends World {
  /** How many runs to generate, or the name of the loaded file. */
  history: number | string;
  /** The phone's clock is set back to the end of that file's last run, and to that run's time zone. */
  isAsOfLastRun: boolean;
  seed: number;
  /** When the generated history ends. */
  createdMs: number;
  edits: HealthEdit[];
  askedTypes: string[];
  notifyPermission: PermissionState;
  /** The notification whose tap launches the app. */
  launchTap: ShownNotification | null;
  account: AppStoreAccount;
  /** What the next launch starts without. */
  loses: 'nothing' | 'cache' | 'everything';
}

const KEY = 'preview-3';
export const DEFAULT_RUNS = 143;
const MAX_RUNS = 20_000;

export const newState = (history: SavedState['history'], seed = 1): SavedState => ({
  history,
  isAsOfLastRun: false,
  seed,
  createdMs: Date.now(),
  edits: [],
  askedTypes: [],
  denied: false,
  deniedDetail: false,
  locked: false,
  hangs: false,
  storeAnswer: 'success',
  notifyAnswer: 'allowed',
  notifyPermission: 'not determined',
  launchTap: null,
  account: { purchases: [], unfinishedIds: [], isKnownToPhone: true },
  loses: 'everything',
});

export const saveState = (state: SavedState): void => localStorage.setItem(KEY, JSON.stringify(state));

function wholeParameter(name: string, most: number): number | null {
  const text = new URLSearchParams(location.search).get(name)?.trim() ?? null;
  if (text !== null && !(/^\d+$/.test(text) && Number(text) <= most)) {
    throw new Error(`?${name}= takes a whole number from 0 to ${most}, not "${text}".`);
  }
  return text === null ? null : Number(text);
}

/** `?runs=N&seed=N` asks for another generated history. One from an earlier day is made anew, so that it ends today. */
export function loadState(): SavedState {
  const saved = JSON.parse(localStorage.getItem(KEY) ?? 'null') as SavedState | null;
  const history = wholeParameter('runs', MAX_RUNS) ?? saved?.history ?? DEFAULT_RUNS;
  const seed = wholeParameter('seed', 1000) ?? saved?.seed;
  const isCurrent =
    typeof history === 'string' || new Date(saved?.createdMs ?? 0).toDateString() === new Date().toDateString();
  return saved?.history === history && saved.seed === seed && isCurrent ? saved : newState(history, seed);
}
