import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { chromium, type BrowserContextOptions, type Page } from 'playwright-core';
import sirv from 'sirv';
import which from 'which';

const CHROMIUM_FLAGS = [
  '--disable-gpu',
  '--disable-quic',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

export interface PreviewOptions extends BrowserContextOptions {
  readonly runs: number;
  readonly seed?: number;
  /** Runs before the first request. */
  readonly prepare?: (page: Page) => void;
}

/** Serves the exported preview (`npm run build:preview`) on localhost, and opens it in Chromium as new phones. */
export async function startPreviewBrowser(directory = 'dist/preview') {
  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM ?? which.sync('chromium'),
    args: CHROMIUM_FLAGS,
  });
  const server = createServer(sirv(directory));
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const origin = `http://localhost:${(server.address() as AddressInfo).port}`;
  return {
    origin,
    async open({ runs, seed = 1, prepare, ...options }: PreviewOptions): Promise<Page> {
      const page = await browser.newPage({ viewport: { width: 390, height: 844 }, locale: 'en-IE', ...options });
      prepare?.(page);
      await page.goto(`${origin}/?runs=${runs}&seed=${seed}`);
      return page;
    },
    async close(): Promise<void> {
      await browser.close();
      server.close();
    },
  };
}

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

export const tab = (page: Page, name: string) => page.getByRole('tab', { name });

export const runRows = (page: Page) => button(page, /\w{3},? (\d+ \w{3,4}|\w{3} \d+,) \d{4},/);

export async function connect(page: Page): Promise<void> {
  await button(page, 'Connect health data').click();
  await page.getByRole('heading', { name: 'Overview' }).waitFor();
}

/** From a tab that shows the banner. */
export async function buyUnlock(page: Page): Promise<void> {
  await button(page, /^Analysing latest/).click();
  await button(page, /^Buy for/).click();
  await button(page, 'Done').click();
}

export const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });

/** Opens Bests & Routes, and waits until no figure says "so far". */
export async function awaitPass(page: Page): Promise<void> {
  await tab(page, 'Bests & Routes').click();
  await page.getByRole('heading', { name: /^Routes/ }).waitFor();
  await page
    .getByText(/so far/)
    .filter({ visible: true })
    .first()
    .waitFor({ state: 'hidden', timeout: 900_000 });
}

export async function addRun(page: Page, km: string, time: string): Promise<void> {
  await page.getByLabel('Kilometres').fill(km);
  await page.getByLabel('Time taken').fill(time);
  await button(page, 'Add a run').click();
}
