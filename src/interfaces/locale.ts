/** How the phone's owner reads and writes. */
export interface Conventions {
  readonly language: 'en';
  /** Such as `US`. Null where the phone names none. */
  readonly region: string | null;
  readonly decimalMark: string;
  readonly groupMark: string;
}
