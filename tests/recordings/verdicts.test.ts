import { mean, pick, range, sortBy } from 'ramda';
import { seededRandom } from '../../history/random';
import { fitnessOf } from '../../src/modules/manyRuns/fitness/fitness';
import { siftForFitness } from '../../src/modules/manyRuns/fitness/fitnessRuns';
import { speedTakeaway } from '../../src/modules/manyRuns/takeaways/speed';
import { directionOf } from '../../src/modules/manyRuns/trends/verdict';
import { checkTakeaways } from '../../sweep/checks/verdicts';
import { CROWD, measured, openOn } from './support';

const DAY_MS = 86_400_000;

/** What Overview says of speed, against the chart that it opens. */
function disagreements(app) {
  const { takeaways, fitness, paceHeart, calendar } = app;
  const { speed } = takeaways;
  if (!speed) return [];
  paceHeart.trends.showRange(speed.range);
  const [ofFitness, ofPace] = [fitness.of(speed.range)?.trend.verdict, paceHeart.trends.of('pace')?.verdict];
  const faults = {
    'apart without a reason': directionOf(ofFitness) * directionOf(ofPace) < 0 && !paceHeart.paceReason,
  };
  const found = Object.keys(faults).filter((fault) => faults[fault]);
  checkTakeaways(app, (fault) => found.push(fault));
  return found.map((fault) => `${calendar.today}: ${fault}`);
}

test.each(['watch-nrc-history', 'crowd/03', 'crowd/09', 'crowd/13', 'crowd/16', 'crowd/27'])(
  'week by week through %s, free and unlocked, no two statements disagree',
  async (name) => {
    const { app, moveTo, setUnlocked } = await openOn(name);
    const [lastMs, firstMs] = [app.runs.visible[0].startMs, app.runs.visible.at(-1).startMs];
    const found = [];
    for (let nowMs = firstMs; nowMs <= lastMs; nowMs += 7 * DAY_MS) {
      moveTo(nowMs);
      for (const isUnlocked of [false, true]) {
        setUnlocked(isUnlocked);
        found.push(...disagreements(app));
      }
    }
    expect(found).toEqual([]);
  },
  300_000,
);

test('the crowd gets its takeaways, and its marathons are foretold to 8.8 %', async () => {
  const served = [];
  const races = [];
  for (const name of CROWD) {
    const { app, moveTo, setUnlocked } = await openOn(name);
    served.push([false, true].every((isUnlocked) => (setUnlocked(isUnlocked), app.takeaways.all.length >= 2)));
    const { visible } = app.runs;
    const isPrepared = (race) =>
      visible.filter(({ startMs }) => startMs < race.startMs && startMs >= race.startMs - 56 * DAY_MS).length >= 8;
    for (const race of visible.filter((run) => run.distanceM >= 41_900 && run.distanceM <= 43_460 && isPrepared(run))) {
      moveTo(race.startMs - 2 * DAY_MS);
      const { times = [], marathonRangeSec } = app.bests.estimates ?? {};
      if (!marathonRangeSec) continue;
      const isInRange = race.durationSec >= marathonRangeSec[0] && race.durationSec <= marathonRangeSec[1];
      races.push({ error: Math.abs(times.at(-1).durationSec / race.durationSec - 1), isInRange });
    }
  }
  expect(measured('with two takeaways', served.filter(Boolean).length)).toBeGreaterThanOrEqual(27);
  expect(measured('marathons', races.length)).toBeGreaterThan(40);
  expect(measured('marathon error', mean(races.map(({ error }) => error)))).toBeLessThanOrEqual(0.088);
  expect(measured('in range', mean(races.map(({ isInRange }) => Number(isInRange))))).toBeGreaterThanOrEqual(0.5);
}, 400_000);

test('with the crowd’s runs shuffled in time, at most one history in ten still tells of a change', async () => {
  const told = [];
  for (const name of CROWD) {
    const { app } = await openOn(name);
    const { inTrends, horizon } = app.runs;
    const fitnessRuns = siftForFitness('', app.runs.counted, app.runs.visible.length).filter((each) => each.run);
    for (const seed of range(0, 20)) {
      const random = seededRandom(seed);
      // Each run keeps its figures, and takes another's place in time.
      const places = sortBy(
        ([key]) => key,
        inTrends.map((run) => [random(), run]),
      ).map(([, run]) => run);
      const moved = new Map(
        places.map((run, index) => [run, { ...run, ...pick(['day', 'startMs', 'startMinute'], inTrends[index]) }]),
      );
      const ofFitness = sortBy(
        ({ run }) => -run.startMs,
        fitnessRuns.map((each) => ({ ...each, run: moved.get(each.run) })),
      );
      const speed = speedTakeaway({ inTrends: [...moved.values()], horizon }, (each) =>
        fitnessOf(ofFitness, app.fitness.usualBpm, each, horizon),
      );
      told.push(Number(speed?.verdict?.kind === 'change'));
    }
  }
  expect(measured('shuffles with a change', mean(told))).toBeLessThanOrEqual(0.1);
}, 400_000);

test('fit-trails has a believable half on 16 April 2024, and is not called steady on 23 May', async () => {
  const { app, moveTo } = await openOn('fit-trails');
  moveTo(Date.parse('2024-04-16T20:00Z'));
  expect(measured('half', app.bests.estimates.times[2].durationSec)).toBeGreaterThan(2 * 3600);
  moveTo(Date.parse('2024-05-23T20:00Z'));
  expect(app.fitness.of('all').trend.verdict?.kind).not.toBe('steady');
});
