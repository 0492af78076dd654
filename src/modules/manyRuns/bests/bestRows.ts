import type { BestRow, NoBestReason, Rankings } from '../../../interfaces/bests';
import type { Run, TimedDistance } from '../../../interfaces/run';
import type { Summary, SummaryRecords } from '../../../interfaces/summary';
import { BEST_DISTANCES } from '../../oneRun/efforts/distances';
import { WHOLE_RUN_TOLERANCE } from '../../oneRun/efforts/efforts';
import { hasPace, isInflated } from '../../oneRun/workout/pace';

interface Sources {
  /** Also those of runs that are left out. */
  readonly allEfforts: Rankings;
  readonly rankings: Rankings;
  readonly visible: readonly Run[];
  readonly locked: readonly Run[];
  readonly leftOut: readonly Run[];
  readonly doubtful: readonly Run[];
  /** As `untimedRuns` gives them. */
  readonly untimed: readonly Run[];
  readonly isSoFar: boolean;
}

const secPerM = ({ distanceM, durationSec }: TimedDistance) => durationSec / distanceM;

const isUntimed = (summary?: Summary | null) => summary?.effortBasis === null && !summary.beatsWorldBest;

/** A longer run without a curve averaged faster than this, so the runner has been faster than it. */
export const outpaces = (run: Run, summary: Summary | null | undefined, best: TimedDistance): boolean =>
  run.distanceM > best.distanceM * (1 + WHOLE_RUN_TOLERANCE) &&
  secPerM(run) < secPerM(best) &&
  isUntimed(summary) &&
  hasPace(run) &&
  !isInflated(run, summary?.lostM ?? 0);

/** The runs that have only their average to show, fastest first. `paced` are those whose pace can be compared. */
export const untimedRuns = (paced: readonly Run[], records: SummaryRecords): Run[] =>
  paced.filter(({ id }) => isUntimed(records.get(id)?.summary)).sort((a, b) => secPerM(a) - secPerM(b));

/** Each distance's best, or the true reason why it has none. */
export function bestRowsOf({
  allEfforts,
  rankings,
  visible,
  locked,
  leftOut,
  doubtful,
  untimed,
  isSoFar,
}: Sources): BestRow[] {
  return BEST_DISTANCES.map(({ key, distanceM }) => {
    const best = rankings[key].at(0);
    const covers = (run: Run) => run.distanceM >= distanceM;
    const longer = untimed.find(
      (run) => run.distanceM > distanceM * (1 + WHOLE_RUN_TOLERANCE) && !leftOut.includes(run),
    );
    function whyNone(): NoBestReason {
      if (isSoFar) return 'pending';
      if (longer) return 'noSamples';
      if (doubtful.some(covers)) return 'doubtful';
      if (allEfforts[key].length > 0 || leftOut.some(covers)) return 'leftOut';
      if (visible.some(covers)) return 'noRun';
      if (locked.some(covers)) return 'locked';
      // Whether a run that is a little short counts is known only once it is read.
      return locked.some((run) => run.distanceM >= distanceM * (1 - WHOLE_RUN_TOLERANCE)) ? 'notInLatest' : 'notRun';
    }
    return {
      distance: key,
      best: best ?? whyNone(),
      outdoor: (best?.run.isIndoor && rankings[key].find(({ run }) => !run.isIndoor)) || null,
      untimed: longer && (!best || secPerM(longer) < secPerM(best)) ? longer : null,
    };
  });
}
