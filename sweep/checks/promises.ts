import type { CalendarDay } from '../../src/interfaces/habits';
import type { FormMetric } from '../../src/interfaces/trends';
import type { RootStore } from '../../src/stores/RootStore';

// What the free app promises for unlocking is there once it is unlocked.

/** What was promised, and whether it is there. */
export type Pledge = readonly [what: string, isKept: () => boolean];

export function promisesOf({ overview, form, paceHeart, review, bests, habits }: RootStore): Pledge[] {
  const pledges: Pledge[] = [];
  for (const unit of ['month', 'year'] as const) {
    if (overview.periodOf(unit).whyNot?.reason === 'locked')
      pledges.push([`a comparison with last ${unit}`, () => overview.periodOf(unit).earlier !== null]);
  }
  if (form.lead.whyNot?.reason === 'locked')
    pledges.push(['a comparison of years', () => form.lead.distancesM !== null]);
  for (const year of review.years) {
    const { whyNot, totals } = review.of(year);
    if (whyNot?.reason === 'locked') pledges.push([`a comparison of ${year}`, () => review.of(year).earlierM !== null]);
    if (totals.runs === 0) pledges.push([`the runs of ${year}`, () => review.of(year).totals.runs > 0]);
  }
  for (let year = habits.years.first; year <= habits.years.last; year++) {
    const hasDays = (state: CalendarDay['state']) => {
      habits.setYear(year);
      return habits.calendar.days.some((day) => day.state === state);
    };
    if (hasDays('locked') && !hasDays('run')) pledges.push([`the calendar of ${year}`, () => hasDays('run')]);
  }
  for (const metric of [...(form.absent.get('locked') ?? []), ...(paceHeart.absent.get('locked') ?? [])])
    pledges.push([`values of ${metric}`, () => form.trends.latestOf(metric as FormMetric) !== null]);
  for (const { distance } of bests.rows.filter(({ best }) => best === 'locked'))
    pledges.push([
      `a run as long as the ${distance}`,
      () => bests.rows.every((row) => row.distance !== distance || row.best !== 'notRun'),
    ]);
  return pledges;
}
