import { sum } from 'ramda';
import { darkTheme, lightTheme } from '../theme';
import { pathsByPace } from './outlineDrawing';

test('the slow half of a track takes the first shade, and the fast half the last', () => {
  const line = [0, 1, 2].map((step) => ({ x: 10 * step, y: 0, movingMs: 1000 * step }));
  const steps = [
    { endMs: 1000, paceSecPerKm: 360 },
    { endMs: 2000, paceSecPerKm: 240 },
  ];
  expect(pathsByPace([line], steps, 3)).toEqual(['M0 0L10 0', '', 'M10 0L20 0']);
});

test.each([
  ['light', lightTheme, -1],
  ['dark', darkTheme, 1],
])('in the %s theme, each faster shade stands out more from the card', (_, { colors }, direction) => {
  const brightness = colors.paceShades.map((color) => sum(color.match(/\w\w/g).map((pair) => parseInt(pair, 16))));
  expect(brightness).toEqual([...brightness].sort((a, b) => direction * (a - b)));
});
