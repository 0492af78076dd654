import { parseDate, parseTimeZone } from './dates';

test.each([
  ['14:28:57', '14:28:57'],
  ['2:28:57 PM', '14:28:57'],
  ['2:28:57pm', '14:28:57'],
  ['2:28:57 p.m.', '14:28:57'],
  ['2:28:57\u202fp.\u202fm.', '14:28:57'],
  ['2:28:57\u00a0a.\u00a0m.', '02:28:57'],
  ['12:28:57 a. m.', '00:28:57'],
  ['12:28:57 p.m.', '12:28:57'],
])('%s is %s', (written, time) => {
  expect(parseDate(`2024-02-29 ${written} -0330`)).toBe(Date.parse(`2024-02-29T${time}-03:30`));
});

test('the start of 1970 is a date in any zone', () => {
  expect(parseDate('1969-12-31 16:00:00 -0800')).toBe(0);
});

test.each([
  ...['2024-02-31', '2025-02-29', '2024-04-31', '2024-13-01', '2024-00-10', '2024-01-00'].map((day) => [
    `${day} 10:00:00`,
    'day does not exist',
  ]),
  ...['2567-12-26', '0006-12-26', '6-12-26', '0113-12-26', '1403-02-31', '5785-13-01'].map((day) => [
    `${day} 10:00:00`,
    'year is of another calendar',
  ]),
  ...['24:00:00', '10:60:00', '13:00:00 PM'].map((time) => [`2024-12-26 ${time}`, 'time does not exist']),
  ['26/12/2024 10:00:00', 'not in Health’s form'],
])('%s is refused: %s', (written, cause) => {
  expect(() => parseDate(`${written} +0100`)).toThrow(cause);
});

test('a time zone is a name or one of Apple’s offsets', () => {
  expect(['Asia/Tokyo', 'GMT+0530'].map(parseTimeZone)).toEqual(['Asia/Tokyo', 'GMT+0530']);
  expect(() => parseTimeZone('')).toThrow('unknown time zone');
});
