import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const steps = [];

export const afterTest = (step) => void steps.push(step);

export async function cleanUp() {
  for (const step of steps.splice(0).reverse()) await step();
}

export function scratchDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'running-analytics-'));
  afterTest(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}
