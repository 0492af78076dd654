import { range } from 'ramda';
import { dailyRuns, DAY, NOW, run } from '../../../tests/support/builders';
import { mayLog } from '../../../tests/support/log';
import { install, relaunch, resync, returnToApp } from '../../../tests/support/phone';

const at = (time, value, source = 'Watch') => [Date.parse(time), Date.parse(time), value, source];
const may = (days, value, source) =>
  range(1, days + 1).map((day) => at(`2026-05-${String(day).padStart(2, '0')}T08:00Z`, value, source));
const valuesOf = async (kind, samples) =>
  (await install([run()], { daily: { [kind]: samples } })).app.daily.valuesOf(kind);
const figures = (app) => app.daily.valuesOf('vo2max').map(({ value }) => value);

test('a day’s value is the mean of its readings', async () => {
  expect(await valuesOf('vo2max', [at('2026-05-04T08:00Z', 48), at('2026-05-04T18:00Z', 50)])).toEqual([
    { day: '2026-05-04', value: 49 },
  ]);
});

test('a resting heart rate from 23:50 on Monday to 23:40 on Tuesday is Tuesday’s', async () => {
  const sample = [Date.parse('2026-05-04T23:50Z'), Date.parse('2026-05-05T23:40Z'), 52, 'Watch'];
  expect(await valuesOf('restingHr', [sample])).toEqual([{ day: '2026-05-05', value: 52 }]);
});

test('each month takes the source with the most days, then the lower bundle id', async () => {
  const june = [at('2026-06-01T08:00Z', 45, 'Ring'), at('2026-06-01T09:00Z', 53)];
  const values = await valuesOf('restingHr', [...may(30, 52), ...may(12, 44, 'Ring'), ...june]);
  expect(values.map(({ value }) => value)).toEqual([...Array(30).fill(52), 45]);
});

test('the new watch’s days stay when the old one is worn once more', async () => {
  const values = await valuesOf('vo2max', [
    ...may(24, 48, 'Old'),
    ...may(31, 51, 'New').slice(24),
    at('2026-06-10T08:00Z', 48, 'Old'),
  ]);
  expect(values.filter(({ value }) => value === 51)).toHaveLength(7);
});

test.each([13, 20])('an old watch until the %sth and a new one from the day after are both shown', async (lastDay) => {
  const values = await valuesOf('vo2max', [...may(lastDay, 48, 'Old'), ...may(31, 51, 'New').slice(lastDay)]);
  expect(values.map(({ value }) => value)).toEqual([...Array(lastDay).fill(48), ...Array(31 - lastDay).fill(51)]);
});

test.each([
  ['vo2max', [9.9, 10, 100, 100.1, NaN], 55],
  ['restingHr', [0, 24, 25, 150, 151], 87.5],
])('of %s, %j leave only the two in range', async (kind, values, mean) => {
  expect(
    await valuesOf(
      kind,
      values.map((value) => at('2026-05-04T08:00Z', value)),
    ),
  ).toEqual([{ day: '2026-05-04', value: mean }]);
});

test('a reading that is replaced or deleted in Health goes, with a record or by "Resync all"', async () => {
  const { phone, app } = await install([run()], { daily: { vo2max: may(3, 50) } });
  const log = phone.health.daily.vo2max;
  log.delete('vo2max-2');
  log.add('new', at('2026-05-03T20:00Z', 51));
  await returnToApp(phone, app);
  expect(figures(app)).toEqual([50, 50, 51]);
  log.delete('vo2max-1');
  phone.health.purgeDeletionRecords();
  await resync(app);
  expect(figures(await relaunch(phone, app))).toEqual([50, 51]);
});

test('a failed read keeps what is stored, and holds up no run', async () => {
  mayLog(/broken/);
  const { phone, app: first } = await install([run()], { daily: { vo2max: may(2, 50) } });
  phone.health.beforeQuery = (query) => (query === 'daily' ? Promise.reject(new Error('broken')) : undefined);
  const app = await relaunch(phone, first);
  expect([app.daily.failure, app.sync.failure, figures(app)]).toEqual(['health', null, [50, 50]]);
});

test('while runs are locked, daily figures start on the day of the oldest visible run', async () => {
  const vo2max = range(0, 40).map((age) => [NOW - age * DAY, NOW - age * DAY, 50, 'Watch']);
  const { app } = await install(dailyRuns(25), { daily: { vo2max } });
  expect(app.daily.valuesOf('vo2max')[0].day).toBe(app.runs.visible[19].day);
  await app.unlock.buy();
  expect(app.form.trends.of('vo2max').points).toHaveLength(40);
});
