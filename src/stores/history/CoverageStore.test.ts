import * as fc from 'fast-check';
import { daysAgo, idOf, spans } from '../../../tests/support/builders';
import { gate, install, settle } from '../../../tests/support/phone';
import { formatHeldBests, formatNoBest, formatProgress, formatRank } from '../../modules/format/bests';
import { streakMeasures } from '../../modules/format/habits';
import { measureText } from '../../modules/format/measures';
import { formatPeriodChange, yearHeadline } from '../../modules/format/periods';
import { formatTakeaway } from '../../modules/format/takeaways';

const SAYS_WHAT_IT_COVERS = /latest \d|so far|lock|\d\+/i;

/** Each claim that carries its own coverage, by where it stands. The banner speaks for the rest of a tab. */
function claimsOf(app, ids) {
  const { bests, habits, overview, form, runs } = app;
  const { whole, ofWorkouts } = app.coverage;
  const claims = {};
  for (const run of ids.map((id) => runs.findVisible(id))) {
    const held = bests.heldBy(run);
    if (held.length > 0) claims[`medal ${run.id}`] = formatHeldBests(held, whole);
    for (const { distance, rank, of } of bests.rankedEffortsOf(run))
      claims[`${distance} ${run.id}`] = formatRank(rank, of, whole);
  }
  for (const { distance, best } of bests.rows) {
    if (best === 'notRun') claims[`best ${distance}`] = formatNoBest(best, whole);
    const progress = best.run && formatProgress(bests.progressionOf(distance), bests.rankings[distance].length, whole);
    if (progress) claims[`progress ${distance}`] = progress;
  }
  // Unlocking adds the total of a first year that is not compared, and takes nothing back.
  const uncompared = (text) => text.replace(/In all of .*|Nothing to compare with.*|\d+ runs · .*/, 'Not compared');
  for (const unit of ['week', 'month', 'year'])
    claims[unit] = uncompared(formatPeriodChange(overview.periodOf(unit), 'km'));
  for (const takeaway of app.takeaways.all) {
    // The others give way to these, or describe their own chart.
    if (takeaway.kind === 'best' || (takeaway.kind === 'weeks' && takeaway.count === 4))
      claims[takeaway.kind] = formatTakeaway(takeaway, 'km', app.calendar.today);
  }
  const streaks = streakMeasures(habits.frequency, ofWorkouts);
  const year = yearHeadline(form.lead, 'km');
  return {
    ...claims,
    streak: measureText(streaks.current),
    longestStreak: measureText(streaks.longest),
    yearLead: `${measureText(year.measure)} ${uncompared(year.note)}`,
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
