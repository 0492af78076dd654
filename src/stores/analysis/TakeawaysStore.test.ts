import { range } from 'ramda';
import { describeTabs } from '../../../scripts/buildReport';
import { dailyRuns, DAY, daysAgo, even, legs, NOW, readings, run, trackOver } from '../../../tests/support/builders';
import { addRuns, install, launch, newPhone, notified, returnToApp, runOf } from '../../../tests/support/phone';

const unlocked = { unlocked: true };
const takeawaysOf = (app) => describeTabs(app).takeaways;
const beating = (bpm, fields) => ({
  ...fields,
  samples: { ...fields.samples, heartRate: readings(0, fields.durationSec, 5, bpm) },
});

test('plain runs all at 140 bpm, then races and hills, are steady, and those do not stretch the axis', async () => {
  const hills = range(0, 6).map((days) => daysAgo(days, beating(162, { durationSec: 4200, elevationGainM: 400 })));
  const races = range(6, 9).map((days) => daysAgo(days, beating(175, { durationSec: 1300 })));
  const { app } = await install(
    [...hills, ...races, ...range(10, 22).map((days) => daysAgo(days, beating(140, { durationSec: 1500 })))],
    unlocked,
  );
  for (const race of races) await app.labels.save(runOf(app, race), { name: '', note: '', isRace: true });
  const [pace, heartRate] = ['pace', 'heartRate'].map((metric) => app.paceHeart.trends.of(metric));
  expect([pace.verdict.kind, heartRate.verdict.kind, pace.low, pace.high]).toEqual(['steady', 'steady', 300, 300]);
});

test.each([true, false])('3 level runs and 12 hilly ones give no verdict; with tracks: %s', async (hasTrack) => {
  const parts = [[5000, 2250]];
  const hilly = {
    ...legs(...parts).fields,
    elevationGainM: 400,
    route: hasTrack ? trackOver(parts, (atM) => 500 + atM * 0.08) : [],
  };
  const { app } = await install(dailyRuns(15, (age) => beating(140, age < 12 ? hilly : even(5000, 1500))));
  expect([app.paceHeart.trends.of('pace').verdict, app.fitness.of('all').trend.verdict, app.takeaways.speed]).toEqual([
    null,
    null,
    null,
  ]);
});

test('where pace and fitness move apart, the pace card knows why', async () => {
  const { app } = await install(
    dailyRuns(20, (age) => (age < 10 ? beating(135, even(5000, 1560)) : beating(150, even(5000, 1500)))),
  );
  expect([takeawaysOf(app)[0], app.paceHeart.paceReason]).toEqual([
    expect.stringMatching(/^You’re getting fitter/),
    'lowerHeartRate',
  ]);
});

test('a month that is 1 s/km slower is steady', async () => {
  const { app } = await install(
    dailyRuns(60, (age) => ({ durationSec: age < 24 ? 1505 : 1500 })),
    unlocked,
  );
  expect(takeawaysOf(app)[0]).toMatch(/^Your pace is steady/);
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
  expect(takeawaysOf(app).at(-1)).toBe(text);
});

test('a race is no much longer run', async () => {
  const race = daysAgo(1, { distanceM: 21_000, durationSec: 6600 });
  const { app } = await install([race, ...[5, 9, 13, 17].map((days) => daysAgo(days))]);
  await app.labels.save(runOf(app, race), { name: '', note: '', isRace: true });
  expect(takeawaysOf(app)).toEqual([]);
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
