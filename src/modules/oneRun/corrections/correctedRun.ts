import type { CorrectionKind, Kept } from '../../../interfaces/corrections';
import type { Run } from '../../../interfaces/run';
import { isLeftRunning } from '../workout/pace';

/** These belong to the recording that they were made on. The others hold for its duplicates too. */
export const OF_A_RECORDING: readonly CorrectionKind[] = ['fromMs', 'toMs', 'distanceMm', 'noHeartRate', 'keepsEnd'];

export const CORRECTION_KINDS: readonly CorrectionKind[] = [
  ...OF_A_RECORDING,
  'durationSec',
  'officialMm',
  'officialSec',
];

const LAST_MINUTE = 24 * 60 - 1;

export const asRecorded = (run: Run): Run => run.recorded ?? run;

/** The run as if only that part had been recorded. It keeps its day. */
export function withOnly(run: Run, { fromMs, toMs, ...kept }: Omit<Kept, 'untrimmedM' | 'stoppedAfterSec'>): Run {
  const [startMs, endMs] = [run.startMs + fromMs, run.startMs + toMs];
  const inside = (cutsMs: readonly number[]) =>
    cutsMs.filter((ms) => ms > fromMs && ms < toMs).map((ms) => ms - fromMs);
  return {
    ...run,
    startMs,
    endMs,
    startMinute: Math.min(
      LAST_MINUTE,
      run.startMinute + Math.floor(startMs / 60_000) - Math.floor(run.startMs / 60_000),
    ),
    pauses: run.pauses
      .map((pause) => ({ startMs: Math.max(pause.startMs, startMs), endMs: Math.min(pause.endMs, endMs) }))
      .filter((pause) => pause.endMs > pause.startMs),
    distanceM: kept.distanceM,
    durationSec: kept.durationSec,
    elevationGainM: kept.elevationGainM,
    avgHr: null,
    lapCutsMs: inside(run.lapCutsMs),
    markerCutsMs: inside(run.markerCutsMs),
  };
}

export const withDuration = (run: Run, durationSec: number): Run => ({
  ...run,
  durationSec,
  endMs: run.startMs + durationSec * 1000,
  pauses: [],
  // Most of a workout that was left running was spent at rest.
  avgHr: isLeftRunning(run) ? null : run.avgHr,
});

function correct(recorded: Run): Run {
  const { distanceMm, durationSec, noHeartRate } = recorded.correction ?? {};
  const timed = durationSec ? withDuration(recorded, durationSec) : recorded;
  const run = recorded.kept
    ? withOnly(timed, recorded.kept)
    : { ...timed, distanceM: distanceMm ? distanceMm / 1000 : timed.distanceM };
  return { ...run, avgHr: noHeartRate ? null : run.avgHr, recorded };
}

const known = new WeakMap<Run, Run>();

/** The run that every total, chart, best, route and shoe reads. */
export function correctedRun(recorded: Run): Run {
  if (!recorded.kept && !recorded.correction) return recorded;
  const run = known.get(recorded) ?? correct(recorded);
  known.set(recorded, run);
  return run;
}
