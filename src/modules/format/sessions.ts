import { mean, sortBy, sum } from 'ramda';
import type { Halves, Session } from '../../interfaces/laps';
import type { Units } from '../../interfaces/settings';
import { formatClock, formatPaceGap, formatRoundDistance, measure, measureText, paceMeasure } from './measures';
import { formatNumber } from './numbers';
import { METRES_PER_UNIT } from './units';
import { sentences, t } from './words';

const USUAL_M = [
  50, 60, 80, 100, 150, 200, 250, 300, 400, 500, 600, 800, 1000, 1200, 1500, 1600, 2000, 2400, 3000, 4000, 5000,
];
const USUAL_MILES = [1, 2, 3];
const USUAL_SEC = [
  10, 15, 20, 30, 40, 45, 60, 75, 90, 120, 150, 180, 240, 300, 360, 420, 480, 540, 600, 720, 900, 1200,
];
const USUAL_TOLERANCE = 0.03;

/** Reps that differ by more in both time and distance are not named by either. */
const MAX_SPREAD = 0.15;

/** Where time and distance are about as steady, a usual distance names the reps. */
const SPREAD_TIE = 0.01;

/** The nearest usual value, if one is near enough. */
function usualOf(value: number, usual: readonly number[]): number | null {
  const [nearest] = sortBy((each) => Math.abs(each - value), usual);
  return Math.abs(nearest - value) <= nearest * USUAL_TOLERANCE ? nearest : null;
}

const usualDistanceOf = (distanceM: number) =>
  usualOf(distanceM, [...USUAL_M, ...USUAL_MILES.map((miles) => miles * METRES_PER_UNIT.mi)]);

function nameDistance(distanceM: number): string {
  const usualM = usualDistanceOf(distanceM);
  if (usualM !== null && !Number.isInteger(usualM)) return formatRoundDistance(usualM, 'mi');
  if (usualM !== null && usualM % 1000 === 0) return formatRoundDistance(usualM, 'km');
  const stepM = distanceM < 200 ? 1 : 10;
  return `${formatNumber(usualM ?? Math.round(distanceM / stepM) * stepM)} m`;
}

function nameTime(durationSec: number): string {
  const seconds = usualOf(durationSec, USUAL_SEC) ?? Math.round(durationSec);
  if (seconds < 120) return measureText(measure(seconds, t('s')));
  return seconds % 60 === 0 ? measureText(measure(seconds / 60, t('min'))) : formatClock(seconds);
}

const spreadOf = (values: number[]) => (Math.max(...values) - Math.min(...values)) / (2 * mean(values));

/** "6 × 800 m", and "3:02 on average, 90 s between". Reps are named by what was steadier. */
export function sessionHeadline({ reps, recoverySec }: Session, units: Units): { title: string; note: string | null } {
  if (reps.length === 0) return { title: t('Intervals'), note: null };
  const [distancesM, timesSec] = [reps.map((rep) => rep.distanceM), reps.map((rep) => rep.durationSec)];
  const [distanceSpread, timeSpread] = [distancesM, timesSec].map(spreadOf);
  const pace = measureText(paceMeasure((sum(timesSec) * 1000) / sum(distancesM), units));
  const headline = (title: string, average: string) => ({
    title,
    note:
      recoverySec === null
        ? t('{average} on average', { average })
        : t('{average} on average, {recovery} between', { average, recovery: nameTime(recoverySec) }),
  });
  if (Math.min(distanceSpread, timeSpread) > MAX_SPREAD)
    return headline(t('{count} reps', { count: reps.length }), pace);
  const isTie = Math.abs(distanceSpread - timeSpread) <= SPREAD_TIE;
  const isByDistance = isTie ? usualDistanceOf(mean(distancesM)) !== null : distanceSpread < timeSpread;
  return isByDistance
    ? headline(`${reps.length} × ${nameDistance(mean(distancesM))}`, formatClock(mean(timesSec)))
    : headline(`${reps.length} × ${nameTime(mean(timesSec))}`, pace);
}

export function formatHalves({ slowerSecPerKm, isEven, isGradeAdjusted, higherBpm }: Halves, units: Units): string {
  const [gap, bpm] = [formatPaceGap(slowerSecPerKm, units), Math.round(Math.abs(higherBpm ?? 0))];
  const change =
    slowerSecPerKm > 0
      ? t('You slowed by {gap} after halfway.', { gap })
      : t('You sped up by {gap} after halfway.', { gap });
  return sentences(
    isEven ? t('You held an even pace.') : change,
    isGradeAdjusted && t('That allows for hills.'),
    bpm > 0 &&
      ((higherBpm ?? 0) > 0 ? t('Heart rate rose {bpm} bpm.', { bpm }) : t('Heart rate fell {bpm} bpm.', { bpm })),
  );
}
