import { del, get, set } from 'idb-keyval';
import { historyIn, readHistoryFile, type HistoryFile } from '../history/historyFile';
import type { History } from '../history/types';

// The browser's own database holds it across reloads. Of an export that is only the runs and the daily figures.
const KEY = 'history';
/** How long reading goes on before the page gets a turn. */
const STRETCH_MS = 30;

/** Rejects for a file that cannot be read, and then keeps the one before. */
export async function keepFile(chosen: File, onProgress: (share: number) => void): Promise<void> {
  let lastTurnMs = performance.now();
  const { file } = await readHistoryFile({ name: chosen.name, sizeBytes: chosen.size, blob: chosen }, async (share) => {
    // The timers of a hidden page are slowed down, and it has nothing to paint.
    if (document.hidden || performance.now() - lastTurnMs < STRETCH_MS) return;
    onProgress(share);
    await new Promise((resolve) => setTimeout(resolve));
    lastTurnMs = performance.now();
  });
  await set(KEY, file);
}

export async function keptHistory(name: string): Promise<History> {
  const file = await get<HistoryFile>(KEY);
  if (!file) throw new Error(`This browser no longer holds ${name}. Choose it again.`);
  return historyIn(file);
}

export const forgetFile = (): Promise<void> => del(KEY);
