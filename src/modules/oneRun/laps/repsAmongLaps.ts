import { sortBy, sum } from 'ramda';
import { isAlike, MIN_CONTRAST, MIN_REPS, spanMsOf, speedOf, type CoveredStretch } from './stretches';

/** Steps that a watch has set are equal to within this, however the runner did. */
const SAME_STEP_TOLERANCE = 0.03;

/** A stretch of another length is a rep only at nearly the typical rep's speed. */
const MIN_SPEED_SHARE = 0.93;

/** Anything shorter than this share of the typical rep is a stride. */
const MIN_TIME_SHARE = 0.25;

const joinLaps = (laps: readonly CoveredStretch[]): CoveredStretch => ({
  startMs: laps[0].startMs,
  endMs: laps[laps.length - 1].endMs,
  distanceM: sum(laps.map(({ distanceM }) => distanceM)),
});

/** The laps in a row that are no recovery. */
function groupsOf(laps: readonly CoveredStretch[]): CoveredStretch[][] {
  const speeds = laps.map((lap) => speedOf([lap]));
  const groups: CoveredStretch[][] = [[]];
  laps.forEach((lap, index) => {
    const isRecovery = [index - 1, index + 1].some((other) => speeds[other] >= speeds[index] * MIN_CONTRAST);
    if (isRecovery) groups.push([]);
    else groups[groups.length - 1].push(lap);
  });
  return groups.filter((group) => group.length > 0);
}

/** The length that is repeated for the most time, which neither many strides nor one fast lap of the warm-up is. */
function typicalOf(stretches: readonly CoveredStretch[]): CoveredStretch {
  const repeatedMs = (stretch: CoveredStretch) =>
    (stretches.filter((other) => isAlike(other, stretch, SAME_STEP_TOLERANCE)).length - 1) * spanMsOf(stretch);
  const fastestFirst = sortBy((stretch) => -speedOf([stretch]), stretches);
  const [most] = sortBy((stretch) => -repeatedMs(stretch), fastestFirst);
  const repeats = fastestFirst.filter((other) => isAlike(other, most, SAME_STEP_TOLERANCE));
  return repeats[repeats.length >> 1];
}

/** Empty unless there are at least three. `laps` follow one another without a gap. */
export function repsAmongLaps(laps: readonly CoveredStretch[]): CoveredStretch[] {
  const [first, last] = [laps[0], laps[laps.length - 1]];
  const standsOut = (stretch: CoveredStretch) =>
    laps.some(
      (lap) =>
        (lap.endMs === stretch.startMs || lap.startMs === stretch.endMs) &&
        speedOf([stretch]) >= speedOf([lap]) * MIN_CONTRAST,
    );
  const groups = groupsOf(laps);
  const isAtAnEnd = (group: readonly CoveredStretch[]) => group[0] === first || group[group.length - 1] === last;
  const inner = groups
    .filter((group) => !isAtAnEnd(group))
    .map(joinLaps)
    .filter(standsOut);
  if (inner.length === 0) return [];

  const typical = typicalOf(inner);
  const longestM = Math.max(...inner.map(({ distanceM }) => distanceM)) * (1 + SAME_STEP_TOLERANCE);
  function isRep(part: readonly CoveredStretch[]): boolean {
    const stretch = joinLaps(part);
    const speedShare = speedOf(part) / speedOf([typical]);
    if (!standsOut(stretch)) return false;
    if (isAlike(stretch, typical, SAME_STEP_TOLERANCE)) return part.length === 1 || speedShare >= 1 / MIN_CONTRAST;
    return (
      spanMsOf(stretch) >= spanMsOf(typical) * MIN_TIME_SHARE &&
      stretch.distanceM <= longestM &&
      speedShare >= MIN_SPEED_SHARE
    );
  }

  const reps = groups.flatMap((group) => {
    // A warm-up may run straight into the first rep, and the last into the cool-down.
    const endsRun = group[group.length - 1] === last;
    const parts = isAtAnEnd(group)
      ? group.map((_, index) => (endsRun ? group.slice(0, group.length - index) : group.slice(index)))
      : [group];
    const candidates = parts.filter(isRep).map(joinLaps);
    return candidates.find((stretch) => isAlike(stretch, typical, SAME_STEP_TOLERANCE)) ?? candidates.slice(0, 1);
  });
  return reps.length >= MIN_REPS ? reps : [];
}
