import type { Language } from '../../../interfaces/locale';

/** From each English message to its translation. */
export type Catalogue = Readonly<Record<string, string | undefined>>;

/** Functions, so that only the language in use is evaluated. English needs none, as its texts are the ids. */
export const CATALOGUES: Readonly<Record<Language, () => Catalogue>> = {
  en: () => ({}),
  de: () => require('./de.json'),
  es: () => require('./es.json'),
  ja: () => require('./ja.json'),
};
