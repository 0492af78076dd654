import type { Coverage } from '../../interfaces/coverage';
import type { Fitness } from '../../interfaces/fitness';
import type { Day } from '../../interfaces/run';
import type { Units } from '../../interfaces/settings';
import type { Verdict } from '../../interfaces/trends';
import { inWords, paceMeasure, type Measure } from './measures';
import { formatDifference, formatThen } from './trends';
import { sentences, t, type Answer } from './words';

export function formatWeather(warmerC: number | null): string | null {
  if (warmerC === null) return null;
  return warmerC > 0 ? t('It was much cooler then.') : t('It was much warmer then.');
}

export function fitnessAnswer(verdict: Verdict, bpm: number, units: Units, today: Day): Answer {
  if (verdict.kind === 'scattered')
    return {
      headline: t('Too scattered to tell.'),
      line: t('Your pace at {bpm} bpm varies a lot from run to run.', { bpm }),
    };
  const then = formatThen(verdict, today);
  if (verdict.kind === 'steady')
    return { headline: t('Your fitness is steady.'), line: t('About as fast at {bpm} bpm as {then}.', { bpm, then }) };
  const difference = formatDifference('fitness', verdict, units);
  return {
    headline: verdict.amount < 0 ? t('You’re getting fitter.') : t('Your fitness has dipped.'),
    line: sentences(
      t('{difference} at {bpm} bpm than {then}.', { difference, bpm, then }),
      formatWeather(verdict.warmerC),
    ),
  };
}

/** The verdict, or the typical pace and what a verdict still needs. */
export function fitnessHeadline(
  { bpm, trend, runsNeeded }: Fitness,
  units: Units,
  coverage: Coverage,
  today: Day,
): { measure: Measure; note: string } {
  if (trend.verdict) {
    const { headline, line } = fitnessAnswer(trend.verdict, bpm, units, today);
    return { measure: [{ value: headline }], note: line };
  }
  return {
    measure: inWords(paceMeasure(trend.median, units), (pace) => t('{pace} at {bpm} bpm', { pace, bpm })),
    note:
      coverage.latestRuns === null
        ? t('{count, plural, one {# more steady run} other {# more steady runs}} will show a trend.', {
            count: runsNeeded,
          })
        : t('Too few steady runs for a trend. Older runs are locked.'),
  };
}

export function formatNoFitness(coverage: Coverage, hasHeartRate: boolean): string {
  if (coverage.isSoFar) return t('None so far');
  if (!hasHeartRate) return t('Fitness needs runs with heart rate.');
  return coverage.latestRuns === null
    ? t('Needs steady runs of 15 minutes or more on level ground.')
    : t('No steady runs here. Older runs are locked.');
}
