import type { Locale } from 'expo-localization';
import type { Conventions, Language } from '../../interfaces/locale';
import { CATALOGUES } from './catalogues';

/** The report's. */
const PLAIN: Conventions = { language: 'en', region: null, decimalMark: '.', groupMark: ',' };

let current = PLAIN;

export const conventions = (): Conventions => current;

export type PhoneLocale = Partial<Pick<Locale, 'regionCode' | 'decimalSeparator' | 'digitGroupingSeparator'>>;

const isLanguage = (code: string | null): code is Language => code !== null && Object.keys(CATALOGUES).includes(code);

/** Once per launch, as iOS restarts an app when the language or the region changes. */
export function followPhone(
  { regionCode, decimalSeparator, digitGroupingSeparator }: PhoneLocale,
  languageCodes: readonly (string | null)[] = [],
): void {
  current = {
    language: languageCodes.find(isLanguage) ?? PLAIN.language,
    region: regionCode ?? null,
    decimalMark: decimalSeparator ?? PLAIN.decimalMark,
    groupMark: digitGroupingSeparator ?? PLAIN.groupMark,
  };
}

/** Makes each value once for the conventions in use, as formatters are slow to make. */
export function madeOnce<Key, Value>(make: (key: Key) => Value): (key: Key) => Value {
  const made = new WeakMap<Conventions, Map<Key, Value>>();
  return (key) => {
    const values = made.get(current) ?? new Map<Key, Value>();
    if (!values.has(key)) made.set(current, values.set(key, make(key)));
    return values.get(key) as Value;
  };
}
