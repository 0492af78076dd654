import * as fc from 'fast-check';
import { cleanUp } from './cleanUp';
import { takeUnexpectedLines } from './log';

fc.configureGlobal({
  seed: Number(process.env.PROPERTY_SEED ?? 20270105),
  numRuns: Number(process.env.PROPERTY_RUNS ?? 60),
});

beforeEach(() => void jest.spyOn(console, 'error').mockImplementation(() => undefined));
afterEach(async () => {
  await cleanUp();
  const unexpected = takeUnexpectedLines();
  jest.restoreAllMocks();
  if (unexpected.length > 0) throw new Error(`Unexpected console.error:\n${[...new Set(unexpected)].join('\n')}`);
});
