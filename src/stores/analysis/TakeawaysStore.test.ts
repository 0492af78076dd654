import { range } from 'ramda';
import { describeTabs } from '../../../scripts/buildReport';
import { dailyRuns, DAY, daysAgo, even, legs, NOW, readings, run, trackOver } from '../../../tests/support/builders';
import { addRuns, install, launch, newPhone, notified, returnToApp, runOf } from '../../../tests/support/phone';
import { formatPeriodChange, yearHeadline } from '../../modules/format/periods';
import { RANGES } from '../../modules/manyRuns/trends/ranges';

const unlocked = { unlocked: true };
const takeawaysOf = (app) => describeTabs(app).takeaways;
const beating = (bpm, fields) => ({
  ...fields,
  samples: { ...fields.samples, heartRate: readings(0, fields.durationSec, 5, bpm) },
});

test('plain runs all at 140 bpm, then races and hills, are steady, and those do not stretch the axis', async () => {
  const hills = range(0, 6).map((days) => daysAgo(days, beating(162, { durationSec: 4200, elevationGainM: 400 })));
  const races = range(6, 9).map((days) => daysAgo(days, beating(175, { durationSec: 1300 })));
  const plain = range(0, 12).map((step) => daysAgo(10 + 5 * step, beating(140, { durationSec: 1500 })));
  const { app } = await install([...hills, ...races, ...plain], unlocked);
  for (const race of races) await app.labels.save(runOf(app, race), { name: '', note: '', isRace: true });
  const [pace, heartRate] = ['pace', 'heartRate'].map((metric) => app.paceHeart.trends.of(metric));
  expect([pace.verdict.kind, heartRate.verdict.kind, pace.drawn().low, pace.drawn().high]).toEqual([
    'steady',
    'steady',
    300,
    300,
  ]);
});

test.each([true, false])('3 level runs and 12 hilly ones give no verdict; with tracks: %s', async (hasTrack) => {
  const parts = [[5000, 2250]];
  const hilly = {
    ...legs(...parts).fields,
    elevationGainM: 400,
    route: hasTrack ? trackOver(parts, (atM) => 500 + atM * 0.08) : [],
  };
  const { app } = await install(dailyRuns(15, (age) => beating(140, age < 12 ? hilly : even(5000, 1500))));
  expect([
    app.paceHeart.trends.of('pace').verdict,
    app.fitness.of('all').trend.verdict,
    app.takeaways.speed.kind,
  ]).toEqual([null, null, 'typical']);
});

test('where pace and fitness move apart, the pace card knows why', async () => {
  const { app } = await install(
    range(0, 20).map((age) =>
      daysAgo(3 * age, age < 10 ? beating(135, even(5000, 1560)) : beating(150, even(5000, 1500))),
    ),
  );
  expect([takeawaysOf(app)[0], app.paceHeart.paceReason]).toEqual([
    expect.stringMatching(/^Fitter than in May/),
    'lowerHeartRate',
  ]);
});

test('a month that is 1 s/km slower is steady', async () => {
  const { app } = await install(
    dailyRuns(60, (age) => ({ durationSec: age < 24 ? 1505 : 1500 })),
    unlocked,
  );
  expect(takeawaysOf(app)).toContainEqual(expect.stringMatching(/^Your pace is steady/));
});

test('30 km each week since the first run is on no day a rise', async () => {
  const firstMs = NOW - 70 * DAY;
  const phone = newPhone([], { inMemory: true, ...unlocked });
  const app = await launch(phone);
  const said = [];
  for (const day of range(0, 70)) {
    phone.nowMs = firstMs + day * DAY;
    if (day % 7 === 0)
      phone.health.add(run({ start: phone.nowMs - 4 * 3600_000, distanceM: 30_000, durationSec: 9000 }));
    await returnToApp(phone, app);
    said.push(...takeawaysOf(app));
  }
  expect([said.filter((text) => /Up|Down|%/.test(text)), said]).toEqual([
    [],
    expect.arrayContaining(['120 km in four weeks. Steady.']),
  ]);
});

test('the week of a first run on a Sunday does not lower the outlook', async () => {
  const { app } = await install(
    [10, 8, 6, 3].map((days) => daysAgo(days)),
    unlocked,
  );
  expect(app.goals.yearOutlook.weeklyM).toBe(15_000);
});

test.each([
  ['a best', (age) => even(5000, age === 1 ? 1400 : 1500), 12, 'New 5 km best: 23:20. Set on Tuesday.'],
  ['a round streak', () => ({}), 10, '10 weeks in a row. You ran in every one of them.'],
])('news of the last 7 days: %s', async (_, fieldsOf, weeks, text) => {
  const { app } = await install(range(0, weeks).map((week) => daysAgo(1 + 7 * week, fieldsOf(1 + 7 * week))));
  expect(takeawaysOf(app)[0]).toBe(text);
});

test('a race is no much longer run', async () => {
  const race = daysAgo(1, { distanceM: 21_000, durationSec: 6600 });
  const { app } = await install([race, ...[5, 9, 13, 17].map((days) => daysAgo(days))]);
  await app.labels.save(runOf(app, race), { name: '', note: '', isRace: true });
  expect(app.takeaways.all.map(({ kind }) => kind)).not.toContain('longRun');
});

const spaced = (count, stepDays, fieldsOf = () => ({}), firstDay = 0) =>
  range(0, count).map((step) => daysAgo(firstDay + step * stepDays, fieldsOf(firstDay + step * stepDays)));
const km = (distanceKm, secPerKm = 300) => ({ distanceM: distanceKm * 1000, durationSec: distanceKm * secPerKm });
const saidOf = async (entries, options = unlocked) =>
  takeawaysOf((await install(entries, { inMemory: true, ...options })).app);

test.each([
  [
    'the longest run since a month',
    (days) => km({ 3: 16.2, 99: 17 }[days] ?? 8),
    'Your longest run since March. 16.2 km on Sunday.',
  ],
  ['the longest ever', (days) => km(days === 3 ? 16.2 : 8), 'Your longest run yet. 16.2 km on Sunday.'],
  [
    'the biggest week',
    (days) => km([3, 6, 9, 30, 99, 96].includes(days) ? 12 : 8),
    'Your biggest week yet. 36.0 km last week.',
  ],
  [
    'the fastest of its length',
    (days) => km(8, { 0: 280, 99: 275 }[days] ?? 300),
    'Your fastest run of about 8 km since March. 4:40/km on Wednesday.',
  ],
])('takeaways lead with news: %s', async (_, fieldsOf, text) => {
  expect((await saidOf(spaced(50, 3, fieldsOf)))[0]).toBe(text);
});

test('what was matched within 8 weeks is no news, and a free runner is told only what is visible', async () => {
  const longAt =
    (...longDays) =>
    (days) =>
      km(longDays.includes(days) ? 16 : 8);
  expect((await saidOf(spaced(50, 3, longAt(3, 27)))).join()).not.toMatch(/longest/);
  expect((await saidOf(spaced(50, 4, longAt(4, 120)), {}))[0]).toMatch(/^Your longest run in at least 10 weeks/);
});

test.each([[[1, 3]], [[1, 3, 4, 5, 7]]])('slow runs %j days ago, after 7 weeks off, are a comeback', async (days) => {
  const before = spaced(40, 2, () => beating(150, even(5000, 1500)), days.at(-1) + 50);
  const { app } = await install(
    [...days.map((each) => daysAgo(each, beating(150, even(5000, 1750)))), ...before],
    unlocked,
  );
  const said = takeawaysOf(app);
  expect([said[0], said.join()]).toEqual([
    expect.stringMatching(/^Back after 7 weeks\./),
    expect.not.stringMatching(/lower|Down/),
  ]);
  for (const each of RANGES) expect(app.fitness.of(each).trend.verdict?.kind).not.toBe('change');
  expect(app.comparisons.peersOf(app.runs.visible[0])).toBeNull();
  // Two runs do not make the latest end one of now.
  expect(app.fitness.of('all').trend.isPast).toBe(days.length === 2);
});

test('5 km every day, with 20 runs visible, is no rise and has no verdict on fitness', async () => {
  const { app } = await install(dailyRuns(60, (age) => beating(150, even(5000, 1500 + 10 * age))));
  expect([app.fitness.of('all').trend.verdict, takeawaysOf(app).slice(-2)]).toEqual([
    null,
    ['A typical run is 5:05/km. From 6 runs, 19 Jun – 24 Jun 2026.', '20 runs since 5 Jun. 100 km in all.'],
  ]);
});

test('5 km every morning for 120 days is steady before today’s run', async () => {
  expect(await saidOf(spaced(120, 1, () => ({}), 1))).toEqual([
    'Your pace is steady. This month matches March, April and May.',
    '140 km in four weeks. Steady.',
  ]);
});

test('ten runs in ten days at the turn of a month are not held against the months before', async () => {
  const entries = range(0, 10).map((step) =>
    run({ start: Date.parse('2026-05-27T07:00Z') + step * DAY, durationSec: 1700 - 30 * step }),
  );
  const phone = newPhone(entries, { inMemory: true });
  phone.nowMs = Date.parse('2026-06-05T12:00Z');
  expect(takeawaysOf(await launch(phone)).join()).not.toMatch(/month/);
});

test('a year that ends as it began is steady, whatever lay between', async () => {
  const paceAt = (days) => (days < 44 || days > 315 ? 360 : 300 + (days - 44) / 5);
  const { app } = await install(
    spaced(90, 4, (days) => beating(150, km(5, paceAt(days)))),
    unlocked,
  );
  app.paceHeart.trends.showRange('year');
  expect([app.fitness.of('year').trend.verdict.kind, app.paceHeart.trends.of('pace').latest.value]).toEqual([
    'steady',
    360,
  ]);
  expect(takeawaysOf(app)).toContainEqual(
    expect.stringMatching(/^Slower than in April\. \d+ s\/km slower at 150 bpm\.$/),
  );
});

test('a first year that began in March is not compared, and unlocking is not said to help', async () => {
  const entries = spaced(67, 7, () => km(10));
  const [free, bought] = [(await install(entries)).app, (await install(entries, unlocked)).app];
  const said = (app) => [
    formatPeriodChange(app.overview.periodOf('year'), 'km'),
    yearHeadline(app.form.lead, 'km').note,
  ];
  expect([said(free).join(), said(bought)]).toEqual([
    expect.not.stringContaining('Unlock'),
    Array(2).fill('In all of 2025: 420 km.'),
  ]);
});

test.each([
  ['hilly', { ...beating(150, km(8)), elevationGainM: 400 }, 'hilly', 'hilly'],
  ['without heart rate', km(8), 'noHeartRate', null],
  ['short', beating(150, km(2)), 'notSteady', 'noRun'],
])('runs that are all %s give that reason', async (_, fields, ofFitness, ofEstimates) => {
  const { app } = await install(spaced(12, 5, () => fields));
  expect([app.fitness.of('all'), app.fitness.whyNone('all')]).toEqual([null, ofFitness]);
  expect(app.bests.estimates ? null : app.bests.whyNoEstimates).toBe(ofEstimates);
});

describe('a new best', () => {
  async function announced(earlier, ...arriving) {
    const { phone, app } = await install(earlier);
    await app.notifications.setOn(true);
    for (const entry of arriving) await addRuns(phone, app, entry);
    return { app, texts: notified(phone).map((text) => text.replace(/ Also.*/, '')) };
  }

  test('is none where a longer run with only a total averaged faster', async () => {
    const entry = daysAgo(0, { durationSec: 1922 });
    const { app, texts } = await announced(
      [daysAgo(9, { durationSec: 2000 }), daysAgo(8, { distanceM: 6000, durationSec: 2040 })],
      entry,
    );
    expect([texts, app.bests.heldBy(runOf(app, entry))]).toEqual([[], []]);
  });

  test('on a treadmill, and then outdoors, is each announced as what it is', async () => {
    const { texts } = await announced(
      [daysAgo(9, even(5000, 1500))],
      daysAgo(2, { ...even(5000, 1400), indoor: true }),
      daysAgo(0, even(5000, 1450)),
    );
    expect(texts).toEqual(['New 5 km best, on the treadmill: 23:20.', 'New outdoor 5 km best: 24:10.']);
  });
});

test('twelve easy runs suggest no maximum', async () => {
  const easy = { samples: { heartRate: readings(0, 1500, 5, (atSec) => 140 + (12 * atSec) / 1500) } };
  expect((await install(dailyRuns(12, () => easy))).app.zones.suggestedMaxHr).toBeNull();
});
