import type { Correction } from '../../../interfaces/corrections';
import type { Recording } from '../../../interfaces/recording';
import { NO_CORRECTION } from '../../oneRun/corrections/kinds';
import { movingTimeMs } from '../../oneRun/workout/movingTime';
import { checksumOf } from '../../storage/cache/checksum';

/** The pass asks for every recording's whenever it plans. */
const known = new WeakMap<Recording, number>();

/** A checksum of the recording's fields and corrections that go into its summary. It changes when late samples lengthen the run. */
export function fingerprintOf(recording: Recording, correction: Correction): number {
  const { distanceM, durationSec, elevationGainM, lapCutsMs, markerCutsMs } = recording;
  let own = known.get(recording);
  if (own === undefined) {
    own = checksumOf([distanceM, durationSec, movingTimeMs(recording), elevationGainM, ...lapCutsMs, ...markerCutsMs]);
    known.set(recording, own);
  }
  return correction === NO_CORRECTION ? own : checksumOf([own, JSON.stringify(correction)]);
}
