import { valueScale } from './valueScale';

test.each([
  ['pace', 280, 320],
  ['adjustedPace', 280, 320],
  ['time', 1400, 1500],
  ['heartRate', 160, 140],
  ['vo2max', 52, 48],
  ['cadence', 180, 170],
])('on the axis of %s, %s is drawn above %s', (metric, upper, lower) => {
  const { y } = valueScale(Math.min(upper, lower), Math.max(upper, lower), {
    metric,
    units: 'km',
    top: 0,
    bottom: 100,
  });
  expect(y(upper)).toBeLessThan(y(lower));
});
