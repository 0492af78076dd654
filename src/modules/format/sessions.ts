import type { DescribedSession, RepLength, RepSort, Session } from '../../interfaces/laps';
import type { Units } from '../../interfaces/settings';
import { formatClock, formatPace, formatRoundDistance, measure, measureText, paceText } from './measures';
import { formatNumber } from './numbers';
import { secPerKmOf } from './units';
import { t } from './words';

function nameTime(seconds: number): string {
  if (seconds < 120) return measureText(measure(seconds, t('s')));
  return seconds % 60 === 0 ? measureText(measure(seconds / 60, t('min'))) : formatClock(seconds);
}

function nameLength(length: RepLength): string {
  if (length.unit === 'sec') return nameTime(length.durationSec);
  if (length.unit === 'm') return `${formatNumber(length.distanceM)} m`;
  return formatRoundDistance(length.distanceM, length.unit);
}

function nameSort(sort: RepSort): string {
  const [count, length] = [sort.count, nameLength(sort.length)];
  return sort.isExact ? t('{count} × {length}', { count, length }) : t('{count} × about {length}', { count, length });
}

/** "2 × 2 km, 8 × 400 m". */
function nameReps({ reps, sorts }: DescribedSession): string {
  if (sorts.length === 0) return t('{count} reps', { count: reps.length });
  const [a, b] = sorts.map(nameSort);
  return b ? t('{a}, {b}', { a, b }) : a;
}

/** "6 × 800 m", and "3:02 on average, 90 s between". */
export function sessionHeadline(session: DescribedSession, units: Units): { title: string; note: string | null } {
  const { reps, total, showsTimes, recoverySec } = session;
  if (reps.length === 0) return { title: t('Intervals'), note: null };
  const average = showsTimes ? formatClock(total.durationSec / reps.length) : paceText(secPerKmOf(total), units);
  return {
    title: nameReps(session),
    note:
      recoverySec === null
        ? t('{average} on average', { average })
        : t('{average} on average, {recovery} between', { average, recovery: nameTime(recoverySec) }),
  };
}

export function formatRepSource({ reps, isFound }: Session): string {
  if (reps.length === 0) return t('Your pace looks like intervals.');
  return isFound ? t('Found from your pace.') : t('From your laps.');
}

export function repColumns({ reps, showsTimes }: DescribedSession, units: Units) {
  return reps.map((rep, index) => {
    const paceSecPerKm = secPerKmOf(rep);
    const label = showsTimes ? formatClock(rep.durationSec) : formatPace(paceSecPerKm, units);
    return { name: String(index + 1), label, paceSecPerKm, bpm: rep.medianHr };
  });
}
