import type { BestRow, NoBestReason, Rankings } from '../../../interfaces/bests';
import type { Run, TimedDistance } from '../../../interfaces/run';
import { secPerKmOf } from '../../format/units';
import { raceResultOf } from '../../oneRun/corrections/official';
import { BEST_DISTANCES } from '../../oneRun/efforts/distances';
import { WHOLE_RUN_TOLERANCE } from '../../oneRun/efforts/efforts';
import { comparablePaceOf } from '../../oneRun/workout/pace';
import { effortSecOf } from './rankings';

interface Sources {
  readonly rankings: Rankings;
  /** As `untimedRuns` gives them. */
  readonly untimed: readonly Run[];
  readonly visible: readonly Run[];
  readonly locked: readonly Run[];
  readonly isSoFar: boolean;
}

/** It has only its average to show. */
const isUntimed = (run: Run) => run.summary?.effortBasis === null && comparablePaceOf(run) !== null;

const isLongerThan = (run: Run, distanceM: number) =>
  raceResultOf(run).distanceM > distanceM * (1 + WHOLE_RUN_TOLERANCE);

/** A longer run without a curve averaged faster than this, so the runner has been faster than it. */
export const outpaces = (run: Run, best: TimedDistance): boolean =>
  isLongerThan(run, best.distanceM) && secPerKmOf(run) < secPerKmOf(best) && isUntimed(run);

/** Fastest first. */
export const untimedRuns = (runs: readonly Run[]): Run[] =>
  runs.filter(isUntimed).sort((a, b) => secPerKmOf(a) - secPerKmOf(b));

/** Each distance's best, or the true reason why it has none. */
export function bestRowsOf({ rankings, untimed, visible, locked, isSoFar }: Sources): BestRow[] {
  return BEST_DISTANCES.map(({ key, distanceM }) => {
    const best = rankings[key].at(0);
    const covers = (run: Run) => run.distanceM >= distanceM || effortSecOf(run, key) !== undefined;
    const longer = untimed.find((run) => isLongerThan(run, distanceM));
    function whyNone(): NoBestReason {
      if (isSoFar) return 'pending';
      if (visible.length + locked.length === 0) return 'notCounted';
      if (longer) return 'noSamples';
      const standings = visible.filter(covers).map(({ standing }) => standing);
      const barred = (['doubtful', 'leftOut'] as const).find((standing) => standings.includes(standing));
      if (standings.length > 0) return barred ?? 'noRun';
      if (locked.some((run) => run.distanceM >= distanceM)) return 'locked';
      // Whether a run that is a little short counts is known only once it is read.
      return locked.some((run) => run.distanceM >= distanceM * (1 - WHOLE_RUN_TOLERANCE)) ? 'notInLatest' : 'notRun';
    }
    return {
      distance: key,
      best: best ?? whyNone(),
      outdoor: (best?.run.isIndoor && rankings[key].find(({ run }) => !run.isIndoor)) || null,
      untimed: longer && (!best || outpaces(longer, best)) ? longer : null,
    };
  });
}
