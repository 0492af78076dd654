import { daysAgo, NOW } from '../tests/support/builders';
import { lastRunOf } from './lastRun';

test('the last run is no other sport, has a distance and has ended', () => {
  const others = [daysAgo(2, { activityType: 'cycling' }), daysAgo(1, { distanceM: 0 }), daysAgo(-1)];
  const last = daysAgo(3);
  expect(lastRunOf({ entries: [daysAgo(5), last, daysAgo(4), ...others] }, NOW)).toBe(last.workout);
  expect(lastRunOf({ entries: others }, NOW)).toBeNull();
});
