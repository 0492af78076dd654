import type { CorrectionChange, RunDraft, RunMarks } from '../../../interfaces/corrections';
import type { Parsed, Problem } from '../../../interfaces/problems';
import type { Recording } from '../../../interfaces/recording';
import type { Run, TimedDistance } from '../../../interfaces/run';
import type { Units } from '../../../interfaces/settings';
import { parseRunTime } from '../../basics/input/numbers';
import { formatClock } from '../../format/measures';
import { distanceText } from '../../format/typedDistance';
import { beatsWorldBest, wholeRunTime } from '../../oneRun/efforts/efforts';
import { hasPace, isLeftRunning, isLongEnough } from '../../oneRun/workout/pace';
import { parseDistanceM } from '../input/parseDistance';

type Field = 'distance' | 'duration' | 'officialDistance' | 'officialTime';
type Errors = Partial<Record<Field, Problem>>;
type Official = Pick<RunMarks, 'officialMm' | 'officialSec'>;

/** A course may be run wide, or a watch be off, by this much. */
const MAX_OFFICIAL_SHARE = 0.15;

export function figureTexts({ distanceM, durationSec, official }: Run, units: Units): Record<Field, string> {
  return {
    distance: distanceText(distanceM, units),
    duration: formatClock(durationSec),
    officialDistance: distanceText(official?.distanceM ?? null, units),
    officialTime: official ? formatClock(official.durationSec) : '',
  };
}

function whyNoRun(run: TimedDistance): Problem | undefined {
  if (!isLongEnough(run)) return { cause: 'tooLittleLeft' };
  return hasPace(run) && !beatsWorldBest(run) ? undefined : { cause: 'impossiblePace' };
}

/** A figure that was left alone changes nothing, and one that was emptied goes back to what Health has. */
export function parseFigures(
  draft: RunDraft,
  run: Run,
  units: Units,
): { figures: TimedDistance; change: CorrectionChange; errors: Errors } {
  const shown = figureTexts(run, units);
  const hasDistance = draft.distance.trim() !== shown.distance;
  const hasDuration = draft.duration.trim() !== shown.duration;
  const distance = parseDistanceM(draft.distance, run.distanceM, units, true);
  const distanceM = distance.value ?? run.recording.distanceM ?? run.distanceM;
  const isPossible = (durationSec: number) => !whyNoRun({ distanceM, durationSec });
  const duration = hasDuration ? parseRunTime(draft.duration, isPossible) : { value: run.durationSec };
  const figures = { distanceM, durationSec: duration.value ?? run.recording.durationSec };
  if (distance.error || duration.error)
    return { figures, change: {}, errors: { distance: distance.error, duration: duration.error } };

  const { fromMs = null, toMs = null } = run.correction;
  const typedDistance =
    distance.value === null
      ? { distanceMm: null, distanceFromMs: null, distanceToMs: null }
      : { distanceMm: Math.round(distance.value * 1000), distanceFromMs: fromMs, distanceToMs: toMs };
  const isTyped = (hasDistance && distance.value !== null) || (hasDuration && duration.value !== null);
  return {
    figures,
    change: { ...(hasDistance && typedDistance), ...(hasDuration && { durationSec: duration.value }) },
    errors: { [hasDuration ? 'duration' : 'distance']: isTyped ? whyNoRun(figures) : undefined },
  };
}

/** Each figure is held against the run only when it is typed, so that a later trim leaves it alone. */
export function parseOfficial(
  draft: RunDraft,
  run: Run,
  figures: TimedDistance,
  units: Units,
): { marks: Official; errors: Errors } {
  const refused = (errors: Errors) => ({ marks: {}, errors });
  const isEmpty = draft.officialDistance.trim() === '' && draft.officialTime.trim() === '';
  if (!draft.isRace || isEmpty) return { marks: { officialMm: 0, officialSec: 0 }, errors: {} };

  // The race's clock ran through the stops.
  const withStopsSec = figures.durationSec + wholeRunTime(run).durationSec - run.durationSec;
  const fitsTime = (sec: number) =>
    sec >= figures.durationSec * (1 - MAX_OFFICIAL_SHARE) && sec <= withStopsSec * (1 + MAX_OFFICIAL_SHARE);
  const distance = parseDistanceM(draft.officialDistance, run.official?.distanceM ?? null, units, true);
  const isSameTime = run.official !== null && draft.officialTime.trim() === formatClock(run.official.durationSec);
  const time = parseRunTime(draft.officialTime, (sec) => isSameTime || fitsTime(sec));
  if (distance.error || time.error) return refused({ officialDistance: distance.error, officialTime: time.error });
  if (distance.value === null) return refused({ officialDistance: { cause: 'needsBoth' } });
  if (time.value === null) return refused({ officialTime: { cause: 'needsBoth' } });

  const isSameDistance = distance.value === run.official?.distanceM;
  if (!isSameDistance && Math.abs(distance.value / figures.distanceM - 1) > MAX_OFFICIAL_SHARE)
    return refused({ officialDistance: { cause: 'farFromRun', distanceM: figures.distanceM, units } });
  if (!isSameTime && !fitsTime(time.value))
    return refused({ officialTime: { cause: 'farFromTime', durationSec: figures.durationSec } });
  return {
    marks: { officialMm: Math.round(distance.value * 1000), officialSec: time.value },
    errors: { officialTime: whyNoRun({ distanceM: distance.value, durationSec: time.value }) },
  };
}

/** For a workout without a distance. One that was left running can be given its duration afterwards. */
export function parseMissingDistance(typed: string, { durationSec }: Recording, units: Units): Parsed<number> {
  const { value: distanceM, error } = parseDistanceM(typed, null, units, true);
  if (error !== undefined) return { error };
  if (distanceM === null) return { error: { cause: 'noDistance' } };
  const figures = { distanceM, durationSec };
  const problem = isLongEnough(figures) && isLeftRunning(figures) ? undefined : whyNoRun(figures);
  return problem ? { error: problem } : { value: distanceM };
}

/** Nobody keeps less of a run that lasted for hours. */
const LEAST_LIKELY_END_SEC = 300;

/** "1:25" on a run of an hour and a half is hours. */
export const parseTrimEnd = (typed: string, totalSec: number): Parsed<number | null> =>
  parseRunTime(typed, (sec) => sec >= LEAST_LIKELY_END_SEC && sec <= totalSec);

/** With its hours, where it would else be read as such. */
export function trimEndText(atSec: number, totalSec: number): string {
  const text = formatClock(atSec);
  return (parseTrimEnd(text, totalSec).value ?? 0) > Math.ceil(atSec) ? `0:0${text}` : text;
}
