import { countGraphemes } from 'unicode-segmenter/grapheme';
import type { Parsed } from '../../../interfaces/problems';

const MAX_CHARACTERS = 40;

/** A family emoji takes 11. Past this, a text is marks piled on marks. */
const MAX_CODE_UNITS_EACH = 16;

const isLongerThan = (characters: number, text: string) =>
  text.length > characters * MAX_CODE_UNITS_EACH || countGraphemes(text) > characters;

/** Trimmed, on one line, and of 1 to 40 characters as a reader counts them. */
export function parseName(typed: string): Parsed<string> {
  const name = typed.replace(/\s*[\0-\x1f\u2028\u2029]+\s*/g, ' ').trim();
  if (/^[\s\u200b-\u200f\u2060]*$/.test(name)) return { error: { cause: 'noName' } };
  if (isLongerThan(MAX_CHARACTERS, name)) {
    return { error: { cause: 'tooLong', most: MAX_CHARACTERS } };
  }
  return { value: name };
}

const MAX_NOTE_CHARACTERS = 1000;

/** It keeps its lines, and may be empty. */
export function parseNote(typed: string): Parsed<string> {
  const note = typed.replace(/[\0-\x08\x0b-\x1f]/g, '').trim();
  return isLongerThan(MAX_NOTE_CHARACTERS, note)
    ? { error: { cause: 'tooLong', most: MAX_NOTE_CHARACTERS } }
    : { value: note };
}
