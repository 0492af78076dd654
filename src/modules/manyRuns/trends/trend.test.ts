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

const TODAY = '2026-06-24';

test('the verdict describes the chart beneath it, and nothing before its range', async () => {
  const trends = await trendsOf(everyFourDays(60, (days) => ({ durationSec: days < 92 ? 1500 : 1560 })));
  const trend = trends.of('pace');
  expect([trend.points.length, trend.median, formatChange('pace', trend, 'km', WHOLE, TODAY)]).toEqual([
    23,
    300,
    'Steady',
  ]);
  trends.setRange('all');
  expect(formatChange('pace', trends.of('pace'), 'km', WHOLE, TODAY)).toBe('12 s/km faster than in December');
});

test.each([
  ['9 runs', 9, (days) => (days < 18 ? 1500 : 1560), 'Too little yet to show a change'],
  ['10 runs', 10, (days) => (days < 18 ? 1500 : 1560), '12 s/km faster than in May'],
  ['a change of under 2 %', 10, (days) => (days < 18 ? 1500 : 1525), 'Steady'],
  [
    'a change within chance',
    10,
    (days) => (days < 18 ? 1500 : 1560) + ((days % 20) - 8) * 25,
    'Too scattered to tell a change',
  ],
])('%s', async (_, count, secondsOf, text) => {
  const trends = await trendsOf(everyFourDays(count, (days) => ({ durationSec: secondsOf(days) })));
  expect(formatChange('pace', trends.of('pace'), 'km', WHOLE, TODAY)).toBe(text);
});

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
