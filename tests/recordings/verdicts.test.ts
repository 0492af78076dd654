import { mean } from 'ramda';
import { formatTakeaway } from '../../src/modules/format/takeaways';
import { directionOf } from '../../src/modules/manyRuns/trends/verdict';
import { CROWD, measured, openOn } from './support';

const DAY_MS = 86_400_000;

/** What Overview says of speed, against the chart that it opens. */
function disagreements({ takeaways, fitness, paceHeart, calendar }) {
  const { speed } = takeaways;
  if (!speed) return [];
  paceHeart.trends.showRange(speed.range);
  const [ofFitness, ofPace] = [fitness.of(speed.range)?.trend.verdict, paceHeart.trends.of('pace')?.verdict];
  const said = takeaways.all.map((takeaway) => formatTakeaway(takeaway, 'km', calendar.today)).join(' ');
  const faults = {
    'faster and slower': /fitter|re faster|got faster/.test(said) && /dipped|re slower|slowed/.test(said),
    'not its chart’s verdict':
      speed.kind !== 'monthPace' &&
      JSON.stringify(speed.verdict) !== JSON.stringify(speed.kind === 'fitness' ? ofFitness : ofPace),
    'against the pace chart':
      speed.kind === 'monthPace' && directionOf(ofPace) !== 0 && directionOf(ofPace) !== directionOf(speed.verdict),
    'apart without a reason': directionOf(ofFitness) * directionOf(ofPace) < 0 && !paceHeart.paceReason,
  };
  return Object.keys(faults)
    .filter((fault) => faults[fault])
    .map((fault) => `${calendar.today}: ${fault}`);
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

test('fit-trails has a believable half on 16 April 2024, and is not called steady on 23 May', async () => {
  const { app, moveTo } = await openOn('fit-trails');
  moveTo(Date.parse('2024-04-16T20:00Z'));
  expect(measured('half', app.bests.estimates.times[2].durationSec)).toBeGreaterThan(2 * 3600);
  moveTo(Date.parse('2024-05-23T20:00Z'));
  expect(['change', 'scattered']).toContain(app.fitness.of('all').trend.verdict.kind);
});
