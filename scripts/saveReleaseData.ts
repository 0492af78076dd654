// Saves what this version stores, so that a test can prove that every later version opens it.
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import config from '../app.json';
import { generateHistory } from '../history/generatedHistory';
import { NodePhone } from '../stand-ins/NodePhone';

const NOW_MS = Date.UTC(2026, 5, 24, 12);

async function main(): Promise<void> {
  const directory = join('tests', 'releases', config.expo.version);
  // Fails if the folder exists: a release's data is never written again.
  mkdirSync(directory);
  const phone = new NodePhone(generateHistory({ runs: 22, endMs: NOW_MS }), NOW_MS, directory);
  phone.timeZone = 'UTC';
  const app = phone.createApp();
  await app.start();
  await Promise.all([app.settings.setUnits('mi'), app.settings.setMaxHr('188'), app.unlock.buy()]);
  await app.sync.connect();
  await app.idle();
  const detail = app.openRun(app.runs.visible[2].id);
  await detail.load();

  const { totals, months } = app.overview;
  const { run, avgHr, splits, form, outline } = detail;
  const opened = { id: run?.id, avgHr, splits, form, routeWidthM: outline?.widthM };
  const save = (name: string, value: unknown) =>
    writeFileSync(join(directory, name), `${JSON.stringify(value, null, 2)}\n`);
  save('storage.json', Object.fromEntries(phone.stored));
  save('shown.json', { totals, months, zones: app.heartRate.zones, opened });
  await app.stop();
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
