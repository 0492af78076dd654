import { timeTicks } from './dates';
import { distanceMeasure, formatClock, formatPace, formatShare, measureText, timeMeasure } from './measures';

test.each([
  [5000, 1498, 'km', '5:00'],
  [1000, 300, 'mi', '8:03'],
  [1609.344, 701, 'mi', '11:41'],
  [267, 1047.341, 'km', '1:05:23'],
])('%s m in %s s, per %s, is %s', (distanceM, durationSec, units, pace) => {
  expect(formatPace((durationSec * 1000) / distanceM, units)).toBe(pace);
});

test('rounding carries into minutes and hours', () => {
  expect([59.5, 3599.6].map(formatClock)).toEqual(['1:00', '1:00:00']);
  expect([0, 20, 59.7, 3590, 587_214].map((sec) => measureText(timeMeasure(sec)))).toEqual([
    '0 min',
    '20 s',
    '1 min',
    '1 h 0 min',
    '163 h 7 min',
  ]);
});

test('distances round half up, and group thousands', () => {
  expect([5005, 1005, 1_737_694].map((m) => measureText(distanceMeasure(m, 'km')))).toEqual([
    '5.01 km',
    '1.01 km',
    '1,737.69 km',
  ]);
});

test('a small share is not shown as none', () => {
  expect([0, 0.001, 0.5].map(formatShare)).toEqual(['0%', 'under 1%', '50%']);
});

test.each([3, 20, 47, 200, 800, 3650, 20_000])('an axis of %s days has labels, and no more than fit', (days) => {
  const fromMs = Date.parse('2016-03-17T10:00:00Z');
  const { length } = timeTicks(fromMs, fromMs + days * 86_400_000, 4);
  expect(length).toBeGreaterThanOrEqual(1);
  expect(length).toBeLessThanOrEqual(4);
});
