import { mean, median, partition, sortBy, sum } from 'ramda';
import type { RepFigures, Session, SessionSummary } from '../../interfaces/laps';
import type { Units } from '../../interfaces/settings';
import { formatClock, formatPace, formatRoundDistance, measure, measureText, paceText } from './measures';
import { formatNumber } from './numbers';
import { METRES_PER_UNIT, secPerKmOf } from './units';
import { t } from './words';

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

function nameDistance(distanceM: number, isExact: boolean): string {
  const usualM = usualDistanceOf(distanceM, isExact ? 0 : ESTIMATE.offM);
  if (usualM !== null && !Number.isInteger(usualM)) return formatRoundDistance(usualM, 'mi');
  if (usualM !== null && usualM % 1000 === 0) return formatRoundDistance(usualM, 'km');
  const exactStepM = distanceM < 200 ? 1 : 10;
  const stepM = isExact ? exactStepM : ESTIMATE.stepM;
  return `${formatNumber(usualM ?? Math.round(distanceM / stepM) * stepM)} m`;
}

function nameTime(durationSec: number, isExact: boolean): string {
  const stepSec = isExact ? 1 : ESTIMATE.stepSec;
  const seconds =
    usualOf(durationSec, USUAL_SEC, isExact ? 0 : ESTIMATE.offSec) ?? Math.round(durationSec / stepSec) * stepSec;
  if (seconds < 120) return measureText(measure(seconds, t('s')));
  return seconds % 60 === 0 ? measureText(measure(seconds / 60, t('min'))) : formatClock(seconds);
}

const spreadOf = (values: number[]) => (Math.max(...values) - Math.min(...values)) / (2 * mean(values));

/** By what was steadier. Null for reps that differ in both distance and time. */
function nameSort(reps: readonly RepFigures[]): { name: string; isByDistance: boolean } | null {
  const measured = reps.filter(({ isEstimate }) => !isEstimate);
  const isExact = measured.length * 2 > reps.length;
  const named = isExact ? measured : reps;
  const [distancesM, timesSec] = [named.map((rep) => rep.distanceM), named.map((rep) => rep.durationSec)];
  const [distanceSpread, timeSpread] = [distancesM, timesSec].map(spreadOf);
  if (Math.min(distanceSpread, timeSpread) > MAX_SPREAD) return null;
  const isTie = Math.abs(distanceSpread - timeSpread) <= SPREAD_TIE;
  const isByDistance = isTie ? usualDistanceOf(mean(distancesM)) !== null || !isExact : distanceSpread < timeSpread;
  const typical = isExact ? mean : median;
  const length = isByDistance ? nameDistance(typical(distancesM), isExact) : nameTime(typical(timesSec), isExact);
  const count = reps.length;
  return {
    name: isExact ? t('{count} × {length}', { count, length }) : t('{count} × about {length}', { count, length }),
    isByDistance,
  };
}

/** "2 × 2 km, 8 × 400 m". Null unless they are of just two sorts, each of them repeated. */
function nameTwoSorts(reps: readonly RepFigures[]): string | null {
  const [first, others] = partition((rep) => spreadOf([rep.distanceM, reps[0].distanceM]) <= MAX_SPREAD, reps);
  const [a, b] = [first, others].map((sort) => (sort.length > 1 ? nameSort(sort)?.name : undefined));
  return a && b ? t('{a}, {b}', { a, b }) : null;
}

/** "6 × 800 m", and "3:02 on average, 90 s between". */
export function sessionHeadline(
  { reps, recoverySec, isFound }: SessionSummary,
  units: Units,
): { title: string; note: string | null } {
  if (reps.length === 0) return { title: t('Intervals'), note: null };
  const sort = nameSort(reps);
  const timesSec = reps.map((rep) => rep.durationSec);
  // The ends of found reps are known to a few seconds, which moves their time more than their pace.
  const average =
    sort?.isByDistance && !isFound
      ? formatClock(mean(timesSec))
      : paceText((sum(timesSec) * 1000) / sum(reps.map((rep) => rep.distanceM)), units);
  return {
    title: sort?.name ?? nameTwoSorts(reps) ?? t('{count} reps', { count: reps.length }),
    note:
      recoverySec === null
        ? t('{average} on average', { average })
        : t('{average} on average, {recovery} between', {
            average,
            recovery: nameTime(recoverySec, !isFound),
          }),
  };
}

export function formatRepSource({ reps, isFound }: Session): string {
  if (isFound) return t('Found from your pace.');
  return reps.some(({ isEstimate }) => isEstimate) ? t('≈ is an estimate.') : t('From your laps.');
}

/** Reps of one distance show their times, and others their paces. */
export function repColumns({ reps, isFound }: SessionSummary, units: Units) {
  const showsTimes = nameSort(reps)?.isByDistance && !isFound;
  return reps.map((rep, index) => {
    const paceSecPerKm = secPerKmOf(rep);
    const label = showsTimes ? formatClock(rep.durationSec) : formatPace(paceSecPerKm, units);
    return { name: String(index + 1), label, paceSecPerKm, bpm: rep.medianHr };
  });
}
