import { addRun, button, connect, radio, runRows } from '../../scripts/previewBrowser';
import { dailyRuns, DAY, NOW } from '../support/builders';
import { loadRecording, recordingOf, withPreview } from './support';

const open = withPreview();

test('a race is set, followed to its day, and shows its result after a restart', async () => {
  const page = await open({ runs: 0, timezoneId: 'UTC' });
  const raceMs = NOW + 35 * DAY;
  async function moveTo(nowMs) {
    await page.clock.setSystemTime(nowMs);
    await page.reload();
  }
  await loadRecording(page, recordingOf(dailyRuns(15)));
  await moveTo(NOW);
  await connect(page);
  await button(page, 'Set your next race').click();
  await page.getByLabel('Race day').fill(new Date(raceMs).toISOString().slice(0, 10));
  await radio(page, 'Half marathon').click();
  await page.getByLabel('Name', { exact: true }).fill('Harbour Half');
  await page.getByLabel('Goal time').fill('1:45');
  await button(page, 'Save').click();
  await page.getByRole('heading', { name: 'Harbour Half in 5 weeks' }).waitFor();
  await page.getByRole('slider', { name: /^The 16 weeks/ }).waitFor();

  await moveTo(raceMs - 3 * DAY);
  await page.getByRole('heading', { name: 'Harbour Half in 3 days' }).waitFor();
  await moveTo(raceMs);
  await page.getByRole('heading', { name: 'Harbour Half today' }).waitFor();
  await addRun(page, '21.3', '1:43:20');
  await runRows(page).filter({ hasText: 'Harbour Half' }).first().waitFor();

  await moveTo(raceMs + DAY);
  await page.getByText('1:40 under your goal of 1:45:00.').waitFor();
  await runRows(page).last().click();
  await button(page, 'Build-up').click();
  expect(await page.getByRole('heading', { name: /a week$/ }).innerText()).toMatch(/^\d+ (km|mi) a week$/);
});
