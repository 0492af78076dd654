import { BlobReader, ZipReader, type FileEntry } from '@zip.js/zip.js';
import { sortBy, sum } from 'ramda';
import { MAX_UNPACKED_EXPORT_BYTES, PastLimit } from '../limits';
import type { ByteSource } from './types';
import { hasRoot } from './xml';

const SLICE_BYTES = 2 ** 18;
/** An export has two XML files. */
const MOST_XML_FILES = 10;

export interface ExportFiles {
  readonly data: ByteSource;
  /** By the last part of its path. Undefined where it is missing. */
  routeFile(path: string): ByteSource | undefined;
}

const damagedZip = (cause: unknown) =>
  new Error('the zip is cut short or damaged. Export it again, and let the copy finish.', { cause });
const baseName = (path: string) => path.slice(path.search(/[^/\\]*$/));

const sourceOfBlob = (blob: Blob): ByteSource => ({
  sizeBytes: blob.size,
  async *chunks() {
    for (let at = 0; at < blob.size; at += SLICE_BYTES)
      yield new Uint8Array(await blob.slice(at, at + SLICE_BYTES).arrayBuffer());
  },
});

const sourceOfEntry = (entry: FileEntry): ByteSource => ({
  sizeBytes: entry.uncompressedSize,
  async *chunks() {
    const { readable, writable } = new TransformStream<Uint8Array, Uint8Array>();
    const reader = readable.getReader();
    const stop = () => reader.cancel().catch(() => undefined);
    // A failure stops the reader, so that it never waits for more.
    const failure = entry.getData(writable, { checkCrc32: true, useWebWorkers: false }).then(
      () => null,
      (cause: unknown) => stop().then(() => damagedZip(cause)),
    );
    const next = () => reader.read().catch(() => ({ value: undefined }));
    try {
      for (let { value } = await next(); value; { value } = await next()) yield value;
      const error = await failure;
      if (error) throw error;
    } finally {
      await stop();
    }
  },
});

export async function filesOfXml(blob: Blob): Promise<ExportFiles> {
  const data = sourceOfBlob(blob);
  if (await hasRoot(data.chunks(), 'HealthData')) return { data, routeFile: () => undefined };
  throw new Error('it is no Health export, as its XML has no HealthData. Choose export.zip or export.xml.');
}

/** Nothing is unpacked to disk, so no name is unsafe. The data's name and folder follow the phone's language, so it is found by its root. */
export async function filesOfZip(blob: Blob): Promise<ExportFiles> {
  const entries = await new ZipReader(new BlobReader(blob), { filenameValidation: 'tolerant' })
    .getEntries()
    .catch((cause: unknown) => {
      throw damagedZip(cause);
    });
  const files = entries.filter((entry) => !entry.directory);
  if (sum(files.map(({ uncompressedSize }) => uncompressedSize)) > MAX_UNPACKED_EXPORT_BYTES)
    throw new PastLimit(`it unpacks to over ${MAX_UNPACKED_EXPORT_BYTES / 1e9} GB`);
  if (files.some(({ encrypted }) => encrypted)) throw new Error('the zip has a password. Choose it as Health made it.');

  const byName = new Map(files.map((entry) => [baseName(entry.filename), sourceOfEntry(entry)]));
  const xmlFiles = files.filter(({ filename }) => /(?<!_cda)\.xml$/i.test(filename)).map(sourceOfEntry);
  for (const data of sortBy(({ sizeBytes }) => -sizeBytes, xmlFiles).slice(0, MOST_XML_FILES)) {
    if (await hasRoot(data.chunks(), 'HealthData')) return { data, routeFile: (path) => byName.get(baseName(path)) };
  }
  throw new Error('this zip is no Health export, as no XML file in it has HealthData.');
}
