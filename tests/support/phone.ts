import { mapObjIndexed } from 'ramda';
import { NodePhone } from '../../stand-ins/NodePhone';
import { idOf, inMs, NOW } from './builders';
import { afterTest, scratchDirectory } from './cleanUp';

/** A phone in UTC with a database on disk. `loose` holds samples that no workout owns. */
export function newPhone(entries, { loose = {}, unlocked = false, inMemory = false, hasStatistics = true } = {}) {
  const history = { entries, looseSamples: mapObjIndexed((samples) => inMs(samples), loose) };
  const phone = new NodePhone(history, NOW, inMemory ? undefined : scratchDirectory());
  phone.timeZone = 'UTC';
  phone.health.hasStatistics = hasStatistics;
  if (unlocked) phone.appStore.pay();
  return phone;
}

export const nextTick = () => new Promise((resolve) => setTimeout(resolve));

/** Resolves when all that the app has set going has ended. */
export async function settle(app) {
  await nextTick();
  await app.idle();
}

export function createApp(phone) {
  const app = phone.createApp();
  afterTest(() => app.stop());
  return app;
}

/** Opens the app, and connects Health if it asks. */
export async function launch(phone) {
  const app = createApp(phone);
  await app.start();
  if (app.stage === 'onboarding') await app.sync.connect();
  await settle(app);
  return app;
}

export async function install(entries, options) {
  const phone = newPhone(entries, options);
  return { phone, app: await launch(phone) };
}

export async function relaunch(phone, app) {
  await app.stop();
  return launch(phone);
}

export async function returnToApp(phone, app) {
  phone.appState.change('background');
  phone.appState.change('active');
  await settle(app);
}

export async function openRun(app, entry) {
  const detail = app.openRun(idOf(entry));
  await detail.load();
  return detail;
}

/** Installs the app with one run, and opens it. */
export async function openOnly(entry, options = {}) {
  const { phone, app } = await install([entry], { inMemory: true, ...options });
  return { phone, app, detail: await openRun(app, entry) };
}

export const countedIds = (app) => app.runs.counted.map(({ id }) => id);

export const splitTimes = (detail) => detail.splits.splits?.map(({ durationSec }) => Math.round(durationSec * 10) / 10);

/** Records the statements that change the database from now on. */
export function watchWrites(phone) {
  const writes = [];
  phone.sqlite.beforeStatement = (sql) => /^\s*(INSERT|UPDATE|DELETE)/.test(sql) && writes.push(sql);
  return writes;
}

/** A promise to hold something back with, and the function that lets it go. */
export function gate() {
  let open;
  const opened = new Promise((resolve) => (open = resolve));
  return { opened, open };
}
