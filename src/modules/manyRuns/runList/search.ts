/** Accents, Hebrew and Arabic vowel marks, and what only changes how a text is drawn. */
const MARKS = /[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]|[\u200e\u200f]|\ufe0f/g;
/** Letters that Unicode does not take apart, and the quotes that the keyboard curls. */
const PLAIN: Readonly<Record<string, string>> = {
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const NOT_PLAIN = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');

/** Each lies this far above the hiragana of the same sound. */
const KATAKANA = { pattern: /[\u30a1-\u30f6]/g, offset: 0x60 };

/** Without case and accents, and with one kind of kana. */
export const folded = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(MARKS, '')
    .replace(KATAKANA.pattern, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA.offset))
    .replace(NOT_PLAIN, (letter) => PLAIN[letter]);

export const wordsOf = (query: string): string[] => folded(query).split(/\s+/).filter(Boolean);
