import { mean, median, partition, sortBy, sum } from 'ramda';
import type { DescribedSession, RepFigures, RepLength, RepSort, SessionSummary } from '../../../interfaces/laps';
import { METRES_PER_UNIT } from '../../format/units';

const USUAL_M = [
  50, 60, 80, 100, 150, 200, 250, 300, 400, 500, 600, 800, 1000, 1200, 1500, 1600, 2000, 2400, 3000, 4000, 5000,
];
const USUAL_MILES = [1, 2, 3];
const USUAL_SEC = [
  10, 15, 20, 30, 40, 45, 60, 75, 90, 120, 150, 180, 240, 300, 360, 420, 480, 540, 600, 720, 900, 1200,
];
const USUAL_TOLERANCE = 0.03;

/** How far an estimate may be off, and the step to which it is rounded where no usual value is that near. */
const ESTIMATE = { offM: 65, stepM: 100, offSec: 12, stepSec: 10 };

/** Reps that differ by more in both time and distance are not named by either. */
const MAX_SPREAD = 0.15;

/** Where time and distance are about as steady, a usual distance names the reps. */
const SPREAD_TIE = 0.01;

/** The nearest usual value, if one is near enough. */
function usualOf(value: number, usual: readonly number[], slack = 0): number | null {
  const [nearest] = sortBy((each) => Math.abs(each - value), usual);
  return Math.abs(nearest - value) <= Math.max(slack, nearest * USUAL_TOLERANCE) ? nearest : null;
}

const usualDistanceOf = (distanceM: number, slackM = 0) =>
  usualOf(distanceM, [...USUAL_M, ...USUAL_MILES.map((miles) => miles * METRES_PER_UNIT.mi)], slackM);

function roundDistance(distanceM: number, isExact: boolean): RepLength {
  const usualM = usualDistanceOf(distanceM, isExact ? 0 : ESTIMATE.offM);
  if (usualM !== null && !Number.isInteger(usualM)) return { unit: 'mi', distanceM: usualM };
  if (usualM !== null && usualM % 1000 === 0) return { unit: 'km', distanceM: usualM };
  const exactStepM = distanceM < 200 ? 1 : 10;
  const stepM = isExact ? exactStepM : ESTIMATE.stepM;
  return { unit: 'm', distanceM: usualM ?? Math.round(distanceM / stepM) * stepM };
}

function roundSec(durationSec: number, isExact: boolean): number {
  const stepSec = isExact ? 1 : ESTIMATE.stepSec;
  return usualOf(durationSec, USUAL_SEC, isExact ? 0 : ESTIMATE.offSec) ?? Math.round(durationSec / stepSec) * stepSec;
}

const spreadOf = (values: number[]) => (Math.max(...values) - Math.min(...values)) / (2 * mean(values));

/** By what was steadier. Null for reps that differ in both distance and time. */
function sortOf(reps: readonly RepFigures[]): RepSort | null {
  const measured = reps.filter(({ isEstimate }) => !isEstimate);
  const isExact = measured.length * 2 > reps.length;
  const named = isExact ? measured : reps;
  const [distancesM, timesSec] = [named.map((rep) => rep.distanceM), named.map((rep) => rep.durationSec)];
  const [distanceSpread, timeSpread] = [distancesM, timesSec].map(spreadOf);
  if (Math.min(distanceSpread, timeSpread) > MAX_SPREAD) return null;
  const isTie = Math.abs(distanceSpread - timeSpread) <= SPREAD_TIE;
  const isByDistance = isTie ? usualDistanceOf(mean(distancesM)) !== null || !isExact : distanceSpread < timeSpread;
  const typical = isExact ? mean : median;
  const length: RepLength = isByDistance
    ? roundDistance(typical(distancesM), isExact)
    : { unit: 'sec', durationSec: roundSec(typical(timesSec), isExact) };
  return { count: reps.length, length, isExact };
}

/** Empty unless they are of just two sorts, each of them repeated. */
function twoSortsOf(reps: readonly RepFigures[]): RepSort[] {
  const [first, others] = partition((rep) => spreadOf([rep.distanceM, reps[0].distanceM]) <= MAX_SPREAD, reps);
  const [a, b] = [first, others].map((some) => (some.length > 1 ? sortOf(some) : null));
  return a && b ? [a, b] : [];
}

export function describeSession({ reps, recoverySec, isFound }: SessionSummary): DescribedSession {
  const sort = reps.length > 0 ? sortOf(reps) : null;
  return {
    reps,
    sorts: sort ? [sort] : twoSortsOf(reps),
    total: { distanceM: sum(reps.map((rep) => rep.distanceM)), durationSec: sum(reps.map((rep) => rep.durationSec)) },
    // The ends of found reps are known to a few seconds, which moves their time more than their pace.
    showsTimes: sort !== null && sort.length.unit !== 'sec' && !isFound,
    recoverySec: recoverySec === null ? null : roundSec(recoverySec, !isFound),
  };
}
