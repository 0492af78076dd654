import type { Parsed } from '../../../interfaces/problems';

/** Takes the digits and separators of Arabic, Persian and East Asian keypads too. */
export const withPlainDigits = (text: string): string =>
  text
    .normalize('NFKC')
    .trim()
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[٫。]/g, '.')
    .replace(/、/g, ',');

/** A number from zero up, with a comma or a point before its decimals. "1,000" is a thousand where the phone groups so, and else refused. */
export function parseDecimal(typed: string, most: number, groupMark: string): Parsed<number> {
  const text = withPlainDigits(typed).replace(/(\d)[\s'’](?=\d{3}(\D|$))/g, '$1');
  if (/^[-−]\s*[\d.,]/.test(text)) return { error: { cause: 'negative' } };
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(text)) {
    const [whole, decimal] = [Number(text.replace(/\D/, '')), Number(text.replace(',', '.'))];
    if (most < 1000) return { value: decimal };
    if (text.includes(groupMark) && whole <= most) return { value: whole };
    return { error: { cause: 'ambiguous', typed: text, whole: whole > most ? null : whole, decimal } };
  }
  // With both marks, the first one groups the thousands.
  const plain = /^\d{1,3}([.,])\d{3}(?!\1)[.,]\d+$/.test(text) ? text.replace(/[.,]/, '') : text;
  if (!/^(\d+[.,]?\d*|[.,]\d+)$/.test(plain)) return { error: { cause: 'notANumber' } };
  return { value: Number(plain.replace(',', '.')) };
}

/** "1時間45分". */
const IN_KANJI = /^(?:(\d{1,3})時間)?(?:(\d{1,3})分)?(?:(\d{1,2})秒)?$/;

/** "45:00", "1:05:30" or "1.05.30", in seconds. A number alone is minutes. */
export function parseClock(typed: string): Parsed<number> {
  const plain = withPlainDigits(typed);
  const [inKanji, hours = 0, minutes = 0, seconds = 0] = IN_KANJI.exec(plain) ?? [];
  if (inKanji) return { value: Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds) };
  const text = plain.replace(/\s*[:.,]\s*/g, ':');
  if (!/^\d{1,4}(:[0-5]\d){0,2}$/.test(text)) return { error: { cause: 'notATime' } };
  const parts = text.split(':').map(Number);
  return { value: parts.length === 1 ? parts[0] * 60 : parts.reduce((total, part) => total * 60 + part) };
}

/** Runners call a marathon of three and a half hours "3:30". That is read as hours if only then it `fits`. Null if empty. */
export function parseRunTime(typed: string, fits: (durationSec: number) => boolean): Parsed<number | null> {
  if (typed.trim() === '') return { value: null };
  const time = parseClock(typed);
  const mayBeHours = /^[1-9]\d?(\s*[:.,]\s*\d\d)?$/.test(withPlainDigits(typed));
  return time.error === undefined && mayBeHours && !fits(time.value) && fits(time.value * 60)
    ? { value: time.value * 60 }
    : time;
}
