import type { Effort, NewBest } from '../../../interfaces/bests';
import type { Run } from '../../../interfaces/run';
import { outpaces } from './bestRows';
import { effortSecOf, effortsOfRun } from './rankings';

/** Faster than every other run's effort or longer average, with an earlier effort to beat. Stops at the first that says no. */
function beatsAll(effort: Effort, field: readonly Run[], withIndoors: boolean): boolean {
  let hasEarlier = false;
  for (const other of field) {
    if (other.id === effort.run.id || (other.isIndoor && !withIndoors)) continue;
    const otherSec = effortSecOf(other, effort.distance);
    if (otherSec === undefined ? outpaces(other, effort) : Math.round(otherSec) <= Math.round(effort.durationSec))
      return false;
    hasEarlier ||= otherSec !== undefined && other.startMs < effort.run.startMs;
  }
  return hasEarlier;
}

/** The bests that a run has set. The `field` holds only runs that may enter records. */
export const newBestsOf = (run: Run, field: readonly Run[]): NewBest[] =>
  effortsOfRun(run).flatMap((effort) => {
    if (beatsAll(effort, field, true)) return { ...effort, isOutdoorsOnly: false };
    return !run.isIndoor && beatsAll(effort, field, false) ? { ...effort, isOutdoorsOnly: true } : [];
  });

/** Beside an outright best, one that holds only outdoors is not mentioned. */
export const worthTelling = (longestFirst: readonly NewBest[]): NewBest[] =>
  longestFirst.filter(({ isOutdoorsOnly }) => longestFirst[0].isOutdoorsOnly || !isOutdoorsOnly);
