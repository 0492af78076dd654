import type { Shoe } from '../../../interfaces/entries';
import type { ShoeDraft, ShoeErrors } from '../../../interfaces/habits';
import type { Day } from '../../../interfaces/run';
import type { Units } from '../../../interfaces/settings';
import { isDay } from '../../basics/calendar/days';
import { parseName } from '../../basics/input/names';
import { distanceText } from '../../format/typedDistance';
import { parseDistanceM } from '../input/parseDistance';

export const draftOf = (shoe: Shoe | null, units: Units, today: Day, isDefault: boolean): ShoeDraft => ({
  name: shoe?.name ?? '',
  startDay: shoe?.startDay ?? today,
  limit: distanceText(shoe?.limitM ?? null, units),
  starting: distanceText(shoe?.startingM ?? null, units),
  isDefault,
});

export type ShoeFields = Pick<Shoe, 'name' | 'startDay' | 'limitM' | 'startingM'> & Pick<ShoeDraft, 'isDefault'>;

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
    startDay: isDay(draft.startDay) ? undefined : { cause: 'noDate' },
    limit: limit.value === 0 ? { cause: 'zeroLimit' } : limit.error,
    starting: starting.error,
  };
  if (name.value === undefined || Object.values(errors).some(Boolean)) return { errors };
  const { startDay, isDefault } = draft;
  return {
    fields: { name: name.value, startDay, limitM: limit.value ?? null, startingM: starting.value ?? 0, isDefault },
  };
}
