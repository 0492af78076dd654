import type { Duel, PeerComparison, RunClaim } from '../../interfaces/comparison';
import type { Coverage } from '../../interfaces/coverage';
import type { Run } from '../../interfaces/run';
import type { Units } from '../../interfaces/settings';
import { yearOf } from '../basics/calendar/days';
import { distanceName, formatHeldBests, ordinal } from './bests';
import { latestOf, soFar } from './coverage';
import { formatDate, formatShortDate } from './dates';
import {
  formatClock,
  formatDistance,
  formatPaceGap,
  isZero,
  measure,
  measureText,
  paceGapMeasure,
  paceText,
} from './measures';
import { officialMark } from './standing';
import { secPerKmOf } from './units';
import { sentences, t, type Answer } from './words';

/** 12 s, or 2:21. */
export function formatTimeGap(gapSec: number): string {
  const seconds = Math.round(Math.abs(gapSec));
  return seconds < 60 ? measureText(measure(seconds, t('s'))) : formatClock(seconds);
}

const leadOf = (aheadSec: number) =>
  Math.round(Math.abs(aheadSec)) === 0 ? 'level' : aheadSec > 0 ? 'ahead' : 'behind';
const speedOf = (gainSecPerKm: number, units: Units) =>
  isZero(paceGapMeasure(gainSecPerKm, units)) ? 'same' : gainSecPerKm > 0 ? 'faster' : 'slower';

export const formatLead = (aheadSec: number): string =>
  t('{lead, select, ahead {{gap} ahead} behind {{gap} behind} other {level}}', {
    lead: leadOf(aheadSec),
    gap: formatTimeGap(aheadSec),
  });

/** Another run's day, with its year only where that differs. */
export const formatOtherDay = (other: Run, run: Run): string =>
  yearOf(other.day) === yearOf(run.day) ? formatShortDate(other.day) : formatDate(other.day);

/** The other run's time, or the pace of its reps. */
export function formatResult({ sort, theirs, other }: Duel, units: Units): string {
  if (sort === 'session') return paceText(secPerKmOf(theirs), units);
  return officialMark(other) ?? formatClock(theirs.durationSec);
}

function timeHeadline(aheadSec: number, date: string | null): string {
  const [lead, gap] = [leadOf(aheadSec), formatTimeGap(aheadSec)];
  return date === null
    ? t(
        '{lead, select, ahead {{gap} ahead of last time} behind {{gap} behind last time} other {Level with last time}}',
        { lead, gap },
      )
    : t('{lead, select, ahead {{gap} ahead of {date}} behind {{gap} behind {date}} other {Level with {date}}}', {
        lead,
        gap,
        date,
      });
}

function repsHeadline({ isAsLong, aheadSec, gainSecPerKm }: Duel, date: string | null, units: Units): string {
  const bySeconds = { ahead: 'faster', behind: 'slower', level: 'same' }[leadOf(aheadSec)];
  const speed = isAsLong ? bySeconds : speedOf(gainSecPerKm, units);
  const gap = isAsLong ? formatTimeGap(aheadSec) : formatPaceGap(gainSecPerKm, units);
  return date === null
    ? t(
        '{speed, select, faster {{gap} faster per rep than last time} slower {{gap} slower per rep than last time} other {Reps as fast as last time}}',
        { speed, gap },
      )
    : t(
        '{speed, select, faster {{gap} faster per rep than on {date}} slower {{gap} slower per rep than on {date}} other {Reps as fast as on {date}}}',
        { speed, gap, date },
      );
}

const paceAgainst = ({ gainSecPerKm }: Duel, date: string, units: Units) =>
  t(
    '{speed, select, faster {{gap} faster than on {date}} slower {{gap} slower than on {date}} other {The same pace as on {date}}}',
    {
      speed: speedOf(gainSecPerKm, units),
      gap: formatPaceGap(gainSecPerKm, units),
      date,
    },
  );

/** `aheadSec` is from the two curves. Without them, runs of different lengths can be compared only by pace. */
export function duelVerdict(run: Run, duel: Duel, aheadSec: number | null, units: Units): Answer {
  const { sort, other, isLast, isAsLong, own, theirs } = duel;
  const day = formatOtherDay(other, run);
  const date = isLast ? null : day;
  if (sort === 'session') return { headline: repsHeadline(duel, date, units), line: '' };
  if (isAsLong) return { headline: timeHeadline(duel.aheadSec, date), line: '' };
  if (aheadSec === null) return { headline: paceAgainst(duel, day, units), line: '' };
  const distance = formatDistance(Math.min(own.distanceM, theirs.distanceM), units);
  return { headline: timeHeadline(aheadSec, date), line: t('Over the first {distance}.', { distance }) };
}

export function peerVerdict(
  { gainSecPerKm, higherBpm, intensity, isGradeAdjusted }: PeerComparison,
  units: Units,
): Answer {
  const [speed, gap] = [speedOf(gainSecPerKm, units), formatPaceGap(gainSecPerKm, units)];
  const bpm = Math.round(Math.abs(higherBpm ?? 0));
  const pace = t(
    '{speed, select, faster {{gap} faster than similar recent runs} slower {{gap} slower than similar recent runs} other {The same pace as similar recent runs}}',
    { speed, gap },
  );
  const hills = isGradeAdjusted && t('That allows for hills.');
  if (intensity !== null)
    return {
      headline: intensity === 'easy' ? t('An easy run') : t('A hard run'),
      line: sentences(
        t('{effort, select, easy {{pace}, at {bpm} bpm lower.} other {{pace}, at {bpm} bpm higher.}}', {
          effort: intensity,
          pace,
          bpm,
        }),
        hills,
      ),
    };
  const heart =
    higherBpm !== null &&
    t('{heart, select, lower {At {bpm} bpm lower.} higher {At {bpm} bpm higher.} other {At the same heart rate.}}', {
      heart: bpm === 0 ? 'same' : higherBpm > 0 ? 'higher' : 'lower',
      bpm,
    });
  return { headline: pace, line: sentences(heart, hills) };
}

/** The verdict in one line. */
export function formatPeerLine(peers: PeerComparison, units: Units): string {
  const { intensity, higherBpm } = peers;
  if (intensity === null) return peerVerdict(peers, units).headline;
  return t(
    '{effort, select, easy {An easy run, {bpm} bpm below your usual} other {A hard run, {bpm} bpm above your usual}}',
    {
      effort: intensity,
      bpm: Math.round(Math.abs(higherBpm ?? 0)),
    },
  );
}

export function formatClaim(claim: RunClaim, coverage: Coverage): string {
  const latest = latestOf(coverage);
  switch (claim.kind) {
    case 'first':
      return t('Your first run');
    case 'longest':
      return latest ? t('Longest of your latest {latest}', { latest }) : t('Your longest run');
    case 'bests':
      return formatHeldBests(claim.distances, coverage);
    case 'effort': {
      const [place, distance] = [ordinal(claim.effort.rank), distanceName(claim.effort.distance)];
      return soFar(
        latest
          ? t('{place} fastest {distance} of your latest {latest}', { place, distance, latest })
          : t('Your {place} fastest {distance}', { place, distance }),
        coverage,
      );
    }
    case 'route': {
      const {
        place: rank,
        route: { name: route, ranked },
      } = claim;
      const place = ordinal(rank);
      return soFar(
        latest
          ? t('{rank, plural, =1 {Fastest} other {{place} fastest}} on {route} of your latest {latest}', {
              rank,
              place,
              route,
              latest,
            })
          : t('{rank, plural, =1 {Fastest} other {{place} fastest}} of {of, number} on {route}', {
              rank,
              place,
              route,
              of: ranked.length,
            }),
        coverage,
      );
    }
  }
}
