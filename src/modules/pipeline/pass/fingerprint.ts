import type { Run } from '../../../interfaces/run';
import { movingTimeMs } from '../../oneRun/workout/movingTime';
import { checksumOf } from '../../storage/cache/checksum';

/** The pass asks for every run's whenever it plans. */
const known = new WeakMap<Run, number>();

/** A checksum of the run's own fields and corrections that go into its summary. It changes when late samples lengthen the run. */
export function fingerprintOf(run: Run): number {
  let fingerprint = known.get(run);
  if (fingerprint === undefined) {
    const { distanceM, durationSec, elevationGainM, lapCutsMs, markerCutsMs } = run;
    fingerprint = checksumOf([
      distanceM,
      durationSec,
      movingTimeMs(run),
      elevationGainM,
      ...lapCutsMs,
      ...markerCutsMs,
      JSON.stringify(run.correction ?? null),
    ]);
    known.set(run, fingerprint);
  }
  return fingerprint;
}
