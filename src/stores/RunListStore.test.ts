import { dailyRuns, run } from '../../tests/support/builders';
import { install } from '../../tests/support/phone';

const summaryOf = (list) => list.items.map((item) => item.run?.distanceM ?? `${item.heads}: ${item.totals.distanceM}`);

test('the list has month headings with totals, a year to jump to, and three orders', async () => {
  const figures = [
    ['2026-06-02', 5000, 1500],
    ['2026-06-01', 9000, 3000],
    ['2026-05-01', 5500, 341],
    ['2025-04-01', 7000, 1800],
  ];
  const { app } = await install(
    figures.map(([start, distanceM, durationSec]) => run({ start, distanceM, durationSec })),
  );
  const list = app.listRuns();
  expect(summaryOf(list)).toEqual(['2026-06: 14000', 5000, 9000, '2026-05: 5500', 5500, '2025-04: 7000', 7000]);
  list.setOrder('longest');
  expect(summaryOf(list)).toEqual([9000, 7000, 5500, 5000]);
  list.setOrder('fastest');
  expect(summaryOf(list)).toEqual([7000, 5000, 9000, 5500]);
  list.setYear(2025);
  expect([list.years, summaryOf(list)]).toEqual([[2026, 2025], [7000]]);
  expect(summaryOf(app.listRuns({ days: { from: '2026-05-01', to: '2026-06-01' } }))).toEqual([
    '2026-06: 9000',
    9000,
    '2026-05: 5500',
    5500,
  ]);
});

test('a locked run is listed by date, and is in no total and no ranking', async () => {
  const list = (await install(dailyRuns(21, (age) => (age === 20 ? { distanceM: 9000 } : {})))).app.listRuns();
  expect([list.items[0], list.items.at(-1)]).toMatchObject([
    { totals: { distanceM: 100_000 }, lockedCount: 1 },
    { isLocked: true },
  ]);
  list.setOrder('longest');
  expect(summaryOf(list)).toEqual(Array(20).fill(5000));
});
