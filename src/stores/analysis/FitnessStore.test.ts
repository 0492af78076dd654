import { range, sum } from 'ramda';
import { seededRandom } from '../../../history/random';
import { daysAgo, even, HOUR, legs, readings, run, SESSION, trackOver } from '../../../tests/support/builders';
import { install, openOnly, relaunch, runOf } from '../../../tests/support/phone';
import { addDays } from '../../modules/basics/calendar/days';
import { fitnessHeadline } from '../../modules/format/fitness';
import { formatTakeaway } from '../../modules/format/takeaways';
import { pointsOfDays, trendOf } from '../../modules/manyRuns/trends/trend';

/** Half an hour at an even pace and heart rate. */
function steady(secPerKm = 300, bpm = 150, fields = {}) {
  const { samples, ...totals } = even((1800 * 1000) / secPerKm, 1800);
  return { ...totals, samples: { ...samples, heartRate: readings(0, 1800, 5, bpm) }, ...fields };
}

function ofLegs(parts, fields = {}, bpm = 150) {
  const { samples, ...totals } = legs(...parts).fields;
  return { ...totals, samples: { ...samples, heartRate: readings(0, totals.durationSec, 5, bpm) }, ...fields };
}

const appOf = async (entries, unlocked = true) => (await install(entries, { unlocked, inMemory: true })).app;
const figureOf = (app, entry) => app.fitness.of('all')?.metresPerBeat.get(runOf(app, entry)) ?? null;
const takeawaysOf = (app) => app.takeaways.all.map((takeaway) => formatTakeaway(takeaway, 'km', app.calendar.today));

describe('steady minutes', () => {
  const uphill = [[6000, 1800]];
  test.each([
    ['an even half hour: from the 6th on', ofLegs([[6000, 1800]]), 25],
    ['two hours: up to the 60th', ofLegs([[24_000, 7200]]), 55],
    ['a walk', ofLegs([[3000, 1800]]), 0],
    [
      'a minute that is a fifth faster, and the two after it',
      ofLegs([
        [2000, 600],
        [240, 60],
        [3800, 1140],
      ]),
      22,
    ],
    ['a climb of 4 %', ofLegs(uphill, { route: trackOver(uphill, (atM) => 100 + atM * 0.04) }), 0],
    ['a climb of 2 %', ofLegs(uphill, { route: trackOver(uphill, (atM) => 100 + atM * 0.02) }), 25],
  ])('%s', async (_, fields, minutes) => {
    const { detail } = await openOnly(run(fields));
    expect(sum(detail.run.summary.steady.minutes)).toBe(minutes);
  });
});

describe('a run’s figure', () => {
  test('5:00/km at 150 bpm is 1.33 m a beat, which is 5:00/km at 150', async () => {
    const entry = run(steady());
    const app = await appOf([entry]);
    const { bpm, group, trend } = app.fitness.of('all');
    expect([figureOf(app, entry), bpm, group, trend.latest.value]).toEqual([
      expect.closeTo(1.333, 3),
      150,
      'outdoor',
      expect.closeTo(300),
    ]);
  });

  test('needs 8 steady minutes within 15 bpm of the usual, which is rounded to 5 and looks back a year', async () => {
    const usual = range(1, 4).map((days) => daysAgo(days, steady(300, 147)));
    const [near, far] = [160, 161].map((bpm, index) => daysAgo(5 + index, steady(300, bpm)));
    const [enough, short] = [13, 12].map((minutes, index) =>
      daysAgo(8 + index, ofLegs([[minutes * 200, minutes * 60]])),
    );
    const old = range(400, 410).map((days) => daysAgo(days, steady(300, 175)));
    const app = await appOf([...usual, near, far, enough, short, ...old]);
    expect(app.fitness.usualBpm).toBe(145);
    expect([near, far, enough, short].map((entry) => figureOf(app, entry) !== null)).toEqual([
      true,
      false,
      true,
      false,
    ]);
  });

  test('intervals have none, nor has a cool-down that is saved as its own workout', async () => {
    const session = daysAgo(1, ofLegs(SESSION));
    const coolDown = run({ ...steady(), start: session.workout.end + 0.9 * HOUR });
    const evening = run({ ...steady(), start: coolDown.workout.end + 1.1 * HOUR });
    const app = await appOf([session, coolDown, evening]);
    expect([session, coolDown, evening].map((entry) => figureOf(app, entry) !== null)).toEqual([false, false, true]);
  });

  test.each([
    ['10 km in 50:00 at 150 bpm', { distanceM: 10_000, durationSec: 3000 }, expect.closeTo(1.333, 3)],
    ['a run under 20 minutes', { distanceM: 4000, durationSec: 1199 }, null],
    ['a typing error', { distanceM: 50_000, durationSec: 3000 }, null],
    ['a mountain run', { distanceM: 8000, durationSec: 5000, elevationGainM: 700 }, null],
  ])('with only a total: %s', async (_, fields, metres) => {
    const entry = run({ ...fields, samples: { heartRate: [[0, fields.durationSec, 150]] } });
    expect(figureOf(await appOf([entry]), entry)).toEqual(metres);
  });

  test('the chart takes the largest group of its range', async () => {
    const indoors = range(1, 4).map((days) => daysAgo(days, steady(280, 150, { indoor: true })));
    const outdoors = [5, 200, 201, 202].map((days) => daysAgo(days, steady()));
    const { fitness } = await appOf([...indoors, ...outdoors]);
    const groups = ['3months', 'year'].map((each) => [fitness.of(each).group, fitness.of(each).trend.points.length]);
    expect(groups).toEqual([
      ['indoor', 3],
      ['outdoor', 4],
    ]);
  });
});

describe('the verdict', () => {
  /** 24 runs, four days apart, of which the latest 12 are at another pace. */
  const stepped = (recentSecPerKm, fieldsOf = () => ({})) =>
    range(0, 24).map((age) =>
      daysAgo(1 + age * 3, steady((age < 12 ? recentSecPerKm : 300) + (age % 3) - 1, 145, fieldsOf(age))),
    );

  test('a change leads the takeaways, and needs only the free 20 runs', async () => {
    expect(takeawaysOf(await appOf(stepped(288), false))[0]).toBe('Fitter than in May. 12 s/km faster at 145 bpm.');
  });

  test('says when it was much warmer or cooler', async () => {
    const app = await appOf(stepped(315, (age) => ({ temperatureC: age < 12 ? 24 : 16 })));
    expect(takeawaysOf(app)[0]).toMatch(/15 s\/km slower .* It was much cooler then\.$/);
  });

  test('no change is steady, and nine runs give no verdict', async () => {
    const app = await appOf(stepped(300));
    expect(fitnessHeadline(app.fitness.of('all'), 'km', app.calendar.today)).toEqual({
      measure: [{ value: 'Your fitness is steady.' }],
      note: 'About as fast at 145 bpm as in April.',
    });
    expect((await appOf(stepped(300).slice(0, 9))).fitness.of('all')).toMatchObject({
      trend: { verdict: null },
    });
  });

  test('the tab opens on the range that Overview speaks of, and then remembers the runner’s choice', async () => {
    const entries = range(0, 36).map((age) => daysAgo(1 + age * 7, steady(age < 18 ? 285 : 300)));
    const { phone, app } = await install(entries, { unlocked: true });
    expect([app.paceHeart.trends.range, app.takeaways.speed.verdict]).toEqual([
      '6months',
      app.fitness.of('6months').trend.verdict,
    ]);
    await app.paceHeart.trends.setRange('all');
    const reopened = await relaunch(phone, app);
    expect([reopened.paceHeart.trends.range, reopened.form.trends.range]).toEqual(['all', '3months']);
  });

  function shareFound(stepShare) {
    const changes = range(0, 200).filter((seed) => {
      const random = seededRandom(seed);
      const gaussian = () => Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
      const points = range(0, 36).map((index) => ({
        day: addDays('2026-01-01', 2 * index),
        value: 300 * (index < 18 ? 1 : 1 - stepShare) * (1 + 0.03 * gaussian()),
      }));
      return trendOf(pointsOfDays(points), 'all', { today: '2026-03-12', comeback: null }).verdict?.kind === 'change';
    });
    return changes.length / 200;
  }

  test('a step of 5 % amid 36 runs with 3 % of noise is found nine times in ten, and noise alone seldom', () => {
    expect(shareFound(0.05)).toBeGreaterThanOrEqual(0.9);
    expect(shareFound(0)).toBeLessThanOrEqual(0.1);
  });
});
