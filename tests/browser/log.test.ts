import { button, connect, radio, runRows } from '../../scripts/previewBrowser';
import { addRun, labelOf, reopenBy, withPreview } from './support';

const open = withPreview();

test('a goal is set and reached, and a named race is found by a word of its note after a restart and a purge', async () => {
  const page = await open({ runs: 0 });
  await connect(page);
  await addRun(page, '5', '25:00');
  await button(page, 'Set a goal').click();
  await page.getByLabel('Weekly goal in km').fill('12');
  await button(page, 'Save').click();
  await page.getByText(/km to go of 12 km/).waitFor();
  await addRun(page, '12', '58:00');
  await page.getByText('Goal of 12 km reached').waitFor();

  await runRows(page).first().click();
  await button(page, 'Edit').click();
  await page.getByLabel('Name').fill('Harbour race');
  await page.getByLabel('Note').fill('Pouring rain, and crêpes after.');
  await page.getByRole('switch', { name: 'This was a race' }).click();
  await button(page, 'Save').click();
  await page.getByRole('heading', { name: 'Harbour race' }).waitFor();

  await page.reload();
  await page.getByText('Goal of 12 km reached').waitFor();
  await reopenBy(page, 'Purge the cache');
  await button(page, 'All runs').click();
  await page.getByRole('searchbox').fill('CREPES');
  await button(page, 'Month or kind').click();
  await radio(page, 'Races').click();
  expect(await labelOf(button(page, /^Harbour race/))).toMatch(/12\.00 km.*Race/);
});
