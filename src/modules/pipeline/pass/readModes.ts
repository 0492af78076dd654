import type { DetailKind, DetailRecord } from '../../../interfaces/details';
import type { Run } from '../../../interfaces/run';
import { DETAIL_KINDS } from '../../oneRun/summary/kinds';
import { NOTHING } from './readDetail';
import type { Parts } from './storedDetail';

/**
 * - `stored`: nothing is read, and the summary is made again from the stored detail.
 * - `unfinished`: the kinds that are missing or due.
 * - `lacking`: those, and the kinds of which Health had nothing.
 * - `scheduled`: every kind.
 * - `opened`: every kind, and in full whatever the budget.
 */
export type ReadMode = 'stored' | 'unfinished' | 'lacking' | 'scheduled' | 'opened';

const isEmpty = ({ count, average, isLeftOut }: DetailRecord) => count === 0 && average === null && !isLeftOut;

/** A `thin` read is by the minute. */
export function kindsToRead(mode: ReadMode, parts: Parts, thin: boolean): DetailKind[] {
  if (mode === 'stored') return [];
  return DETAIL_KINDS.filter((kind) => {
    const record = parts.get(kind)?.record;
    if (!record || record.state === 'due' || (record.state === 'thin' && !thin)) return true;
    return mode === 'lacking' ? isEmpty(record) : mode !== 'unfinished';
  });
}

/** Whether the run is without something that a recorded run mostly has, and that may still be on its way. */
export function lacksDetail(run: Run, parts: Parts): boolean {
  const usual: DetailKind[] = run.isIndoor ? ['distance', 'heartRate'] : ['distance', 'heartRate', 'track'];
  return !run.userEntered && usual.some((kind) => isEmpty(parts.get(kind)?.record ?? NOTHING));
}
