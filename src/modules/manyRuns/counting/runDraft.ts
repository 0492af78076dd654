import type { Correction, RunDraft } from '../../../interfaces/corrections';
import type { Parsed, Problem } from '../../../interfaces/problems';
import type { Run, TimedDistance } from '../../../interfaces/run';
import type { Units } from '../../../interfaces/settings';
import { parseClock } from '../../basics/input/numbers';
import { formatClock } from '../../format/measures';
import { distanceText, parseDistanceM } from '../../format/typedDistance';
import { asRecorded } from '../../oneRun/corrections/correctedRun';
import { officialOf } from '../../oneRun/corrections/official';
import { beatsWorldBest } from '../../oneRun/efforts/efforts';
import { MIN_DISTANCE_M, MIN_DURATION_SEC } from '../../oneRun/workout/limits';
import { hasPace } from '../../oneRun/workout/pace';

type Field = 'distance' | 'duration' | 'officialDistance' | 'officialTime';
type Figures = Pick<RunDraft, Field | 'isRace'>;
type Change = Partial<Record<keyof Correction, number | null>>;
type Outcome = { readonly change: Change; readonly errors: Partial<Record<Field, Problem>> };

/** A course may be run wide, or a watch be off, by this much. */
const MAX_OFFICIAL_SHARE = 0.1;

export function figureTexts(run: Run, units: Units): Record<Field, string> {
  const official = officialOf(run);
  return {
    distance: distanceText(run.distanceM, units),
    duration: formatClock(run.durationSec),
    officialDistance: distanceText(official?.distanceM ?? null, units),
    officialTime: official ? formatClock(official.durationSec) : '',
  };
}

const clockOrNull = (typed: string): Parsed<number | null> =>
  typed.trim() === '' ? { value: null } : parseClock(typed);

function whyNoRun(run: TimedDistance): Problem | undefined {
  if (run.distanceM < MIN_DISTANCE_M || run.durationSec < MIN_DURATION_SEC) return { cause: 'tooLittleLeft' };
  return hasPace(run) && !beatsWorldBest(run) ? undefined : { cause: 'impossiblePace' };
}

function parseOfficial(draft: Figures, run: Run, distanceM: number, units: Units): Outcome {
  const none = { change: { officialMm: null, officialSec: null }, errors: {} };
  if (!draft.isRace) return none;
  const distance = parseDistanceM(draft.officialDistance, officialOf(run)?.distanceM ?? null, units, true);
  const time = clockOrNull(draft.officialTime);
  if (distance.error || time.error)
    return { ...none, errors: { officialDistance: distance.error, officialTime: time.error } };
  if (distance.value === null && time.value === null) return none;
  if (distance.value === null || time.value === null)
    return {
      ...none,
      errors: { [distance.value === null ? 'officialDistance' : 'officialTime']: { cause: 'needsBoth' } },
    };
  if (Math.abs(distance.value / distanceM - 1) > MAX_OFFICIAL_SHARE)
    return { ...none, errors: { officialDistance: { cause: 'farFromRun', distanceM, units } } };
  return {
    change: { officialMm: Math.round(distance.value * 1000), officialSec: time.value },
    errors: { officialTime: whyNoRun({ distanceM: distance.value, durationSec: time.value }) },
  };
}

/** A figure that was left alone changes nothing, and one that was emptied goes back to what Health has. */
export function parseFigures(draft: Figures, run: Run, units: Units): Outcome {
  const [shown, recorded] = [figureTexts(run, units), asRecorded(run)];
  const [hasDistance, hasDuration] = [
    draft.distance.trim() !== shown.distance,
    draft.duration.trim() !== shown.duration,
  ];
  const distance = parseDistanceM(draft.distance, run.distanceM, units, true);
  const duration = hasDuration ? clockOrNull(draft.duration) : { value: run.durationSec };
  if (distance.error || duration.error)
    return { change: {}, errors: { distance: distance.error, duration: duration.error } };

  const typed = {
    distanceM: distance.value ?? recorded.distanceM,
    durationSec: duration.value ?? recorded.durationSec,
  };
  const isTyped = (hasDistance && distance.value !== null) || (hasDuration && duration.value !== null);
  const official = parseOfficial(draft, run, typed.distanceM, units);
  // What is stored is the distance before a trim, so that a later trim shortens it too.
  const untrimmed = run.kept ? run.kept.untrimmedM / run.distanceM : 1;
  return {
    change: {
      ...official.change,
      ...(hasDistance && { distanceMm: distance.value && Math.round(distance.value * untrimmed * 1000) }),
      ...(hasDuration && { durationSec: duration.value }),
    },
    errors: { ...official.errors, [hasDuration ? 'duration' : 'distance']: isTyped ? whyNoRun(typed) : undefined },
  };
}
