import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { button, startPreviewBrowser } from '../../scripts/previewBrowser';
import { t } from '../../src/modules/format/words';
import { afterTest, scratchDirectory } from '../support/cleanUp';

export { addRun } from '../../scripts/previewBrowser';

/** What the app logs of the failures that the preview's controls play. */
const PLAYED_FAILURE = /^Failed while .*(Code=6|deferred-payment)/s;

/** Returns the function that opens a new phone. Each test fails on a page error, or a request that leaves localhost. */
export function withPreview() {
  let browser;
  let faults = [];
  beforeAll(async () => void (browser = await startPreviewBrowser()));
  afterAll(() => browser.close());
  beforeEach(() => void (faults = []));
  afterEach(() => expect(faults).toEqual([]));

  function watch(page) {
    const check = (url) =>
      url.replace(/^blob:/, '').startsWith(`${browser.origin}/`) || url.startsWith('data:') || faults.push(url);
    page.context().on('request', (request) => check(request.url()));
    page.on('websocket', (socket) => check(socket.url()));
    page.on('pageerror', (error) => faults.push(error.message));
    page.on(
      'console',
      (message) => message.type() === 'error' && !PLAYED_FAILURE.test(message.text()) && faults.push(message.text()),
    );
    afterTest(() => page.close());
  }
  return (options) => browser.open({ ...options, prepare: watch });
}

/** Waits for the locator to show, and gives its text. */
export const textOf = (locator) => locator.filter({ visible: true }).first().innerText();

export const figure = async (page, name) =>
  (await page.getByRole('group', { name: new RegExp(`^${name}: `) }).getAttribute('aria-label')).split(': ')[1];

export async function loadRecording(page, path) {
  await button(page, t('Connect health data')).waitFor();
  await Promise.all([page.waitForURL((url) => url.search === ''), page.getByLabel('A recording').setInputFiles(path)]);
}

export function recordingOf(entries) {
  const path = join(scratchDirectory(), 'recording.json');
  writeFileSync(
    path,
    JSON.stringify({ workouts: entries.map(({ workout, route }) => ({ ...workout, route: route() })) }),
  );
  return path;
}

/** Uses a control that reloads the page, and waits for the app to be back. */
export async function reopenBy(page, control) {
  await Promise.all([page.waitForEvent('load'), button(page, control).click()]);
  await page.getByRole('tab').or(button(page, 'Back')).first().waitFor();
}

/** Waits until the screen before has gone. */
export async function goBack(page) {
  await button(page, t('Back')).click();
  await page.waitForTimeout(100);
}

export const labelOf = (locator) => locator.first().getAttribute('aria-label');
