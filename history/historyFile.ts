import { filesOfXml, filesOfZip } from './export/exportFiles';
import { historyOfExport, readExport } from './export/readExport';
import type { HealthExport, OnProgress } from './export/types';
import { MAX_FILE_BYTES, MAX_RECORDING_BYTES, PastLimit } from './limits';
import { parseRecording } from './recording';
import type { History } from './types';

/** What a file held, as plain data that a browser can keep. */
export type HistoryFile = { readonly export: HealthExport } | { readonly recordingJson: string };

export const historyIn = (file: HistoryFile): History =>
  'export' in file ? historyOfExport(file.export) : parseRecording(file.recordingJson);

export interface ChosenFile {
  readonly name: string;
  /** Apart from the blob's own, which Node cuts to 32 bits. */
  readonly sizeBytes: number;
  readonly blob: Blob;
}

const NOUNS = { zip: 'export', xml: 'export', gzip: 'recording', json: 'recording', other: 'file' };
type Format = keyof typeof NOUNS;

const START_BYTES = 4096;
const JSON_START = /^\s*\{/;
const NEITHER = 'it is neither Health’s export (.zip or .xml) nor a recording (.json or .json.gz).';

/** By how it starts, as a name can be wrong. */
async function formatOf(blob: Blob): Promise<Format> {
  const bytes = new Uint8Array(await blob.slice(0, START_BYTES).arrayBuffer());
  if (bytes[0] === 0x1f && bytes[1] === 0x8b) return 'gzip';
  const start = new TextDecoder().decode(bytes);
  if (start.startsWith('PK')) return 'zip';
  if (start.trimStart().startsWith('<')) return 'xml';
  return JSON_START.test(start) ? 'json' : 'other';
}

const tooLargeRecording = (verb: string) => new PastLimit(`it ${verb} over ${MAX_RECORDING_BYTES / 1e6} MB`);

/** Counts as it goes, since the size that a gzip states need not be true. */
async function unpack(blob: Blob): Promise<string> {
  const reader = blob.stream().pipeThrough(new DecompressionStream('gzip')).getReader();
  const next = () =>
    reader.read().catch((cause: unknown) => {
      throw new Error('the gzip is cut short or damaged.', { cause });
    });
  const chunks = [];
  let sizeBytes = 0;
  for (let { value } = await next(); value; { value } = await next()) {
    sizeBytes += value.length;
    if (sizeBytes > MAX_RECORDING_BYTES) {
      await reader.cancel();
      throw tooLargeRecording('unpacks to');
    }
    chunks.push(value);
  }
  const decoder = new TextDecoder();
  const text = chunks.map((chunk) => decoder.decode(chunk, { stream: true })).join('');
  if (!JSON_START.test(text)) throw new Error(NEITHER);
  return text;
}

async function readAs(format: Format, { sizeBytes, blob }: ChosenFile, onProgress: OnProgress): Promise<HistoryFile> {
  if (format === 'other') throw new Error(sizeBytes === 0 ? 'it is empty.' : NEITHER);
  if (format === 'json' || format === 'gzip') {
    if (sizeBytes > MAX_RECORDING_BYTES) throw tooLargeRecording('is');
    return { recordingJson: await (format === 'gzip' ? unpack(blob) : blob.text()) };
  }
  const isZip = format === 'zip';
  if (sizeBytes > MAX_FILE_BYTES)
    throw new Error(
      `it is over ${MAX_FILE_BYTES / 1e9} GB, which is the limit.${isZip ? '' : ' Choose the zip instead.'}`,
    );
  return { export: await readExport(await (isZip ? filesOfZip : filesOfXml)(blob), onProgress) };
}

/** A parser's message quotes the file, which may hold anything. */
const printable = (message: string) => message.replace(/[\p{Cc}\uFFFD]+/gu, ' ');

/** Reads Health's export, as its zip or its XML, or a recording. Rejects with one line that names the cause. */
export async function readHistoryFile(
  chosen: ChosenFile,
  onProgress: OnProgress = () => undefined,
): Promise<{ file: HistoryFile; history: History }> {
  const format = await formatOf(chosen.blob);
  try {
    const file = await readAs(format, chosen, onProgress);
    return { file, history: historyIn(file) };
  } catch (cause) {
    throw new Error(`Cannot read the ${NOUNS[format]} ${chosen.name}: ${printable((cause as Error).message)}`, {
      cause,
    });
  }
}
