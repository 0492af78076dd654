import { range } from 'ramda';
import { along, dailyRuns, daysAgo, idOf, run, square } from '../../../tests/support/builders';
import { addShoe, install, runOf } from '../../../tests/support/phone';
import { formatListTotals } from '../../modules/format/runList';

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

describe('search', () => {
  async function log(options) {
    const entries = [
      daysAgo(1, along(square())),
      daysAgo(2, along(square())),
      daysAgo(3, { distanceM: 10_000, durationSec: 2700 }),
      daysAgo(4, { indoor: true }),
      daysAgo(300, { indoor: true, distanceM: 6000 }),
      daysAgo(301, { indoor: true }),
      ...range(400, 420).map((days) => daysAgo(days)),
    ];
    const { phone, app } = await install(entries, options);
    const edit = (index, fields) =>
      app.labels.save(runOf(app, entries[index]), { name: '', note: '', isRace: false, ...fields });
    await edit(2, { name: 'Zürich 10 k', note: 'Rain, and 100% “effort” 🎉', isRace: true });
    await edit(3, { note: 'Große Runde, that’s مَرْحَبًا' });
    await edit(25, { name: 'Old rain' });
    await app.routes.rename(1, 'Île loop');
    await app.shoes.assign(runOf(app, entries[4]), (await addShoe(app)).id);
    const list = app.listRuns();
    const shown = () =>
      list.items.filter((item) => item.run).map((item) => entries.findIndex((entry) => idOf(entry) === item.run.id));
    return { phone, list, shown };
  }

  test('finds names, notes, routes and shoes, whatever their case, accents and script, and reads nothing', async () => {
    const { phone, list, shown } = await log({ unlocked: true });
    const statements = [];
    phone.sqlite.beforeStatement = (sql) => statements.push(sql);
    const found = {
      ' ZURICH ': [2],
      rain: [2, 25],
      'rain zür': [2],
      '%': [2],
      _: [],
      '"effort"': [2],
      '🎉': [2],
      "grosse that's": [3],
      مرحبا: [3],
      ile: [0, 1],
      pegas: [4],
      '.*': [],
    };
    for (const [query, indexes] of Object.entries(found)) {
      list.setQuery(query);
      expect([query, shown()]).toEqual([query, indexes]);
    }
    expect(statements).toEqual([]);
  });

  test('a kind and a year head the list with what it adds up to', async () => {
    const { list, shown } = await log({ unlocked: true });
    expect([list.kinds, list.summary]).toEqual([['race', 'treadmill'], null]);
    list.setKind('treadmill');
    list.setYear(2025);
    expect([
      shown(),
      formatListTotals(list.summary),
      list.summary.totals.distanceM,
      list.summary.longest.distanceM,
    ]).toEqual([[4, 5], '2 runs · 50 min', 11_000, 6000]);
  });

  test('says that it covers only the latest 20 while runs are locked', async () => {
    const { list, shown } = await log();
    list.setQuery('rain');
    expect([shown(), formatListTotals(list.summary)]).toEqual([[2], '1 run of your latest 20 · 45 min']);
  });
});
