import type { Ports } from '../../interfaces/ports';
import type { Cache } from '../storage/cache/openCache';
import { FailedReads } from './FailedReads';
import type { Summariser } from './pass/Summariser';

/** What the sync and the pass read from, and write to. */
export interface Sources extends Pick<Ports, 'health' | 'clock' | 'system'> {
  readonly cache: Cache;
  readonly failedReads: FailedReads;
  readonly summariser: Summariser;
}
