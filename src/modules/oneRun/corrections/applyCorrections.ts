import { omit } from 'ramda';
import type { Kept } from '../../../interfaces/corrections';
import type { Curve, CurveResult } from '../../../interfaces/curve';
import type { StoredDetail } from '../../../interfaces/details';
import type { Interval, Run } from '../../../interfaces/run';
import type { Series, Track } from '../../../interfaces/samples';
import { firstAtLeast } from '../../basics/maths/firstAtLeast';
import { chooseCurve } from '../curve/chooseCurve';
import { distancesAtM } from '../curve/readCurve';
import { withUnmarkedPauses } from '../curve/unmarkedPauses';
import { climbedShares, hillsOf } from '../hills/hills';
import { emptySeries } from '../samples/series';
import { MIN_DISTANCE_M, MIN_DURATION_SEC } from '../workout/limits';
import { clockMsAt, movingTimeMs } from '../workout/movingTime';
import { asRecorded, withDuration, withOnly } from './correctedRun';
import { lastOnFoot } from './lastOnFoot';

/** A run with its detail, and the curve of the two. */
export interface Measured extends CurveResult {
  readonly run: Run;
  readonly detail: StoredDetail;
}

function measure(asStored: Run, detail: StoredDetail): Measured {
  const run = withUnmarkedPauses(asStored, detail);
  return { run, detail, ...chooseCurve(run, detail) };
}

const curveOf = ({ curve }: Measured): Curve | null => (typeof curve === 'string' ? null : curve);

function detailWithin(detail: StoredDetail, { startMs, endMs }: Interval): StoredDetail {
  function seriesWithin(series: Series): Series {
    const isInside = (_: number, row: number) =>
      series.startMs[row] < endMs && (series.endMs[row] > startMs || series.startMs[row] === startMs);
    return {
      startMs: series.startMs.filter(isInside),
      endMs: series.endMs.filter(isInside),
      value: series.value.filter(isInside),
    };
  }
  const first = firstAtLeast(detail.track.timeMs, startMs, 0);
  const cut = (column: number[]) => column.slice(first, firstAtLeast(detail.track.timeMs, endMs + 1, first));
  const { timeMs, latitude, longitude, altitudeM } = detail.track;
  const track: Track = {
    timeMs: cut(timeMs),
    latitude: cut(latitude),
    longitude: cut(longitude),
    altitudeM: cut(altitudeM),
  };
  const { heartRate } = detail.records;
  return {
    // Health's average is of the whole recording.
    records: heartRate?.count ? { ...detail.records, heartRate: { ...heartRate, average: null } } : detail.records,
    distance: seriesWithin(detail.distance),
    heartRate: seriesWithin(detail.heartRate),
    steps: seriesWithin(detail.steps),
    track,
  };
}

/** The part between two times of the moving clock, which covers `distanceM`. */
function partOf({ run, detail, curve }: Measured, { startMs, endMs }: Interval, distanceM: number): Measured {
  const hills = run.elevationGainM === null ? null : hillsOf(detail.track, run, curve);
  const [fromPart, toPart] = hills?.climbM ? climbedShares(hills, [startMs, endMs]) : [0, 1];
  const part = withOnly(run, {
    fromMs: clockMsAt(run, startMs + 1) - 1 - run.startMs,
    toMs: clockMsAt(run, endMs) - run.startMs,
    distanceM,
    // A duration that is shorter than the moving time has left some standing out already.
    durationSec: Math.min(run.durationSec, (endMs - startMs) / 1000),
    elevationGainM: run.elevationGainM && run.elevationGainM * (toPart - fromPart),
  });
  return measure(part, detailWithin(detail, part));
}

function withoutStandingOrDriving(whole: Measured): Measured {
  const stop = lastOnFoot(whole.run, curveOf(whole), whole.detail);
  const cut = stop && partOf(whole, { startMs: 0, endMs: stop.atMs }, stop.distanceM);
  return cut && curveOf(cut) ? cut : whole;
}

function trimmed(whole: Measured, fromMs = 0, toMs = Infinity): Measured {
  const curve = curveOf(whole);
  const part = { startMs: fromMs, endMs: Math.min(toMs, movingTimeMs(whole.run)) };
  if (!curve || (fromMs === 0 && toMs === Infinity) || part.endMs - fromMs < MIN_DURATION_SEC * 1000) return whole;
  const [fromM, toM] = distancesAtM(curve, [part.startMs, part.endMs]);
  return toM - fromM < MIN_DISTANCE_M ? whole : partOf(whole, part, toM - fromM);
}

/** A curve is scaled by any amount. Samples that did not fit the recorded distance may fit this one. */
function scaled(measured: Measured, distanceM: number): Measured {
  const [run, curve] = [{ ...measured.run, distanceM }, curveOf(measured)];
  return curve ? { ...measured, run, curve: { ...curve, distanceM }, lostM: 0 } : measure(run, measured.detail);
}

/** The one stage that applies corrections to a run's samples, ahead of all analysis. The run's `kept` is worked out anew. */
export function applyCorrections(run: Run, stored: StoredDetail): Measured {
  const recorded = asRecorded(run);
  const { fromMs, toMs, distanceMm, durationSec, noHeartRate, keepsEnd } = recorded.correction ?? {};
  const detail = noHeartRate
    ? { ...stored, heartRate: emptySeries(), records: omit(['heartRate'], stored.records) }
    : stored;
  const timed = durationSec ? withDuration(recorded, durationSec) : recorded;
  const whole = measure(timed, durationSec ? detailWithin(detail, timed) : detail);
  const onFoot = keepsEnd ? whole : withoutStandingOrDriving(whole);
  const part = trimmed(onFoot, fromMs, toMs);

  const untrimmedM = distanceMm ? distanceMm / 1000 : onFoot.run.distanceM;
  const share = part === onFoot ? 1 : part.run.distanceM / (curveOf(onFoot)?.distanceM ?? NaN);
  const result = distanceMm ? scaled(part, untrimmedM * share) : part;
  const kept: Kept = {
    fromMs: part.run.startMs - recorded.startMs,
    toMs: part.run.endMs - recorded.startMs,
    distanceM: result.run.distanceM,
    durationSec: part.run.durationSec,
    elevationGainM: part.run.elevationGainM,
    untrimmedM,
    stoppedAfterSec: onFoot === whole ? null : onFoot.run.durationSec,
  };
  return { ...result, run: { ...result.run, kept: part === whole ? null : kept } };
}
