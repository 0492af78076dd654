import type { Correction, Part, RunMarks } from '../../../interfaces/corrections';
import type { Recording } from '../../../interfaces/recording';
import type { Run } from '../../../interfaces/run';
import type { SummaryRecord } from '../../../interfaces/summary';
import { officialOf } from '../../oneRun/corrections/official';
import { climbOf, isHilly } from '../../oneRun/hills/hills';
import { pausesWithin } from '../../oneRun/workout/movingTime';
import { isInflated, isLeftRunning } from '../../oneRun/workout/pace';
import { doubtOf } from './doubtful';
import { kindsOf } from './kinds';
import { standingOf } from './standing';

const LAST_MINUTE = 24 * 60 - 1;

export const NO_MARKS: RunMarks = {};

/** All that a run is made of, besides its recording. */
export interface Ingredients {
  readonly record: SummaryRecord | undefined;
  readonly correction: Correction;
  readonly marks: RunMarks;
}

/** Until it is summarised, only the typed figures are known. */
function typedPartOf(recording: Recording, { distanceMm, durationSec }: Correction): Part | null {
  if (!distanceMm && !durationSec) return null;
  return {
    fromMs: 0,
    toMs: durationSec ? durationSec * 1000 : recording.endMs - recording.startMs,
    distanceM: distanceMm ? distanceMm / 1000 : (recording.distanceM ?? 0),
    durationSec: durationSec ?? recording.durationSec,
    elevationGainM: recording.elevationGainM,
    cut: null,
  };
}

/** The run as if only that part had been recorded. It keeps its day. */
function withOnly(recording: Recording, { fromMs, toMs, ...figures }: Part): Recording {
  const window = { startMs: recording.startMs + fromMs, endMs: recording.startMs + toMs };
  const laterMinutes = Math.floor(window.startMs / 60_000) - Math.floor(recording.startMs / 60_000);
  const startMinute = Math.min(LAST_MINUTE, recording.startMinute + laterMinutes);
  return { ...recording, ...window, ...figures, startMinute, pauses: pausesWithin(recording, window), avgHr: null };
}

/**
 * The one place where a run is made. Null until the recording has a distance.
 * A run `isUnusual` if it is far faster than those around it.
 */
export function makeRun(
  recording: Recording,
  { record, correction, marks }: Ingredients,
  isUnusual = false,
): Run | null {
  if (recording.distanceM === null && !correction.distanceMm) return null;
  const summary = record?.summary ?? null;
  const part = record?.head?.part ?? typedPartOf(recording, correction);
  const left = part ? withOnly(recording, part) : recording;
  const { durationSec, elevationGainM, isIndoor } = left;
  const distanceM = left.distanceM ?? 0;
  const figures = { distanceM, durationSec, elevationGainM };
  const climbM = climbOf(figures, summary);
  const statistic = correction.noHeartRate || record?.head?.hasStrayHr || isLeftRunning(figures) ? null : left.avgHr;
  const doubt = doubtOf(figures, summary, isUnusual);
  return {
    id: recording.id,
    startMs: left.startMs,
    endMs: left.endMs,
    pauses: left.pauses,
    day: recording.day,
    startMinute: left.startMinute,
    distanceM,
    durationSec,
    isIndoor,
    avgHr: summary ? summary.avgHr : statistic,
    climbM,
    kinds: kindsOf(marks, summary, isHilly(figures, climbM), isIndoor),
    isInflated: summary !== null && isInflated(figures, summary.lostM),
    official: officialOf(marks),
    standing: standingOf(marks, doubt),
    doubt,
    recording,
    correction,
    summary,
  };
}
