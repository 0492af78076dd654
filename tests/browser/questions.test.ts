import { generateHistory } from '../../history/generatedHistory';
import { button, buyUnlock, connect, radio, runRows, tab } from '../../scripts/previewBrowser';
import { formatDistance } from '../../src/modules/format/measures';
import { goBack, withPreview } from './support';

const open = withPreview();

test('on 2,000 runs, each of a runner’s five questions takes at most three taps', async () => {
  const page = await open({ runs: 2000, timezoneId: 'UTC' });
  await connect(page);
  await buyUnlock(page);
  const entries = generateHistory({ runs: 2000, endMs: Date.now() }).entries.filter(
    ({ workout }) => workout.source === 'Apple Watch',
  );
  const longestM = Math.max(...entries.map(({ workout }) => workout.distanceM));
  async function answers(taps, answer) {
    expect(taps.length).toBeLessThanOrEqual(3);
    for (const tap of taps) await tap.first().click();
    await answer.filter({ visible: true }).first().waitFor({ timeout: 60_000 });
    while (await button(page, 'Back').count()) await goBack(page);
    await tab(page, 'Overview').click();
  }
  const group = (name) => page.getByRole('group', { name });

  await answers([], page.getByText(/By this time last week|a typical week/));
  await answers([radio(page, 'This year')], page.getByText(/By this time last year|the year before/));
  await answers(
    [button(page, 'All runs'), radio(page, 'Longest'), runRows(page)],
    group(`Distance: ${formatDistance(longestM, 'km')}`),
  );
  await answers([runRows(page)], page.getByText(/similar recent runs|last time/));
  await answers([tab(page, 'Bests & Routes')], group(/^10 km: \d\d:\d\d/));

  // A run of 14 months ago: its year, its month, and the run.
  const then = new Date(new Date().setUTCMonth(new Date().getUTCMonth() - 14, 15));
  const [month, year] = [then.toLocaleString('en', { month: 'short', timeZone: 'UTC' }), String(then.getUTCFullYear())];
  await button(page, 'All runs').click();
  await button(page, 'Month or kind').click();
  await radio(page, year).click();
  await page.getByRole('radio', { name: new RegExp(`^${month}`) }).click();
  const row = button(page, new RegExp(`^\\w{3} \\d+ ${month}t? ${year},`));
  await answers([row], page.getByRole('heading', { name: new RegExp(`\\d+ ${month}\\w* ${year}`) }));
  expect(await page.getByRole('button').count()).toBeLessThan(60);
}, 300_000);
