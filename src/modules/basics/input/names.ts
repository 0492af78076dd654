import { countGraphemes } from 'unicode-segmenter/grapheme';
import type { Parsed } from './numbers';

const MAX_CHARACTERS = 40;

/** A family emoji takes 11. Past this, a name is marks piled on marks. */
const MAX_CODE_UNITS = MAX_CHARACTERS * 16;

/** Trimmed, on one line, and of 1 to 40 characters as a reader counts them. */
export function parseName(typed: string): Parsed<string> {
  const name = typed.replace(/\s*[\0-\x1f\u2028\u2029]+\s*/g, ' ').trim();
  if (/^[\s\u200b-\u200f\u2060]*$/.test(name)) return { error: 'Enter a name.' };
  if (name.length > MAX_CODE_UNITS || countGraphemes(name) > MAX_CHARACTERS) {
    return { error: `Use at most ${MAX_CHARACTERS} characters.` };
  }
  return { value: name };
}
