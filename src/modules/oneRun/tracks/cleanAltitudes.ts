import type { Track } from '../../../interfaces/samples';
import { valuesAt } from '../../basics/maths/valuesAt';
import { joined } from '../samples/series';

const LOWEST_M = -500;
const HIGHEST_M = 9000;

/** From one point to the next, a runner rises or drops no further than the sensor's jitter and a steep descent. */
export const HEIGHT_JITTER_M = 3;
const MAX_VERTICAL_M_PER_MS = 0.0015;

/** Heights that are out of reach for no longer than this are a spike. After a longer time the sensor has been reset. */
const MAX_SPIKE_MS = 30_000;

/** With fewer of its points known, a track has no altitude. */
const MIN_KNOWN_SHARE = 0.5;

/** Up or down, and false for NaN. A call is slow on Hermes, so loops ask only about steps that exceed the jitter. */
export const canClimb = (stepM: number, spanMs: number): boolean =>
  Math.abs(stepM) <= HEIGHT_JITTER_M + spanMs * MAX_VERTICAL_M_PER_MS;

/** The points whose height is possible, in pieces that are cut wherever no runner could have made the step. */
function piecesOf({ timeMs, altitudeM }: Track): number[][] {
  const [lowestM, highestM, jitterM] = [LOWEST_M, HIGHEST_M, HEIGHT_JITTER_M];
  const pieces: number[][] = [];
  for (let index = 0, last = -1, piece: number[] = []; index < altitudeM.length; index++) {
    const heightM = altitudeM[index];
    // Written so that NaN fails.
    if (!(heightM >= lowestM && heightM <= highestM)) continue;
    const stepM = heightM - altitudeM[last];
    const isSmall = stepM <= jitterM && stepM >= -jitterM;
    if (!isSmall && !canClimb(stepM, timeMs[index] - timeMs[last])) pieces.push((piece = []));
    piece.push(index);
    last = index;
  }
  return pieces;
}

/** A height for every point, drawn straight across spikes and gaps. Empty where too few are known, or a source writes only zeros. */
export function cleanAltitudes(track: Track): number[] {
  const { timeMs, altitudeM } = track;
  const known = joined(
    piecesOf(track).filter((piece) => timeMs[piece[piece.length - 1]] - timeMs[piece[0]] > MAX_SPIKE_MS),
  );
  if (known.length < timeMs.length * MIN_KNOWN_SHARE || known.every((index) => altitudeM[index] === 0)) return [];
  if (known.length === timeMs.length) return altitudeM;
  const pick = (column: number[]) => known.map((index) => column[index]);
  return valuesAt(pick(timeMs), pick(altitudeM), timeMs);
}
