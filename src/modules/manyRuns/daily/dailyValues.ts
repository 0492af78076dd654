import type { DailyKind, DailyReading, DailySample, DayValue } from '../../../interfaces/daily';
import type { Day, Month } from '../../../interfaces/run';
import { monthOf } from '../../basics/calendar/days';
import { localTimeOnPhone } from '../../basics/calendar/timeZones';

const VALID: Record<DailyKind, { min: number; max: number }> = {
  vo2max: { min: 10, max: 100 },
  restingHr: { min: 25, max: 150 },
};

const LAST_VALID_MS = Date.UTC(9999, 0, 1);

/** A reading belongs to the day of its middle. Null for one that no body gives. */
export function importReading(kind: DailyKind, sample: DailySample, phoneZone: string | null): DailyReading | null {
  const { id, startMs, endMs, value, sourceId } = sample;
  // Written so that NaN fails.
  if (!(
    value >= VALID[kind].min &&
    value <= VALID[kind].max &&
    startMs >= 0 &&
    endMs >= startMs &&
    endMs < LAST_VALID_MS
  )) {
    return null;
  }
  return { id, kind, day: localTimeOnPhone((startMs + endMs) / 2, phoneZone).day, value, sourceId };
}

type DaySums = Map<Day, { sum: number; count: number }>;

/** The source with the most days. The others fill the days before its first reading, and after its last. */
function daysOfMonth(sources: ReadonlyMap<string, DaySums>): DayValue[] {
  const ranked = [...sources].sort(([a, aDays], [b, bDays]) => bDays.size - aDays.size || (a < b ? -1 : 1));
  const [main, ...others] = ranked.map(([, days]) =>
    [...days].map(([day, { sum, count }]) => ({ day, value: sum / count })),
  );
  return others.reduce(
    (taken, own) => [
      ...own.filter(({ day }) => day < taken[0].day),
      ...taken,
      ...own.filter(({ day }) => day > taken[taken.length - 1].day),
    ],
    main,
  );
}

/** The mean of each day's readings. Sources measure differently, so each month takes one. */
export function dailyValues(oldestFirst: readonly DailyReading[]): DayValue[] {
  const months = new Map<Month, Map<string, DaySums>>();
  for (const { day, value, sourceId } of oldestFirst) {
    const month = monthOf(day);
    let sources = months.get(month);
    if (!sources) months.set(month, (sources = new Map()));
    let days = sources.get(sourceId);
    if (!days) sources.set(sourceId, (days = new Map()));
    const before = days.get(day);
    days.set(day, { sum: (before?.sum ?? 0) + value, count: (before?.count ?? 0) + 1 });
  }
  return [...months.values()].flatMap(daysOfMonth);
}
