import { range } from 'ramda';
import { daysAgo, run, spans } from '../../../tests/support/builders';
import { install, launch, newPhone } from '../../../tests/support/phone';

const on = (day, distanceM = 5000) => run({ start: `${day}T07:00:00Z`, distanceM, durationSec: distanceM * 0.3 });

async function formOn(now, entries, unlocked = true) {
  const phone = newPhone(entries, { unlocked, inMemory: true });
  phone.nowMs = Date.parse(now);
  return (await launch(phone)).form;
}

test('today counts on either side only once it has a run', async () => {
  expect(
    (
      await formOn(
        '2026-03-20T05:00Z',
        ['2025-01-01', '2025-03-20', '2026-03-19'].map((day) => on(day)),
      )
    ).lead.distancesM,
  ).toEqual([5000, 5000]);
});

test('1 March 2024 is above 1 March 2025, and this year’s line ends today', async () => {
  const form = await formOn('2025-03-10T12:00Z', [on('2022-12-31'), on('2024-03-01'), on('2025-03-01')]);
  expect(form.years.map(({ year, cumulativeM }) => [year, cumulativeM.indexOf(5000), cumulativeM.length])).toEqual([
    [2022, 365, 366],
    [2024, 60, 366],
    [2025, 60, 70],
  ]);
  expect(form.lead.distancesM).toEqual([5000, 5000]);
  form.compareWith(2022);
  expect(form.lead.whyNot).toEqual({ reason: 'lateStart', startDay: '2022-12-31' });
});

test('a year that the free limit cuts is marked, and is not compared', async () => {
  const form = await formOn(
    '2026-06-24T12:00Z',
    range(0, 25).map((index) => daysAgo(index * 14)),
    false,
  );
  expect([form.years.map(({ partial }) => partial), form.lead.distancesM]).toEqual([[true, false], null]);
});

test('a form figure has its latest value and its trend, or nothing', async () => {
  const withSteps = (count) => ({ samples: { steps: spans(0, 1500, 60, count) } });
  const { trends } = (await install([daysAgo(9, withSteps(170)), daysAgo(5, withSteps(180)), daysAgo(4)])).app.form;
  expect([trends.latestOf('cadence').value, trends.of('cadence').latest.value, trends.latestOf('power')]).toEqual([
    180,
    175,
    null,
  ]);
});
