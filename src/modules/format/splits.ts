import type { Split } from '../../interfaces/details';
import type { Halves, Milestones } from '../../interfaces/laps';
import type { Units } from '../../interfaces/settings';
import { formatClock, formatPace, formatPaceGap, formatRoundDistance } from './measures';
import { formatShortNumber } from './numbers';
import { ESTIMATE_SIGN } from './runDetail';
import { inUnits } from './units';
import { dotted, sentences, t, type Answer } from './words';

/** Each is named by the distance at its end. */
export function splitColumns(splits: readonly Split[], units: Units) {
  const isAllEstimated = splits.every(({ isEstimate }) => isEstimate);
  let reachedM = 0;
  return splits.flatMap(({ distanceM, paceSecPerKm, medianHr, isFull, hasColumn, isEstimate }) => {
    reachedM += distanceM;
    if (paceSecPerKm === null || !hasColumn) return [];
    return {
      name: formatShortNumber(inUnits(reachedM, units), 1),
      label: (isEstimate && !isAllEstimated ? ESTIMATE_SIGN : '') + formatPace(paceSecPerKm, units),
      paceSecPerKm,
      bpm: medianHr,
      isPart: !isFull,
    };
  });
}

export const formatColumnsKey = (splits: readonly Split[], units: Units): string =>
  dotted(
    splits.every(({ isEstimate }) => isEstimate) ? t('Estimated pace') : t('Pace'),
    units,
    splits.some(({ medianHr }) => medianHr !== null) && t('bpm'),
  );

function halvesHeadline({ slowerSecPerKm, isEven }: Halves, units: Units): string {
  if (isEven) return t('You held an even pace');
  const gap = formatPaceGap(slowerSecPerKm, units);
  return slowerSecPerKm > 0
    ? t('You slowed by {gap} after halfway', { gap })
    : t('You sped up by {gap} after halfway', { gap });
}

export function pacingAnswer(halves: Halves | null, milestones: Milestones | null, units: Units): Answer {
  const higherBpm = halves?.higherBpm ?? 0;
  const bpm = Math.round(Math.abs(higherBpm));
  return {
    headline: halves ? halvesHeadline(halves, units) : t('Splits'),
    line: sentences(
      halves?.isGradeAdjusted && t('That allows for hills.'),
      bpm > 0 && (higherBpm > 0 ? t('Heart rate rose {bpm} bpm.', { bpm }) : t('Heart rate fell {bpm} bpm.', { bpm })),
      milestones && t('Halfway in {time}.', { time: formatClock(milestones.halfwaySec) }),
      milestones?.fadeStartM
        ? t('The fade began at {distance}.', { distance: formatRoundDistance(milestones.fadeStartM, units) })
        : null,
    ),
  };
}
