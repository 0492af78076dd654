import { copyFileSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import config from '../../app.json';
import { launch, newPhone } from '../support/phone';

const RELEASES = join(__dirname, '../releases');
const versions = readdirSync(RELEASES).filter((name) => /^\d/.test(name));

/** The last digits of a sum or a cosine may differ between machines. */
const rounded = (value) =>
  JSON.parse(JSON.stringify(value, (_, item) => (typeof item === 'number' ? Number(item.toFixed(4)) : item)));

test('this version’s data is saved', () => {
  expect(versions).toContain(config.expo.version);
});

test.each(versions)('what %s stored opens whole, without help from Health or the App Store', async (version) => {
  const read = (name) => JSON.parse(readFileSync(join(RELEASES, version, name), 'utf8'));
  const phone = newPhone([]);
  copyFileSync(join(RELEASES, version, 'runs.db'), join(phone.databaseDirectory, 'runs.db'));
  for (const [key, value] of Object.entries(read('storage.json'))) phone.stored.set(key, value);
  Object.assign(phone.health, { promptAnswered: true, locked: true });
  phone.appStore.answer = 'unreachable';

  const shown = read('shown.json');
  const app = await launch(phone);
  const detail = app.openRun(shown.opened.id);
  await detail.load();
  const { totals, months } = app.overview;
  const { run, avgHr, splits, form, outline } = detail;
  expect([app.settings.units, app.settings.maxHr, app.unlock.unlocked, totals.runs]).toEqual(['mi', 188, true, 22]);
  expect(splits.splits.length).toBeGreaterThan(2);
  const opened = { id: run.id, avgHr, splits, form, routeWidthM: outline.widthM };
  expect(rounded({ totals, months, zones: app.heartRate.zones, opened })).toEqual(rounded(shown));
});
