import type { RunWindow } from '../../../interfaces/run';
import type { RawTrack, Track } from '../../../interfaces/samples';
import { joined } from '../samples/series';
import { cleanAltitudes } from './cleanAltitudes';
import { distanceBetweenM, stepLengthsM, stretchesOf, type Stretch } from './geometry';

const MAX_INACCURACY_M = 50;

/** A point from further outside the run is where the receiver last was. */
const WINDOW_MARGIN_MS = 10_000;

/** From one point to the next, a runner gets no further than a sprint and the receiver's jitter. */
const SPRINT_M_PER_MS = 0.01;
const JITTER_M = 25;

/** A piece that is cut off from the rest for no longer than this is a glitch. After a longer one the track goes on. */
const MAX_GLITCH_MS = 120_000;

export const emptyTrack = (): Track => ({ timeMs: [], latitude: [], longitude: [], altitudeM: [] });

const mapColumns = (track: Track, change: (column: number[]) => number[]): Track => ({
  timeMs: change(track.timeMs),
  latitude: change(track.latitude),
  longitude: change(track.longitude),
  altitudeM: change(track.altitudeM),
});

const pick = (track: Track, indexes: readonly number[]) =>
  mapColumns(track, (column) => indexes.map((index) => column[index]));

/** One sound point per instant, in order of time. */
function soundPoints(raw: RawTrack, run: RunWindow): Track {
  const { timeMs, latitude, longitude, accuracyM } = raw;
  const [fromMs, toMs] = [run.startMs - WINDOW_MARGIN_MS, run.endMs + WINDOW_MARGIN_MS];
  const sound: number[] = [];
  let isAscending = true;
  for (let index = 0, previousMs = -Infinity; index < timeMs.length; index++) {
    const atMs = timeMs[index];
    const lat = latitude[index];
    const lon = longitude[index];
    const accuracy = accuracyM[index];
    // Written so that NaN fails. A receiver without a fix reports 0°, 0°.
    if (!(atMs >= fromMs && atMs <= toMs && accuracy >= 0 && accuracy <= MAX_INACCURACY_M)) continue;
    if (!(lat >= -90 && lat <= 90 && lon >= -360 && lon <= 360) || (lat === 0 && lon === 0)) continue;
    if (atMs <= previousMs) isAscending = false;
    previousMs = atMs;
    sound.push(index);
  }
  if (isAscending) return sound.length === timeMs.length ? mapColumns(raw, (column) => column) : pick(raw, sound);
  sound.sort(
    (a, b) =>
      timeMs[a] - timeMs[b] || accuracyM[a] - accuracyM[b] || latitude[a] - latitude[b] || longitude[a] - longitude[b],
  );
  const isFirstOfItsInstant = (index: number, at: number) => at === 0 || timeMs[index] > timeMs[sound[at - 1]];
  return pick(raw, sound.filter(isFirstOfItsInstant));
}

/** A stretch, cut wherever no runner could have made the step. */
function piecesOf({ timeMs }: Track, lengthsM: readonly number[], { first, last }: Stretch): Stretch[] {
  const pieces: Stretch[] = [];
  let from = first;
  for (let index = first + 1; index <= last; index++) {
    const lengthM = lengthsM[index];
    if (lengthM <= JITTER_M || lengthM <= JITTER_M + (timeMs[index] - timeMs[index - 1]) * SPRINT_M_PER_MS) continue;
    pieces.push({ first: from, last: index - 1 });
    from = index;
  }
  return [...pieces, { first: from, last }];
}

/** Starts from the piece with the most points, and goes on both ways with what can be reached from there. */
function reachableParts(track: Track, pieces: readonly Stretch[]): Stretch[] {
  const spanMs = (a: number, b: number) => Math.abs(track.timeMs[a] - track.timeMs[b]);
  const reaches = (a: number, b: number) => distanceBetweenM(track, a, b) <= JITTER_M + spanMs(a, b) * SPRINT_M_PER_MS;
  const sizeOf = (index: number) => pieces[index].last - pieces[index].first;
  const main = pieces.reduce((best, _, index) => (sizeOf(index) > sizeOf(best) ? index : best), 0);
  const parts = [pieces[main]];
  for (const direction of [1, -1]) {
    const [nearEnd, farEnd] = direction > 0 ? (['first', 'last'] as const) : (['last', 'first'] as const);
    let reached = pieces[main][farEnd];
    for (let index = main + direction; index >= 0 && index < pieces.length; index += direction) {
      let near = pieces[index][nearEnd];
      const far = pieces[index][farEnd];
      if (spanMs(near, far) > MAX_GLITCH_MS) while (near !== far && !reaches(reached, near)) near += direction;
      if (!reaches(reached, near)) continue;
      parts.push({ first: Math.min(near, far), last: Math.max(near, far) });
      reached = far;
    }
  }
  return parts.sort((a, b) => a.first - b.first);
}

/** Joins a track's pieces by time, without the points that are inaccurate, paused, or out of a runner's reach. */
export function cleanTrack(raw: RawTrack, run: RunWindow): Track {
  const track = soundPoints(raw, run);
  const lengthsM = stepLengthsM(track);
  const parts = stretchesOf(track, run).flatMap((stretch) => reachableParts(track, piecesOf(track, lengthsM, stretch)));
  const keep = (column: number[]) => joined(parts.map(({ first, last }) => column.slice(first, last + 1)));
  const keepsAll = parts.reduce((count, { first, last }) => count + last - first + 1, 0) === track.timeMs.length;
  const reachable = keepsAll ? track : mapColumns(track, keep);
  return { ...reachable, altitudeM: cleanAltitudes(reachable) };
}
