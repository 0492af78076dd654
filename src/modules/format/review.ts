import type { Rings, YearReview } from '../../interfaces/review';
import type { Units } from '../../interfaces/settings';
import { measure, measureText } from './measures';
import { roundedLead } from './periods';
import { sentences, t } from './words';

/** The year's distance against the year before. Null where there is none to hold it against. */
export function formatYearChange(
  { year, totals, earlierM, whyNot, partial, isOver }: YearReview,
  units: Units,
): string | null {
  if (partial) return totals.runs === 0 ? t('Unlock all runs to see this year.') : t('Without its locked runs.');
  if (whyNot?.reason === 'locked') return t('Unlock to compare with {year}.', { year: year - 1 });
  if (earlierM === null) return null;
  const lead = roundedLead(totals.distanceM, earlierM, units);
  const [side, gap] = [lead === 0 ? 'same' : lead > 0 ? 'more' : 'less', measureText(measure(Math.abs(lead), units))];
  return isOver
    ? t(
        '{side, select, more {{gap} more than in {year}} less {{gap} less than in {year}} other {As far as in {year}}}',
        { side, gap, year: year - 1 },
      )
    : t(
        '{side, select, more {{gap} ahead of {year} so far} less {{gap} behind {year} so far} other {Level with {year} so far}}',
        { side, gap, year: year - 1 },
      );
}

export function ringsSummary({ years, ticks }: Rings): string {
  const countOf = (look: string) => ticks.filter((tick) => tick.look === look).length;
  const [marathons, locked] = [countOf('marathon'), countOf('locked')];
  return sentences(
    years.length === 1
      ? t('The ring of {year}, with {runs, plural, one {# run} other {# runs}}.', {
          year: years[0],
          runs: ticks.length,
        })
      : t('A ring for each year from {first} to {last}, with {runs, number} runs.', {
          first: years[0],
          last: years[years.length - 1],
          runs: ticks.length,
        }),
    marathons > 0 &&
      t('{count, plural, one {# is a marathon or more.} other {# are a marathon or more.}}', { count: marathons }),
    locked > 0 && t('{count, plural, one {# is locked.} other {# are locked.}}', { count: locked }),
  );
}

/** How to read the picture. */
export function ringsKey({ ticks }: Rings): string {
  const has = (look: string) => ticks.some((tick) => tick.look === look);
  if (has('locked')) return t('A tick for each run. The grey ones are locked.');
  return sentences(
    t('A tick for each run: longer is farther, greener is faster.'),
    has('marathon') && t('Gold is a marathon or more.'),
  );
}
