import { omit, sum } from 'ramda';
import type { Correction, Cut } from '../../../interfaces/corrections';
import type { Corrected, Curve, Measured, RunSpan } from '../../../interfaces/curve';
import type { StoredDetail } from '../../../interfaces/details';
import type { Recording } from '../../../interfaces/recording';
import type { Interval, RunWindow } from '../../../interfaces/run';
import { chooseCurve, typedCurve } from '../curve/chooseCurve';
import { distancesAtM } from '../curve/readCurve';
import { trackSteps } from '../curve/steps';
import { withUnmarkedPauses } from '../curve/unmarkedPauses';
import { endOfRun } from '../ending/endOfRun';
import { emptySeries } from '../samples/series';
import { clockRateOf, movingTimeMs } from '../workout/movingTime';
import { isLongEnough } from '../workout/pace';
import { curveWithin, detailWithin, spanWithin } from './parts';

const curveOf = ({ curve }: Measured): Curve | null => (typeof curve === 'string' ? null : curve);

const measured = (run: RunSpan, detail: StoredDetail): Measured => ({ run, detail, ...chooseCurve(run, detail) });

/** Sets the recording's one moving clock. Without a distance of its own, it has its track's, or else the typed one. */
function wholeOf(recording: Recording, detail: StoredDetail, { distanceMm = 0 }: Correction): Measured {
  const distanceM = recording.distanceM ?? (sum(trackSteps(detail.track, recording).value) || distanceMm / 1000);
  return measured(withUnmarkedPauses({ ...recording, distanceM }, detail), detail);
}

function withoutEnding(whole: Measured): { uncorrected: Measured; cut: Cut | null } {
  const uncut = { uncorrected: whole, cut: null };
  const stop = endOfRun(whole);
  if (!stop) return uncut;
  const run = spanWithin(whole, { startMs: 0, endMs: stop.atMs }, stop.distanceM);
  const uncorrected = measured(run, detailWithin(whole.detail, run));
  const cut = { ending: stop.ending, durationSec: whole.run.durationSec - run.durationSec };
  return curveOf(uncorrected) ? { uncorrected, cut } : uncut;
}

function withTypedDuration({ run: whole, detail }: Measured, durationSec: number): Measured {
  const run = { ...whole, durationSec, endMs: whole.startMs + durationSec * 1000, pauses: [] };
  return measured(run, detailWithin(detail, run));
}

/** Two times of the run's duration, on its moving clock. */
export function onClockOf(run: RunWindow, fromMs = 0, toMs = Infinity): Interval {
  const [startMs, endMs] = [fromMs, toMs].map((ms) => Math.min(ms / clockRateOf(run), movingTimeMs(run)));
  return { startMs, endMs };
}

/** Without a curve, a stretch has its share by time. */
function distanceWithin({ run, curve }: Measured, { startMs, endMs }: Interval): number {
  if (typeof curve === 'string') return (run.distanceM * (endMs - startMs)) / movingTimeMs(run);
  const [fromM, toM] = distancesAtM(curve, [startMs, endMs]);
  return toM - fromM;
}

/** The whole run, scaled so that the stretch for which the distance was typed has that distance. */
function withTypedDistance(whole: Measured, { distanceMm = 0, distanceFromMs, distanceToMs }: Correction): Measured {
  function totalFor(each: Measured): number {
    if (!distanceFromMs && !distanceToMs) return distanceMm / 1000;
    const stretchM = distanceWithin(each, onClockOf(each.run, distanceFromMs, distanceToMs));
    return distanceMm / 1000 / (stretchM / (curveOf(each) ?? each.run).distanceM || 1);
  }
  // The holes are filled for a first estimate of the total, and what that misses is scaled.
  const estimate = { ...whole.run, distanceM: totalFor(whole) };
  const filled = { ...whole, run: estimate, ...typedCurve(estimate, whole.detail, curveOf(whole)?.basis) };
  const [distanceM, curve] = [totalFor(filled), curveOf(filled)];
  return { ...filled, run: { ...estimate, distanceM }, curve: curve ? { ...curve, distanceM } : filled.curve };
}

/** Cut from the curve of the whole, so that it has just what the trim's screen showed. Jumps stay behind. */
function trimmed(whole: Measured, { fromMs, toMs }: Correction): Measured {
  if (!fromMs && !toMs) return whole;
  const stretch = onClockOf(whole.run, fromMs, toMs);
  const run = spanWithin(whole, stretch, distanceWithin(whole, stretch));
  if (!isLongEnough(run)) return whole;
  const curve = curveOf(whole);
  return {
    run,
    detail: detailWithin(whole.detail, run),
    curve: curve ? curveWithin(curve, stretch) : whole.curve,
    lostM: 0,
  };
}

const withoutHeartRate = (detail: StoredDetail): StoredDetail => ({
  ...detail,
  heartRate: emptySeries(),
  records: omit(['heartRate'], detail.records),
});

/** The one stage that applies corrections, ahead of all analysis. */
export function applyCorrections(recording: Recording, correction: Correction, stored: StoredDetail): Corrected {
  const { distanceMm, durationSec, noHeartRate, keepsEnd } = correction;
  const whole = wholeOf(recording, stored, correction);
  const { uncorrected, cut } = withoutEnding(whole);
  let untrimmed = keepsEnd ? whole : uncorrected;

  if (durationSec) untrimmed = withTypedDuration(untrimmed, durationSec);

  // A curve may be lost, as on a new phone. Only a typed distance can then tell what the trim leaves.
  const unscaled = curveOf(untrimmed) ? trimmed(untrimmed, correction) : untrimmed;

  const result = distanceMm ? trimmed(withTypedDistance(untrimmed, correction), correction) : unscaled;

  const { startMs, endMs, distanceM, elevationGainM } = result.run;
  const part = {
    fromMs: startMs - recording.startMs,
    toMs: endMs - recording.startMs,
    distanceM,
    durationSec: result.run.durationSec,
    elevationGainM,
    cut: keepsEnd ? null : cut,
  };
  const detail = noHeartRate ? withoutHeartRate(result.detail) : result.detail;
  return { ...result, detail, part: result === whole ? null : part, uncorrected, unscaled };
}
