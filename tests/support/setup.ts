import * as fc from 'fast-check';
import { cleanUp } from './cleanUp';

fc.configureGlobal({
  seed: Number(process.env.PROPERTY_SEED ?? 20270105),
  numRuns: Number(process.env.PROPERTY_RUNS ?? 60),
});

afterEach(cleanUp);
