import { parseRecording } from '../history/recording';
import type { History } from '../history/types';

// The browser's cache holds the file across reloads. It is too large for localStorage.
const CACHE = 'preview';
const ENTRY = '/recording';

async function parse(file: Blob, name: string): Promise<History> {
  try {
    const bytes = /\.gz$/i.test(name) ? file.stream().pipeThrough(new DecompressionStream('gzip')) : file;
    return parseRecording(await new Response(bytes).text());
  } catch (cause) {
    throw new Error(`Cannot read the recording ${name}: ${(cause as Error).message}`, { cause });
  }
}

/** Rejects for a malformed file, and then keeps the one before. */
export async function keepRecording(file: File): Promise<void> {
  await parse(file, file.name);
  await (await caches.open(CACHE)).put(ENTRY, new Response(file));
}

export async function keptRecording(name: string): Promise<History> {
  const response = await (await caches.open(CACHE)).match(ENTRY);
  return parse((await response?.blob()) ?? new Blob(), name);
}
