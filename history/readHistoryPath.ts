import { openAsBlob, statSync } from 'node:fs';
import { readHistoryFile } from './historyFile';
import type { History } from './types';

/** From a recording or Health's export on disk. */
export async function readHistoryPath(path: string): Promise<History> {
  const stats = statSync(path);
  if (stats.isDirectory()) throw new Error(`${path} is a folder. Name the export’s zip, or its XML.`);
  return (await readHistoryFile({ name: path, sizeBytes: stats.size, blob: await openAsBlob(path) })).history;
}
