import { range } from 'ramda';
import { along, dailyRuns, daysAgo, readings, square } from '../../../../tests/support/builders';
import { install, zoneTimes } from '../../../../tests/support/phone';
import { formatChange } from '../../format/trends';

const unlocked = { unlocked: true, inMemory: true };
const trendsOf = async (entries) => (await install(entries, unlocked)).app.paceHeart.trends;
const everyFourDays = (count, fieldsOf = () => ({})) =>
  range(0, count).map((index) => daysAgo(4 * index, fieldsOf(4 * index)));

test.each([
  [0, '3months'],
  [100, '6months'],
  [200, 'year'],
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
  expect([trend.points.length, trend.latest.value, formatChange('pace', trend, 'km', TODAY)]).toEqual([
    23,
    300,
    'Steady: about the same as in April',
  ]);
  trends.setRange('all');
  expect(formatChange('pace', trends.of('pace'), 'km', TODAY)).toBe('12 s/km faster than in November');
});

test.each([
  ['9 runs', 9, (days) => (days < 30 ? 1500 : 1560), '27 May – 24 Jun 2026'],
  ['10 runs', 10, (days) => (days < 30 ? 1500 : 1560), '12 s/km faster than in May'],
  ['a change of under 2 %', 10, (days) => (days < 30 ? 1500 : 1525), 'Steady: about the same as in May'],
  ['a change within chance', 10, (days) => (days < 30 ? 1500 : 1560) + ((days % 35) - 14) * 15, '27 May – 24 Jun 2026'],
])('a run a week: %s', async (_, count, secondsOf, text) => {
  const trends = await trendsOf(range(0, count).map((week) => daysAgo(7 * week, { durationSec: secondsOf(7 * week) })));
  expect(formatChange('pace', trends.of('pace'), 'km', TODAY)).toBe(text);
});

const endsOn = async (days) => {
  const trends = await trendsOf(days.map((each) => daysAgo(each)));
  trends.showRange('all');
  const { earlier, latest } = trends.of('pace');
  return [earlier?.count, latest.count];
};

test.each([
  ['holds 6 weeks', range(0, 100).map((step) => 2 * step), [22, 22]],
  ['holds at most a third', range(0, 30).map((step) => 2 * step), [10, 10]],
  ['reaches 90 days for its 5', range(0, 30).map((step) => 20 * step), [5, 5]],
  ['reaches no further', range(0, 30).map((step) => 25 * step), [undefined, 4]],
  ['lies 4 weeks from the other', range(0, 20), [undefined, 6]],
])('an end %s', async (_, days, counts) => expect(await endsOn(days)).toEqual(counts));

test('a headline is the difference of its two figures as they are shown', async () => {
  const trends = await trendsOf(everyFourDays(20, (days) => ({ durationSec: days < 40 ? 1502 : 1553 })));
  expect(formatChange('pace', trends.of('pace'), 'km', TODAY)).toBe('11 s/km faster than in April');
});

test('a history that ended over 3 weeks ago is told in the past tense', async () => {
  const { app } = await install(
    range(0, 20).map((step) => daysAgo(22 + 4 * step, { durationSec: step < 10 ? 1500 : 1560 })),
    unlocked,
  );
  app.paceHeart.trends.showRange('all');
  expect([formatChange('pace', app.paceHeart.trends.of('pace'), 'km', TODAY), app.takeaways.speed.kind]).toEqual([
    'Was 12 s/km faster in May than in March',
    'typical',
  ]);
});

test('a much-run route tells of its latest weeks', async () => {
  const paceAt = (days) => (days < 42 ? 330 : 280 + days / 10);
  const { app } = await install(
    range(0, 80).map((step) => daysAgo(4 * step, along(square(), { secPerKm: paceAt(4 * step) }))),
    unlocked,
  );
  expect(formatChange('pace', app.routes.paceTrendOf(app.routes.list[0]), 'km', TODAY)).toMatch(
    /^20 s\/km slower than in/,
  );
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
  expect((await trendsOf(everyFourDays(count))).of('pace').drawn().lines).toHaveLength(lines);
});

test.each([
  [28, 1],
  [29, 2],
])('across a gap of %s days the line is in %s piece(s)', async (gapDays, pieces) => {
  const days = [0, 1, 2, 3].flatMap((day) => [day, day + 3 + gapDays]);
  expect((await trendsOf(days.map((each) => daysAgo(each)))).of('pace').drawn().lines).toHaveLength(pieces);
});

test('a stroll stretches neither the scale nor the line', async () => {
  const trend = (await trendsOf(dailyRuns(9, (age) => ({ durationSec: age === 4 ? 9000 : 1500 + age * 10 })))).of(
    'pace',
  );
  expect([trend.drawn(), trend.points.length]).toMatchObject([{ low: 300, high: 316 }, 9]);
  expect(Math.max(...trend.drawn().lines[0].map(({ value }) => value))).toBeLessThanOrEqual(316);
});
