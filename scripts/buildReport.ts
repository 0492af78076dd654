import { mapObjIndexed } from 'ramda';
import { condenseAll } from '../history/condense';
import type { History } from '../history/types';
import type { PeriodUnit } from '../src/interfaces/analysis';
import type { Lap } from '../src/interfaces/laps';
import type { Run } from '../src/interfaces/run';
import type { Units } from '../src/interfaces/settings';
import { isDay, monthOf, yearOf } from '../src/modules/basics/calendar/days';
import { formatPace } from '../src/modules/format/measures';
import { formatProblem } from '../src/modules/format/problems';
import { formatNoSplits } from '../src/modules/format/runDetail';
import { formatTakeaway } from '../src/modules/format/takeaways';
import { effortsOfRun } from '../src/modules/manyRuns/bests/rankings';
import type { RootStore } from '../src/stores/RootStore';
import { NodePhone } from '../stand-ins/NodePhone';
import { correctRun, typedMetres, type CorrectionFlag } from './correctRun';

export interface ReportOptions {
  readonly unlocked: boolean;
  readonly maxHr?: string;
  readonly units: Units;
  readonly nowMs: number;
  readonly condensed?: boolean;
  /** As `2027-04-25,42195`. */
  readonly race?: string;
  readonly weekStart?: 'mon' | 'sun';
  /** In the order in which they are made. */
  readonly corrections?: readonly CorrectionFlag[];
}

const orNull = <Key extends string>(keys: readonly Key[], valueOf: (key: Key) => number | undefined) =>
  Object.fromEntries(keys.map((key) => [key, valueOf(key) ?? null]));

const timedDistanceOf = ({ distanceM, durationSec }: Lap) => ({ distanceM, durationSec });

export async function describeRun(app: RootStore, { id }: Run) {
  const detail = app.openRun(id);
  await detail.load();
  const { run, splits, form, failure } = detail;
  if (failure || !run) throw new Error(`Run ${id} could not be read (${failure}).`);
  const displayed = (secPerKm: number | null) => (secPerKm === null ? null : formatPace(secPerKm, app.settings.units));
  const efforts = effortsOfRun(run);
  return {
    id,
    day: run.day,
    source: run.recording.sourceName,
    distanceM: run.distanceM,
    durationSec: run.durationSec,
    pace: displayed(app.runs.paceOf(run)),
    adjustedPace: displayed(app.runs.adjustedPaceOf(run)),
    avgHr: detail.avgHr,
    maxHr: detail.maxHr,
    cadence: form?.cadenceSpm ?? null,
    metresPerBeat: app.fitness.of('all')?.metresPerBeat.get(run) ?? null,
    strideLengthM: form?.strideLengthM ?? null,
    groundContactMs: form?.groundContactMs ?? null,
    powerW: form?.powerW ?? null,
    hasRoute: detail.outline !== null,
    effortsSec: orNull(app.bests.distances, (key) => efforts.find(({ distance }) => distance === key)?.durationSec),
    splits: (splits?.splits ?? []).map(({ distanceM, durationSec, medianHr, isEstimate }) => ({
      distanceM,
      durationSec,
      medianHr,
      isEstimate,
    })),
    kinds: run.kinds,
    isDoubtful: run.standing === 'doubtful',
    standing: run.standing,
    official: run.official && { distanceM: run.official.distanceM, durationSec: run.official.durationSec },
    counterpart: detail.ghost.duel && { runId: detail.ghost.duel.other.id, aheadSec: detail.ghost.aheadSec },
    fadeFromM: detail.milestones?.fadeStartM ?? null,
    climbM: run.climbM,
    levelDistanceM: run.summary?.levelDistanceM ?? null,
    laps: detail.laps.map(timedDistanceOf),
    reps: (detail.session?.reps ?? []).map(timedDistanceOf),
    lostM: detail.lostM,
    splitsFrom: splits?.basis ?? null,
    noSplitsReason: splits?.reason ? formatNoSplits(splits.reason) : null,
  };
}

/** What the five tabs show, over all of the visible history. */
export function describeTabs(app: RootStore) {
  const { runs, settings, overview, paceHeart, zones, daily, bests, routes, habits } = app;
  paceHeart.trends.showRange('all');
  const periodOf = (unit: PeriodUnit) => {
    const { current, earlier } = overview.periodOf(unit);
    const { distanceM, durationSec } = current;
    return { distanceM, durationSec, runs: current.runs, earlierM: earlier?.distanceM ?? null };
  };
  const fitness = app.fitness.of('all');
  const { progress } = app.race;
  const trend = fitness?.trend;
  const verdict = trend?.verdict;
  return {
    runCount: runs.countedCount,
    withoutDistance: runs.unmeasured.map(({ id, day, durationSec }) => ({ id, day, durationSec })),
    totals: overview.totals,
    periods: { week: periodOf('week'), month: periodOf('month'), year: periodOf('year') },
    yearOutlookM: app.goals.yearOutlook?.distanceM ?? null,
    months: overview
      .barsOf('month')
      .map(({ from, distanceM, partial }) => ({ month: monthOf(from), distanceM, partial })),
    weeks: overview
      .barsOf('week')
      .map(({ from, runs: count, distanceM, partial }) => ({ start: from, runs: count, distanceM, partial })),
    years: overview.barsOf('year').map(({ from, distanceM, partial }) => {
      const { year, longest, biggestMonth } = app.review.of(yearOf(from));
      return {
        year,
        distanceM,
        partial,
        longestRunId: longest?.id ?? null,
        biggestMonth: biggestMonth && monthOf(biggestMonth.from),
      };
    }),
    race: progress && {
      weeksToGo: progress.weeksToGo,
      weeklyM: progress.weeklyM,
      earlierRunId: progress.earlier?.run.id ?? null,
      earlierWeeklyM: progress.earlier?.weeklyM ?? null,
    },
    weekdayHours: habits.weekdayHours,
    usualWeekdays: habits.usualTimes.weekdays,
    usualHours: habits.usualTimes.hours,
    streakWeeks: habits.frequency.streakWeeks,
    takeaways: app.takeaways.all.map((takeaway) => formatTakeaway(takeaway, settings.units, runs.horizon.today)),
    zonesSec: paceHeart.zones?.map(({ timeSec }) => timeSec) ?? null,
    suggestedMaxHr: zones.suggestedMaxHr,
    fitness: {
      bpm: app.fitness.usualBpm,
      changeSecPerKm: verdict ? { steady: 0, change: verdict.amount }[verdict.kind] : null,
      ends: (trend?.earlier ? [trend.earlier, trend.latest] : []).map(({ from, to, value }) => ({
        from,
        to,
        secPerKm: value,
      })),
      group: fitness?.group ?? null,
      runs: fitness?.metresPerBeat.size ?? 0,
    },
    bests: mapObjIndexed(
      (_, key) => bests.topOf(key).map(({ run, durationSec }) => ({ runId: run.id, timeSec: durationSec })),
      bests.rankings,
    ),
    estimatesSec: orNull(
      ['5k', '10k', 'half', 'full'],
      (key) => bests.estimates?.times.find(({ distance }) => distance === key)?.durationSec,
    ),
    marathonRangeSec: bests.estimates?.marathonRangeSec ?? null,
    routes: routes.list.map((route) => ({
      name: route.name,
      runIds: route.runs.map(({ id }) => id),
      bestRunId: route.ranked.at(0)?.id ?? null,
    })),
    daily: { vo2max: daily.valuesOf('vo2max'), restingHr: daily.valuesOf('restingHr') },
  };
}

async function setRace(app: RootStore, typed: string): Promise<void> {
  const [day, metres, ...more] = typed.split(',').map((part) => part.trim());
  if (!isDay(day) || !(Number(metres) > 0) || more.length > 0)
    throw new Error(`--race "${typed}": use a day and metres, such as 2027-04-25,42195.`);
  const form = app.editRace();
  form.change({ day, distance: typedMetres(Number(metres)) });
  await form.submit();
  const problem = form.errors.day ?? form.errors.distance ?? form.failure;
  if (problem) throw new Error(`--race "${typed}": ${formatProblem(problem)}`);
}

/** Uses the app as a runner would, and returns what its screens would show. */
export async function buildReport(
  history: History,
  { unlocked, maxHr, units, nowMs, condensed, weekStart, race, corrections = [] }: ReportOptions,
) {
  const phone = new NodePhone(condensed ? condenseAll(history) : history, nowMs);
  phone.calendar.firstWeekday = weekStart === 'sun' ? 1 : 2;
  const app = phone.createApp();
  try {
    await app.start();
    await app.settings.setUnits(units);
    const maxHrError = maxHr === undefined ? null : await app.settings.setMaxHr(maxHr);
    if (maxHrError) throw new Error(`--max-hr "${maxHr}": ${formatProblem(maxHrError)}`);
    if (unlocked) await app.unlock.buy();
    await app.pipeline.connect();
    await app.idle();
    const failure = app.sync.failure ?? app.coverage.failure ?? app.daily.failure;
    if (failure) throw new Error(`The sync failed (${failure}).`);

    for (const flag of corrections) await correctRun(app, flag);
    if (race !== undefined) await setRace(app, race);
    // First, as opening a run reads in full what a long history left by the minute.
    const runs = [];
    for (const run of app.runs.visible) runs.push(await describeRun(app, run));
    await app.idle();
    return { ...describeTabs(app), runs };
  } finally {
    await app.stop();
  }
}
