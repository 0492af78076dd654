import { createWriteStream, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Writable } from 'node:stream';
import { exportXml, writeExportZip } from '../../history/export/writeExport';
import { button, connect, runRows, tab } from '../../scripts/previewBrowser';
import { even, northward, run } from '../support/builders';
import { scratchDirectory } from '../support/cleanUp';
import { loadRecording, textOf, withPreview } from './support';

const open = withPreview();

const keptFiles = (page) =>
  page.evaluate(`new Promise((resolve) => {
    indexedDB.open('keyval-store').onsuccess = ({ target: { result } }) =>
      (result.transaction('keyval').objectStore('keyval').count().onsuccess = ({ target }) => resolve(target.result));
  })`);

test('an export is loaded and shows a run’s splits, outlasts a bad file, is seen as of its last run, and is removed', async () => {
  const directory = scratchDirectory();
  const [good, bad] = ['export.zip', 'other.zip'].map((name) => join(directory, name));
  await writeExportZip(
    { entries: [run({ ...even(6000, 1800), route: northward(0, 1800, 10 / 3) })] },
    Writable.toWeb(createWriteStream(good)),
  );
  writeFileSync(bad, 'PK and nothing more');

  const page = await open({ runs: 0, timezoneId: 'UTC' });
  await page.getByText(/The file never leaves this machine/).waitFor();
  await loadRecording(page, good);
  await connect(page);
  await runRows(page).click();
  await button(page, 'All splits').click();
  await page.getByLabel(/^kilometre 6, 5:00/).waitFor();

  await page.getByLabel('A recording').setInputFiles(bad);
  expect(await textOf(page.getByRole('alert'))).toMatch(/other.zip: the zip is cut short or damaged/);
  await Promise.all([page.waitForEvent('load'), page.getByLabel('See it as of its last run').click()]);
  await page
    .getByText(/^\d runs? · /)
    .first()
    .waitFor();
  await tab(page, 'Bests & Routes').click();
  await page.getByLabel(/^5 km: 25:00/).waitFor();

  expect(await keptFiles(page)).toBe(1);
  await Promise.all([page.waitForEvent('load'), button(page, 'Remove my data from this browser').click()]);
  await button(page, 'Connect health data').waitFor();
  expect(await keptFiles(page)).toBe(0);
});

test('it says what it skipped, and a run on Sunday evening is in this week from any time zone', async () => {
  const path = join(scratchDirectory(), 'export.xml');
  const sundayEvening = { start: '2026-05-03T19:00:00-07:00', timeZone: 'America/Los_Angeles' };
  const entries = [run({ ...sundayEvening, temperatureC: 7, route: northward(0, 1500, 10 / 3) })];
  writeFileSync(path, [...exportXml({ entries })].join('').replace(' degC', ''));

  const page = await open({ runs: 0, timezoneId: 'Europe/Berlin' });
  await loadRecording(page, path);
  expect(await textOf(page.getByText(/^Loaded /))).toBe(
    'Loaded export.xml. Skipped 1 unreadable value and 1 missing or damaged track.',
  );
  await connect(page);
  await runRows(page).waitFor();
  await Promise.all([page.waitForEvent('load'), page.getByLabel('See it as of its last run').click()]);
  await page.getByLabel(/^This week, 5[.0]*\skm/).waitFor();
});
