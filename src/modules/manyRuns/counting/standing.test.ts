import { mapObjIndexed, range, sum, uniq } from 'ramda';
import { daysAgo, even, idOf, readings, run, savedAgain, spans, START } from '../../../../tests/support/builders';
import { edit, only } from '../../../../tests/support/corrections';
import { addRuns, addShoe, install, runOf, settle } from '../../../../tests/support/phone';
import { formatProblem } from '../../format/problems';
import { mayEnter } from './standing';

const steps = (durationSec) => spans(0, durationSec, 10, 30);
const fieldsOf = (distanceM, durationSec) => {
  const { samples } = even(distanceM, durationSec);
  return {
    distanceM,
    durationSec,
    samples: { ...samples, heartRate: readings(0, durationSec, 10, 150), steps: steps(durationSec) },
  };
};

/** Twelve runs at 7:00/km, and after them a marathon, which is the longest and the fastest. */
async function withMarathon(durationSec = 15_000) {
  const marathon = daysAgo(1, fieldsOf(42_300, durationSec));
  const { app } = await install([marathon, ...range(2, 14).map((days) => daysAgo(days, fieldsOf(5000, 2100 + days)))], {
    inMemory: true,
  });
  await addShoe(app, { startDay: '2026-01-01' });
  const race = app.editRace();
  race.change({ distance: '42.195 km' });
  await race.submit();
  return { app, latest: () => runOf(app, marathon) };
}

function placesOf(app, run) {
  const { overview, habits, shoes, paceHeart, form, fitness, comparisons, takeaways, bests, review, race } = app;
  const isIn = (trend) => trend.points.some((point) => point.run === run);
  return {
    totals: [overview.totals.runs === 13, sum(habits.weekdayHours.flat()) === 13, shoes.wear[0].runCount === 13],
    trends: [
      isIn(paceHeart.trends.of('pace')),
      isIn(paceHeart.trends.of('heartRate')),
      isIn(form.trends.of('cadence')),
      isIn(fitness.of('all').trend),
      paceHeart.zoneTime.coveredRuns === 13,
      comparisons.cloudOf(app.runs.visible.at(-1)).others.some((dot) => dot.run === run),
      takeaways.all.some(({ runs }) => runs === 13),
    ],
    records: [
      bests.heldBy(run).length > 0,
      bests.estimates.from.run === run,
      review.of(2026).longest === run,
      review.allRings.ticks.some(({ look }) => look === 'marathon'),
      race.earlierRuns.includes(run),
      race.progress.longest === run,
    ],
  };
}

test.each([
  ['sound', true, true, true],
  ['leftOut', true, true, false],
  ['doubtful', true, false, false],
  ['notCounted', false, false, false],
])('a run that is %s enters totals: %s, trends: %s, records: %s', async (standing, totals, trends, records) => {
  const { app, latest } = await withMarathon(standing === 'doubtful' ? 8400 : undefined);
  if (standing === 'leftOut' || standing === 'notCounted') await app.corrections.mark(latest(), standing, true);
  expect([latest().standing, mapObjIndexed(uniq, placesOf(app, latest()))]).toEqual([
    standing,
    { totals: [totals], trends: [trends], records: [records] },
  ]);
});

test.each(['leftOut', 'doubtful', 'notCounted'])(
  'a run that is %s is in no list that its standing bars',
  (standing) => {
    const barred = {
      leftOut: ['records'],
      doubtful: ['trends', 'records'],
      notCounted: ['totals', 'trends', 'records'],
    };
    expect(['totals', 'trends', 'records'].filter((use) => !mayEnter({ standing }, use))).toEqual(barred[standing]);
  },
);

test.each([
  ['5,500 m in 341 s', { distanceM: 5500, durationSec: 341 }],
  ['619 km in 35 minutes', { distanceM: 619_000, durationSec: 2100 }],
  ['43 km on a bicycle at 25 km/h', even(43_000, 6192)],
  ['the same with only its total', { distanceM: 43_000, durationSec: 6192 }],
])('%s is in the totals only, also in a short history, and whatever the runner says', async (_, fields) => {
  const { app } = await install([daysAgo(1, fields), daysAgo(2, even(5000, 1500))], { inMemory: true });
  await app.corrections.mark(only(app), 'wasARun', true);
  await edit(app, { isRace: true });
  const [odd, real] = app.runs.visible;
  expect({
    standing: odd.standing,
    totalM: app.overview.totals.distanceM,
    longest: app.review.of(2026).longest.id,
    looks: app.review.allRings.ticks.map(({ look }) => typeof look),
    bests: app.bests.held.map(({ run }) => run.id),
    claim: app.comparisons.claimOf(odd),
  }).toEqual({
    standing: 'doubtful',
    totalM: fields.distanceM + 5000,
    longest: real.id,
    looks: ['number', 'number'],
    bests: Array(3).fill(real.id),
    claim: null,
  });
});

test('a correction makes an impossible run sound', async () => {
  const { app } = await install([run({ distanceM: 619_000, durationSec: 2100 })], { inMemory: true });
  await edit(app, { distance: '6.19' });
  expect([only(app).standing, app.review.of(2026).longest.distanceM]).toEqual(['sound', 6190]);
});

test('"Yes, I ran it" can be taken back', async () => {
  const { app, latest } = await withMarathon(8400);
  const standings = [];
  for (const isOn of [true, false]) {
    await app.corrections.mark(latest(), 'wasARun', isOn);
    standings.push(latest().standing);
  }
  expect(standings).toEqual(['sound', 'doubtful']);
});

describe('a workout without a distance', () => {
  const treadmill = (fields = {}) => daysAgo(0, { distanceM: null, durationSec: 1800, indoor: true, ...fields });
  const listed = (app) => app.listRuns().items.flatMap(({ unmeasured }) => unmeasured?.id ?? []);

  async function type(app, distance) {
    const draft = app.addDistance(app.runs.unmeasured[0]);
    draft.change({ distance });
    await draft.submit();
    await settle(app);
    return draft;
  }

  test('is listed, is in no total and takes none of the free 20, until it has one', async () => {
    const entry = treadmill();
    const { app } = await install([entry, ...range(1, 21).map((days) => daysAgo(days))], { inMemory: true });
    const state = () => [listed(app), app.overview.totals.distanceM, app.runs.locked.length];
    expect(state()).toEqual([[idOf(entry)], 100_000, 0]);
    await type(app, ' 6,2 ');
    expect(state()).toEqual([[], 101_200, 1]);
    await app.corrections.putBack(only(app));
    expect(state()).toEqual([[idOf(entry)], 100_000, 0]);
  });

  test('is not listed under 5 minutes, or as the duplicate of a run', async () => {
    const { app } = await install([
      treadmill({ start: START, durationSec: 299 }),
      treadmill({ source: 'Strap' }),
      daysAgo(0),
    ]);
    expect([listed(app), app.overview.totals.runs]).toEqual([[], 1]);
  });

  test.each([
    ['', 'Enter a distance.'],
    ['0.1', 'at least 200 m'],
    ['50', 'Nobody runs'],
    ['far', 'Enter a number'],
  ])('refuses "%s"', async (distance, reason) => {
    const { app } = await install([treadmill()], { inMemory: true });
    expect([formatProblem((await type(app, distance)).errors.distance), app.runs.all]).toEqual([
      expect.stringContaining(reason),
      [],
    ]);
  });

  test('keeps its typed distance when it is saved again', async () => {
    const entry = treadmill();
    const { phone, app } = await install([entry]);
    await type(app, '6');
    phone.health.delete(idOf(entry));
    await addRuns(phone, app, savedAgain(entry));
    expect(app.overview.totals.distanceM).toBe(6000);
  });
});
