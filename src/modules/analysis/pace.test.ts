import * as fc from 'fast-check';
import { median } from 'ramda';
import { dailyRuns, run } from '../../../tests/support/builders';
import { install } from '../../../tests/support/phone';
import { formatClock } from '../format/measures';
import { medianInPlace } from './median';
import { adjustedPaceSecPerKm, paceSecPerKm } from './pace';

test('5 km in 24:00 rates as 10 km in 50:02', () => {
  expect(formatClock(adjustedPaceSecPerKm({ distanceM: 5000, durationSec: 1440 }) * 10)).toBe('50:02');
  expect(adjustedPaceSecPerKm({ distanceM: 10_000, durationSec: 3000 })).toBe(300);
});

test('5,500 m in 341 s stays in the list and totals, without a pace', async () => {
  const { app } = await install([run({ start: '2026-05-01' }), run({ distanceM: 5500, durationSec: 341 })]);
  expect(app.overview.totals).toEqual({ runs: 2, distanceM: 10_500, durationSec: 1841 });
  expect(app.runs.visible.map(app.runs.paceOf)).toEqual([null, 300]);
  expect(app.pace.trend.points).toHaveLength(1);
  app.pace.setView('adjusted');
  expect(app.pace.trend.points).toHaveLength(1);
});

test('exactly 8.5 m/s still has a pace', () => {
  expect(paceSecPerKm({ distanceM: 850, durationSec: 100 })).toBeCloseTo(117.647);
});

test('a stroll does not stretch the chart’s range', async () => {
  const { app } = await install(dailyRuns(9, (age) => ({ durationSec: age === 4 ? 18_000 : 1500 + age * 10 })));
  expect(app.pace.trend).toMatchObject({ low: 300, high: 316, medians: null });
  expect(app.pace.trend.points).toHaveLength(9);
});

test('a long history is drawn as medians over equal spans of time', async () => {
  const { app } = await install(
    dailyRuns(300, (age) => ({ durationSec: age < 150 ? 1500 : 1800 })),
    { unlocked: true },
  );
  expect(app.pace.trend.medians.map(({ value }) => value)).toEqual([...Array(10).fill(360), ...Array(10).fill(300)]);
});

test('property: quickselect finds the median', () => {
  const values = fc.array(fc.integer({ min: 0, max: 12 }), { minLength: 1, maxLength: 40 });
  fc.assert(
    fc.property(values, (list) => void expect(medianInPlace([...list])).toBe(median(list))),
    { numRuns: 1000 },
  );
});
