import { equals } from 'ramda';
import type { PeerComparison } from '../../../interfaces/analysis';
import type { Run } from '../../../interfaces/run';
import { addDays } from '../../basics/calendar/days';
import { medianInPlace } from '../../basics/maths/median';
import { MIN_RUNS_PER_WINDOW } from '../../oneRun/workout/limits';
import { runsWithin } from '../volume/totals';
import type { PaceSources } from './speed';

const PEER_DAYS = 90;
const PEER_LENGTH_TOLERANCE = 0.2;

/** With the runs of its own kind. */
export function compareWithPeers(run: Run, { visible, paceOf, kindsOf }: PaceSources): PeerComparison {
  const kinds = kindsOf(run);
  const paces = runsWithin(visible, { from: addDays(run.day, -PEER_DAYS), to: run.day })
    .filter(
      (other) =>
        other.startMs < run.startMs &&
        Math.abs(other.distanceM - run.distanceM) <= run.distanceM * PEER_LENGTH_TOLERANCE &&
        equals(kindsOf(other), kinds),
    )
    .flatMap((other) => paceOf(other) ?? []);
  const pace = paceOf(run);
  return { gainSecPerKm: pace === null || paces.length < MIN_RUNS_PER_WINDOW ? null : medianInPlace(paces) - pace };
}
