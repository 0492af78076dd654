import { equals } from 'ramda';
import type { Horizon, PeerComparison, Takeaway } from '../../../interfaces/analysis';
import type { CoverageSince } from '../../../interfaces/coverage';
import type { KindsOf, Run } from '../../../interfaces/run';
import { addDays, addMonths, monthOf } from '../../basics/calendar/days';
import { medianInPlace } from '../../basics/maths/median';
import { MIN_RUNS_PER_WINDOW } from '../../oneRun/workout/limits';
import { paceSecPerKm } from '../../oneRun/workout/pace';
import { likeWithLike } from '../counting/kinds';
import { lastComparedDay, runsWithin, totalsOf, whyNotCompared } from '../volume/totals';
import { longRunTakeaway } from './longRun';

const MOST_TAKEAWAYS = 3;
const EARLIER_MONTHS = [-3, -2, -1];
const VOLUME_DAYS = 28;

const PEER_DAYS = 90;
const PEER_LENGTH_TOLERANCE = 0.2;

/** What comparisons of pace are made from. */
export interface PaceSources {
  /** The runs whose pace can be compared, newest first. */
  readonly paced: readonly Run[];
  readonly kindsOf: KindsOf;
  readonly coverageSince: CoverageSince;
}

const pacesOf = (runs: readonly Run[]) => runs.map(paceSecPerKm).filter((pace) => pace !== null);

/** How much lower the recent runs' median pace is. Null when either side has too few. */
function paceGain(recent: Run[], earlier: Run[]): number | null {
  if (Math.min(recent.length, earlier.length) < MIN_RUNS_PER_WINDOW) return null;
  return medianInPlace(pacesOf(earlier)) - medianInPlace(pacesOf(recent));
}

function monthPace({ paced, kindsOf, coverageSince }: PaceSources, horizon: Horizon): Takeaway | null {
  const month = monthOf(horizon.today);
  const earlierMonths = EARLIER_MONTHS.map((back) => addMonths(month, back)).filter(
    (earlier) => earlier >= monthOf(horizon.firstDay),
  );
  if (earlierMonths.length === 0) return null;
  const [earlierFrom, from] = [`${earlierMonths[0]}-01`, `${month}-01`];
  const lately = runsWithin(paced, { from: earlierFrom, to: horizon.today });
  const { isAlike, setAside } = likeWithLike(lately, kindsOf);
  const runs = lately.filter(isAlike);
  const earlier = runsWithin(runs, { from: earlierFrom, to: addDays(from, -1) });
  const gainSecPerKm = paceGain(runsWithin(runs, { from, to: horizon.today }), earlier);
  return gainSecPerKm === null
    ? null
    : { kind: 'monthPace', gainSecPerKm, earlierMonths, setAside, coverage: coverageSince(earlierFrom) };
}

function recentDistance(runs: readonly Run[], horizon: Horizon): Takeaway | null {
  const lastDay = lastComparedDay(runs, horizon);
  const [recent, earlier] = [0, 1].map((back) => {
    const to = addDays(lastDay, -back * VOLUME_DAYS);
    const from = addDays(to, 1 - VOLUME_DAYS);
    return { from, to, ...totalsOf(runsWithin(runs, { from, to })) };
  });
  if (whyNotCompared(earlier, horizon)) return null;
  if (Math.min(recent.runs, earlier.runs) < MIN_RUNS_PER_WINDOW) return null;
  return {
    kind: 'distance',
    days: VOLUME_DAYS,
    endsToday: lastDay === horizon.today,
    recentM: recent.distanceM,
    earlierM: earlier.distanceM,
  };
}

/** At most three, the most telling first. */
export function findTakeaways(
  newestFirst: readonly Run[],
  sources: PaceSources,
  horizon: Horizon,
  fitness: Takeaway | null = null,
): Takeaway[] {
  const lately = runsWithin(newestFirst, {
    from: addDays(horizon.today, -2 * VOLUME_DAYS),
    to: addDays(horizon.today, 1),
  });
  const found = [
    fitness,
    longRunTakeaway(lately, sources.paced, horizon),
    monthPace(sources, horizon),
    recentDistance(lately, horizon),
  ].filter((takeaway) => takeaway !== null);
  // With all four, fitness says more of pace than the month's median does.
  return found.length > MOST_TAKEAWAYS ? found.filter(({ kind }) => kind !== 'monthPace') : found;
}

/** With the runs of its own kind. */
export function compareWithPeers(run: Run, { paced, kindsOf, coverageSince }: PaceSources): PeerComparison {
  const kinds = kindsOf(run);
  const from = addDays(run.day, -PEER_DAYS);
  const peers = runsWithin(paced, { from, to: run.day }).filter(
    (other) =>
      other.startMs < run.startMs &&
      Math.abs(other.distanceM - run.distanceM) <= run.distanceM * PEER_LENGTH_TOLERANCE &&
      equals(kindsOf(other), kinds),
  );
  const [pace] = pacesOf([run]);
  const gainSecPerKm = peers.length < MIN_RUNS_PER_WINDOW ? null : medianInPlace(pacesOf(peers)) - pace;
  return { gainSecPerKm, runs: peers.length, days: PEER_DAYS, coverage: coverageSince(from) };
}
