import { filesOfXml, filesOfZip } from './export/exportFiles';
import { historyOfExport, readExport } from './export/readExport';
import type { HealthExport, OnProgress } from './export/types';
import { parseRecording } from './recording';
import type { History } from './types';

/** A zip of this size holds far more than anyone's Health. */
const MAX_FILE_BYTES = 4e9;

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

async function readRecording({ name, blob }: ChosenFile): Promise<string> {
  const bytes = /\.gz$/i.test(name) ? blob.stream().pipeThrough(new DecompressionStream('gzip')) : blob;
  return new Response(bytes).text();
}

/** Reads Health's export, as its zip or its XML, or else a recording. Rejects with one line that names the cause. */
export async function readHistoryFile(
  chosen: ChosenFile,
  onProgress: OnProgress = () => undefined,
): Promise<{ file: HistoryFile; history: History }> {
  const { name, sizeBytes, blob } = chosen;
  const start = await blob.slice(0, 100).text();
  const isZip = start.startsWith('PK') || /\.zip$/i.test(name);
  const isExport = isZip || start.trimStart().startsWith('<') || /\.xml$/i.test(name);
  try {
    if (sizeBytes > MAX_FILE_BYTES)
      throw new Error(
        `it is over ${MAX_FILE_BYTES / 1e9} GB, which is the limit.${isZip ? '' : ' Choose the zip instead.'}`,
      );
    const file = isExport
      ? { export: await readExport(await (isZip ? filesOfZip : filesOfXml)(blob), onProgress) }
      : { recordingJson: await readRecording(chosen) };
    return { file, history: historyIn(file) };
  } catch (cause) {
    throw new Error(`Cannot read the ${isExport ? 'export' : 'recording'} ${name}: ${(cause as Error).message}`, {
      cause,
    });
  }
}
