import type { AppStoreAccount, StoreAnswer } from '../stand-ins/IapStandIn';

export type HealthEdit = { readonly addedAtMs: number } | { readonly deletedUuid: string };

/** All that the simulated phone remembers, so that reloading the page is reopening the app. */
export interface SavedState {
  /** How many runs to generate, or the name of the loaded recording. */
  history: number | string;
  /** When the generated history ends. */
  createdMs: number;
  edits: HealthEdit[];
  promptAnswered: boolean;
  denied: boolean;
  locked: boolean;
  storeAnswer: StoreAnswer;
  account: AppStoreAccount;
  /** The next launch starts without a database and settings. */
  isNewInstall: boolean;
}

const KEY = 'preview';
const DEFAULT_RUNS = 143;
const MAX_RUNS = 20_000;

export const newState = (history: SavedState['history']): SavedState => ({
  history,
  createdMs: Date.now(),
  edits: [],
  promptAnswered: false,
  denied: false,
  locked: false,
  storeAnswer: 'success',
  account: { purchases: [], unfinishedIds: [], isKnownToPhone: true },
  isNewInstall: true,
});

export const saveState = (state: SavedState): void => localStorage.setItem(KEY, JSON.stringify(state));

/** `?runs=N` asks for another generated history. One from an earlier day is made anew, so that it ends today. */
export function loadState(): SavedState {
  const saved = JSON.parse(localStorage.getItem(KEY) ?? 'null') as SavedState | null;
  const runs = new URLSearchParams(location.search).get('runs')?.trim() ?? null;
  if (runs !== null && !(/^\d+$/.test(runs) && Number(runs) <= MAX_RUNS)) {
    throw new Error(`?runs= takes a whole number from 0 to ${MAX_RUNS}, not "${runs}".`);
  }
  const history = runs === null ? (saved?.history ?? DEFAULT_RUNS) : Number(runs);
  const isCurrent =
    typeof history === 'string' || new Date(saved?.createdMs ?? 0).toDateString() === new Date().toDateString();
  return saved?.history === history && isCurrent ? saved : newState(history);
}
