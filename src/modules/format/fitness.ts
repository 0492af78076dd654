import type { Coverage } from '../../interfaces/coverage';
import type { Fitness } from '../../interfaces/fitness';
import type { Units } from '../../interfaces/settings';
import { formatLongMonth } from './dates';
import { inWords, paceGapMeasure, paceMeasure, type Measure } from './measures';
import { sentences, t } from './words';

/** "12 s/km faster". */
export const paceChange = (changeSecPerKm: number, units: Units): Measure =>
  inWords(paceGapMeasure(changeSecPerKm, units), (gap) =>
    changeSecPerKm < 0 ? t('{gap} faster', { gap }) : t('{gap} slower', { gap }),
  );

export function formatWeather(warmerC: number | null): string | null {
  if (warmerC === null) return null;
  return warmerC > 0 ? t('It was much cooler then.') : t('It was much warmer then.');
}

/** The verdict, or the typical pace and what a verdict still needs. */
export function fitnessHeadline(
  { bpm, trend, verdict, runsNeeded }: Fitness,
  units: Units,
  coverage: Coverage,
): { measure: Measure; note: string } {
  if (verdict) {
    const measure =
      verdict.changeSecPerKm === 0 ? [{ value: t('About the same') }] : paceChange(verdict.changeSecPerKm, units);
    return {
      measure,
      note: sentences(
        t('At {bpm} bpm, against {month}.', { bpm, month: formatLongMonth(verdict.earlier.from) }),
        formatWeather(verdict.warmerC),
      ),
    };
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
