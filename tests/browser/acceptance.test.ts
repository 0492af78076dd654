import { button, buyUnlock, connect, runRows, tab } from '../../scripts/previewBrowser';
import { dailyRuns } from '../support/builders';
import { figure, loadRecording, recordingOf, textOf, withPreview } from './support';

const open = withPreview();

async function connectedTo(entries) {
  const page = await open({ runs: 0 });
  await loadRecording(page, recordingOf(entries));
  await connect(page);
  return page;
}

test('1: with permission denied, Overview shows the empty state and the settings button', async () => {
  const page = await open({ runs: 25 });
  await page.getByLabel('Permission denied').check();
  await connect(page);
  expect(await textOf(page.getByText('No runs readable'))).toContain(
    'Allow access in the system Settings under Health.',
  );
  const opened = new Promise((resolve) =>
    page.on('dialog', (dialog) => dialog.dismiss().then(() => resolve(dialog.message()))),
  );
  await button(page, 'Open system settings').click();
  expect(await opened).toContain('system settings');
});

test('2, 3 and 4: the limit, buying, and restoring after a reinstall', async () => {
  const page = await connectedTo(dailyRuns(25));
  expect(await textOf(button(page, /^Analysing/))).toBe('Analysing latest 20 of 25 runs. Unlock all.');
  expect(await figure(page, 'Total distance')).toBe('100.0 km');

  await buyUnlock(page);
  expect(await figure(page, 'Total distance')).toBe('125.0 km');
  expect(await page.getByText(/Analysing latest/).count()).toBe(0);

  await button(page, 'Reinstall').click();
  await connect(page);
  expect(await figure(page, 'Runs')).toBe('20');
  await button(page, 'Settings').click();
  await button(page, 'Restore purchase').click();
  await page.getByText('Unlocked. Every run now counts.').waitFor();
  await button(page, 'Back').click();
  expect(await figure(page, 'Runs')).toBe('25');
});

test('5: the zone chart asks for a maximum heart rate, and refuses 250', async () => {
  const page = await open({ runs: 5 });
  await connect(page);
  await tab(page, 'Pace & Heart').click();
  await page.getByLabel('Enter max heart rate').fill('250');
  await button(page, 'Save').click();
  expect(await textOf(page.getByRole('alert'))).toContain('100–230');
  await page.getByLabel('Enter max heart rate').fill(' 190 ');
  await page.keyboard.press('Enter');
  await page.getByRole('img', { name: /^Time in heart rate zones/ }).waitFor();
  await page.reload();
  await button(page, 'Settings').click();
  expect(await page.getByLabel('Max heart rate').inputValue()).toBe('190');
});

test('11: a run deleted in Health is gone from totals and list after reopening', async () => {
  const page = await connectedTo(dailyRuns(3, (age) => ({ distanceM: 5000 + age * 1000 })));
  expect(await figure(page, 'Total distance')).toBe('18.0 km');
  // Locked, so that the app learns of it only when reopened.
  await page.getByLabel('Phone locked').check();
  await button(page, 'Delete the newest run').click();
  expect(await textOf(page.getByRole('alert'))).toContain('The sync failed');
  expect(await figure(page, 'Total distance')).toBe('18.0 km');
  await page.getByLabel('Phone locked').uncheck();
  await page.reload();
  await page.getByLabel('Total distance: 13.0 km').waitFor();
  await button(page, 'All runs').click();
  await page.getByTestId('run-list').waitFor();
  expect(await runRows(page).allInnerTexts()).toEqual([
    expect.stringContaining('6.00'),
    expect.stringContaining('7.00'),
  ]);
});

test('12: 10 km in 50:00 and 5 km in 24:00 both adjust to 5:00/km, each shown under a tap', async () => {
  const page = await connectedTo(
    dailyRuns(2, (age) => (age ? { distanceM: 10_000, durationSec: 3000 } : { durationSec: 1440 })),
  );
  await tab(page, 'Pace & Heart').click();
  const readout = async () => (await textOf(page.locator('[aria-live]', { hasText: '/km' }))).replace(/\s+/g, ' ');
  expect(await readout()).toBe('4:48 /km Wed 24 Jun 2026');
  await page.getByRole('radio', { name: 'Length-adjusted' }).click();
  expect(await readout()).toBe('5:00 /km Wed 24 Jun 2026');
  await page.getByRole('img', { name: /^Length-adjusted pace/ }).click({ position: { x: 60, y: 80 } });
  expect(await readout()).toBe('5:00 /km Tue 23 Jun 2026');
});

test('the monthly chart starts at the newest month, pages back, and shows the month under a tap', async () => {
  const page = await connectedTo(
    dailyRuns(500, (age) => ({ distanceM: 5000 + age })).filter((_, age) => age % 30 === 0),
  );
  const readout = async () => (await textOf(page.locator('[aria-live]'))).replace(/\s+/g, ' ');
  expect(await readout()).toBe('5.0 km Jun 2026');
  await page.getByRole('img', { name: /^Monthly distance/ }).click({ position: { x: 45, y: 80 } });
  expect(await readout()).toBe('5.3 km Jul 2025');
  await button(page, 'Earlier months').click();
  expect(await readout()).toBe('5.4 km Jun 2025');
  expect(await button(page, 'Earlier months').isDisabled()).toBe(true);
  await button(page, 'Later months').click();
  expect(await readout()).toBe('5.0 km Jun 2026');
});

test('a locked run opens the Unlock sheet, an approval unlocks, and a refund locks again', async () => {
  const page = await open({ runs: 21, viewport: { width: 900, height: 900 } });
  await connect(page);
  await button(page, 'All runs').click();
  await button(page, /, locked$/).click();
  await page.getByLabel('Answers with').selectOption('awaiting approval');
  await button(page, /^Buy for/).click();
  expect(await textOf(page.getByRole('alert'))).toContain('Awaiting approval');
  await button(page, 'Approve a purchase').click();
  await button(page, 'Done').click();
  await runRows(page).nth(20).waitFor();
  expect(await button(page, /, locked$/).count()).toBe(0);
  await button(page, 'Refund').click();
  await button(page, /, locked$/).waitFor();
});

test('an added run appears by itself, opens with all its detail, and closes when deleted', async () => {
  const page = await open({ runs: 0 });
  await connect(page);
  await button(page, 'Add a run').click();
  await runRows(page).click();
  await page.getByRole('img', { name: /^Route outline/ }).waitFor();
  expect(await page.getByRole('group', { name: /^kilometre \d, \d:\d\d per kilometre, \d+ bpm$/ }).count()).toBe(5);
  expect(await figure(page, 'Cadence')).toBe('171 spm');
  await button(page, 'Delete the newest run').click();
  await page.getByRole('heading', { name: 'No runs to show' }).waitFor();
});
