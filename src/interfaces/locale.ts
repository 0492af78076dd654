export type Language = 'en' | 'de' | 'es' | 'ja';

/** How the phone's owner reads and writes. */
export interface Conventions {
  readonly language: Language;
  /** Such as `US`. Null where the phone names none. */
  readonly region: string | null;
  readonly decimalMark: string;
  readonly groupMark: string;
}
