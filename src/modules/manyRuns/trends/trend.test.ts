import { range } from 'ramda';
import { dailyRuns, daysAgo, readings } from '../../../../tests/support/builders';
import { install, zoneTimes } from '../../../../tests/support/phone';
import { formatChange } from '../../format/trends';

const WHOLE = { latestRuns: null, isSoFar: false };
const unlocked = { unlocked: true, inMemory: true };
const trendsOf = async (entries) => (await install(entries, unlocked)).app.paceHeart.trends;
const everyFourDays = (count, fieldsOf = () => ({})) =>
  range(0, count).map((index) => daysAgo(4 * index, fieldsOf(4 * index)));

test.each([
  [0, '3months'],
  [100, 'year'],
  [400, 'all'],
])('a tab whose latest run is %s days old opens on "%s"', async (days, chosen) => {
  expect((await trendsOf([daysAgo(days)])).range).toBe(chosen);
});

test('a tab opens on no range in which one of its charts is empty', async () => {
  expect((await trendsOf([daysAgo(0), daysAgo(200, { samples: { heartRate: [[0, 1500, 150]] } })])).range).toBe('year');
});

test('the headline is the range’s median, and its change from the range before', async () => {
  const trends = await trendsOf(everyFourDays(60, (days) => ({ durationSec: days < 92 ? 1500 : 1560 })));
  const trend = trends.of('pace');
  expect([trend.points.length, trend.median, formatChange('pace', trend, 'km', WHOLE)]).toEqual([
    23,
    300,
    '12 s/km faster than the 3 months before',
  ]);
  trends.setRange('all');
  expect(trends.of('pace')).toMatchObject({ median: 312, change: { amount: -12, recent: { to: '2026-06-24' } } });
});

test.each([
  [7, 'Too little yet to show a change'],
  [26, '12 s/km faster than in March 2026'],
  [27, '12 s/km faster than in March 2026'],
])(
  'with %s runs, the change reads %j: it needs 4 runs, and names no period that the history lacks',
  async (count, text) => {
    expect(
      formatChange(
        'pace',
        (await trendsOf(everyFourDays(count, (days) => ({ durationSec: days < 50 ? 1500 : 1560 })))).of('pace'),
        'km',
        WHOLE,
      ),
    ).toBe(text);
  },
);

test('the range also applies to the zones, which say how many runs they cover', async () => {
  const withHr = { samples: { heartRate: readings(0, 1500, 5, 150) } };
  const { app } = await install([daysAgo(5, withHr), daysAgo(6), daysAgo(200, withHr)]);
  await app.settings.setMaxHr('200');
  expect([zoneTimes(app)[3], app.paceHeart.zoneTime]).toMatchObject([1500, { coveredRuns: 1, runs: 2 }]);
  app.paceHeart.trends.setRange('year');
  expect([zoneTimes(app)[3], app.paceHeart.zoneTime]).toMatchObject([3000, { coveredRuns: 2, runs: 3 }]);
});

test.each([
  [7, 0],
  [8, 1],
])('%s points give %s smoothed line', async (count, lines) => {
  expect((await trendsOf(everyFourDays(count))).of('pace').lines).toHaveLength(lines);
});

test.each([
  [28, 1],
  [29, 2],
])('across a gap of %s days the line is in %s piece(s)', async (gapDays, pieces) => {
  const days = [0, 1, 2, 3].flatMap((day) => [day, day + 3 + gapDays]);
  expect((await trendsOf(days.map((each) => daysAgo(each)))).of('pace').lines).toHaveLength(pieces);
});

test('a stroll stretches neither the scale nor the line', async () => {
  const trend = (await trendsOf(dailyRuns(9, (age) => ({ durationSec: age === 4 ? 9000 : 1500 + age * 10 })))).of(
    'pace',
  );
  expect(trend).toMatchObject({ low: 300, high: 316, points: { length: 9 } });
  expect(Math.max(...trend.lines[0].map(({ value }) => value))).toBeLessThanOrEqual(316);
});
