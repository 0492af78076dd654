import { checkTrackPoints, PastLimit } from '../limits';
import type { Skipped } from '../types';
import type { ByteSource, PackedRows } from './types';
import { numberOf } from './values';
import { readXml } from './xml';

/** Points without an accuracy are taken as sound. */
const NO_ACCURACY_M = 0;
const FIELDS = new Set(['time', 'ele', 'hAcc', 'vAcc']);

interface RoutePiece {
  /** As `ExportedRun` holds them. */
  readonly points: PackedRows;
  readonly skippedValues: number;
}

/** `onPoint` hears of each point, read or not. One without a time or a place is skipped. */
async function readGpx(chunks: AsyncIterable<Uint8Array>, onPoint: () => void): Promise<RoutePiece> {
  const points: PackedRows = [];
  let skippedValues = 0;
  let fields: Record<string, string | undefined> = {};
  let text = '';

  function optional(name: string, absent: number): number {
    const written = fields[name]?.trim();
    if (!written) return absent;
    const value = Number(written);
    if (Number.isFinite(value)) return value;
    skippedValues++;
    return absent;
  }

  await readXml(chunks, 'gpx', 'gpx', {
    open(name, { lat, lon }) {
      if (name === 'trkpt') fields = { lat, lon };
      text = '';
    },
    text: (part) => void (text += part),
    close(name) {
      if (FIELDS.has(name)) fields[name] = text;
      if (name !== 'trkpt') return;
      onPoint();
      const { time = '', lat, lon } = fields;
      const [timeMs, latitude, longitude] = [Date.parse(time.trim()), numberOf(lat), numberOf(lon)];
      if (!Number.isFinite(timeMs + latitude + longitude)) return void skippedValues++;
      const [accuracyM, verticalM] = [optional('hAcc', NO_ACCURACY_M), optional('vAcc', NO_ACCURACY_M)];
      points.push(timeMs, latitude, longitude, optional('ele', NaN), accuracyM, verticalM);
    },
  });
  return { points, skippedValues };
}

/** Joins a run's route files. One that is missing or damaged costs only itself. */
export async function readTrack(files: readonly (ByteSource | undefined)[], skipped: Skipped): Promise<PackedRows> {
  const pieces: PackedRows[] = [];
  let count = 0;
  for (const file of files) {
    const piece = file && (await readGpx(file.chunks(), () => checkTrackPoints(++count)).catch(unlessPastLimit));
    if (piece) {
      pieces.push(piece.points);
      skipped.values += piece.skippedValues;
    } else {
      skipped.tracks++;
    }
  }
  return ([] as PackedRows).concat(...pieces);
}

function unlessPastLimit(error: unknown): null {
  if (error instanceof PastLimit) throw error;
  return null;
}
