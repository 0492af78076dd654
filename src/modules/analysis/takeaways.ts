import type { Takeaway } from '../../interfaces/analysis';
import type { Day, Run } from '../../interfaces/run';
import { addDays, addMonths, monthOf } from '../calendar/days';
import { medianInPlace } from './median';
import { adjustedPaceSecPerKm, isTooFast, paceSecPerKm } from './pace';
import { totalsOf } from './volume';

const MIN_RUNS_PER_WINDOW = 4;
const EARLIER_MONTHS = 3;
const VOLUME_DAYS = 28;
const LATEST_RUNS = 5;

const within = (runs: readonly Run[], from: Day, before: Day) => runs.filter(({ day }) => day >= from && day < before);

const isCut = (from: Day, lastLockedDay: Day | null) => lastLockedDay !== null && lastLockedDay >= from;

/** How much lower the recent runs' median pace is. Null when either side has too few. */
function paceGain(recent: Run[], earlier: Run[], paceOf: (run: Run) => number | null): number | null {
  const [recentPaces, earlierPaces] = [recent, earlier].map((runs) => runs.map(paceOf).filter((pace) => pace !== null));
  if (Math.min(recentPaces.length, earlierPaces.length) < MIN_RUNS_PER_WINDOW) return null;
  return medianInPlace(earlierPaces) - medianInPlace(recentPaces);
}

function monthPace(runs: readonly Run[], earlierFrom: Day, today: Day, lastLockedDay: Day | null): Takeaway | null {
  const from = `${monthOf(today)}-01`;
  const gainSecPerKm = paceGain(within(runs, from, addDays(today, 1)), within(runs, earlierFrom, from), paceSecPerKm);
  if (gainSecPerKm === null) return null;
  return { kind: 'monthPace', gainSecPerKm, earlierIsCut: isCut(earlierFrom, lastLockedDay) };
}

function recentDistance(runs: readonly Run[], today: Day, lastLockedDay: Day | null): Takeaway | null {
  const from = addDays(today, 1 - VOLUME_DAYS);
  const earlierFrom = addDays(from, -VOLUME_DAYS);
  const recent = totalsOf(within(runs, from, addDays(today, 1)));
  const earlier = totalsOf(within(runs, earlierFrom, from));
  if (isCut(earlierFrom, lastLockedDay) || Math.min(recent.runs, earlier.runs) < MIN_RUNS_PER_WINDOW) return null;
  return { kind: 'distance', days: VOLUME_DAYS, recentM: recent.distanceM, earlierM: earlier.distanceM };
}

function latestRuns(newestFirst: readonly Run[], today: Day): Takeaway | null {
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

export function findTakeaways(newestFirst: readonly Run[], today: Day, lastLockedDay: Day | null): Takeaway[] {
  // The earliest day of any window, so that a long history is passed over once.
  const earliest = `${addMonths(monthOf(today), -EARLIER_MONTHS)}-01`;
  const lately = newestFirst.filter(({ day }) => day >= earliest);
  return [
    monthPace(lately, earliest, today, lastLockedDay),
    recentDistance(lately, today, lastLockedDay),
    latestRuns(newestFirst, today),
  ].filter((takeaway) => takeaway !== null);
}
