import * as fc from 'fast-check';
import { daysAgo, idOf, spans } from '../../tests/support/builders';
import { gate, install, settle } from '../../tests/support/phone';
import { formatHeldBests, formatProgress, NO_BEST_MESSAGES, rankLines } from '../modules/format/bests';
import { covered } from '../modules/format/coverage';
import { streakMeasures, usualWeekdaysText } from '../modules/format/habits';
import { measureText } from '../modules/format/measures';
import { formatPeriodChange, yearHeadline } from '../modules/format/periods';
import { formatPeerComparison, formatTakeaway } from '../modules/format/takeaways';
import { typicalMeasure } from '../modules/format/trends';

const SAYS_WHAT_IT_COVERS = /latest \d|so far|analysed|locked|\d\+/i;

/** Each claim that the app words about these runs or the whole history, by where it stands. */
function claimsOf(app, ids) {
  const { bests, habits, overview, form, routes, runs, paceHeart } = app;
  const { whole, ofWorkouts } = app.coverage;
  const claims = {};
  for (const run of ids.map((id) => runs.visibleFor(id))) {
    const held = bests.heldBy(run);
    if (held.length > 0) claims[`medal ${run.id}`] = formatHeldBests(held, whole);
    for (const { distance, rank, of } of bests.rankedEffortsOf(run))
      claims[`${distance} ${run.id}`] = rankLines(rank, of, whole).join(' ');
    claims[`peers ${run.id}`] = formatPeerComparison(app.openRun(run.id).comparison, 'km');
  }
  for (const { distance, best } of bests.standings) {
    claims[`best ${distance}`] = best === 'notRun' ? NO_BEST_MESSAGES[best] : covered(best.run?.id ?? best, whole);
    const progress = best.run && formatProgress(bests.progressionOf(distance), bests.rankings[distance].length, whole);
    if (progress) claims[`progress ${distance}`] = progress;
  }
  for (const unit of ['week', 'month', 'year']) claims[unit] = formatPeriodChange(overview.periodOf(unit), 'km');
  for (const takeaway of overview.takeaways) {
    // Months that are named say what is covered.
    if (takeaway.earlierMonths?.length !== 1 && takeaway.earlierMonths?.length !== 2)
      claims[takeaway.kind] = formatTakeaway(takeaway, 'km');
  }
  const streaks = streakMeasures(habits.frequency, ofWorkouts);
  const year = yearHeadline(form.lead, 'km');
  paceHeart.trends.setRange('3months');
  const pace = paceHeart.trends.of('pace');
  return {
    ...claims,
    estimates: covered(
      String(bests.estimates?.times.map(({ durationSec }) => durationSec) ?? ''),
      bests.estimatesCoverage,
    ),
    routes: covered(routes.list.map((route) => route.runs.length).join(), whole),
    streak: measureText(streaks.current),
    longestStreak: measureText(streaks.longest),
    usual: covered(usualWeekdaysText(habits.usualTimes), ofWorkouts),
    yearLead: `${measureText(year.measure)} ${year.note}`,
    pace: pace && measureText(typicalMeasure('pace', pace, 'km', app.coverage.since(paceHeart.trends.firstDay))),
  };
}

const plainOf = (claims) =>
  Object.fromEntries(Object.entries(claims).filter(([, text]) => !SAYS_WHAT_IT_COVERS.test(text)));

const step = fc.record({
  restDays: fc.oneof(
    { weight: 12, arbitrary: fc.integer({ min: 1, max: 9 }) },
    { weight: 1, arbitrary: fc.integer({ min: 10, max: 300 }) },
  ),
  km: fc.constantFrom(3, 5, 5, 5, 6, 11),
  secPerKm: fc.integer({ min: 270, max: 360 }),
  hasSamples: fc.boolean(),
});

test('property: a claim that does not say what it covers is the same while runs are locked or unread', () =>
  fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 21, maxLength: 45, size: 'max' }), async (steps) => {
      let days = -1;
      const entries = steps.map(({ restDays, km, secPerKm, hasSamples }) => {
        const [distanceM, durationSec] = [km * 1000, km * secPerKm];
        const distance = hasSamples ? spans(0, durationSec, secPerKm / 5, 200) : [];
        return daysAgo((days += restDays), { distanceM, durationSec, samples: { distance } });
      });
      const ids = entries.slice(0, 20).map(idOf);
      const { phone, app } = await install(entries, { inMemory: true });
      const locked = claimsOf(app, ids);

      const held = gate();
      phone.health.beforeQuery = (_, uuid) => uuid && held.opened;
      await app.unlock.buy();
      const inMidPass = claimsOf(app, ids);
      held.open();
      await settle(app);

      expect(claimsOf(app, ids)).toMatchObject(plainOf(locked));
      expect(claimsOf(app, ids)).toMatchObject(plainOf(inMidPass));
    }),
  ));
