import { sum } from 'ramda';
import { CROWD, openOn } from './support';

test('the crowd has few doubtful runs, and no marathon among them', async () => {
  const doubtful = [];
  for (const name of CROWD) {
    const { app } = await openOn(name);
    doubtful.push(...app.bests.withStanding('doubtful'));
    if (name === 'crowd/13') expect(app.bests.rankings['10k'][0].durationSec).toBeGreaterThan(40 * 60);
    if (name === 'crowd/27') {
      const trips = app.runs.all.filter(({ day }) => day >= '2018-09-23' && day <= '2018-10-18');
      const fast = trips.filter((run) => run.distanceM >= 1000 && app.runs.paceOf(run) < 280);
      expect(fast.map(({ standing }) => standing)).toEqual(Array(8).fill('doubtful'));
    }
    if (name === 'crowd/16') expect(app.bests.rankings.full[0].durationSec).toBeLessThan(2.95 * 3600);
  }
  const marathons = doubtful.filter(({ distanceM, doubt }) => distanceM > 40_000 && doubt === 'unusual');
  expect([doubtful.length, marathons]).toEqual([58, []]);
}, 300_000);

test.each(CROWD)('each year’s review of %s agrees with the tabs', async (name) => {
  const { app } = await openOn(name);
  const most = (values) => Math.max(...values.map(({ distanceM }) => distanceM));
  for (const { from, distanceM, runs } of app.overview.barsOf('year').filter((bar) => bar.runs > 0)) {
    const year = Number(from.slice(0, 4));
    const { totals, biggestMonth, biggestWeek, longest } = app.review.of(year);
    const own = app.listRuns({ days: { from, to: `${year}-12-31` } }).items.flatMap(({ run }) => run ?? []);
    expect([totals.runs, app.review.ringOf(year).ticks.length]).toEqual([runs, runs]);
    expect(totals.distanceM).toBeCloseTo(distanceM);
    expect(totals.distanceM).toBeCloseTo(app.form.years.find((line) => line.year === year).distanceM);
    expect(biggestMonth.distanceM).toBe(most(app.overview.barsOf('month').filter((bar) => bar.from.startsWith(year))));
    expect(biggestWeek.distanceM).toBeCloseTo(sum(app.overview.runsOf(biggestWeek).map((run) => run.distanceM)));
    expect(longest?.distanceM ?? -Infinity).toBe(most(own.filter((run) => run.standing === 'sound')));
  }
});
