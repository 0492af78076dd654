import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import config from '../app.json';
import { generateHistory } from '../history/generatedHistory';
import type { RunDraft } from '../src/interfaces/corrections';
import type { Run } from '../src/interfaces/run';
import { formatClock } from '../src/modules/format/measures';
import type { RootStore } from '../src/stores/RootStore';
import { NodePhone } from '../stand-ins/NodePhone';
import { describeStored } from './describeStored';

// Saves what this version stores, so that a test can prove that every later version opens it.

const NOW_MS = Date.UTC(2026, 5, 24, 12);

/** One entry of every kind. */
async function makeEntries(app: RootStore): Promise<void> {
  const { runs, recordings, corrections, routes, bests, notifications } = app;
  const [first, second] = routes.list;
  const contested = runs.visible.find((run) => recordings.duplicatesOf(run).length > 0) ?? runs.visible[0];
  await routes.rename(first.number, 'River loop');
  await routes.merge(second.number, first.number);
  await routes.assign(first.runs[0], null);
  await routes.assign(contested, first.number);
  await corrections.mark(bests.topOf('5k')[0].run, 'leftOut', true);
  await recordings.choose(recordings.duplicatesOf(contested)[0]);
  await notifications.setOn(true);
  await app.labels.save(contested, { name: 'Harbour 10 k 🎉', note: 'Rain.\n“100%” worth it.', isRace: true });
  await Promise.all([app.goals.set('week', '25'), app.goals.set('year', '1000')]);
  await app.settings.setOwnLimits(['100', '125', '145', '160', '175']);
  const form = app.editShoe();
  form.change({ name: 'Pegasus', startDay: '2026-06-01', limit: '400', starting: '12.5' });
  await form.submit();
  const race = app.editRace();
  race.change({ day: '2026-09-20', distance: '21.1 km', name: 'Küstenlauf', goal: '1:45:00' });
  await race.submit();
  await correctRuns(app);
}

/** A trim, a typed distance without heart rate, an official result, and a run that does not count. */
async function correctRuns(app: RootStore): Promise<void> {
  const [trimmed, typed, raced, uncounted] = app.runs.visible.filter((run) => run.summary?.effortBasis).slice(4);
  await app.corrections.save(trimmed.recording, { fromMs: 60_000, toMs: 900_000 });
  const drafts: [Run, Partial<RunDraft>][] = [
    [typed, { distance: `${(typed.distanceM * 0.00105).toFixed(2)} km`, discardsHeartRate: true }],
    [
      raced,
      {
        isRace: true,
        officialDistance: `${(raced.distanceM / 1000).toFixed(1)} km`,
        officialTime: formatClock(raced.durationSec - 5),
      },
    ],
    [uncounted, { isNotCounted: true }],
  ];
  for (const [run, draft] of drafts) {
    const form = app.editRun(run);
    form.change(draft);
    await form.submit();
  }
}

async function main(): Promise<void> {
  const directory = join('tests', 'releases', config.expo.version);
  // Fails if the folder exists: a release's data is never written again.
  mkdirSync(directory);
  const phone = new NodePhone(generateHistory({ runs: 22, endMs: NOW_MS }), NOW_MS, directory);
  phone.timeZone = 'UTC';
  const app = phone.createApp();
  await app.start();
  await Promise.all([app.settings.setUnits('mi'), app.settings.setMaxHr('188'), app.unlock.buy()]);
  await app.pipeline.connect();
  await app.idle();
  await makeEntries(app);
  await app.idle();

  const save = (name: string, value: unknown) =>
    writeFileSync(join(directory, name), `${JSON.stringify(value, null, 2)}\n`);
  save('storage.json', Object.fromEntries(phone.stored));
  save('shown.json', await describeStored(app, app.runs.visible[2].id));
  await app.stop();
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
