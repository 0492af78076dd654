import { button, connect, runRows, tab } from '../../scripts/previewBrowser';
import { addRun, goBack, withPreview } from './support';

const open = withPreview();

test('a trim changes the week, a best and the shoe, outlasts a restart, and is put back', async () => {
  const page = await open({ runs: 0 });
  await connect(page);
  await addRun(page, '12', '1:00:00');
  await tab(page, 'Habits').click();
  await button(page, 'Add shoe').click();
  await page.getByLabel('Name').fill('Daily');
  await page.getByLabel('Start date').fill('2020-01-01');
  await button(page, 'Save').click();
  async function sees(distance, best) {
    const shown = (pattern) => page.getByLabel(pattern).filter({ visible: true }).first().waitFor();
    await tab(page, 'Habits').click();
    await shown(new RegExp(`Daily.* ${distance}`));
    await tab(page, 'Bests & Routes').click();
    await shown(best);
    await tab(page, 'Overview').click();
    await shown(new RegExp(`^This week, ${distance}[.\\d]*\\skm`));
  }
  await sees('12', /^10 km, \d\d:\d\d/);

  await runRows(page).first().click();
  await button(page, 'Edit').click();
  await button(page, 'Trim the start or end').click();
  const chart = page.getByRole('slider', { name: 'Where the run ends' });
  await chart.hover();
  const { x, y, width } = await chart.boundingBox();
  await page.mouse.move(x + width - 10, y + 50);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.6, y + 50, { steps: 5 });
  await page.mouse.up();
  expect(await page.getByLabel('End at').inputValue()).toMatch(/^3\d:\d\d$/);
  await page.getByLabel('End at').fill('42:30');
  await button(page, 'Save').click();
  await button(page, 'Trim the start or end').waitFor();
  await goBack(page);
  await button(page, 'Corrected').waitFor();
  await goBack(page);
  await sees('8', /^10 km, Not run yet/);

  await page.reload();
  await sees('8', /^10 km, Not run yet/);
  await runRows(page).first().click();
  await button(page, 'Corrected').click();
  await button(page, 'Put back').click();
  await goBack(page);
  await sees('12', /^10 km, \d\d:\d\d/);
});
