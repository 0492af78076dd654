import type { Horizon, PeerComparison, Takeaway } from '../../../interfaces/analysis';
import type { Run } from '../../../interfaces/run';
import { addDays, addMonths, monthOf } from '../../basics/calendar/days';
import { medianInPlace } from '../../basics/maths/median';
import { MIN_RUNS_PER_WINDOW } from '../../oneRun/workout/limits';
import { adjustedPaceSecPerKm, isTooFast, paceSecPerKm } from '../../oneRun/workout/pace';
import { isCut, lastComparedDay, runsWithin, totalsOf } from '../volume/totals';

const EARLIER_MONTHS = [-3, -2, -1];
const VOLUME_DAYS = 28;
const LATEST_RUNS = 5;

/** A history that begins later in a window would make any volume after it look like a rise. */
const LATE_START_DAYS = 3;

const PEER_DAYS = 90;
const PEER_LENGTH_TOLERANCE = 0.2;

const pacesOf = (runs: readonly Run[], paceOf: (run: Run) => number | null) =>
  runs.map(paceOf).filter((pace) => pace !== null);

/** How much lower the recent runs' median pace is. Null when either side has too few. */
function paceGain(recent: Run[], earlier: Run[], paceOf: (run: Run) => number | null): number | null {
  const [recentPaces, earlierPaces] = [pacesOf(recent, paceOf), pacesOf(earlier, paceOf)];
  if (Math.min(recentPaces.length, earlierPaces.length) < MIN_RUNS_PER_WINDOW) return null;
  return medianInPlace(earlierPaces) - medianInPlace(recentPaces);
}

function monthPace(runs: readonly Run[], horizon: Horizon): Takeaway | null {
  const month = monthOf(horizon.today);
  const earlierMonths = EARLIER_MONTHS.map((back) => addMonths(month, back)).filter(
    (earlier) => earlier >= monthOf(horizon.firstDay),
  );
  if (earlierMonths.length === 0) return null;
  const [earlierFrom, from] = [`${earlierMonths[0]}-01`, `${month}-01`];
  const earlier = runsWithin(runs, { from: earlierFrom, to: addDays(from, -1) });
  const gainSecPerKm = paceGain(runsWithin(runs, { from, to: horizon.today }), earlier, paceSecPerKm);
  return gainSecPerKm === null
    ? null
    : { kind: 'monthPace', gainSecPerKm, earlierMonths, earlierIsCut: isCut(earlierFrom, horizon) };
}

function recentDistance(runs: readonly Run[], horizon: Horizon): Takeaway | null {
  const lastDay = lastComparedDay(runs, horizon);
  const [recent, earlier] = [0, 1].map((back) => {
    const to = addDays(lastDay, -back * VOLUME_DAYS);
    const from = addDays(to, 1 - VOLUME_DAYS);
    return { from, ...totalsOf(runsWithin(runs, { from, to })) };
  });
  if (isCut(earlier.from, horizon) || horizon.firstDay > addDays(earlier.from, LATE_START_DAYS)) return null;
  if (Math.min(recent.runs, earlier.runs) < MIN_RUNS_PER_WINDOW) return null;
  return { kind: 'distance', days: VOLUME_DAYS, recentM: recent.distanceM, earlierM: earlier.distanceM };
}

function latestRuns(newestFirst: readonly Run[], { today }: Horizon): Takeaway | null {
  const latest: Run[] = [];
  for (const run of newestFirst) {
    if (run.day <= today && !isTooFast(run)) latest.push(run);
    if (latest.length === 2 * LATEST_RUNS) {
      const gainSecPerKm = paceGain(latest.slice(0, LATEST_RUNS), latest.slice(LATEST_RUNS), adjustedPaceSecPerKm);
      return gainSecPerKm === null ? null : { kind: 'latestRuns', runs: LATEST_RUNS, gainSecPerKm };
    }
  }
  return null;
}

/** `paced` are those of the runs whose pace can be compared. */
export function findTakeaways(newestFirst: readonly Run[], paced: readonly Run[], horizon: Horizon): Takeaway[] {
  // The earliest day of any window, so that a long history is passed over once.
  const earliest = `${addMonths(monthOf(horizon.today), EARLIER_MONTHS[0])}-01`;
  const lately = (runs: readonly Run[]) => runs.filter(({ day }) => day >= earliest);
  return [
    monthPace(lately(paced), horizon),
    recentDistance(lately(newestFirst), horizon),
    latestRuns(paced, horizon),
  ].filter((takeaway) => takeaway !== null);
}

/** Null without enough runs of about its length in the days before it. */
export function compareWithPeers(run: Run, runs: readonly Run[]): PeerComparison | null {
  const peers = runsWithin(runs, { from: addDays(run.day, -PEER_DAYS), to: run.day }).filter(
    ({ startMs, distanceM }) =>
      startMs < run.startMs && Math.abs(distanceM - run.distanceM) <= run.distanceM * PEER_LENGTH_TOLERANCE,
  );
  const [pace, paces] = [paceSecPerKm(run), pacesOf(peers, paceSecPerKm)];
  if (pace === null || paces.length < MIN_RUNS_PER_WINDOW) return null;
  return { gainSecPerKm: medianInPlace(paces) - pace, runs: paces.length, days: PEER_DAYS };
}
