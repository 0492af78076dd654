import type { Coverage } from '../../interfaces/coverage';
import type { Fitness, FitnessGroup, NoFitnessReason } from '../../interfaces/fitness';
import type { Day } from '../../interfaces/run';
import type { Units } from '../../interfaces/settings';
import type { Verdict } from '../../interfaces/trends';
import { formatAbsence } from './coverage';
import { formatSpan } from './dates';
import { inWords, paceMeasure, type Measure } from './measures';
import { formatDifference, formatEnds } from './trends';
import { sentences, t, type Answer } from './words';

export function formatWeather(warmerC: number | null): string | null {
  if (warmerC === null) return null;
  return warmerC > 0 ? t('It was much cooler then.') : t('It was much warmer then.');
}

function fitnessTitle(verdict: Verdict, isPast: boolean, today: Day): string {
  const { now, then } = formatEnds(verdict, today);
  if (verdict.kind === 'steady')
    return isPast ? t('Your fitness was steady {now}.', { now }) : t('Your fitness is steady.');
  if (verdict.amount < 0)
    return isPast ? t('You were fitter {now} than {then}.', { now, then }) : t('Fitter than {then}.', { then });
  return isPast ? t('You were slower {now} than {then}.', { now, then }) : t('Slower than {then}.', { then });
}

export function fitnessAnswer(verdict: Verdict, bpm: number, units: Units, today: Day, isPast = false): Answer {
  const { then } = formatEnds(verdict, today);
  const difference = formatDifference('fitness', verdict, units);
  return {
    headline: fitnessTitle(verdict, isPast, today),
    line:
      verdict.kind === 'steady'
        ? t('About as fast at {bpm} bpm as {then}.', { bpm, then })
        : sentences(t('{difference} at {bpm} bpm.', { difference, bpm }), formatWeather(verdict.warmerC)),
  };
}

/** The verdict, or else the typical pace. */
export function fitnessHeadline({ bpm, trend }: Fitness, units: Units, today: Day): { measure: Measure; note: string } {
  if (trend.verdict) {
    const { headline, line } = fitnessAnswer(trend.verdict, bpm, units, today, trend.isPast);
    return { measure: [{ value: headline }], note: line };
  }
  return {
    measure: inWords(paceMeasure(trend.latest.value, units), (pace) => t('{pace} at {bpm} bpm', { pace, bpm })),
    note: t('Typical of {days}', { days: formatSpan(trend.latest) }),
  };
}

export const formatFitnessGroup = (group: FitnessGroup): string | null =>
  ({ outdoor: null, indoor: t('From your treadmill runs.'), wholeRuns: t('From the averages of whole runs.') })[group];

/** `reason` is null where the range has no run. */
export function formatNoFitness(reason: NoFitnessReason | null, coverage: Coverage): string {
  if (coverage.isSoFar) return t('None so far');
  if (reason === null) return t('No run in this range.');
  return {
    doubtful: formatAbsence('doubtful', coverage),
    noHeartRate: t('Fitness needs runs with heart rate.'),
    intervals: t('These runs are intervals, and fitness needs steady running.'),
    hilly: t('These runs are hilly, and fitness needs level ground.'),
    afterAnother: t('These runs began straight after another, with a raised pulse.'),
    otherHeartRate: t('These runs were far from your usual heart rate.'),
    notSteady: t('Needs steady runs of 20 minutes or more on level ground, with heart rate.'),
  }[reason];
}
