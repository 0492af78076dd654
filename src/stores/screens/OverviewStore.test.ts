import { range } from 'ramda';
import { describeTabs } from '../../../scripts/buildReport';
import { dailyRuns, DAY, daysAgo, run } from '../../../tests/support/builders';
import { install, launch, newPhone, returnToApp, runOf } from '../../../tests/support/phone';
import { peerVerdict } from '../../modules/format/comparison';
import { formatPeriodChange } from '../../modules/format/periods';

const unlocked = { unlocked: true };
const runsOn = (month, days, overrides) =>
  days.map((day) => run({ start: `2026-${month}-${day}T07:00:00Z`, ...overrides }));
const takeawaysOf = (app) => describeTabs(app).takeaways;
const about = (app, words) => takeawaysOf(app).find((text) => text.includes(words));

test('totals and averages', async () => {
  const { app } = await install([run({ start: '2026-05-01', distanceM: 10_000, durationSec: 3100 }), run()]);
  expect(app.overview.totals).toEqual({ runs: 2, distanceM: 15_000, durationSec: 4600 });
  expect(app.overview.average).toEqual({ distanceM: 7500, durationSec: 2300 });
});

test('runs in January and March give three bars', async () => {
  const { app } = await install([...runsOn('01', [10, 31]), ...runsOn('03', [15])]);
  expect(describeTabs(app).months).toEqual([
    { month: '2026-01', distanceM: 10_000, partial: false },
    { month: '2026-02', distanceM: 0, partial: false },
    { month: '2026-03', distanceM: 5000, partial: false },
  ]);
});

test('a month is partial only if the limit cuts it', async () => {
  const twenty = dailyRuns(20);
  const partials = async (locked) =>
    (await install([...twenty, ...locked])).app.overview.barsOf('month').map(({ partial }) => partial);
  expect(await partials(runsOn('06', ['01']))).toEqual([true]);
  expect(await partials(runsOn('05', [31]))).toEqual([false]);
});

describe('this month’s pace', () => {
  const earlier = [
    ...runsOn('03', ['01', 20], { durationSec: 1560 }),
    ...runsOn('05', [10, 31], { durationSec: 1560 }),
  ];
  const june = runsOn('06', ['01', 10, 12, 14]);

  test('is compared with the three months before, in the chosen unit', async () => {
    const { app } = await install([...runsOn('02', [20, 22, 24, 26, 28], { durationSec: 2400 }), ...earlier, ...june]);
    expect(about(app, 'this month')).toBe('You’re faster this month. 12 s/km faster than in March and May.');
    await app.settings.setUnits('mi');
    expect(about(app, 'this month')).toContain('19 s/mi faster');
  });

  test.each([
    ['this month has three runs', [...earlier, ...june.slice(1)]],
    ['the months before have three', [...earlier.slice(1), ...june]],
    ['the fourth is a typing error', [...earlier, ...june.slice(1), ...runsOn('06', [20], { durationSec: 341 })]],
  ])('is not compared when %s', async (_, entries) => {
    expect(about((await install(entries)).app, 'this month')).toBeUndefined();
  });

  test('ends with the month, without a restart', async () => {
    const { phone, app } = await install([...earlier, ...june]);
    phone.nowMs += 7 * DAY;
    await returnToApp(phone, app);
    expect(about(app, 'this month')).toBeUndefined();
  });
});

describe('the last 28 days’ distance', () => {
  test.each([
    [6000, '168 km in four weeks. Up 20%.'],
    [4000, '112 km in four weeks. Down 20%.'],
    [5000, '140 km in four weeks. Steady.'],
  ])('at %s m a day, against 5 km', async (distanceM, text) => {
    const { app } = await install(
      dailyRuns(70, (age) => (age < 28 ? { distanceM } : {})),
      unlocked,
    );
    expect(about(app, 'four weeks')).toBe(text);
  });

  test.each([1, 2])('is never said to rise for 5 km every %s days with 20 runs visible', async (everyDays) => {
    const { app } = await install(dailyRuns(100).filter((_, age) => age % everyDays === 0));
    expect(app.runs.visible).toHaveLength(20);
    expect(about(app, 'four weeks')).toBeUndefined();
  });

  test('is compared when the limit cuts only before both windows', async () => {
    const { app } = await install(dailyRuns(120).filter((_, age) => age % 4 === 0));
    expect(app.runs.locked).toHaveLength(10);
    expect(about(app, 'four weeks')).toContain('Steady');
  });
});

async function appOn(now, entries, options = unlocked) {
  const phone = newPhone(entries, { inMemory: true, ...options });
  phone.nowMs = Date.parse(now);
  return launch(phone);
}
const everyMorningBefore = (day, count) =>
  range(1, count + 1).map((age) => run({ start: Date.parse(`${day}T07:00Z`) - age * DAY }));
const changeOf = (app, unit) => formatPeriodChange(app.overview.periodOf(unit), 'km');

test.each(['2026-06-24', '2026-06-23', '2026-06-02', '2026-03-28'])(
  '5 km every morning, opened before the run of %s, is about the same',
  async (day) => {
    const app = await appOn(`${day}T05:00Z`, everyMorningBefore(day, 120));
    expect(about(app, 'four weeks')).toBe('140 km in four weeks. Steady.');
    for (const { current, earlier } of ['week', 'month'].map((unit) => app.overview.periodOf(unit)))
      expect(earlier.distanceM).toBe(current.distanceM);
  },
);

test('a period in progress is compared with the one before it up to the same day', async () => {
  const app = await appOn('2026-06-24T12:00Z', [
    ...everyMorningBefore('2026-06-24', 600),
    daysAgo(0, { distanceM: 12_000, durationSec: 3600 }),
  ]);
  expect(app.overview.periodOf('week')).toMatchObject({
    current: { distanceM: 22_000, durationSec: 6600, runs: 3 },
    earlier: { distanceM: 15_000, durationSec: 4500, runs: 3 },
  });
  expect(['week', 'month', 'year'].map((unit) => changeOf(app, unit))).toEqual(
    ['week: 15.0', 'month: 120.0', 'year: 875'].map((end) => `By this time last ${end} km.`),
  );
});

test('no period is compared across the free limit, or with a time before the first run', async () => {
  const limited = await appOn('2026-06-24T12:00Z', dailyRuns(100), {});
  expect(['week', 'month'].map((unit) => changeOf(limited, unit))).toEqual([
    'By this time last week: 15.0 km.',
    'Without its locked runs.',
  ]);
  expect(describeTabs(limited).periods.month.earlierM).toBeNull();
  expect(changeOf(await appOn('2026-06-24T12:00Z', dailyRuns(3)), 'year')).toBe('3 runs · 1 h 15 min');
});

test('ten runs from 27 December to 5 January do not speak of the months before', async () => {
  const app = await appOn('2027-01-05T20:00Z', everyMorningBefore('2027-01-06', 10));
  expect(takeawaysOf(app)).toEqual([
    'A typical run is 5:00/km. From 5 runs, 1 Jan – 5 Jan 2027.',
    '10 runs since 27 Dec. 50 km in all.',
  ]);
});

test('a history that begins within the earlier 28 days is not said to have risen', async () => {
  expect(about(await appOn('2026-06-24T12:00Z', dailyRuns(35)), 'four weeks')).toBeUndefined();
});

test.each([
  [4, '12 s/km faster than similar recent runs'],
  [3, null],
])('a run with %s others of about its length in the 90 days before', async (count, text) => {
  const [entry, slower] = [daysAgo(5), { durationSec: 1560 }];
  const others = [daysAgo(0, slower), daysAgo(96, slower), daysAgo(9, { distanceM: 6100 })];
  const { app } = await install([entry, ...others, ...range(0, count).map((index) => daysAgo(95 - index, slower))]);
  const peers = app.comparisons.peersOf(runOf(app, entry));
  expect(peers && peerVerdict(peers, 'km').headline).toBe(text);
});

test('1,000 km by 20 March, after 961 km by that date last year, is 39 km ahead', async () => {
  const on = (start, distanceM) => run({ start, distanceM, durationSec: distanceM * 0.3 });
  const app = await appOn('2026-03-20T20:00Z', [on('2025-01-02', 961_000), on('2026-03-01', 1_000_000)]);
  expect([changeOf(app, 'year'), app.form.lead.distancesM]).toEqual([
    'By this time last year: 961 km.',
    [1_000_000, 961_000],
  ]);
});
