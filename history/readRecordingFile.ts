import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { parseRecording } from './recording';
import type { History } from './types';

export function readRecordingFile(path: string): History {
  try {
    const bytes = readFileSync(path);
    return parseRecording(new TextDecoder().decode(/\.gz$/i.test(path) ? gunzipSync(bytes) : bytes));
  } catch (cause) {
    throw new Error(`Cannot read the recording ${path}: ${(cause as Error).message}`, { cause });
  }
}
