import { sum } from 'ramda';
import type { Curve, Measured, RunSpan } from '../../../interfaces/curve';
import type { StoredDetail } from '../../../interfaces/details';
import type { Interval } from '../../../interfaces/run';
import type { Series, Track } from '../../../interfaces/samples';
import { firstAtLeast } from '../../basics/maths/firstAtLeast';
import { climbedShares, hillsOf } from '../hills/hills';
import { spanMsOf } from '../laps/stretches';
import { append, emptySeries } from '../samples/series';
import { clockMsAt, clockRateOf, pausesWithin } from '../workout/movingTime';

export function detailWithin(detail: StoredDetail, { startMs, endMs }: Interval): StoredDetail {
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

/** The run between two times of its moving clock, which covers `distanceM`. It keeps the clock of the whole. */
export function spanWithin({ run, detail, curve }: Measured, moving: Interval, distanceM: number): RunSpan {
  const window = { startMs: clockMsAt(run, moving.startMs + 1) - 1, endMs: clockMsAt(run, moving.endMs) };
  const inside = (cutsMs: readonly number[]) =>
    cutsMs.map((ms) => run.startMs + ms - window.startMs).filter((ms) => ms > 0 && ms < window.endMs - window.startMs);
  const hills = run.elevationGainM === null ? null : hillsOf(detail.track, run, curve);
  const [startShare, endShare] = hills?.climbM ? climbedShares(hills, [moving.startMs, moving.endMs]) : [0, 1];
  return {
    ...run,
    ...window,
    pauses: pausesWithin(run, window),
    distanceM,
    durationSec: ((moving.endMs - moving.startMs) * clockRateOf(run)) / 1000,
    elevationGainM: run.elevationGainM && run.elevationGainM * (endShare - startShare),
    lapCutsMs: inside(run.lapCutsMs),
    markerCutsMs: inside(run.markerCutsMs),
  };
}

/** The same curve between two times of the moving clock. */
export function curveWithin(curve: Curve, { startMs: fromMs, endMs: toMs }: Interval): Curve {
  const clipped = ({ startMs, endMs }: Interval) => ({
    startMs: Math.max(startMs, fromMs) - fromMs,
    endMs: Math.min(endMs, toMs) - fromMs,
  });
  const isInside = ({ startMs, endMs }: Interval) => endMs > fromMs && (startMs < toMs || endMs === toMs);
  const steps = emptySeries();
  curve.steps.value.forEach((stepM, index) => {
    const step = { startMs: curve.steps.startMs[index], endMs: curve.steps.endMs[index] };
    if (!isInside(step)) return;
    const left = clipped(step);
    const share = spanMsOf(step) === 0 ? 1 : spanMsOf(left) / spanMsOf(step);
    append(steps, left.startMs, left.endMs, stepM * share);
  });
  const lengthM = sum(steps.value);
  return {
    ...curve,
    steps,
    lengthM,
    distanceM: (lengthM * curve.distanceM) / curve.lengthM,
    guesses: curve.guesses.filter(isInside).map(clipped),
    fromTrack: curve.fromTrack.filter(isInside).map(clipped),
  };
}
