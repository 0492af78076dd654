import type { DetailKind, DetailRecord } from '../../../interfaces/details';
import type { Recording } from '../../../interfaces/recording';
import { DETAIL_KINDS } from '../../oneRun/summary/kinds';
import { NOTHING } from './readDetail';
import type { Parts } from './storedDetail';

/**
 * - `stored`: nothing is read, and the summary is made again from the stored detail.
 * - `unfinished`: the kinds that are missing or due.
 * - `lacking`: those, and the kinds of which Health had nothing.
 * - `everything`: every kind.
 * - `opened`: every kind, and in full whatever the budget.
 */
export type ReadScope = 'stored' | 'unfinished' | 'lacking' | 'everything' | 'opened';

const isEmpty = ({ count, average, isSkipped }: DetailRecord) => count === 0 && average === null && !isSkipped;

export function kindsToRead(scope: ReadScope, parts: Parts, byMinute: boolean): DetailKind[] {
  if (scope === 'stored') return [];
  return DETAIL_KINDS.filter((kind) => {
    const record = parts.get(kind)?.record;
    if (!record || record.state === 'due' || (record.state === 'provisional' && !byMinute)) return true;
    return scope === 'lacking' ? isEmpty(record) : scope !== 'unfinished';
  });
}

/** Whether the run is without something that a recorded run mostly has, and that may still be on its way. */
export function lacksDetail(recording: Recording, parts: Parts): boolean {
  const usual: DetailKind[] = recording.isIndoor ? ['distance', 'heartRate'] : ['distance', 'heartRate', 'track'];
  return !recording.userEntered && usual.some((kind) => isEmpty(parts.get(kind)?.record ?? NOTHING));
}
