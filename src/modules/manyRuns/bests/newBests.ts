import type { Effort, NewBest } from '../../../interfaces/bests';
import type { Run } from '../../../interfaces/run';
import type { SummaryRecords } from '../../../interfaces/summary';
import { outpaces } from './bestRows';

interface Field {
  readonly runs: readonly Run[];
  readonly records: SummaryRecords;
  readonly isSetAside: (run: Run) => boolean;
}

/** Faster than every other run's effort or longer average, with an earlier effort to beat. Stops at the first that says no. */
function beatsAll(effort: Effort, { runs, records, isSetAside }: Field, withIndoors: boolean): boolean {
  let hasEarlier = false;
  for (const other of runs) {
    if (other.id === effort.run.id || (other.isIndoor && !withIndoors)) continue;
    const summary = records.get(other.id)?.summary;
    const otherSec = summary?.effortsSec[effort.distance];
    const isAsFast =
      otherSec === undefined
        ? outpaces(other, summary, effort)
        : Math.round(otherSec) <= Math.round(effort.durationSec);
    const isFirstEarlier: boolean = !hasEarlier && otherSec !== undefined && other.startMs < effort.run.startMs;
    if ((!isAsFast && !isFirstEarlier) || isSetAside(other)) continue;
    if (isAsFast) return false;
    hasEarlier = true;
  }
  return hasEarlier;
}

export const newBestsAmong = (efforts: readonly Effort[], field: Field): NewBest[] =>
  efforts.flatMap((effort) => {
    if (beatsAll(effort, field, true)) return { ...effort, isOutdoorsOnly: false };
    return !effort.run.isIndoor && beatsAll(effort, field, false) ? { ...effort, isOutdoorsOnly: true } : [];
  });
