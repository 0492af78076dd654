import { sum } from 'ramda';
import { yearOf } from '../../src/modules/basics/calendar/days';
import { TOP_PLACES } from '../../src/modules/manyRuns/bests/rankings';
import type { RootStore } from '../../src/stores/RootStore';
import type { RunDetailStore } from '../../src/stores/screens/RunDetailStore';
import { expectSame, nameOf, type Fail } from '../scene';

// What two screens both show is the same on both.

const metresIn = (parts: readonly { distanceM: number }[]) => sum(parts.map(({ distanceM }) => distanceM));

function checkVolume(app: RootStore, fail: Fail): void {
  const { overview, habits, review, form, calendar } = app;
  const headings = app.listRuns().items.flatMap((item) => ('heads' in item ? item.totals : []));
  const bars = (['week', 'month', 'year'] as const).map((unit) => overview.barsOf(unit));
  expectSame(fail, 'the total distance', [overview.totals.distanceM, metresIn(headings), ...bars.map(metresIn)]);
  expectSame(fail, 'the number of runs', [
    overview.totals.runs,
    sum(headings.map(({ runs }) => runs)),
    sum(habits.weekdayHours.flat()),
  ]);
  for (const bar of bars[2].filter(({ from }) => from <= calendar.today)) {
    const year = yearOf(bar.from);
    habits.setYear(year);
    const line = form.years.find((each) => each.year === year);
    const shown = [
      bar,
      review.of(year).totals,
      line ?? { distanceM: 0 },
      { distanceM: metresIn(habits.calendar.days) },
    ];
    expectSame(
      fail,
      `the distance of ${year}`,
      shown.map(({ distanceM }) => distanceM),
    );
  }
  const { current, earlier } = overview.periodOf('year');
  expectSame(fail, 'last year by this day', [earlier?.distanceM ?? null, review.of(yearOf(current.from)).earlierM]);
  const { distancesM, other } = form.lead;
  if (earlier && distancesM && other?.year === yearOf(earlier.from) && earlier.to >= earlier.from)
    expectSame(fail, 'last year on Overview and on Form', [earlier.distanceM, distancesM[1]]);
}

function checkRecords({ bests, routes }: RootStore, fail: Fail): void {
  for (const { distance, best, untimed } of bests.rows) {
    if (typeof best === 'string') continue;
    const onItsPage = bests.rankedEffortsOf(best.run).find((effort) => effort.distance === distance);
    expectSame(fail, `the best ${distance}`, [
      best.durationSec,
      bests.topOf(distance)[0].durationSec,
      onItsPage?.durationSec,
    ]);
    if (onItsPage?.rank !== 1 || bests.heldBy(best.run).includes(distance) === (untimed !== null))
      fail(`the best ${distance} and the medal of ${nameOf(best.run)} disagree`);
  }
  for (const route of routes.list) {
    if (route.runs.some((run) => routes.nameOf(run) !== route.name)) fail(`a run of ${route.name} names another route`);
    if (route.ranked.slice(0, TOP_PLACES).some((run, index) => routes.placeOf(run, route) !== index + 1))
      fail(`the ranks of ${route.name} disagree`);
  }
}

export function checkAgreement(app: RootStore, fail: Fail): void {
  checkVolume(app, fail);
  checkRecords(app, fail);
}

/** A run's row is made from its summary, and its page from its samples. */
export function checkRunAgreement({ run, analysis, splits, lostM, ghost }: RunDetailStore, fail: Fail): void {
  if (!run || !analysis) return fail('a visible run does not open');
  const what = (figure: string) => `the ${figure} of ${nameOf(run)}`;
  const ofSplits = splits?.splits;
  expectSame(fail, what('distance'), [
    run.distanceM,
    analysis.run.distanceM,
    ofSplits ? metresIn(ofSplits) + lostM : run.distanceM,
  ]);
  const splitsSec = ofSplits ? sum(ofSplits.map(({ durationSec }) => durationSec)) : run.durationSec;
  expectSame(fail, what('time'), [run.durationSec, analysis.run.durationSec, splitsSec]);
  expectSame(fail, what('heart rate'), [run.avgHr, analysis.heartRate.avgHr]);
  if (ghost.duel?.isAsLong && ghost.gap) expectSame(fail, what('gap'), [ghost.duel.aheadSec, ghost.aheadSec]);
}
