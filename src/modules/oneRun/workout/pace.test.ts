import * as fc from 'fast-check';
import { median } from 'ramda';
import { run } from '../../../../tests/support/builders';
import { install } from '../../../../tests/support/phone';
import { medianInPlace } from '../../basics/maths/median';
import { formatClock } from '../../format/measures';
import { adjustedPaceSecPerKm, paceSecPerKm } from './pace';

test('5 km in 24:00 rates as 10 km in 50:02', () => {
  expect(formatClock(adjustedPaceSecPerKm({ distanceM: 5000, durationSec: 1440 }) * 10)).toBe('50:02');
  expect(adjustedPaceSecPerKm({ distanceM: 10_000, durationSec: 3000 })).toBe(300);
});

test('5,500 m in 341 s stays in the list and totals, without a pace', async () => {
  const { app } = await install([run({ start: '2026-05-01' }), run({ distanceM: 5500, durationSec: 341 })]);
  expect(app.overview.totals).toEqual({ runs: 2, distanceM: 10_500, durationSec: 1841 });
  expect(app.runs.visible.map(app.runs.paceOf)).toEqual([null, 300]);
  for (const metric of ['pace', 'adjustedPace']) expect(app.paceHeart.trends.of(metric).points).toHaveLength(1);
});

test('exactly 8.5 m/s still has a pace', () => {
  expect(paceSecPerKm({ distanceM: 850, durationSec: 100 })).toBeCloseTo(117.647);
});

test('property: quickselect finds the median', () => {
  const values = fc.array(fc.integer({ min: 0, max: 12 }), { minLength: 1, maxLength: 40 });
  fc.assert(
    fc.property(values, (list) => void expect(medianInPlace([...list])).toBe(median(list))),
    { numRuns: 1000 },
  );
});
