import type { Run } from '../src/interfaces/run';
import type { Metric } from '../src/interfaces/trends';
import { effortMarks, formatNoBest, formatRank } from '../src/modules/format/bests';
import { duelVerdict, formatClaim, peerVerdict } from '../src/modules/format/comparison';
import { formatAbsence } from '../src/modules/format/coverage';
import { describeSource, formatNoEstimates } from '../src/modules/format/estimates';
import { fitnessHeadline, formatNoFitness } from '../src/modules/format/fitness';
import { calendarHeadline, streakMeasures } from '../src/modules/format/habits';
import { measureText, type Measure } from '../src/modules/format/measures';
import { formatPastChange, formatPeriodChange, yearHeadline } from '../src/modules/format/periods';
import { countdownAnswer } from '../src/modules/format/race';
import { formatYearChange } from '../src/modules/format/review';
import { formatPlace } from '../src/modules/format/routes';
import { formatNoSplits } from '../src/modules/format/runDetail';
import { pacingAnswer } from '../src/modules/format/splits';
import { standingMark } from '../src/modules/format/standing';
import { formatTakeaway } from '../src/modules/format/takeaways';
import { formatChange, formatZoneSources } from '../src/modules/format/trends';
import type { Answer } from '../src/modules/format/words';
import type { TrendsStore } from '../src/stores/analysis/TrendsStore';
import type { RootStore } from '../src/stores/RootStore';
import type { RunDetailStore } from '../src/stores/screens/RunDetailStore';

/** What the screens say, by the card or row that says it. */
export type Sentences = [place: string, text: string][];

const PERIODS = ['week', 'month', 'year'] as const;

const headlineText = ({ measure, note }: { measure: Measure; note: string }) => `${measureText(measure)} | ${note}`;

const answerText = ({ headline, line }: Answer) => `${headline} | ${line}`;

function onOverview({ overview, race, takeaways, calendar, settings: { units } }: RootStore): Sentences {
  const periods = PERIODS.map((unit): Sentences[number] => {
    overview.setPeriodUnit(unit);
    const { period, pastPeriod } = overview;
    return [
      `this ${unit}`,
      pastPeriod ? formatPastChange(race.allowingForRest(pastPeriod)) : formatPeriodChange(period, units),
    ];
  });
  const told = takeaways.all.map((each): Sentences[number] => [
    'takeaway',
    formatTakeaway(each, units, calendar.today),
  ]);
  const { next, progress } = race;
  return [
    ...periods,
    ...told,
    ['race', next && progress ? answerText(countdownAnswer(next, 'Half', progress, units)) : ''],
  ];
}

function ofTrends<Name extends Metric>(app: RootStore, trends: TrendsStore<Name>, metrics: readonly Name[]): Sentences {
  return metrics.map((metric) => {
    const trend = trends.of(metric);
    return [metric, trend ? formatChange(metric, trend, app.settings.units, app.calendar.today) : ''];
  });
}

function onCharts(app: RootStore): Sentences {
  const {
    paceHeart,
    form,
    coverage,
    calendar,
    settings: { units },
  } = app;
  const { trends } = paceHeart;
  const [fitness, covered] = [app.fitness.of(trends.range), coverage.since(trends.firstDay)];
  const absences = [...paceHeart.absent.keys(), ...form.absent.keys()];
  return [
    [
      'fitness',
      fitness
        ? headlineText(fitnessHeadline(fitness, units, calendar.today))
        : formatNoFitness(app.fitness.whyNone(trends.range), covered),
    ],
    ...ofTrends(app, trends, ['pace', 'heartRate']),
    ['zones', formatZoneSources(paceHeart.zoneTime, covered)],
    ...ofTrends(app, form.trends, ['vo2max', 'restingHr', 'cadence', 'power']),
    ...absences.map((absence): Sentences[number] => ['no data', formatAbsence(absence, coverage.whole)]),
    ['year over year', headlineText(yearHeadline(form.lead, units))],
  ];
}

function onBestsAndHabits({ bests, habits, review, coverage, settings: { units } }: RootStore): Sentences {
  const { estimates, estimateRules, estimatesCoverage } = bests;
  return [
    ...bests.rows.map(({ best }): Sentences[number] => [
      'best',
      typeof best === 'string' ? formatNoBest(best, coverage.whole) : effortMarks(best),
    ]),
    [
      'estimates',
      estimates
        ? describeSource(estimates, units).title
        : formatNoEstimates(estimateRules, estimatesCoverage, bests.whyNoEstimates),
    ],
    ['calendar', headlineText(calendarHeadline(habits.calendar, units))],
    ['streak', measureText(streakMeasures(habits.frequency, coverage.ofWorkouts).current)],
    ...review.years.map((year): Sentences[number] => ['review', formatYearChange(review.of(year), units) ?? '']),
  ];
}

export function sentencesOfRun(app: RootStore, run: Run, detail: RunDetailStore): Sentences {
  const {
    comparisons,
    routes,
    bests,
    coverage,
    settings: { units },
  } = app;
  const [claim, peers, route] = [comparisons.claimOf(run), comparisons.peersOf(run), routes.of(run)];
  const { duel, gap, aheadSec } = detail.ghost;
  const { splits, halves, milestones } = detail;
  const verdict = duel ? duelVerdict(run, duel, gap && aheadSec, units) : peers && peerVerdict(peers, units);
  return [
    ['standing', standingMark(run.standing) ?? ''],
    ['claim', claim ? formatClaim(claim, coverage.whole) : ''],
    ['comparison', verdict ? answerText(verdict) : ''],
    ['splits', splits?.reason ? formatNoSplits(splits.reason) : answerText(pacingAnswer(halves, milestones, units))],
    ['place on route', route ? formatPlace(routes.placeOf(run, route), route, coverage.whole) : ''],
    ...bests
      .rankedEffortsOf(run)
      .filter(({ isTop }) => isTop)
      .slice(0, 1)
      .map(({ rank, of }): Sentences[number] => ['effort', formatRank(rank, of, coverage.whole)]),
  ];
}

export const sentencesOfTabs = (app: RootStore): Sentences => [
  ...onOverview(app),
  ...onCharts(app),
  ...onBestsAndHabits(app),
];
