import type { Run, Standing } from '../../src/interfaces/run';
import type { Trend } from '../../src/interfaces/trends';
import { daysOfYear, yearOf } from '../../src/modules/basics/calendar/days';
import type { Use } from '../../src/modules/manyRuns/counting/standing';
import { longestOf } from '../../src/modules/manyRuns/volume/totals';
import type { RootStore } from '../../src/stores/RootStore';
import { expectSame, nameOf, type Fail, type Scene } from '../scene';
import { expectRestored, tabsOf } from './corrections';

// A run enters just what its standing allows. The table is written out again, so that a change to the app's own is caught.

const ALLOWED: Readonly<Record<Use, readonly Standing[]>> = {
  totals: ['sound', 'leftOut', 'doubtful'],
  trends: ['sound', 'leftOut'],
  records: ['sound'],
};

type Shown = Readonly<Record<string, readonly (Run | null | undefined)[]>>;

const runsOf = (trend: Trend | null | undefined) => trend?.points.map(({ run }) => run) ?? [];

function inTrends({ paceHeart, form, fitness, comparisons, routes, takeaways, runs }: RootStore): Shown {
  paceHeart.trends.showRange('all');
  form.trends.showRange('all');
  const latest = runs.visible.slice(0, 5);
  const clouds = latest.flatMap((run) => comparisons.cloudOf(run) ?? []);
  return {
    'the pace chart': runsOf(paceHeart.trends.of('pace')),
    'the heart rate chart': runsOf(paceHeart.trends.of('heartRate')),
    'the form charts': (['cadence', 'strideLength', 'groundContact', 'power'] as const).flatMap((metric) =>
      runsOf(form.trends.of(metric)),
    ),
    'the fitness chart': runsOf(fitness.of('all')?.trend),
    'a route’s chart': routes.list.flatMap((route) => runsOf(routes.paceTrendOf(route))),
    'the cloud': clouds.flatMap(({ own, recent, others }) => [own, ...recent, ...others].map(({ run }) => run)),
    'a comparison': latest.flatMap((run) => [
      ...(comparisons.likeRunsOf(run)?.runs ?? []),
      ...comparisons.mostAlike(run),
    ]),
    'a takeaway': takeaways.all.map((takeaway) => ('run' in takeaway ? takeaway.run : null)),
  };
}

function inRecords(app: RootStore): Shown {
  const { bests, routes, review, race, comparisons, runs } = app;
  const yearList = app.listRuns({ days: daysOfYear(yearOf(app.calendar.today)) });
  return {
    'the bests': [
      ...Object.values(bests.rankings)
        .flat()
        .map(({ run }) => run),
      ...bests.rows.map(({ untimed }) => untimed),
    ],
    'the estimates': [bests.estimates?.from.run],
    'a route’s ranks': routes.list.flatMap(({ ranked }) => ranked),
    '"longest"': [
      ...review.years.map((year) => review.of(year).longest),
      race.progress?.longest,
      yearList.summary?.longest,
    ],
    gold: review.allRings.ticks.filter(({ look }) => look === 'marathon').map(({ run }) => run),
    'the earlier races': race.earlierRuns,
    'a claim': runs.visible.slice(0, 5).filter((run) => comparisons.claimOf(run)),
    'the line of the fastest': comparisons.cloudOfBests?.fastest.map(({ run }) => run) ?? [],
  };
}

export function checkStanding(app: RootStore, fail: Fail): void {
  const { runs, overview, shoes, paceHeart, bests } = app;
  const shown = { trends: inTrends(app), records: inRecords(app) };
  for (const use of ['trends', 'records'] as const) {
    for (const [place, entered] of Object.entries(shown[use])) {
      const intruder = entered.find((run) => run && !ALLOWED[use].includes(run.standing));
      if (intruder) fail(`${nameOf(intruder)} is ${intruder.standing}, and in ${place}`);
    }
  }

  const allowedIn = (use: Use) => runs.all.filter((run) => runs.isVisible(run) && ALLOWED[use].includes(run.standing));
  const paced = allowedIn('trends').filter((run) => runs.paceOf(run) !== null && !run.isInflated);
  const timed = allowedIn('records').filter(({ summary }) => summary?.effortsSec['1k']);
  const worn = runs.all.filter(({ standing }) => ALLOWED.totals.includes(standing));
  expectSame(fail, 'the runs in the totals', [overview.totals.runs, allowedIn('totals').length]);
  expectSame(fail, 'the runs on the shoe', [shoes.wear[0].runCount, worn.length]);
  expectSame(fail, 'the runs in the pace chart', [shown.trends['the pace chart'].length, paced.length]);
  expectSame(fail, 'the runs in the zones', [paceHeart.zoneTime.runs, allowedIn('trends').length]);
  expectSame(fail, 'the runs with a 1 km', [bests.rankings['1k'].length, timed.length]);
}

/** Gives the runs that are most on show each of the runner's two marks, and takes it back. */
export async function checkMarks({ app, pick }: Scene, fail: Fail): Promise<void> {
  const { runs, bests, corrections } = app;
  const onShow = [runs.visible.at(0), longestOf(runs.visible), bests.estimates?.from.run, pick(bests.held)?.run];
  const chosen = [...new Set(onShow)].filter((run) => run !== null && run !== undefined);
  const before = tabsOf(app);
  for (const mark of ['leftOut', 'notCounted'] as const) {
    for (const run of chosen) await corrections.mark(run, mark, true);
    await app.idle();
    checkStanding(app, (what) => fail(`with runs ${mark}, ${what}`));
    for (const run of chosen) await corrections.mark(run, mark, false);
    await app.idle();
  }
  expectRestored(fail, 'taking marks back', before, tabsOf(app));
}
