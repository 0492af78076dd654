/** Takes the digits and separators of Arabic, Persian and East Asian keypads too. */
export const withPlainDigits = (text: string): string =>
  text
    .trim()
    .replace(/[٠-٩۰-۹０-９]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[٫．]/g, '.')
    .replace(/，/g, ',');

export type Parsed<Value> =
  { readonly value: Value; readonly error?: undefined } | { readonly value?: undefined; readonly error: string };

/** A number from zero up, with a comma or a point before its decimals. Refuses what could be read in two ways, with advice that stays within `most`. */
export function parseDecimal(typed: string, most: number): Parsed<number> {
  const text = withPlainDigits(typed).replace(/(\d)[\s'’](?=\d{3}(\D|$))/g, '$1');
  if (/^[-−]\s*[\d.,]/.test(text)) return { error: 'A distance can’t be negative.' };
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(text)) {
    const [thousands, decimal] = [text.replace(/\D/, ''), Number(text.replace(',', '.')).toFixed(2)];
    const advice = Number(thousands) > most ? Number(decimal) : `${thousands}, or ${Number(decimal)}`;
    return { error: `“${text}” can be read in two ways. Type ${advice}.` };
  }
  // With both marks, the first one groups the thousands.
  const plain = /^\d{1,3}([.,])\d{3}(?!\1)[.,]\d+$/.test(text) ? text.replace(/[.,]/, '') : text;
  if (!/^(\d+[.,]?\d*|[.,]\d+)$/.test(plain)) return { error: 'Enter a number, such as 650 or 650.5.' };
  return { value: Number(plain.replace(',', '.')) };
}
