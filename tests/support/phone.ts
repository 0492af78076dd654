import BetterSqlite from 'better-sqlite3';
import { copyFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { mapObjIndexed, sum } from 'ramda';
import { NodePhone } from '../../stand-ins/NodePhone';
import { DAY, idOf, inMs, NOW } from './builders';
import { afterTest, scratchDirectory } from './cleanUp';
import { mayLog } from './log';

/** A phone in UTC with a database on disk. `loose` holds samples that no workout owns. */
export function newPhone(
  entries,
  { loose = {}, unlocked = false, inMemory = false, hasStatistics = true, daily = {} } = {},
) {
  const history = { entries, daily, looseSamples: mapObjIndexed((samples) => inMs(samples), loose) };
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
  if (app.stage === 'onboarding') await app.pipeline.connect();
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

/** Locked ones too. */
export const countedOf = ({ runs }) => [...runs.visible, ...runs.locked];

export const countedIds = (app) => countedOf(app).map(({ id }) => id);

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

export const queryCount = (phone) => sum(Object.values(phone.health.queries));

export const cachePath = (phone) => join(phone.databaseDirectory, 'runs.db');

export const entriesPath = (phone) => join(phone.sqlite.defaultDirectory, 'entries.db');

/** Runs one statement on a database file, and gives its rows. */
export function inFile(path, sql, ...values) {
  const database = new BetterSqlite(path);
  const statement = database.prepare(sql);
  const result = statement.reader ? statement.all(values) : statement.run(values);
  database.close();
  return result;
}

/** Quits the app, lets iOS empty the cache folder, and opens it again. */
export async function purgeCache(phone, app) {
  await app.stop();
  rmSync(cachePath(phone));
  return launch(phone);
}

/** Saves workouts to Health, and returns to the app. */
export async function addRuns(phone, app, ...entries) {
  for (const entry of entries) phone.health.add(entry);
  await returnToApp(phone, app);
}

export async function deleteRuns(phone, app, ...entries) {
  for (const entry of entries) phone.health.delete(idOf(entry));
  await returnToApp(phone, app);
}

export async function resync(app) {
  await app.pipeline.resyncAll();
  await settle(app);
}

/** The counted run of a workout. */
export const runOf = (app, entry) => app.runs.find(idOf(entry));

export const zoneTimes = (app) => app.paceHeart.zones.map(({ timeSec }) => timeSec);

export const summariesOf = (app) => app.runs.visible.map((run) => [run.id, run.summary]);

/** Saves a shoe through its form, and gives it. */
export async function addShoe(app, fields = {}) {
  const form = app.editShoe();
  form.change({ name: 'Pegasus', ...fields });
  await form.submit();
  return app.entries.shoes.at(-1);
}

/** Lets the days pass in which samples may still arrive, and has the app take its last look. */
export async function outwaitArrivals(phone, app) {
  phone.letTimePass(7 * DAY);
  await returnToApp(phone, app);
}

/** A phone whose backup has brought the entries of another, with notifications on. */
export function restoredFrom(oldPhone, entries, options) {
  const phone = newPhone(entries, options);
  copyFileSync(entriesPath(oldPhone), entriesPath(phone));
  phone.stored.set('settings', '{"notifyBests":true}');
  phone.notifications.permission = 'allowed';
  return phone;
}

/** Has every such query about these workouts reject. */
export function failReads(phone, kind, ...entries) {
  mayLog(/broken/);
  const ids = entries.map(idOf);
  phone.health.beforeQuery = (query, uuid) =>
    query === kind && ids.includes(uuid) ? Promise.reject(new Error('broken')) : undefined;
}

export const notified = (phone) => phone.notifications.shown.map(({ body }) => body);

export const routesOf = (app) => app.routes.list.map(({ name, runs }) => `${name}: ${runs.length}`);
