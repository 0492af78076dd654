import type { Shoe } from '../../../interfaces/entries';
import type { ShoeDraft, ShoeErrors } from '../../../interfaces/habits';
import type { Day } from '../../../interfaces/run';
import type { Units } from '../../../interfaces/settings';
import { isDay } from '../../basics/calendar/days';
import { parseName } from '../../basics/input/names';
import { parseDecimal, type Parsed } from '../../basics/input/numbers';
import { formatNumber } from '../../format/measures';
import { inUnits, METRES_PER_UNIT } from '../../format/units';

/** In either unit. No shoe lasts a tenth of it. */
const MAX_DISTANCE = 50_000;

const toText = (distanceM: number | null, units: Units) =>
  distanceM ? String(Number(inUnits(distanceM, units).toFixed(2))) : '';

export const draftOf = (shoe: Shoe | null, units: Units, today: Day, isFirst: boolean): ShoeDraft => ({
  name: shoe?.name ?? '',
  startDay: shoe?.startDay ?? today,
  limit: toText(shoe?.limitM ?? null, units),
  starting: toText(shoe?.startingM ?? null, units),
  isDefault: shoe?.isDefault ?? isFirst,
});

/** A field that was left alone keeps its stored metres, which its rounded text would not give back. */
function parseDistanceM(typed: string, storedM: number | null, units: Units): Parsed<number | null> {
  const text = typed.trim().replace(new RegExp(`(\\S)\\s*${units}$`, 'i'), '$1');
  if (text === toText(storedM, units)) return { value: storedM };
  if (text === '') return { value: null };
  const { value, error } = parseDecimal(text);
  if (error !== undefined) return { error };
  if (value > MAX_DISTANCE) return { error: `Enter at most ${formatNumber(MAX_DISTANCE)} ${units}.` };
  return { value: value * METRES_PER_UNIT[units] };
}

export type ShoeFields = Omit<Shoe, 'id' | 'isRetired'>;

export function parseShoe(
  draft: ShoeDraft,
  stored: Shoe | null,
  units: Units,
): { fields: ShoeFields; errors?: undefined } | { fields?: undefined; errors: ShoeErrors } {
  const name = parseName(draft.name);
  const limit = parseDistanceM(draft.limit, stored?.limitM ?? null, units);
  const starting = parseDistanceM(draft.starting, stored?.startingM ?? null, units);
  const errors: ShoeErrors = {
    name: name.error,
    startDay: isDay(draft.startDay) ? undefined : 'Choose a date.',
    limit: limit.value === 0 ? 'Enter a limit above zero, or leave it empty.' : limit.error,
    starting: starting.error,
  };
  if (name.value === undefined || Object.values(errors).some(Boolean)) return { errors };
  const { startDay, isDefault } = draft;
  return {
    fields: { name: name.value, startDay, limitM: limit.value ?? null, startingM: starting.value ?? 0, isDefault },
  };
}
