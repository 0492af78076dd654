import type { Parsed } from '../../../interfaces/problems';
import type { Units } from '../../../interfaces/settings';
import { parseDecimal } from '../../basics/input/numbers';
import { conventions } from '../../format/conventions';
import { distanceText } from '../../format/typedDistance';
import { METRES_PER_UNIT } from '../../format/units';

/** In either unit. No shoe lasts a tenth of it, and nobody runs half of it in a year. */
const MAX_DISTANCE = 50_000;

/** So "42.195" is no whole number. */
const MAX_RUN_DISTANCE = 999;

const TYPED_UNIT = /(?:(km?|kil[oó]met(?:re|er|ro)s?|キロ)|(mi|miles?|meilen?|millas?|マイル))\.?$/i;

/** In the unit that is typed with it, else in `units`. A field that was left alone keeps its stored metres. */
export function parseDistanceM(
  typed: string,
  storedM: number | null,
  units: Units,
  isOneRun = false,
): Parsed<number | null> {
  const text = typed.normalize('NFKC').trim();
  if (text === distanceText(storedM, units)) return { value: storedM };
  if (text === '') return { value: null };
  const [suffix = '', km, mi] = TYPED_UNIT.exec(text) ?? [];
  const unit = km ? 'km' : mi ? 'mi' : units;
  const { value, error } = parseDecimal(
    text.slice(0, text.length - suffix.length),
    isOneRun ? MAX_RUN_DISTANCE : MAX_DISTANCE,
    conventions().groupMark,
  );
  if (error !== undefined) return { error };
  if (value > MAX_DISTANCE) return { error: { cause: 'tooFar', most: MAX_DISTANCE, units: unit } };
  return { value: value * METRES_PER_UNIT[unit] };
}
