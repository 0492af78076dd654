import { IntlMessageFormat, type Formatters } from 'intl-messageformat';
import 'intl-pluralrules'; // Hermes has no plural rules of its own.
import { CATALOGUES } from './catalogues';
import { conventions, madeOnce } from './conventions';
import { formatNumber } from './numbers';

type Values = Readonly<Record<string, string | number>>;

const pluralRules = madeOnce(
  (type: Intl.PluralRuleType | undefined) => new Intl.PluralRules(conventions().language, { type }),
);

const FORMATTERS: Formatters = {
  getNumberFormat: () => ({ format: (value: number) => formatNumber(value) }) as Intl.NumberFormat,
  getPluralRules: (_, options) => pluralRules(options?.type),
  getDateTimeFormat: (...options) => new Intl.DateTimeFormat(...options),
};

const compiled = madeOnce((message: string) => {
  const { language } = conventions();
  return new IntlMessageFormat(CATALOGUES[language]()[message] ?? message, language, undefined, {
    formatters: FORMATTERS,
  });
});

/** A whole ICU message, whose English text is its id. `npm run words` extracts these calls into the catalogue. */
export const t = (message: string, values?: Values): string => compiled(message).format(values) as string;

/** The answer first, then one line of evidence. */
export interface Answer {
  readonly headline: string;
  readonly line: string;
}

export interface Span {
  readonly text: string;
  readonly isStrong: boolean;
}

/** The same for a message with <b>emphasis</b>. */
export function rich(message: string, values?: Values): Span[] {
  const b = (inside: unknown[]): Span => ({ text: inside.join(''), isStrong: true });
  const parts = [compiled(message).format<Span>({ ...values, b })].flat();
  return parts.map((part) => (typeof part === 'string' ? { text: part, isStrong: false } : part));
}

/** "A", "A and B", "A, B and C". Hermes has no list format. */
export function formatList(items: readonly string[]): string {
  if (items.length < 2) return items.join('');
  const [first, last] = [items.slice(0, -1).reduce((a, b) => t('{a}, {b}', { a, b })), items[items.length - 1]];
  const hasSerialComma = items.length > 2 && conventions().region === 'US';
  return hasSerialComma ? t('{first}, and {last}', { first, last }) : t('{first} and {last}', { first, last });
}

/** Short facts side by side, without those that are missing. */
export const dotted = (...facts: readonly (string | false | null | undefined)[]): string =>
  facts.filter(Boolean).join(' · ');

/** Whole sentences, one after another. */
export const sentences = (...each: readonly (string | false | null | undefined)[]): string =>
  each
    .filter((sentence): sentence is string => Boolean(sentence))
    .reduce((sentence, next) => (sentence === '' ? next : t('{sentence} {next}', { sentence, next })), '');
