import * as fc from 'fast-check';
import { cleanUp } from './cleanUp';

fc.configureGlobal({
  seed: Number(process.env.PROPERTY_SEED ?? 20270105),
  numRuns: Number(process.env.PROPERTY_RUNS ?? 60),
});

// The app logs each failure that it catches, and many tests cause one. Tests read them with `logged`.
beforeEach(() => void jest.spyOn(console, 'error').mockImplementation(() => undefined));
afterEach(async () => {
  await cleanUp();
  jest.restoreAllMocks();
});
