import { mean, range, sum } from 'ramda';
import { risesOf } from '../../basics/maths/risesOf';
import { CELL_MS, recoveriesOf, restSpeedOf, type Cells } from './cells';
import { settleCount } from './settleCount';
import { isAlike, isWithin, MIN_REPS, spanMsOf, speedOf, type CoveredStretch } from './stretches';

/** The speeds of the even pacers that the runner is raced against, as shares of the run's average. */
const PACERS = range(0, 14).map((step) => 0.85 * 1.045 ** step);

/** The runner must gain or lose this many seconds on a pacer to begin or end a stretch. */
const TURN_SEC = 3;

/** A rep of 30 s may lose a cell at each end. */
const MIN_REP_MS = 25_000;
const MIN_RECOVERY_MS = 20_000;
const MAX_SET_BREAK_MS = 420_000;

/** How far the reps of a chain may differ, and its recoveries. A surge under this share of a rep does not break it. */
const REP_TOLERANCE = 0.2;
const RECOVERY_TOLERANCE = 0.3;
const SURGE_SHARE = 0.4;

/** A chain is a session if it holds most of the gain, and is clearly faster than its recoveries and the rest of the run. */
const MIN_GAIN_SHARE = 0.6;
const MIN_OVER_RECOVERIES = 1.25;
const MIN_OVER_REST = 1.1;

/** Shorter recoveries, as a share of the reps, are traffic lights or drink stops. Without a warm-up to go by, longer ones may be too. */
const MIN_RECOVERY_SHARE = { withRest: 0.1, withoutRest: 0.3 };

const MIN_VOTES = 2;
const MIN_AGREEMENT = 0.6;

/** The stretches in which the runner gains on a pacer. */
function gainsOn(speed: number, cells: Cells): CoveredStretch[] {
  const leadsM = cells.concat();
  for (let cell = 0, stepM = (speed * CELL_MS) / 1000; cell < leadsM.length; cell++) leadsM[cell] -= cell * stepM;
  return risesOf(leadsM, speed * TURN_SEC).map(({ low, high }) => ({
    startMs: low * CELL_MS,
    endMs: high * CELL_MS,
    distanceM: cells[high] - cells[low],
  }));
}

/** The longest chain of like stretches with like recoveries, in one set or several. */
function longestChain(stretches: readonly CoveredStretch[]): CoveredStretch[] {
  let longest: CoveredStretch[] = [];
  for (let first = 0; first < stretches.length - longest.length; first++) {
    const chain = [stretches[first]];
    let inSet = 1;
    for (let next = first + 1; next < stretches.length; next++) {
      const stretch = stretches[next];
      if (spanMsOf(stretch) < spanMsOf(chain[0]) * SURGE_SHARE) continue;
      const recoveryMs = stretch.startMs - chain[chain.length - 1].endMs;
      if (recoveryMs < MIN_RECOVERY_MS || !isAlike(stretch, chain[0], REP_TOLERANCE)) break;
      const usualMs = chain.length > 1 ? chain[1].startMs - chain[0].endMs : recoveryMs;
      if (isWithin(recoveryMs, usualMs, RECOVERY_TOLERANCE)) inSet++;
      else if (inSet >= MIN_REPS && recoveryMs > usualMs && recoveryMs <= MAX_SET_BREAK_MS) inSet = 1;
      else break;
      chain.push(stretch);
    }
    // Too few after a longer break are no set.
    if (inSet < MIN_REPS) chain.length -= inSet;
    if (chain.length > longest.length) longest = chain;
  }
  return longest;
}

function sessionAgainst(speed: number, cells: Cells): CoveredStretch[] | null {
  const stretches = gainsOn(speed, cells);
  const chain = longestChain(stretches.filter((stretch) => spanMsOf(stretch) >= MIN_REP_MS));
  if (chain.length < MIN_REPS) return null;
  const gainM = (some: readonly CoveredStretch[]) =>
    sum(some.map((each) => each.distanceM - (speed * spanMsOf(each)) / 1000));
  const recoveries = recoveriesOf(chain, cells);
  const repSpeed = speedOf(chain);
  if (gainM(chain) < gainM(stretches) * MIN_GAIN_SHARE || repSpeed < speedOf(recoveries) * MIN_OVER_RECOVERIES)
    return null;
  const restSpeed = restSpeedOf(chain, cells);
  const recoveryShare = mean(recoveries.map(spanMsOf)) / mean(chain.map(spanMsOf));
  if (restSpeed === null) return recoveryShare >= MIN_RECOVERY_SHARE.withoutRest ? chain : null;
  return recoveryShare >= MIN_RECOVERY_SHARE.withRest && repSpeed >= restSpeed * MIN_OVER_REST ? chain : null;
}

/** Equal reps on the curve. The pacers vote on their count. Null for no session, and empty where the count is in doubt. */
export function findReps(cells: Cells): CoveredStretch[] | null {
  const average = (cells[cells.length - 1] * 1000) / ((cells.length - 1) * CELL_MS);
  const chains = PACERS.map((share) => sessionAgainst(share * average, cells)).filter((chain) => chain !== null);
  if (chains.length < MIN_VOTES) return null;
  const votes = chains.map((chain) => settleCount(chain, cells));
  const winners = votes
    .map((reps) => votes.filter((other) => other.length === reps.length))
    .find((alike) => alike.length >= votes.length * MIN_AGREEMENT);
  return winners ? winners[winners.length >> 1] : [];
}
