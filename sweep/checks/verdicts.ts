import { equals } from 'ramda';
import type { DayRange } from '../../src/interfaces/run';
import type { Units } from '../../src/interfaces/settings';
import type { Metric, Trend } from '../../src/interfaces/trends';
import { addDays } from '../../src/modules/basics/calendar/days';
import { measureText } from '../../src/modules/format/measures';
import { METRICS } from '../../src/modules/format/metrics';
import { formatPastChange } from '../../src/modules/format/periods';
import { formatTakeaway } from '../../src/modules/format/takeaways';
import { formatChange } from '../../src/modules/format/trends';
import { RANGES } from '../../src/modules/manyRuns/trends/ranges';
import { directionOf } from '../../src/modules/manyRuns/trends/verdict';
import { totalsOf } from '../../src/modules/manyRuns/volume/totals';
import type { RootStore } from '../../src/stores/RootStore';
import { expectSame, type Fail } from '../scene';

// A headline is the difference of its two marked figures, and a takeaway agrees with the chart that it opens.
// No takeaway says that there is nothing to say, nothing scolds a comeback, and after the pass nothing is "so far".

const NOTHING_TO_SAY = /no (clear )?trend|too (few|little|scattered)|not enough/i;
const SCOLDING = /slower|down \d|below|behind/i;

/** The first figure of a text, as a number. */
function figureIn(text: string): number {
  const [, first, second] = /(\d+(?:\.\d+)?)(?::(\d\d))?/.exec(text) ?? [];
  return second ? Number(first) * 60 + Number(second) : Number(first);
}

function checkHeadline(metric: Metric, trend: Trend | null | undefined, units: Units, today: string, fail: Fail): void {
  if (!trend?.earlier || trend.verdict?.kind !== 'change') return;
  const [earlier, latest] = [trend.earlier, trend.latest].map(({ value }) =>
    figureIn(measureText(METRICS[metric].measureOf(value, units))),
  );
  const said = formatChange(metric, trend, units, today);
  expectSame(fail, `the headline of ${metric} and its two figures`, [figureIn(said), Math.abs(latest - earlier)]);
  if (figureIn(said) === 0 || /slower|higher|longer/.test(said) !== latest > earlier)
    fail(`"${said}" points the other way`);
}

function checkOpenedCharts({ takeaways, paceHeart, fitness, overview, runs }: RootStore, fail: Fail): void {
  for (const takeaway of takeaways.all) {
    const disagree = () => fail(`the takeaway "${takeaway.kind}" and its chart disagree`);
    if ('range' in takeaway) {
      paceHeart.trends.showRange(takeaway.range);
      const trend = takeaway.kind === 'fitness' ? fitness.of(takeaway.range)?.trend : paceHeart.trends.of('pace');
      if (takeaway.kind === 'typical') {
        if (!equals(takeaway.latest, trend?.latest)) disagree();
      } else if (takeaway.kind === 'monthPace') {
        if (trend?.verdict && directionOf(trend.verdict) !== directionOf(takeaway.verdict)) disagree();
      } else if (trend?.isPast || !equals(takeaway.verdict, trend?.verdict)) disagree();
    }
    const totalOf = (days: DayRange) => totalsOf(overview.runsOf(days)).distanceM;
    const until = addDays(runs.horizon.today, 2);
    if (takeaway.kind === 'biggestWeek' && Math.abs(totalOf(takeaway.week) - takeaway.distanceM) > 1) disagree();
    if (takeaway.kind === 'habit' && Math.abs(totalOf({ from: takeaway.from, to: until }) - takeaway.distanceM) > 1)
      disagree();
  }
}

/** Cheap enough for each day of a history. */
export function checkTakeaways(app: RootStore, fail: Fail): void {
  const { takeaways, runs, settings } = app;
  const said = takeaways.all.map((takeaway) => formatTakeaway(takeaway, settings.units, runs.horizon.today));
  for (const text of said) {
    if (NOTHING_TO_SAY.test(text)) fail(`"${text}" is no takeaway`);
    if (runs.horizon.comeback && SCOLDING.test(text)) fail(`"${text}" scolds a comeback`);
  }
  checkOpenedCharts(app, fail);
}

export function checkVerdicts(app: RootStore, fail: Fail): void {
  const { paceHeart, form, fitness, routes, coverage, overview, race, runs } = app;
  const { today, comeback } = runs.horizon;
  checkTakeaways(app, fail);
  for (const range of RANGES) {
    paceHeart.trends.showRange(range);
    form.trends.showRange(range);
    const paces: [Metric, Trend | null | undefined][] = [
      ['fitness', fitness.of(range)?.trend],
      ['pace', paceHeart.trends.of('pace')],
      ['adjustedPace', paceHeart.trends.of('adjustedPace')],
      ...routes.list.map((route): [Metric, Trend | null] => ['pace', routes.paceTrendOf(route)]),
    ];
    const others: typeof paces = [
      ['heartRate', paceHeart.trends.of('heartRate')],
      ...(['vo2max', 'restingHr', 'cadence', 'strideLength'] as const).map((metric): [Metric, Trend | null] => [
        metric,
        form.trends.of(metric),
      ]),
    ];
    for (const [metric, trend] of [...paces, ...others])
      for (const units of ['km', 'mi'] as const) checkHeadline(metric, trend, units, today, fail);
    if (comeback && paces.some(([, trend]) => directionOf(trend?.verdict) > 0)) fail('a chart scolds a comeback');
    if (coverage.since(paceHeart.trends.firstDay).isSoFar) fail(`the range ${range} is still "so far"`);
  }
  const { pastPeriod } = overview;
  if (comeback && (app.comparisons.peersOf(runs.counted[0])?.gainSecPerKm ?? 0) < 0)
    fail('the latest run scolds a comeback');
  if (comeback && pastPeriod && SCOLDING.test(formatPastChange(race.allowingForRest(pastPeriod))))
    fail('the period scolds a comeback');
  if (coverage.whole.isSoFar) fail('the pass has ended, and figures are still "so far"');
}
