import { range } from 'ramda';
import { DAY, daysAgo, NOW, readings } from '../../../tests/support/builders';
import { addRuns, install, queryCount, relaunch, zoneTimes } from '../../../tests/support/phone';
import { formatProblem } from '../../modules/format/problems';

const holding = (days, bpm) =>
  daysAgo(days, { samples: { heartRate: readings(0, 1500, 5, (atSec) => (atSec >= 600 && atSec < 630 ? bpm : 150)) } });
const resting = (days, bpm) => [NOW - days * DAY, NOW - days * DAY, bpm, 'Watch'];

test('of the reserve, with a maximum of 190 and a resting 50 in its last 30 days, Z2 starts at 134', async () => {
  const restingHr = [
    ...range(40, 70).map((days) => resting(days, days % 10 ? 50 : 70)),
    ...range(70, 200).map((days) => resting(days, 62)),
  ];
  const { app } = await install([holding(1, 150)], { daily: { restingHr } });
  await app.settings.save({ maxHr: 190, zoneMethod: 'reserve' });
  expect(app.zones.limits).toEqual({ method: 'reserve', restingBpm: 50, limitsBpm: [120, 134, 148, 162, 176] });
  expect(zoneTimes(app)).toEqual([0, 0, 0, 1500, 0, 0]);
});

test('without a resting heart rate, shares of the maximum stand in', async () => {
  const { app } = await install([holding(1, 150)]);
  await app.settings.save({ maxHr: 190, zoneMethod: 'reserve' });
  expect(app.zones.limits).toEqual({ method: 'max', limitsBpm: [95, 114, 133, 152, 171] });
});

test('own limits need no maximum, read no sample, and outlast a restart', async () => {
  const { phone, app } = await install([holding(1, 150)]);
  const queries = queryCount(phone);
  expect(await app.settings.setOwnLimits([' 100 ', '125 bpm', '151', '١٦٥', '180'])).toBeNull();
  expect([zoneTimes(app), queryCount(phone)]).toEqual([[0, 0, 1500, 0, 0, 0], queries]);
  expect((await relaunch(phone, app)).zones.limits).toEqual({ method: 'own', limitsBpm: [100, 125, 151, 165, 180] });
});

test.each([
  ['100 120 120 160 180', 'Z3 must start above Z2, which starts at 120.'],
  ['100 120 140 160 ', 'Z5 needs a whole number in the range 40–230.'],
  ['10 120 140 160 180', 'Z1 needs a whole number in the range 40–230.'],
  ['100 120.5 140 160 180', 'Z2 needs a whole number in the range 40–230.'],
])('the limits %s are refused with the reason', async (typed, message) => {
  const { app } = await install([]);
  expect([formatProblem(await app.settings.setOwnLimits(typed.split(' '))), app.zones.limits]).toEqual([message, null]);
});

test('runs that held 208, 195 and 194 suggest 195, from 10 runs in the year up to the latest, and apply nothing', async () => {
  const nine = [208, 195, 194, 180, 170, 170, 170, 170, 170].map((bpm, index) => holding(100 + index, bpm));
  const { phone, app } = await install([...nine, holding(470, 205)]);
  expect(app.zones.suggestedMaxHr).toBeNull();
  await addRuns(phone, app, holding(450, 160));
  expect([app.zones.suggestedMaxHr, app.settings.maxHr]).toEqual([195, null]);
});
